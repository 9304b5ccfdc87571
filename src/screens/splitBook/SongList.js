import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/controls/ActionButton';
import { NumberStepper } from '../../components/controls/NumberStepper';
import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { ThemedText } from '../../components/theme/ThemedText';
import { SPACE } from '../../constants/theme';
import { formatCount } from '../../lib/text/formatValues';
import { SongRow } from './SongRow';

const MAX_PAGE_OFFSET = 999;

function OffsetControl({ split }) {
  const { pageOffset, selectedSong } = split;
  return (
    <RowGroup>
      <ListRow
        label="Page offset"
        detail={
          selectedSong
            ? `Adjust until you see “${selectedSong.title}”`
            : 'Tap a song to check its page'
        }
      >
        <NumberStepper
          label="page offset"
          value={pageOffset}
          valueText={pageOffset > 0 ? `+${pageOffset}` : pageOffset}
          min={-MAX_PAGE_OFFSET}
          max={MAX_PAGE_OFFSET}
          onChange={split.setPageOffset}
        />
      </ListRow>
    </RowGroup>
  );
}

/** The songs to create, under the controls that add them. `split` comes from `useBookSongs`. */
export function SongList({ split, onEditSong, onLoadIndex }) {
  const { songs, pageNumber, selectedSong, skippedTitles } = split;

  const header = (
    <View style={styles.header}>
      {split.hasIndex && <OffsetControl split={split} />}
      <View style={styles.buttons}>
        <ActionButton
          icon="add"
          label="Song starts here"
          onPress={() => onEditSong({ startPage: pageNumber, endPage: pageNumber })}
          style={styles.button}
        />
        <ActionButton
          icon="list-outline"
          label="Load index"
          onPress={onLoadIndex}
          style={styles.button}
        />
      </View>
      {skippedTitles.length > 0 && (
        <ThemedText variant="detail" color="warningColor" numberOfLines={3}>
          {`The index gives no page for ${formatCount(skippedTitles.length, 'song')}: ${skippedTitles.join(', ')}`}
        </ThemedText>
      )}
      {songs.length === 0 && (
        <ThemedText color="secondaryTextColor" style={styles.hint}>
          Turn to the first page of a song and add it, or load a CSV index with a title and a page
          on each row. Your markings come along.
        </ThemedText>
      )}
    </View>
  );

  return (
    <FlashList
      data={songs}
      keyExtractor={({ id }) => id}
      renderItem={({ item: song }) => (
        <SongRow
          song={song}
          isSelected={song.id === selectedSong?.id}
          onSelect={() => split.selectSong(song.id)}
          onEdit={() => onEditSong(song)}
        />
      )}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
  header: { gap: SPACE.sm, paddingBottom: SPACE.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1 },
  hint: { padding: SPACE.md, textAlign: 'center' },
});
