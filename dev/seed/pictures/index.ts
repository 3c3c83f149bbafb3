import { readFile } from 'node:fs/promises';
import path from 'node:path';

import regions from './regions.json';

export type PictureName =
  | 'roofHouse'
  | 'roofDamage'
  | 'roofVent'
  | 'exteriorHouse'
  | 'exteriorDetail'
  | 'livingRoom'
  | 'bedroom'
  | 'kitchen'
  | 'fence';

/**
 * Surfaces by picture name. A surface is the union of its `outlines` minus its `holes`;
 * coordinates are fractions of the picture's width and height, from the top left.
 */
export const PICTURE_REGIONS = regions;

/** Reads a demo picture as a 1600×1200 JPEG. */
export function readPicture(name: PictureName): Promise<Buffer> {
  return readFile(path.join(__dirname, `${name}.jpg`));
}
