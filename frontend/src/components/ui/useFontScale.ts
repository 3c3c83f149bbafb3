import { clamp } from 'es-toolkit';
import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from './AppText';

/** The factor by which the phone's text size enlarges `AppText`. Smaller text keeps the default layout. */
export function useFontScale(): number {
  return clamp(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
}
