import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import { usePlayback } from '../../contexts/PlaybackContext';
import { ActionButton } from '../controls/ActionButton';
import { useReferenceTone } from './useReferenceTone';
import { useMicrophoneStatus } from './useTunerReading';

/** Start and stop the reference tone and the microphone. Starting one stops the other. */
export function TunerButtons() {
  const { tuner } = usePlayback();
  const tone = useReferenceTone();
  const microphoneStatus = useMicrophoneStatus();
  const isListening = microphoneStatus === 'listening' || microphoneStatus === 'starting';

  return (
    <View style={styles.row}>
      <ActionButton
        isLarge
        variant={tone.isPlaying ? 'primary' : 'secondary'}
        icon={tone.isPlaying ? 'stop' : 'play'}
        label="Tone"
        accessibilityLabel={tone.isPlaying ? 'Stop reference tone' : 'Play reference tone'}
        onPress={() => (tone.isPlaying ? tone.stop() : tone.play())}
        style={styles.toneButton}
      />
      <ActionButton
        isLarge
        variant={
          isListening || tone.isPlaying || microphoneStatus === 'denied' ? 'secondary' : 'primary'
        }
        icon="mic"
        label={isListening ? 'Stop listening' : 'Start listening'}
        onPress={() =>
          isListening ? tuner.stopListening() : tuner.startListening({ canPrompt: true })
        }
        style={styles.listenButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  toneButton: { minWidth: '35%' },
  listenButton: { flex: 1 },
});
