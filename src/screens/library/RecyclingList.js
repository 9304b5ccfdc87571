import { Fragment, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { SIZE } from '../../constants/theme';
import { useValueAfterPaint } from '../../hooks/useValueAfterPaint';
import { findScoreIndex, listRows } from '../../lib/scores/libraryLayout';

// This many scores above and below the viewport are ready before a scroll shows them.
const OVERSCAN_COUNT = 6;

/**
 * Shows a library `layout` with a fixed set of mounted rows. `renderRow` must position each row at
 * its `offset`. `ref` has `jumpTo(offset)`, which is exact and takes one render. FlashList estimates
 * the offsets of rows that it has not measured, and FlatList mounts new rows after every jump.
 */
export function RecyclingList({ ref, layout, renderRow, onOffsetChange }) {
  const { height: windowHeight } = useWindowDimensions();
  const scrollViewRef = useRef(null);
  const scrollOffsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(null);
  const [topIndex, setTopIndex] = useState(0);

  function followOffset(offset) {
    scrollOffsetRef.current = offset;
    setTopIndex(findScoreIndex(layout, offset));
    onOffsetChange(offset);
  }

  function handleLayout({ nativeEvent }) {
    // A hidden list has no height. It keeps its rows for when it shows again.
    if (nativeEvent.layout.height > 0) setViewportHeight(nativeEvent.layout.height);
  }

  useImperativeHandle(ref, () => ({
    jumpTo(offset) {
      if (offset === scrollOffsetRef.current) return;
      followOffset(offset);
      scrollViewRef.current.scrollTo({ y: offset, animated: false });
    },
  }));

  const visibleCount = Math.ceil((viewportHeight ?? windowHeight) / layout.rowHeights.score);
  const slotCount = visibleCount + 2 * OVERSCAN_COUNT;
  const visibleRows = listRows(layout, topIndex, visibleCount);

  // The rows around the viewport follow one frame later, so until then they may be outdated.
  const nearbyRows = useValueAfterPaint(
    useMemo(
      () => (viewportHeight ? listRows(layout, topIndex - OVERSCAN_COUNT, slotCount) : []),
      [layout, topIndex, slotCount, viewportHeight],
    ),
  );
  const top = visibleRows[0].offset;
  const bottom = top + visibleCount * layout.rowHeights.score;
  const offscreenRows = nearbyRows.filter((row) => row.offset < top || row.offset >= bottom);

  // The score that scrolls in takes the slot of the one that scrolls out. An object lists integer
  // keys in ascending order, so no view is reordered. VoiceOver and TalkBack go by position.
  const rowsByKey = Object.fromEntries(
    [...offscreenRows, ...visibleRows].map((row) => [
      row.letter ?? row.scoreIndex % slotCount,
      row,
    ]),
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="score-list"
      onLayout={handleLayout}
      onScroll={({ nativeEvent }) => followOffset(nativeEvent.contentOffset.y)}
      scrollEventThrottle={16}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ height: layout.height + SIZE.floatingControlClearance }}
    >
      {Object.entries(rowsByKey).map(([key, row]) => (
        <Fragment key={key}>{renderRow(row)}</Fragment>
      ))}
    </ScrollView>
  );
}
