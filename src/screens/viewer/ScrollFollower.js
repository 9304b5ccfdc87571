import { useEffect, useMemo } from 'react';
import { useAnimatedReaction, useFrameCallback } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useStableCallback } from '../../hooks/useStableCallback';
import { findTopPage } from '../../lib/viewer/viewTransform';

// At speed 4 a page of 1,300 units passes in about a minute.
const PAGE_UNITS_PER_SECOND_PER_SPEED = 5;
// The frame after a pause, such as a spell in the background, must not jump.
const MAX_FRAME_MS = 100;

function useAutoScroll(values, pointsPerSecond, onEnd) {
  const reportEnd = useStableCallback(onEnd);
  const { setActive } = useFrameCallback(({ timeSincePreviousFrame }) => {
    const { bounds, viewport } = values.limits.get();
    const { zoom, y } = values.read();
    const endY = viewport.height - bounds.bottom * zoom;
    if (y <= endY) {
      scheduleOnRN(reportEnd);
      return;
    }
    const seconds = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_MS) / 1000;
    values.y.set(Math.max(endY, y - pointsPerSecond * zoom * seconds));
  }, false);

  const isActive = pointsPerSecond > 0;
  useEffect(() => setActive(isActive), [isActive, setActive]);
}

/**
 * Runs a continuous scroll on the UI thread. It calls `onScrollToPage({ pageIndex, y })` when
 * another of `slices` reaches the top, and scrolls by itself while `autoScrollSpeed` is above 0.
 */
export function ScrollFollower({
  values,
  slices,
  autoScrollSpeed,
  onScrollToPage,
  onAutoScrollEnd,
}) {
  const [{ pageIndex: currentPageIndex, scale }] = slices;
  const reportTopPage = useStableCallback(onScrollToPage);
  const pageTops = useMemo(
    () =>
      slices
        .filter((slice) => slice.isVisible)
        .map(({ pageIndex, y }) => ({ pageIndex, y }))
        .sort((first, second) => first.pageIndex - second.pageIndex),
    [slices],
  );

  const { zoom, y } = values;
  useAnimatedReaction(
    () => findTopPage(pageTops, { zoom: zoom.get(), y: y.get() }),
    (pageTop) => {
      if (pageTop.pageIndex !== currentPageIndex) scheduleOnRN(reportTopPage, pageTop);
    },
  );

  useAutoScroll(values, autoScrollSpeed * PAGE_UNITS_PER_SECOND_PER_SPEED * scale, onAutoScrollEnd);
  return null;
}
