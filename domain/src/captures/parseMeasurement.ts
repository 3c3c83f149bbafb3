import { sumBy } from 'es-toolkit';

import { parseDecimal } from '../numbers';
import type { MeasuredValue, MeasurementUnit } from './measurement';

const METERS_PER_FOOT = 0.3048;
const SQUARE_FEET_PER_ACRE = 43_560;

const UNITS_PER_FOOT: Partial<Record<MeasurementUnit, number>> = {
  ft: 1,
  lf: 1,
  in: 12,
  m: METERS_PER_FOOT,
};

// Removes only floating-point error. Rounding 16'8" to 16.6667 ft can add a box to a takeoff.
const SIGNIFICANT_DIGIT_COUNT = 15;

const MAX_TEXT_LENGTH = 100;
const NUMBER = String.raw`[.,]?[\d¼-¾⅐-⅞][\d.,¼-¾⅐-⅞/⁄\s-]*`;
const FEET = String.raw`(?:'|ft\.?|feet|foot)`;
const INCHES = String.raw`(?:"|ins?\.?|inch|inches)`;
const METERS = '(?:m|meters?|metres?)';
const YARDS = String.raw`(?:yds?\.?|yards?)`;
const SQUARE = String.raw`(?:sq[./]?|square)\s*`;

const FEET_AND_INCHES = new RegExp(`^(${NUMBER})${FEET}[\\s,-]*(${NUMBER})(${INCHES})?$`);
const NUMBER_AND_SUFFIX = new RegExp(`^(${NUMBER})(.*)$`);
const FIRST_SUFFIX = /['"]|[a-z]+/;
const MULTIPLICATION_SIGN = /[x×*]|by/;

const UNIT_SUFFIXES: { pattern: string; unit: MeasurementUnit; factor?: number }[] = [
  { pattern: FEET, unit: 'ft' },
  { pattern: INCHES, unit: 'in' },
  { pattern: YARDS, unit: 'ft', factor: 3 },
  { pattern: METERS, unit: 'm' },
  { pattern: 'cm', unit: 'm', factor: 0.01 },
  { pattern: 'mm', unit: 'm', factor: 0.001 },
  { pattern: `l\\.?f\\.?|(?:(?:l|ln|lin)\\.?|linea[rl])\\s*${FEET}`, unit: 'lf' },
  { pattern: `s\\.?f\\.?|ft\\^?[2²]|${SQUARE}${FEET}`, unit: 'sqft' },
  { pattern: `sy|yd[2²]|${SQUARE}${YARDS}`, unit: 'sqft', factor: 9 },
  { pattern: 'acres?', unit: 'sqft', factor: SQUARE_FEET_PER_ACRE },
  { pattern: `m\\^?[2²]|${SQUARE}${METERS}`, unit: 'sqm' },
  { pattern: 'sqs?\\.?|squares?', unit: 'square' },
  { pattern: 'ea\\.?|each|pcs?|count', unit: 'count' },
];

/** Phone keyboards replace straight quotes with curly ones. */
function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[‘’′`´]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .trim();
}

function parseFeetAndInches([
  ,
  feetText = '',
  inchesText = '',
  inchMark,
]: RegExpExecArray): MeasuredValue | null {
  const feet = parseDecimal(feetText);
  const inches = parseDecimal(inchesText);
  // Without an inch mark, `1'200` could also be a number with a group separator.
  if (feet === null || inches === null || (inches >= 12 && !inchMark)) return null;
  return { value: feet + inches / 12, unit: 'ft' };
}

function parseSingleValue(text: string, defaultUnit: MeasurementUnit): MeasuredValue | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const feetAndInches = FEET_AND_INCHES.exec(text);
  if (feetAndInches) return parseFeetAndInches(feetAndInches);

  const [, numberText = '', suffix] = NUMBER_AND_SUFFIX.exec(text) ?? [];
  const value = parseDecimal(numberText);
  if (value === null) return null;
  if (!suffix) return { value, unit: defaultUnit };
  const match = UNIT_SUFFIXES.find(({ pattern }) => new RegExp(`^(?:${pattern})$`).test(suffix));
  return match ? { value: value * (match.factor ?? 1), unit: match.unit } : null;
}

function getSideUnit(unit: MeasurementUnit): MeasurementUnit {
  if (unit === 'm' || unit === 'sqm') return 'm';
  return unit === 'in' ? 'in' : 'ft';
}

/** Parses `10'6"`, `10 ft 6 1/2 in`, `126"` or `3.2 m`. A number without a unit is in `defaultUnit`. */
export function parseLengthInFeet(
  text: string,
  defaultUnit: MeasurementUnit = 'ft',
): number | null {
  const length = parseSingleValue(normalizeText(text), defaultUnit);
  const divisor = length && UNITS_PER_FOOT[length.unit];
  return divisor ? length.value / divisor : null;
}

/** A side without a unit takes that of the other side, as in `3 x 4 m`. */
function splitSides(text: string): string[] {
  const sideTexts = normalizeText(text)
    .split(MULTIPLICATION_SIGN)
    .map((side) => side.trim());
  const sharedSuffix = FIRST_SUFFIX.exec(sideTexts.join(' '))?.[0] ?? '';
  return sideTexts.map((side) => (parseDecimal(side) === null ? side : side + sharedSuffix));
}

/** Parses the two sides of a rectangle such as `42'6" x 28`. */
export function parseSidesInFeet(
  text: string,
  defaultUnit: MeasurementUnit = 'ft',
): [length: number, width: number] | null {
  const sides = splitSides(text).map((side) => parseLengthInFeet(side, defaultUnit));
  const [length, width] = sides;
  return sides.length === 2 && length && width ? [length, width] : null;
}

function parseArea(text: string, selectedUnit: MeasurementUnit): MeasuredValue | null {
  const sideUnit = getSideUnit(selectedUnit);
  const sides = parseSidesInFeet(text, sideUnit);
  if (!sides) return null;
  const squareFeet = sides[0] * sides[1];
  return splitSides(text).every((side) => parseSingleValue(side, sideUnit)?.unit === 'm')
    ? { value: squareFeet * METERS_PER_FOOT ** 2, unit: 'sqm' }
    : { value: squareFeet, unit: 'sqft' };
}

function parseTerm(text: string, selectedUnit: MeasurementUnit): MeasuredValue | null {
  const term = parseArea(text, selectedUnit) ?? parseSingleValue(text.trim(), selectedUnit);
  return term?.unit === 'ft' && selectedUnit === 'lf' ? { ...term, unit: 'lf' } : term;
}

/**
 * Parses a number, a length, an area such as `12 x 14`, or a sum of these in one unit. A typed unit
 * overrides `selectedUnit`.
 */
export function parseMeasurement(
  text: string,
  selectedUnit: MeasurementUnit,
): MeasuredValue | null {
  const terms = normalizeText(text)
    .split('+')
    .map((termText) => parseTerm(termText, selectedUnit));
  const unit = terms[0]?.unit;
  if (!unit || terms.some((term) => term?.unit !== unit)) return null;
  const value = sumBy(terms, (term) => term?.value ?? 0);
  return { value: Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)), unit };
}
