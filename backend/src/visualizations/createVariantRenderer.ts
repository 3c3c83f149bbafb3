import { findPaintHex, PAINT_FINISHES, type MaskShape, type Visualization } from '@gablebid/domain';
import { memoize, once } from 'es-toolkit';

import type { Adapters } from '../context';
import { buildEditPrompt } from './buildEditPrompt';
import { rasterizeMask } from './images/maskCompositing';
import { measureShading } from './images/measureShading';
import { decodeModelOutput, encodeModelInput } from './images/modelImages';
import { decodePhoto, type RawImage } from './images/rawImage';
import { recolorArea } from './images/recolor';

export interface VariantSource {
  photoKey: string;
  maskShapes: MaskShape[] | null;
}

export type VariantRenderer = (variant: Visualization, signal: AbortSignal) => Promise<RawImage>;

/** Prepares the photo and its mask once for all variants of a request. */
export async function createVariantRenderer(
  { objectStore, imageEditor }: Adapters,
  { photoKey, maskShapes }: VariantSource,
): Promise<VariantRenderer> {
  const photo = await decodePhoto(await objectStore.getObject(photoKey));
  const mask = maskShapes && (await rasterizeMask(maskShapes, photo));
  const getShading = memoize((area: RawImage) => measureShading(photo, area));
  const getModelInput = once(() => encodeModelInput(photo, mask));

  return async (variant, signal) => {
    const hex = findPaintHex(variant);
    if (mask && hex) {
      const sheen = PAINT_FINISHES.find(({ name }) => name === variant.finish)?.sheen ?? 0;
      return recolorArea(await getShading(mask), { hex, sheen });
    }
    const file = await imageEditor.editImage({
      ...(await getModelInput()),
      prompt: buildEditPrompt(variant),
      signal,
    });
    return decodeModelOutput(file, photo, mask);
  };
}
