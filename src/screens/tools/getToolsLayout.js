const TABLET_MIN_SIDE = 700;
// At the standard text size. In a narrower window, the names of the tools need the icons' width.
const SELECTOR_ICON_MIN_WIDTH = 300;

function getPortraitPhoneScale(height) {
  if (height > 740) return 1;
  return height > 600 ? 0.75 : 0.65;
}

/**
 * Arranges the Tools screen for a window. `isShort` puts a tool's options beside its card, and
 * `scale` sizes the note and the tempo.
 */
export function getToolsLayout({ width, height, fontScale }) {
  const isLandscape = width > height;
  const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE;
  const tabletScale = isLandscape ? 1.25 : 1.8;
  const phoneScale = isLandscape ? 0.75 : getPortraitPhoneScale(height);
  return {
    showsBothTools: isTablet && isLandscape,
    isShort: !isTablet && isLandscape,
    hasSelectorIcons: width / fontScale >= SELECTOR_ICON_MIN_WIDTH,
    scale: isTablet ? tabletScale : phoneScale,
  };
}
