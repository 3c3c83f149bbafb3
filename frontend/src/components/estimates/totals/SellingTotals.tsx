import {
  formatDiscountLabel,
  formatPercent,
  formatTaxLabel,
  type CustomerEstimate,
} from '@gablebid/domain';
import type { ReactNode } from 'react';

import { SurfaceCard } from '@/components/ui';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';

import { AmountRow } from '../AmountRow';

/** The totals that a customer may see. */
export function SellingTotals({
  totals,
}: {
  totals: Omit<CustomerEstimate, 'sections' | 'addOns'>;
}): ReactNode {
  const formatCents = useMoneyFormat();
  return (
    <SurfaceCard>
      <AmountRow label="Subtotal" amount={formatCents(totals.subtotalCents)} />
      {totals.discountCents > 0 ? (
        <AmountRow
          label={formatDiscountLabel(totals)}
          amount={formatCents(-totals.discountCents)}
        />
      ) : null}
      {totals.taxPct > 0 ? (
        <AmountRow label={formatTaxLabel(totals)} amount={formatCents(totals.taxCents)} />
      ) : null}
      <AmountRow label="Total" amount={formatCents(totals.totalCents)} isEmphasized />
      {totals.depositPct > 0 ? (
        <AmountRow
          label={`Deposit (${formatPercent(totals.depositPct)})`}
          amount={formatCents(totals.depositCents)}
        />
      ) : null}
    </SurfaceCard>
  );
}
