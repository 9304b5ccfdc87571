import { memo, useCallback, useEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, ThemedText } from '../../components/ThemedText';
import { SIZE, SPACE } from '../../constants/theme';
import { useSettings } from '../../contexts/SettingsContext';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { listLibraryRows } from '../../lib/scores/listLibraryRows';
import { AlphabetIndex, INDEX_WIDTH } from './AlphabetIndex';
import { ScoreRow } from './ScoreRow';

const CATEGORY_PILLS_MIN_WIDTH = 1000;

// Known heights let the A–Z index jump to an exact offset without rendering the rows between.
function getRowHeights(fontScale) {
  const textScale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  return { score: 22 + Math.ceil(40 * textScale), letter: 18 + Math.ceil(15 * textScale) };
}

// Keys by position reuse the mounted rows for the results of the next keystroke.
function getRowKey(_, rowIndex) {
  return String(rowIndex);
}

function getRowLayout(rows, rowIndex) {
  return { index: rowIndex, offset: rows[rowIndex].offset, length: rows[rowIndex].height };
}

const RowList = memo(function RowList({ listRef, rows, selectedIds, ...rowProps }) {
  const { width, height } = useWindowDimensions();
  const screenRowCount = Math.ceil(height / rows.at(-1).height);

  function renderRow({ item: { offset, letter, ...row } }) {
    if (letter) {
      return (
        <View style={[styles.letterRow, { height: row.height }]}>
          <ThemedText variant="sectionLabel" color="tertiaryTextColor">
            {letter}
          </ThemedText>
        </View>
      );
    }
    return (
      <ScoreRow
        {...row}
        {...rowProps}
        isSelected={selectedIds?.has(row.score.id)}
        showsCategoryPills={width >= CATEGORY_PILLS_MIN_WIDTH}
      />
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemLayout={getRowLayout}
      initialNumToRender={screenRowCount}
      maxToRenderPerBatch={screenRowCount}
      windowSize={3}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
});

/**
 * The scores in cards, with the A–Z index unless `isRanked`. It returns to the top when `searchKey`
 * changes.
 */
export function ScoreList({ scores, isRanked, searchKey, ...rowListProps }) {
  const { librarySort } = useSettings().settings;
  const { fontScale } = useWindowDimensions();
  const isWide = useIsWideLayout();
  const listRef = useRef(null);
  const { rows, offsetByLetter } = useMemo(
    () => listLibraryRows(scores, isRanked ? 'rank' : librarySort, getRowHeights(fontScale)),
    [scores, isRanked, librarySort, fontScale],
  );
  const hasIndex = rows.length > scores.length;

  const scrollToOffset = useCallback((offset) => {
    listRef.current.scrollToOffset({ offset, animated: false });
  }, []);

  useEffect(() => scrollToOffset(0), [searchKey, scrollToOffset]);

  return (
    <View style={[styles.area, isWide && styles.wideArea, !hasIndex && styles.areaWithoutIndex]}>
      <RowList listRef={listRef} rows={rows} {...rowListProps} />
      {hasIndex && <AlphabetIndex offsetByLetter={offsetByLetter} onJump={scrollToOffset} />}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, paddingLeft: SPACE.md, paddingRight: INDEX_WIDTH },
  wideArea: { paddingLeft: SPACE.lg },
  areaWithoutIndex: { paddingRight: SPACE.md, paddingTop: SPACE.sm },
  content: { paddingBottom: SIZE.floatingControlClearance },
  letterRow: { justifyContent: 'flex-end', paddingBottom: 6, paddingLeft: SPACE.xs },
});
