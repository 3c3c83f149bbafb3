import { difference, groupBy, round, sortBy, sumBy, uniqBy } from 'es-toolkit';

import { getLineIdentity } from './pairLines';
import { hasTypedQty, requantifyLine } from './requantifyLine';
import { LIMITS } from '../../core';
import type { LineItem, LineItemFields } from '../../estimates';
import { roundQuantity } from '../../units';
import { calculateTakeoff } from '../calculateTakeoff';
import type { CalculatedLine } from '../lines/buildLine';
import type { StoredScopeItem } from '../types';

export interface Reconciliation {
  updates: { lineItem: LineItem; changes: Partial<LineItemFields> }[];
  deletedLines: LineItem[];
}

/** Updates merge field by field, so `qty` and `formula` can come from different members. */
function isQuantityStale(lineItem: LineItem, line: CalculatedLine): boolean {
  const { formula, qty, unroundedQty, unit, kind } = lineItem;
  if (formula === null || unroundedQty === null) return false;
  return (
    !formula.startsWith(line.formula) || qty !== roundQuantity({ qty: unroundedQty, unit }, kind)
  );
}

/** Merges the estimate's lines for one takeoff line into the first of `candidates`. */
function mergeLines(line: CalculatedLine, candidates: LineItem[]): Reconciliation {
  const [lineItem, ...deletedLines] = candidates;
  if (!lineItem) return { updates: [], deletedLines };
  const changes: Partial<LineItemFields> = {
    ...(isQuantityStale(lineItem, line) && requantifyLine(lineItem, line)),
    ...(lineItem.scopeItemId !== line.scopeItemId && { scopeItemId: line.scopeItemId }),
  };

  // Materials of different scope items are parts of one sum, not copies of each other.
  const parts = uniqBy(candidates, ({ scopeItemId }) => scopeItemId);
  if (parts.length > 1) changes.section = line.section;
  if (parts.length > 1 && line.kind === 'material' && hasTypedQty(lineItem)) {
    if (parts.some(({ unit }) => unit !== lineItem.unit)) {
      return { updates: [], deletedLines: difference(candidates, parts) };
    }
    changes.qty = round(
      sumBy(parts, ({ qty }) => qty),
      LIMITS.qtyDecimalCount,
    );
  }
  return { updates: Object.keys(changes).length > 0 ? [{ lineItem, changes }] : [], deletedLines };
}

/**
 * Restores one up-to-date line per takeoff line after members changed the scope concurrently.
 * Of several lines it keeps the one with the most member input, and among equals the earliest in
 * `lineItems`. It never creates a line, because an absent one may have been deleted on purpose.
 */
export function reconcileLines(
  scopeItems: Record<string, StoredScopeItem>,
  lineItems: readonly LineItem[],
): Reconciliation {
  const linesByIdentity = new Map(
    calculateTakeoff(Object.values(scopeItems)).lines.flatMap((line) =>
      line.contributorIds.map((scopeItemId) => [getLineIdentity({ ...line, scopeItemId }), line]),
    ),
  );
  const findLine = (lineItem: LineItem): CalculatedLine | undefined =>
    linesByIdentity.get(getLineIdentity(lineItem));
  const rankedLineItems = sortBy(
    lineItems.filter(({ scopeItemId }) => scopeItems[scopeItemId ?? '']),
    [(lineItem) => !hasTypedQty(lineItem), ({ edited }) => !edited, 'needsPrice'],
  );
  const candidatesByGroupKey = groupBy(
    rankedLineItems,
    (lineItem) => findLine(lineItem)?.groupKey ?? '',
  );
  const merges = [...new Set(linesByIdentity.values())].map((line) =>
    mergeLines(line, candidatesByGroupKey[line.groupKey] ?? []),
  );
  return {
    updates: merges.flatMap(({ updates }) => updates),
    deletedLines: [
      ...merges.flatMap(({ deletedLines }) => deletedLines),
      ...rankedLineItems.filter((lineItem) => !lineItem.edited && !findLine(lineItem)),
    ],
  };
}
