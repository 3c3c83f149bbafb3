import type { ReactNode } from 'react';

import { ActionButton, BottomBar, OfflineNotice } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useIsOnline } from '@/hooks/useStore';

export function ManageOnWebBar(): ReactNode {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const openWeb = useAsyncAction(() => billing.openManageOnWeb());
  return (
    <BottomBar>
      {isOnline ? null : <OfflineNotice />}
      <ActionButton
        label="Manage on web"
        icon="external-link"
        disabled={!isOnline}
        onPress={openWeb.run}
      />
    </BottomBar>
  );
}
