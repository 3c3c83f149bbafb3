import type { ProjectChild } from '../core';

export const MEASUREMENT_UNITS = ['ft', 'in', 'm', 'sqft', 'sqm', 'lf', 'count', 'square'] as const;

export type MeasurementUnit = (typeof MEASUREMENT_UNITS)[number];

/** The value of one capture of kind `measurement`. */
export interface Measurement extends ProjectChild {
  captureId: string;
  label: string;
  value: number;
  unit: MeasurementUnit;
}
