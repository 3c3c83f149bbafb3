import { z } from 'zod';

import { parseErrorCode, type ErrorCode } from './errors';

const refusalSchema = z.object({ details: z.object({ errorCode: z.string() }) });

// The SDK reports a request that got no response as `internal`.
const networkErrorSchema = z.object({
  code: z.enum(['functions/internal', 'functions/unavailable', 'functions/deadline-exceeded']),
});

/** Maps an error of the Firebase Functions SDK to a key of `ERROR_MESSAGES`. */
export function getCallableErrorCode(error: unknown): ErrorCode {
  const refusal = refusalSchema.safeParse(error);
  if (refusal.success) return parseErrorCode(refusal.data.details.errorCode);
  return networkErrorSchema.safeParse(error).success ? 'offline' : 'internal';
}
