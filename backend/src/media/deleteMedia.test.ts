import { saveDocuments } from '@gablebid/dev/seed/seedContext';
import { createCaptureContext } from '@gablebid/dev/testing/backend/captureContext';
import { SIGNED_URL_LIFETIME_SECONDS } from '@gablebid/domain';

import { deleteLateUploads } from './deleteMedia';
import { deleteCapture } from '../captures/deleteCapture';

async function deleteCaptureDuringUpload() {
  const context = await createCaptureContext({ uploadState: 'queued' });
  const { id, storageKey } = context.capture;
  await deleteCapture(context, { captureId: id });
  await context.objectStore.putObject(storageKey, Buffer.from('photo'), 'image/jpeg');
  const { docs } = await context.db
    .collection('mediaTombstones')
    .where('ownerPath', '==', `captures/${id}`)
    .get();
  return { context, storageKey, tombstone: docs[0].data() };
}

test('deletes an object that was stored after its capture was deleted', async () => {
  const { context, storageKey, tombstone } = await deleteCaptureDuringUpload();

  await deleteLateUploads(context, tombstone);

  expect(await context.objectStore.hasObject(storageKey)).toBe(false);
});

test('the tombstone outlives every upload URL', async () => {
  const { context, tombstone } = await deleteCaptureDuringUpload();

  expect(tombstone.expiresAt.toMillis()).toBeGreaterThan(
    context.getNow() + SIGNED_URL_LIFETIME_SECONDS * 1000,
  );
});

test('keeps the objects of a document that reuses the id', async () => {
  const { context, storageKey, tombstone } = await deleteCaptureDuringUpload();
  await saveDocuments(context.db, 'captures', [context.capture]);

  await deleteLateUploads(context, tombstone);

  expect(await context.objectStore.hasObject(storageKey)).toBe(true);
});
