import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableArea } from '../../components/controls/PressableArea';
import { StatusPill } from '../../components/feedback/StatusPill';
import { Icon } from '../../components/theme/Icon';
import { ThemedText } from '../../components/theme/ThemedText';
import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { formatKey } from '../../lib/chords/keys';
import { MatchRowButtons } from './MatchRowButtons';

const PILLS = {
  high: { label: 'High', icon: 'checkmark', color: 'successColor' },
  confirmed: { label: 'Confirmed', icon: 'checkmark', color: 'successColor' },
  medium: { label: 'Check', icon: 'help', color: 'warningColor' },
  none: { label: 'Not in library', icon: 'remove' },
  suggested: { label: 'No match', icon: 'remove' },
  dropped: { label: 'Left out', icon: 'close' },
};

function getPill({ kind, confidence, suggestedScores, isDropped }) {
  if (isDropped) return PILLS.dropped;
  if (kind === 'heading') return null;
  return confidence === 'none' && suggestedScores.length > 0 ? PILLS.suggested : PILLS[confidence];
}

function SongTexts({ row }) {
  const styles = useStyles(createStyles);
  const { performanceKey, capoFret, performanceNote, scoreId } = row;
  const details = [
    performanceKey && `Key of ${formatKey(performanceKey)}`,
    capoFret && `Capo ${capoFret}`,
    performanceNote,
  ];
  const detailText = details.filter(Boolean).join(' · ');
  const sourceText = row.sourceText.replaceAll('\t', ' · ');
  if (row.isDropped) {
    return (
      <ThemedText
        variant="detail"
        color="secondaryTextColor"
        numberOfLines={2}
        style={styles.droppedText}
      >
        {sourceText}
      </ThemedText>
    );
  }
  return (
    <>
      <ThemedText variant="detail" color="tertiaryTextColor" numberOfLines={2}>
        {sourceText}
      </ThemedText>
      <ThemedText
        variant="rowTitle"
        color={scoreId ? 'primaryTextColor' : 'secondaryTextColor'}
        numberOfLines={2}
      >
        {scoreId ? row.title : 'Keep as placeholder'}
      </ThemedText>
      {detailText !== '' && (
        <ThemedText variant="detail" color="noteColor" numberOfLines={1}>
          {detailText}
        </ThemedText>
      )}
    </>
  );
}

/** One line with its match. The rows join into a card. */
export const MatchRow = memo(function MatchRow({ row, isFirst, isLast, ...callbacks }) {
  const styles = useStyles(createStyles);
  const pill = getPill(row);
  const isHeading = row.kind === 'heading';
  return (
    <View
      testID="match-row"
      style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}
    >
      <PressableArea onPress={() => callbacks.onOpenOptions(row)} style={styles.line}>
        <View style={styles.texts}>
          {isHeading ? (
            <ThemedText
              variant="sectionLabel"
              color="accentColor"
              style={row.isDropped && styles.droppedText}
            >
              {row.title}
            </ThemedText>
          ) : (
            <SongTexts row={row} />
          )}
        </View>
        {pill && <StatusPill {...pill} />}
        <Icon name="chevron-forward" size={18} color="tertiaryTextColor" />
      </PressableArea>
      <MatchRowButtons row={row} {...callbacks} />
    </View>
  );
});

const createStyles = (colors) =>
  StyleSheet.create({
    row: {
      backgroundColor: colors.cardBackground,
      borderColor: colors.dividerColor,
      borderWidth: SIZE.hairline,
      borderTopWidth: 0,
    },
    firstRow: {
      borderTopWidth: SIZE.hairline,
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
    },
    lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
    line: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.xs,
      minHeight: SIZE.touchTarget,
      paddingLeft: SPACE.md,
      paddingRight: SPACE.sm,
      paddingVertical: SPACE.sm + SPACE.xs,
    },
    texts: { flex: 1, gap: 2 },
    droppedText: { textDecorationLine: 'line-through' },
  });
