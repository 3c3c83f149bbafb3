import { once } from 'node:events';

import { AppError } from '@gablebid/domain';
import OpenAI from 'openai';
import type { z } from 'zod';

import type { Settings } from '../settings';
import { buildCompletionParams, parseCompletion } from './languageModelProtocol';
import { createOpenAiClient, throwModelUnavailable } from './openAiClient';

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

/** Servers answer a context overflow or an oversized body with these. */
const REJECTED_REQUEST_STATUSES = [400, 413, 422];

/** A wrong API key, base URL or model name. */
const MISCONFIGURATION_STATUSES = [401, 403, 404];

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

function throwRequestError(cause: unknown): never {
  if (cause instanceof OpenAI.APIError) {
    const message = `The model server returned HTTP ${cause.status}.`;
    if (REJECTED_REQUEST_STATUSES.includes(cause.status)) {
      throw new AppError('model_request_rejected', message, { cause });
    }
    if (MISCONFIGURATION_STATUSES.includes(cause.status)) {
      throw new AppError('language_model_not_configured', message, { cause });
    }
  }
  return throwModelUnavailable(cause);
}

async function rejectOnAbort(signal: AbortSignal): Promise<never> {
  await once(signal, 'abort');
  throw signal.reason;
}

export function createOpenAiLanguageModel(settings: Settings): LanguageModel {
  return {
    async generateObject(request) {
      const { signal, maxRetryCount = 2 } = request;
      const { client, model } = createOpenAiClient(
        settings,
        'LANGUAGE_MODEL',
        'language_model_not_configured',
      );
      const completion = await Promise.race([
        client.chat.completions.create(buildCompletionParams(model, request), {
          signal,
          maxRetries: maxRetryCount,
        }),
        // The client ignores `signal` while it waits out a Retry-After header.
        rejectOnAbort(signal),
      ]).catch(throwRequestError);
      return parseCompletion(completion, request);
    },
  };
}
