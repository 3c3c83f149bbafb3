import { buildMediaKey, type Visualization } from '@gablebid/domain';

import type { ObjectStore } from '../adapters/objectStore';
import { openRawImage, type RawImage } from './images/rawImage';

const THUMBNAIL_SIDE_PIXELS = 640;

/** Each attempt has its own keys, so that a superseded one cannot overwrite or delete a result. */
export function buildVariantKeys(variant: Visualization): {
  resultKey: string;
  thumbnailKey: string;
} {
  const buildKey = (name: string): string =>
    buildMediaKey('visualizations', variant, `${name}-${variant.attemptNumber}.jpg`);
  return { resultKey: buildKey('result'), thumbnailKey: buildKey('thumbnail') };
}

export async function storeVariantImages(
  objectStore: ObjectStore,
  variant: Visualization,
  image: RawImage,
): Promise<void> {
  const { resultKey, thumbnailKey } = buildVariantKeys(variant);
  const [result, thumbnail] = await Promise.all([
    // Optimized Huffman tables would buffer the whole image a second time.
    openRawImage(image).jpeg({ quality: 88, optimiseCoding: false }).toBuffer(),
    openRawImage(image)
      .resize(THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .jpeg()
      .toBuffer(),
  ]);
  // Sequential, so that no upload is still running when a failure is cleaned up.
  await objectStore.putObject(resultKey, result, 'image/jpeg');
  await objectStore.putObject(thumbnailKey, thumbnail, 'image/jpeg');
}
