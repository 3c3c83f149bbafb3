import { pick } from 'es-toolkit';

import { LIMITS } from '../../core';
import { normalizeUnit } from '../../units';
import {
  calculateSellingPrice,
  PRICE_BOOK_LIMIT_MESSAGE,
  type PriceItem,
  type PriceItemFields,
} from '../priceItem';
import { matchExistingItems } from './matchExistingItems';
import type { ImportedItem, ParsedPrices, RejectedRow } from './types';

export type PlannedItem = { rowNumber: number; fields: PriceItemFields } & (
  { action: 'create' } | { action: 'update' | 'keep'; existing: PriceItem }
);

export interface PriceImportPlan {
  plannedItems: PlannedItem[];
  rejectedRows: RejectedRow[];
  counts: Record<PlannedItem['action'] | 'reject', number>;
}

const IMPORTED_FIELDS = [
  'name',
  'trade',
  'unit',
  'unitCostCents',
  'markupPct',
  'kind',
  'sku',
] as const;

function planCreate(item: ImportedItem, defaultMarkupPct: number): PlannedItem {
  const fields = { ...pick(item, IMPORTED_FIELDS), aliases: [] };
  if (item.defaultedFields.includes('markupPct')) fields.markupPct = defaultMarkupPct;
  return { rowNumber: item.rowNumber, fields, action: 'create' };
}

/** The existing item keeps its aliases and whatever the row does not state. */
function planUpdate(item: ImportedItem, existing: PriceItem): PlannedItem {
  const { rowNumber, defaultedFields } = item;
  const keepsUnit = defaultedFields.includes('unit') || normalizeUnit(existing.unit) === item.unit;
  const keepsPricing =
    defaultedFields.includes('unitCostCents') &&
    calculateSellingPrice(existing) === item.unitCostCents;
  const { unitCostCents, markupPct } = keepsPricing ? existing : item;
  const fields: PriceItemFields = {
    name: item.name,
    unitCostCents,
    unit: keepsUnit ? existing.unit : item.unit,
    trade: defaultedFields.includes('trade') ? existing.trade : item.trade,
    markupPct: defaultedFields.includes('markupPct') ? existing.markupPct : markupPct,
    kind: item.kind ?? existing.kind,
    sku: item.sku ?? existing.sku,
    aliases: existing.aliases,
  };
  const isChanged = IMPORTED_FIELDS.some((field) => fields[field] !== existing[field]);
  return { rowNumber, fields, existing, action: isChanged ? 'update' : 'keep' };
}

/**
 * Decides which rows add an item, which update one, and which no longer fit in the price book.
 * `defaultMarkupPct` applies to new items whose row has a cost and neither a price nor a markup.
 */
export function planPriceImport(
  parsedPrices: ParsedPrices,
  priceItems: readonly PriceItem[],
  defaultMarkupPct = 0,
): PriceImportPlan {
  const existingByItem = matchExistingItems(parsedPrices.items, priceItems);
  const plannedItems: PlannedItem[] = [];
  const rejectedRows = [...parsedPrices.rejectedRows];
  const counts = { create: 0, update: 0, keep: 0 };

  for (const item of parsedPrices.items) {
    const existing = existingByItem.get(item);
    if (!existing && priceItems.length + counts.create >= LIMITS.maxPriceItemCount) {
      rejectedRows.push({
        rowNumber: item.rowNumber,
        text: item.name,
        reason: PRICE_BOOK_LIMIT_MESSAGE,
      });
      continue;
    }
    const plannedItem = existing ? planUpdate(item, existing) : planCreate(item, defaultMarkupPct);
    plannedItems.push(plannedItem);
    counts[plannedItem.action] += 1;
  }
  rejectedRows.sort((first, second) => first.rowNumber - second.rowNumber);
  return { plannedItems, rejectedRows, counts: { ...counts, reject: rejectedRows.length } };
}
