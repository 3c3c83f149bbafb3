import { AppError } from '@gablebid/domain';
import sharp from 'sharp';

import { restoreUnmaskedPixels } from './maskCompositing';
import { openRawImage, readRgbImage, type RawImage } from './rawImage';
import type { ImageEditInput } from '../../adapters/imageEditor';

const MODEL_LONG_SIDE_PIXELS = 1024;
const MODEL_SIZE_STEP_PIXELS = 64;

/** Stretches the photo and mask to the nearest size that models accept; nothing is cropped. */
export async function encodeModelInput(
  photo: RawImage,
  mask: RawImage | null,
): Promise<ImageEditInput> {
  const scale = MODEL_LONG_SIDE_PIXELS / Math.max(photo.width, photo.height);
  const scaleSide = (pixelCount: number): number =>
    Math.max(1, Math.round((pixelCount * scale) / MODEL_SIZE_STEP_PIXELS)) * MODEL_SIZE_STEP_PIXELS;
  const size = { width: scaleSide(photo.width), height: scaleSide(photo.height) };
  const encodePng = (image: RawImage): Promise<Buffer> =>
    openRawImage(image)
      .resize({ ...size, fit: 'fill' })
      .png()
      .toBuffer();
  const [png, maskPng] = await Promise.all([encodePng(photo), mask && encodePng(mask)]);
  return { ...size, png, maskPng };
}

/** Stretches the model's image back to the size of `photo`, and limits it to `mask`. */
export async function decodeModelOutput(
  file: Buffer,
  photo: RawImage,
  mask: RawImage | null,
): Promise<RawImage> {
  const edited = await readRgbImage(
    sharp(file).resize(photo.width, photo.height, { fit: 'fill' }),
  ).catch((cause: unknown) => {
    throw new AppError(
      'model_output_invalid',
      `The edited image of ${file.length} bytes cannot be decoded.`,
      { cause },
    );
  });
  if (mask) restoreUnmaskedPixels(edited, photo, mask);
  return edited;
}
