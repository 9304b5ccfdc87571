import { memo, useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '../../components/theme/ThemedText';
import { useTextScale } from '../../components/theme/useTextScale';
import { SIZE, SPACE } from '../../constants/theme';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { createLibraryLayout, findSection, isAlphabetical } from '../../lib/scores/libraryLayout';
import { listSearchWords } from '../../lib/scores/searchText';
import { AlphabetIndex } from './AlphabetIndex';
import { RecyclingList } from './RecyclingList';
import { ScoreRow } from './ScoreRow';
import { useLibraryPanes } from './useLibraryPanes';

const LETTER_PADDING = 12;

// Known heights let the A–Z index jump to an exact offset without rendering the rows between.
function getRowHeights(textScale) {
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
  const textScale = useTextScale();
  const { isSpacious } = useLibraryPanes();
  const isWide = useIsWideLayout();
  const listRef = useRef(null);
  // Null at the top, where the first letter depends on the search.
  const [scrolledLetter, setScrolledLetter] = useState(null);
  const { query, sort } = filter;
  const isRanked = listSearchWords(query).length > 0;
  const searchKey = JSON.stringify([filter, keyFilter]);
  const layout = useMemo(
    () => createLibraryLayout(scores, isRanked ? 'rank' : sort, getRowHeights(textScale)),
    [scores, isRanked, sort, textScale],
  );
  const hasIndex = isAlphabetical(sort);
  // A search hides the index. A narrow list takes its room, and a wide one keeps its columns still.
  const hasIndexMargin = hasIndex && (isSpacious || !isRanked);

  const jumpToOffset = useCallback((offset) => listRef.current.jumpTo(offset), []);

  useLayoutEffect(() => jumpToOffset(0), [searchKey, jumpToOffset]);

  function followLetter(offset) {
    setScrolledLetter(offset > 0 ? findSection(layout, offset).letter : null);
  }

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
        isSpacious={isSpacious}
        {...rowProps}
      />
    );
  }

  return (
    <View style={[styles.area, isWide && styles.wideArea, hasIndexMargin && styles.areaWithIndex]}>
      <RecyclingList
        ref={listRef}
        layout={layout}
        renderRow={renderRow}
        onOffsetChange={followLetter}
      />
      {hasIndex && !isPartial && (
        <AlphabetIndex
          sections={layout.sections}
          currentLetter={scrolledLetter ?? layout.sections[0].letter}
          isHidden={isRanked}
          onJump={jumpToOffset}
        />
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
