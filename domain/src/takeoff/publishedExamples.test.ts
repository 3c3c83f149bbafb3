import { calculateTakeoff } from './calculateTakeoff';
import examples from './publishedExamples.json';

// Each figure is from the worked example that its `source` published.
test.each(examples)('matches the published figure: $title', (example) => {
  const { scopeItem, lineKey, qty, unit, unroundedTolerance } = example;

  const line = calculateTakeoff([scopeItem]).lines.find(
    (candidate) => candidate.lineKey === lineKey,
  );

  expect(line.unit).toBe(unit);
  expect(Math.abs((unroundedTolerance ? line.unroundedQty : line.qty) - qty)).toBeLessThanOrEqual(
    unroundedTolerance ?? 0,
  );
});
