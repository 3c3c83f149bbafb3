import { AppError, type Member } from '@gablebid/domain';

import type { UserContext } from '../context';

interface Account extends Pick<Member, 'userId' | 'email' | 'minAuthTime'> {
  isEmailVerified: boolean;
}

/** Reads the caller from Auth, because the address in an ID token can be an hour old. */
export async function readAccount({ auth, token }: UserContext): Promise<Account> {
  const { uid, email, emailVerified, tokensValidAfterTime } = await auth.getUser(token.uid);
  if (!email) throw new AppError('unauthenticated', `uid ${uid} has no email address.`);
  return {
    userId: uid,
    email,
    isEmailVerified: emailVerified,
    minAuthTime: tokensValidAfterTime ? Date.parse(tokensValidAfterTime) / 1000 : 0,
  };
}
