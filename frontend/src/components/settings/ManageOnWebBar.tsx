import type { ReactNode } from 'react';

import { ActionButton, BottomBar, OfflineNotice } from '@/components/ui';
import { useIsOnline } from '@/hooks/useStore';

import { useManageOnWeb } from './useManageOnWeb';

export function ManageOnWebBar(): ReactNode {
  const isOnline = useIsOnline();
  const manageOnWeb = useManageOnWeb();
  return (
    <BottomBar>
      {isOnline ? null : <OfflineNotice />}
      <ActionButton {...manageOnWeb} icon="external-link" disabled={!isOnline} />
    </BottomBar>
  );
}
