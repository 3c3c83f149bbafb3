import sharp from 'sharp';

// Cloud Functions has no fonts, so dev/scripts/renderPreviewNotice.ts renders the text in advance.
import previewNotice from './previewNotice.json';

/** Lays a strip with `PREVIEW_NOTICE` over the bottom left of the image. */
export async function addPreviewNotice(jpeg: Buffer): Promise<Buffer> {
  const { width, height } = await sharp(jpeg).metadata();
  const notice = await sharp(Buffer.from(previewNotice.pngBase64, 'base64'))
    .resize({ width: Math.min(width, height) })
    .toBuffer();
  return sharp(jpeg)
    .composite([{ input: notice, gravity: 'southwest' }])
    .jpeg({ quality: 90 })
    .toBuffer();
}
