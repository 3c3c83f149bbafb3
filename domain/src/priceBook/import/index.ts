export { hasAmountColumn } from './detectColumns';
export { detectLayout } from './detectLayout';
export * from './parseCsvRows';
export * from './parsePriceRows';
export * from './planPriceImport';
export * from './sheetColumns';
export { cleanCell, parseTrade } from './textCells';
export {
  PRICE_COLUMN_LABELS,
  PRICE_COLUMNS,
  type PriceColumn,
  type RejectedRow,
  type Row as SheetRow,
  type SheetLayout,
} from './types';
