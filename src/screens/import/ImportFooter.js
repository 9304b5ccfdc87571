import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/controls/ActionButton';
import { ProgressFooter } from '../../components/feedback/ProgressFooter';
import { ThemedText } from '../../components/theme/ThemedText';
import { SPACE } from '../../constants/theme';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { sumValues } from '../../lib/numbers';
import { formatCount } from '../../lib/text/formatValues';
import { summarizeEntries } from './describeEntry';

/** Progress while files are read. Afterwards, the button that finishes the import. */
export function ImportFooter({ importQueue, trackImport, onAddChart }) {
  const navigation = useNavigation();
  const isShort = useIsShortLayout();
  const { queue, entries, activeEntries, unsavedCharts } = importQueue;

  if (trackImport.fraction !== null) {
    return (
      <ProgressFooter
        label="Adding the track"
        fraction={trackImport.fraction}
        onCancel={trackImport.cancel}
      />
    );
  }
  if (activeEntries.length > 0) {
    const fileCount = entries.filter(({ runId }) => runId === activeEntries[0].runId).length;
    const finishedCount = fileCount - activeEntries.length;
    const runningFraction = sumValues(activeEntries, ({ fraction }) => fraction);
    return (
      <ProgressFooter
        label={`Importing ${finishedCount + 1} of ${fileCount}`}
        fraction={(finishedCount + runningFraction) / fileCount}
        onCancel={queue.cancel}
      />
    );
  }

  const summary = entries.length > 1 ? summarizeEntries(entries) : '';
  const hasUnsavedCharts = unsavedCharts.length > 0;
  const addCharts = () => unsavedCharts.forEach((entry) => onAddChart(entry));
  return (
    <View style={isShort ? styles.row : styles.column}>
      {summary !== '' && (
        <ThemedText
          accessibilityLiveRegion="polite"
          variant="detail"
          color="secondaryTextColor"
          style={isShort ? styles.rowSummary : styles.columnSummary}
        >
          {summary}
        </ThemedText>
      )}
      <ActionButton
        variant="primary"
        isLarge={!isShort}
        label={hasUnsavedCharts ? `Add ${formatCount(unsavedCharts.length, 'chart')}` : 'Done'}
        onPress={hasUnsavedCharts ? addCharts : () => navigation.goBack()}
        style={isShort && styles.rowButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACE.sm },
  columnSummary: { textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: SPACE.md },
  rowSummary: { flex: 1 },
  rowButton: { minWidth: 180 },
});
