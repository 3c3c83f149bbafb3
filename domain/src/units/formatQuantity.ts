import { once } from 'es-toolkit';

import { formatCount } from '../numbers';
import type { Quantity } from './quantity';
import { COUNTED_NOUNS, PACKAGE_UNITS } from './unitVocabulary';

/** The measured units that are words. Abbreviations and "each" have no plural. */
const MEASURE_NOUNS = `meter, square, acre, yard, gallon, quart, liter, ton, hour, piece, job, visit,
  day, week, month, year, season, load`;

const getUnitNouns = once(
  () =>
    new Set([...`${MEASURE_NOUNS}, ${COUNTED_NOUNS}`.split(/,\s+/), ...Object.keys(PACKAGE_UNITS)]),
);

function pluralizeUnit(unit: string): string {
  if (!getUnitNouns().has(unit)) return unit;
  if (unit.endsWith('f')) return `${unit.slice(0, -1)}ves`;
  return /(s|x|ch|sh)$/.test(unit) ? `${unit}es` : `${unit}s`;
}

/** Formats a quantity for a customer, as in "44 bundles". An unknown `unit` is printed unchanged. */
export function formatQuantity({ qty, unit }: Quantity): string {
  return formatCount(qty, unit, pluralizeUnit(unit));
}
