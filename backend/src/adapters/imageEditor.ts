import { AppError } from '@gablebid/domain';
import { toFile } from 'openai';

import type { Settings } from '../settings';
import { createOpenAiClient, throwModelUnavailable } from './openAiClient';

export interface ImageEditor {
  editImage(request: { png: Buffer; prompt: string; signal: AbortSignal }): Promise<Buffer>;
}

export function createOpenAiImageEditor(settings: Settings): ImageEditor {
  return {
    async editImage({ png, prompt, signal }) {
      const { client, model } = createOpenAiClient(
        settings,
        'IMAGE_EDITOR',
        'image_editor_not_configured',
      );
      const image = await toFile(png, 'image.png', { type: 'image/png' });
      const response = await client.images
        .edit({ image, model, prompt, n: 1, response_format: 'b64_json' }, { signal })
        .catch(throwModelUnavailable);
      const base64 = response.data?.[0]?.b64_json;
      if (!base64)
        throw new AppError('model_output_invalid', 'The response has no data[0].b64_json.');
      return Buffer.from(base64, 'base64');
    },
  };
}
