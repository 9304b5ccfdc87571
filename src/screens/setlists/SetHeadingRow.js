import { StyleSheet, View } from 'react-native';

import { PressableArea } from '../../components/controls/PressableArea';
import { ThemedText } from '../../components/theme/ThemedText';
import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { formatRunningTime } from '../../lib/setlists/setlistItems';
import { formatCount } from '../../lib/text/formatValues';
import { DragHandle } from './DragHandle';

/** A set heading, with the song count and running time of its set. */
export function SetHeadingRow({ item, summary, isDragged, onEdit, onDragStart }) {
  const styles = useStyles(createStyles);
  const details = [formatCount(summary.songCount, 'song'), formatRunningTime(summary)];
  return (
    <View testID="set-heading" style={[styles.row, isDragged && styles.draggedRow]}>
      <PressableArea
        accessibilityHint="Edits the heading"
        onPress={() => onEdit(item)}
        style={styles.button}
      >
        <ThemedText
          variant="sectionLabel"
          color="accentColor"
          numberOfLines={2}
          style={styles.title}
        >
          {item.title}
        </ThemedText>
        {summary.songCount > 0 && (
          <ThemedText variant="detail" color="secondaryTextColor" isTabular>
            {details.filter(Boolean).join(' · ')}
          </ThemedText>
        )}
      </PressableArea>
      <DragHandle title={item.title} onDragStart={onDragStart} />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', borderRadius: RADIUS.control, paddingRight: SIZE.hairline },
    draggedRow: { backgroundColor: colors.raisedBackground },
    button: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      alignContent: 'center',
      columnGap: SPACE.sm,
      paddingVertical: SPACE.xs,
      paddingLeft: SPACE.xs,
    },
    title: { flexGrow: 1, flexShrink: 1 },
  });
