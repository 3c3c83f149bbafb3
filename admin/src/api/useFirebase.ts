import type { Auth } from 'firebase/auth';
import type { Functions } from 'firebase/functions';
import { createContext, useContext } from 'react';

export interface FirebaseClient {
  auth: Auth;
  functions: Functions;
}

export const FirebaseContext = createContext<FirebaseClient | null>(null);

export function useFirebase(): FirebaseClient {
  const firebase = useContext(FirebaseContext);
  if (!firebase) throw new Error('useFirebase was called outside FirebaseContext.');
  return firebase;
}
