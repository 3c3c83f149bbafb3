import { LIMITS } from '../../core';
import type { InputValue } from '../types';
import type { InputDefinition, InputDimension } from './inputDefinition';

// Far above any real measurement, and low enough that no product of inputs overflows.
const MAX_INPUT_VALUE = 1e9;

const RANGE_SUFFIXES: Partial<Record<InputDimension, string>> = {
  length: ' feet',
  inches: ' inches',
};

export type Validation<Value> = { value: Value } | { error: string };

function findNumberError(value: unknown, definition: InputDefinition): string | null {
  const { dimension, allowsZero, range } = definition;
  if (typeof value !== 'number' || Number.isNaN(value)) return 'Enter a number.';
  if (range && (value < range[0] || value > range[1])) {
    return `Enter ${range[0]} to ${range[1]}${RANGE_SUFFIXES[dimension] ?? ''}.`;
  }
  if (allowsZero && value < 0) return 'Enter 0 or more.';
  if (!allowsZero && value <= 0) return 'Enter more than 0.';
  if (value > MAX_INPUT_VALUE) return 'That number is too large.';
  const isDiscrete = dimension === 'count' || dimension === 'year';
  return isDiscrete && !Number.isInteger(value) ? 'Enter a whole number.' : null;
}

function validateChoice(value: InputValue, { choices }: InputDefinition): Validation<string> {
  const spelling = String(value).trim().toLowerCase().replace(/[\s_]/g, '-');
  const isKnown = choices?.some((choice) => choice.value === spelling);
  return isKnown ? { value: spelling } : { error: 'Choose one.' };
}

function validateText(value: InputValue): Validation<string> {
  const text = typeof value === 'string' ? value.trim() : '';
  if (!text) return { error: 'Enter a name.' };
  if (text.length <= LIMITS.maxNameLength) return { value: text };
  return { error: `Use ${LIMITS.maxNameLength} characters or fewer.` };
}

/** Returns `value` in its canonical form, or a message for the user. */
export function validateInput(
  value: InputValue,
  definition: InputDefinition,
): Validation<InputValue> {
  if (definition.dimension === 'choice') return validateChoice(value, definition);
  if (definition.dimension === 'text') return validateText(value);
  if (definition.dimension === 'boolean') {
    return typeof value === 'boolean' ? { value } : { error: 'Choose yes or no.' };
  }
  const values = definition.isList && Array.isArray(value) && value.length > 0 ? value : [value];
  const error = values.map((element) => findNumberError(element, definition)).find(Boolean);
  return error ? { error } : { value };
}
