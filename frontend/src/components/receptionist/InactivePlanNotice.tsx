import { isPlanActive } from '@gablebid/domain';
import type { ReactNode } from 'react';

import { useManageOnWeb } from '@/components/settings/useManageOnWeb';
import { Notice } from '@/components/ui';
import { usePlanStatus } from '@/hooks/usePlanStatus';

/** Renders nothing while the plan is active. */
export function InactivePlanNotice(): ReactNode {
  const planStatus = usePlanStatus();
  const manageOnWeb = useManageOnWeb();
  if (isPlanActive(planStatus)) return null;
  return (
    <Notice
      icon="voicemail"
      message="Calls go to voicemail"
      detail="Your plan is not active."
      action={manageOnWeb}
    />
  );
}
