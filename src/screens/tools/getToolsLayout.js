const TABLET_MIN_SIDE = 700;
const SHORT_PHONE_MAX_HEIGHT = 740;

/**
 * Arranges the Tools screen for a window. `isShort` puts a tool's options beside its card, and
 * `scale` sizes the note and the tempo.
 */
export function getToolsLayout({ width, height }) {
  const isLandscape = width > height;
  if (Math.min(width, height) >= TABLET_MIN_SIDE) {
    return { showsBothTools: isLandscape, isShort: false, scale: isLandscape ? 1.25 : 1.8 };
  }
  const isSmall = isLandscape || height <= SHORT_PHONE_MAX_HEIGHT;
  return { showsBothTools: false, isShort: isLandscape, scale: isSmall ? 0.75 : 1 };
}
