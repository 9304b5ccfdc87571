import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useFeedback } from '../../contexts/FeedbackContext';
import { usePlayback } from '../../contexts/PlaybackContext';
import { useDatabase } from '../../contexts/StorageContext';
import { useStyles } from '../../contexts/ThemeContext';
import { formatDuration } from '../../lib/text/formatValues';
import { saveBackingTrackVolume } from '../../services/backingTracks';
import { NumberStepper } from '../controls/NumberStepper';
import { PressableArea } from '../controls/PressableArea';
import { VolumeSlider } from '../controls/VolumeSlider';
import { Icon } from '../theme/Icon';
import { ThemedText } from '../theme/ThemedText';
import { useTrackValue } from './useTrackValue';

const MIN_SPEED_PERCENT = 50;
const MAX_SPEED_PERCENT = 150;
const SPEED_STEP_PERCENT = 5;

// Not an `ActionButton`: Paper's button stays focusable, and would take the pedal's keys on Android.
function LoopButton() {
  const styles = useStyles(createStyles);
  const { trackPlayer } = usePlayback();
  const startSeconds = useTrackValue('loopStartSeconds');
  const endSeconds = useTrackValue('loopEndSeconds');

  const isLooping = endSeconds !== null;
  const markText = startSeconds === null ? 'Set loop A' : 'Set loop B';
  const text = isLooping
    ? [startSeconds, endSeconds].map(Math.floor).map(formatDuration).join('–')
    : markText;

  return (
    <PressableArea
      aria-label={isLooping ? `Clear loop, ${text}` : text}
      focusable={false}
      onPress={isLooping ? trackPlayer.clearLoop : trackPlayer.markLoopPoint}
      style={styles.loopButton}
    >
      <Icon
        name="repeat"
        size={20}
        color={startSeconds === null ? 'accentColor' : 'warningColor'}
      />
      <ThemedText variant="label" isTabular numberOfLines={1} style={styles.loopText}>
        {text}
      </ThemedText>
      {isLooping && <Icon name="close" size={18} color="secondaryTextColor" />}
    </PressableArea>
  );
}

/** The volume, which is saved with the track, and the speed and A–B loop, which are not. */
export function PracticeControls({ trackId }) {
  const styles = useStyles(createStyles);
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
        <NumberStepper
          label="speed"
          value={speedPercent}
          valueText={`${speedPercent / 100}×`}
          min={MIN_SPEED_PERCENT}
          max={MAX_SPEED_PERCENT}
          step={SPEED_STEP_PERCENT}
          focusable={false}
          onChange={(percent) => trackPlayer.setRate(percent / 100)}
        />
        <LoopButton />
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    controls: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, rowGap: SPACE.xs },
    volume: { flexGrow: 1, flexBasis: 240, paddingHorizontal: SPACE.sm },
    buttons: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
    loopButton: {
      flexGrow: 1,
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACE.sm,
      minHeight: SIZE.touchTarget,
      paddingHorizontal: SPACE.sm,
      backgroundColor: colors.raisedBackground,
      borderColor: colors.dividerColor,
      borderRadius: RADIUS.control,
      borderWidth: SIZE.hairline,
    },
    loopText: { flexShrink: 1 },
  });
