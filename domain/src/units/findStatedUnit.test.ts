import { findStatedUnit } from './findStatedUnit';

test.each([
  ['Gutters (per linear foot)', 'lf'],
  ['Price/SF', 'sqft'],
  ['Rate / hr', 'hour'],
  ['Drip edge /LF', 'lf'],
  ['Aeration per 1,000 sq ft, spring', '1,000 sqft'],
  ['Privacy fence 6 ft per LF', 'lf'],
  ['Downspout 2x3 per LF', 'lf'],
  ['Steep charge 8/12 per sq', 'square'],
  ['Paint walls 2 coats per sqft', 'sqft'],
  ['Mowing up to 5,000 sqft per visit', 'visit'],
  ['Shingles, 3 bundles per square (per bundle)', 'bundle'],
])('"%s" states the unit %s', (text, expectedUnit) => {
  expect(findStatedUnit(text)).toBe(expectedUnit);
});

test.each([
  'Shingles 3/SQ',
  'Pavers 4.5 per sqft',
  'Seed 5 lb/1,000 sqft',
  'Vinyl plank 23.8 sq. ft. per box',
  'Post cap w/ square',
  'Round/square post cap',
  'Kitchen/Bath',
])('"%s" states no unit', (text) => {
  expect(findStatedUnit(text)).toBeNull();
});
