import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { formatKey, getKeyFromFifths, getTonic } from '../../lib/chords/keys';
import { PressableArea } from '../controls/PressableArea';
import { Icon } from '../theme/Icon';
import { ThemedText } from '../theme/ThemedText';

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

function SettingButton({ label, value, showsLabel, onPress }) {
  const styles = useStyles(createStyles);
  return (
    <PressableArea aria-label={`${label}: ${value}`} onPress={onPress} style={styles.button}>
      {showsLabel && (
        <ThemedText variant="sectionLabel" color="tertiaryTextColor" {...TEXT_PROPS}>
          {label}
        </ThemedText>
      )}
      <ThemedText variant="label" {...TEXT_PROPS} style={styles.value}>
        {value}
      </ThemedText>
      <Icon name="chevron-down" size={15} color="tertiaryTextColor" />
    </PressableArea>
  );
}

/** The clef, key and time buttons. `style` places their row. */
export function StaffSettings({ manuscript, showsLabels, onOpenSheet, style }) {
  const styles = useStyles(createStyles);
  const { clef, keyFifths, isMinor, timeSig } = manuscript;
  const tonic = formatKey(getTonic(getKeyFromFifths(keyFifths, isMinor)));
  const settings = [
    { name: 'clef', label: 'Clef', value: clef === 'bass' ? 'Bass' : 'Treble' },
    { name: 'key', label: 'Key', value: `${tonic} ${isMinor ? 'minor' : 'major'}` },
    { name: 'time', label: 'Time', value: timeSig },
  ];
  return (
    <View style={[styles.row, style]}>
      {settings.map(({ name, label, value }) => (
        <SettingButton
          key={name}
          label={label}
          value={value}
          showsLabel={showsLabels}
          onPress={() => onOpenSheet(name)}
        />
      ))}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACE.sm },
    button: {
      flexGrow: 1,
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACE.sm,
      minHeight: SIZE.touchTarget,
      backgroundColor: colors.screenBackground,
      borderColor: colors.dividerColor,
      borderRadius: RADIUS.control,
      borderWidth: SIZE.hairline,
      paddingHorizontal: SPACE.sm + SPACE.xs,
    },
    value: { flexShrink: 1 },
  });
