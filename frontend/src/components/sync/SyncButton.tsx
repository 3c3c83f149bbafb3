import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { RoundButton, StatusBadge } from '@/components/ui';

import { useSyncSummary } from './useSyncSummary';

/** Shows the sync state in a header's row of actions, and opens the sync screen. */
export function SyncButton(): ReactNode {
  const { isSynced, label, icon, tone } = useSyncSummary();
  return (
    <>
      {isSynced ? null : <StatusBadge label={label} tone={tone} />}
      <RoundButton
        icon={icon}
        iconColor={tone}
        label={`Sync: ${label}`}
        onPress={() => router.push('/sync')}
      />
    </>
  );
}
