import type { MediaReference } from '@gablebid/domain';

import type { MemberContext } from '../context';

export interface UploadGrant {
  key: string;
  contentTypes: readonly string[];
  maxBytes: number;
}

/** Returns what the caller may upload for the file, or null when the caller may not write it. */
export type UploadPolicy = (
  context: MemberContext,
  file: MediaReference,
) => Promise<UploadGrant | null>;
