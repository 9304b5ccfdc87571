const TABLET_MIN_SIDE = 700;
// At the standard text size. In a narrower window, the names of the tools need the icons' width.
const SELECTOR_ICON_MIN_WIDTH = 300;
// Up to this height, the tuner's full card would push its reference row out of view.
const COMPACT_MAX_HEIGHT = 600;

function getPortraitPhoneScale(height) {
  if (height > 740) return 1;
  return height > COMPACT_MAX_HEIGHT ? 0.75 : 0.65;
}

/**
 * Arranges the Tools screen for a window. `isShort` puts a tool's options beside its card,
 * `isCompact` puts the tuner's readouts beside its note, and `scale` sizes the note and the tempo.
 */
export function getToolsLayout({ width, height, fontScale }) {
  const isLandscape = width > height;
  const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE;
  const tabletScale = isLandscape ? 1.25 : 1.8;
  const phoneScale = isLandscape ? 0.75 : getPortraitPhoneScale(height);
  return {
    showsBothTools: isTablet && isLandscape,
    isShort: !isTablet && isLandscape,
    isCompact: !isLandscape && height <= COMPACT_MAX_HEIGHT,
    hasSelectorIcons: width / fontScale >= SELECTOR_ICON_MIN_WIDTH,
    scale: isTablet ? tabletScale : phoneScale,
  };
}
