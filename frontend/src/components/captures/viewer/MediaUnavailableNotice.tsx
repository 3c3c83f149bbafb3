import type { Capture } from '@gablebid/domain';
import type { ReactNode } from 'react';

import { OfflineNotice } from '@/components/ui';
import { useMediaUrl } from '@/hooks/useMediaUrl';
import { useIsOnline } from '@/hooks/useStore';

/** Renders nothing unless the phone is offline and lacks the capture's file. */
export function MediaUnavailableNotice({ capture }: { capture: Capture }): ReactNode {
  const isOnline = useIsOnline();
  const localUri = useMediaUrl(isOnline ? null : capture.storageKey);
  return isOnline || localUri ? null : (
    <OfflineNotice detail="The full file is not on this phone." />
  );
}
