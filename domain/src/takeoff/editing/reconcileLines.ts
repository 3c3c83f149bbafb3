import { groupBy, isEqual, keyBy, pickBy, round, sortBy, sumBy, uniqBy } from 'es-toolkit';

import { mergeCopies } from './mergeCopies';
import { getLineIdentity } from './pairLines';
import { hasTypedQty, requantifyLine } from './requantifyLine';
import { LIMITS } from '../../core';
import { pickLineValues, type LineItem } from '../../estimates';
import { roundQuantity } from '../../units';
import { calculateTakeoff } from '../calculateTakeoff';
import type { CalculatedLine } from '../lines/buildLine';
import type { StoredScopeItem } from '../types';

export interface Reconciliation {
  updates: { lineItem: LineItem; changes: Partial<LineItem> }[];
  deletedLines: LineItem[];
}

function isAttached({ mergedEstimateId }: LineItem): boolean {
  return mergedEstimateId === undefined;
}

/** Resetting `baseValues` makes a later merge forward only the edits that arrive after this one. */
function detachCopy(copy: LineItem): LineItem {
  const mergedEstimateId = copy.mergedEstimateId ?? copy.estimateId;
  return { ...copy, estimateId: '', mergedEstimateId, baseValues: pickLineValues(copy) };
}

/** Updates merge field by field, so `qty` and `formula` can come from different members. */
function isQuantityStale(lineItem: LineItem, line: CalculatedLine): boolean {
  const { formula, qty, unroundedQty, unit, kind } = lineItem;
  if (formula === null || unroundedQty === null) return false;
  return (
    !formula.startsWith(line.formula) || qty !== roundQuantity({ qty: unroundedQty, unit }, kind)
  );
}

/** Adds up the members' shares of one material, and what was typed into a share after its merge. */
function sumShares(shares: LineItem[], copies: LineItem[]): number {
  const lateCopies = copies.filter((copy) => !isAttached(copy) && hasTypedQty(copy));
  const lateQty = sumBy(lateCopies, ({ qty, baseValues }) => qty - (baseValues?.qty ?? qty));
  return round(sumBy(shares, ({ qty }) => qty) + lateQty, LIMITS.qtyDecimalCount);
}

/** Returns those of the `copies` of `line` that stay in the estimate, with their merged values. */
function mergeLine(line: CalculatedLine, copies: LineItem[]): LineItem[] {
  const isOutdated = ({ description }: LineItem): boolean => description !== line.description;
  const rankedCopies = sortBy(copies, [
    ({ edited }) => !edited,
    isAttached,
    (copy) => !hasTypedQty(copy),
    isOutdated,
    'needsPrice',
  ]);
  const shares = uniqBy(rankedCopies.filter(isAttached), ({ scopeItemId }) => scopeItemId);
  const [lineItem] = shares;
  if (!lineItem) return [];

  // An unedited copy with another description was priced for an answer that has been overwritten.
  const sources = rankedCopies.filter((copy) => copy.edited || !isOutdated(copy));
  const isSummed = line.kind === 'material' && line.contributorIds.length > 1;
  if (isSummed && hasTypedQty(lineItem) && shares.some(({ unit }) => unit !== lineItem.unit)) {
    const sourcesByIdentity = groupBy(sources, getLineIdentity);
    return shares.map((share) =>
      mergeCopies(share, sourcesByIdentity[getLineIdentity(share)] ?? []),
    );
  }

  const mergedLine = { ...mergeCopies(lineItem, sources), scopeItemId: line.scopeItemId };
  if (mergedLine.description === lineItem.baseValues?.description && !copies.every(isOutdated)) {
    mergedLine.description = line.description;
  }
  if (shares.length > 1) mergedLine.section = line.section;
  if (isSummed && hasTypedQty(mergedLine) && mergedLine.unit === lineItem.unit) {
    const totalQty = sumShares(shares, copies);
    if (totalQty > 0) mergedLine.qty = totalQty;
  }
  const quantity = isQuantityStale(mergedLine, line) && requantifyLine(mergedLine, line);
  return [{ ...mergedLine, ...quantity }];
}

/**
 * Restores one up-to-date line per takeoff line after members changed the scope concurrently.
 * `lineItems` includes the detached copies. Where copies changed the same field, the earliest in
 * `lineItems` wins. No line is created, because an absent one may have been deleted on purpose.
 */
export function reconcileLines(
  scopeItems: Record<string, StoredScopeItem>,
  lineItems: readonly LineItem[],
): Reconciliation {
  const { lines } = calculateTakeoff(Object.values(scopeItems));
  const groupKeysByIdentity = new Map(
    lines.flatMap(({ contributorIds, lineKey, groupKey }) =>
      contributorIds.map((scopeItemId) => [getLineIdentity({ scopeItemId, lineKey }), groupKey]),
    ),
  );
  const { '': unmatchedLines = [], ...copiesByGroupKey } = groupBy(
    lineItems,
    (lineItem) => groupKeysByIdentity.get(getLineIdentity(lineItem)) ?? '',
  );
  const result: Reconciliation = {
    updates: [],
    deletedLines: unmatchedLines.filter(
      (line) => !isAttached(line) || (!line.edited && scopeItems[line.scopeItemId ?? '']),
    ),
  };

  for (const line of lines) {
    const copies = copiesByGroupKey[line.groupKey] ?? [];
    if (!copies.some(isAttached)) {
      result.deletedLines.push(...copies);
      continue;
    }
    const mergedLinesById = keyBy(mergeLine(line, copies), ({ id }) => id);
    for (const lineItem of copies) {
      const nextLine = mergedLinesById[lineItem.id] ?? detachCopy(lineItem);
      const changes = pickBy(nextLine, (value, field) => !isEqual(value, lineItem[field]));
      if (Object.keys(changes).length > 0) result.updates.push({ lineItem, changes });
    }
  }
  return result;
}
