import { parseMeasurement, parseSidesInFeet, type MeasurementUnit } from '../../captures';
import { parseDecimal } from '../../numbers';
import { convertMeasurement } from '../inputs/convertMeasurement';
import type { InputDefinition, InputDimension } from '../inputs/inputDefinition';
import { validateInput, type Validation } from '../inputs/validateInput';
import type { InputValue } from '../types';

const DEFAULT_UNITS: Partial<Record<InputDimension, MeasurementUnit>> = {
  area: 'sqft',
  length: 'ft',
  inches: 'in',
  count: 'count',
};

const FORMAT_MESSAGES: Partial<Record<InputDimension, string>> = {
  area: 'Enter an area, like 2,400 or 12 x 14.',
  length: `Enter a length, like 42 or 42'6".`,
  inches: 'Enter inches, like 36 or 3 1/2.',
  pitch: 'Enter a pitch, like 6 or 6/12.',
};

const PITCH_RUN = /\s*(?:[/:\s-]|in|on)\s*12$/i;

function parseNumber(text: string, dimension: InputDimension): number | null {
  if (dimension === 'pitch') return parseDecimal(text.replace(PITCH_RUN, ''));
  const defaultUnit = DEFAULT_UNITS[dimension];
  if (!defaultUnit) return parseDecimal(text);
  const measurement = parseMeasurement(text, defaultUnit);
  return measurement && convertMeasurement(measurement, dimension);
}

function parseList(text: string, dimension: InputDimension): number[] | null {
  // `24,5` could be one number or two.
  if (/\d,\d/.test(text)) return null;
  const values = text
    .split(/[,;+&]|and/i)
    .filter((part) => part.trim())
    .map((part) => parseNumber(part, dimension));
  return values.every((value) => value !== null) ? values : null;
}

function parseValue(text: string, { name, dimension, isList }: InputDefinition): InputValue | null {
  if (dimension === 'boolean') return text === 'true';
  if (dimension === 'choice' || dimension === 'text') return text;
  if (isList) return parseList(text, dimension);
  const sides = name === 'perimeter' && parseSidesInFeet(text);
  return sides ? 2 * (sides[0] + sides[1]) : parseNumber(text, dimension);
}

/** Parses what a member typed into a value in the unit of `definition`. */
export function parseInputText(text: string, definition: InputDefinition): Validation<InputValue> {
  const value = parseValue(text.trim(), definition);
  if (value !== null) return validateInput(value, definition);
  if (definition.isList) {
    return { error: 'Separate the numbers with a comma and a space, like 24, 18.5.' };
  }
  if (definition.name === 'perimeter') {
    return { error: `Enter the distance around or two sides, like 53 or 12'6" x 14.` };
  }
  return { error: FORMAT_MESSAGES[definition.dimension] ?? 'Enter a number.' };
}
