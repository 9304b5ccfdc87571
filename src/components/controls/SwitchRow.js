import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { ListRow } from '../layout/ListRow';

/** A `ListRow` that is a switch as a whole. */
export function SwitchRow({ value, onChange, ...rowProps }) {
  const styles = useStyles(createStyles);
  return (
    <ListRow role="switch" aria-checked={value} onPress={() => onChange(!value)} {...rowProps}>
      <View style={[styles.track, value && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </ListRow>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    track: {
      width: 50,
      padding: 2,
      alignItems: 'flex-start',
      backgroundColor: colors.trackColor,
      borderRadius: RADIUS.round,
    },
    activeTrack: { alignItems: 'flex-end', backgroundColor: colors.accentBackground },
    thumb: {
      width: 26,
      height: 26,
      backgroundColor: colors.onAccentColor,
      borderRadius: RADIUS.round,
    },
  });
