import { StyleSheet, View } from 'react-native';

import { FONTS, SIZE, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import {
  formatKey,
  getSemitonesBetweenKeys,
  isMinorKey,
  MAJOR_KEYS,
  MINOR_KEYS,
  transposeKey,
} from '../../lib/chords/keys';
import { ActionButton } from '../controls/ActionButton';
import { PressableArea } from '../controls/PressableArea';
import { BottomSheet } from '../sheets/BottomSheet';
import { createKeyFaceStyle } from '../theme/sharedStyles';
import { ThemedText } from '../theme/ThemedText';

const KEY_GROUPS = [
  { mode: 'major', label: 'Major', keys: MAJOR_KEYS },
  { mode: 'minor', label: 'Minor', keys: MINOR_KEYS },
];

// A transposition has one target for each pitch, so enharmonic keys are offered once.
function listTranspositionTargets([lowestKey], value) {
  return Array.from({ length: 12 }, (_, semitones) => {
    const musicKey = transposeKey(lowestKey, semitones);
    const isCurrent =
      value &&
      isMinorKey(value) === isMinorKey(musicKey) &&
      getSemitonesBetweenKeys(musicKey, value) === 0;
    return isCurrent ? value : musicKey;
  });
}

function KeyGroup({ label, keys, value, onSelect, style }) {
  const styles = useStyles(createStyles);
  // Either count of keys fills three rows.
  const flexBasis = keys.length === MAJOR_KEYS.length ? '17%' : '22%';
  return (
    <View style={[styles.group, style]}>
      <ThemedText role="heading" variant="sectionLabel" color="tertiaryTextColor">
        {label}
      </ThemedText>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {keys.map((musicKey) => (
          <PressableArea
            key={musicKey}
            role="radio"
            aria-checked={musicKey === value}
            aria-label={formatKey(musicKey)}
            onPress={() => onSelect(musicKey)}
            style={[styles.key, { flexBasis }, musicKey === value && styles.selectedKey]}
          >
            <ThemedText
              color={musicKey === value ? 'onAccentColor' : 'primaryTextColor'}
              maxFontSizeMultiplier={1.2}
              style={styles.keyLabel}
            >
              {formatKey(musicKey)}
            </ThemedText>
          </PressableArea>
        ))}
      </View>
    </View>
  );
}

/**
 * A sheet that picks a key such as 'Bb' or 'F#m', and closes. `mode`, 'major' or 'minor', limits
 * it to the 12 targets of a transposition. The button named `clearLabel` picks null; a `clearLabel`
 * of null removes it.
 */
export function KeyPickerSheet({
  title = 'Key',
  message,
  mode,
  clearLabel = 'No key',
  value,
  onChange,
  onClose,
}) {
  const styles = useStyles(createStyles);
  // A short sheet has no room for the minor keys under the major ones.
  const isSideBySide = useIsShortLayout();

  function selectKey(musicKey) {
    onClose();
    onChange(musicKey);
  }

  return (
    <BottomSheet
      title={title}
      footer={clearLabel && <ActionButton label={clearLabel} onPress={() => selectKey(null)} />}
      onClose={onClose}
    >
      {Boolean(message) && <ThemedText color="secondaryTextColor">{message}</ThemedText>}
      <View style={[styles.groups, isSideBySide && styles.groupRow]}>
        {KEY_GROUPS.filter((group) => !mode || group.mode === mode).map(({ label, keys }) => (
          <KeyGroup
            key={label}
            label={label}
            keys={mode ? listTranspositionTargets(keys, value) : keys}
            value={value}
            onSelect={selectKey}
            style={isSideBySide && styles.groupInRow}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    groups: { gap: SPACE.sm + SPACE.xs },
    groupRow: { flexDirection: 'row', gap: SPACE.lg },
    groupInRow: { flex: 1 },
    group: { gap: SPACE.sm },
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    key: {
      flexGrow: 1,
      minHeight: SIZE.touchTarget + SPACE.xs,
      ...createKeyFaceStyle(colors),
    },
    selectedKey: { backgroundColor: colors.accentBackground, borderColor: colors.accentBackground },
    keyLabel: { fontFamily: FONTS.chord, fontSize: 22, lineHeight: 28 },
  });
