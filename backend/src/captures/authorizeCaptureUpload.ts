import {
  buildMediaKey,
  CAPTURE_FILE_TYPES,
  findCaptureFileExtension,
  type Capture,
  type CaptureFileExtension,
} from '@gablebid/domain';

import { readOwnedDocument } from '../database';
import type { UploadPolicy } from '../media/uploadPolicy';

function findDeclaredExtension(capture: Capture, key: string): CaptureFileExtension | null {
  if (key === capture.storageKey) return findCaptureFileExtension(capture.kind, key);
  const stillKeys = [capture.thumbnailKey, ...capture.frames.map((frame) => frame.storageKey)];
  return stillKeys.includes(key) ? 'jpg' : null;
}

/** Grants the owner the files that the capture declares, until its upload is done. */
export const authorizeCaptureUpload: UploadPolicy = async (context, { documentId, fileName }) => {
  const capture = await readOwnedDocument(context, 'captures', documentId);
  if (capture.createdBy !== context.member.userId || capture.uploadState === 'done') return null;
  const key = buildMediaKey('captures', capture, fileName);
  const extension = findDeclaredExtension(capture, key);
  if (!extension) return null;
  const { contentType, maxBytes } = CAPTURE_FILE_TYPES[extension];
  return { key, contentTypes: [contentType], maxBytes };
};
