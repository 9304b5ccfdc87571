import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { Icon } from '../theme/Icon';
import { ThemedText } from '../theme/ThemedText';
import { PressableArea } from './PressableArea';

const INSET = 3;
// Alone, these are too narrow to read at the size of a word.
const SIGN_LABELS = ['♭', '♯'];

/** One choice among a few. An option is `{ value, label, icon?, accessibilityLabel? }`. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const isSign = SIGN_LABELS.includes(option.label);
        const color = isSelected ? 'onAccentColor' : 'secondaryTextColor';
        return (
          <PressableArea
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel ?? option.label}
            hitSlop={{ top: INSET + 1, bottom: INSET + 1 }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            {option.icon && <Icon name={option.icon} size={18} color={color} />}
            <ThemedText
              variant="label"
              color={color}
              numberOfLines={1}
              style={[styles.label, isSign && styles.sign]}
            >
              {option.label}
            </ThemedText>
          </PressableArea>
        );
      })}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    track: {
      maxWidth: '100%',
      flexDirection: 'row',
      backgroundColor: colors.screenBackground,
      borderColor: colors.dividerColor,
      borderRadius: RADIUS.control,
      borderWidth: SIZE.hairline,
      padding: INSET,
    },
    segment: {
      flexGrow: 1,
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      minHeight: SIZE.touchTarget - 2 * (INSET + SIZE.hairline),
      minWidth: SIZE.touchTarget,
      borderRadius: RADIUS.control - INSET,
      paddingHorizontal: SPACE.sm + SPACE.xs,
    },
    selectedSegment: { backgroundColor: colors.accentBackground },
    label: { flexShrink: 1, fontSize: 14 },
    sign: { fontSize: 20, lineHeight: 26 },
  });
