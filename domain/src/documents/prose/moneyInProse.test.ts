import { hasMoneyAmount, removeMoneyAmounts } from './moneyInProse';

test.each([
  'Only $1,200.50 today',
  'Only $ 900',
  'Only ＄９００',
  'Only $.85 a foot',
  'Nur 1.200 €',
  'USD 4500',
  'We pay 41 a bundle',
  '4,500 CHF',
  'about twelve hundred dollars',
  'a 500-dollar allowance',
  '85 cents per foot',
  'around five grand.',
  'The total is 12,400.',
  'The price will be 9k including tax',
  'A deposit of 30% is due',
  'We ask for 50 percent down',
  'The price of the new roof is 4,500.',
  'It will cost you 4,500 in all.',
  'This runs about 1200 plus tax.',
  'Deposit - 30%',
  'Paint cost 38/gal',
  'Shingles @ 41.37',
  'Labor 65/hr',
])('detects money in %j', (text) => {
  expect(hasMoneyAmount(text, 'CHF')).toBe(true);
});

test.each([
  'A total of 12 windows and 2 doors.',
  'The walls total 2,150 sqft.',
  'Install 30 pound felt over 24 squares.',
  'Cut 5 centimeters from the 2 center posts.',
  'Allow 10% waste at 418 Grand Avenue.',
  'Remove 2 dollarweed patches and 3 European ash trees.',
  'Install 12 Euro hinges.',
  'The lot slopes 5% down toward the house.',
  'Set joists @ 19.2 on center, with a margin of 1/4 inch.',
  'Set balusters @ 3.75" apart.',
  'The price is listed below.',
  'Replace the windows, 12 in total.\n\n- 2 doors',
])('finds no money in %j', (text) => {
  expect(hasMoneyAmount(text, 'USD')).toBe(false);
});

test.each([
  ['GBP', true],
  ['USD', false],
])('with currency %s, reading pounds as money is %s', (currency, expected) => {
  expect(hasMoneyAmount('about 50 pounds', currency)).toBe(expected);
});

test('removes amounts and keeps the rest of the text', () => {
  expect(removeMoneyAmounts('Shingles $40.50 30-year, markup 20%', 'USD')).toBe(
    'Shingles 30-year,',
  );
});
