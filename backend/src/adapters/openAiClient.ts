import { AppError, type ErrorCode } from '@gablebid/domain';
import OpenAI from 'openai';

import { requireSetting, type Settings } from '../settings';

/** Reads `<prefix>_BASE_URL`, `<prefix>_NAME` and `<prefix>_API_KEY`. */
export function createOpenAiClient(
  settings: Settings,
  prefix: 'LANGUAGE_MODEL' | 'TRANSCRIBER' | 'IMAGE_EDITOR',
  errorCode: ErrorCode,
): { client: OpenAI; model: string } {
  // With an empty baseURL the client would send customer data to its vendor's host.
  const baseURL = requireSetting(settings, `${prefix}_BASE_URL`, errorCode);
  const model = requireSetting(settings, `${prefix}_NAME`, errorCode);
  // The client requires a key, although self-hosted servers may not.
  const apiKey = settings[`${prefix}_API_KEY`] || 'none';
  return { client: new OpenAI({ baseURL, apiKey }), model };
}

export function throwModelUnavailable(cause: unknown): never {
  const reason =
    cause instanceof OpenAI.APIError && cause.status
      ? `HTTP ${cause.status}`
      : 'no complete response';
  throw new AppError('model_unavailable', `The model server returned ${reason}.`, { cause });
}
