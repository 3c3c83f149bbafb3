import SearchableMap from 'minisearch/SearchableMap';

import type { Features } from './features';
import type { IndexedItem } from './indexedItem';

/** The relevance of each item that shares a term with the line. Rare terms weigh more. */
export type SearchHits = Map<IndexedItem, number>;

/** Edits allowed per letter of an unknown word. */
const FUZZINESS = 0.2;

/** Builds an inverted index from term id to items, and returns its search function. */
export function createTradeIndex(indexedItems: IndexedItem[]): (line: Features) => SearchHits {
  const itemsByTermId = new Map<string, IndexedItem[]>();
  for (const indexedItem of indexedItems) {
    for (const id of indexedItem.features.providedIds) {
      const items = itemsByTermId.get(id);
      if (items) items.push(indexedItem);
      else itemsByTermId.set(id, [indexedItem]);
    }
  }
  const fuzzyIndex: SearchableMap<IndexedItem[]> = SearchableMap.from(itemsByTermId);

  function findItems(termId: string, { coreTerms }: Features): IndexedItem[] {
    const isUnknown = coreTerms.some(({ id, type }) => id === termId && type === 'unknown');
    if (!isUnknown) return itemsByTermId.get(termId) ?? [];
    const maxEditDistance = Math.floor(termId.length * FUZZINESS);
    return [...fuzzyIndex.fuzzyGet(termId, maxEditDistance).values()].flatMap(([items]) => items);
  }

  return (line) => {
    const hits: SearchHits = new Map();
    for (const termId of line.providedIds) {
      // Half of a price book says "install", so that term retrieves only when nothing else can.
      if (termId === 'install' && line.requiredIds.length > 0) continue;
      const items = findItems(termId, line);
      const weight = Math.log(1 + indexedItems.length / items.length);
      for (const item of items) hits.set(item, (hits.get(item) ?? 0) + weight);
    }
    return hits;
  };
}
