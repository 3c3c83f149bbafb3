import { buildMediaKey, BYTES_PER_MEGABYTE } from '@gablebid/domain';

import { readOwnedDocument } from '../database';
import type { UploadPolicy } from '../media/uploadPolicy';

export const authorizeCaptureUpload: UploadPolicy = async (context, { documentId, fileName }) => {
  const capture = await readOwnedDocument(context, 'captures', documentId);
  if (capture.createdBy !== context.member.userId || capture.uploadState === 'done') return null;
  const key = buildMediaKey('captures', capture, fileName);
  if (key !== capture.storageKey && key !== capture.thumbnailKey) return null;
  return { key, contentTypes: ['image/jpeg'], maxBytes: 20 * BYTES_PER_MEGABYTE };
};
