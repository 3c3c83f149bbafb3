import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { MatchableLine, MatchablePriceItem, PriceMatcher } from '@gablebid/domain';

export interface LabelledPriceBook {
  id: string;
  items: MatchablePriceItem[];
  cases: (MatchableLine & { expectedItemId: string | null })[];
}

export interface MatchingAccuracy {
  /** Share of all lines that got the price of a wrong item. */
  mispricedRate: number;
  /** Share of the matchable lines that got the expected item. */
  matchedRate: number;
  matchedOrSuggestedRate: number;
}

export function measureMatchingAccuracy(
  books: LabelledPriceBook[],
  createMatcher: (items: MatchablePriceItem[]) => PriceMatcher,
): MatchingAccuracy {
  const results = books.flatMap(({ items, cases }) => {
    const matcher = createMatcher(items);
    return cases.map((line) => ({ ...matcher.matchLine(line), expectedId: line.expectedItemId }));
  });
  const mispriced = results.filter(
    ({ priceItemId, expectedId }) => priceItemId && priceItemId !== expectedId,
  );
  const matchable = results.filter(({ expectedId }) => expectedId);
  const matched = matchable.filter(({ priceItemId, expectedId }) => priceItemId === expectedId);
  const offered = matchable.filter(({ priceItemId, suggestedPriceItemIds, expectedId }) =>
    [priceItemId, ...suggestedPriceItemIds].includes(expectedId),
  );
  return {
    mispricedRate: mispriced.length / results.length,
    matchedRate: matched.length / matchable.length,
    matchedOrSuggestedRate: offered.length / matchable.length,
  };
}

export const MATCHING_CASE_FILES = [
  'matching-cases.json',
  'matching-assembly-cases.json',
  'matching-custom-cases.json',
  'matching-held-out-cases.json',
];

export function readLabelledPriceBooks(fileName: string): LabelledPriceBook[] {
  return JSON.parse(readFileSync(path.join(__dirname, '../../benchmarks/data', fileName), 'utf8'))
    .priceBooks;
}
