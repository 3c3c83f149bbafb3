import type { PdfPrinter } from '@/services/pdfPrinter';

/** A page cannot print to a file, so the result is the printable HTML. */
export const browserPdfPrinter: PdfPrinter = {
  printToFile: async (html) => URL.createObjectURL(new Blob([html], { type: 'text/html' })),
};
