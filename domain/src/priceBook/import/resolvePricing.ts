import { LIMITS } from '../../core';
import { roundDecimal } from '../../numbers';
import { calculateSellingPrice, type UnitPricing } from '../priceItem';

function isAllowedMarkup(markupPct: number): boolean {
  return markupPct >= 0 && markupPct <= LIMITS.maxMarkupPct;
}

/**
 * Returns a cost and markup that sell at exactly `priceCents`: `statedMarkupPct` if it does, else the
 * derived markup, else the price itself at 0%.
 */
export function resolvePricing(
  costCents: number,
  priceCents: number,
  statedMarkupPct: number | null,
): UnitPricing {
  const derivedMarkupPct = costCents > 0 ? (priceCents / costCents - 1) * 100 : null;
  for (const candidatePct of [statedMarkupPct, derivedMarkupPct]) {
    if (candidatePct === null || !isAllowedMarkup(candidatePct)) continue;
    const markupPct = roundDecimal(candidatePct, LIMITS.percentDecimalCount);
    const pricing = { unitCostCents: costCents, markupPct };
    if (calculateSellingPrice(pricing) === priceCents) return pricing;
  }
  return { unitCostCents: priceCents, markupPct: 0 };
}
