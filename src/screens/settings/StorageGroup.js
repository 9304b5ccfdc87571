import { StyleSheet, View } from 'react-native';

import { QueryContent } from '../../components/feedback/QueryContent';
import { RowGroup } from '../../components/layout/RowGroup';
import { ThemedText } from '../../components/theme/ThemedText';
import { RADIUS, SPACE } from '../../constants/theme';
import { useStorage } from '../../contexts/StorageContext';
import { useColors } from '../../contexts/ThemeContext';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { sumValues } from '../../lib/numbers';
import { formatByteCount } from '../../lib/text/formatValues';
import { getStorageUsage } from '../../storage/storedFiles';

const USAGE_KINDS = [
  { kind: 'scores', label: 'Scores', color: 'accentColor' },
  { kind: 'audio', label: 'Audio', color: 'successColor' },
  { kind: 'photos', label: 'Photos', color: 'warningColor' },
];

function StorageUsage({ usage }) {
  const colors = useColors();
  const usedBytes = sumValues(USAGE_KINDS, ({ kind }) => usage[kind]);
  return (
    <View style={styles.content}>
      <View style={styles.totals}>
        <ThemedText variant="rowTitle">{formatByteCount(usedBytes)} used</ThemedText>
        <ThemedText variant="detail" color="secondaryTextColor">
          {formatByteCount(usage.freeBytes)} free
        </ThemedText>
      </View>
      <View style={styles.bar}>
        {USAGE_KINDS.filter(({ kind }) => usage[kind] > 0).map(({ kind, color }) => (
          <View key={kind} style={{ flexGrow: usage[kind], backgroundColor: colors[color] }} />
        ))}
      </View>
      <View style={styles.legend}>
        {USAGE_KINDS.map(({ kind, label, color }) => (
          <View key={kind} style={styles.legendItem}>
            <View style={[styles.dot, { backgroundColor: colors[color] }]} />
            <ThemedText variant="detail" color="secondaryTextColor">
              {label} {formatByteCount(usage[kind])}
            </ThemedText>
          </View>
        ))}
      </View>
    </View>
  );
}

export function StorageGroup() {
  const { files } = useStorage();
  const usageQuery = useDatabaseQuery(
    ['storageUsage'],
    async (database) => ({
      ...(await getStorageUsage(database)),
      freeBytes: await files.getFreeBytes(),
    }),
    { gcTime: 0 },
  );

  return (
    <RowGroup title="Storage">
      <QueryContent query={usageQuery}>{(usage) => <StorageUsage usage={usage} />}</QueryContent>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.sm + SPACE.xs, padding: SPACE.md },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.md,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: { flexDirection: 'row', gap: 2, height: 10, borderRadius: RADIUS.round, overflow: 'hidden' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, rowGap: SPACE.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: SPACE.sm, height: SPACE.sm, borderRadius: RADIUS.round },
});
