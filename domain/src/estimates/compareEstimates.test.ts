import { buildProject } from '@gablebid/dev/testing/builders/coreBuilders';
import { buildEstimateWithLines } from '@gablebid/dev/testing/builders/estimateBuilders';

import { compareEstimates } from './compareEstimates';

function compareLines(beforeLines, afterLines, afterFields = {}) {
  const project = buildProject();
  return compareEstimates(
    buildEstimateWithLines(project, beforeLines),
    buildEstimateWithLines(project, afterLines, afterFields),
  );
}

test('reordered lines are no difference', () => {
  const comparison = compareLines([{ qty: 1 }, { qty: 2 }], [{ qty: 2 }, { qty: 1 }]);

  expect(comparison).toMatchObject({
    added: [],
    removed: [],
    changed: [],
    totalDifferenceCents: 0,
  });
});

test('lists added and removed lines', () => {
  expect(compareLines([{ description: 'Permit' }], [{ description: 'Ridge vent' }])).toMatchObject({
    added: [{ description: 'Ridge vent' }],
    removed: [{ description: 'Permit' }],
  });
});

test('names the changed fields and the difference in total', () => {
  expect(compareLines([{ qty: 10 }], [{ qty: 8 }])).toMatchObject({
    changed: [{ changedFields: ['qty'] }],
    totalDifferenceCents: -9600,
  });
});

test('pairs a renamed takeoff line with its original', () => {
  const line = { scopeItemId: 'roof', lineKey: 'shingles' };

  expect(compareLines([line], [{ ...line, description: 'Timberline HDZ' }]).changed).toMatchObject([
    { changedFields: ['description'] },
  ]);
});

test('pairs lines of the same name within their rooms', () => {
  const comparison = compareLines(
    [{ section: 'Hall' }, { section: 'Den' }],
    [{ section: 'Den', qty: 3 }],
  );

  expect(comparison).toMatchObject({
    removed: [{ section: 'Hall' }],
    changed: [{ changedFields: ['qty'] }],
  });
});

test('counts a second identical line as added', () => {
  expect(compareLines([{}], [{}, {}]).added).toHaveLength(1);
});

test('reports a changed tax rate', () => {
  expect(compareLines([{}], [{}], { taxPct: 10 })).toMatchObject({
    changedAdjustments: ['taxPct'],
    totalDifferenceCents: 4800,
  });
});
