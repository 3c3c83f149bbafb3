import { resolvePackageUnit } from './resolvePackageUnit';

test.each([
  ['Drywall 1/2" 4x12', 'sheet', 32, 'sqft', '48 sqft sheet'],
  ['Drywall 1/2 x 4 x 8', 'sheet', 32, 'sqft', 'sheet'],
  [`Drywall 1/2" x 4' x 10'`, 'sheet', 32, 'sqft', '40 sqft sheet'],
  ['Drywall 4x8x1/2', 'sheet', 32, 'sqft', 'sheet'],
  [`Drywall 1/2" x 12'`, 'sheet', 32, 'sqft', 'sheet'],
  ['Backer board 36x60', 'sheet', 15, 'sqft', 'sheet'],
  ['House wrap 9 ft × 150 ft', 'roll', 900, 'sqft', '1,350 sqft roll'],
  [`Weed fabric 36" x 50'`, 'roll', 300, 'sqft', '150 sqft roll'],
  ['Vinyl plank 7x48', 'box', 24, 'sqft', 'box'],
  ['Vinyl plank 7x48, 18.7 sf', 'box', 24, 'sqft', '18.7 sqft box'],
  ['Shingles, 3 bdl = 1 SQ', 'bundle', 100 / 3, 'sqft', 'bundle'],
  ['Ridge cap 20 LF', 'bundle', 25, 'lf', '20 lf bundle'],
  [`Joint tape 2" x 250'`, 'roll', 500, 'lf', '250 lf roll'],
  [`Ice barrier 3' wide`, 'roll', 66.7, 'lf', 'roll'],
])(
  '"%s" per %s, counted at %d %s, has the unit "%s"',
  (name, unit, qty, coverageUnit, expected) => {
    const line = { unit, coverage: { qty, unit: coverageUnit } };
    expect(resolvePackageUnit(line, { name, unit })).toBe(expected);
  },
);
