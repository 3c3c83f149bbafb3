import { compact } from 'es-toolkit';
import { reverseGeocodeAsync } from 'expo-location';

export interface Geocoder {
  /** Rejects without a connection. */
  findAddress(latitude: number, longitude: number): Promise<string | null>;
}

export const deviceGeocoder: Geocoder = {
  async findAddress(latitude, longitude) {
    const [address] = await reverseGeocodeAsync({ latitude, longitude });
    if (!address) return null;
    // Only Android supplies formattedAddress.
    const { formattedAddress, streetNumber, street, name, city, region, postalCode } = address;
    const streetLine = compact([streetNumber, street]).join(' ') || name;
    const regionLine = compact([region, postalCode]).join(' ');
    return formattedAddress || compact([streetLine, city, regionLine]).join(', ') || null;
  },
};
