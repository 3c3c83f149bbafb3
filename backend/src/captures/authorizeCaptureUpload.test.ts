import { createCaptureContext } from '@gablebid/dev/testing/backend/captureContext';
import { LIMITS } from '@gablebid/domain';

import { authorizeCaptureUpload } from './authorizeCaptureUpload';

async function requestGrant(fields, fileName) {
  const context = await createCaptureContext({ uploadState: 'queued', ...fields });
  return authorizeCaptureUpload(context, { documentId: context.capture.id, fileName });
}

test.each([
  ['photo', 'original.jpg', 'image/jpeg'],
  ['photo', 'thumbnail.jpg', 'image/jpeg'],
  ['walkthrough', 'original.mp4', 'video/mp4'],
  ['voice', 'original.m4a', 'audio/mp4'],
])('grants a %s its %s as %s', async (kind, fileName, contentType) => {
  expect(await requestGrant({ kind }, fileName)).toMatchObject({ contentTypes: [contentType] });
});

test('limits a scan to 200 MB', async () => {
  expect(await requestGrant({ kind: 'scan3d' }, 'original.usdz')).toMatchObject({
    maxBytes: LIMITS.maxScanBytes,
  });
});

test.each([
  ['a teammate’s capture', { createdBy: 'teammate' }, 'original.jpg'],
  ['a finished upload', { uploadState: 'done' }, 'original.jpg'],
  ['an undeclared frame', { kind: 'video' }, 'frame-0.jpg'],
  ['a type of another kind', { kind: 'photo' }, 'original.glb'],
])('refuses %s', async (_description, fields, fileName) => {
  expect(await requestGrant(fields, fileName)).toBeNull();
});
