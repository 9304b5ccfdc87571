import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { RADIUS, SIZE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { moveCorner } from '../../lib/import/images/imageEdits';

/** The room that the handles need around the image. */
export const HANDLE_OVERHANG = SIZE.touchTarget / 2;

const CORNERS = [
  { label: 'Top left corner', xEdge: 'left', yEdge: 'top' },
  { label: 'Top right corner', xEdge: 'right', yEdge: 'top' },
  { label: 'Bottom left corner', xEdge: 'left', yEdge: 'bottom' },
  { label: 'Bottom right corner', xEdge: 'right', yEdge: 'bottom' },
];
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ADJUST_STEP_FRACTION = 0.02;

function CornerHandle({ corner, box, displayedBox, size, onDrag, onChange }) {
  const styles = useStyles(createStyles);
  const getDraggedBox = ({ translationX, translationY }) =>
    moveCorner(box, corner, { x: translationX / size.width, y: translationY / size.height });

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onUpdate((event) => onDrag(getDraggedBox(event)))
    .onEnd((event) => onChange(getDraggedBox(event)));

  // A screen reader's increment moves the corner towards the centre.
  function adjustCorner({ nativeEvent }) {
    const step = ADJUST_STEP_FRACTION * (nativeEvent.actionName === 'increment' ? 1 : -1);
    const x = corner.xEdge === 'left' ? step : -step;
    onChange(moveCorner(box, corner, { x, y: corner.yEdge === 'top' ? step : -step }));
  }

  const insetFraction = corner.xEdge === 'left' ? box.left : 1 - box.right;
  const position = {
    left: displayedBox[corner.xEdge] * size.width,
    top: displayedBox[corner.yEdge] * size.height,
  };
  return (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        // On iOS, role="slider" does not give the adjustable trait.
        accessibilityRole="adjustable"
        aria-label={corner.label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(insetFraction * 100)}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={adjustCorner}
        style={[styles.handle, position]}
      >
        <View style={styles.knob} />
      </View>
    </GestureDetector>
  );
}

/**
 * Shades the image outside `box` and offers a handle at each corner. It fills a parent that is
 * `HANDLE_OVERHANG` larger than `size` on each side, because Android ignores touches outside a
 * parent. `onChange(box)` is called when a drag ends.
 */
export function CropOverlay({ box, size, onChange }) {
  const styles = useStyles(createStyles);
  const [draggedBox, setDraggedBox] = useState(null);
  const displayedBox = draggedBox ?? box;

  function finishDrag(nextBox) {
    setDraggedBox(null);
    onChange(nextBox);
  }

  const shadeWidths = {
    borderLeftWidth: displayedBox.left * size.width,
    borderTopWidth: displayedBox.top * size.height,
    borderRightWidth: (1 - displayedBox.right) * size.width,
    borderBottomWidth: (1 - displayedBox.bottom) * size.height,
  };
  return (
    <>
      <View style={[styles.shade, size, shadeWidths]}>
        <View style={styles.outline} />
      </View>
      {CORNERS.map((corner) => (
        <CornerHandle
          key={corner.label}
          corner={corner}
          box={box}
          displayedBox={displayedBox}
          size={size}
          onDrag={setDraggedBox}
          onChange={finishDrag}
        />
      ))}
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    shade: {
      position: 'absolute',
      left: HANDLE_OVERHANG,
      top: HANDLE_OVERHANG,
      borderColor: colors.backdropColor,
      pointerEvents: 'none',
    },
    outline: { flex: 1, borderWidth: 2, borderColor: colors.accentColor },
    handle: {
      position: 'absolute',
      width: SIZE.touchTarget,
      height: SIZE.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    knob: {
      width: 24,
      height: 24,
      backgroundColor: colors.accentBackground,
      borderColor: colors.onAccentColor,
      borderWidth: 3,
      borderRadius: RADIUS.round,
    },
  });
