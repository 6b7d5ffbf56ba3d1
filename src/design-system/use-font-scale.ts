import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from './tokens';

/** The factor by which the phone's text size setting scales body text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
