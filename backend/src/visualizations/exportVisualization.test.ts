import {
  createSolidImage,
  createVisualizationFixture,
} from '@gablebid/dev/testing/backend/visualizationContext';
import { PREVIEW_NOTICE } from '@gablebid/domain';
import sharp from 'sharp';

import { exportVisualization } from './exportVisualization';
import previewNotice from './images/previewNotice.json';

test('prints light text on a dark strip at the bottom of the shared image', async () => {
  const photoFile = await createSolidImage('gray', 800, 600);
  const { context, mask, generateVariants } = await createVisualizationFixture({ photoFile });
  const [{ id }] = await generateVariants(1, { maskId: mask.id });

  const { storageKey } = await exportVisualization(context, { visualizationId: id });

  const grayLevels = await sharp(await context.objectStore.getObject(storageKey))
    .extract({ left: 0, top: 560, width: 600, height: 40 })
    .grayscale()
    .raw()
    .toBuffer();
  expect(Math.min(...grayLevels)).toBeLessThan(20);
  expect(Math.max(...grayLevels)).toBeGreaterThan(235);
});

test('the rendered notice has the text that the app shows', () => {
  expect(previewNotice.text).toBe(PREVIEW_NOTICE);
});
