import { escapeRegExp } from 'es-toolkit';

import { compareSizes } from './compareSizes';
import type { Features } from './features';
import { convertLine } from './lineConversion';
import { COMPATIBLE_SCOPES } from './priceScope';
import type { SearchHit } from './tradeIndex';
import type { MatchableLine, MatchablePriceItem } from './types';

/** Multiplies the relevance once for each of unit, scope and size that conflicts. */
const CONFLICT_PENALTY = 0.5;

/** Sorts by descending score. The id breaks ties, so that the order of the book never matters. */
export function sortByScore(
  scoredItems: { item: MatchablePriceItem; score: number }[],
): MatchablePriceItem[] {
  return scoredItems
    .sort(
      (first, second) => second.score - first.score || (first.item.id < second.item.id ? -1 : 1),
    )
    .map(({ item }) => item);
}

export function rankSearchHits(
  line: MatchableLine,
  lineFeatures: Features,
  hits: SearchHit[],
): MatchablePriceItem[] {
  return sortByScore(
    hits.map(({ item, unit, features, relevance }) => {
      const conflictCount =
        Number(!convertLine(line, unit)) +
        Number(!COMPATIBLE_SCOPES[lineFeatures.scope].includes(features.scope)) +
        Number(!compareSizes(lineFeatures.sizes, features.sizes));
      // Rounded, because the index's running average of name lengths depends on insertion order.
      return { item, score: Math.fround(relevance) * CONFLICT_PENALTY ** conflictCount };
    }),
  );
}

/** Items of other trades that name the line's objects. Scans the names, to leave those trades unindexed. */
export function findInOtherTrades(
  line: MatchableLine,
  lineFeatures: Features,
  priceItems: readonly MatchablePriceItem[],
): MatchablePriceItem[] {
  const subjectIds =
    lineFeatures.objectIds.length > 0 ? lineFeatures.objectIds : lineFeatures.requiredIds;
  if (subjectIds.length === 0) return [];
  const subjectPattern = new RegExp(subjectIds.map(escapeRegExp).join('|'), 'i');
  const words = line.description.toLowerCase().split(/\W+/);
  return sortByScore(
    priceItems
      .filter(({ trade, name }) => trade !== line.trade && subjectPattern.test(name))
      .map((item) => {
        const name = item.name.toLowerCase();
        return { item, score: words.filter((word) => name.includes(word)).length };
      }),
  );
}
