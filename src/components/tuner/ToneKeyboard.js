import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useSettings } from '../../contexts/SettingsContext';
import { useStyles } from '../../contexts/ThemeContext';
import { formatNote, HIGHEST_NOTE, LOWEST_NOTE, spellNote } from '../../lib/audio/notes';
import { MAJOR_SCALE_SEMITONES } from '../../lib/notation/pitches';
import { PressableArea } from '../controls/PressableArea';
import { ThemedText } from '../theme/ThemedText';

// Rows of semitones above C. A null is the gap between two groups of black keys.
const PIANO_ROWS = [[1, 3, null, 6, 8, 10], MAJOR_SCALE_SEMITONES];
// For a width in which seven keys would each be smaller than a touch target.
const CHROMATIC_ROWS = [
  [0, 1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10, 11],
];
const PIANO_MIN_WIDTH = MAJOR_SCALE_SEMITONES.length * SIZE.touchTarget;

/** One octave of keys around `note`, named as the user's instrument reads them. */
export function ToneKeyboard({ note, scale, onChange }) {
  const styles = useStyles(createStyles);
  const { settings } = useSettings();
  const firstNote = note - spellNote(note, settings).pitchClass;
  const [isNarrow, setIsNarrow] = useState(false);
  const [upperSteps, lowerSteps] = isNarrow ? CHROMATIC_ROWS : PIANO_ROWS;
  const slotStyle = [
    styles.slot,
    {
      width: `${100 / lowerSteps.length}%`,
      height: Math.max(SIZE.touchTarget, SIZE.stageControl * scale),
    },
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
            style={scale > 1 && styles.largeLabel}
          >
            {letter + accidental}
          </ThemedText>
        </View>
      </PressableArea>
    );
  }

  return (
    <View
      role="radiogroup"
      aria-label="Note of the tone"
      onLayout={({ nativeEvent }) => setIsNarrow(nativeEvent.layout.width < PIANO_MIN_WIDTH)}
      style={styles.keyboard}
    >
      <View style={styles.row}>{upperSteps.map(renderKey)}</View>
      <View style={styles.row}>{lowerSteps.map(renderKey)}</View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    // Takes half of the card's padding, which six keys need on the narrowest phone.
    keyboard: { marginHorizontal: -SPACE.sm },
    row: { flexDirection: 'row', justifyContent: 'center' },
    slot: { padding: SPACE.xs / 2 },
    key: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.isDark ? colors.raisedBackground : colors.cardBackground,
      borderColor: colors.dividerColor,
      borderRadius: RADIUS.badge,
      borderWidth: SIZE.hairline,
    },
    largeLabel: { fontSize: 24, lineHeight: 30 },
    blackKey: { backgroundColor: colors.isDark ? colors.screenBackground : colors.trackColor },
    selectedKey: { backgroundColor: colors.accentBackground, borderColor: colors.accentBackground },
  });
