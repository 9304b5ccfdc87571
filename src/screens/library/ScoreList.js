import { memo, useCallback, useLayoutEffect, useMemo, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, ThemedText } from '../../components/theme/ThemedText';
import { SIZE, SPACE } from '../../constants/theme';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { clamp } from '../../lib/numbers';
import { createLibraryLayout } from '../../lib/scores/libraryLayout';
import { listSearchWords } from '../../lib/scores/searchText';
import { AlphabetIndex } from './AlphabetIndex';
import { RecyclingList } from './RecyclingList';
import { ScoreRow } from './ScoreRow';

const LETTER_PADDING = 12;

// Known heights let the A–Z index jump to an exact offset without rendering the rows between.
function getRowHeights(fontScale) {
  const textScale = clamp(fontScale, 1, MAX_FONT_SCALE);
  return { score: 22 + Math.ceil(40 * textScale), letter: 18 + Math.ceil(15 * textScale) };
}

const LetterHeader = memo(function LetterHeader({ letter, offset }) {
  return (
    <ThemedText
      variant="sectionLabel"
      color="tertiaryTextColor"
      style={[styles.letter, { top: offset + LETTER_PADDING }]}
    >
      {letter}
    </ThemedText>
  );
});

/**
 * The `scores` that `filter` and `keyFilter` found, in cards. It returns to the top when either
 * changes. `isPartial` means that more scores are still loading.
 */
export const ScoreList = memo(function ScoreList({
  scores,
  filter,
  keyFilter,
  isPartial,
  selectedIds,
  ...rowProps
}) {
  const { fontScale, width } = useWindowDimensions();
  const isWide = useIsWideLayout();
  const listRef = useRef(null);
  const { query, sort } = filter;
  const isRanked = listSearchWords(query).length > 0;
  const searchKey = JSON.stringify([filter, keyFilter]);
  const layout = useMemo(
    () => createLibraryLayout(scores, isRanked ? 'rank' : sort, getRowHeights(fontScale)),
    [scores, isRanked, sort, fontScale],
  );
  const hasIndex = sort === 'title' || sort === 'composer';

  const jumpToOffset = useCallback((offset) => listRef.current.jumpTo(offset), []);

  useLayoutEffect(() => jumpToOffset(0), [searchKey, jumpToOffset]);

  function renderRow({ letter, score, offset, height, isFirst, isLast }) {
    if (letter) return <LetterHeader letter={letter} offset={offset} />;
    return (
      <ScoreRow
        score={score}
        offset={offset}
        height={height}
        isFirst={isFirst}
        isLast={isLast}
        isSelected={selectedIds?.has(score.id)}
        showsCategoryPills={width >= SIZE.spaciousMinWidth}
        {...rowProps}
      />
    );
  }

  return (
    <View style={[styles.area, isWide && styles.wideArea, hasIndex && styles.areaWithIndex]}>
      <RecyclingList ref={listRef} layout={layout} renderRow={renderRow} />
      {hasIndex && !isPartial && (
        <AlphabetIndex sections={layout.sections} isHidden={isRanked} onJump={jumpToOffset} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  area: { flex: 1, paddingHorizontal: SPACE.md, paddingTop: SPACE.xs },
  wideArea: { paddingLeft: SPACE.lg },
  areaWithIndex: { paddingRight: SIZE.touchTarget },
  letter: { position: 'absolute', left: SPACE.xs },
});
