import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_A4_HZ, MIN_A4_HZ } from '../../constants/limits';
import { SPACE } from '../../constants/theme';
import { usePlayback, useStoreValue } from '../../contexts/PlaybackContext';
import { useSettings } from '../../contexts/SettingsContext';
import { INSTRUMENTS } from '../../lib/chords/instruments';
import {
  A4_NOTE,
  formatNote,
  getNoteFrequency,
  HIGHEST_NOTE,
  LOWEST_NOTE,
} from '../../lib/audio/notes';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { Stepper } from '../Stepper';
import { ThemedText } from '../ThemedText';

/** The A4 reference, and a tone at any note to tune against. */
export function TunerOptions() {
  const { tuner } = usePlayback();
  const { settings, updateSettings } = useSettings();
  const isTonePlaying = useStoreValue(tuner.store, (state) => state.isTonePlaying);
  const [toneNote, setToneNote] = useState(A4_NOTE);
  const toneHz = getNoteFrequency(toneNote, settings.a4Hz);
  const instrument = INSTRUMENTS.find(({ value }) => value === settings.instrument);

  function changeReference(a4Hz) {
    updateSettings({ a4Hz });
    if (isTonePlaying) tuner.playTone(getNoteFrequency(toneNote, a4Hz));
  }

  function changeToneNote(note) {
    setToneNote(note);
    if (isTonePlaying) tuner.playTone(getNoteFrequency(note, settings.a4Hz));
  }

  return (
    <View style={styles.options}>
      <RowGroup>
        <ListRow label="A4 reference" detail={`${MIN_A4_HZ}–${MAX_A4_HZ} Hz`}>
          <Stepper
            label="A4 reference"
            value={settings.a4Hz}
            valueText={`${settings.a4Hz} Hz`}
            min={MIN_A4_HZ}
            max={MAX_A4_HZ}
            onChange={changeReference}
          />
        </ListRow>
        <ListRow label="Tone" detail={`${toneHz.toFixed(1)} Hz`}>
          <View style={styles.toneControls}>
            <IconButton
              variant={isTonePlaying ? 'primary' : 'raised'}
              icon={isTonePlaying ? 'stop' : 'volume-high'}
              iconSize={20}
              label={isTonePlaying ? 'Stop reference tone' : 'Play reference tone'}
              onPress={() => (isTonePlaying ? tuner.stopTone() : tuner.playTone(toneHz))}
            />
            <Stepper
              label="reference tone"
              value={toneNote}
              valueText={formatNote(toneNote, settings)}
              min={LOWEST_NOTE}
              max={HIGHEST_NOTE}
              onChange={changeToneNote}
            />
          </View>
        </ListRow>
      </RowGroup>
      {instrument.offset !== 0 && (
        <ThemedText variant="detail" color="secondaryTextColor" style={styles.instrumentNote}>
          Notes are named for instruments in {instrument.label}.
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACE.sm },
  toneControls: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  instrumentNote: { textAlign: 'center' },
});
