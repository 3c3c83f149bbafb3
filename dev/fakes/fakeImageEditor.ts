import type { ImageEditor } from '@gablebid/backend/src/adapters/imageEditor';
import type { Settings } from '@gablebid/backend/src/settings';
import sharp from 'sharp';

export function createFakeImageEditor(_settings: Settings): ImageEditor {
  return { editImage: ({ png, prompt }) => sharp(png).modulate({ hue: prompt.length }).toBuffer() };
}
