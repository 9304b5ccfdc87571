import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { PressableArea } from '../../../components/controls/PressableArea';
import { Icon } from '../../../components/theme/Icon';
import { RADIUS, SIZE } from '../../../constants/theme';
import { useStyles } from '../../../contexts/ThemeContext';
import { mapComposedToSource } from '../../../lib/pages/pagePositions';
import { snapToGap } from '../../../lib/pages/splitLines';
import { mapComposedToView } from '../../../lib/pages/viewPositions';
import { DRAG_SNAP_DISTANCE, DraggedSplitLine } from './DraggedSplitLine';
import { PageHint } from './PageHint';
import { PointerSurface } from './PointerSurface';
import { useSplitLines } from './useSplitLines';

// In page units: half of a tall system, so a tap on the music still lands in a gap.
const TAP_SNAP_DISTANCE = 160;
const BADGE_SIZE = 26;

function GapMarker({ top, label, color, onPress }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.marker, { top: top - SIZE.touchTarget / 2 }]}>
      <View style={[styles.markerLine, { borderColor: color }]} />
      <PressableArea aria-label={label} focusable={false} onPress={onPress} style={styles.button}>
        <View style={styles.badge}>
          <Icon name="add" size={18} color="onAccentColor" />
        </View>
      </PressableArea>
    </View>
  );
}

/** Shows where a page can split. A tap inserts at the nearest gap, and a drag inserts anywhere. */
export function SplitLayer({
  markup,
  composedPage,
  view,
  pageColors,
  simultaneousGestures,
  capturePixels,
}) {
  const { lines, isLoading, loadLines } = useSplitLines(composedPage, capturePixels);
  const visibleLines = lines.filter((y) => y >= view.top && y <= view.top + view.height);
  const lineY = useSharedValue(null);

  // A tap can wait for the gaps, and the user can cancel or tap again in that time.
  const canInsertRef = useRef(false);
  useEffect(() => {
    canInsertRef.current = true;
    return () => {
      canInsertRef.current = false;
    };
  }, []);

  function insertAt(y) {
    if (!canInsertRef.current) return;
    canInsertRef.current = false;
    markup.placeInsertion(composedPage, mapComposedToSource(composedPage.segments, { x: 0, y }).y);
  }

  async function insertNear(y) {
    insertAt(snapToGap(y, await loadLines(), TAP_SNAP_DISTANCE));
  }

  function handleDragMove(pointer) {
    'worklet';
    lineY.set(snapToGap(pointer.y, lines, DRAG_SNAP_DISTANCE / view.pointsPerUnit));
  }

  function handleDragEnd(isCompleted) {
    'worklet';
    if (isCompleted) scheduleOnRN(insertAt, lineY.get());
    lineY.set(null);
  }

  function handleTap(pointer) {
    'worklet';
    lineY.set(pointer.y);
    scheduleOnRN(insertNear, pointer.y);
  }

  return (
    <PointerSurface
      view={view}
      simultaneousGestures={simultaneousGestures}
      onDragStart={handleDragMove}
      onDragMove={handleDragMove}
      onDragEnd={handleDragEnd}
      onTap={handleTap}
    >
      {visibleLines.map((y, index) => (
        <GapMarker
          key={y}
          top={mapComposedToView(view, { x: 0, y }).y}
          label={`Insert at gap ${index + 1} of ${visibleLines.length}`}
          color={pageColors.accent}
          onPress={() => insertAt(y)}
        />
      ))}
      <DraggedSplitLine lineY={lineY} view={view} color={pageColors.accent} />
      {isLoading && <PageHint isBusy text="Finding the gaps…" />}
    </PointerSurface>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    marker: {
      position: 'absolute',
      left: 0,
      right: 0,
      flexDirection: 'row',
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    // iOS draws a dashed border only when all four sides have one width.
    markerLine: {
      flex: 1,
      height: 0,
      borderStyle: 'dashed',
      borderWidth: 1,
      pointerEvents: 'none',
    },
    button: {
      alignItems: 'center',
      justifyContent: 'center',
      width: SIZE.touchTarget,
      height: SIZE.touchTarget,
    },
    badge: {
      alignItems: 'center',
      justifyContent: 'center',
      width: BADGE_SIZE,
      height: BADGE_SIZE,
      backgroundColor: colors.accentBackground,
      borderRadius: RADIUS.round,
    },
  });
