import type { InputDimension } from './inputDefinition';
import { getUnitFactor } from '../../units';
import { removeFloatError } from '../term';

const TARGET_UNITS: Partial<Record<InputDimension, string>> = {
  area: 'sqft',
  length: 'ft',
  inches: 'in',
  count: 'count',
};

/** A measurement, or a number that a capture states. */
export interface UnitValue {
  value: number;
  unit: string;
}

/** Returns null when `unit` and `targetUnit` differ in dimension. */
export function convertToUnit({ value, unit }: UnitValue, targetUnit: string): number | null {
  // `getUnitFactor` reads price book spellings, in which "M" can also mean a thousand.
  const expandMeter = (name: string): string => (name === 'm' ? 'meter' : name);
  const factor = getUnitFactor(expandMeter(unit), expandMeter(targetUnit));
  return factor === null ? null : removeFloatError(value * factor);
}

/** Converts a measurement into the unit of `dimension`. Returns null when it has another dimension. */
export function convertMeasurement(
  measurement: UnitValue,
  dimension: InputDimension,
): number | null {
  const targetUnit = TARGET_UNITS[dimension];
  return targetUnit ? convertToUnit(measurement, targetUnit) : null;
}
