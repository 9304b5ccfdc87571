import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { PAGE_COLORS } from '../../constants/pageColors';
import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { ShapeCanvas } from '../pages/ShapeCanvas';
import { SelectionMarker } from './SelectionMarker';

const ACCESSIBILITY_ACTIONS = [
  { name: 'activate', label: 'Add a note' },
  { name: 'increment', label: 'Next note' },
  { name: 'decrement', label: 'Previous note' },
];

function SystemRowView({ system, systemIndex, marker, pageColors, onTap, onAccessibilityAction }) {
  const { shapes, width, height, description } = system;
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SPACE.md)
    .withTestId(`staff-${systemIndex + 1}`)
    .onEnd((event, isSuccess) => isSuccess && onTap(systemIndex, event));

  return (
    <View style={{ width, height }}>
      {marker && <View style={styles.activeBand} />}
      <GestureDetector gesture={tapGesture} touchAction="pan-y">
        <View
          accessible
          collapsable={false}
          role="img"
          aria-label={description}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            onAccessibilityAction(systemIndex, nativeEvent.actionName)
          }
          testID={`staff-${systemIndex + 1}`}
        >
          <ShapeCanvas
            shapes={shapes}
            viewBox={{ x: 0, y: 0, width, height }}
            width={width}
            height={height}
            colors={pageColors}
          />
        </View>
      </GestureDetector>
      {marker && <SelectionMarker system={system} {...marker} />}
    </View>
  );
}

/**
 * One engraved system. `marker` has the props of its `SelectionMarker` while it is the active one.
 * With stable callbacks, an edit renders only the systems that it changed.
 */
export const SystemRow = memo(SystemRowView);

const styles = StyleSheet.create({
  activeBand: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: SPACE.sm + SPACE.xs,
    left: 0,
    backgroundColor: `${PAGE_COLORS.day.accent}12`,
    borderColor: `${PAGE_COLORS.day.accent}80`,
    borderRadius: RADIUS.control,
    borderWidth: SIZE.hairline,
  },
});
