import { saveDocuments } from '@gablebid/dev/seed/seedContext';
import { createCaptureContext } from '@gablebid/dev/testing/backend/captureContext';
import { buildCaptureWithKeys } from '@gablebid/dev/testing/builders/captureBuilders';
import { buildChildOf } from '@gablebid/dev/testing/builders/coreBuilders';
import { range } from 'es-toolkit';

import { updateCaptureSummary } from './updateCaptureSummary';

async function readProject({ db, project }) {
  return (await db.doc(`projects/${project.id}`).get()).data();
}

test('sets the count and the cover, and keeps the total', async () => {
  const summary = { totalCents: 500, captureCount: 0, coverKey: null };
  const context = await createCaptureContext({}, { project: { summary } });

  await updateCaptureSummary(context.db, context.capture);

  expect((await readProject(context)).summary).toEqual({
    totalCents: 500,
    captureCount: 1,
    coverKey: context.capture.thumbnailKey,
  });
});

test('does not use a photo as the cover before it is uploaded', async () => {
  const context = await createCaptureContext({ uploadState: 'queued' });

  await updateCaptureSummary(context.db, context.capture);

  expect((await readProject(context)).summary).toMatchObject({ captureCount: 1, coverKey: null });
});

test('clears the summary after the last capture is deleted', async () => {
  const context = await createCaptureContext();
  await updateCaptureSummary(context.db, context.capture);
  await context.db.doc(`captures/${context.capture.id}`).delete();

  await updateCaptureSummary(context.db, context.capture);

  expect((await readProject(context)).summary).toMatchObject({ captureCount: 0, coverKey: null });
});

test('never moves updatedAt back', async () => {
  const context = await createCaptureContext({ createdAt: 1000 }, { project: { updatedAt: 2000 } });

  await updateCaptureSummary(context.db, context.capture);

  expect((await readProject(context)).updatedAt).toBe(2000);
});

test('converges when captures arrive concurrently', async () => {
  const context = await createCaptureContext({ createdAt: 1 }, { project: { updatedAt: 1 } });

  await Promise.all(
    range(2, 12).map(async (createdAt) => {
      const capture = buildCaptureWithKeys({ ...buildChildOf(context.project), createdAt });
      await saveDocuments(context.db, 'captures', [capture]);
      await updateCaptureSummary(context.db, capture);
    }),
  );

  expect(await readProject(context)).toMatchObject({
    updatedAt: 11,
    summary: { captureCount: 11, coverKey: context.capture.thumbnailKey },
  });
});

test('does not recreate a deleted project', async () => {
  const context = await createCaptureContext();
  await context.db.doc(`projects/${context.project.id}`).delete();

  await updateCaptureSummary(context.db, context.capture);

  expect(await readProject(context)).toBeUndefined();
});
