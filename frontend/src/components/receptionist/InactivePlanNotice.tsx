import { isPlanActive } from '@gablebid/domain';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { usePlanStatus } from '@/hooks/usePlanStatus';
import { useServices } from '@/hooks/useServices';

/** Renders nothing while the plan is active. */
export function InactivePlanNotice(): ReactNode {
  const { billing } = useServices();
  const planStatus = usePlanStatus();
  const openWeb = useAsyncAction(() => billing.openManageOnWeb());
  if (isPlanActive(planStatus)) return null;
  return (
    <Notice
      icon="voicemail"
      message="Calls go to voicemail"
      detail="Your plan is not active."
      action={{ label: 'Manage on web', onPress: openWeb.run }}
    />
  );
}
