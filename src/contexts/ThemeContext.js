import { createContext, useContext } from 'react';

import { createColors } from '../constants/theme';

export const ThemeContext = createContext(createColors('slate', 'blue'));

const styleCache = new WeakMap();

/** Returns the colour tokens of the current appearance and accent. */
export function useColors() {
  return useContext(ThemeContext);
}

function getStyles(createStyles, colors) {
  if (styleCache.get(createStyles)?.colors !== colors) {
    styleCache.set(createStyles, { colors, styles: createStyles(colors) });
  }
  return styleCache.get(createStyles).styles;
}

/** Returns `createStyles(colors)`, computed once for each theme and shared by all instances. */
export function useStyles(createStyles) {
  return getStyles(createStyles, useColors());
}
