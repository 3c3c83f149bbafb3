import type { PdfPrinter } from '@/services/pdfPrinter';

import { fetchOk } from '../fetchOk';
import { PORTS } from '../stackConfig';

/** A page cannot print to a file, so the local file server does it. */
export const browserPdfPrinter: PdfPrinter = {
  async printToFile(html) {
    const url = `http://${location.hostname}:${PORTS.files}/print`;
    const response = await fetchOk(url, { method: 'POST', body: html });
    return URL.createObjectURL(await response.blob());
  },
};
