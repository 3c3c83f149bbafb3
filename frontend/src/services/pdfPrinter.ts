import { printToFileAsync } from 'expo-print';

export interface PdfPrinter {
  /** Returns the URI of a temporary PDF file. */
  printToFile(html: string): Promise<string>;
}

export const devicePdfPrinter: PdfPrinter = {
  printToFile: async (html) => (await printToFileAsync({ html })).uri,
};
