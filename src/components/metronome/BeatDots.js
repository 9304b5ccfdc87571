import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { RADIUS } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import { useActiveBeatIndex } from './useActiveBeatIndex';

const INACTIVE_OPACITY = 0.35;
const MAX_FULL_SIZE_DOT_COUNT = 5;

function BeatDot({ beatIndex, activeBeatIndex, style }) {
  const activeStyle = useAnimatedStyle(() => ({
    opacity: activeBeatIndex.get() === beatIndex ? 1 : INACTIVE_OPACITY,
  }));
  return <Animated.View style={[styles.dot, style, activeStyle]} />;
}

/** One dot for each beat, lit while it sounds. `color` names a colour token. */
export function BeatDots({ beatCount, size, color }) {
  const colors = useColors();
  const activeBeatIndex = useActiveBeatIndex();
  // A long measure takes no more room than a short one.
  const width = size * Math.min(1, MAX_FULL_SIZE_DOT_COUNT / beatCount);
  const dotStyle = { width, height: size, backgroundColor: colors[color] };

  return (
    <View aria-hidden style={[styles.row, { gap: width * 0.6 }]}>
      {Array.from({ length: beatCount }, (_, beatIndex) => (
        <BeatDot
          key={beatIndex}
          beatIndex={beatIndex}
          activeBeatIndex={activeBeatIndex}
          style={dotStyle}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  dot: { borderRadius: RADIUS.round },
});
