import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActionButton } from '../../components/controls/ActionButton';
import { EmptyListMessage } from '../../components/feedback/EmptyListMessage';
import { QueryContent } from '../../components/feedback/QueryContent';
import { EditorHeader } from '../../components/layout/EditorHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ThemedText } from '../../components/theme/ThemedText';
import { SPACE } from '../../constants/theme';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { formatCount } from '../../lib/text/formatValues';
import { listScoresOfFile } from '../../storage/importDuplicates';
import { getScore } from '../../storage/scores';
import { BookPreview } from './BookPreview';
import { ConfirmSplitSheet } from './ConfirmSplitSheet';
import { SongList } from './SongList';
import { SongSheet } from './SongSheet';
import { useBookSongs } from './useBookSongs';
import { useSplitActions } from './useSplitActions';

const SIDE_LIST_WIDTH = 420;

async function loadBook(database, scoreId) {
  const book = await getScore(database, scoreId);
  return { book, existingScores: book ? await listScoresOfFile(database, book.fileId) : [] };
}

function SplitHeader({ bookTitle, onBack, children }) {
  return (
    <EditorHeader onBack={onBack}>
      <View style={styles.titles}>
        <ThemedText role="heading" variant="rowTitle" numberOfLines={2}>
          Split into songs
        </ThemedText>
        {bookTitle && (
          <ThemedText variant="detail" color="secondaryTextColor" numberOfLines={1}>
            {bookTitle}
          </ThemedText>
        )}
      </View>
      {children}
    </EditorHeader>
  );
}

function BookSplitter({ book, existingScores, initialIndex, onBack }) {
  const split = useBookSongs({ book, existingScores, initialIndex });
  const { loadIndex, saveSongs } = useSplitActions(book, split);
  const [editedSong, setEditedSong] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const songCount = split.validSongs.length;

  return (
    <>
      <SplitHeader bookTitle={book.title} onBack={onBack}>
        <ActionButton
          variant="primary"
          label={songCount > 0 ? `Add ${formatCount(songCount, 'song')}` : 'Add songs'}
          disabled={songCount === 0}
          onPress={() => setIsConfirming(true)}
        />
      </SplitHeader>
      <View style={[styles.panes, isLandscape && styles.landscapePanes]}>
        <BookPreview
          book={book}
          pageNumber={split.pageNumber}
          onShowPage={split.showPage}
          style={styles.pane}
        />
        <View style={isLandscape ? styles.sideList : styles.pane}>
          <SongList split={split} onEditSong={setEditedSong} onLoadIndex={loadIndex} />
        </View>
      </View>
      {editedSong && (
        <SongSheet
          song={editedSong}
          bookPageCount={book.pageCount}
          onSave={split.saveSong}
          onRemove={split.removeSong}
          onClose={() => setEditedSong(null)}
        />
      )}
      {isConfirming && (
        <ConfirmSplitSheet
          songCount={songCount}
          skippedCount={split.songs.length - songCount}
          onConfirm={saveSongs}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function SplitBookScreen({ navigation, route }) {
  const { scoreId, bookIndex } = route.params;
  // Loaded once: the split can delete the book while its page is still on screen.
  const bookQuery = useDatabaseQuery(
    ['splitBook', scoreId],
    (database) => loadBook(database, scoreId),
    {
      gcTime: 0,
      staleTime: 'static',
    },
  );
  const goBack = () => navigation.goBack();

  return (
    <ScreenLayout edges={['bottom']}>
      {bookQuery.data?.book ? (
        <BookSplitter {...bookQuery.data} initialIndex={bookIndex} onBack={goBack} />
      ) : (
        <>
          <SplitHeader onBack={goBack} />
          <QueryContent query={bookQuery}>
            {() => (
              <EmptyListMessage icon="book-outline" title="This book is no longer in your library">
                <ActionButton variant="primary" label="Go back" onPress={goBack} />
              </EmptyListMessage>
            )}
          </QueryContent>
        </>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  panes: { flex: 1, paddingTop: SPACE.md },
  landscapePanes: { flexDirection: 'row' },
  pane: { flex: 1 },
  sideList: { width: SIDE_LIST_WIDTH, maxWidth: '55%' },
});
