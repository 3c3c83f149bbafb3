import { buildVisualization } from '@gablebid/dev/testing/builders/visualizationBuilders';

import { findPaintHex } from './visualization';

test.each([{}, { material: null }, { finish: 'Gloss' }])(
  'treats a siding color with %j as paint',
  (fields) => {
    expect(findPaintHex(buildVisualization(fields))).toBe('#5B7186');
  },
);

test.each([
  { material: 'Brick' },
  { style: 'Modern' },
  { prompt: 'Add shutters' },
  { surface: 'landscaping', material: null },
])('leaves a color with %j to the model', (fields) => {
  expect(findPaintHex(buildVisualization(fields))).toBeNull();
});
