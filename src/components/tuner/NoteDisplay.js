import { StyleSheet, View } from 'react-native';

import { FONTS } from '../../constants/theme';
import { useSettings } from '../../contexts/SettingsContext';
import { formatNote, spellNote } from '../../lib/audio/notes';
import { Icon } from '../theme/Icon';
import { ThemedText } from '../theme/ThemedText';
import { AccidentalSign } from './AccidentalSign';
import { INTONATION_COLORS, useIntonation, useTunerReading } from './useTunerReading';

const LETTER_FONT_SIZE = 112;

function SizedText({ fontSize, style, ...textProps }) {
  return (
    <ThemedText
      variant="pageTitle"
      maxFontSizeMultiplier={1}
      style={[{ fontSize, lineHeight: 1.1 * fontSize }, style]}
      {...textProps}
    />
  );
}

/** The sounding note as the user's instrument reads it. `hasNeighbors` adds the adjacent notes. */
export function NoteDisplay({ scale, hasNeighbors }) {
  const { settings } = useSettings();
  const note = useTunerReading((reading) => reading.note);
  const color = useIntonation() === 'inTune' ? INTONATION_COLORS.inTune : 'primaryTextColor';
  const fontSize = LETTER_FONT_SIZE * scale;
  const rowStyle = [styles.row, { height: 1.1 * fontSize }];

  if (note === null) {
    return (
      <View style={rowStyle}>
        <Icon name="tuning-fork" size={0.75 * fontSize} color="trackColor" />
      </View>
    );
  }

  function renderNeighbor(step) {
    const { letter, accidental } = spellNote(note + step, settings);
    return (
      <SizedText fontSize={0.25 * fontSize} color="tertiaryTextColor" style={styles.neighbor}>
        {letter + accidental}
      </SizedText>
    );
  }

  const { letter, accidental, octave } = spellNote(note, settings);
  const sideStyle = { width: 0.3 * fontSize };
  return (
    <View accessible role="img" aria-label={`Note ${formatNote(note, settings)}`} style={rowStyle}>
      {hasNeighbors && renderNeighbor(-1)}
      <View style={sideStyle} />
      <SizedText fontSize={fontSize} color={color}>
        {letter}
      </SizedText>
      <View style={[styles.side, sideStyle, { paddingVertical: 0.12 * fontSize }]}>
        <View>
          {accidental !== '' && (
            <AccidentalSign accidental={accidental} height={0.42 * fontSize} color={color} />
          )}
        </View>
        <SizedText fontSize={0.3 * fontSize} color="secondaryTextColor">
          {octave}
        </SizedText>
      </View>
      {hasNeighbors && renderNeighbor(1)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  neighbor: { flex: 1, fontFamily: FONTS.chord, textAlign: 'center' },
  side: { alignSelf: 'stretch', justifyContent: 'space-between' },
});
