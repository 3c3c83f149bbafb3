import type { IconName } from '@/components/ui';
import { useAppSelector, useIsOnline } from '@/hooks/useStore';
import { selectSyncCounts } from '@/store/syncSelectors';
import type { Tone } from '@/theme';

export function useSyncSummary(): { isSynced: boolean; label: string; icon: IconName; tone: Tone } {
  const { pendingCount, failedCount } = useAppSelector(selectSyncCounts);
  const isOnline = useIsOnline();
  if (failedCount > 0) {
    return {
      isSynced: false,
      label: `${failedCount} failed`,
      icon: 'alert-circle',
      tone: 'danger',
    };
  }
  if (pendingCount > 0) {
    return {
      isSynced: false,
      label: `${pendingCount} pending`,
      icon: isOnline ? 'upload-cloud' : 'cloud-off',
      tone: 'warning',
    };
  }
  if (!isOnline) return { isSynced: false, label: 'Offline', icon: 'cloud-off', tone: 'warning' };
  return { isSynced: true, label: 'Up to date', icon: 'cloud', tone: 'ai' };
}
