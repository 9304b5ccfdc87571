import { FlashList } from '@shopify/flash-list';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActionButton } from '../../components/controls/ActionButton';
import { NumberStepper } from '../../components/controls/NumberStepper';
import { EmptyListMessage } from '../../components/feedback/EmptyListMessage';
import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { ThemedText } from '../../components/theme/ThemedText';
import { SPACE } from '../../constants/theme';
import { formatCount } from '../../lib/text/formatValues';
import { SongRow } from './SongRow';

const MAX_PAGE_OFFSET = 999;
// In a narrower window, the two buttons share a row only without their icons.
const BUTTON_ICON_MIN_WINDOW_WIDTH = 360;

function NoSongsMessage() {
  return (
    <EmptyListMessage
      icon="book-outline"
      title="No songs yet"
      message="Turn to a song’s first page and add it, or load a CSV index of titles and pages. Your markings come along."
    />
  );
}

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
  const hasButtonIcons = useWindowDimensions().width >= BUTTON_ICON_MIN_WINDOW_WIDTH;

  const header = (
    <View style={styles.header}>
      {split.hasIndex && <OffsetControl split={split} />}
      <View style={styles.buttons}>
        <ActionButton
          icon={hasButtonIcons ? 'add' : undefined}
          label="Song starts here"
          onPress={() => onEditSong({ startPage: pageNumber, endPage: pageNumber })}
          style={styles.button}
        />
        <ActionButton
          icon={hasButtonIcons ? 'list-outline' : undefined}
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
      ListEmptyComponent={NoSongsMessage}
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
});
