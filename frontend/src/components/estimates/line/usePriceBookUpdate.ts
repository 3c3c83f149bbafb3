import {
  addAlias,
  hasBookUnit,
  removeAlias,
  type LineItemFields,
  type PriceItem,
} from '@gablebid/domain';
import { pick } from 'es-toolkit';

import { useSavePriceItem } from '@/components/priceBook/useSavePriceItem';
import { useAppStore } from '@/hooks/useStore';
import { selectDocuments } from '@/store/documentSelectors';

interface PriceBookUpdate {
  /** Creates or updates the item for the line's price, and returns the line linked to it. */
  saveLinePrice: (line: LineItemFields) => LineItemFields;
  /** Records a member's choice of item, so that the same line matches it next time. */
  recordChoice: (before: LineItemFields, after: LineItemFields) => void;
}

export function usePriceBookUpdate(): PriceBookUpdate {
  const store = useAppStore();
  const savePriceItem = useSavePriceItem();

  function findPriceItem(isMatch: (priceItem: PriceItem) => boolean): PriceItem | undefined {
    return selectDocuments(store.getState(), 'priceItems').find(isMatch);
  }

  function saveLinePrice(line: LineItemFields): LineItemFields {
    const name = line.description;
    const existingItem =
      findPriceItem((item) => item.id === line.priceItemId && hasBookUnit(line, item)) ??
      findPriceItem(
        (item) =>
          item.trade === line.trade &&
          item.name.toLowerCase() === name.toLowerCase() &&
          hasBookUnit(line, item),
      );
    const fields = existingItem ?? {
      ...pick(line, ['trade', 'unit', 'kind']),
      name,
      sku: null,
      aliases: [],
    };
    const savedItem = savePriceItem(
      {
        ...fields,
        unitCostCents: line.unitPriceCents,
        markupPct: line.markupPct,
        aliases: addAlias(fields, line),
      },
      existingItem,
    );
    return savedItem ? { ...line, priceItemId: savedItem.id } : line;
  }

  function recordChoice(before: LineItemFields, after: LineItemFields): void {
    // Only generated and template lines go through the matcher.
    if (!after.aiGenerated && after.scopeItemId === null) return;
    const previousItem = findPriceItem(({ id }) => id === before.priceItemId);
    if (previousItem) {
      savePriceItem({ ...previousItem, aliases: removeAlias(previousItem, after) }, previousItem);
    }
    const chosenItem = findPriceItem(({ id }) => id === after.priceItemId);
    if (chosenItem) {
      savePriceItem({ ...chosenItem, aliases: addAlias(chosenItem, after) }, chosenItem);
    }
  }

  return { saveLinePrice, recordChoice };
}
