import { createDocumentContext } from '@gablebid/dev/testing/backend/documentContext';

import { readOwnedDocument } from '../database';
import { markDocumentSent } from './markDocumentSent';

test.each([
  ['proposal', 'lead', 'proposed'],
  ['proposal', 'estimating', 'proposed'],
  ['proposal', 'won', 'won'],
  ['scope', 'estimating', 'estimating'],
])('sending a %s takes a project from %s to %s', async (type, status, expected) => {
  const context = await createDocumentContext({
    document: { type, status: 'final' },
    project: { status },
  });

  await markDocumentSent(context, { documentId: context.document.id });

  expect((await readOwnedDocument(context, 'projects', context.project.id)).status).toBe(expected);
});

test('keeps the first sentAt when the call is repeated', async () => {
  const context = await createDocumentContext({ document: { status: 'final' } });
  const documentId = context.document.id;

  await markDocumentSent({ ...context, getNow: () => 1 }, { documentId });
  await markDocumentSent({ ...context, getNow: () => 2 }, { documentId });

  expect(await readOwnedDocument(context, 'documents', documentId)).toMatchObject({
    status: 'sent',
    sentAt: 1,
  });
});

test('refuses a draft', async () => {
  const context = await createDocumentContext();

  await expect(
    markDocumentSent(context, { documentId: context.document.id }),
  ).rejects.toMatchObject({ errorCode: 'document_not_final' });
});
