import type { Capture } from '@gablebid/domain';

import { useMember } from '@/hooks/useSession';

/** Returns null while a teammate is still uploading the file, so that it loads when the upload is done. */
export function useAvailableKey(
  capture: Capture,
  field: 'storageKey' | 'thumbnailKey',
): string | null {
  const isOwner = useMember().userId === capture.createdBy;
  return isOwner || capture.uploadState === 'done' ? capture[field] : null;
}
