import { isPlaceholder, splitAmountCell } from './numberCells';
import { parseRowPricing } from './parseRowPricing';
import { getCell, type SheetContext } from './sheetContext';
import { parseKind, parseTrade } from './textCells';
import { AMOUNT_COLUMNS, type ImportedItem, type Rejection, type Row } from './types';
import { LIMITS, type Trade } from '../../core';
import { findStatedUnit, normalizeUnit } from '../../units';

const DEFAULT_UNIT = 'each';
/** Any other "per" in a description is incidental, as in "serviced once per month". */
const PRICING_PHRASE = /(?:^|\b(?:pric(?:ed?|ing)|charged|billed|sold|rate|cost)(?: is)? )per .*/i;
const TOTAL_LABEL =
  /^(?:sum|sub[- ]?totals?\b.*|totals?(?: (?:for .+|costs?|price|amount|materials?|labou?r))?|.+ (?:sub)?totals?) ?:?$/i;

/** An unquoted "1,200.00" becomes two cells and would be read as 1. */
function hasShiftedCells(row: Row, context: SheetContext): boolean {
  const { header, usualCellCount, columnIndexes } = context;
  if (row.length <= (header?.length ?? usualCellCount)) return false;
  if (header && row.slice(header.length).some(Boolean)) return true;
  return (
    row.length > usualCellCount &&
    AMOUNT_COLUMNS.some((column) => {
      const index = columnIndexes[column];
      return index !== undefined && /^\D*\d+,\d{2,3}\b/.test(row.slice(index, index + 2).join());
    })
  );
}

function isTotalLabel(name: string): boolean {
  return (
    TOTAL_LABEL.test(name) ||
    (/^total /i.test(name) && parseTrade(name.replace(/^\w+/, '')) !== null)
  );
}

/** Exports without a unit column state the unit in the price, the name, the description or a title. */
function inferUnit(row: Row, { columnIndexes, titleUnit }: SheetContext): string | null {
  const amountCell = getCell(row, columnIndexes.price) || getCell(row, columnIndexes.cost);
  return (
    splitAmountCell(amountCell).unit ??
    findStatedUnit(getCell(row, columnIndexes.name)) ??
    titleUnit ??
    findStatedUnit(PRICING_PHRASE.exec(getCell(row, columnIndexes.description))?.[0] ?? '')
  );
}

function checkLength(label: string, text: string, maxLength: number): Rejection | null {
  return text.length > maxLength
    ? { reason: `The ${label} is longer than ${maxLength} characters.` }
    : null;
}

export function parsePriceRow(
  row: Row,
  rowNumber: number,
  context: SheetContext,
  defaultTrade: Trade,
): ImportedItem | Rejection {
  const { columnIndexes } = context;
  const name = getCell(row, columnIndexes.name) || getCell(row, columnIndexes.description);
  const unitCell = getCell(row, columnIndexes.unit);
  const skuCell = getCell(row, columnIndexes.sku);
  // A "Units" column can hold quantities.
  const hasUnit = !isPlaceholder(unitCell) && !/^[\d.,]+$/.test(unitCell);

  if (hasShiftedCells(row, context)) {
    return { reason: 'This row has too many cells. Put quotes around a value that has a comma.' };
  }
  if (!hasUnit && isTotalLabel(name || getCell(row, 0))) {
    return { reason: 'This row is a total, not an item.' };
  }
  if (!name) return { reason: 'This row has no name.' };
  const lengthRejection =
    checkLength('name', name, LIMITS.maxDescriptionLength) ??
    checkLength('unit', unitCell, LIMITS.maxUnitLength) ??
    checkLength('SKU', skuCell, LIMITS.maxNameLength);
  if (lengthRejection) return lengthRejection;

  const pricing = parseRowPricing(row, context);
  if ('reason' in pricing) return pricing;

  const unit = (hasUnit && normalizeUnit(unitCell)) || inferUnit(row, context);
  const trade = parseTrade(getCell(row, columnIndexes.trade));
  const defaultedFields: ImportedItem['defaultedFields'] = [];
  if (unit === null) defaultedFields.push('unit');
  if (trade === null) defaultedFields.push('trade');
  if (!pricing.statesCost) defaultedFields.push('unitCostCents');
  if (pricing.markupPct === null) defaultedFields.push('markupPct');
  return {
    name,
    unit: unit ?? DEFAULT_UNIT,
    unitCostCents: pricing.unitCostCents,
    markupPct: pricing.markupPct ?? 0,
    trade: trade ?? defaultTrade,
    kind: parseKind(getCell(row, columnIndexes.kind)),
    sku: isPlaceholder(skuCell) ? null : skuCell,
    rowNumber,
    defaultedFields,
  };
}
