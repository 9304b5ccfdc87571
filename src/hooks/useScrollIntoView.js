import { useEffect, useEffectEvent, useRef, useState } from 'react';

/**
 * Keeps the span from `top` to `bottom` inside a list, by the shortest scroll, and returns the
 * list's props. It does nothing while `top` is null. A new `trigger` reveals the span again, after
 * the user has scrolled away from it.
 */
export function useScrollIntoView({ top, bottom, trigger, isAnimated = false }) {
  const listRef = useRef(null);
  const offsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);

  const revealSpan = useEffectEvent(() => {
    if (top === null || viewportHeight === 0) return;
    const offset = Math.max(0, Math.min(top, Math.max(offsetRef.current, bottom - viewportHeight)));
    if (offset !== offsetRef.current)
      listRef.current.scrollToOffset({ offset, animated: isAnimated });
  });

  useEffect(() => revealSpan(), [top, bottom, viewportHeight, trigger]);

  return {
    ref: listRef,
    keyboardShouldPersistTaps: 'always',
    scrollEventThrottle: 16,
    onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
    onScroll({ nativeEvent }) {
      offsetRef.current = nativeEvent.contentOffset.y;
    },
  };
}
