import { DIMENSION_UNITS, type InputDimension } from './inputDefinition';
import type { Measurement } from '../../captures';
import { getUnitFactor } from '../../units';

const MEASURED_DIMENSIONS: InputDimension[] = ['area', 'length', 'inches'];

/** Converts a measurement into the unit of `dimension`. Returns null when it measures another thing. */
export function convertMeasurement(
  { value, unit }: Pick<Measurement, 'value' | 'unit'>,
  dimension: InputDimension,
): number | null {
  if (unit === 'count') return dimension === 'count' ? value : null;
  const targetUnit = MEASURED_DIMENSIONS.includes(dimension) && DIMENSION_UNITS[dimension];
  // `getUnitFactor` reads price book spellings, in which "M" can also mean a thousand.
  const factor = targetUnit ? getUnitFactor(unit === 'm' ? 'meter' : unit, targetUnit) : null;
  return factor === null ? null : value * factor;
}
