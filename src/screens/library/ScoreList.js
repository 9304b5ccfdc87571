import { memo, useCallback, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, ThemedText } from '../../components/theme/ThemedText';
import { SIZE, SPACE } from '../../constants/theme';
import { useSettings } from '../../contexts/SettingsContext';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { clamp } from '../../lib/numbers';
import { listLibraryRows } from '../../lib/scores/listLibraryRows';
import { AlphabetIndex, INDEX_WIDTH } from './AlphabetIndex';
import { RecyclingList } from './RecyclingList';
import { ScoreRow } from './ScoreRow';

// Known heights let the A–Z index jump to an exact offset without rendering the rows between.
function getRowHeights(fontScale) {
  const textScale = clamp(fontScale, 1, MAX_FONT_SCALE);
  return { score: 22 + Math.ceil(40 * textScale), letter: 18 + Math.ceil(15 * textScale) };
}

const RowList = memo(function RowList({ listRef, rows, selectedIds, ...rowProps }) {
  const showsCategoryPills = useWindowDimensions().width >= SIZE.spaciousMinWidth;

  function renderRow({ letter, score, isFirst, isLast }) {
    if (letter) {
      return (
        <ThemedText variant="sectionLabel" color="tertiaryTextColor" style={styles.letter}>
          {letter}
        </ThemedText>
      );
    }
    return (
      <ScoreRow
        score={score}
        isFirst={isFirst}
        isLast={isLast}
        isSelected={selectedIds?.has(score.id)}
        showsCategoryPills={showsCategoryPills}
        {...rowProps}
      />
    );
  }

  return <RecyclingList ref={listRef} rows={rows} renderRow={renderRow} />;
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

  const scrollToOffset = useCallback((offset) => listRef.current.jumpTo(offset), []);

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
  letter: { position: 'absolute', bottom: 6, left: SPACE.xs },
});
