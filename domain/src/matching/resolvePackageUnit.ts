import {
  convertUnit,
  getUnitFactor,
  hasStatedSize,
  isPackageOrPiece,
  normalizeUnit,
  parseUnit,
} from '../units';
import { extractSizes } from './parsing/extractSizes';
import { normalizeText } from './parsing/splitWords';
import { resolveItemUnit } from './resolveItemUnit';
import type { MatchableLine, MatchablePriceItem } from './types';

/** Packages of one product differ a little between manufacturers; waste absorbs that. */
const COVERAGE_TOLERANCE = 0.05;

/** A number further than this from the counted size is something else, such as a roll's width. */
const MAX_SIZE_RATIO = 10;

const INCHES_PER_FOOT = 12;

/** No sheet or roll is wider in feet, so the numbers of "36x60" are inches. */
const MAX_WIDTH_IN_FEET = 20;

const THICKNESS_PATTERN = /\d+\/\d+ ?("|in\b)?/g;

/** Two numbers joined by "x", each with an optional unit: `4x8`, `36" x 50'`. */
const SIDES_PATTERN = /([\d.]+) ?("|in|'|ft)?\.? ?x ?([\d.]+) ?("|in\b|'|ft)?/;

function findAreaFromSides(text: string): number | undefined {
  const [, width, widthUnit, length, lengthUnit] =
    SIDES_PATTERN.exec(text.replace(THICKNESS_PATTERN, '')) ?? [];
  if (!width || !length) return undefined;
  const defaultUnit = Number(width) > MAX_WIDTH_IN_FEET ? 'in' : 'ft';
  const convertToFeet = (side: string, unit: string): number =>
    Number(side) / (unit === '"' || unit === 'in' ? INCHES_PER_FOOT : 1);
  return (
    convertToFeet(width, widthUnit ?? defaultUnit) *
    convertToFeet(length, lengthUnit ?? defaultUnit)
  );
}

function findStatedArea(text: string, packageUnit: string): number | undefined {
  const size = extractSizes(text).sizes.find(({ dimension }) => dimension === 'area');
  // On a bundle, squares state a ratio: "3 bdl = 1 SQ".
  if (size && (packageUnit !== 'bundle' || size.scale === 1)) return size.max * size.scale;
  return packageUnit === 'sheet' || packageUnit === 'roll' ? findAreaFromSides(text) : undefined;
}

/** A size in inches is a profile or a width, so only feet give the length of a piece or roll. */
function findStatedLength(text: string): number | undefined {
  const lengths = extractSizes(text)
    .sizes.filter(({ dimension, scale }) => dimension === 'length' && scale === INCHES_PER_FOOT)
    .map(({ max }) => max);
  return lengths.length > 0 ? Math.max(...lengths) : undefined;
}

/**
 * The item's unit for this line. When the line counts packages of one size and the item's name
 * states another, the unit carries that size, so that they are recounted: "400 sqft roll".
 */
export function resolvePackageUnit(
  line: Pick<MatchableLine, 'unit' | 'coverage'>,
  item: MatchablePriceItem,
): string {
  const itemUnit = resolveItemUnit(item);
  const packageUnit = normalizeUnit(line.unit).split(' ').at(-1) ?? '';
  const isPackage = isPackageOrPiece(parseUnit(packageUnit));
  if (!isPackage || hasStatedSize(itemUnit) || getUnitFactor(packageUnit, itemUnit) !== 1) {
    return itemUnit;
  }

  const text = normalizeText(item.name);
  const statedSizes = { sqft: findStatedArea(text, packageUnit), lf: findStatedLength(text) };
  for (const [sizeUnit, size] of Object.entries(statedSizes)) {
    const countedSize = convertUnit(line, sizeUnit)?.factor;
    if (
      !size ||
      !countedSize ||
      Math.max(size / countedSize, countedSize / size) > MAX_SIZE_RATIO
    ) {
      continue;
    }
    if (hasStatedSize(line.unit) || Math.abs(size / countedSize - 1) > COVERAGE_TOLERANCE) {
      return normalizeUnit(`${size.toFixed(1)} ${sizeUnit} ${packageUnit}`);
    }
  }
  return itemUnit;
}
