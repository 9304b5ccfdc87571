import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableArea } from '../../components/controls/PressableArea';
import { KeyBadge } from '../../components/keys/KeyBadge';
import { Icon } from '../../components/theme/Icon';
import { ThemedText } from '../../components/theme/ThemedText';
import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { getItemKey } from '../../lib/setlists/setlistItems';
import { formatDuration } from '../../lib/text/formatValues';
import { DragHandle } from './DragHandle';

function Subtitle({ item: { score, capoFret } }) {
  const fret = capoFret ?? score?.capoFret;
  const parts = [fret && `Capo ${fret}`, score ? score.composer : 'Placeholder · not in library'];
  const text = parts.filter(Boolean).join(' · ');
  if (text === '') return null;
  return (
    <ThemedText
      variant="detail"
      color={score ? 'secondaryTextColor' : 'warningColor'}
      numberOfLines={score ? 1 : 2}
    >
      {text}
    </ThemedText>
  );
}

function PerformanceNote({ text, style }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.note, style]}>
      <Icon name="mic-outline" size={14} color="noteColor" />
      <ThemedText variant="detail" color="noteColor" numberOfLines={2} style={styles.noteText}>
        {text}
      </ThemedText>
    </View>
  );
}

function TempoAndLength({ score: { tempoBpm, durationSeconds } }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.figures}>
      <ThemedText variant="detail" color="secondaryTextColor" isTabular>
        {tempoBpm ? `${tempoBpm} BPM` : ''}
      </ThemedText>
      <ThemedText variant="detail" color="secondaryTextColor" isTabular style={styles.length}>
        {durationSeconds ? formatDuration(durationSeconds) : ''}
      </ThemedText>
    </View>
  );
}

/** A song or placeholder. The songs of one set join into a card. `hasColumns` suits a wide pane. */
export const SetlistItemRow = memo(function SetlistItemRow({
  item,
  songNumber,
  isFirstInSet,
  isLastInSet,
  isDragged,
  hasColumns,
  onPerform,
  onEdit,
  onChooseScore,
  onDragStart,
}) {
  const styles = useStyles(createStyles);
  const { score, performanceNote } = item;
  return (
    <View
      testID={isDragged ? 'dragged-item' : 'setlist-item'}
      style={[
        styles.row,
        !score && styles.placeholderRow,
        isFirstInSet && styles.firstRow,
        isLastInSet && styles.lastRow,
        isDragged && styles.draggedRow,
      ]}
    >
      <PressableArea
        onPress={() => onPerform(item)}
        onLongPress={() => onEdit(item)}
        style={styles.song}
      >
        <ThemedText variant="label" color="tertiaryTextColor" isTabular style={styles.number}>
          {songNumber}
        </ThemedText>
        <View style={styles.texts}>
          <ThemedText
            testID="setlist-item-title"
            variant="rowTitle"
            color={score ? 'primaryTextColor' : 'secondaryTextColor'}
            numberOfLines={2}
          >
            {item.title}
          </ThemedText>
          <Subtitle item={item} />
          {!hasColumns && Boolean(performanceNote) && <PerformanceNote text={performanceNote} />}
        </View>
        {hasColumns && Boolean(performanceNote) && (
          <PerformanceNote text={performanceNote} style={styles.noteColumn} />
        )}
        {hasColumns && score && <TempoAndLength score={score} />}
      </PressableArea>
      {hasColumns && !score && (
        <PressableArea
          aria-label={`Choose score for ${item.title}`}
          onPress={() => onChooseScore(item)}
          style={[styles.figures, styles.linkButton]}
        >
          <Icon name="link-outline" size={18} color="accentColor" />
          <ThemedText variant="label" color="accentColor">
            Choose score
          </ThemedText>
        </PressableArea>
      )}
      <PressableArea
        aria-label={`Edit ${item.title}`}
        onPress={() => onEdit(item)}
        style={styles.editButton}
      >
        <KeyBadge musicKey={getItemKey(item)} />
        <Icon name="ellipsis-vertical" size={16} color="tertiaryTextColor" />
      </PressableArea>
      <DragHandle title={item.title} onDragStart={onDragStart} />
    </View>
  );
});

const createStyles = (colors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      backgroundColor: colors.cardBackground,
      borderColor: colors.dividerColor,
      borderWidth: SIZE.hairline,
      marginTop: -SIZE.hairline,
    },
    placeholderRow: { backgroundColor: colors.screenBackground },
    firstRow: { marginTop: 0, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
    lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
    draggedRow: {
      backgroundColor: colors.raisedBackground,
      borderColor: colors.accentColor,
      borderRadius: RADIUS.card,
    },
    song: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: SIZE.stageControl,
      paddingVertical: SPACE.sm,
    },
    number: { minWidth: SIZE.touchTarget, paddingHorizontal: SPACE.sm, textAlign: 'center' },
    texts: { flex: 1 },
    note: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
    noteText: { flexShrink: 1 },
    noteColumn: { width: 200, marginLeft: SPACE.sm },
    figures: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'flex-end',
      minWidth: 136,
      marginRight: SPACE.sm,
    },
    length: { minWidth: 56, textAlign: 'right' },
    linkButton: { gap: 6 },
    editButton: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.xs,
      paddingLeft: SPACE.sm,
    },
  });
