import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { usePlayback } from '../../contexts/PlaybackContext';
import { useStyles } from '../../contexts/ThemeContext';
import { getBeatsPerMeasure } from '../../lib/audio/tempo';
import { PressableArea } from '../controls/PressableArea';
import { Icon } from '../theme/Icon';
import { ThemedText } from '../theme/ThemedText';
import { BeatDots } from './BeatDots';
import { useMetronomeValue } from './useMetronomeOptions';
import { getSongClickOptions } from './useSongClick';

const STACKED_ICON_SIZE = 18;

/**
 * The viewer's switch, which starts the click at the song's tempo and meter. With `isCompact` it
 * shows the tempo itself; otherwise it does so only while the click differs from the song.
 * `isStacked` saves width: the tempo, or else a small icon, goes above the beats.
 */
export function MetronomeToggle({ tempoBpm, timeSig, isCompact = false, isStacked = false }) {
  const styles = useStyles(createStyles);
  const { metronome } = usePlayback();
  const isRunning = useMetronomeValue('isRunning');
  const clickTempoBpm = useMetronomeValue('tempoBpm');
  const clickBeatCount = useMetronomeValue('beatsPerMeasure');

  const shownTempoBpm = isRunning ? clickTempoBpm : tempoBpm;
  const showsTempo = Boolean(shownTempoBpm) && (isCompact || shownTempoBpm !== tempoBpm);
  const color = isRunning ? 'onAccentColor' : 'primaryTextColor';

  function toggleClick() {
    if (isRunning) metronome.stop();
    else metronome.start(getSongClickOptions({ tempoBpm, timeSig }));
  }

  return (
    <PressableArea
      role="switch"
      aria-label={shownTempoBpm ? `Metronome, ${shownTempoBpm} BPM` : 'Metronome'}
      aria-checked={isRunning}
      // On Android a focusable control would take the pedal's arrow keys.
      focusable={false}
      onPress={toggleClick}
      style={[styles.pill, isStacked && styles.stackedPill, isRunning && styles.runningPill]}
    >
      {!(isStacked && showsTempo) && (
        <Icon
          name="metronome"
          size={isStacked ? STACKED_ICON_SIZE : SIZE.icon}
          color={isRunning ? color : 'accentColor'}
        />
      )}
      <View style={styles.readout}>
        {showsTempo && (
          <ThemedText variant="caption" color={color} isTabular maxFontSizeMultiplier={1.2}>
            {shownTempoBpm} BPM
          </ThemedText>
        )}
        <BeatDots
          beatCount={isRunning ? clickBeatCount : getBeatsPerMeasure(timeSig)}
          size={showsTempo || isCompact ? 7 : 10}
          color={color}
        />
      </View>
    </PressableArea>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.sm,
      minHeight: SIZE.touchTarget,
      paddingLeft: SPACE.sm + SPACE.xs,
      paddingRight: SPACE.md,
      backgroundColor: colors.raisedBackground,
      borderColor: colors.dividerColor,
      borderRadius: RADIUS.round,
      borderWidth: SIZE.hairline,
    },
    stackedPill: {
      flexDirection: 'column',
      justifyContent: 'center',
      gap: 3,
      paddingLeft: 10,
      paddingRight: 10,
      borderRadius: RADIUS.control,
    },
    runningPill: { backgroundColor: colors.accentBackground, borderColor: colors.accentBackground },
    readout: { alignItems: 'center', gap: 3 },
  });
