import { useWindowDimensions } from 'react-native';

import { SIZE } from '../constants/theme';

/** Tells whether the window is wide enough for two panes. */
export function useIsWideLayout() {
  return useWindowDimensions().width >= SIZE.twoPaneMinWidth;
}
