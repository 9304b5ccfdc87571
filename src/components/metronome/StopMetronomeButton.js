import { usePlayback } from '../../contexts/PlaybackContext';
import { IconButton } from '../controls/IconButton';
import { useMetronomeValue } from './useMetronomeOptions';

/** Shows in an editor's header while the click runs, where the floating control would cover music. */
export function StopMetronomeButton() {
  const { metronome } = usePlayback();
  const isRunning = useMetronomeValue('isRunning');
  if (!isRunning) return null;
  return (
    <IconButton variant="raised" icon="metronome" label="Stop metronome" onPress={metronome.stop} />
  );
}
