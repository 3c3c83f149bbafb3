import type { PageLayout } from '@gablebid/domain';
import { printToFileAsync } from 'expo-print';

export interface PdfPrinter {
  /** Returns the URI of a temporary PDF file. */
  printToFile(html: string, pageLayout: PageLayout): Promise<string>;
}

export const devicePdfPrinter: PdfPrinter = {
  async printToFile(html, { width, height, margin }) {
    const { uri } = await printToFileAsync({
      html,
      width,
      height,
      // iOS only. Android reads the margins from the `@page` rule in `html`.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android only. Without it, the phone's font size setting scales the printed text.
      textZoom: 100,
    });
    return uri;
  },
};
