import { useMemo } from 'react';
import { StyleSheet, View, VirtualizedList } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useScrollIntoView } from '../../hooks/useScrollIntoView';
import { useStableCallback } from '../../hooks/useStableCallback';
import { createSystemEngraver } from '../../lib/manuscripts/createSystemEngraver';
import { appendMeasures } from '../../lib/manuscripts/editMeasures';
import {
  countSystems,
  getSystemGeometry,
  getSystemIndex,
} from '../../lib/manuscripts/editorSystems';
import { getFreeTicks } from '../../lib/manuscripts/manuscriptModel';
import { describeSelection, stepSelection } from '../../lib/manuscripts/selection';
import { PressableArea } from '../controls/PressableArea';
import { Icon } from '../theme/Icon';
import { ThemedText } from '../theme/ThemedText';
import { SystemRow } from './SystemRow';

const HEADING_HEIGHT = 64;
const PADDING = SPACE.sm;
const ADDED_MEASURE_COUNT = 4;

/** Does for a screen reader what taps do: selects notes, and adds one on the middle line. */
function runAccessibilityAction(editor, system, actionName) {
  const { manuscript, selection } = editor;
  const measureIndexes = system.measures.map(({ measureIndex }) => measureIndex);
  if (actionName === 'activate') {
    const measureIndex = measureIndexes.find((index) => getFreeTicks(manuscript, index) > 0);
    if (measureIndex === undefined) return;
    editor.addNote({ measureIndex, noteIndex: manuscript.measures[measureIndex].notes.length }, 0);
    return;
  }
  const start = measureIndexes.includes(selection.measureIndex)
    ? selection
    : { measureIndex: measureIndexes[0], noteIndex: null };
  const position = stepSelection(manuscript, start, actionName === 'increment' ? 1 : -1);
  editor.select({ ...position, isEditing: true });
}

function AddMeasuresButton({ pageColors, onPress }) {
  return (
    <PressableArea onPress={onPress} style={[styles.addButton, { borderColor: pageColors.faint }]}>
      <Icon name="add" color={pageColors.accent} />
      <ThemedText variant="label" style={{ color: pageColors.accent }}>
        Add {ADDED_MEASURE_COUNT} bars
      </ThemedText>
    </PressableArea>
  );
}

/** The scrolling systems of a sheet of `width` by `height` points, under an optional `heading`. */
export function SystemList({ editor, heading, pageColors, width, height }) {
  const { manuscript, selection } = editor;
  const geometry = useMemo(
    () => getSystemGeometry(width - 2 * PADDING, manuscript.timeSig),
    [width, manuscript.timeSig],
  );
  const engraveSystemAt = useMemo(() => createSystemEngraver(geometry), [geometry]);

  const headingHeight = heading ? HEADING_HEIGHT : PADDING;
  const getTop = (systemIndex) => headingHeight + systemIndex * geometry.height;
  const findSystem = (index) => getSystemIndex(manuscript, index, geometry.measuresPerSystem);
  const activeIndex = findSystem(selection.measureIndex);
  // When a note completes a bar, the system of the next bar comes into view as well.
  const isAdvancing = !editor.isEditing && getFreeTicks(manuscript, selection.measureIndex) === 0;
  const lastShownIndex = findSystem(selection.measureIndex + (isAdvancing ? 1 : 0));
  const isMotionReduced = useReducedMotion();
  const scrollProps = useScrollIntoView({
    top: getTop(activeIndex) - PADDING,
    bottom: getTop(lastShownIndex + 1) + PADDING,
    trigger: manuscript,
    isAnimated: !isMotionReduced,
  });

  const getSystem = (index) =>
    engraveSystemAt(manuscript, index, index === activeIndex ? selection : null);
  const handleTap = useStableCallback((index, point) => editor.tapSystem(getSystem(index), point));
  const handleAccessibilityAction = useStableCallback((index, actionName) =>
    runAccessibilityAction(editor, getSystem(index), actionName),
  );

  const marker = {
    selection,
    note: editor.note,
    text: describeSelection(manuscript, selection),
    onDeselect: editor.isEditing ? () => editor.selectMeasure(selection.measureIndex) : null,
  };

  function addMeasures() {
    const firstAddedMeasure = { measureIndex: manuscript.measures.length, noteIndex: null };
    editor.commit(appendMeasures(manuscript, ADDED_MEASURE_COUNT), firstAddedMeasure);
  }

  return (
    <VirtualizedList
      {...scrollProps}
      data={manuscript}
      getItemCount={() => countSystems(manuscript, geometry.measuresPerSystem)}
      getItem={(_, index) => index}
      keyExtractor={String}
      getItemLayout={(_, index) => ({ index, offset: getTop(index), length: geometry.height })}
      renderItem={({ index }) => (
        <SystemRow
          system={getSystem(index)}
          systemIndex={index}
          pageColors={pageColors}
          marker={index === activeIndex ? marker : null}
          onTap={handleTap}
          onAccessibilityAction={handleAccessibilityAction}
        />
      )}
      initialNumToRender={Math.ceil(height / geometry.height)}
      windowSize={3}
      ListHeaderComponent={<View style={{ height: headingHeight }}>{heading}</View>}
      ListFooterComponent={<AddMeasuresButton pageColors={pageColors} onPress={addMeasures} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PADDING, paddingBottom: SPACE.lg },
  addButton: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: SIZE.touchTarget,
    marginTop: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: SIZE.hairline,
    paddingHorizontal: SPACE.md,
  },
});
