import fc from 'fast-check';

import { parseLengthInFeet, parseMeasurement, parseSidesInFeet } from './parseMeasurement';

test.each([
  `10'6"`,
  '10’6”',
  '10′ 6″',
  `10' 6`,
  `10'-6"`,
  `10'6''`,
  '10 ft 6 in',
  '10 Feet, 6 inches',
  '126"',
  '10.5',
  '10,5',
  '10 1/2 ft',
  '10.5 ft.',
  '10 ft. 6 ins.',
  '10½',
  '3.5 yd',
  '3.2004 m',
  '320.04cm',
])('reads %s as 10.5 ft', (text) => {
  expect(parseLengthInFeet(text)).toBeCloseTo(10.5, 9);
});

test.each([`10' 6 3/4"`, `10'-6-3/4"`, '10’6¾”'])('reads the fraction of an inch in %s', (text) => {
  expect(parseLengthInFeet(text)).toBe(10.5625);
});

test.each(['abc', '', '-4', '10 6', '10-6', `1'200`, `6" 10'`, '$10', '1/0', '12 x 14', '40 sqft'])(
  'refuses "%s" as a length',
  (text) => {
    expect(parseLengthInFeet(text)).toBeNull();
  },
);

test('reads back any feet and inches', () => {
  fc.assert(
    fc.property(
      fc.nat(9999),
      fc.nat(11),
      (feet, inches) => parseLengthInFeet(`${feet}'${inches}"`) === feet + inches / 12,
    ),
    { seed: 1 },
  );
});

test('gives a side without a unit that of the other side', () => {
  expect(parseSidesInFeet('36 By 78”')).toEqual([3, 6.5]);
});

test.each([
  ['2,400', 'sqft', 2400, 'sqft'],
  ['2400 sq. ft.', 'ft', 2400, 'sqft'],
  ['24 SQ', 'sqft', 24, 'square'],
  ['20 m²', 'ft', 20, 'sqm'],
  [`10'6"`, 'lf', 10.5, 'lf'],
  [`10'4"`, 'in', 10.3333333333333, 'ft'],
  ['12 x 14', 'ft', 168, 'sqft'],
  ['12X14', 'square', 168, 'sqft'],
  [`10'6" by 12`, 'ft', 126, 'sqft'],
  [`8' × 6"`, 'ft', 4, 'sqft'],
  ['36 x 80', 'in', 20, 'sqft'],
  ['3 x 4 m', 'ft', 12, 'sqm'],
  ['3*4', 'sqm', 12, 'sqm'],
  ['300 x 400 cm', 'ft', 12, 'sqm'],
  ['4 x 5 yd', 'ft', 180, 'sqft'],
  ['12 ft. x 14 ft.', 'ft', 168, 'sqft'],
  ['2400 S.F.', 'ft', 2400, 'sqft'],
  ['24 sq/ft', 'ft', 24, 'sqft'],
  ['24 ft^2', 'ft', 24, 'sqft'],
  ['120 l.f.', 'ft', 120, 'lf'],
  ['120 lnft', 'ft', 120, 'lf'],
  ['1/4 acre', 'sqft', 10_890, 'sqft'],
  [`32 + 18'6" + 32`, 'lf', 82.5, 'lf'],
  ['12x14 + 6x8', 'ft', 216, 'sqft'],
])('reads %s with %s selected as %d %s', (text, selectedUnit, value, unit) => {
  expect(parseMeasurement(text, selectedUnit)).toEqual({ value, unit });
});

test.each([
  'abc',
  '12 x',
  '12 x 14 x 8',
  '12 sqft x 2',
  '12 bananas',
  '12 +',
  '12 x 14 + 6 ft',
  '1'.repeat(10_000),
])('refuses measurement %#', (text) => {
  expect(parseMeasurement(text, 'ft')).toBeNull();
});
