import { useDeferredValue, useEffect } from 'react';

import { useDatabase } from '../../contexts/StorageContext';
import { clearResumePosition, saveResumePosition } from '../../services/resumePosition';
import { markScoreOpened } from '../../services/scores';

/** Records the position in a set until the viewer closes. `position` is null outside a set. */
export function useResumeRecord(position) {
  const { setlistId, itemId, pageIndex } = position ?? {};

  useEffect(() => {
    if (setlistId) saveResumePosition({ setlistId, itemId, pageIndex });
  }, [setlistId, itemId, pageIndex]);

  useEffect(() => {
    return () => {
      if (setlistId) clearResumePosition();
    };
  }, [setlistId]);
}

/** Records a score for the library's "Recently opened" order. It is null until its page shows. */
export function useOpenedRecord(scoreId) {
  const database = useDatabase();
  // The deferred value keeps the write out of the commit that shows the page.
  const openedScoreId = useDeferredValue(scoreId);

  useEffect(() => {
    if (!openedScoreId) return;
    markScoreOpened(database, openedScoreId).catch((error) =>
      console.warn(`lastOpenedAt of scoreId ${openedScoreId} was not saved: ${error.message}`),
    );
  }, [database, openedScoreId]);
}
