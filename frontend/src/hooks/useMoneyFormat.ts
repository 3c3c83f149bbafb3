import { formatMoney } from '@gablebid/domain';
import { useCallback } from 'react';

import { useOrganization } from './useSession';

/** Returns a function that formats cents in the organization's currency. */
export function useMoneyFormat(): (cents: number) => string {
  const { currency } = useOrganization();
  return useCallback((cents) => formatMoney(cents, currency), [currency]);
}
