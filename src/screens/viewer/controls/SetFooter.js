import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { KeyBadge } from '../../../components/KeyBadge';
import { PressableArea } from '../../../components/PressableArea';
import { ThemedText } from '../../../components/ThemedText';
import { SIZE, SPACE } from '../../../constants/theme';
import { useStyles } from '../../../contexts/ThemeContext';
import { getSongKey } from '../../../lib/viewer/songs';
import { FOOTER_HEIGHT } from '../useViewerFrame';

function FooterButton({ label, hint, style, ...pressableProps }) {
  const styles = useStyles(createStyles);
  return (
    <PressableArea
      aria-label={label}
      accessibilityHint={hint}
      focusable={false}
      style={[styles.button, style]}
      {...pressableProps}
    />
  );
}

function NextSongButton({ song, isReturn, onPress }) {
  const styles = useStyles(createStyles);
  const musicKey = song && getSongKey(song);
  return (
    <FooterButton
      label={isReturn ? `Back to ${song.title}` : 'Next song'}
      hint={song?.title}
      disabled={!song}
      onPress={onPress}
      style={styles.next}
    >
      <ThemedText variant="sectionLabel" color={song ? 'tertiaryTextColor' : 'primaryTextColor'}>
        {!song ? 'End of set' : isReturn ? 'Back to' : 'Next'}
      </ThemedText>
      <ThemedText variant="rowTitle" numberOfLines={1} style={styles.title}>
        {song?.title}
      </ThemedText>
      {musicKey && <KeyBadge musicKey={musicKey} />}
      <Icon
        name={isReturn ? 'return-up-back' : 'play-skip-forward'}
        size={20}
        color="accentColor"
      />
    </FooterButton>
  );
}

/** Previous song, the song list and the next song by name. `pageText` shows on wide screens. */
export function SetFooter({ performance, pageText, isWide, actions }) {
  const styles = useStyles(createStyles);
  const { previousSong, nextSong, isRequest, positionInSet, songCount, song } = performance;
  const hasSongList = isRequest ? nextSong.item !== null : song.item !== null;
  const progress = (positionInSet.songIndex + 1) / songCount;

  return (
    <View testID="set-footer" style={styles.row}>
      {hasSongList && <View style={[styles.progress, { width: `${progress * 100}%` }]} />}
      <FooterButton
        label="Previous song"
        hint={previousSong?.title}
        disabled={!previousSong}
        onPress={actions.goToPreviousSong}
        style={isWide && styles.previous}
      >
        <Icon name="play-skip-back" size={20} color="secondaryTextColor" />
        {isWide && (
          <ThemedText
            variant="label"
            color="secondaryTextColor"
            numberOfLines={1}
            style={styles.title}
          >
            {previousSong?.title}
          </ThemedText>
        )}
      </FooterButton>
      {hasSongList && (
        <FooterButton label="Song list" onPress={actions.openSongList} style={styles.list}>
          <Icon name="list" color="secondaryTextColor" />
          {isWide && Boolean(pageText) && (
            <ThemedText variant="detail" color="secondaryTextColor" isTabular>
              {pageText}
            </ThemedText>
          )}
        </FooterButton>
      )}
      <NextSongButton song={nextSong} isReturn={isRequest} onPress={actions.goToNextSong} />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: {
      height: FOOTER_HEIGHT,
      flexDirection: 'row',
      borderTopColor: colors.dividerColor,
      borderTopWidth: SIZE.hairline,
    },
    progress: {
      position: 'absolute',
      top: -SIZE.hairline,
      left: 0,
      height: 2,
      backgroundColor: colors.accentBackground,
    },
    button: {
      minWidth: SIZE.stageControl,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.sm + SPACE.xs,
      paddingHorizontal: SPACE.md,
    },
    previous: { flex: 1 },
    list: { justifyContent: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.xs },
    next: { flex: 1, justifyContent: 'flex-end', gap: SPACE.sm + 2, paddingLeft: SPACE.xs },
    title: { flexShrink: 1 },
  });
