import { memoize } from 'es-toolkit';

import { compareSizes } from './compareSizes';
import type { Features } from './features';
import { convertLine } from './lineConversion';
import { findTerm } from './parsing/lexicon';
import { splitWords } from './parsing/splitWords';
import { COMPATIBLE_SCOPES } from './priceScope';
import type { SearchHits } from './tradeIndex';
import type { MatchableLine, MatchablePriceItem } from './types';

/** Multiplies the relevance once for each of unit, subject, scope and size that conflicts. */
const CONFLICT_PENALTY = 0.6;

const MIN_SHARED_WORD_LENGTH = 4;

function isActionOrPreposition(word: string): boolean {
  const type = findTerm(word)?.type;
  return type === 'action' || type === 'preposition';
}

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
  hits: SearchHits,
): MatchablePriceItem[] {
  const isConvertible = memoize((unit: string) => convertLine(line, unit) !== null);
  return sortByScore(
    [...hits].map(([{ item, unit, features }, relevance]) => {
      const conflictCount =
        Number(!isConvertible(unit)) +
        Number(!features.requiredIds.every((id) => lineFeatures.providedIds.has(id))) +
        Number(!COMPATIBLE_SCOPES[lineFeatures.scope].includes(features.scope)) +
        Number(!compareSizes(lineFeatures.sizes, features.sizes));
      return { item, score: relevance * CONFLICT_PENALTY ** conflictCount };
    }),
  );
}

/**
 * Items of any trade whose name contains a word of the line. Scans the
 * raw names, which leaves the other trades unindexed.
 */
export function findBySharedWords(
  line: MatchableLine,
  priceItems: readonly MatchablePriceItem[],
): MatchablePriceItem[] {
  const words = splitWords(line.description.toLowerCase()).filter(
    (word) => word.length >= MIN_SHARED_WORD_LENGTH && !isActionOrPreposition(word),
  );
  if (words.length === 0) return [];
  const wordPattern = new RegExp(words.join('|'), 'gi');
  return sortByScore(
    priceItems
      .filter(({ name }) => name.search(wordPattern) >= 0)
      .map((item) => ({
        item,
        score: (item.name.match(wordPattern)?.length ?? 0) + Number(item.trade === line.trade),
      })),
  );
}
