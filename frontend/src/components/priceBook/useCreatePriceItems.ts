import {
  formatCount,
  LIMITS,
  PRICE_BOOK_LIMIT_MESSAGE,
  type PriceItem,
  type PriceItemFields,
} from '@gablebid/domain';
import { useCallback } from 'react';
import { toast } from 'sonner-native';

import { useMember } from '@/hooks/useSession';
import { useAppStore } from '@/hooks/useStore';
import { useWrite } from '@/hooks/useWrite';
import { createId } from '@/services/createId';
import { selectDocuments } from '@/store/documentSelectors';
import { buildCreate } from '@/store/writes';

/** The returned function adds all items, or shows a message and returns null when they exceed the limit. */
export function useCreatePriceItems(): (
  label: string,
  newItems: PriceItemFields[],
) => PriceItem[] | null {
  const { orgId } = useMember();
  const store = useAppStore();
  const write = useWrite();

  return useCallback(
    (label, newItems) => {
      const itemCount = selectDocuments(store.getState(), 'priceItems').length + newItems.length;
      const excessCount = itemCount - LIMITS.maxPriceItemCount;
      if (newItems.length > 0 && excessCount > 0) {
        toast.error(
          `${PRICE_BOOK_LIMIT_MESSAGE} Delete ${formatCount(excessCount, 'item')} to make room.`,
        );
        return null;
      }
      const priceItems = newItems.map((fields) => ({ ...fields, id: createId(), orgId }));
      write(
        label,
        priceItems.map((priceItem) => buildCreate('priceItems', priceItem)),
      );
      return priceItems;
    },
    [orgId, store, write],
  );
}
