import { normalizeUnit } from '../../units';
import type { PriceItemFields } from '../priceItem';
import { cleanCell } from './textCells';

export function buildNameKey({
  name,
  unit,
  trade,
}: Pick<PriceItemFields, 'name' | 'unit' | 'trade'>): string {
  return `${cleanCell(name).toLowerCase()}\n${trade}\n${normalizeUnit(unit)}`;
}

export function omitUnitFromNameKey(nameKey: string): string {
  return nameKey.slice(0, nameKey.lastIndexOf('\n'));
}

/** Empty without a SKU. Leading zeros are ignored, because a spreadsheet drops them on saving. */
export function buildSkuKey({ sku }: Pick<PriceItemFields, 'sku'>): string {
  return sku?.toLowerCase().replace(/^0+/, '') ?? '';
}
