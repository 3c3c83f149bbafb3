import { MAX_LOGO_BYTES } from '@gablebid/domain';
import sharp from 'sharp';

import { encodeLogo } from './encodeLogo';

const createImage = (width, height) =>
  sharp({ create: { width, height, channels: 4, background: '#1B57B080' } });

const readEncodedMetadata = async (image) =>
  sharp(await encodeLogo(await image.toBuffer())).metadata();

test.each(['png', 'jpeg', 'webp'])(
  'scales a %s image down to a PNG of the same aspect ratio',
  async (format) => {
    expect(await readEncodedMetadata(createImage(1600, 400).toFormat(format))).toMatchObject({
      format: 'png',
      width: 800,
      height: 200,
    });
  },
);

test('keeps the size and transparency of a small image', async () => {
  expect(await readEncodedMetadata(createImage(60, 40).png())).toMatchObject({
    width: 60,
    hasAlpha: true,
  });
});

test('applies the EXIF orientation and drops the metadata', async () => {
  const { width, height, exif } = await readEncodedMetadata(
    createImage(60, 40).jpeg().withMetadata({ orientation: 6 }),
  );

  expect({ width, height, exif }).toEqual({ width: 40, height: 60, exif: undefined });
});

test.each([
  ['an empty file', 'logo_unreadable', () => Buffer.alloc(0)],
  ['a PDF file', 'logo_unreadable', () => Buffer.from('%PDF-1.7')],
  ['an SVG image', 'logo_unreadable', () => Buffer.from('<svg width="9" height="9"></svg>')],
  [
    'a truncated image',
    'logo_unreadable',
    async () => (await createImage(600, 400).png().toBuffer()).subarray(0, 400),
  ],
  ['a file above the byte limit', 'logo_too_large', () => Buffer.alloc(MAX_LOGO_BYTES + 1)],
  [
    'an image above the pixel limit',
    'logo_too_large',
    () => createImage(7100, 7100).jpeg().toBuffer(),
  ],
])('refuses %s with %s', async (_description, errorCode, createSource) => {
  await expect(encodeLogo(await createSource())).rejects.toMatchObject({ errorCode });
});
