import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import { usePlayback } from '../../contexts/PlaybackContext';
import { addTap, getTapTempo } from '../../lib/audio/tempo';
import { ActionButton } from '../controls/ActionButton';
import { useMetronomeOption, useMetronomeValue } from './useMetronomeOptions';

/** Tap tempo, and Start or Stop. */
export function MetronomeButtons() {
  const { metronome } = usePlayback();
  const isRunning = useMetronomeValue('isRunning');
  const tempo = useMetronomeOption('tempoBpm');
  const tapTimesRef = useRef([]);
  const touchTimeRef = useRef(null);

  function handleTap() {
    // The beat is where the finger lands. A screen reader's activation has no such moment.
    tapTimesRef.current = addTap(tapTimesRef.current, touchTimeRef.current ?? Date.now());
    touchTimeRef.current = null;
    const tappedBpm = getTapTempo(tapTimesRef.current);
    if (tappedBpm !== null) tempo.save(tappedBpm);
  }

  return (
    <View style={styles.row}>
      <ActionButton
        isLarge
        icon="hand-left-outline"
        label="Tap tempo"
        onPressIn={() => (touchTimeRef.current = Date.now())}
        onPress={handleTap}
        style={styles.button}
      />
      <ActionButton
        isLarge
        variant="primary"
        icon={isRunning ? 'stop' : 'play'}
        label={isRunning ? 'Stop' : 'Start'}
        onPress={() => (isRunning ? metronome.stop() : metronome.start())}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  button: { flex: 1 },
});
