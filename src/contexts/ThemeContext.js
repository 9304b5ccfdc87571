import { createContext, useContext } from 'react';

import { createColors } from '../constants/theme';

export const ThemeContext = createContext(createColors('slate', 'blue'));

// In night mode the viewer and the screens under it use two themes at once.
const styleCachesByColors = new WeakMap();

/** Returns the colour tokens of the current appearance and accent. */
export function useColors() {
  return useContext(ThemeContext);
}

function getStyles(createStyles, colors) {
  if (!styleCachesByColors.has(colors)) styleCachesByColors.set(colors, new WeakMap());
  const styleCache = styleCachesByColors.get(colors);
  if (!styleCache.has(createStyles)) styleCache.set(createStyles, createStyles(colors));
  return styleCache.get(createStyles);
}

/** Returns `createStyles(colors)`, computed once for each theme and shared by all instances. */
export function useStyles(createStyles) {
  return getStyles(createStyles, useColors());
}
