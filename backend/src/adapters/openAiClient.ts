import { once } from 'node:events';

import { AppError, type ErrorCode } from '@gablebid/domain';
import OpenAI from 'openai';

import { requireSetting, type Settings } from '../settings';

export interface ModelService {
  /** Of the settings `<prefix>_BASE_URL`, `<prefix>_NAME` and `<prefix>_API_KEY`. */
  settingPrefix: string;
  notConfiguredErrorCode: ErrorCode;
  rejectedErrorCode: ErrorCode;
}

/** A wrong API key, base URL or model name. */
const MISCONFIGURATION_STATUSES = [401, 403, 404];

/** Servers answer a context overflow or an oversized body with these. */
const REJECTED_REQUEST_STATUSES = [400, 413, 422];

function getStatusErrorCode(service: ModelService, status: number): ErrorCode {
  if (MISCONFIGURATION_STATUSES.includes(status)) return service.notConfiguredErrorCode;
  return REJECTED_REQUEST_STATUSES.includes(status)
    ? service.rejectedErrorCode
    : 'model_unavailable';
}

function convertRequestError(service: ModelService, cause: unknown): AppError {
  if (cause instanceof OpenAI.APIError && cause.status) {
    const message = `The model server returned HTTP ${cause.status}.`;
    return new AppError(getStatusErrorCode(service, cause.status), message, { cause });
  }
  return new AppError('model_unavailable', 'The model server returned no complete response.', {
    cause,
  });
}

async function rejectOnAbort(signal: AbortSignal): Promise<never> {
  await once(signal, 'abort');
  throw signal.reason;
}

/** Resolves with the unvalidated body, or rejects with an AppError, at the latest when `signal` aborts. */
export async function sendModelRequest(
  settings: Settings,
  service: ModelService,
  signal: AbortSignal,
  sendRequest: (client: OpenAI, model: string) => Promise<unknown>,
): Promise<unknown> {
  const { settingPrefix, notConfiguredErrorCode } = service;
  // With an empty baseURL the client would send customer data to its vendor's host.
  const baseURL = requireSetting(settings, `${settingPrefix}_BASE_URL`, notConfiguredErrorCode);
  const model = requireSetting(settings, `${settingPrefix}_NAME`, notConfiguredErrorCode);
  // The client requires a key, although self-hosted servers may not.
  const apiKey = settings[`${settingPrefix}_API_KEY`] || 'none';
  try {
    // The client ignores `signal` while it waits out a Retry-After header.
    return await Promise.race([
      sendRequest(new OpenAI({ baseURL, apiKey }), model),
      rejectOnAbort(signal),
    ]);
  } catch (cause) {
    throw convertRequestError(service, cause);
  }
}
