import {
  applyScopeItemEdits,
  getTaxScope,
  isMemberAuthored,
  isTaxableInScope,
  priceTakeoffLines,
  recalculateLines,
  sortLineItems,
  type Estimate,
  type EstimateContent,
  type LineItemFields,
  type PriceItem,
  type ScopeChanges,
} from '@gablebid/domain';
import { compact, difference, keyBy, mapValues, pickBy, zipWith } from 'es-toolkit';

import type { Scope } from './identifyScope';
import { omitReplacedLines } from './omitReplacedLines';
import { refreshCarriedLines } from './refreshCarriedLines';

export interface PricedScope {
  scopeItems: Estimate['scopeItems'];
  lines: LineItemFields[];
}

/** Replaces the carried AI scope items. A member's template stays, and stands in for its AI counterpart. */
function buildScopeChanges(
  { scopeItems }: Scope,
  carriedItems: Estimate['scopeItems'],
): ScopeChanges {
  const generatedItems = pickBy(
    carriedItems,
    ({ generatedInputs }) => generatedInputs !== undefined,
  );
  const changes: ScopeChanges = mapValues(generatedItems, () => null);
  for (const scopeItem of scopeItems) {
    const carriedItem = carriedItems[scopeItem.id];
    if (!carriedItem) changes[scopeItem.id] = scopeItem;
    else if (carriedItem.generatedInputs)
      changes[scopeItem.id] = applyScopeItemEdits(scopeItem, carriedItem);
  }
  return changes;
}

function priceCustomLines(
  { customLines }: Scope,
  priceItems: readonly PriceItem[],
): LineItemFields[] {
  const pricedLines = priceTakeoffLines(customLines, priceItems, { aiGenerated: true });
  return zipWith(pricedLines, customLines, (line, { isOptional }) => ({
    ...line,
    optional: isOptional,
  }));
}

/** Calculates and prices `scope`, as a change to `carried` when a previous version is carried over. */
export function priceScope(
  scope: Scope,
  priceItems: readonly PriceItem[],
  carried: EstimateContent | null,
): PricedScope {
  const carriedItems = carried?.estimate.scopeItems ?? {};
  const lineItems = sortLineItems(carried?.lineItems ?? []).filter(
    (line) => isMemberAuthored(line) || carriedItems[line.scopeItemId ?? ''],
  );
  const { scopeChanges, createdLines, updates, deletedLines } = recalculateLines(
    { scopeItems: carriedItems, scopeChanges: buildScopeChanges(scope, carriedItems), lineItems },
    priceItems,
  );
  const scopeItems = keyBy(
    compact(Object.values({ ...carriedItems, ...scopeChanges })),
    ({ id }) => id,
  );

  const nextLinesById = new Map(updates.map(({ lineItem, nextLine }) => [lineItem.id, nextLine]));
  const keptLines = difference(lineItems, deletedLines).map((line) => ({
    ...line,
    ...nextLinesById.get(line.id),
  }));
  const newLines = omitReplacedLines(
    [...createdLines, ...priceCustomLines(scope, priceItems)],
    keptLines.filter(({ scopeItemId }) => !scopeItems[scopeItemId ?? '']),
  );
  const taxScope = getTaxScope(lineItems);
  return {
    scopeItems,
    lines: [
      ...refreshCarriedLines(keptLines, Object.values(scopeItems), priceItems),
      ...newLines.map((line) => ({ ...line, taxable: isTaxableInScope(line, taxScope) })),
    ],
  };
}
