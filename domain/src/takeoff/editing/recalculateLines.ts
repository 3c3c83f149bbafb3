import { isEqual, partition, zip } from 'es-toolkit';

import { buildNextLine } from './buildNextLine';
import { compareTakeoffs, type ScopeChanges, type ScopeEdit } from './compareTakeoffs';
import { getLineIdentity, type LinePair } from './pairLines';
import { getTaxScope, isTaxableInScope, type LineItem, type LineItemFields } from '../../estimates';
import { isInstalledPrice, priceTakeoffLines } from '../../matching';
import type { PriceItem } from '../../priceBook';

export interface Recalculation {
  /** The changes to store, which can differ from the requested ones in `separateLineKeys`. */
  scopeChanges: ScopeChanges;
  /** Every line of the changed scope items, as it will be. */
  nextLines: LineItemFields[];
  createdLines: LineItemFields[];
  updates: { lineItem: LineItem; nextLine: LineItemFields }[];
  deletedLines: LineItem[];
  /** Edited lines that stay as they are although their calculated quantity changed. */
  keptLines: LineItem[];
}

interface LineOutcome extends LinePair {
  nextLine: LineItemFields;
}

/** True for a line that a member deleted, or that an installed price made unnecessary. */
function isAbsentFromEstimate({ before, lineItem, parentLineItem }: LinePair): boolean {
  return Boolean(before && !lineItem && !parentLineItem);
}

/** Returns the identities of the materials that an installed price on `version` of their task includes. */
function listIncludedMaterials(
  outcomes: LineOutcome[],
  priceItems: readonly PriceItem[],
  version: 'lineItem' | 'nextLine',
): Set<string> {
  return new Set(
    outcomes.flatMap((outcome) => {
      const { scopeItemId, includedLineKeys } = outcome.after;
      if (isAbsentFromEstimate(outcome) || includedLineKeys.length === 0) return [];
      const priceItem = priceItems.find(({ id }) => id === outcome[version]?.priceItemId);
      if (!priceItem || !isInstalledPrice(priceItem)) return [];
      return includedLineKeys.map((lineKey) => getLineIdentity({ scopeItemId, lineKey }));
    }),
  );
}

/** Prices and recalculates the lines that are new or that a changed scope item contributes to. */
function buildOutcomes(
  pairs: LinePair[],
  { scopeChanges, lineItems }: ScopeEdit,
  priceItems: readonly PriceItem[],
): LineOutcome[] {
  const affectedPairs = pairs.filter(
    ({ before, after }) =>
      !before ||
      [...before.contributorIds, ...after.contributorIds].some((id) => id in scopeChanges),
  );
  // A line without a `lineKey` is never omitted as installed; the price that its task ends up with decides that.
  const pricedLines = priceTakeoffLines(
    affectedPairs.map(({ after }) => ({ ...after, lineKey: '' })),
    priceItems,
    { aiGenerated: Object.values(scopeChanges).some((scopeItem) => scopeItem?.generatedInputs) },
  );
  const taxScope = getTaxScope(lineItems);
  return zip(affectedPairs, pricedLines).map(([pair, line]) => ({
    ...pair,
    nextLine: buildNextLine(pair, {
      ...line,
      lineKey: pair.after.lineKey,
      taxable: isTaxableInScope(line, taxScope),
    }),
  }));
}

/** Works out which lines to create, update and delete when scope items are added, changed or removed. */
export function recalculateLines(edit: ScopeEdit, priceItems: readonly PriceItem[]): Recalculation {
  const { pairs, obsoleteLines, scopeChanges } = compareTakeoffs(edit);
  const [keptLines, deletedLines] = partition(obsoleteLines, ({ edited }) => edited);
  const result: Recalculation = {
    scopeChanges,
    nextLines: [],
    createdLines: [],
    updates: [],
    deletedLines,
    keptLines,
  };
  const outcomes = buildOutcomes(pairs, edit, priceItems);
  const previouslyIncluded = listIncludedMaterials(outcomes, priceItems, 'lineItem');
  const included = listIncludedMaterials(outcomes, priceItems, 'nextLine');

  for (const outcome of outcomes) {
    const { before, after, lineItem, nextLine } = outcome;
    const identities = after.contributorIds.map((scopeItemId) =>
      getLineIdentity({ scopeItemId, lineKey: after.lineKey }),
    );
    const wasIncluded = identities.some((identity) => previouslyIncluded.has(identity));
    const isIncluded = identities.some((identity) => included.has(identity));
    if (!lineItem) {
      if (isIncluded || (isAbsentFromEstimate(outcome) && !wasIncluded)) continue;
      result.createdLines.push(nextLine);
    } else if (isIncluded && !wasIncluded && !lineItem.edited && identities.length === 1) {
      deletedLines.push(lineItem);
      continue;
    } else {
      if (!isEqual(nextLine, lineItem)) result.updates.push({ lineItem, nextLine });
      if (lineItem.edited && before?.qty !== after.qty) keptLines.push(lineItem);
    }
    result.nextLines.push(nextLine);
  }
  return result;
}
