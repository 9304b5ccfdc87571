import { useWindowDimensions } from 'react-native';

import { SIZE } from '../constants/theme';

/** Tells whether the window is as short as a phone in landscape. */
export function useIsShortLayout() {
  return useWindowDimensions().height < SIZE.tallLayoutMinHeight;
}
