import { ScrollView, StyleSheet, View } from 'react-native';

import { BackingTrackBar } from '../../../components/backingTrack/BackingTrackBar';
import { SIZE, SPACE } from '../../../constants/theme';
import { useSettings } from '../../../contexts/SettingsContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { formatKey, stepSemitones } from '../../../lib/chords/keys';
import { getSongKey, isTransposable } from '../../../lib/viewer/songs';
import { ControlTile, StepperTile } from './ControlTiles';
import { PageScrubber } from './PageScrubber';

const MIN_AUTO_SCROLL_SPEED = 1;
const MAX_AUTO_SCROLL_SPEED = 10;
const MAX_PANEL_WIDTH = 900;

function TransposeTile({ song, changeSong, onPress }) {
  const musicKey = getSongKey(song);
  const semitones = song.viewOptions.transposeSemitones;
  return (
    <StepperTile
      label="Transpose"
      valueText={musicKey ? formatKey(musicKey) : `${semitones > 0 ? '+' : ''}${semitones}`}
      stepLabels={['Transpose down', 'Transpose up']}
      onStep={(step) => changeSong(song, { transposeSemitones: stepSemitones(semitones, step) })}
      onPress={onPress}
    />
  );
}

function AutoScrollTiles({ isAutoScrolling, onToggle }) {
  const { settings, updateSettings } = useSettings();

  function stepSpeed(step) {
    const autoScrollSpeed = settings.autoScrollSpeed + step;
    if (autoScrollSpeed >= MIN_AUTO_SCROLL_SPEED && autoScrollSpeed <= MAX_AUTO_SCROLL_SPEED) {
      updateSettings({ autoScrollSpeed });
    }
  }

  return (
    <>
      <StepperTile
        label="Speed"
        valueText={settings.autoScrollSpeed}
        stepLabels={['Scroll slower', 'Scroll faster']}
        onStep={stepSpeed}
        onPress={onToggle}
      />
      <ControlTile
        icon={isAutoScrolling ? 'pause' : 'play'}
        label={isAutoScrolling ? 'Stop scrolling' : 'Auto-scroll'}
        isActive={isAutoScrolling}
        onPress={onToggle}
      />
    </>
  );
}

/** The controls that overlay the page after a centre tap. */
export function ControlPanel({ performance, isWide, isAutoScrolling, actions }) {
  const styles = useStyles(createStyles);
  const { song, scene, position, pageRange, moves, changeSong } = performance;
  const isReady = song.status === 'ready';

  const scrubber = pageRange.pageCount > 1 && (
    <View style={isWide && styles.scrubber}>
      <PageScrubber
        pageIndex={position.pageIndex}
        pageRange={pageRange}
        onChange={moves.goToPage}
      />
    </View>
  );
  const autoScroll = isReady && scene.mode === 'scroll' && (
    <View style={[styles.row, isWide && styles.autoScroll]}>
      <AutoScrollTiles isAutoScrolling={isAutoScrolling} onToggle={actions.toggleAutoScroll} />
    </View>
  );
  const songTiles = isReady && (
    <>
      {isTransposable(song) ? (
        <TransposeTile song={song} changeSong={changeSong} onPress={actions.openKey} />
      ) : (
        <>
          <ControlTile icon="crop" label="Crop" onPress={actions.openCrop} />
          <ControlTile icon="repeat" label="Page order" onPress={actions.openPageOrder} />
        </>
      )}
      <ControlTile icon="pencil" label="Annotate" onPress={actions.startAnnotating} />
      <ControlTile icon="insert-stave" label="Insert" onPress={actions.openInsert} />
    </>
  );
  const generalTiles = (
    <>
      <ControlTile icon="book-outline" label="Display" onPress={actions.openDisplay} />
      <ControlTile icon="search" label="Find a song" onPress={actions.openRequest} />
      <ControlTile icon="tuning-fork" label="Tuner" onPress={actions.openTuner} />
      {!isWide && (
        <ControlTile icon="ellipsis-horizontal" label="Song menu" onPress={actions.openMenu} />
      )}
    </>
  );

  return (
    <ScrollView
      testID="viewer-controls"
      focusable={false}
      bounces={false}
      style={styles.panel}
      contentContainerStyle={styles.content}
    >
      {(scrubber || autoScroll) && (
        <View style={isWide ? styles.wideGroup : styles.group}>
          {scrubber}
          {autoScroll}
        </View>
      )}
      {song.score && (
        <BackingTrackBar scoreId={song.score.id} onReplace={actions.openBackingTrack} />
      )}
      {!isWide && songTiles && <View style={styles.row}>{songTiles}</View>}
      <View style={styles.row}>
        {isWide && songTiles}
        {generalTiles}
      </View>
    </ScrollView>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    panel: { flexGrow: 0, borderTopColor: colors.dividerColor, borderTopWidth: SIZE.hairline },
    content: {
      alignSelf: 'center',
      width: '100%',
      maxWidth: MAX_PANEL_WIDTH,
      gap: SPACE.sm,
      paddingHorizontal: SPACE.sm + SPACE.xs,
      paddingVertical: SPACE.sm,
    },
    group: { gap: SPACE.sm },
    wideGroup: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACE.md,
    },
    scrubber: { flex: 1 },
    autoScroll: { width: 340 },
    row: { flexDirection: 'row', gap: SPACE.sm },
  });
