import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { ActionButton } from '../../components/controls/ActionButton';
import { ProgressFooter } from '../../components/feedback/ProgressFooter';
import { ThemedText } from '../../components/theme/ThemedText';
import { sumValues } from '../../lib/numbers';
import { formatCount } from '../../lib/text/formatValues';
import { summarizeEntries } from './describeEntry';

/** Progress while files are read. Afterwards, the button that finishes the import. */
export function ImportFooter({ importQueue, trackImport, onAddChart }) {
  const navigation = useNavigation();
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
    <>
      {summary !== '' && (
        <ThemedText
          accessibilityLiveRegion="polite"
          variant="detail"
          color="secondaryTextColor"
          style={styles.summary}
        >
          {summary}
        </ThemedText>
      )}
      <ActionButton
        variant="primary"
        isLarge
        label={hasUnsavedCharts ? `Add ${formatCount(unsavedCharts.length, 'chart')}` : 'Done'}
        onPress={hasUnsavedCharts ? addCharts : () => navigation.goBack()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { textAlign: 'center' },
});
