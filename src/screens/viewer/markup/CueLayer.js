import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ShapeCanvas } from '../../../components/pages/ShapeCanvas';
import { PAGE_WIDTH } from '../../../constants/pageColors';
import { findCueAt } from '../../../lib/annotations/hitTesting';
import { clamp } from '../../../lib/numbers';
import { mapComposedToView } from '../../../lib/pages/viewPositions';
import { PageHint } from './PageHint';
import { PointerSurface } from './PointerSurface';

// In screen points: how far beside a cue a touch still takes it.
const TOUCH_RADIUS = 18;
// In page units: room for a label's pointer around the cue's bounds.
const PREVIEW_MARGIN = 16;
const PREVIEW_OPACITY = 0.8;

function DraggedCue({ placement: { bounds, shapes }, drag, view, pageColors }) {
  const viewBox = {
    x: bounds.x - PREVIEW_MARGIN,
    y: bounds.y - PREVIEW_MARGIN,
    width: bounds.width + 2 * PREVIEW_MARGIN,
    height: bounds.height + 2 * PREVIEW_MARGIN,
  };
  const positionStyle = useAnimatedStyle(() => {
    const { start, end } = drag.get();
    const { x, y } = mapComposedToView(view, {
      x: viewBox.x + end.x - start.x,
      y: viewBox.y + end.y - start.y,
    });
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <Animated.View style={[styles.preview, positionStyle]}>
      <ShapeCanvas
        shapes={shapes}
        viewBox={viewBox}
        width={viewBox.width * view.pointsPerUnit}
        height={viewBox.height * view.pointsPerUnit}
        colors={pageColors}
      />
    </Animated.View>
  );
}

/** A tap adds a cue or edits the one under it, and a drag moves a cue. */
export function CueLayer({ markup, composedPage, view, pageColors, simultaneousGestures }) {
  const [draggedPlacement, setDraggedPlacement] = useState(null);
  const drag = useSharedValue({ start: { x: 0, y: 0 }, end: { x: 0, y: 0 } });

  const hasCue = composedPage.placedAnnotations.some(({ annotation }) => annotation.tool === 'cue');
  const findCue = (pointer) => findCueAt(composedPage, pointer, TOUCH_RADIUS / view.pointsPerUnit);

  function openSheet(pointer) {
    const cue = findCue(pointer)?.annotation;
    markup.openCueSheet(cue ? { cue } : { composedPage, position: pointer });
  }

  function showPreview(pointer) {
    setDraggedPlacement(findCue(pointer));
  }

  function dropCue({ start, end }, isCompleted) {
    setDraggedPlacement(null);
    const placement = findCue(start);
    if (!placement || !isCompleted) return;
    const [[[x, y]]] = placement.pieces;
    markup.moveCue(placement.annotation.id, composedPage, {
      x: clamp(x + end.x - start.x, 1, PAGE_WIDTH - 1),
      y: clamp(y + end.y - start.y, view.top + 1, view.top + view.height - 1),
    });
  }

  function handleDragStart(pointer) {
    'worklet';
    drag.set({ start: pointer, end: pointer });
    scheduleOnRN(showPreview, pointer);
  }

  function handleDragMove(pointer) {
    'worklet';
    drag.set({ start: drag.get().start, end: pointer });
  }

  function handleDragEnd(isCompleted) {
    'worklet';
    scheduleOnRN(dropCue, drag.get(), isCompleted);
  }

  function handleTap(pointer) {
    'worklet';
    scheduleOnRN(openSheet, pointer);
  }

  return (
    <PointerSurface
      view={view}
      simultaneousGestures={simultaneousGestures}
      onDragStart={handleDragStart}
      onDragMove={handleDragMove}
      onDragEnd={handleDragEnd}
      onTap={handleTap}
    >
      {!hasCue && !markup.cueDraft && <PageHint text="Tap where the cue goes" />}
      {draggedPlacement && (
        <DraggedCue placement={draggedPlacement} drag={drag} view={view} pageColors={pageColors} />
      )}
    </PointerSurface>
  );
}

const styles = StyleSheet.create({
  preview: { position: 'absolute', opacity: PREVIEW_OPACITY, pointerEvents: 'none' },
});
