import { reverseGeocodeAsync } from 'expo-location';

export interface CaptureServices {
  geocoder: { findAddress(latitude: number, longitude: number): Promise<string | null> };
}

export const deviceCaptureServices: CaptureServices = {
  geocoder: {
    async findAddress(latitude, longitude) {
      const [address] = await reverseGeocodeAsync({ latitude, longitude });
      return address?.formattedAddress ?? null;
    },
  },
};
