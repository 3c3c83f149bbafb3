import { createProjectContext } from '@gablebid/dev/testing/backend/backendContext';
import { saveEstimateWithLines } from '@gablebid/dev/testing/backend/saveEstimateWithLines';
import { recalculateLines } from '@gablebid/domain';

import { readOwnedDocument } from '../database';
import { finalizeEstimate } from './finalizeEstimate';
import { handleEstimateWrite } from './handleEstimateWrite';

/** Two members answered one question offline, first with 100 lf and then with 120 lf, at $1 per lf. */
async function saveTwoAnswers() {
  const context = await createProjectContext();
  const answers = [100, 120].map((gutterLength) => ({
    gutters: { id: 'gutters', assemblyId: 'gutter_cleaning', inputs: { gutterLength } },
  }));
  const lines = answers
    .map((scopeChanges) => recalculateLines({ scopeItems: {}, scopeChanges, lineItems: [] }, []))
    .flatMap(({ createdLines }) => createdLines)
    .map((line) => ({ ...line, unitPriceCents: 100, needsPrice: false }));
  const { estimate } = await saveEstimateWithLines(context, lines, { scopeItems: answers[1] });
  return { context, estimate };
}

test('the trigger bills only the last answer', async () => {
  const { context, estimate } = await saveTwoAnswers();

  await handleEstimateWrite(context, estimate);

  const { summary } = await readOwnedDocument(context, 'projects', estimate.projectId);
  expect(summary.totalCents).toBe(12_000);
});

test('a total with both answers cannot be finalized before the trigger runs', async () => {
  const { context, estimate } = await saveTwoAnswers();

  await expect(
    finalizeEstimate(context, { estimateId: estimate.id, expectedTotalCents: 22_000 }),
  ).rejects.toMatchObject({ errorCode: 'estimate_total_changed' });
});
