import { usePlayback } from '../../contexts/PlaybackContext';
import { ActionButton } from '../controls/ActionButton';
import { useMicrophoneStatus } from './useTunerReading';

export function ListenButton() {
  const { tuner } = usePlayback();
  const microphoneStatus = useMicrophoneStatus();

  if (microphoneStatus === 'listening' || microphoneStatus === 'starting') {
    return <ActionButton isLarge icon="mic" label="Stop listening" onPress={tuner.stopListening} />;
  }
  return (
    <ActionButton
      isLarge
      variant={microphoneStatus === 'denied' ? 'secondary' : 'primary'}
      icon="mic"
      label="Start listening"
      onPress={() => tuner.startListening({ canPrompt: true })}
    />
  );
}
