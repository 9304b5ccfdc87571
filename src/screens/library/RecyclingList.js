import { useDeferredValue, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SIZE } from '../../constants/theme';
import { clamp } from '../../lib/numbers';
import { findRowIndex } from '../../lib/scores/listLibraryRows';

// Rows this far outside the view are ready before a scroll shows them.
const OVERSCAN_DISTANCE = 400;

function listRowsBetween(rows, top, bottom) {
  return rows.slice(findRowIndex(rows, top), findRowIndex(rows, bottom) + 1);
}

/**
 * A list of `rows` with known `offset` and `height`, which reuses its mounted rows. `ref` has
 * `jumpTo(offset)`, which is exact and takes one render. FlashList estimates the offsets of rows
 * that it has not measured, and FlatList mounts new rows after every jump.
 */
export function RecyclingList({ ref, rows, renderRow }) {
  const { height: windowHeight } = useWindowDimensions();
  const scrollViewRef = useRef(null);
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const [topRowIndex, setTopRowIndex] = useState(0);

  const followOffset = (offset) => setTopRowIndex(findRowIndex(rows, offset));

  useImperativeHandle(ref, () => ({
    jumpTo(offset) {
      followOffset(offset);
      scrollViewRef.current.scrollTo({ y: offset, animated: false });
    },
  }));

  const lastRow = rows.at(-1);
  const contentHeight = lastRow.offset + lastRow.height;
  // The top row may be scrolled out by up to its own height.
  const shownHeight = (measuredHeight || windowHeight) + lastRow.height;
  const top = clamp(
    (rows[topRowIndex] ?? lastRow).offset,
    0,
    Math.max(contentHeight - shownHeight, 0),
  );
  const bottom = top + shownHeight;

  // The rows in view render first. The rows around them follow one render later.
  const nearbyRows = useDeferredValue(
    useMemo(
      () => listRowsBetween(rows, top - OVERSCAN_DISTANCE, bottom + OVERSCAN_DISTANCE),
      [rows, top, bottom],
    ),
  );
  const offscreenRows = nearbyRows.filter(
    (row) => row.offset + row.height <= top || row.offset > bottom,
  );

  // A key is a slot, which the row that scrolls in takes from the row that scrolls out.
  const slotCount = Math.ceil((windowHeight + 2 * OVERSCAN_DISTANCE) / lastRow.height) + 3;
  const rowsByKey = new Map(
    [...offscreenRows, ...listRowsBetween(rows, top, bottom)].map((row) => [
      row.letter ?? row.scoreIndex % slotCount,
      row,
    ]),
  );
  // Screen readers follow the order of the children.
  const keyedRows = [...rowsByKey].sort(([, first], [, second]) => first.offset - second.offset);

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={({ nativeEvent }) => setMeasuredHeight(nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => followOffset(nativeEvent.contentOffset.y)}
      scrollEventThrottle={16}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ height: contentHeight + SIZE.floatingControlClearance }}
    >
      {keyedRows.map(([key, row]) => (
        <View key={key} style={[styles.row, { top: row.offset, height: row.height }]}>
          {renderRow(row)}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0 },
});
