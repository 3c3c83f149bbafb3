import { memoize, uniq } from 'es-toolkit';

import type { Trade } from '../core';
import { createAliasLookup } from './aliases';
import { compareFeatures } from './compareFeatures';
import { extractFeatures } from './features';
import { buildIndexedItem } from './indexedItem';
import { convertLine } from './lineConversion';
import { createNameParser } from './parsing/parseName';
import { inferLineScope } from './priceScope';
import { type Candidate, findSoleItem, selectMatch } from './selectMatch';
import { findBySharedWords, rankSearchHits, sortByScore } from './suggestItems';
import { createTradeIndex } from './tradeIndex';
import type { MatchableLine, MatchablePriceItem, PriceMatch, PriceMatcher } from './types';

const SUGGESTION_COUNT = 3;

function findEqualNames(
  line: MatchableLine,
  priceItems: readonly MatchablePriceItem[],
): MatchablePriceItem[] {
  const description = line.description.trim().toLowerCase();
  return priceItems.filter(
    ({ trade, kind, name }) =>
      trade === line.trade &&
      (kind ?? line.kind) === line.kind &&
      name.toLowerCase() === description,
  );
}

/** See docs/price-matching.md. A trade is indexed when its first line is matched. */
export function createPriceMatcher(priceItems: readonly MatchablePriceItem[]): PriceMatcher {
  const parseName = createNameParser();
  const findAliasedItems = createAliasLookup(priceItems);
  const getTradeIndex = memoize((trade: Trade) =>
    createTradeIndex(
      priceItems
        .filter((item) => item.trade === trade)
        .map((item) => buildIndexedItem(item, parseName)),
    ),
  );

  function matchLine(line: MatchableLine): PriceMatch {
    const name = parseName(line.description, line.trade);
    const features = extractFeatures(name, { ...line, scope: inferLineScope(name, line.kind) });
    const hits = getTradeIndex(line.trade)(features);
    const candidates: Candidate[] = [];
    for (const indexedItem of hits.keys()) {
      const comparison = compareFeatures(features, indexedItem.features);
      if (comparison) candidates.push({ comparison, ...indexedItem });
    }

    // A name such as "Misc. materials" has no terms to compare, so it acts as its own alias.
    const hasSubject = features.requiredIds.length + features.objectIds.length > 0;
    const aliasedItems = findAliasedItems(line);
    if (!hasSubject && aliasedItems.length === 0)
      aliasedItems.push(...findEqualNames(line, priceItems));
    const match =
      aliasedItems.length > 0
        ? findSoleItem(
            aliasedItems
              .map((item) => buildIndexedItem(item, parseName))
              .filter(({ unit }) => convertLine(line, unit)),
          )
        : selectMatch(line, candidates);
    if (match && match.item.unitCostCents !== 0)
      return { priceItemId: match.item.id, suggestedPriceItemIds: [] };

    const suggestions = uniq([
      ...aliasedItems,
      ...(match ? [match.item] : []),
      ...sortByScore(
        candidates.map(({ item, comparison }) => ({
          item,
          score: comparison.sharedCount - Number(comparison.needsConfirmation),
        })),
      ),
      ...rankSearchHits(line, features, hits),
    ]);
    if (suggestions.length < SUGGESTION_COUNT) {
      suggestions.push(...findBySharedWords(line, priceItems).slice(0, SUGGESTION_COUNT));
    }
    return {
      priceItemId: null,
      suggestedPriceItemIds: uniq(suggestions)
        .slice(0, SUGGESTION_COUNT)
        .map(({ id }) => id),
    };
  }

  return { matchLine };
}
