import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';

/** The main card of the tuner or the metronome. It spreads its children over the free height. */
export function ToolCard({ children }) {
  const styles = useStyles(createStyles);
  return <View style={styles.card}>{children}</View>;
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      flexGrow: 1,
      justifyContent: 'space-around',
      gap: SPACE.sm,
      padding: SPACE.md,
      backgroundColor: colors.cardBackground,
      borderColor: colors.dividerColor,
      borderRadius: RADIUS.card,
      borderWidth: SIZE.hairline,
    },
  });
