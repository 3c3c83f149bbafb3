import type { Lead } from '@gablebid/domain';
import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ui';

import { useLeadActions } from './useLeadActions';

export function CallBackButton({
  lead,
  number,
  variant,
}: {
  lead: Lead;
  number: string;
  variant?: 'primary' | 'secondary';
}): ReactNode {
  const { callBack } = useLeadActions(lead);
  return (
    <ActionButton
      label="Call back"
      icon="phone"
      variant={variant}
      onPress={() => callBack(number)}
    />
  );
}
