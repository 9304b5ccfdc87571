import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { PAGE_WIDTH } from '../../../constants/pageColors';
import { DEFAULT_PRESSURE } from '../../../lib/annotations/strokeShapes';
import { clamp } from '../../../lib/numbers';
import { mapViewToComposed } from '../../../lib/pages/viewPositions';
import { ScreenScaleLayer } from './ScreenScaleLayer';

const TAP_MAX_DISTANCE = 8;
const TAP_MAX_DURATION_MS = 2000;

function readPointer(event, view) {
  'worklet';
  const { x, y } = mapViewToComposed(view, event);
  const pressure = event.stylusData?.pressure;
  return {
    x: clamp(x, 0, PAGE_WIDTH),
    y: clamp(y, view.top, view.top + view.height),
    pressure: pressure > 0 ? Math.min(1, pressure) : DEFAULT_PRESSURE,
  };
}

/**
 * Takes one finger or a stylus over a page view, and leaves two fingers to `simultaneousGestures`.
 *
 * The handlers are worklets, and their pointers are `{ x, y, pressure }` in composed page units. A
 * drag calls `onDragStart(pointer)`, `onDragMove(pointer)`, and then `onDragEnd(isCompleted)`, where
 * `isCompleted` is false if a second finger interrupted it. A touch that ends without moving
 * `minDistance` points calls `onTap(pointer)`. `children` lie over it, laid out in screen points.
 */
export function PointerSurface({
  view,
  simultaneousGestures,
  isStylusOnly = false,
  minDistance = TAP_MAX_DISTANCE,
  onDragStart,
  onDragMove,
  onDragEnd,
  onTap,
  children,
}) {
  const startPointer = useSharedValue(null);
  const isMultiTouch = useSharedValue(false);

  function isAccepted(event) {
    'worklet';
    // A palm that lands beside a stylus is a second touch, and must not cost the stroke.
    return event.pointerType === PointerType.STYLUS || (!isStylusOnly && !isMultiTouch.get());
  }

  const pan = Gesture.Pan()
    .withTestId('markup-drag')
    .minDistance(minDistance)
    .maxPointers(1)
    .simultaneousWithExternalGesture(...simultaneousGestures)
    // iOS ignores a touch beyond maxPointers and lets the pan go on, where Android cancels it.
    .onTouchesDown((event) => {
      isMultiTouch.set(event.numberOfTouches > 1);
    })
    .onBegin((event) => {
      startPointer.set(readPointer(event, view));
    })
    .onStart((event) => {
      // A pan can start before onTouchesDown reports its touch, so isMultiTouch may still be stale.
      if (isStylusOnly && event.pointerType !== PointerType.STYLUS) return;
      onDragStart(startPointer.get());
      if (isAccepted(event)) onDragMove(readPointer(event, view));
    })
    .onUpdate((event) => {
      if (isAccepted(event)) onDragMove(readPointer(event, view));
    })
    .onEnd((event, success) => {
      onDragEnd(isAccepted(event) && (success || event.pointerType === PointerType.STYLUS));
    });

  const tap = Gesture.Tap()
    .withTestId('markup-tap')
    .maxDistance(TAP_MAX_DISTANCE)
    .maxDuration(TAP_MAX_DURATION_MS)
    .onEnd((event, success) => {
      if (success && isAccepted(event)) onTap(readPointer(event, view));
    });

  return (
    <ScreenScaleLayer view={view}>
      <GestureDetector gesture={Gesture.Race(pan, tap)}>
        <View testID="markup-surface" collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
      {children}
    </ScreenScaleLayer>
  );
}
