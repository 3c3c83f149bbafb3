import { buildMediaKey, type MediaOwner } from '../media';

export const PDF_CONTENT_TYPE = 'application/pdf';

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

// At four bytes a character, the file name stays under the limit of 255 bytes.
const MAX_CUSTOMER_NAME_LENGTH = 50;

export function getPageLayout(currency: string): PageLayout {
  return LETTER_CURRENCIES.includes(currency) ? LETTER_LAYOUT : A4_LAYOUT;
}

/** Builds "Proposal P-1001 - Elena Novak.pdf", without characters that a path or URI reserves. */
export function buildPdfFileName(documentName: string, customerName: string): string {
  const characters = [...customerName.replace(/[^\p{L}\p{M}\p{N}'’&-]+/gu, ' ')];
  const safeName = characters.slice(0, MAX_CUSTOMER_NAME_LENGTH).join('').trim();
  return safeName ? `${documentName} - ${safeName}.pdf` : `${documentName}.pdf`;
}

/** The staging key of a printed PDF. `storeDocumentPdf` moves it to a key that no client can write. */
export function buildPdfUploadKey(document: MediaOwner): string {
  return buildMediaKey('documents', document, 'upload.pdf');
}
