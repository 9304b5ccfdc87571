import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/theme';
import { usePlayback, useStoreValue } from '../../contexts/PlaybackContext';
import { useStyles } from '../../contexts/ThemeContext';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../theme/Icon';
import { ThemedText } from '../theme/ThemedText';
import { PracticeControls } from './PracticeControls';
import { SeekControl } from './SeekControl';
import { useBackingTrack } from './useBackingTrack';
import { useTrackValue } from './useTrackValue';

const PLAY_BUTTON_SIZE = 48;

/**
 * The controls of the track that `useSongPlayback` has loaded, or nothing when the score has none.
 * `onReplace` is offered for a missing or damaged file.
 * No control is focusable, because on Android it would take the pedal's arrow keys.
 */
export function BackingTrackBar({ scoreId, onReplace }) {
  const styles = useStyles(createStyles);
  const { trackPlayer } = usePlayback();
  const track = useBackingTrack(scoreId).data;
  const loadStatus = useTrackValue('loadStatus');
  const isPlaying = useTrackValue('isPlaying');
  const [isExpanded, setIsExpanded] = useState(false);
  // A changed speed or a loop must not stay out of sight when the bar is shown again.
  const isPracticing = useStoreValue(
    trackPlayer.store,
    ({ rate, loopStartSeconds }) => rate !== 1 || loopStartSeconds !== null,
  );

  if (!track) return null;

  if (loadStatus === 'failed') {
    return (
      <View style={[styles.bar, styles.row, styles.failure]}>
        <Icon name="alert-circle-outline" color="errorColor" />
        <ThemedText role="alert" variant="detail" numberOfLines={2} style={styles.failureText}>
          Could not play {track.fileName}
        </ThemedText>
        <IconButton
          icon="refresh"
          label="Try again"
          focusable={false}
          onPress={() => trackPlayer.open(track)}
        />
        <IconButton
          icon="folder-open-outline"
          label="Replace track"
          focusable={false}
          onPress={onReplace}
        />
      </View>
    );
  }

  const isReady = loadStatus === 'ready';
  return (
    <View role="group" aria-label="Backing track" style={styles.bar}>
      <View style={styles.row}>
        <IconButton
          variant="primary"
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause track' : 'Play track'}
          size={PLAY_BUTTON_SIZE}
          disabled={!isReady}
          focusable={false}
          onPress={isPlaying ? trackPlayer.pause : trackPlayer.play}
          style={styles.playButton}
        />
        <SeekControl durationSeconds={track.durationSeconds} disabled={!isReady} />
        <IconButton
          icon={isExpanded ? 'chevron-down' : 'options-outline'}
          label="Volume, speed and loop"
          aria-expanded={isExpanded}
          color={isPracticing ? 'warningColor' : 'secondaryTextColor'}
          focusable={false}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      {isExpanded && <PracticeControls trackId={track.id} />}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    bar: {
      gap: SPACE.xs,
      padding: SPACE.sm,
      backgroundColor: colors.screenBackground,
      borderRadius: RADIUS.card,
    },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
    playButton: { borderRadius: RADIUS.round },
    failure: { paddingLeft: SPACE.md },
    failureText: { flex: 1 },
  });
