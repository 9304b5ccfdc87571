import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MAX_INSERTION_HEIGHT } from '../../../constants/limits';
import { getTint, SPACE } from '../../../constants/theme';
import {
  getMinInsertionHeight,
  INSERTION_HEIGHT_STEP,
  resizeInsertion,
} from '../../../lib/annotations/insertions';
import { clamp } from '../../../lib/numbers';
import { mapComposedToSource } from '../../../lib/pages/pagePositions';
import { snapToGap } from '../../../lib/pages/splitLines';
import { mapComposedToView } from '../../../lib/pages/viewPositions';
import { DRAG_SNAP_DISTANCE, DraggedSplitLine } from './DraggedSplitLine';
import { InsertionButton, InsertionGrip } from './InsertionHandle';
import { useSplitLines } from './useSplitLines';

const MIN_DRAG_DISTANCE = 2;

/**
 * The frame and handles of the selected insertion. A drag moves only this frame or a line, and the
 * page is composed again on release, because that replaces its PDF views.
 */
export function SelectedInsertion({ markup, composedPage, segment, view, color, capturePixels }) {
  const { insertion, top, height } = segment;
  const { lines } = useSplitLines(composedPage, capturePixels);
  const minHeight = getMinInsertionHeight(insertion, markup.marks);
  const frameHeight = useSharedValue(height);
  const lineY = useSharedValue(null);
  // Translation restarts when a pan activates, which would leave the grip behind the finger.
  const startScreenY = useSharedValue(0);

  useEffect(() => {
    frameHeight.set(height);
  }, [frameHeight, height]);

  function resizeTo(newHeight) {
    markup.updateInsertion(insertion.id, (current, marks) =>
      resizeInsertion(current, newHeight, marks),
    );
  }

  function moveTo(y) {
    const sourceY = mapComposedToSource(composedPage.segments, { x: 0, y }).y;
    markup.moveInsertion(insertion.id, composedPage, sourceY);
  }

  function moveToAdjacentGap(direction) {
    const y =
      direction > 0
        ? lines.find((candidateY) => candidateY > top + height + 1)
        : lines.findLast((candidateY) => candidateY < top - 1);
    if (y !== undefined) moveTo(y);
  }

  const resizeGesture = Gesture.Pan()
    .withTestId('insertion-resize')
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin((event) => startScreenY.set(event.absoluteY))
    .onUpdate((event) => {
      const offset = (event.absoluteY - startScreenY.get()) / view.pointsPerUnit;
      frameHeight.set(clamp(height + offset, minHeight, MAX_INSERTION_HEIGHT));
    })
    .onEnd((event, success) => {
      if (success) scheduleOnRN(resizeTo, frameHeight.get());
      else frameHeight.set(height);
    });

  const moveGesture = Gesture.Pan()
    .withTestId('insertion-move')
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin((event) => startScreenY.set(event.absoluteY))
    .onUpdate((event) => {
      const offset = (event.absoluteY - startScreenY.get()) / view.pointsPerUnit;
      const y = clamp(top + offset, view.top, view.top + view.height);
      lineY.set(snapToGap(y, lines, DRAG_SNAP_DISTANCE / view.pointsPerUnit));
    })
    .onEnd((event, success) => {
      if (success && lineY.get() !== null) scheduleOnRN(moveTo, lineY.get());
      lineY.set(null);
    });

  const frameStyle = useAnimatedStyle(() => ({ height: frameHeight.get() * view.pointsPerUnit }));
  const resizeGripStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (frameHeight.get() - height) * view.pointsPerUnit }],
  }));
  const moveGripStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: ((lineY.get() ?? top) - top) * view.pointsPerUnit }],
  }));
  const framePaint = {
    top: mapComposedToView(view, { x: 0, y: top }).y,
    borderColor: color,
    backgroundColor: getTint(color),
  };

  return (
    <>
      <Animated.View testID="selected-insertion" style={[styles.frame, framePaint, frameStyle]} />
      <DraggedSplitLine lineY={lineY} view={view} color={color} />
      <InsertionGrip
        view={view}
        y={top}
        icon="swap-vertical"
        label={`Move ${insertion.kind}`}
        gesture={moveGesture}
        style={[styles.moveGrip, moveGripStyle]}
        onStep={moveToAdjacentGap}
      />
      <InsertionGrip
        view={view}
        y={top + height}
        icon="reorder-two"
        label={`Resize ${insertion.kind}`}
        gesture={resizeGesture}
        style={[styles.resizeGrip, resizeGripStyle]}
        onStep={(direction) => resizeTo(height + direction * INSERTION_HEIGHT_STEP)}
      />
      <InsertionButton
        view={view}
        y={top}
        icon="trash-outline"
        color="errorColor"
        label={`Delete ${insertion.kind}`}
        style={styles.deleteButton}
        onPress={() => markup.confirmInsertionDeletion(insertion)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: 0, right: 0, borderWidth: 2, pointerEvents: 'none' },
  moveGrip: { left: SPACE.sm },
  resizeGrip: { alignSelf: 'center' },
  deleteButton: { right: SPACE.sm },
});
