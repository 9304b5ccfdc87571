const TABLET_MIN_SIDE = 700;
const SHORT_PHONE_MAX_HEIGHT = 740;

/**
 * Arranges the Tools screen for a window. `isPaneSplit` puts a tool's options beside its card, and
 * `scale` sizes the note and the tempo.
 */
export function getToolsLayout({ width, height }) {
  const isLandscape = width > height;
  if (Math.min(width, height) >= TABLET_MIN_SIDE) {
    return {
      showsBothTools: true,
      stacksTools: !isLandscape,
      isPaneSplit: !isLandscape,
      scale: 1.25,
    };
  }
  const portraitScale = height <= SHORT_PHONE_MAX_HEIGHT ? 0.75 : 1;
  return {
    showsBothTools: false,
    stacksTools: false,
    isPaneSplit: isLandscape,
    scale: isLandscape ? 0.6 : portraitScale,
  };
}
