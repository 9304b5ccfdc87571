import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ThemedText } from '../../components/ThemedText';
import { SIZE, SPACE } from '../../constants/theme';
import { useSettings } from '../../contexts/SettingsContext';
import { listLibraryRows } from '../../lib/scores/listLibraryRows';
import { AlphabetIndex, INDEX_WIDTH } from './AlphabetIndex';
import { ScoreRow } from './ScoreRow';

const CATEGORY_PILLS_MIN_WIDTH = 1000;
const NO_POSITION_TRACKING = { disabled: true };

function getRowType(row) {
  return row.score ? 'score' : 'letter';
}

function RowList({ listRef, rows, categories, selectedIds, onPress, onShowActions }) {
  const { width } = useWindowDimensions();

  const renderRow = useCallback(
    ({ item: row }) =>
      row.score ? (
        <ScoreRow
          {...row}
          categories={categories}
          isSelected={selectedIds?.has(row.score.id)}
          showsCategoryPills={width >= CATEGORY_PILLS_MIN_WIDTH}
          onPress={onPress}
          onShowActions={onShowActions}
        />
      ) : (
        <ThemedText variant="sectionLabel" color="tertiaryTextColor" style={styles.letter}>
          {row.letter}
        </ThemedText>
      ),
    [categories, selectedIds, width, onPress, onShowActions],
  );

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      getItemType={getRowType}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_POSITION_TRACKING}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const MemoizedRowList = memo(RowList);

/** The scores in cards, with the A–Z index. It returns to the top when `searchKey` changes. */
export function ScoreList({ scores, searchKey, ...rowListProps }) {
  const { librarySort } = useSettings().settings;
  const isWide = useWindowDimensions().width >= SIZE.twoPaneMinWidth;
  const listRef = useRef(null);
  const { rows, rowIndexByLetter } = useMemo(
    () => listLibraryRows(scores, librarySort),
    [scores, librarySort],
  );
  const hasIndex = rows.length > scores.length;

  useEffect(() => {
    listRef.current.scrollToTop();
  }, [searchKey]);

  const scrollToRow = useCallback((rowIndex) => {
    const offset = listRef.current.getLayout(rowIndex).y;
    listRef.current.scrollToOffset({ offset, animated: false });
  }, []);

  return (
    <View style={[styles.area, isWide && styles.wideArea, !hasIndex && styles.areaWithoutIndex]}>
      <MemoizedRowList listRef={listRef} rows={rows} {...rowListProps} />
      {hasIndex && <AlphabetIndex rowIndexByLetter={rowIndexByLetter} onJump={scrollToRow} />}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, paddingLeft: SPACE.md, paddingRight: INDEX_WIDTH },
  wideArea: { paddingLeft: SPACE.lg },
  areaWithoutIndex: { paddingRight: SPACE.md, paddingTop: SPACE.sm },
  content: { paddingBottom: SPACE.xxl + SPACE.lg },
  letter: { paddingBottom: 6, paddingLeft: SPACE.xs, paddingTop: SPACE.sm + SPACE.xs },
});
