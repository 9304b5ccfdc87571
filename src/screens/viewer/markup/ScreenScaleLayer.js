import { StyleSheet, View } from 'react-native';

import { PAGE_WIDTH } from '../../../constants/pageColors';

/**
 * Covers a page view and cancels the viewer's zoom transform, so that its children are laid out and
 * touched in screen points: a handle keeps its size at any zoom.
 */
export function ScreenScaleLayer({ view, children }) {
  const frame = {
    width: PAGE_WIDTH * view.pointsPerUnit,
    height: view.height * view.pointsPerUnit,
    transform: [{ scale: 1 / view.zoomScale }],
  };
  return <View style={[styles.layer, frame]}>{children}</View>;
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: 0,
    top: 0,
    transformOrigin: 'left top',
    pointerEvents: 'box-none',
  },
});
