import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// The package exports this function to React Native but publishes only its browser types.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
