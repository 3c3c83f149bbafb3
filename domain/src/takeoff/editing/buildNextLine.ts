import { pick } from 'es-toolkit';

import type { LinePair } from './pairLines';
import type { LineItem, LineItemFields } from '../../estimates';
import { applyPriceItem } from '../../matching';
import type { CalculatedLine } from '../lines/buildLine';

const QUANTITY_FIELDS = [
  'qty',
  'unroundedQty',
  'unit',
  'formula',
  'isEstimated',
  'sourceCaptureIds',
] as const;
const PRICE_FIELDS = [
  'unitPriceCents',
  'markupPct',
  'needsPrice',
  'priceItemId',
  'suggestedPriceItemIds',
] as const;

/** Returns the new quantity in the unit that `lineItem` is priced in, or null when inconvertible. */
export function requantifyLine(
  lineItem: LineItem,
  line: CalculatedLine,
): Partial<LineItemFields> | null {
  const quantity = { ...pick(line, QUANTITY_FIELDS), coverage: line.coverage ?? null };
  if (lineItem.unit === line.unit) return quantity;
  const conversion = applyPriceItem(
    { ...lineItem, ...quantity },
    { ...pick(lineItem, ['id', 'trade', 'unit']), name: lineItem.description },
  );
  return conversion && { ...quantity, ...conversion };
}

/**
 * Recalculates an unedited line at its chosen price. It takes the price book's match in `pricedLine`
 * instead when it had no price, or when the old one was for another product or an inconvertible unit.
 */
function refreshLine(
  lineItem: LineItem,
  line: CalculatedLine,
  pricedLine: LineItemFields,
): Partial<LineItemFields> {
  const keepsPrice = !lineItem.needsPrice && lineItem.description === line.description;
  const quantity = keepsPrice && requantifyLine(lineItem, line);
  return quantity
    ? { ...quantity, ...pick(lineItem, PRICE_FIELDS) }
    : pick(pricedLine, ['description', 'coverage', ...QUANTITY_FIELDS, ...PRICE_FIELDS]);
}

/** Returns the estimate's line as it should be after the change. */
export function buildNextLine(
  { before, after, lineItem, parentLineItem }: LinePair,
  pricedLine: LineItemFields,
): LineItemFields {
  if (!lineItem) {
    const inheritedFields = parentLineItem && {
      ...refreshLine(parentLineItem, after, pricedLine),
      taxable: parentLineItem.taxable,
    };
    return { ...pricedLine, ...inheritedFields, optional: after.isOptional };
  }
  return {
    ...lineItem,
    ...(!lineItem.edited && refreshLine(lineItem, after, pricedLine)),
    scopeItemId: after.scopeItemId,
    // These follow the scope only when it changed them, so that a member's own choice stays.
    ...(before && before.section !== after.section && { section: after.section }),
    ...(before && before.isOptional !== after.isOptional && { optional: after.isOptional }),
  };
}
