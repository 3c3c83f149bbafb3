import { AppError } from '@gablebid/domain';
import type { z } from 'zod';

import type { Settings } from '../settings';
import { buildCompletionParams, parseCompletion } from './languageModelProtocol';
import { sendModelRequest, type ModelService } from './openAiClient';

export interface ModelImage {
  /** Sent as text before the image, so that the answer can cite it. */
  label: string;
  jpeg: Buffer;
}

export interface ModelRequest<Output> {
  /** Names the task and its response format, in snake case. */
  taskName: string;
  /** The system prompt. It never contains users' text. */
  instructions: string;
  /** Untrusted data, sent as JSON in the user message. */
  input: unknown;
  /** At most `readMaxImageCount(settings)` of them. */
  images?: ModelImage[];
  /** Closed objects, arrays, primitives, enums and nullable values only. Bounds are checked on the answer. */
  outputSchema: z.ZodType<Output>;
  signal: AbortSignal;
  maxRetryCount?: number;
}

export interface LanguageModel {
  /** Rejects with an AppError, at the latest when `request.signal` aborts. */
  generateObject<Output>(request: ModelRequest<Output>): Promise<Output>;
}

const DEFAULT_MAX_IMAGE_COUNT = 10;

const SERVICE: ModelService = {
  settingPrefix: 'LANGUAGE_MODEL',
  notConfiguredErrorCode: 'language_model_not_configured',
  rejectedErrorCode: 'model_request_rejected',
};

/** The number of images that the model accepts in one request; 0 for a text-only model. */
export function readMaxImageCount(settings: Settings): number {
  const text = settings.LANGUAGE_MODEL_MAX_IMAGE_COUNT?.trim();
  if (!text) return DEFAULT_MAX_IMAGE_COUNT;
  if (!/^\d+$/.test(text)) {
    throw new AppError(
      'language_model_not_configured',
      `Setting LANGUAGE_MODEL_MAX_IMAGE_COUNT is "${text}"; expected a non-negative integer.`,
    );
  }
  return Number(text);
}

export function createOpenAiLanguageModel(settings: Settings): LanguageModel {
  return {
    async generateObject(request) {
      const { signal, maxRetryCount = 2 } = request;
      const completion = await sendModelRequest(settings, SERVICE, signal, (client, model) =>
        client.chat.completions.create(buildCompletionParams(model, request), {
          signal,
          maxRetries: maxRetryCount,
        }),
      );
      return parseCompletion(completion, request);
    },
  };
}
