import type { InputReader } from '../inputs/inputReader';
import { formatAmount } from '../term';

const ASSUMED_ASPECT_RATIO = 1.5;

export interface Rectangle {
  length: number;
  width: number;
}

/** Assumes the sides of a `subject` of which only the area is known, and marks the line estimated. */
export function assumeRectangle(
  inputs: InputReader<never>,
  subject: string,
  area: number,
): Rectangle {
  const width = Math.sqrt(area / ASSUMED_ASPECT_RATIO);
  const length = width * ASSUMED_ASPECT_RATIO;
  inputs.addAssumption(
    `${subject} estimated from the area: ${formatAmount(length)} × ${formatAmount(width)} ft`,
  );
  return { length, width };
}
