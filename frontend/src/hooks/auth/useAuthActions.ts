import { AppError, getAuthErrorCode, type Credentials } from '@gablebid/domain';
import {
  createUserWithEmailAndPassword,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

import { callFunction } from '@/api/callFunction';
import { useServices } from '@/hooks/useServices';

/** Each action rejects with an AppError when the failure is an expected one. */
interface AuthActions {
  signIn: (credentials: Credentials) => Promise<unknown>;
  signUp: (credentials: Credentials) => Promise<unknown>;
  signInWithCode: (email: string, code: string) => Promise<{ isPasswordRemoved: boolean }>;
  /** Sets the password and signs in. */
  resetPassword: (credentials: Credentials, code: string) => Promise<void>;
  /** Proves the address of the signed-in user. */
  verifyEmail: (email: string, code: string) => Promise<void>;
  signOut: () => Promise<void>;
}

function rethrowAuthError(cause: unknown): never {
  const errorCode = getAuthErrorCode(cause);
  throw errorCode ? new AppError(errorCode, String(cause), { cause }) : cause;
}

export function useAuthActions(): AuthActions {
  const { auth, functions } = useServices().firebase;
  return {
    signIn: ({ email, password }) =>
      signInWithEmailAndPassword(auth, email, password).catch(rethrowAuthError),
    signUp: ({ email, password }) =>
      createUserWithEmailAndPassword(auth, email, password).catch(rethrowAuthError),
    async signInWithCode(email, code) {
      const { customToken, isPasswordRemoved } = await callFunction(functions, 'verifySignInCode', {
        email,
        code,
      });
      await signInWithCustomToken(auth, customToken).catch(rethrowAuthError);
      return { isPasswordRemoved };
    },
    async resetPassword(credentials, code) {
      const { customToken } = await callFunction(functions, 'resetPassword', {
        ...credentials,
        code,
      });
      // The reset revokes a running session too, and only a change of user opens a new one.
      await signOut(auth);
      await signInWithCustomToken(auth, customToken).catch(rethrowAuthError);
    },
    async verifyEmail(email, code) {
      await callFunction(functions, 'verifySignInCode', { email, code });
      await auth.currentUser?.reload().catch(rethrowAuthError);
    },
    signOut: () => signOut(auth),
  };
}
