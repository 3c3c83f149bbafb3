import { centsTextSchema } from '../numbers';
import { formatMoney, formatMoneyDifference, formatMoneyInput } from './formatMoney';

test('formats cents in the given currency', () => {
  expect(formatMoney(384000, 'EUR')).toBe('€3,840.00');
});

test.each([
  [12000, '+$120.00'],
  [-3550, '-$35.50'],
  [0, '$0.00'],
])('formats a difference of %p cents as %p', (cents, expected) => {
  expect(formatMoneyDifference(cents, 'USD')).toBe(expected);
});

test('an editable amount reads back unchanged in every currency', () => {
  const unreadableCurrencies = Intl.supportedValuesOf('currency').filter(
    (currency) => centsTextSchema.safeParse(formatMoneyInput(120050, currency)).data !== 120050,
  );

  expect(unreadableCurrencies).toEqual([]);
});
