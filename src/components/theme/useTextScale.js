import { useWindowDimensions } from 'react-native';

import { clamp } from '../../lib/numbers';
import { MAX_FONT_SCALE } from './ThemedText';

/** Returns the factor, at least 1, by which the system's text size enlarges the app's text. */
export function useTextScale() {
  return clamp(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
}
