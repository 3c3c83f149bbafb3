import { createCaptureContext } from '@gablebid/dev/testing/backend/captureContext';
import { CAPTURE_FILE_TYPES, parseMediaKey } from '@gablebid/domain';

import { createUploadUrl, removeUpload } from './uploads';

async function createStoredCapture(fields = {}) {
  const context = await createCaptureContext(fields);
  const { storageKey, projectId } = context.capture;
  await context.objectStore.putObject(storageKey, Buffer.from('photo'), 'image/jpeg');
  return { context, storageKey, input: { ...parseMediaKey(storageKey), projectId } };
}

test.each([
  ['another contentType', { contentType: 'text/html', sizeBytes: 1 }],
  [
    'sizeBytes over the limit',
    { contentType: 'image/jpeg', sizeBytes: CAPTURE_FILE_TYPES.jpg.maxBytes + 1 },
  ],
])('signs no upload URL for %s', async (_description, fields) => {
  const { context, input } = await createStoredCapture({ uploadState: 'queued' });

  await expect(createUploadUrl(context, { ...input, ...fields })).rejects.toMatchObject({
    errorCode: 'upload_refused',
  });
});

test('removes the file of a deleted capture', async () => {
  const { context, storageKey, input } = await createStoredCapture();
  await context.db.doc(`captures/${input.documentId}`).delete();

  await removeUpload(context, input);

  expect(await context.objectStore.hasObject(storageKey)).toBe(false);
});

test('keeps the file of another organization’s deleted capture', async () => {
  const { context, storageKey, input } = await createStoredCapture();
  await context.db.doc(`captures/${input.documentId}`).delete();

  await removeUpload({ ...context, member: { ...context.member, orgId: 'other' } }, input);

  expect(await context.objectStore.hasObject(storageKey)).toBe(true);
});

test('refuses the file of a finished upload', async () => {
  const { context, input } = await createStoredCapture({ uploadState: 'done' });

  await expect(removeUpload(context, input)).rejects.toMatchObject({ errorCode: 'upload_refused' });
});
