import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableArea } from '../../../components/controls/PressableArea';
import { KeyBadge } from '../../../components/keys/KeyBadge';
import { Icon } from '../../../components/theme/Icon';
import { ThemedText } from '../../../components/theme/ThemedText';
import { SIZE, SPACE } from '../../../constants/theme';
import { useStyles } from '../../../contexts/ThemeContext';
import { getSongKey } from '../../../lib/viewer/songs';
import { FOOTER_HEIGHT, useIsNarrowWindow } from '../useViewerFrame';

function FooterButton({ label, hint, style, ...pressableProps }) {
  const styles = useStyles(createStyles);
  const isNarrow = useIsNarrowWindow();
  return (
    <PressableArea
      aria-label={label}
      accessibilityHint={hint}
      focusable={false}
      style={[styles.button, style, isNarrow && styles.narrowButton]}
      {...pressableProps}
    />
  );
}

const PreviousSongButton = memo(function PreviousSongButton({ title, isWide, onPress }) {
  const styles = useStyles(createStyles);
  return (
    <FooterButton
      label="Previous song"
      hint={title}
      disabled={!title}
      onPress={onPress}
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
          {title}
        </ThemedText>
      )}
    </FooterButton>
  );
});

const SongListButton = memo(function SongListButton({ text, onPress }) {
  const styles = useStyles(createStyles);
  return (
    <FooterButton label="Song list" onPress={onPress} style={styles.list}>
      <Icon name="list" color="secondaryTextColor" />
      {Boolean(text) && (
        <ThemedText variant="detail" color="secondaryTextColor" isTabular>
          {text}
        </ThemedText>
      )}
    </FooterButton>
  );
});

const NextSongButton = memo(function NextSongButton({ title, musicKey, isReturn, onPress }) {
  const styles = useStyles(createStyles);
  const caption = isReturn ? 'Back to' : 'Next';
  const isNarrow = useIsNarrowWindow();
  return (
    <FooterButton
      label={isReturn ? `Back to ${title}` : 'Next song'}
      hint={title}
      disabled={!title}
      onPress={onPress}
      style={styles.next}
    >
      {!(title && isNarrow) && (
        <ThemedText variant="sectionLabel" color={title ? 'tertiaryTextColor' : 'primaryTextColor'}>
          {title ? caption : 'End of set'}
        </ThemedText>
      )}
      <ThemedText variant={isNarrow ? 'label' : 'rowTitle'} numberOfLines={1} style={styles.title}>
        {title}
      </ThemedText>
      {musicKey && <KeyBadge musicKey={musicKey} />}
      <Icon
        name={isReturn ? 'return-up-back' : 'play-skip-forward'}
        size={20}
        color="accentColor"
      />
    </FooterButton>
  );
});

/** Previous song, the song list and the next song by name. */
export function SetFooter({ performance, pageText, isWide, actions }) {
  const styles = useStyles(createStyles);
  const { previousSong, nextSong, isRequest, positionInSet, songCount, songs } = performance;
  const isSet = songs[0].item !== null;
  const progress = (positionInSet.songIndex + 1) / songCount;

  return (
    <View testID="set-footer" style={styles.row}>
      {isSet && <View style={[styles.progress, { width: `${progress * 100}%` }]} />}
      <PreviousSongButton
        title={previousSong?.title}
        isWide={isWide}
        onPress={actions.goToPreviousSong}
      />
      {isSet && <SongListButton text={pageText} onPress={actions.openSongList} />}
      <NextSongButton
        title={nextSong?.title}
        musicKey={nextSong && getSongKey(nextSong)}
        isReturn={isRequest}
        onPress={actions.goToNextSong}
      />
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
    narrowButton: {
      minWidth: SIZE.touchTarget,
      gap: 6,
      paddingLeft: SPACE.sm,
      paddingRight: SPACE.sm,
    },
    previous: { flex: 1 },
    list: { justifyContent: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.xs },
    next: { flex: 1, justifyContent: 'flex-end', gap: SPACE.sm + 2, paddingLeft: SPACE.xs },
    title: { flexShrink: 1 },
  });
