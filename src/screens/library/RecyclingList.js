import { useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SIZE } from '../../constants/theme';
import { findRowIndex } from '../../lib/scores/listLibraryRows';

// Rows this far outside the window are ready before a scroll shows them.
const OVERSCAN_DISTANCE = 250;

/**
 * A list of `rows` with known `offset` and `height`, which reuses its mounted rows. `ref` has
 * `jumpTo(offset)`, which is exact and takes one render. FlashList estimates the offsets of rows
 * that it has not measured, and FlatList mounts new rows after every jump.
 */
export function RecyclingList({ ref, rows, renderRow }) {
  const { height: windowHeight } = useWindowDimensions();
  const scrollViewRef = useRef(null);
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
  const topOffset = Math.min((rows[topRowIndex] ?? lastRow).offset, contentHeight - windowHeight);
  const firstIndex = findRowIndex(rows, topOffset - OVERSCAN_DISTANCE);
  const lastIndex = findRowIndex(rows, Math.max(topOffset, 0) + windowHeight + OVERSCAN_DISTANCE);

  // A key is a slot, which the row that scrolls in takes from the row that scrolls out.
  const slotCount = Math.ceil((windowHeight + 2 * OVERSCAN_DISTANCE) / lastRow.height) + 2;
  const getKey = ({ letter, scoreIndex }) => letter ?? scoreIndex % slotCount;

  return (
    <ScrollView
      ref={scrollViewRef}
      onScroll={({ nativeEvent }) => followOffset(nativeEvent.contentOffset.y)}
      scrollEventThrottle={16}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ height: contentHeight + SIZE.floatingControlClearance }}
    >
      {rows.slice(firstIndex, lastIndex + 1).map((row) => (
        <View key={getKey(row)} style={[styles.row, { top: row.offset, height: row.height }]}>
          {renderRow(row)}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0 },
});
