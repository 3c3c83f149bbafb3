import { convertToCents } from '../../numbers';
import { calculateSellingPrice } from '../priceItem';
import { isPlaceholder, parseAmountCell } from './numberCells';
import { parsePercentCell } from './percentCells';
import { resolvePricing } from './resolvePricing';
import { getCell, type SheetContext } from './sheetContext';
import { AMOUNT_COLUMNS, type PriceColumn, type Rejection, type Row } from './types';

const MAX_AMOUNT = 1_000_000_000;
/** Rounding 13.3333 to the cent is harmless; rounding $0.125 per sqft adds 4% to a job. */
const MAX_RELATIVE_ROUNDING_ERROR = 0.005;

interface RowPricing {
  unitCostCents: number;
  /** Null when the row has only a cost. */
  markupPct: number | null;
  /** False when the row has only a selling price. */
  statesCost: boolean;
}

type Amounts = Partial<Record<PriceColumn, number>>;

function parseAmounts(row: Row, context: SheetContext): Amounts | Rejection {
  const amounts: Amounts = {};
  for (const column of AMOUNT_COLUMNS) {
    const cell = getCell(row, context.columnIndexes[column]);
    if (isPlaceholder(cell)) continue;
    const amount = parseAmountCell(cell, context.decimalSeparators);
    if (amount === 'unreadable') return { reason: `“${cell}” is not a price.` };
    if (amount === 'ambiguous') {
      return { reason: `“${cell}” could have thousands or decimals. Write it with two decimals.` };
    }
    if (amount < 0) return { reason: `“${cell}” is negative. A price must be 0 or more.` };
    if (amount > MAX_AMOUNT) return { reason: `“${cell}” is too large for a price.` };
    amounts[column] = context.centsColumns.includes(column) ? amount / 100 : amount;
  }
  return amounts;
}

/** The row's markup, or the markup that its margin implies. */
function parseMarkup(row: Row, context: SheetContext): number | Rejection | null {
  const markupCell = getCell(row, context.columnIndexes.markup);
  if (!isPlaceholder(markupCell)) {
    return parsePercentCell(markupCell, context.percentNotations.markup);
  }

  const marginCell = getCell(row, context.columnIndexes.margin);
  if (isPlaceholder(marginCell)) return null;
  const marginPct = parsePercentCell(marginCell, context.percentNotations.margin);
  if (typeof marginPct !== 'number') return marginPct;
  if (marginPct >= 100) return { reason: `A margin must be under 100%, not “${marginCell}”.` };
  return (marginPct / (100 - marginPct)) * 100;
}

export function parseRowPricing(row: Row, context: SheetContext): RowPricing | Rejection {
  const amounts = parseAmounts(row, context);
  if ('reason' in amounts) return amounts;
  if (Object.keys(amounts).length === 0) return { reason: 'This row has no price.' };

  const cost = (amounts.cost ?? 0) + (amounts.laborCost ?? 0);
  const baseAmount = amounts.price ?? cost;
  const baseCents = convertToCents(baseAmount);
  if (Math.abs(baseCents / 100 - baseAmount) > baseAmount * MAX_RELATIVE_ROUNDING_ERROR) {
    return {
      reason: `${baseAmount} has a fraction of a cent. Price it by a larger unit, such as per 100.`,
    };
  }

  const markup = parseMarkup(row, context);
  if (amounts.price !== undefined) {
    const statedMarkupPct = typeof markup === 'number' ? markup : null;
    const pricing = resolvePricing(convertToCents(cost), baseCents, statedMarkupPct);
    return { ...pricing, statesCost: cost > 0 };
  }
  if (markup === null) return { unitCostCents: baseCents, markupPct: null, statesCost: true };
  if (typeof markup !== 'number') return markup;

  const priceCents = calculateSellingPrice({ unitCostCents: baseCents, markupPct: markup });
  if (priceCents === null || priceCents < 0) {
    return { reason: `A markup of ${markup}% gives no usable price.` };
  }
  return { ...resolvePricing(baseCents, priceCents, markup), statesCost: true };
}
