import type { PriceItem, PriceItemFields } from '@gablebid/domain';
import { useCallback } from 'react';

import { useAppStore } from '@/hooks/useStore';
import { useWrite } from '@/hooks/useWrite';
import { selectDocumentsById } from '@/store/documentSelectors';
import { buildUpdate } from '@/store/writes';

import { useCreatePriceItems } from './useCreatePriceItems';

/** The returned function creates an item or updates `existing`. When the book is full it says so and returns null. */
export function useSavePriceItem(): (
  fields: PriceItemFields,
  existing?: PriceItem,
) => PriceItem | null {
  const createPriceItems = useCreatePriceItems();
  const store = useAppStore();
  const write = useWrite();

  return useCallback(
    (fields, existing) => {
      // If a teammate deleted `existing` during the edit, an update could never succeed.
      if (!existing || !selectDocumentsById(store.getState(), 'priceItems')[existing.id]) {
        return createPriceItems(`Add price for ${fields.name}`, [fields])?.[0] ?? null;
      }
      write(`Edit price for ${fields.name}`, [buildUpdate('priceItems', existing, fields)]);
      return { ...existing, ...fields };
    },
    [createPriceItems, store, write],
  );
}
