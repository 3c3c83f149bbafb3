import { PLAN_STATUS_LABELS, type PlanStatus } from '@gablebid/domain';
import type { ReactNode } from 'react';

import { StatusBadge } from '@/components/ui';
import type { Tone } from '@/theme';

export const PLAN_TONES: Record<PlanStatus, Tone> = {
  trial: 'info',
  active: 'ai',
  past_due: 'warning',
  canceled: 'danger',
};

export function PlanBadge({ planStatus }: { planStatus: PlanStatus }): ReactNode {
  return <StatusBadge label={PLAN_STATUS_LABELS[planStatus]} tone={PLAN_TONES[planStatus]} />;
}
