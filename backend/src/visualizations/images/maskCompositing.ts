import { AppError, buildMaskPath, type MaskShape, type MaskSize } from '@gablebid/domain';
import sharp from 'sharp';

import { openRawImage, readGrayImage, type RawImage } from './rawImage';

/** The blur radius of the soft edge, as a fraction of the photo's longer side. */
const FEATHER_SIGMA_FRACTION = 0.0005;
const MIN_FEATHER_SIGMA = 0.6;

/** A pixel is inside the mask when shapes cover at least half of it. */
const MIN_COVERAGE = 128;

function buildMaskSvg(shapes: readonly MaskShape[], size: MaskSize): string {
  const paths = shapes.map((shape) => {
    const { d, fill, stroke, strokeWidth } = buildMaskPath(shape, size);
    return `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}">
    <rect width="100%" height="100%" fill="black"/>
    <g stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</g>
  </svg>`;
}

/** Returns the opacity of an edit: 0 outside `shapes`, rising to 255 within a soft edge inside them. */
export async function rasterizeMask(
  shapes: readonly MaskShape[],
  { width, height }: MaskSize,
): Promise<RawImage> {
  const svg = Buffer.from(buildMaskSvg(shapes, { width, height }));
  const coverage = await sharp(svg).extractChannel('red').raw().toBuffer();
  const sigma = Math.max(MIN_FEATHER_SIGMA, Math.max(width, height) * FEATHER_SIGMA_FRACTION);
  const mask = await readGrayImage(
    openRawImage({ data: coverage, width, height, channels: 1 }).blur(sigma),
  );
  const opacities = mask.data;
  let markedPixelCount = 0;
  for (let index = 0; index < opacities.length; index += 1) {
    const isInside = (coverage[index] ?? 0) >= MIN_COVERAGE;
    const blurredCoverage = opacities[index] ?? 0;
    // Squaring moves the blur's ramp from across the boundary to its inner side.
    opacities[index] = isInside ? (blurredCoverage * blurredCoverage) / 255 : 0;
    if (isInside) markedPixelCount += 1;
  }
  if (markedPixelCount === 0)
    throw new AppError('mask_empty', `${shapes.length} shapes cover no pixel.`);
  return mask;
}

/** Blends `photo` into `edited` in place, so that pixels where `mask` is 0 equal the photo's. */
export function restoreUnmaskedPixels(edited: RawImage, photo: RawImage, mask: RawImage): void {
  const [editedData, photoData, opacities] = [edited.data, photo.data, mask.data];
  for (let index = 0; index < opacities.length; index += 1) {
    const opacity = opacities[index] ?? 0;
    if (opacity === 255) continue;
    for (let offset = index * 3; offset < index * 3 + 3; offset += 1) {
      const original = photoData[offset] ?? 0;
      editedData[offset] =
        opacity === 0
          ? original
          : Math.round(original + (((editedData[offset] ?? 0) - original) * opacity) / 255);
    }
  }
}
