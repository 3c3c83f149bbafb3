import { router } from 'expo-router';
import { useEffect } from 'react';
import { toast } from 'sonner-native';

import { showActionToast } from '@/components/ui/actionToasts';
import { useAppSelector } from '@/hooks/useStore';

/** Tells the member, on whichever screen is open, that work was refused or could not be stored. */
export function useSyncAlerts(): void {
  const hasFailedOperation = useAppSelector((state) => state.outbox.failed.length > 0);
  const isStorageFull = useAppSelector((state) => state.connection.isStorageFull);

  useEffect(() => {
    if (!hasFailedOperation) return undefined;
    const toastId = showActionToast('A change could not be saved.', 'Open Sync', () =>
      router.navigate('/sync'),
    );
    return () => {
      toast.dismiss(toastId);
    };
  }, [hasFailedOperation]);

  useEffect(() => {
    if (isStorageFull) {
      toast.error('This phone is out of storage. Keep Gablebid open until your work has synced.', {
        duration: 10_000,
      });
    }
  }, [isStorageFull]);
}
