import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE } from '../../constants/theme';

export const HEADER_HEIGHT = SIZE.stageControl;
export const FOOTER_HEIGHT = SIZE.stageControl;
export const NOTICE_HEIGHT = 40;

const MIN_WIDE_WIDTH = 640;
const MIN_REGULAR_WIDTH = 360;
// Below this height, as on a phone in landscape, the set's footer hides with the other controls.
const MIN_HEIGHT_WITH_FOOTER = 500;

/**
 * Returns the `viewport` of the page area and its `margins`. They are the same for every song and
 * whatever controls show, because a new size would discard every pre-rendered page.
 *
 * The size comes from the window, so the first page waits for no layout pass. `onLayout` corrects
 * it where the app gets less than the window.
 */
export function useViewerFrame({ isSet, hasNotices }) {
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [measuredSize, setMeasuredSize] = useState(null);
  const { width, height } = measuredSize ?? windowSize;

  const hasFixedFooter = isSet && height >= MIN_HEIGHT_WITH_FOOTER;
  const isWide = width >= MIN_WIDE_WIDTH;
  // A narrow header has no room for a song's notice, so pages leave a row for it above the footer.
  const hasNoticeRow = hasNotices && !isWide;
  const margins = {
    marginLeft: insets.left,
    marginRight: insets.right,
    marginBottom: insets.bottom + (hasFixedFooter ? FOOTER_HEIGHT : 0),
  };
  const barsHeight = HEADER_HEIGHT + (hasNoticeRow ? NOTICE_HEIGHT : 0);
  const viewportWidth = Math.round(width - insets.left - insets.right);
  const viewportHeight = Math.round(height - insets.top - barsHeight - margins.marginBottom);
  const viewport = useMemo(
    () => ({ width: viewportWidth, height: viewportHeight }),
    [viewportWidth, viewportHeight],
  );

  function onLayout({ nativeEvent: { layout } }) {
    // A screen that is covered by another can report an empty layout.
    const isNew = layout.width !== width || layout.height !== height;
    if (isNew && layout.width > 0 && layout.height > 0) setMeasuredSize(layout);
  }

  return { viewport, margins, hasFixedFooter, hasNoticeRow, isWide, onLayout };
}

/** Tells whether the window is as narrow as the smallest phones, where captions must give way. */
export function useIsNarrowWindow() {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
