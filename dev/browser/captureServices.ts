import type { CaptureServices } from '@/services/capture/captureServices';

export const browserCaptureServices: Partial<CaptureServices> = {
  geocoder: { findAddress: async () => null },
};
