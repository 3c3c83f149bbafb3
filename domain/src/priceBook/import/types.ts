import type { Trade } from '../../core';
import type { PriceItemFields } from '../priceItem';

/** The cells of one spreadsheet row, each passed through `cleanCell`. */
export type Row = readonly string[];

export const PRICE_COLUMNS = [
  'name',
  'unit',
  'cost',
  'price',
  'markup',
  'trade',
  'kind',
  'sku',
  'laborCost',
  'margin',
  'description',
] as const;

export type PriceColumn = (typeof PRICE_COLUMNS)[number];

export const PRICE_COLUMN_LABELS: Record<PriceColumn, string> = {
  name: 'Name',
  unit: 'Unit',
  cost: 'Unit cost',
  price: 'Selling price',
  markup: 'Markup',
  trade: 'Trade',
  kind: 'Task or material',
  sku: 'SKU',
  laborCost: 'Labor cost',
  margin: 'Margin',
  description: 'Description',
};

export const AMOUNT_COLUMNS = ['cost', 'laborCost', 'price'] as const;

export type ColumnIndexes = Partial<Record<PriceColumn, number>>;

export interface SheetLayout {
  /** -1 when the sheet has no header row. */
  headerRowIndex: number;
  columnIndexes: ColumnIndexes;
}

export interface ImportOptions {
  defaultTrade: Trade;
}

export interface ImportedItem extends Omit<PriceItemFields, 'aliases'> {
  /** One-based, as a spreadsheet shows it: a multi-line cell does not add rows. */
  rowNumber: number;
  /** Fields that the row did not state. */
  defaultedFields: ('unit' | 'trade' | 'unitCostCents' | 'markupPct')[];
}

export interface RejectedRow {
  rowNumber: number;
  /** The row's content, for the user to recognize it. */
  text: string;
  reason: string;
}

export interface ParsedPrices {
  items: ImportedItem[];
  rejectedRows: RejectedRow[];
}

/** Why a row cannot be imported, in the user's words. */
export interface Rejection {
  reason: string;
}
