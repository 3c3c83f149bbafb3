import {
  buildMediaKey,
  buildPdfUploadKey,
  BYTES_PER_MEGABYTE,
  PDF_CONTENT_TYPE,
} from '@gablebid/domain';

import { readOwnedDocument } from '../database';
import type { UploadPolicy } from '../media/uploadPolicy';

const MAX_PDF_BYTES = 50 * BYTES_PER_MEGABYTE;

/** Grants members the staging key of a final document, until its PDF is stored. */
export const authorizeDocumentUpload: UploadPolicy = async (context, { documentId, fileName }) => {
  const document = await readOwnedDocument(context, 'documents', documentId);
  const key = buildMediaKey('documents', document, fileName);
  if (
    document.status === 'draft' ||
    document.pdfKey !== null ||
    key !== buildPdfUploadKey(document)
  ) {
    return null;
  }
  return { key, contentTypes: [PDF_CONTENT_TYPE], maxBytes: MAX_PDF_BYTES };
};
