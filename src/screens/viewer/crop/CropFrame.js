import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { RADIUS, SIZE } from '../../../constants/theme';
import { useStyles } from '../../../contexts/ThemeContext';
import { moveCropEdge } from '../../../lib/viewer/cropBoxes';

const EDGES = ['left', 'top', 'right', 'bottom'];
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP = 0.02;

/** The handles reach this far beyond the page. Android takes no touch outside a view's parent. */
export const HANDLE_MARGIN = SIZE.touchTarget / 2;

function EdgeHandle({ edge, box, size, onChange }) {
  const styles = useStyles(createStyles);
  const [startValue, setStartValue] = useState(box[edge]);
  const isSide = edge === 'left' || edge === 'right';
  const moveEdge = (value) => onChange(moveCropEdge(box, edge, value));

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => setStartValue(box[edge]))
    .onUpdate(({ translationX, translationY }) =>
      moveEdge(startValue + (isSide ? translationX / size.width : translationY / size.height)),
    );

  const left = size.width * (isSide ? box[edge] : (box.left + box.right) / 2);
  const top = size.height * (isSide ? (box.top + box.bottom) / 2 : box[edge]);
  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={`Crop ${edge} edge`}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(box[edge] * 100)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          moveEdge(box[edge] + (actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP)
        }
        style={[styles.handle, { left, top }]}
      >
        <View style={[styles.grip, isSide ? styles.sideGrip : styles.endGrip]} />
      </View>
    </GestureDetector>
  );
}

/** Shades what `box` cuts from a page of `size`, with a handle on each edge. */
export function CropFrame({ box, size, isEditable, onChange }) {
  const styles = useStyles(createStyles);
  const shadeWidths = {
    borderLeftWidth: box.left * size.width,
    borderTopWidth: box.top * size.height,
    borderRightWidth: (1 - box.right) * size.width,
    borderBottomWidth: (1 - box.bottom) * size.height,
  };
  return (
    <View style={styles.area}>
      <View style={[styles.shade, shadeWidths]}>
        <View style={styles.outline} />
      </View>
      {isEditable &&
        EDGES.map((edge) => (
          <EdgeHandle key={edge} edge={edge} box={box} size={size} onChange={onChange} />
        ))}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    area: { position: 'absolute', inset: 0 },
    shade: { position: 'absolute', inset: HANDLE_MARGIN, borderColor: colors.backdropColor },
    outline: { flex: 1, borderColor: colors.accentColor, borderWidth: 2 },
    handle: {
      position: 'absolute',
      width: SIZE.touchTarget,
      height: SIZE.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    grip: {
      backgroundColor: colors.accentBackground,
      borderColor: colors.onAccentColor,
      borderRadius: RADIUS.round,
      borderWidth: 2,
    },
    sideGrip: { width: 16, height: SIZE.touchTarget },
    endGrip: { width: SIZE.touchTarget, height: 16 },
  });
