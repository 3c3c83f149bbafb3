import { createProjectContext } from '@gablebid/dev/testing/backend/backendContext';
import { saveEstimateWithLines } from '@gablebid/dev/testing/backend/saveEstimateWithLines';
import { pickLineValues, recalculateLines } from '@gablebid/domain';

import { readOwnedDocument, readQuery } from '../database';
import { finalizeEstimate } from './finalizeEstimate';
import { handleEstimateWrite } from './handleEstimateWrite';
import { queryLineItems } from './queryLineItems';

/** Two members answered one question offline, first with 100 lf and then with 120 lf, at $1 per lf. */
async function saveTwoAnswers() {
  const context = await createProjectContext();
  const answers = [100, 120].map((gutterLength) => ({
    gutters: { id: 'gutters', assemblyId: 'gutter_cleaning', inputs: { gutterLength } },
  }));
  const lines = answers
    .map((scopeChanges) => recalculateLines({ scopeItems: {}, scopeChanges, lineItems: [] }, []))
    .flatMap(({ createdLines }) => createdLines)
    .map((line) => ({ ...line, unitPriceCents: 100, needsPrice: false }))
    .map((line) => ({ ...line, baseValues: pickLineValues(line) }));
  return { context, ...(await saveEstimateWithLines(context, lines, { scopeItems: answers[1] })) };
}

test('the trigger bills only the last answer', async () => {
  const { context, estimate } = await saveTwoAnswers();

  await handleEstimateWrite(context, estimate);

  const { summary } = await readOwnedDocument(context, 'projects', estimate.projectId);
  expect(summary.totalCents).toBe(12_000);
});

test('edits of both copies that arrive after the merge are both billed', async () => {
  const { context, estimate, lineItems } = await saveTwoAnswers();
  await handleEstimateWrite(context, estimate);
  await context.db.doc(`lineItems/${lineItems[0].id}`).update({ unitPriceCents: 200 });
  await context.db.doc(`lineItems/${lineItems[1].id}`).update({ markupPct: 50 });

  await handleEstimateWrite(context, estimate);

  const { summary } = await readOwnedDocument(context, 'projects', estimate.projectId);
  expect(summary.totalCents).toBe(36_000);
});

test('a total with both answers cannot be finalized before the trigger runs', async () => {
  const { context, estimate } = await saveTwoAnswers();

  await expect(
    finalizeEstimate(context, { estimateId: estimate.id, expectedTotalCents: 22_000 }),
  ).rejects.toMatchObject({ errorCode: 'estimate_total_changed' });
});

test('concurrent triggers create one line for the room that a removed room’s paint served', async () => {
  const context = await createProjectContext();
  const scopeItems = {
    loft: { id: 'loft', assemblyId: 'interior_painting', inputs: { wallArea: 400 } },
  };
  const paint = recalculateLines(
    { scopeItems: {}, scopeChanges: scopeItems, lineItems: [] },
    [],
  ).createdLines.at(-1);
  const { estimate } = await saveEstimateWithLines(
    context,
    [{ ...paint, scopeItemId: 'hall', qty: 5 }],
    { scopeItems },
  );

  await Promise.all([estimate, estimate].map((event) => handleEstimateWrite(context, event)));

  expect(await readQuery(queryLineItems(context.db, estimate))).toMatchObject([
    { scopeItemId: 'loft', qty: 3 },
  ]);
});

test('the trigger deletes a line that was added while the last scope item was removed', async () => {
  const context = await createProjectContext();
  const { estimate } = await saveEstimateWithLines(
    context,
    [{ scopeItemId: 'roof', lineKey: 'ridgeVent' }],
    {
      lineLabels: { 'roof/ridgeVent': { description: 'Ridge vent', section: '', optional: false } },
    },
  );

  await handleEstimateWrite(context, estimate);

  expect(await readQuery(queryLineItems(context.db, estimate))).toEqual([]);
});
