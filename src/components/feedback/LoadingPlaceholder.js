import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';

const PULSE_DURATION_MS = 700;

/** A pulsing bar. It starts transparent, so a short load shows nothing. Reduced motion keeps it still. */
export function LoadingPlaceholder({ label = 'Loading' }) {
  const styles = useStyles(createStyles);
  const opacity = useSharedValue(useReducedMotion() ? 1 : 0);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <View role="progressbar" aria-label={label} accessible style={styles.area}>
      <Animated.View style={[styles.bar, pulseStyle]} />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    area: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.xl },
    bar: { width: 96, height: 6, backgroundColor: colors.trackColor, borderRadius: RADIUS.round },
  });
