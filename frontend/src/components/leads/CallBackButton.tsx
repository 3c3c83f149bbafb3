import { getContactNumber, type Lead } from '@gablebid/domain';
import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ui';

import { useLeadActions } from './useLeadActions';

export function CallBackButton({
  lead,
  variant,
}: {
  lead: Lead;
  variant?: 'primary' | 'secondary';
}): ReactNode {
  const { callBack } = useLeadActions(lead);
  const number = getContactNumber(lead);
  return (
    <ActionButton
      label="Call back"
      icon="phone"
      variant={variant}
      disabled={!number}
      onPress={() => number && callBack(number)}
    />
  );
}
