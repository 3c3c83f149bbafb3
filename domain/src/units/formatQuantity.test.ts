import { formatQuantity } from './formatQuantity';

test.each([
  [44, 'bundle', '44 bundles'],
  [1, 'bundle', '1 bundle'],
  [13.3, 'square', '13.3 squares'],
  [2, 'box', '2 boxes'],
  [3, 'shelf', '3 shelves'],
  [1200, 'sqft', '1,200 sqft'],
  [40, 'lf', '40 lf'],
  [2, 'each', '2 each'],
  [2, 'crew days', '2 crew days'],
])('formats qty %d with unit %s as "%s"', (qty, unit, expectedText) => {
  expect(formatQuantity({ qty, unit })).toBe(expectedText);
});
