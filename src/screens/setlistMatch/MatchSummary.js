import { StyleSheet, View } from 'react-native';

import { ThemedText } from '../../components/theme/ThemedText';
import { RADIUS, SPACE } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import { formatCount } from '../../lib/text/formatValues';

/** How many songs were found, as words and as a bar. `counts` comes from `countReviewRows`. */
export function MatchSummary({ counts: { songCount, foundCount, uncertainCount, missingCount } }) {
  const colors = useColors();
  const remarks = [
    uncertainCount > 0 && `${uncertainCount} to check`,
    missingCount > 0 && `${missingCount} missing`,
  ];
  const segments = [
    { count: foundCount - uncertainCount, color: 'successColor' },
    { count: uncertainCount, color: 'warningColor' },
    { count: missingCount, color: 'trackColor' },
  ].filter(({ count }) => count > 0);

  return (
    <View style={styles.summary}>
      <View aria-live="polite" style={styles.texts}>
        <ThemedText variant="rowTitle" isTabular>
          {`${foundCount} of ${formatCount(songCount, 'song')} found`}
        </ThemedText>
        <ThemedText variant="detail" color="secondaryTextColor" isTabular>
          {remarks.filter(Boolean).join(' · ')}
        </ThemedText>
      </View>
      <View aria-hidden style={styles.bar}>
        {segments.map(({ count, color }) => (
          <View
            key={color}
            style={[styles.segment, { flex: count, backgroundColor: colors[color] }]}
          />
        ))}
      </View>
      {uncertainCount > 0 && (
        <ThemedText variant="detail" color="secondaryTextColor">
          Songs marked Check are saved as suggested.
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.sm },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  bar: { flexDirection: 'row', gap: SPACE.xs, height: 6 },
  segment: { minWidth: 6, borderRadius: RADIUS.round },
});
