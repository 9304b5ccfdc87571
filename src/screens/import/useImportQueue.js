import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { useAdapters } from '../../contexts/AdaptersContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useSettings } from '../../contexts/SettingsContext';
import { useStorage } from '../../contexts/StorageContext';
import { formatCount } from '../../lib/text/formatValues';
import { createImportQueue, isActiveEntry } from '../../services/import/importQueue';
import { isUnsavedChart } from './describeEntry';

/** Owns the screen's import queue, and asks before leaving discards unfinished work. */
export function useImportQueue() {
  const { camera } = useAdapters();
  const { requestConfirmation } = useFeedback();
  const navigation = useNavigation();
  const storage = useStorage();
  const { settings } = useSettings();
  const [queue] = useState(() => createImportQueue({ storage, camera, settings }));
  const entries = useSyncExternalStore(queue.subscribe, queue.getEntries);
  const activeEntries = entries.filter(isActiveEntry);
  const unsavedCharts = entries.filter(isUnsavedChart);
  const unfinishedCount = activeEntries.length + unsavedCharts.length;

  useEffect(
    () => () => {
      queue.dispose();
    },
    [queue],
  );

  usePreventRemove(unfinishedCount > 0, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: `Leave ${formatCount(unfinishedCount, 'file')} out?`,
      message: 'Everything marked Added stays in your library.',
      confirmLabel: 'Leave',
      cancelLabel: 'Stay',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  return { queue, entries, activeEntries, unsavedCharts };
}
