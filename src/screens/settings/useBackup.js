import { useAdapters } from '../../contexts/AdaptersContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useSettings } from '../../contexts/SettingsContext';
import { useStorage } from '../../contexts/StorageContext';
import { useCancellableTask } from '../../hooks/useCancellableTask';
import { formatCount } from '../../lib/text/formatValues';
import { deleteExports } from '../../services/files/exportFiles';
import { isStorageFullError } from '../../services/files/storageErrors';

function describeSavedBackup({ missingFileCount }) {
  if (missingFileCount === 0) return 'Backup saved. Keep a copy away from this device.';
  return `Backup saved, without ${formatCount(missingFileCount, 'file')} missing from this device.`;
}

/** Writes a backup and asks where to keep it. The date is recorded only once it is saved there. */
export function useBackup() {
  const storage = useStorage();
  const { sharing } = useAdapters();
  const { settings, updateSettings } = useSettings();
  const { showMessage } = useFeedback();
  const { fraction, runTask, cancelTask } = useCancellableTask();

  async function saveBackup(reportProgress) {
    const { createBackup } = await import('../../services/gigpack/createBackup');
    const backup = await createBackup(storage, settings, reportProgress);
    try {
      if (!(await sharing.saveFile(backup))) return;
      updateSettings({ lastBackupAt: Date.now() });
      showMessage({ text: describeSavedBackup(backup) });
    } finally {
      await deleteExports(storage.cacheFiles);
    }
  }

  async function startBackup() {
    try {
      await runTask(saveBackup);
    } catch (error) {
      showMessage({
        text: isStorageFullError(error)
          ? 'Not enough space for a backup. Free some space and try again.'
          : 'The backup could not be saved. Try another folder.',
        isError: true,
      });
    }
  }

  return { fraction, startBackup, cancelBackup: cancelTask };
}
