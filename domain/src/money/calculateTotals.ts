import Big from 'big.js';
import { sumBy } from 'es-toolkit';

export interface LinePrice {
  qty: number;
  unitPriceCents: number;
  markupPct: number;
}

export interface EstimateTotalsInput {
  lineItems: readonly (LinePrice & { taxable: boolean; optional: boolean })[];
  taxPct: number;
  discountCents: number;
}

export interface EstimateTotals {
  subtotalCents: number;
  /** The discount that was applied: never more than the subtotal. */
  discountCents: number;
  taxCents: number;
  totalCents: number;
}

function roundToCents(value: Big): number {
  return value.round(0, Big.roundHalfUp).toNumber();
}

export function calculateLineTotal({ qty, unitPriceCents, markupPct }: LinePrice): number {
  return roundToCents(new Big(markupPct).plus(100).times(0.01).times(qty).times(unitPriceCents));
}

/** Optional lines are excluded. The discount reduces the taxable amount proportionally. */
export function calculateEstimateTotals(input: EstimateTotalsInput): EstimateTotals {
  const includedLines = input.lineItems.filter((lineItem) => !lineItem.optional);
  const taxableLines = includedLines.filter((lineItem) => lineItem.taxable);
  const subtotalCents = sumBy(includedLines, calculateLineTotal);
  const discountCents = Math.min(input.discountCents, subtotalCents);
  const netCents = subtotalCents - discountCents;
  const grossTax = new Big(sumBy(taxableLines, calculateLineTotal)).times(input.taxPct).times(0.01);
  const taxCents = netCents === 0 ? 0 : roundToCents(grossTax.times(netCents).div(subtotalCents));
  return { subtotalCents, discountCents, taxCents, totalCents: netCents + taxCents };
}
