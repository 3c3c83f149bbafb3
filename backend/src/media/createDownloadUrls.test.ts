import { saveDocuments } from '@gablebid/dev/seed/seedContext';
import {
  createMemberContext,
  createProjectContext,
} from '@gablebid/dev/testing/backend/backendContext';
import { buildCapture, buildChildOf } from '@gablebid/dev/testing/builders/coreBuilders';
import { mediaReferenceSchema } from '@gablebid/domain';

import { createDownloadUrls } from './createDownloadUrls';

async function setUpCapture() {
  const context = await createProjectContext();
  const capture = buildCapture(buildChildOf(context.project));
  await saveDocuments(context.db, 'captures', [capture]);
  return {
    context,
    capture,
    file: { collection: 'captures', documentId: capture.id, fileName: 'original.jpg' },
  };
}

test('derives the key from the stored document', async () => {
  const { context, capture, file } = await setUpCapture();

  const { urls } = await createDownloadUrls(context, { files: [file] });

  expect(new URL(urls[0]).pathname).toBe(
    `/${capture.orgId}/projects/${capture.projectId}/captures/${capture.id}/original.jpg`,
  );
});

test("signs nothing for another organization's document", async () => {
  const { file } = await setUpCapture();

  expect(await createDownloadUrls(await createMemberContext(), { files: [file] })).toEqual({
    urls: [null],
  });
});

test('signs the other files when one document is absent', async () => {
  const { context, file } = await setUpCapture();

  const { urls } = await createDownloadUrls(context, {
    files: [{ ...file, documentId: 'absent' }, file],
  });

  expect(urls).toEqual([null, expect.any(String)]);
});

test.each(['../other/original.jpg', 'a/b.jpg', '..'])(
  'the contract refuses fileName %p',
  (fileName) => {
    expect(
      mediaReferenceSchema.safeParse({ collection: 'captures', documentId: 'capture-1', fileName })
        .success,
    ).toBe(false);
  },
);
