import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { PressableArea } from '../../../components/controls/PressableArea';
import { KeyBadge } from '../../../components/keys/KeyBadge';
import { BottomSheet } from '../../../components/sheets/BottomSheet';
import { ThemedText } from '../../../components/theme/ThemedText';
import { RADIUS, SIZE, SPACE } from '../../../constants/theme';
import { useStyles } from '../../../contexts/ThemeContext';
import { describeSong, getSongKey } from '../../../lib/viewer/songs';

// The list opens with this many played songs above the current one.
const EARLIER_ROW_COUNT = 2;

function SongRow({ song, songIndex, startsSet, isCurrent, onPress }) {
  const styles = useStyles(createStyles);
  const detail = describeSong({ item: song.item, score: song.score ?? song.item.score });
  return (
    <View>
      {startsSet && (
        <ThemedText
          role="heading"
          variant="sectionLabel"
          color="tertiaryTextColor"
          style={styles.heading}
        >
          {song.setName}
        </ThemedText>
      )}
      <PressableArea
        aria-label={`${songIndex + 1}. ${song.title}${isCurrent ? ', playing now' : ''}`}
        onPress={onPress}
        style={[styles.row, isCurrent && styles.currentRow]}
      >
        <ThemedText
          variant="label"
          color={isCurrent ? 'accentColor' : 'tertiaryTextColor'}
          isTabular
          style={styles.number}
        >
          {songIndex + 1}
        </ThemedText>
        <View style={styles.texts}>
          <ThemedText variant="rowTitle" numberOfLines={2}>
            {song.title}
          </ThemedText>
          {Boolean(detail || !song.scoreId) && (
            <ThemedText variant="detail" color="secondaryTextColor">
              {detail || 'No chart yet'}
            </ThemedText>
          )}
        </View>
        <KeyBadge musicKey={getSongKey(song)} />
      </PressableArea>
    </View>
  );
}

/** Lists the set, and jumps to the song that is pressed. */
export function SongListSheet({ title, songs, currentIndex, onSelect, onClose }) {
  function renderSong({ item: song, index }) {
    return (
      <SongRow
        song={song}
        songIndex={index}
        startsSet={Boolean(song.setName) && song.setName !== songs[index - 1]?.setName}
        isCurrent={index === currentIndex}
        onPress={() => {
          onClose();
          onSelect(index);
        }}
      />
    );
  }

  return (
    <BottomSheet title={title} isTall onClose={onClose}>
      <FlashList
        data={songs}
        keyExtractor={(song) => song.key}
        renderItem={renderSong}
        initialScrollIndex={
          currentIndex > EARLIER_ROW_COUNT ? currentIndex - EARLIER_ROW_COUNT : undefined
        }
      />
    </BottomSheet>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    heading: { marginBottom: SPACE.xs, marginLeft: SPACE.sm, marginTop: SPACE.sm + SPACE.xs },
    row: {
      minHeight: SIZE.stageControl,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.sm + SPACE.xs,
      borderColor: 'transparent',
      borderRadius: RADIUS.control,
      borderWidth: SIZE.hairline,
      padding: SPACE.sm,
    },
    currentRow: { backgroundColor: colors.screenBackground, borderColor: colors.accentColor },
    number: { minWidth: SPACE.lg, textAlign: 'center' },
    texts: { flex: 1 },
  });
