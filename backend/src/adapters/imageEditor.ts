import { AppError } from '@gablebid/domain';
import { toFile } from 'openai';
import sharp from 'sharp';
import { z } from 'zod';

import type { Settings } from '../settings';
import { sendModelRequest, type ModelService } from './openAiClient';

export interface ImageEditInput {
  png: Buffer;
  /** Opaque, and white where the image may change. Null allows changes anywhere. */
  maskPng: Buffer | null;
  /** The size of both images and of the result, in multiples of 64. */
  width: number;
  height: number;
}

export interface ImageEditRequest extends ImageEditInput {
  prompt: string;
  signal: AbortSignal;
}

export interface ImageEditor {
  /** Resolves with an encoded image, or rejects with an AppError. */
  editImage(request: ImageEditRequest): Promise<Buffer>;
}

const SERVICE: ModelService = {
  settingPrefix: 'IMAGE_EDITOR',
  notConfiguredErrorCode: 'image_editor_not_configured',
  rejectedErrorCode: 'model_unavailable',
};

const maskSettingsSchema = z.object({
  IMAGE_EDITOR_MASK_FIELD: z.enum(['', 'mask', 'mask_image']).optional(),
  IMAGE_EDITOR_MASK_CONVENTION: z.enum(['', 'white', 'transparent']).optional(),
});

const responseSchema = z.object({
  data: z.tuple([z.object({ b64_json: z.string().min(4) })], z.unknown()),
});

async function convertWhiteToTransparent(maskPng: Buffer): Promise<Buffer> {
  const alphaChannel = await sharp(maskPng).negate().toColourspace('b-w').toBuffer();
  return sharp(maskPng).joinChannel(alphaChannel).png().toBuffer();
}

async function buildMaskFields(settings: Settings, maskPng: Buffer): Promise<Record<string, File>> {
  const { data, error } = maskSettingsSchema.safeParse(settings);
  if (error) throw new AppError('image_editor_not_configured', z.prettifyError(error));
  const png =
    data.IMAGE_EDITOR_MASK_CONVENTION === 'transparent'
      ? await convertWhiteToTransparent(maskPng)
      : maskPng;
  return {
    [data.IMAGE_EDITOR_MASK_FIELD || 'mask']: await toFile(png, 'mask.png', { type: 'image/png' }),
  };
}

export function createOpenAiImageEditor(settings: Settings): ImageEditor {
  return {
    async editImage({ png, maskPng, width, height, prompt, signal }) {
      const image = await toFile(png, 'image.png', { type: 'image/png' });
      const maskFields = maskPng && (await buildMaskFields(settings, maskPng));
      const response = await sendModelRequest(settings, SERVICE, signal, (client, model) =>
        client.images.edit(
          {
            image,
            ...maskFields,
            model,
            prompt,
            n: 1,
            size: `${width}x${height}`,
            response_format: 'b64_json',
          },
          { signal },
        ),
      );
      const body = responseSchema.safeParse(response).data;
      if (!body) {
        throw new AppError('model_output_invalid', 'The response has no data[0].b64_json.');
      }
      return Buffer.from(body.data[0].b64_json, 'base64');
    },
  };
}
