import { lab65 } from 'culori';

import { openRawImage, readGrayImage, type RawImage } from './rawImage';

/** A prime, so that the sample's stride does not follow a repeating pattern such as siding. */
const SAMPLE_SIZE = 2003;

/** The 10th, 50th and 90th percentiles of L* in a marked area. */
export interface LightnessRange {
  low: number;
  median: number;
  high: number;
}

export interface MarkedPixels {
  photo: RawImage;
  mask: RawImage;
  grayLevels: Buffer;
}

/** The light and texture of a marked area, which every paint color shares. */
export interface Shading extends MarkedPixels {
  /** One row of pixels drawn evenly from the marked area. */
  sample: MarkedPixels;
  lightnessRange: LightnessRange;
}

export function convertToLightness(grayLevel: number): number {
  const value = grayLevel / 255;
  return lab65({ mode: 'rgb', r: value, g: value, b: value }).l;
}

function listSampleIndices(opacities: Buffer): number[] {
  let markedCount = 0;
  for (let index = 0; index < opacities.length; index += 1) if (opacities[index]) markedCount += 1;
  const indices: number[] = [];
  let visitedCount = 0;
  for (let index = 0; index < opacities.length; index += 1) {
    if (!opacities[index]) continue;
    if (indices.length * markedCount <= visitedCount * SAMPLE_SIZE) indices.push(index);
    visitedCount += 1;
  }
  return indices;
}

function pickPixels({ data, channels }: RawImage, indices: readonly number[]): RawImage {
  const pixels = indices.map((index) => data.subarray(index * channels, (index + 1) * channels));
  return { data: Buffer.concat(pixels), width: indices.length, height: 1, channels };
}

export async function measureShading(photo: RawImage, mask: RawImage): Promise<Shading> {
  const grayImage = await readGrayImage(openRawImage(photo));
  const indices = listSampleIndices(mask.data);
  const sample = {
    photo: pickPixels(photo, indices),
    mask: pickPixels(mask, indices),
    grayLevels: pickPixels(grayImage, indices).data,
  };
  const sortedLevels = Uint8Array.from(sample.grayLevels).sort();
  const getQuantile = (fraction: number): number =>
    convertToLightness(sortedLevels[Math.floor(sortedLevels.length * fraction)] ?? 0);
  const lightnessRange = {
    low: getQuantile(0.1),
    median: getQuantile(0.5),
    high: getQuantile(0.9),
  };
  return { photo, mask, grayLevels: grayImage.data, sample, lightnessRange };
}
