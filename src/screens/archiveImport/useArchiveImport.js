import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { ROUTES } from '../../constants/routes';
import { useSettings } from '../../contexts/SettingsContext';
import { useStorage } from '../../contexts/StorageContext';
import { useCancellableTask } from '../../hooks/useCancellableTask';

/**
 * Checks the .gigpack `pickedFile`, and adds it to the library on `addToLibrary`. A shared set
 * that needs no decision is added at once, and continues to Setlist Match.
 */
export function useArchiveImport(pickedFile) {
  const navigation = useNavigation();
  const storage = useStorage();
  const { updateSettings } = useSettings();
  const { fraction, runTask, cancelTask } = useCancellableTask();
  const [plan, setPlan] = useState(null);
  const [result, setResult] = useState(null);
  const [error, setError] = useState(null);
  const { uri } = pickedFile;

  async function restorePlan(checkedPlan, { declinedIds, restoresSettings } = {}) {
    const { restoreGigpack } = await import('../../services/gigpack/restoreGigpack');
    const restored = await runTask((reportProgress) =>
      restoreGigpack(storage, { uri, plan: checkedPlan, declinedIds }, reportProgress),
    );
    if (!restored) return;
    const { settings, createdAt } = checkedPlan.manifest;
    if (restoresSettings) updateSettings({ ...settings, lastBackupAt: createdAt });
    if (restored.setlistDraft) {
      navigation.replace(ROUTES.setlistMatch, { setlistDrafts: [restored.setlistDraft] });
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
