import { normalizeUnit } from './parseUnit';

test.each([
  ['SQ', 'square'],
  ['ft²', 'sqft'],
  ['Sq. Ft.', 'sqft'],
  ['square feet', 'sqft'],
  ['$/SF', 'sqft'],
  ['Linear Foot', 'lf'],
  ['cubic yards', 'cuyd'],
  ['yd³', 'cuyd'],
  ['ea.', 'each'],
  ['square (sq)', 'square'],
  ['Bag (50 lb)', '50 lb bag'],
  ['tn', 'ton'],
  ['Boxes', 'box'],
  ['LS', 'job'],
  ['Per Visit', 'visit'],
  ['per tree', 'tree'],
  ['per 1000 sf', '1,000 sqft'],
  ['MSF', '1,000 sqft'],
  ['1k sq ft', '1,000 sqft'],
  ['5 gal', '5 gallon'],
  ['1 gal', 'gallon'],
  ['50# bag', '50 lb bag'],
  [' Cord ', 'cord'],
  ['', ''],
])('normalizes "%s" to "%s", which is stable', (text, expectedUnit) => {
  expect(normalizeUnit(text)).toBe(expectedUnit);
  expect(normalizeUnit(expectedUnit)).toBe(expectedUnit);
});
