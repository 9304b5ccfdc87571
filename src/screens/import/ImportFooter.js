import { useNavigation } from '@react-navigation/native';

import { ActionButton } from '../../components/ActionButton';
import { ProgressFooter } from '../../components/ProgressFooter';
import { formatCount } from '../../lib/text/formatValues';

/** Progress while files are read. Afterwards, the button that finishes the import. */
export function ImportFooter({ importQueue, onAddChart }) {
  const navigation = useNavigation();
  const { queue, entries, activeEntries, unsavedCharts } = importQueue;

  if (activeEntries.length > 0) {
    const fileCount = entries.filter(({ runId }) => runId === activeEntries[0].runId).length;
    const finishedCount = fileCount - activeEntries.length;
    const runningFraction = activeEntries.reduce((sum, { fraction }) => sum + fraction, 0);
    return (
      <ProgressFooter
        label={`Importing ${finishedCount + 1} of ${fileCount}`}
        fraction={(finishedCount + runningFraction) / fileCount}
        onCancel={queue.cancel}
      />
    );
  }
  if (unsavedCharts.length > 0) {
    return (
      <ActionButton
        variant="primary"
        isLarge
        label={`Add ${formatCount(unsavedCharts.length, 'chart')}`}
        onPress={() => unsavedCharts.forEach((entry) => onAddChart(entry))}
      />
    );
  }
  return (
    <ActionButton variant="primary" isLarge label="Done" onPress={() => navigation.goBack()} />
  );
}
