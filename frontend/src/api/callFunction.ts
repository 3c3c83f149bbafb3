import {
  AppError,
  parseErrorCode,
  type CallableName,
  type CallableOutput,
  type CallableRequestData,
  type ErrorCode,
} from '@gablebid/domain';
import { FunctionsError, httpsCallable, type Functions } from 'firebase/functions';
import { z } from 'zod';

// Longer than the longest function timeout, so that the server's answer always arrives first.
const CALL_TIMEOUT_MS = 300_000;

// The SDK reports a request that got no response as `internal`.
const NETWORK_ERROR_CODES = [
  'functions/internal',
  'functions/unavailable',
  'functions/deadline-exceeded',
];

const errorDetailsSchema = z.object({ errorCode: z.string() });

function classifyError(error: unknown): ErrorCode {
  if (!(error instanceof FunctionsError)) return 'internal';
  const details = errorDetailsSchema.safeParse(error.details);
  if (details.success) return parseErrorCode(details.data.errorCode);
  return NETWORK_ERROR_CODES.includes(error.code) ? 'offline' : 'internal';
}

/** Calls a Cloud Function by its contract. Rejects with an AppError. */
export async function callFunction<Name extends CallableName>(
  functions: Functions,
  name: Name,
  data: CallableRequestData<Name>,
): Promise<CallableOutput<Name>> {
  try {
    const callable = httpsCallable<CallableRequestData<Name>, CallableOutput<Name>>(
      functions,
      name,
      { timeout: CALL_TIMEOUT_MS },
    );
    return (await callable(data)).data;
  } catch (cause) {
    throw new AppError(classifyError(cause), `${name} failed: ${String(cause)}`, { cause });
  }
}
