import type { PlanStatus } from '@gablebid/domain';

import type { Billing } from '@/services/billing';

export function createFakeBilling(
  status: PlanStatus,
  openManageOnWeb: Billing['openManageOnWeb'],
): Billing {
  return { getStatus: async () => status, openManageOnWeb };
}
