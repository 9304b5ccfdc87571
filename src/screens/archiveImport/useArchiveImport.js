import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { ROUTES } from '../../constants/routes';
import { getMetronomeOptions, usePlayback } from '../../contexts/PlaybackContext';
import { useSettings } from '../../contexts/SettingsContext';
import { useStorage } from '../../contexts/StorageContext';
import { useCancellableTask } from '../../hooks/useCancellableTask';
import { useImportStep } from '../../hooks/useImportStep';
import { parseSettings } from '../../lib/settings';

/**
 * Checks the .gigpack `pickedFile`, and adds it to the library on `addToLibrary`. A shared set
 * that needs no decision is added at once, and continues to Setlist Match.
 */
export function useArchiveImport(pickedFile) {
  const navigation = useNavigation();
  const storage = useStorage();
  const { updateSettings } = useSettings();
  const { metronome } = usePlayback();
  const { importStep, finishImportStep } = useImportStep();
  const { fraction, runTask, cancelTask } = useCancellableTask();
  const [plan, setPlan] = useState(null);
  const [result, setResult] = useState(null);
  const [error, setError] = useState(null);
  const { uri } = pickedFile;

  function restoreSettings({ settings, createdAt }) {
    const restoredSettings = parseSettings({ ...settings, lastBackupAt: createdAt });
    updateSettings(restoredSettings);
    metronome.configure(getMetronomeOptions(restoredSettings));
  }

  async function restorePlan(checkedPlan, { declinedIds, restoresSettings } = {}) {
    // The module loads inside the task, which hides the button before a second press can reach it.
    const restored = await runTask(async (reportProgress) => {
      const { restoreGigpack } = await import('../../services/gigpack/restoreGigpack');
      return restoreGigpack(storage, { uri, plan: checkedPlan, declinedIds }, reportProgress);
    });
    if (!restored) return;
    finishImportStep('Added to your library');
    if (restoresSettings) restoreSettings(checkedPlan.manifest);
    if (restored.setlistDraft) {
      navigation.replace(ROUTES.setlistMatch, {
        setlistDrafts: [restored.setlistDraft],
        importStep,
      });
    } else {
      setResult(restored);
    }
  }

  const checkArchive = useEffectEvent(async ({ planRestore }) => {
    const checkedPlan = await runTask((reportProgress) =>
      planRestore(storage, uri, reportProgress),
    );
    if (!checkedPlan) return;
    setPlan(checkedPlan);
    const hasConflicts = checkedPlan.scores.some((score) => score.status === 'conflict');
    if (checkedPlan.manifest.kind === 'share' && !hasConflicts) await restorePlan(checkedPlan);
  });

  useEffect(() => {
    import('../../services/gigpack/planRestore')
      .then((planner) => checkArchive(planner))
      .catch(setError);
  }, []);

  return {
    plan,
    result,
    error,
    fraction,
    cancel: plan ? cancelTask : navigation.goBack,
    addToLibrary: (choices) => restorePlan(plan, choices).catch(setError),
  };
}
