import { convertUnit, normalizeUnit, parseUnit, type UnitConversion } from '../units';
import type { IndexedItem } from './indexedItem';
import type { MatchableLine } from './types';

const OCCURRENCE_UNITS = ['job', 'visit'];

/** Rolls and bundles of one product differ a little between manufacturers; waste absorbs that. */
const COVERAGE_TOLERANCE = 0.25;

const INCHES_PER_FOOT = 12;

function isOccurrenceConversion(lineUnit: string, itemUnit: string): boolean {
  return (
    OCCURRENCE_UNITS.includes(normalizeUnit(lineUnit)) &&
    [...OCCURRENCE_UNITS, 'each'].includes(itemUnit)
  );
}

/** Converts a line to the unit of an item that is known to mean it, so one job is also one "each". */
export function convertLine(
  line: Pick<MatchableLine, 'unit' | 'coverage'>,
  itemUnit: string,
): UnitConversion | null {
  const conversion = convertUnit(line, itemUnit);
  return (
    conversion ??
    (isOccurrenceConversion(line.unit, itemUnit) ? { factor: 1, coverage: null } : null)
  );
}

/** True for a "4 SQ" roll when the line counted rolls of 1,000 sqft. */
function hasDifferentCoverage({ coverage }: MatchableLine, { features }: IndexedItem): boolean {
  if (!coverage) return false;
  const { area, length } = parseUnit(coverage.unit).sizes;
  const ratios = features.sizes.flatMap(({ dimension, min, scale }) => {
    if (area && dimension === 'area') return (min * scale) / (coverage.qty * area);
    // A size in inches is a profile or a width, not the length of the piece.
    if (length && dimension === 'length' && scale === INCHES_PER_FOOT)
      return min / (coverage.qty * length);
    return [];
  });
  return ratios.length > 0 && ratios.every((ratio) => Math.abs(ratio - 1) > COVERAGE_TOLERANCE);
}

/** Whether the line's quantity carries over to the item's unit without a member's confirmation. */
export function canPriceQuantity(line: MatchableLine, indexedItem: IndexedItem): boolean {
  const { unit, features } = indexedItem;
  const conversion = convertUnit(line, unit);
  if (conversion) return conversion.factor !== 1 || !hasDifferentCoverage(line, indexedItem);
  return features.scope === 'flatCharge' && isOccurrenceConversion(line.unit, unit);
}
