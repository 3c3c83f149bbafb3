import { formatCount } from '@gablebid/domain';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { toast } from 'sonner-native';

import { showError } from '@/hooks/useAsyncAction';

import { useMediaPicker } from './useMediaPicker';

/** Runs once at launch, because Android can kill the app while the system's camera or picker is open. */
export function PendingMediaRecovery(): ReactNode {
  const { recoverPendingMedia } = useMediaPicker();
  const recoverAndReport = useEffectEvent(async () => {
    const captures = await recoverPendingMedia();
    if (captures.length > 0) toast.success(`${formatCount(captures.length, 'capture')} added`);
  });
  useEffect(() => {
    recoverAndReport().catch(showError);
  }, []);
  return null;
}
