import { listStatedNumbers } from './listStatedNumbers';

test.each([
  ['about 2,400 square feet', 2400],
  ['12x14.5', 14.5],
  ['twenty-eight square', 28],
  ['hundred and forty feet around', 140],
  ['eighteen hundred', 1800],
  ['24 hundred', 2400],
  ['two thousand four hundred fifty', 2450],
  ['I got fourteen thirty', 1430],
  ['one twenty-five', 125],
  ['a six twelve', 6],
  ['a 6/12 pitch', 6],
  [`10'6"`, 10.5],
  ['six-eight door', 80],
  ['twelve and a half', 12.5],
  ['twelve point five', 12.5],
  ['three quarters of an acre', 0.75],
  ['1 1/2 inches', 1.5],
  ['built in nineteen ninety-six', 1996],
])('reads "%s" as %d', (text, expected) => {
  expect(listStatedNumbers(text)).toContain(expected);
});

test.each([
  ['twelve by fourteen', 168],
  ['2,400 square feet', 400],
  ['2,400 square feet', 24_000],
  ['the whole roof', 1],
])('does not read "%s" as %d', (text, value) => {
  expect(listStatedNumbers(text)).not.toContain(value);
});
