import { memoize } from 'es-toolkit';

// Amounts are stored in hundredths in every currency, so two decimals are always shown.
const getCurrencyFormat = memoize(
  (currency: string) =>
    new Intl.NumberFormat('en-US', {
      style: 'currency',
      currency,
      minimumFractionDigits: 2,
      maximumFractionDigits: 2,
    }),
);

/** Formats 384000 cents in USD as "$3,840.00". */
export function formatMoney(cents: number, currency: string): string {
  return getCurrencyFormat(currency).format(cents / 100);
}
