import type { DeviceServices } from '@/services/services';

/** Stand-ins for the native modules that Expo Go lacks. */
export const expoGoServices: Partial<DeviceServices> = {};
