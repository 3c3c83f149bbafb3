import { sumBy } from 'es-toolkit';

import type { Recalculation } from './recalculateLines';
import { calculateLineTotal } from '../../money';

/** The change in cents to the sum of the line totals, before discount and tax. */
export function calculatePriceChange({
  createdLines,
  updates,
  deletedLines,
}: Recalculation): number {
  return (
    sumBy(createdLines, calculateLineTotal) +
    sumBy(
      updates,
      ({ lineItem, nextLine }) => calculateLineTotal(nextLine) - calculateLineTotal(lineItem),
    ) -
    sumBy(deletedLines, calculateLineTotal)
  );
}
