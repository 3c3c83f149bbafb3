import type { Capture } from '@gablebid/domain';

/** Width over height; that of a phone camera when the photo's size is unknown. */
export function getAspectRatio(photo: Capture | undefined): number {
  return photo?.width && photo.height ? photo.width / photo.height : 4 / 3;
}
