import { isEqual, zip } from 'es-toolkit';

import { buildNextLine } from './buildNextLine';
import { compareTakeoffs, type ScopeChanges, type ScopeEdit } from './compareTakeoffs';
import { getLineIdentity, type LinePair } from './pairLines';
import type { LineItem, LineItemFields } from '../../estimates';
import { isInstalledPrice, priceTakeoffLines } from '../../matching';
import type { PriceItem } from '../../priceBook';

export interface Recalculation {
  /** The changes to store, which can differ from the requested ones in `separateLineKeys`. */
  scopeChanges: ScopeChanges;
  createdLines: LineItemFields[];
  updates: { lineItem: LineItem; nextLine: LineItemFields }[];
  deletedLines: LineItem[];
  /** Edited lines that stay as they are although their calculated quantity changed. */
  keptLines: LineItem[];
}

/** Returns the identities of the materials that an installed price on `version` of their task includes. */
function listIncludedMaterials(
  outcomes: (LinePair & { nextLine: LineItemFields })[],
  priceItems: readonly PriceItem[],
  version: 'lineItem' | 'nextLine',
): Set<string> {
  return new Set(
    outcomes.flatMap((outcome) => {
      const { scopeItemId, includedLineKeys } = outcome.after;
      const isDeleted = outcome.before && !outcome.lineItem;
      if (isDeleted || includedLineKeys.length === 0) return [];
      const priceItem = priceItems.find(({ id }) => id === outcome[version]?.priceItemId);
      if (!priceItem || !isInstalledPrice(priceItem)) return [];
      return includedLineKeys.map((lineKey) => getLineIdentity({ scopeItemId, lineKey }));
    }),
  );
}

/** Works out which lines to create, update and delete when scope items are added, changed or removed. */
export function recalculateLines(edit: ScopeEdit, priceItems: readonly PriceItem[]): Recalculation {
  const { pairs, obsoleteLines, scopeChanges } = compareTakeoffs(edit);
  const result: Recalculation = {
    scopeChanges,
    createdLines: [],
    updates: [],
    deletedLines: obsoleteLines.filter(({ edited }) => !edited),
    keptLines: obsoleteLines.filter(({ edited }) => edited),
  };
  const affectedPairs = pairs.filter(({ before, after }) =>
    [...after.contributorIds, ...(before?.contributorIds ?? [])].some((id) => id in scopeChanges),
  );
  // Without `includedLineKeys` no material is dropped here: a member's chosen price decides that below.
  const pricedLines = priceTakeoffLines(
    affectedPairs.map(({ after }) => ({ ...after, includedLineKeys: [] })),
    priceItems,
    { aiGenerated: Object.values(scopeChanges).some((scopeItem) => scopeItem?.generatedInputs) },
  );
  const outcomes = zip(affectedPairs, pricedLines).map(([pair, pricedLine]) => ({
    ...pair,
    nextLine: buildNextLine(pair, pricedLine),
  }));
  const previouslyIncluded = listIncludedMaterials(outcomes, priceItems, 'lineItem');
  const included = listIncludedMaterials(outcomes, priceItems, 'nextLine');

  for (const { before, after, lineItem, nextLine } of outcomes) {
    const wasIncluded = previouslyIncluded.has(getLineIdentity(after));
    const isIncluded = included.has(getLineIdentity(after));
    if (!lineItem) {
      const wasDeletedByMember = before && !wasIncluded;
      if (!isIncluded && !wasDeletedByMember) result.createdLines.push(nextLine);
    } else if (isIncluded && !wasIncluded && !lineItem.edited) {
      result.deletedLines.push(lineItem);
    } else {
      if (!isEqual(nextLine, lineItem)) result.updates.push({ lineItem, nextLine });
      if (lineItem.edited && before?.qty !== after.qty) result.keptLines.push(lineItem);
    }
  }
  return result;
}
