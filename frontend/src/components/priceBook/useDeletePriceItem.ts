import { showUndoToast } from '@/components/ui';
import { useAppStore } from '@/hooks/useStore';
import { useWrite } from '@/hooks/useWrite';
import { selectDocumentsById } from '@/store/documentSelectors';
import { buildCreate, buildDelete } from '@/store/writes';

/** Undo restores the item under its id, so estimate lines that refer to it stay linked. */
export function useDeletePriceItem(): (priceItemId: string) => void {
  const store = useAppStore();
  const write = useWrite();

  return function deletePriceItem(priceItemId) {
    const priceItem = selectDocumentsById(store.getState(), 'priceItems')[priceItemId];
    if (!priceItem) return;
    write(`Delete price for ${priceItem.name}`, [buildDelete('priceItems', priceItem)]);
    showUndoToast(`Deleted ${priceItem.name}`, () =>
      write(`Restore price for ${priceItem.name}`, [buildCreate('priceItems', priceItem)]),
    );
  };
}
