import { useEffect, useEffectEvent, useRef, useState } from 'react';

/**
 * Keeps the span from `start` to `end` inside a scrolling view, by the shortest scroll along
 * `axis` ('x' or 'y'). It does nothing while `start` is null. Returns the view's props.
 * A new `trigger` reveals the span again, after the user has scrolled away from it.
 */
export function useScrollIntoView(axis, start, end, scrollToOffset, trigger) {
  const offsetRef = useRef(0);
  const [viewportLength, setViewportLength] = useState(0);

  const revealSpan = useEffectEvent(() => {
    if (start === null || viewportLength === 0) return;
    const offset = Math.max(0, Math.min(start, Math.max(offsetRef.current, end - viewportLength)));
    if (offset !== offsetRef.current) scrollToOffset(offset);
  });

  useEffect(() => revealSpan(), [start, end, viewportLength, trigger]);

  return {
    keyboardShouldPersistTaps: 'always',
    scrollEventThrottle: 16,
    onLayout({ nativeEvent: { layout } }) {
      setViewportLength(axis === 'x' ? layout.width : layout.height);
    },
    onScroll({ nativeEvent }) {
      offsetRef.current = nativeEvent.contentOffset[axis];
    },
  };
}
