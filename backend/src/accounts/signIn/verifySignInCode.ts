import { AppError, type CallableInput, type CallableOutput } from '@gablebid/domain';
import type { DecodedIdToken, UserRecord } from 'firebase-admin/auth';

import { consumeCode } from './codeRecord';
import { hasUnfinishedReset, resetCredentials } from './resetCredentials';
import type { BackendContext } from '../../context';

/** Consumes the code and returns the account of `email`, which is created if there is none. */
async function redeemCode(
  context: BackendContext,
  email: string,
  code: string,
): Promise<UserRecord> {
  await consumeCode(context, email, code);
  const { users } = await context.auth.getUsers([{ email }]);
  const user = users[0] ?? (await context.auth.createUser({ email, emailVerified: true }));
  if (user.disabled && !(await hasUnfinishedReset(context, user.uid))) {
    throw new AppError('account_disabled', `uid ${user.uid} is disabled.`);
  }
  return user;
}

/**
 * Anyone can register an address with a password without owning it. An unverified account therefore
 * keeps its credentials only when the code arrives from one of its own sessions.
 */
export async function verifySignInCode(
  context: BackendContext & { token?: DecodedIdToken },
  { email, code }: CallableInput<'verifySignInCode'>,
): Promise<CallableOutput<'verifySignInCode'>> {
  const { auth, token } = context;
  const { uid: userId, emailVerified, disabled } = await redeemCode(context, email, code);
  // `redeemCode` returns a disabled account only when its reset has to be repeated.
  const isPasswordRemoved = disabled || (!emailVerified && token?.uid !== userId);
  if (isPasswordRemoved) {
    await resetCredentials(context, { userId, email });
  } else if (!emailVerified) {
    // `email` is written too, so that a concurrent change of address is not marked as verified.
    await auth.updateUser(userId, { email, emailVerified: true });
  }
  return { customToken: await auth.createCustomToken(userId), isPasswordRemoved };
}

export async function resetPassword(
  context: BackendContext,
  { email, code, password }: CallableInput<'resetPassword'>,
): Promise<CallableOutput<'resetPassword'>> {
  const { uid: userId } = await redeemCode(context, email, code);
  await resetCredentials(context, { userId, email, password });
  return { customToken: await context.auth.createCustomToken(userId) };
}
