import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import sharp from 'sharp';

import { createOpenAiImageEditor } from './imageEditor';

const EDITED_IMAGE = Buffer.from('edited image');

let server;
let received;
let sendResponse;

function respondWith(status, body) {
  sendResponse = (response) =>
    response
      .writeHead(status, { 'Content-Type': 'application/json', 'Retry-After-Ms': '1' })
      .end(JSON.stringify(body));
}

beforeAll(async () => {
  server = createServer(async (request, response) => {
    const form = await new Response(await buffer(request), { headers: request.headers }).formData();
    received = {
      url: request.url,
      authorization: request.headers.authorization,
      ...Object.fromEntries(form),
    };
    sendResponse(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

beforeEach(() => respondWith(200, { data: [{ b64_json: EDITED_IMAGE.toString('base64') }] }));

async function editImage(settings = {}, fields = {}) {
  const maskPng = await sharp(Buffer.from([255, 0]), { raw: { width: 2, height: 1, channels: 1 } })
    .png()
    .toBuffer();
  const imageEditor = createOpenAiImageEditor({
    IMAGE_EDITOR_BASE_URL: `http://127.0.0.1:${server.address().port}/v1`,
    IMAGE_EDITOR_NAME: 'edit-model',
    IMAGE_EDITOR_API_KEY: 'test-key',
    ...settings,
  });
  const { signal } = new AbortController();
  return imageEditor.editImage({
    png: Buffer.from('photo'),
    maskPng,
    width: 1024,
    height: 768,
    prompt: 'Brick',
    signal,
    ...fields,
  });
}

async function readRgbaBytes(file) {
  return [
    ...(await sharp(Buffer.from(await file.arrayBuffer()))
      .ensureAlpha()
      .raw()
      .toBuffer()),
  ];
}

test('requests one base64 image of an explicit size', async () => {
  expect(await editImage()).toEqual(EDITED_IMAGE);
  expect(received).toMatchObject({
    url: '/v1/images/edits',
    authorization: 'Bearer test-key',
    model: 'edit-model',
    prompt: 'Brick',
    n: '1',
    size: '1024x768',
    response_format: 'b64_json',
  });
  expect(await received.image.text()).toBe('photo');
});

test('sends an opaque mask that is white where the image may change', async () => {
  await editImage();

  expect(await readRgbaBytes(received.mask)).toEqual([255, 255, 255, 255, 0, 0, 0, 255]);
});

test('makes the editable area transparent when configured', async () => {
  await editImage({ IMAGE_EDITOR_MASK_CONVENTION: 'transparent' });

  expect(await readRgbaBytes(received.mask)).toEqual([255, 255, 255, 0, 0, 0, 0, 255]);
});

test('sends the mask in the configured field', async () => {
  await editImage({ IMAGE_EDITOR_MASK_FIELD: 'mask_image' });

  expect(Object.keys(received).filter((name) => name.startsWith('mask'))).toEqual(['mask_image']);
});

test('sends no mask without a marked area', async () => {
  await editImage({}, { maskPng: null });

  expect(received).not.toHaveProperty('mask');
});

test.each([
  [400, { error: 'bad size' }, 'model_unavailable'],
  [503, { error: { message: 'loading' } }, 'model_unavailable'],
  [200, { error: 'out of memory' }, 'model_output_invalid'],
  [200, { data: [] }, 'model_output_invalid'],
])('reports status %i with %j as %s', async (status, body, errorCode) => {
  respondWith(status, body);

  await expect(editImage()).rejects.toMatchObject({ errorCode });
});

test('stops waiting for a stalled body when the signal aborts', async () => {
  const controller = new AbortController();
  sendResponse = (response) =>
    response
      .writeHead(200, { 'Content-Type': 'application/json' })
      .write('{', () => controller.abort());

  await expect(editImage({}, { signal: controller.signal })).rejects.toMatchObject({
    errorCode: 'model_unavailable',
  });
});

test.each([{ IMAGE_EDITOR_NAME: '' }, { IMAGE_EDITOR_MASK_CONVENTION: 'black' }])(
  'refuses setting %j',
  async (settings) => {
    await expect(editImage(settings)).rejects.toMatchObject({
      errorCode: 'image_editor_not_configured',
    });
  },
);
