import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { ThemedText } from '../theme/ThemedText';
import { IconButton } from './IconButton';

/** A number with buttons named "Decrease <label>" and "Increase <label>". */
export function NumberStepper({
  label,
  value,
  min,
  max,
  step = 1,
  valueText = value,
  onChange,
  focusable,
  style,
}) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.frame, style]}>
      <IconButton
        icon="remove"
        iconSize={20}
        focusable={focusable}
        label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <ThemedText variant="rowTitle" isTabular aria-live="polite" style={styles.value}>
        {valueText}
      </ThemedText>
      <IconButton
        icon="add"
        iconSize={20}
        focusable={focusable}
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      backgroundColor: colors.screenBackground,
      borderColor: colors.dividerColor,
      borderRadius: RADIUS.control,
      borderWidth: SIZE.hairline,
    },
    value: { flexGrow: 1, minWidth: 56, fontSize: 15, textAlign: 'center' },
  });
