import MiniSearch from 'minisearch';

import type { Features } from './features';
import type { IndexedItem } from './indexedItem';

export interface SearchHit extends IndexedItem {
  relevance: number;
}

/** Term ids contain spaces, so they are joined by a character that no id contains. */
const ID_SEPARATOR = '|';

const FUZZINESS = 0.2;

/** Indexes the items' term ids. Returns a function that finds the items sharing a term with a line. */
export function createTradeIndex(indexedItems: IndexedItem[]): (line: Features) => SearchHit[] {
  const index = new MiniSearch<{ id: number; termIds: string }>({
    fields: ['termIds'],
    tokenize: (text) => text.split(ID_SEPARATOR),
    processTerm: (termId) => termId,
  });
  indexedItems.forEach(({ features }, id) => {
    index.add({ id, termIds: [...features.providedIds].join(ID_SEPARATOR) });
  });

  return (line) => {
    const isUnknown = (termId: string): boolean =>
      line.coreTerms.some(({ id, type }) => id === termId && type === 'unknown');
    // Half of a price book says "install", so that term retrieves only when nothing else can.
    const termIds = [...line.providedIds].filter(
      (id) => id !== 'install' || line.requiredIds.length === 0,
    );
    return index
      .search(termIds.join(ID_SEPARATOR), { fuzzy: (termId) => isUnknown(termId) && FUZZINESS })
      .flatMap(({ id, score }) => {
        const indexedItem = indexedItems[id];
        return indexedItem ? { ...indexedItem, relevance: score } : [];
      });
  };
}
