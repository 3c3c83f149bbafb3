import {
  AppError,
  getCallableErrorCode,
  type CallableName,
  type CallableOutput,
  type CallableRequestData,
} from '@gablebid/domain';
import { httpsCallable, type Functions } from 'firebase/functions';

// Longer than the longest function timeout, so that the server's answer always arrives first.
const CALL_TIMEOUT_MS = 310_000;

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
    throw new AppError(getCallableErrorCode(cause), `${name} failed: ${String(cause)}`, { cause });
  }
}
