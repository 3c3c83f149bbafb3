import { memoize, union } from 'es-toolkit';

import { compareSizes } from './comparison/compareSizes';
import type { Features } from './comparison/features';
import { providesTerm } from './comparison/termLookup';
import { convertLine } from './lineConversion';
import { findTerm } from './parsing/lexicon';
import { splitWords } from './parsing/splitWords';
import { COMPATIBLE_SCOPES } from './priceScope';
import type { Candidate } from './selectMatch';
import type { SearchHits } from './tradeIndex';
import type { MatchableLine, MatchablePriceItem } from './types';

export interface Search {
  features: Features;
  hits: SearchHits;
  /** The hits that mean the same as the line. */
  candidates: Candidate[];
}

const SUGGESTION_COUNT = 3;

/** Multiplies the relevance once for each of unit, subject, scope and size that conflicts. */
const CONFLICT_PENALTY = 0.6;

const MIN_SHARED_WORD_LENGTH = 4;

function isCommonWord(word: string): boolean {
  const type = findTerm(word)?.type;
  return type === 'action' || type === 'preposition' || type === 'stopWord';
}

/** Sorts by descending score. The id breaks ties, so that the order of the book never matters. */
function sortByScore(
  scoredItems: { item: MatchablePriceItem; score: number }[],
): MatchablePriceItem[] {
  return scoredItems
    .sort(
      (first, second) => second.score - first.score || (first.item.id < second.item.id ? -1 : 1),
    )
    .map(({ item }) => item);
}

function rankSearchHits(
  line: MatchableLine,
  lineFeatures: Features,
  hits: SearchHits,
): MatchablePriceItem[] {
  const isConvertible = memoize((unit: string) => convertLine(line, unit) !== null);
  return sortByScore(
    [...hits].map(([{ item, unit, features }, relevance]) => {
      const conflictCount =
        Number(!isConvertible(unit)) +
        Number(!features.requiredTerms.every((term) => providesTerm(lineFeatures, term))) +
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
function findBySharedWords(
  line: MatchableLine,
  priceItems: readonly MatchablePriceItem[],
): MatchablePriceItem[] {
  const words = splitWords(line.description.toLowerCase()).filter(
    (word) => word.length >= MIN_SHARED_WORD_LENGTH && !isCommonWord(word),
  );
  if (words.length === 0) return [];
  const wordPattern = new RegExp(words.join('|'), 'i');
  return sortByScore(
    priceItems
      .filter(({ name }) => wordPattern.test(name))
      .map((item) => ({
        item,
        score: item.name.split(wordPattern).length + Number(item.trade === line.trade),
      })),
  );
}

/** The best items for a line that none prices automatically, starting with `preferredItems`. */
export function suggestItems(
  line: MatchableLine,
  { features, hits, candidates }: Search,
  preferredItems: MatchablePriceItem[],
  priceItems: readonly MatchablePriceItem[],
): MatchablePriceItem[] {
  const rankedCandidates = sortByScore(
    candidates.map(({ item, comparison }) => ({
      item,
      score: comparison.sharedCount - Number(comparison.needsConfirmation),
    })),
  );
  let items = union(preferredItems, rankedCandidates);
  if (items.length < SUGGESTION_COUNT) items = union(items, rankSearchHits(line, features, hits));
  if (items.length < SUGGESTION_COUNT && candidates.length === 0) {
    items = union(items, findBySharedWords(line, priceItems));
  }
  return items.slice(0, SUGGESTION_COUNT);
}
