import { buildVisualization } from '@gablebid/dev/testing/builders/visualizationBuilders';

import { groupVisualizations } from './groupVisualizations';

const SAGE = { label: 'Sage', color: 'Sage', colorHex: '#8A9A7B', variantIndex: 1 };

test('orders requests newest first and variants as requested', () => {
  const groups = groupVisualizations([
    buildVisualization({ ...SAGE, createdAt: 1 }),
    buildVisualization({ requestId: 'request-2', label: 'Brick', createdAt: 2 }),
    buildVisualization({ createdAt: 1 }),
  ]);

  expect(groups.map(({ variants }) => variants.map(({ label }) => label))).toEqual([
    ['Brick'],
    ['Slate blue', 'Sage'],
  ]);
});

test('titles a group with what its variants share', () => {
  const [group] = groupVisualizations([buildVisualization(), buildVisualization(SAGE)]);

  expect(group.title).toBe('Siding · Paint · Matte');
});
