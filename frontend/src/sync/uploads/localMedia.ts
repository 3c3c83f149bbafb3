import type { Capture } from '@gablebid/domain';
import { compact } from 'es-toolkit';

import type { FileStorage } from '@/services/fileStorage';
import { getLocalMediaPath } from '@/store/uploadsSlice';

export async function deleteLocalMedia(
  fileStorage: FileStorage,
  captures: readonly Capture[],
): Promise<void> {
  const keys = captures.flatMap((capture) =>
    compact([
      capture.storageKey,
      capture.thumbnailKey,
      ...capture.frames.map((frame) => frame.storageKey),
    ]),
  );
  await Promise.all(keys.map((key) => fileStorage.deleteFile(getLocalMediaPath(key))));
}
