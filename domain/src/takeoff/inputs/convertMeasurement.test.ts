import { convertMeasurement } from './convertMeasurement';

test.each([
  [9.144, 'm', 'length', 30],
  [24.384, 'm', 'length', 80],
  [1.8288, 'm', 'length', 6],
  [0.9144, 'm', 'inches', 36],
  [24.1, 'square', 'area', 2410],
  [3, 'count', 'count', 3],
  [3, 'count', 'length', null],
  [3, 'ft', 'count', null],
  [3, 'ft', 'area', null],
])('converts %d %s to the %s %p', (value, unit, dimension, expected) => {
  expect(convertMeasurement({ value, unit }, dimension)).toBe(expected);
});
