import { StyleSheet, View } from 'react-native';

import { PAGE_COLORS } from '../../constants/pageColors';
import { getTint, RADIUS, SPACE } from '../../constants/theme';
import { PressableArea } from '../controls/PressableArea';
import { Icon } from '../theme/Icon';
import { ThemedText } from '../theme/ThemedText';

const ACCENT_COLOR = PAGE_COLORS.day.accent;
const LABEL_AREA_WIDTH = 270;
const LABEL_HEIGHT = 24;

/** Returns the frame around a note's column, or around a whole bar. */
function getFrame({ measures, staffSpace, middleLineY }, { measureIndex, noteIndex }, hasStem) {
  const measure = measures.find((candidate) => candidate.measureIndex === measureIndex);
  const box = measure.noteBoxes[noteIndex];
  const staffReach = 2.7 * staffSpace;
  if (!box) {
    const left = measure.notesX + staffSpace / 4;
    const width = measure.x + measure.width - staffSpace / 3 - left;
    return { left, width, top: middleLineY - staffReach, height: 2 * staffReach };
  }
  const padding = 0.8 * staffSpace;
  const stemHeight = hasStem ? 3.5 * staffSpace : padding;
  // A stem points up from below the middle line, and otherwise down.
  const isStemUp = box.y + box.height / 2 > middleLineY + staffSpace / 4;
  const noteTop = box.y - (isStemUp ? stemHeight : padding);
  const noteBottom = box.y + box.height + (isStemUp ? padding : stemHeight);
  const top = Math.min(middleLineY - staffReach, noteTop);
  const bottom = Math.max(middleLineY + staffReach, noteBottom);
  return { left: box.x - padding, width: box.width + 2.2 * padding, top, height: bottom - top };
}

/** Frames the selection and names it. With `onDeselect`, the name is a button that calls it. */
export function SelectionMarker({ system, selection, note, text, onDeselect }) {
  const frame = getFrame(system, selection, Boolean(note?.pitch) && note.duration !== 'whole');
  const centeredLeft = frame.left + (frame.width - LABEL_AREA_WIDTH) / 2;
  const left = Math.max(0, Math.min(centeredLeft, system.width - LABEL_AREA_WIDTH));
  const label = (
    <ThemedText
      variant="caption"
      color="onAccentColor"
      maxFontSizeMultiplier={1.15}
      numberOfLines={1}
    >
      {text}
    </ThemedText>
  );

  return (
    <>
      <View style={[styles.frame, selection.noteIndex === null && styles.measureFrame, frame]} />
      <View aria-live="polite" style={[styles.labelArea, { left }]}>
        {onDeselect ? (
          <PressableArea
            aria-label={`Deselect ${text}`}
            hitSlop={{ top: SPACE.md + SPACE.xs }}
            onPress={onDeselect}
            style={styles.label}
          >
            {label}
            <Icon name="close" size={16} color="onAccentColor" />
          </PressableArea>
        ) : (
          <View style={[styles.label, styles.passive]}>{label}</View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    backgroundColor: getTint(ACCENT_COLOR),
    borderColor: ACCENT_COLOR,
    borderRadius: RADIUS.badge,
    borderWidth: 2,
    pointerEvents: 'none',
  },
  measureFrame: { borderWidth: 0 },
  labelArea: {
    position: 'absolute',
    bottom: 0,
    width: LABEL_AREA_WIDTH,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  label: {
    height: LABEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    backgroundColor: ACCENT_COLOR,
    borderRadius: RADIUS.round,
    paddingHorizontal: 10,
  },
  passive: { pointerEvents: 'none' },
});
