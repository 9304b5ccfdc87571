import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getTint } from '../../../constants/theme';
import { findErasedAnnotations } from '../../../lib/annotations/hitTesting';
import { mapComposedToView } from '../../../lib/pages/viewPositions';
import { PointerSurface } from './PointerSurface';

// In screen points, so that zooming in makes the eraser more precise.
const ERASER_RADIUS = 11;

/** Deletes each stroke or cue that the pointer touches. One sweep is one undo step. */
export function EraserLayer({ markup, composedPage, view, pageColors, ...surfaceProps }) {
  const sweep = useSharedValue(null);

  function eraseBetween(start, end, sweepStartTime) {
    const radius = ERASER_RADIUS / view.pointsPerUnit;
    const annotations = findErasedAnnotations(composedPage, { start, end, radius });
    if (annotations.length > 0) markup.eraseAnnotations(annotations, sweepStartTime);
  }

  function handleDragStart(pointer) {
    'worklet';
    sweep.set({ pointer, startTime: Date.now() });
  }

  function handleDragMove(pointer) {
    'worklet';
    const previous = sweep.get();
    if (!previous) return;
    scheduleOnRN(eraseBetween, previous.pointer, pointer, previous.startTime);
    sweep.set({ pointer, startTime: previous.startTime });
  }

  function handleDragEnd() {
    'worklet';
    sweep.set(null);
  }

  function handleTap(pointer) {
    'worklet';
    scheduleOnRN(eraseBetween, pointer, pointer);
  }

  const cursorStyle = useAnimatedStyle(() => {
    const pointer = sweep.get()?.pointer;
    const { x, y } = pointer ? mapComposedToView(view, pointer) : { x: 0, y: 0 };
    return { opacity: pointer ? 1 : 0, transform: [{ translateX: x }, { translateY: y }] };
  });
  const cursorColors = {
    borderColor: pageColors.muted,
    backgroundColor: getTint(pageColors.muted),
  };

  return (
    <PointerSurface
      {...surfaceProps}
      view={view}
      // Erasing takes effect at once, so the first finger of a pinch must not count as a sweep.
      minDistance={ERASER_RADIUS / 2}
      onDragStart={handleDragStart}
      onDragMove={handleDragMove}
      onDragEnd={handleDragEnd}
      onTap={handleTap}
    >
      <Animated.View style={[styles.cursor, cursorColors, cursorStyle]} />
    </PointerSurface>
  );
}

const styles = StyleSheet.create({
  cursor: {
    position: 'absolute',
    left: -ERASER_RADIUS,
    top: -ERASER_RADIUS,
    width: 2 * ERASER_RADIUS,
    height: 2 * ERASER_RADIUS,
    borderRadius: ERASER_RADIUS,
    borderWidth: 1.5,
    pointerEvents: 'none',
  },
});
