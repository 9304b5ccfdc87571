import { useEffectEvent, useLayoutEffect, useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useStableCallback } from '../../hooks/useStableCallback';
import { clampTransform } from '../../lib/viewer/viewTransform';

function createTransformValues(zoom, x, y, limits) {
  return {
    zoom,
    x,
    y,
    limits,
    read() {
      'worklet';
      return { zoom: zoom.get(), x: x.get(), y: y.get() };
    },
    write(transform) {
      'worklet';
      zoom.set(transform.zoom);
      x.set(transform.x);
      y.set(transform.y);
    },
  };
}

/**
 * Holds the zoom and scroll on the UI thread, and resets them on each move of the cursor.
 *
 * Returns `values`, the shared values with `read` and `write`; `settledZoom`, the zoom after the
 * last pinch; and `settleZoom`. `bottomInset` lets the page be dragged clear of a toolbar.
 */
export function useViewTransform({ scene, plan, position, cursor, bottomInset }) {
  const { mode, fit, viewport } = scene;
  const { top, bottom } = plan.bounds;
  const scrollBottom = plan.bounds.scrollBottom + bottomInset;
  const limits = useMemo(
    () => ({ bounds: { top, bottom, scrollBottom }, viewport }),
    [top, bottom, scrollBottom, viewport],
  );

  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const sharedLimits = useSharedValue(limits);
  const values = useMemo(
    () => createTransformValues(zoom, x, y, sharedLimits),
    [zoom, x, y, sharedLimits],
  );

  const viewKey = [cursor.moveCount, mode, fit, viewport.width, viewport.height].join();
  const [lastPinch, setLastPinch] = useState(null);
  const settleZoom = useStableCallback((value) => setLastPinch({ viewKey, zoom: value }));

  useLayoutEffect(() => {
    values.limits.set(limits);
    const transform = values.read();
    const clamped = clampTransform(transform, limits.bounds, limits.viewport);
    // A write would stop a fling, so it happens only when the content has shrunk from under it.
    if (clamped.y !== transform.y) values.write(clamped);
  }, [limits, values]);

  const resetTransform = useEffectEvent(() => {
    const maxOffset = Math.max(0, bottom - viewport.height - position.pageTop);
    values.write({
      zoom: 1,
      x: 0,
      y: -position.pageTop - Math.min(cursor.scrollOffset, maxOffset),
    });
  });
  useLayoutEffect(() => resetTransform(), [viewKey]);

  return { values, settleZoom, settledZoom: lastPinch?.viewKey === viewKey ? lastPinch.zoom : 1 };
}
