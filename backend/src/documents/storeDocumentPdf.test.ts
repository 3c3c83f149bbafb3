import { createDocumentContext } from '@gablebid/dev/testing/backend/documentContext';
import { buildPdfUploadKey, parseMediaKey, PDF_CONTENT_TYPE } from '@gablebid/domain';

import { readOwnedDocument } from '../database';
import { authorizeDocumentUpload } from './authorizeDocumentUpload';
import { storeDocumentPdf } from './storeDocumentPdf';

async function uploadAndStore(context, content) {
  const { objectStore, document } = context;
  if (content) {
    await objectStore.putObject(
      buildPdfUploadKey(document),
      Buffer.from(content),
      PDF_CONTENT_TYPE,
    );
  }
  await storeDocumentPdf(context, { documentId: document.id });
  const { pdfKey } = await readOwnedDocument(context, 'documents', document.id);
  return String(await objectStore.getObject(pdfKey));
}

test('keeps the first PDF when the upload key is written again', async () => {
  const context = await createDocumentContext({ document: { status: 'final' } });
  await uploadAndStore(context, '%PDF-first');

  expect(await uploadAndStore(context, '%PDF-second')).toBe('%PDF-first');
});

test.each([null, '<html>'])('refuses the upload %j and accepts a later PDF', async (content) => {
  const context = await createDocumentContext({ document: { status: 'sent' } });

  await expect(uploadAndStore(context, content)).rejects.toMatchObject({
    errorCode: 'document_pdf_missing',
  });
  expect(await uploadAndStore(context, '%PDF-retry')).toBe('%PDF-retry');
});

test('refuses the PDF of a draft', async () => {
  await expect(uploadAndStore(await createDocumentContext(), '%PDF-draft')).rejects.toMatchObject({
    errorCode: 'document_not_final',
  });
});

test.each([
  [{ status: 'final' }, {}, true],
  [{ status: 'final' }, { fileName: 'other.pdf' }, false],
  [{ status: 'final', pdfKey: 'stored.pdf' }, {}, false],
  [{ status: 'draft' }, {}, false],
])(
  'for document %j and file %j, the upload grant is %s',
  async (document, fileFields, expected) => {
    const context = await createDocumentContext({ document });
    const file = { ...parseMediaKey(buildPdfUploadKey(context.document)), ...fileFields };

    expect((await authorizeDocumentUpload(context, file)) !== null).toBe(expected);
  },
);
