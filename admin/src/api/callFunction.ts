import {
  AppError,
  getCallableErrorCode,
  type CallableName,
  type CallableOutput,
  type CallableRequestData,
} from '@gablebid/domain';
import { httpsCallable, type Functions } from 'firebase/functions';

/** Calls a Cloud Function by its contract. Rejects with an AppError. */
export async function callFunction<Name extends CallableName>(
  functions: Functions,
  name: Name,
  input: CallableRequestData<Name>,
): Promise<CallableOutput<Name>> {
  const callable = httpsCallable<typeof input, CallableOutput<Name>>(functions, name);
  const { data } = await callable(input).catch((cause: unknown) => {
    throw new AppError(getCallableErrorCode(cause), `${name} failed.`, { cause });
  });
  return data;
}
