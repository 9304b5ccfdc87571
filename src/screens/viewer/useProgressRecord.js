import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useDatabase } from '../../contexts/StorageContext';
import { clearResumePosition, saveResumePosition } from '../../services/viewer/resumePosition';
import { markScoresOpened } from '../../services/viewer/songData';

/**
 * Records the position in a set until the user leaves the viewer. `position` is null outside a set.
 * An unmount after an error keeps the record, so the set can be resumed.
 */
export function useResumeRecord(position) {
  const navigation = useNavigation();
  const { setlistId, itemId, pageIndex } = position ?? {};

  useEffect(() => {
    if (setlistId) saveResumePosition({ setlistId, itemId, pageIndex });
  }, [setlistId, itemId, pageIndex]);

  useEffect(() => {
    return setlistId && navigation.addListener('beforeRemove', clearResumePosition);
  }, [navigation, setlistId]);
}

/**
 * Records each shown score for the library's "Recently opened" order. The write waits until the
 * viewer closes, because a transaction reloads every query of the performance.
 */
export function useOpenedRecord(scoreId) {
  const database = useDatabase();
  const [openedAtByScoreId] = useState(() => new Map());

  useEffect(() => {
    if (scoreId) openedAtByScoreId.set(scoreId, Date.now());
  }, [openedAtByScoreId, scoreId]);

  useEffect(() => {
    return () => {
      markScoresOpened(database, openedAtByScoreId).catch((error) =>
        console.warn(`lastOpenedAt was not saved: ${error.message}`),
      );
    };
  }, [database, openedAtByScoreId]);
}
