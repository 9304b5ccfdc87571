import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useStableCallback } from '../../hooks/useStableCallback';
import { getSwipeDirection } from '../../lib/viewer/turnInput';
import {
  clampTransform,
  getOffsetLimits,
  settlePinch,
  zoomTransform,
} from '../../lib/viewer/viewTransform';

// A hurried hand slides and lingers, and it must still count as a tap.
const MAX_TAP_DISTANCE = 16;
const MAX_TAP_DURATION_MS = 800;

function moveTo(values, transform) {
  'worklet';
  const { bounds, viewport } = values.limits.get();
  values.write(clampTransform(transform, bounds, viewport));
}

function dragBy(values, { changeX, changeY }) {
  'worklet';
  const { zoom, x, y } = values.read();
  moveTo(values, { zoom, x: x + changeX, y: y + changeY });
}

function startFling(values, { velocityX, velocityY }) {
  'worklet';
  const { bounds, viewport } = values.limits.get();
  const { minX, maxX, minY, maxY } = getOffsetLimits(values.zoom.get(), bounds, viewport);
  if (minX < maxX) values.x.set(withDecay({ velocity: velocityX, clamp: [minX, maxX] }));
  if (minY < maxY) values.y.set(withDecay({ velocity: velocityY, clamp: [minY, maxY] }));
}

/**
 * Returns the `gesture` of the page area, and its two-finger `zoomGestures`, which alone stay
 * enabled while `isAnnotating`. `onTap` gets the x of a tap as a fraction of the width.
 */
export function useStageGestures({ values, isAnnotating, onTap, onSwipe, onZoomEnd }) {
  const reportTap = useStableCallback(onTap);
  const reportSwipe = useStableCallback(onSwipe);
  const reportZoomEnd = useStableCallback(onZoomEnd);

  const zoomGestures = useMemo(
    () => [
      Gesture.Pinch()
        .withTestId('stage-pinch')
        .onChange(({ scaleChange, focalX, focalY }) => {
          moveTo(values, zoomTransform(values.read(), scaleChange, { x: focalX, y: focalY }));
        })
        .onEnd(({ focalX, focalY }) => {
          const transform = settlePinch(values.read(), { x: focalX, y: focalY });
          moveTo(values, transform);
          scheduleOnRN(reportZoomEnd, transform.zoom);
        }),
      Gesture.Pan()
        .minPointers(2)
        .averageTouches(true)
        .onChange((event) => dragBy(values, event)),
    ],
    [values, reportZoomEnd],
  );

  const gesture = useMemo(() => {
    const drag = Gesture.Pan()
      .withTestId('stage-drag')
      .enabled(!isAnnotating)
      .maxPointers(1)
      .minDistance(MAX_TAP_DISTANCE)
      .onChange((event) => {
        // iOS lets this pan go on under a second finger, which the two-finger pan already follows.
        if (event.numberOfPointers <= 1) dragBy(values, event);
      })
      .onEnd((event, isSuccessful) => {
        if (!isSuccessful) return;
        const direction = values.zoom.get() === 1 ? getSwipeDirection(event) : 0;
        if (direction === 0) startFling(values, event);
        else scheduleOnRN(reportSwipe, direction);
      });
    const tap = Gesture.Tap()
      .withTestId('stage-tap')
      .enabled(!isAnnotating)
      .maxDistance(MAX_TAP_DISTANCE)
      .maxDuration(MAX_TAP_DURATION_MS)
      .onEnd((event, isSuccessful) => {
        if (isSuccessful) scheduleOnRN(reportTap, event.x / values.limits.get().viewport.width);
      });
    return Gesture.Race(Gesture.Simultaneous(...zoomGestures, drag), tap);
  }, [values, zoomGestures, isAnnotating, reportTap, reportSwipe]);

  return { gesture, zoomGestures };
}
