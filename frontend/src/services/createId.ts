import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

export function createId(): string {
  // Hermes has no crypto.getRandomValues.
  return v4({ random: getRandomBytes(16) });
}
