import { convertUnit, getUnitFactor } from './convertUnit';

test.each([
  ['square', 'sqft', 100],
  ['sqft', '1,000 sqft', 0.001],
  ['gallon', '5 gal', 0.2],
  ['ton', 'lb', 2000],
  ['sqyd', 'yard', 1],
  ['cuyd', 'yard', 1],
  ['each', 'per tree', 1],
  ['lb', '50 lb bag', 0.02],
])('one %s in %s is %d', (sourceUnit, targetUnit, expectedFactor) => {
  expect(getUnitFactor(sourceUnit, targetUnit)).toBeCloseTo(expectedFactor, 9);
});

test.each([
  ['sqft', 'lf'],
  ['bundle', 'square'],
  ['hour', 'day'],
  ['cuyd', 'ton'],
  ['window', 'pane'],
  ['cord', 'each'],
])('%s does not convert to %s', (sourceUnit, targetUnit) => {
  expect(getUnitFactor(sourceUnit, targetUnit)).toBeNull();
});

test.each([
  ['SQ', 10],
  ['RL', 1],
  ['400 sqft roll', 2.5],
])('a roll that covers 1,000 sqft, in %s, is %d', (targetUnit, expectedFactor) => {
  const source = { unit: 'roll', coverage: { qty: 1000, unit: 'sqft' } };
  expect(convertUnit(source, targetUnit).factor).toBeCloseTo(expectedFactor, 9);
});
