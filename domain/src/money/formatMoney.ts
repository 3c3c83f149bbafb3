import { memoize } from 'es-toolkit';

import { parseDecimal } from '../numbers';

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

/** Formats a change: "+$120.00", "-$35.50" or "$0.00". */
export function formatMoneyDifference(cents: number, currency: string): string {
  return `${cents > 0 ? '+' : ''}${formatMoney(cents, currency)}`;
}

/** The text of an editable amount. It omits a currency symbol that `parseDecimal` cannot read back. */
export function formatMoneyInput(cents: number, currency: string): string {
  const text = formatMoney(cents, currency);
  return parseDecimal(text) === null ? text.replace(/^\D+/, '') : text;
}
