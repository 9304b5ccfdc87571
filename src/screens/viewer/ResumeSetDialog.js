import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { ConfirmationDialog } from '../../components/sheets/ConfirmationDialog';
import { ROUTES } from '../../constants/routes';
import { useDatabase } from '../../contexts/StorageContext';
import { clearResumePosition, loadInterruptedSet } from '../../services/viewer/resumePosition';

/** Offers to resume a set that was on screen when the app was killed. Mount it once, at launch. */
export function ResumeSetDialog() {
  const database = useDatabase();
  const navigation = useNavigation();
  const [interruptedSet, setInterruptedSet] = useState(null);

  useEffect(() => {
    loadInterruptedSet(database).then(setInterruptedSet);
  }, [database]);

  if (!interruptedSet) return null;
  const { position, setlistName, songTitle } = interruptedSet;

  function handleAnswer(isConfirmed) {
    setInterruptedSet(null);
    if (isConfirmed) navigation.navigate(ROUTES.viewer, position);
    else clearResumePosition();
  }

  return (
    <ConfirmationDialog
      title={`Resume ${setlistName}?`}
      message={`You were on page ${position.pageIndex + 1} of ${songTitle}.`}
      confirmLabel="Resume"
      cancelLabel="Not now"
      onAnswer={handleAnswer}
    />
  );
}
