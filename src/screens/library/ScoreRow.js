import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckMark } from '../../components/controls/CheckMark';
import { IconButton } from '../../components/controls/IconButton';
import { PressableArea } from '../../components/controls/PressableArea';
import { ScoreSummary } from '../../components/scores/ScoreSummary';
import { ThemedText } from '../../components/theme/ThemedText';
import { getTint, RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { listCategoryNames } from '../../lib/scores/listCategoryNames';

const MAX_PILL_COUNT = 3;
// In a crowded row only longer names are cut, so that a short one is not reduced to a letter.
const MAX_UNCUT_NAME_LENGTH = 8;

// One text, without the container of a `StatusPill`, because a screen of rows has dozens.
const CategoryPill = memo(function CategoryPill({ name }) {
  const styles = useStyles(createStyles);
  return (
    <ThemedText
      variant="caption"
      color="secondaryTextColor"
      numberOfLines={1}
      style={[styles.pill, name.length > MAX_UNCUT_NAME_LENGTH && styles.longPill]}
    >
      {name}
    </ThemedText>
  );
});

/** One score of the library. `isSelected` is undefined unless scores are being selected. */
export const ScoreRow = memo(function ScoreRow({
  score,
  categories,
  offset,
  height,
  isFirst,
  isLast,
  isSelected,
  isSpacious,
  onPress,
  onShowActions,
}) {
  const styles = useStyles(createStyles);
  const isSelecting = isSelected !== undefined;
  const categoryNames = listCategoryNames(score, categories);

  return (
    <View
      style={[
        styles.row,
        isFirst ? styles.firstRow : styles.laterRow,
        isLast && styles.lastRow,
        { top: offset, height },
      ]}
    >
      <PressableArea
        testID="score-row"
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        onPress={() => onPress(score.id)}
        onLongPress={isSelecting ? undefined : () => onShowActions(score.id)}
        style={styles.summary}
      >
        <ScoreSummary score={score} details={isSpacious ? [] : categoryNames.slice(0, 1)}>
          {isSpacious && (
            <View style={styles.pills}>
              {categoryNames.slice(0, MAX_PILL_COUNT).map((name, pillIndex) => (
                <CategoryPill key={pillIndex} name={name} />
              ))}
            </View>
          )}
        </ScoreSummary>
        {isSelecting && (
          <View style={styles.checkMark}>
            <CheckMark isChecked={isSelected} />
          </View>
        )}
      </PressableArea>
      {!isSelecting && (
        <IconButton
          icon={isSpacious ? 'ellipsis-horizontal' : 'ellipsis-vertical'}
          iconSize={18}
          color="secondaryTextColor"
          label={`More for ${score.title}`}
          onPress={() => onShowActions(score.id)}
          style={!isSpacious && styles.compactButton}
        />
      )}
    </View>
  );
});

const createStyles = (colors) =>
  StyleSheet.create({
    row: {
      position: 'absolute',
      left: 0,
      right: 0,
      flexDirection: 'row',
      alignItems: 'center',
      backgroundColor: colors.cardBackground,
      borderColor: colors.dividerColor,
      borderWidth: SIZE.hairline,
    },
    firstRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
    laterRow: { borderTopWidth: 0 },
    lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
    summary: {
      flex: 1,
      flexDirection: 'row',
      paddingLeft: SPACE.sm + SPACE.xs,
      alignSelf: 'stretch',
    },
    pills: { flexDirection: 'row', gap: SPACE.xs, width: 260 },
    pill: {
      flexShrink: 0,
      backgroundColor: getTint(colors.secondaryTextColor),
      borderRadius: RADIUS.round,
      overflow: 'hidden',
      paddingHorizontal: 10,
      paddingVertical: SPACE.xs,
    },
    longPill: { flexShrink: 1 },
    // The button keeps its touch area by overlapping the key, which leaves the title more room.
    compactButton: { marginLeft: -SPACE.md, paddingLeft: SPACE.md },
    checkMark: { width: SIZE.touchTarget, alignItems: 'center', justifyContent: 'center' },
  });
