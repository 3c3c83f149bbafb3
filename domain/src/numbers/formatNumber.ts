import { LIMITS } from '../core';

const numberFormat = new Intl.NumberFormat('en-US', {
  maximumFractionDigits: LIMITS.qtyDecimalCount,
});

/** Formats 2400.5 as "2,400.5". `parseDecimal` reads the result back. */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Formats a count with its noun: "1 capture", "14 captures". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Formats 8.25 as "8.25%". `parseDecimal` reads the result back. */
export function formatPercent(pct: number): string {
  return `${formatNumber(pct)}%`;
}
