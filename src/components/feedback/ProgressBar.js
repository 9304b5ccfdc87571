import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';

/** `fraction` is 0 to 1. */
export function ProgressBar({ label, fraction }) {
  const styles = useStyles(createStyles);
  const percentage = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      role="progressbar"
      accessible
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    track: {
      height: 6,
      backgroundColor: colors.trackColor,
      borderRadius: RADIUS.round,
      overflow: 'hidden',
    },
    fill: { height: '100%', backgroundColor: colors.accentColor },
  });
