import { formatCount } from '@gablebid/domain';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { toast } from 'sonner-native';

import { showError } from '@/hooks/useAsyncAction';

import { useMediaPicker } from './useMediaPicker';
import { useCaptureJournal } from '../recording/useCaptureJournal';

/** Runs once at launch, and saves the files that were picked or captured before the app was terminated. */
export function PendingMediaRecovery(): ReactNode {
  const { recoverPendingMedia } = useMediaPicker();
  const { recoverAllEntries } = useCaptureJournal();
  const recoverAndReport = useEffectEvent(async () => {
    const captures = [...(await recoverAllEntries()), ...(await recoverPendingMedia())];
    if (captures.length > 0) toast.success(`${formatCount(captures.length, 'capture')} added`);
  });
  useEffect(() => {
    recoverAndReport().catch(showError);
  }, []);
  return null;
}
