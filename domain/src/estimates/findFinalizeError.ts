import { LIMITS } from '../core';
import type { estimateErrorMessages } from './contracts';
import type { LineItem } from './lineItem';

function isWithinLimits({ description, qty, unitPriceCents, markupPct }: LineItem): boolean {
  return (
    description.trim().length > 0 &&
    description.length <= LIMITS.maxDescriptionLength &&
    qty > 0 &&
    qty <= LIMITS.maxQty &&
    Number.isSafeInteger(unitPriceCents) &&
    unitPriceCents >= 0 &&
    markupPct >= 0 &&
    markupPct <= LIMITS.maxMarkupPct
  );
}

/** Returns the error code of what keeps these lines from being final, or null. */
export function findFinalizeError(
  lineItems: readonly LineItem[],
): keyof typeof estimateErrorMessages | null {
  if (lineItems.every((lineItem) => lineItem.optional)) return 'estimate_empty';
  // Members who add lines offline can pass the limit together.
  if (lineItems.length > LIMITS.maxLineItemCount) return 'estimate_line_limit';
  if (lineItems.some((lineItem) => lineItem.needsPrice)) return 'estimate_needs_price';
  return lineItems.every(isWithinLimits) ? null : 'estimate_line_invalid';
}
