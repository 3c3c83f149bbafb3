import { AppError, buildMaskPath, type MaskShape, type MaskSize } from '@gablebid/domain';
import { clamp } from 'es-toolkit';
import sharp from 'sharp';

import { openRawImage, readGrayImage, type RawImage } from './rawImage';

/** The blur radius of the soft edge, as a fraction of the photo's longer side. */
const FEATHER_SIGMA_FRACTION = 0.0005;
const MIN_FEATHER_SIGMA = 0.6;

/** A narrow area such as trim gets a narrower edge, so that most of it stays fully covered. */
const MAX_SIGMA_PER_THICKNESS = 1 / 20;
const SHARP_MIN_SIGMA = 0.3;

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

/** Counts the pixels inside the mask, and the pixel edges between its inside and outside. */
function measureCoverage(coverage: Buffer, width: number): { area: number; perimeter: number } {
  let [area, perimeter] = [0, 0];
  for (let index = 0; index < coverage.length; index += 1) {
    if (!coverage[index]) continue;
    area += 1;
    // Every left or top edge has a matching right or bottom edge.
    if (!coverage[index - 1]) perimeter += 2;
    if (!coverage[index - width]) perimeter += 2;
  }
  return { area, perimeter };
}

/** Returns the opacity of an edit: 0 outside `shapes`, rising to 255 within a soft edge inside them. */
export async function rasterizeMask(
  shapes: readonly MaskShape[],
  { width, height }: MaskSize,
): Promise<RawImage> {
  const svg = Buffer.from(buildMaskSvg(shapes, { width, height }));
  const coverage = await sharp(svg)
    .threshold(MIN_COVERAGE, { grayscale: false })
    .extractChannel('red')
    .raw()
    .toBuffer();
  const { area, perimeter } = measureCoverage(coverage, width);
  if (area === 0) throw new AppError('mask_empty', `${shapes.length} shapes cover no pixel.`);

  const photoSigma = Math.max(MIN_FEATHER_SIGMA, Math.max(width, height) * FEATHER_SIGMA_FRACTION);
  const meanThickness = (2 * area) / perimeter;
  const sigma = clamp(meanThickness * MAX_SIGMA_PER_THICKNESS, SHARP_MIN_SIGMA, photoSigma);
  const mask = await readGrayImage(
    openRawImage({ data: coverage, width, height, channels: 1 }).blur(sigma),
  );
  const opacities = mask.data;
  for (let index = 0; index < opacities.length; index += 1) {
    const blurredCoverage = coverage[index] ? (opacities[index] ?? 0) : 0;
    // Squaring moves the blur's ramp from across the boundary to its inner side.
    opacities[index] = (blurredCoverage * blurredCoverage) / 255;
  }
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
