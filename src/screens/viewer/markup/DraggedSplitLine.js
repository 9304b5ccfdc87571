import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { mapComposedToView } from '../../../lib/pages/viewPositions';

const LINE_THICKNESS = 3;

/** In screen points. A dragged line snaps only this close to a gap, so it can go anywhere else. */
export const DRAG_SNAP_DISTANCE = 12;

/** A line across the page at the composed y in the shared value `lineY`, hidden while it is null. */
export function DraggedSplitLine({ lineY, view, color }) {
  const positionStyle = useAnimatedStyle(() => {
    const y = lineY.get();
    const translateY = mapComposedToView(view, { x: 0, y: y ?? view.top }).y;
    return { opacity: y === null ? 0 : 1, transform: [{ translateY }] };
  });
  return <Animated.View style={[styles.line, { backgroundColor: color }, positionStyle]} />;
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: -LINE_THICKNESS / 2,
    height: LINE_THICKNESS,
    pointerEvents: 'none',
  },
});
