import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, RADIUS, SPACE } from '../../constants/theme';
import { usePlayback } from '../../contexts/PlaybackContext';
import { useStyles } from '../../contexts/ThemeContext';
import { formatDuration } from '../../lib/text/formatValues';
import { ValueSlider } from '../controls/ValueSlider';
import { ThemedText } from '../theme/ThemedText';
import { useTrackValue } from './useTrackValue';

// About half a thumb, which is how far the slider's track is inset at each end.
const TRACK_INSET = 12;
// Without a step, Android divides a slider into 128 positions.
const SEEK_STEP_COUNT = 1000;

function LoopRange({ durationSeconds }) {
  const styles = useStyles(createStyles);
  const startSeconds = useTrackValue('loopStartSeconds');
  const endSeconds = useTrackValue('loopEndSeconds') ?? startSeconds;
  if (startSeconds === null) return null;

  const formatPercent = (seconds) => `${(100 * seconds) / durationSeconds}%`;
  return (
    <View style={styles.rangeArea}>
      <View
        style={[
          styles.range,
          {
            marginLeft: formatPercent(startSeconds),
            width: formatPercent(endSeconds - startSeconds),
          },
        ]}
      />
    </View>
  );
}

/** The position, the seek slider with the loop's range, and the duration. */
export function SeekControl({ durationSeconds, disabled }) {
  const styles = useStyles(createStyles);
  const { trackPlayer } = usePlayback();
  const positionSeconds = useTrackValue('positionSeconds');
  // While the thumb is held, playback must not move it.
  const [draggedSeconds, setDraggedSeconds] = useState(null);
  const shownSeconds = draggedSeconds ?? positionSeconds;

  function finishDrag(seconds) {
    trackPlayer.seekTo(seconds);
    setDraggedSeconds(null);
  }

  const renderTime = (seconds) => (
    <ThemedText variant="detail" color="secondaryTextColor" isTabular>
      {formatDuration(Math.floor(seconds))}
    </ThemedText>
  );

  return (
    <View style={styles.row}>
      {renderTime(shownSeconds)}
      <View style={styles.sliderArea}>
        <LoopRange durationSeconds={durationSeconds} />
        <ValueSlider
          label="Track position"
          value={shownSeconds}
          max={durationSeconds}
          step={durationSeconds / SEEK_STEP_COUNT}
          disabled={disabled}
          focusable={false}
          onSlidingStart={setDraggedSeconds}
          // A screen reader changes the value without a drag.
          onValueChange={draggedSeconds === null ? trackPlayer.seekTo : setDraggedSeconds}
          onSlidingComplete={finishDrag}
        />
      </View>
      {renderTime(durationSeconds)}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
    sliderArea: { flex: 1 },
    rangeArea: {
      position: 'absolute',
      inset: TRACK_INSET,
      flexDirection: 'row',
      pointerEvents: 'none',
    },
    range: {
      backgroundColor: getTint(colors.warningColor),
      borderColor: colors.warningColor,
      borderLeftWidth: 2,
      borderRightWidth: 2,
      borderRadius: RADIUS.badge / 4,
    },
  });
