import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ThemedText } from '../../../components/theme/ThemedText';
import { RADIUS, SIZE, SPACE } from '../../../constants/theme';
import { useColors, useStyles } from '../../../contexts/ThemeContext';

/** A line of guidance at the top of a page. Touches pass through it. */
export function PageHint({ text, isBusy = false }) {
  const colors = useColors();
  const styles = useStyles(createStyles);
  return (
    <View role="status" style={styles.hint}>
      {isBusy && <ActivityIndicator size="small" color={colors.accentColor} aria-hidden />}
      <ThemedText variant="detail">{text}</ThemedText>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    hint: {
      alignSelf: 'center',
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.sm,
      marginTop: SPACE.sm,
      backgroundColor: colors.cardBackground,
      borderColor: colors.dividerColor,
      borderRadius: RADIUS.round,
      borderWidth: SIZE.hairline,
      paddingHorizontal: SPACE.md,
      paddingVertical: SPACE.sm,
      pointerEvents: 'none',
    },
  });
