import { onAuthStateChanged, type User } from 'firebase/auth';
import { useEffect, useState } from 'react';

import { useFirebase } from '../api/useFirebase';

/** Undefined until the stored session is restored, then null when signed out. */
export function useUser(): User | null | undefined {
  const { auth } = useFirebase();
  const [user, setUser] = useState<User | null>();
  useEffect(() => onAuthStateChanged(auth, setUser), [auth]);
  return user;
}
