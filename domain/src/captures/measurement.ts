import type { ProjectChild } from '../core';
import { formatCount, formatNumber } from '../numbers';

export const MEASUREMENT_UNITS = ['ft', 'in', 'm', 'sqft', 'sqm', 'lf', 'count', 'square'] as const;

export type MeasurementUnit = (typeof MEASUREMENT_UNITS)[number];

export interface MeasuredValue {
  value: number;
  unit: MeasurementUnit;
}

export interface MeasurementFields extends MeasuredValue {
  label: string;
}

/** The value of one capture of kind `measurement`. */
export interface Measurement extends ProjectChild, MeasurementFields {
  captureId: string;
}

/** Formats a value as "2,400 sqft", "24 squares" or, for a count, "3". */
export function formatMeasuredValue({ value, unit }: MeasuredValue): string {
  if (unit === 'square') return formatCount(value, 'square');
  return unit === 'count' ? formatNumber(value) : `${formatNumber(value)} ${unit}`;
}
