import {
  createSolidImage,
  createVisualizationFixture,
} from '@gablebid/dev/testing/backend/visualizationContext';

async function createVariantWith(changes) {
  const fixture = await createVisualizationFixture();
  const [{ id }] = await fixture.generateVariants(1, { maskId: fixture.mask.id });
  await fixture.context.db.doc(`visualizations/${id}`).update(changes);
  return { ...fixture, id };
}

test.each([
  { state: 'failed', errorCode: 'model_unavailable' },
  { state: 'pending', deadlineAt: 0 },
])('finishes a variant with %j', async (changes) => {
  const { id, retryVariant, listVariants } = await createVariantWith(changes);

  await retryVariant(id);

  expect(await listVariants()).toMatchObject([
    { id, state: 'done', errorCode: null, attemptNumber: 2 },
  ]);
});

test.each(['done', 'pending'])(
  'refuses a variant that is %s within its deadline',
  async (state) => {
    const { id, retryVariant } = await createVariantWith({ state });

    await expect(retryVariant(id)).rejects.toMatchObject({ errorCode: 'variant_not_failed' });
  },
);

test('keeps the retried result when the overdue attempt finishes later', async () => {
  const editImage = jest.fn(() => createSolidImage('red'));
  const { context, generateVariants, retryVariant, listVariants } =
    await createVisualizationFixture({ imageEditor: { editImage } });
  editImage.mockImplementationOnce(async () => {
    const [{ id }] = await listVariants();
    await context.db.doc(`visualizations/${id}`).update({ deadlineAt: 0 });
    await retryVariant(id);
    return createSolidImage('blue');
  });

  const [{ resultKey }] = await generateVariants(1);

  expect(resultKey).toMatch(/result-2\.jpg$/);
  expect(await context.objectStore.hasObject(resultKey)).toBe(true);
});
