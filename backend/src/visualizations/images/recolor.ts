import { clampRgb, lab65, rgb, type Lab65 } from 'culori';
import { clamp, medianBy, range } from 'es-toolkit';

import { restoreUnmaskedPixels } from './maskCompositing';
import {
  convertToLightness,
  type LightnessRange,
  type MarkedPixels,
  type Shading,
} from './measureShading';
import type { RawImage } from './rawImage';

const GRAY_LEVEL_COUNT = 256;

const CALIBRATION_ROUND_COUNT = 2;

/** L* + 16 is proportional to the cube root of luminance, so light scales it, a* and b* alike. */
const LIGHTNESS_OFFSET = 16;

/** Dark paint still reflects the sky, so it keeps more texture than its reflectance predicts. */
const MIN_CONTRAST_GAIN = 0.55;

/** More would amplify the sensor noise and JPEG blocks of a dark surface. */
const MAX_CONTRAST_GAIN = 2.5;

/** Paint hides wood grain and mottling, so shadows are not amplified beyond this depth in L*. */
const MAX_AMPLIFIED_SHADOW_DEPTH = 24;

/** The lightness that highlights can add to matte paint; gloss doubles it. */
const MATTE_HIGHLIGHT_LIMIT = 20;

/** The share of the range up to white that highlights may use before sRGB clips their hue. */
const USABLE_HEADROOM_FRACTION = 0.6;

export interface Paint {
  hex: string;
  /** From 0 for matte to 1 for gloss. */
  sheen: number;
}

/** Approaches `limit` without clipping, so that the brightest and darkest parts keep their texture. */
function compressSoftly(value: number, limit: number): number {
  return limit > 0 ? (value * limit) / Math.hypot(value, limit) : 0;
}

/** The paint's lightness where the old surface has `lightness`. The median maps to `target`. */
function mapLightness(
  lightness: number,
  { low, median, high }: LightnessRange,
  target: Lab65,
  sheen: number,
): number {
  const reflectanceRatio = (target.l + LIGHTNESS_OFFSET) / (median + LIGHTNESS_OFFSET);
  const gain = clamp(reflectanceRatio, MIN_CONTRAST_GAIN, MAX_CONTRAST_GAIN);
  if (lightness <= median) {
    const shadowGain = Math.min(gain, Math.max(1, MAX_AMPLIFIED_SHADOW_DEPTH / (median - low)));
    return target.l + compressSoftly((lightness - median) * shadowGain, target.l);
  }
  const limit = Math.min((100 - target.l) * USABLE_HEADROOM_FRACTION, MATTE_HIGHLIGHT_LIMIT);
  const highlightGain = Math.min(gain, limit / Math.max(1, high - median));
  return target.l + compressSoftly((lightness - median) * highlightGain, limit) * (1 + sheen);
}

/** The sRGB bytes of the paint for each gray level, which saves a Lab conversion per pixel. */
function buildLookupTable(
  target: Lab65,
  sheen: number,
  lightnessRange: LightnessRange,
): Uint8Array {
  return Uint8Array.from(
    range(GRAY_LEVEL_COUNT).flatMap((level) => {
      const l = mapLightness(convertToLightness(level), lightnessRange, target, sheen);
      const chromaScale = Math.min(1, (l + LIGHTNESS_OFFSET) / (target.l + LIGHTNESS_OFFSET));
      const { r, g, b } = clampRgb(
        rgb({ mode: 'lab65', l, a: target.a * chromaScale, b: target.b * chromaScale }),
      );
      return [r, g, b].map((value) => Math.round(value * 255));
    }),
  );
}

function paintPixels({ photo, mask, grayLevels }: MarkedPixels, lookupTable: Uint8Array): RawImage {
  const data = Buffer.alloc(photo.data.length);
  for (let index = 0; index < grayLevels.length; index += 1) {
    const tableOffset = (grayLevels[index] ?? 0) * 3;
    data[index * 3] = lookupTable[tableOffset] ?? 0;
    data[index * 3 + 1] = lookupTable[tableOffset + 1] ?? 0;
    data[index * 3 + 2] = lookupTable[tableOffset + 2] ?? 0;
  }
  const result = { ...photo, data };
  restoreUnmaskedPixels(result, photo, mask);
  return result;
}

function measureMedianColor({ data }: RawImage): Lab65 {
  const colors = range(0, data.length, 3).map((offset) =>
    lab65({
      mode: 'rgb',
      r: data.readUInt8(offset) / 255,
      g: data.readUInt8(offset + 1) / 255,
      b: data.readUInt8(offset + 2) / 255,
    }),
  );
  const getMedian = (channel: 'l' | 'a' | 'b'): number =>
    medianBy(colors, (color) => color[channel]);
  return { mode: 'lab65', l: getMedian('l'), a: getMedian('a'), b: getMedian('b') };
}

/** Repaints the marked area so that its median is the paint's color, keeping shadows and texture. */
export function recolorArea(shading: Shading, { hex, sheen }: Paint): RawImage {
  const swatch = lab65(hex);
  if (!swatch) throw new Error(`hex ${hex} is not a color.`);
  const target = { ...swatch };
  // The soft edge mixes in the old color, which shifts the median of a narrow area such as trim.
  for (let round = 0; round < CALIBRATION_ROUND_COUNT; round += 1) {
    const median = measureMedianColor(
      paintPixels(shading.sample, buildLookupTable(target, sheen, shading.lightnessRange)),
    );
    target.l = Math.max(0, target.l + swatch.l - median.l);
    target.a += swatch.a - median.a;
    target.b += swatch.b - median.b;
  }
  return paintPixels(shading, buildLookupTable(target, sheen, shading.lightnessRange));
}
