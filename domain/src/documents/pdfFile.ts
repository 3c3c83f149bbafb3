import { buildMediaKey, type MediaOwner } from '../media';

export const PDF_CONTENT_TYPE = 'application/pdf';

/** Over 300 dpi at half the width of a page, and small enough for a PDF that is sent by email. */
export const PDF_PICTURE_SIDE_PIXELS = 1100;

/** Lengths are in points. */
export interface PageLayout {
  width: number;
  height: number;
  margin: number;
}

const LETTER_LAYOUT: PageLayout = { width: 612, height: 792, margin: 48 };
const A4_LAYOUT: PageLayout = { width: 595, height: 842, margin: 48 };

// The currency is the only indication of an organization's country.
const LETTER_CURRENCIES = ['USD', 'CAD', 'MXN'];

export function getPageLayout(currency: string): PageLayout {
  return LETTER_CURRENCIES.includes(currency) ? LETTER_LAYOUT : A4_LAYOUT;
}

/** The staging key of a printed PDF. `storeDocumentPdf` moves it to a key that no client can write. */
export function buildPdfUploadKey(document: MediaOwner): string {
  return buildMediaKey('documents', document, 'upload.pdf');
}
