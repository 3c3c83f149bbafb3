import { saveDocuments } from '@gablebid/dev/seed/seedContext';
import { createVisualizationFixture } from '@gablebid/dev/testing/backend/visualizationContext';
import { buildVisualization } from '@gablebid/dev/testing/builders/visualizationBuilders';

import { keepLatestChoice } from './keepLatestChoice';

test('clears the earlier choice of the same photo only', async () => {
  const { context, photo, listVariants } = await createVisualizationFixture();
  const { orgId, projectId } = photo;
  const variants = ['back', 'front', 'front'].map((baseCaptureId, variantIndex) =>
    buildVisualization({ orgId, projectId, baseCaptureId, variantIndex, isChosen: true }),
  );
  for (const variant of variants) await saveDocuments(context.db, 'visualizations', [variant]);

  await keepLatestChoice(context.db, variants[1]);

  expect((await listVariants()).map(({ isChosen }) => isChosen)).toEqual([true, false, true]);
});
