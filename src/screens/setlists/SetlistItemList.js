import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { SIZE, SPACE } from '../../constants/theme';
import { listSetlistRows } from '../../lib/setlists/setlistItems';
import { SetHeadingRow } from './SetHeadingRow';
import { SetlistItemRow } from './SetlistItemRow';

// Without an activation distance the drag gesture takes every scroll.
const ACTIVATION_DISTANCE = 10;
// Each mounted row has its own animated style, so only two screens on either side stay mounted.
const WINDOW_SIZE = 5;

function getRowKey({ item }) {
  return item.id;
}

/** The draggable songs and headings. The row callbacks must be stable, since rows are memoised. */
export function SetlistItemList({ items, hasColumns, onMove, onPerform, onEdit, onChooseScore }) {
  const rows = useMemo(() => listSetlistRows(items), [items]);
  const [isDragging, setIsDragging] = useState(false);

  const renderRow = useCallback(
    ({ item: row, drag, isActive }) => {
      const rowProps = { ...row, isDragged: isActive, onEdit, onDragStart: drag };
      return row.item.kind === 'heading' ? (
        <SetHeadingRow {...rowProps} />
      ) : (
        <SetlistItemRow
          {...rowProps}
          hasColumns={hasColumns}
          onPerform={onPerform}
          onChooseScore={onChooseScore}
        />
      );
    },
    [hasColumns, onChooseScore, onEdit, onPerform],
  );

  function endDrag({ from, to }) {
    setIsDragging(false);
    onMove(from, to);
  }

  return (
    <DraggableFlatList
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      activationDistance={ACTIVATION_DISTANCE}
      initialNumToRender={14}
      windowSize={WINDOW_SIZE}
      // The scroll view's own gesture would otherwise win a fast first move and strand the row.
      enabled={!isDragging}
      onDragBegin={() => setIsDragging(true)}
      onDragEnd={endDrag}
      containerStyle={styles.container}
      contentContainerStyle={[styles.content, hasColumns && styles.wideContent]}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // The bottom padding clears the floating metronome control and the Undo message.
  content: { paddingHorizontal: SPACE.md, paddingBottom: SIZE.floatingControlClearance },
  wideContent: { paddingHorizontal: SPACE.lg },
});
