import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import { useFeedback } from '../../contexts/FeedbackContext';
import { usePlayback } from '../../contexts/PlaybackContext';
import { useDatabase } from '../../contexts/StorageContext';
import { formatDuration } from '../../lib/text/formatValues';
import { saveBackingTrackVolume } from '../../services/backingTracks';
import { ActionButton } from '../ActionButton';
import { Stepper } from '../Stepper';
import { VolumeSlider } from '../VolumeSlider';
import { useTrackValue } from './useTrackValue';

const MIN_SPEED_PERCENT = 50;
const MAX_SPEED_PERCENT = 150;
const SPEED_STEP_PERCENT = 5;

function LoopButton({ style }) {
  const { trackPlayer } = usePlayback();
  const startSeconds = useTrackValue('loopStartSeconds');
  const endSeconds = useTrackValue('loopEndSeconds');

  if (endSeconds === null) {
    return (
      <ActionButton
        icon="repeat"
        label={startSeconds === null ? 'Set loop A' : 'Set loop B'}
        focusable={false}
        onPress={trackPlayer.markLoopPoint}
        style={style}
      />
    );
  }
  const rangeText = [startSeconds, endSeconds].map(Math.floor).map(formatDuration).join('–');
  return (
    <ActionButton
      variant="primary"
      icon="close"
      label={rangeText}
      accessibilityLabel={`Clear loop, ${rangeText}`}
      focusable={false}
      onPress={trackPlayer.clearLoop}
      style={style}
    />
  );
}

/** The volume, which is saved with the track, and the speed and A–B loop, which are not. */
export function PracticeControls({ trackId }) {
  const database = useDatabase();
  const { runAction } = useFeedback();
  const { trackPlayer } = usePlayback();
  const volume = useTrackValue('volume');
  const speedPercent = Math.round(100 * useTrackValue('rate'));

  function saveVolume(newVolume) {
    trackPlayer.setVolume(newVolume);
    runAction(() => saveBackingTrackVolume(database, trackId, newVolume));
  }

  return (
    <View style={styles.controls}>
      <VolumeSlider
        label="Track volume"
        value={volume}
        focusable={false}
        onValueChange={trackPlayer.setVolume}
        onSlidingComplete={saveVolume}
        style={styles.volume}
      />
      <View style={styles.buttons}>
        <Stepper
          label="speed"
          value={speedPercent}
          valueText={`${speedPercent}%`}
          min={MIN_SPEED_PERCENT}
          max={MAX_SPEED_PERCENT}
          step={SPEED_STEP_PERCENT}
          focusable={false}
          onChange={(percent) => trackPlayer.setRate(percent / 100)}
        />
        <LoopButton style={styles.loopButton} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, rowGap: SPACE.xs },
  volume: { flexGrow: 1, flexBasis: 240, paddingHorizontal: SPACE.sm },
  buttons: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  loopButton: { flexGrow: 1, flexShrink: 1 },
});
