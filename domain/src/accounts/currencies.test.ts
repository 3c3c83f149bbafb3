import { currencySchema, searchCurrencies } from './currencies';

test.each([
  [' chf ', ['CHF']],
  ['usd', ['USD']],
  ['Pound', ['GBP']],
  ['nad', ['NAD', 'CAD']],
  ['yen', []],
])('a search for %j finds %j', (searchText, expected) => {
  expect(searchCurrencies(searchText)).toEqual(expected);
});

test('refuses three letters that are no currency code', () => {
  expect(currencySchema.safeParse('YEN').success).toBe(false);
});
