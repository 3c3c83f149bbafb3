import { buildMediaKey, BYTES_PER_MEGABYTE } from '@gablebid/domain';

import { readOwnedDocument } from '../database';
import type { UploadPolicy } from '../media/uploadPolicy';

export const authorizeDocumentUpload: UploadPolicy = async (context, { documentId, fileName }) => {
  const document = await readOwnedDocument(context, 'documents', documentId);
  if (document.status === 'draft' || document.pdfKey !== null || fileName !== 'document.pdf')
    return null;
  const key = buildMediaKey('documents', document, fileName);
  return { key, contentTypes: ['application/pdf'], maxBytes: 50 * BYTES_PER_MEGABYTE };
};
