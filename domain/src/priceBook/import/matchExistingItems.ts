import type { PriceItem } from '../priceItem';
import { buildNameKey, buildSkuKey, omitUnitFromNameKey } from './itemKeys';
import type { ImportedItem } from './types';

interface Keys {
  sku: string;
  name: string;
  /** `name` without the unit. Empty for a row that states its unit. */
  unitlessName: string;
  cost: number;
}

/** Returns the value to pair on, or an empty string to leave the item out of the pass. */
type BuildKey = (keys: Keys) => string;

const buildNameKeyWithoutSku: BuildKey = ({ sku, name }) => (sku ? '' : name);

/**
 * From the most specific to the least, so that items that share a name or a SKU each find their own
 * counterpart. Items with two different SKUs are different products and never pair.
 */
const PASSES: [imported: BuildKey, existing?: BuildKey][] = [
  [({ sku, name, cost }) => `${sku}\n${name}\n${cost}`],
  // A member may have corrected the unit of an item from a file without units.
  [({ sku, unitlessName, cost }) => unitlessName && `${sku}\n${unitlessName}\n${cost}`],
  [({ sku, name }) => `${sku}\n${name}`],
  [({ sku }) => sku],
  [({ name }) => name, buildNameKeyWithoutSku],
  [buildNameKeyWithoutSku, ({ name }) => name],
  [({ sku, unitlessName }) => unitlessName && `${sku}\n${unitlessName}`],
];

function buildKeys(item: ImportedItem | PriceItem): Keys {
  const statesUnit = 'defaultedFields' in item && !item.defaultedFields.includes('unit');
  const name = buildNameKey(item);
  const unitlessName = statesUnit ? '' : omitUnitFromNameKey(name);
  return { sku: buildSkuKey(item), name, unitlessName, cost: item.unitCostCents };
}

function mapToKeys<Item extends ImportedItem | PriceItem>(items: readonly Item[]): Map<Item, Keys> {
  return new Map(items.map((item) => [item, buildKeys(item)]));
}

/** Pairs rows with price items one to one: by SKU, else by name, unit and trade. */
export function matchExistingItems(
  items: readonly ImportedItem[],
  priceItems: readonly PriceItem[],
): Map<ImportedItem, PriceItem> {
  const existingByItem = new Map<ImportedItem, PriceItem>();
  const unmatchedItems = mapToKeys(items);
  const unmatchedPriceItems = mapToKeys(priceItems);

  for (const [buildImportedKey, buildExistingKey = buildImportedKey] of PASSES) {
    const candidatesByKey = new Map<string, PriceItem[]>();
    unmatchedPriceItems.forEach((keys, priceItem) => {
      const key = buildExistingKey(keys);
      const candidates = candidatesByKey.get(key) ?? [];
      candidates.push(priceItem);
      if (key) candidatesByKey.set(key, candidates);
    });
    unmatchedItems.forEach((keys, item) => {
      const existing = candidatesByKey.get(buildImportedKey(keys))?.shift();
      if (!existing) return;
      existingByItem.set(item, existing);
      unmatchedItems.delete(item);
      unmatchedPriceItems.delete(existing);
    });
  }
  return existingByItem;
}
