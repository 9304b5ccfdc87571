import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useSettings } from '../../contexts/SettingsContext';
import { useStyles } from '../../contexts/ThemeContext';
import { formatNote, HIGHEST_NOTE, LOWEST_NOTE, spellNote } from '../../lib/audio/notes';
import { MAJOR_SCALE_SEMITONES } from '../../lib/notation/pitches';
import { PressableArea } from '../controls/PressableArea';
import { ThemedText } from '../theme/ThemedText';

// Semitones above C. A null is the gap between two groups of black keys.
const BLACK_KEY_STEPS = [1, 3, null, 6, 8, 10];
const KEY_WIDTH = `${100 / MAJOR_SCALE_SEMITONES.length}%`;

/** One octave of keys around `note`, named as the user's instrument reads them. */
export function ToneKeyboard({ note, scale, onChange }) {
  const styles = useStyles(createStyles);
  const { settings } = useSettings();
  const firstNote = note - spellNote(note, settings).pitchClass;
  const slotStyle = [
    styles.slot,
    { height: Math.max(SIZE.touchTarget, SIZE.stageControl * scale) },
  ];

  function renderKey(step) {
    if (step === null) return <View key="gap" style={slotStyle} />;
    const keyNote = firstNote + step;
    const isSelected = keyNote === note;
    const { letter, accidental } = spellNote(keyNote, settings);
    return (
      <PressableArea
        key={step}
        role="radio"
        aria-checked={isSelected}
        aria-label={formatNote(keyNote, settings)}
        disabled={keyNote < LOWEST_NOTE || keyNote > HIGHEST_NOTE}
        onPress={() => onChange(keyNote)}
        style={slotStyle}
      >
        <View style={[styles.key, accidental && styles.blackKey, isSelected && styles.selectedKey]}>
          <ThemedText
            variant="rowTitle"
            color={isSelected ? 'onAccentColor' : 'primaryTextColor'}
            maxFontSizeMultiplier={1.2}
          >
            {letter + accidental}
          </ThemedText>
        </View>
      </PressableArea>
    );
  }

  return (
    <View role="radiogroup" aria-label="Note of the tone">
      <View style={styles.row}>{BLACK_KEY_STEPS.map(renderKey)}</View>
      <View style={styles.row}>{MAJOR_SCALE_SEMITONES.map(renderKey)}</View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', justifyContent: 'center' },
    slot: { width: KEY_WIDTH, padding: SPACE.xs / 2 },
    key: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.isDark ? colors.raisedBackground : colors.cardBackground,
      borderColor: colors.dividerColor,
      borderRadius: RADIUS.badge,
      borderWidth: SIZE.hairline,
    },
    blackKey: { backgroundColor: colors.isDark ? colors.screenBackground : colors.trackColor },
    selectedKey: { backgroundColor: colors.accentBackground, borderColor: colors.accentBackground },
  });
