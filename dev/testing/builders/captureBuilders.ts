import { buildMediaKey, CAPTURE_FILE_EXTENSIONS, type Capture } from '@gablebid/domain';

import { buildCapture } from './coreBuilders';

/** A capture with the storage keys that the app gives its kind. */
export function buildCaptureWithKeys(fields: Partial<Capture> = {}): Capture {
  const capture = buildCapture(fields);
  const [extension] = CAPTURE_FILE_EXTENSIONS[capture.kind];
  return {
    ...capture,
    storageKey: extension ? buildMediaKey('captures', capture, `original.${extension}`) : null,
    thumbnailKey:
      capture.kind === 'photo' ? buildMediaKey('captures', capture, 'thumbnail.jpg') : null,
    ...fields,
  };
}
