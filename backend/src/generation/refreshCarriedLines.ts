import {
  applyPriceItem,
  calculateTakeoff,
  getLineIdentity,
  isMemberAuthored,
  requantifyLine,
  type LineItem,
  type PriceItem,
  type ScopeItem,
} from '@gablebid/domain';
import { keyBy, pick } from 'es-toolkit';

const CALCULATED_FIELDS = [
  'qty',
  'unroundedQty',
  'formula',
  'isEstimated',
  'sourceCaptureIds',
] as const;

/** Updates the values of carried lines that no member typed, so that none is silently out of date. */
export function refreshCarriedLines(
  lines: readonly LineItem[],
  scopeItems: readonly ScopeItem[],
  priceItems: readonly PriceItem[],
): LineItem[] {
  const takeoffLines = keyBy(calculateTakeoff(scopeItems).lines, getLineIdentity);
  const priceItemsById = new Map(priceItems.map((priceItem) => [priceItem.id, priceItem]));

  /** Typing a quantity removes the formula, so a line that has one was edited in another field. */
  function refreshQuantity(line: LineItem): LineItem {
    const takeoffLine = takeoffLines[getLineIdentity(line)];
    if (!line.edited || !line.formula || !takeoffLine) return line;
    return {
      ...line,
      ...pick({ ...line, ...requantifyLine(line, takeoffLine) }, CALCULATED_FIELDS),
    };
  }

  /** The markup stays, because setting one markup for all items does not mark them as edited. */
  function refreshCost(line: LineItem): LineItem {
    const priceItem = priceItemsById.get(line.priceItemId ?? '');
    if (!priceItem || isMemberAuthored(line)) return line;
    return { ...line, ...applyPriceItem(line, priceItem), markupPct: line.markupPct };
  }

  return lines.map(refreshQuantity).map(refreshCost);
}
