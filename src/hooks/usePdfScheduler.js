import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import { createPdfViewScheduler } from '../lib/viewer/createPdfViewScheduler';

/**
 * Returns a PDF view scheduler that follows the life of its screen, and keeps the screen mounted
 * until the views have settled.
 *
 * Anything else that detaches the views, such as pushing a screen, goes through
 * `runWhenSettled(action)`. `isLeaving` is true during the wait, when the caller hides its content.
 */
export function usePdfScheduler() {
  const { mustSettleBeforeUnmount } = useAdapters().pdf;
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [scheduler] = useState(createPdfViewScheduler);
  const [isLeaving, setIsLeaving] = useState(false);
  const isWaitingRef = useRef(false);

  const runWhenSettled = useCallback(
    async (action) => {
      if (isWaitingRef.current) return;
      if (mustSettleBeforeUnmount && !scheduler.isSettled()) {
        isWaitingRef.current = true;
        setIsLeaving(true);
        scheduler.setPaused(true);
        await scheduler.waitUntilSettled();
        isWaitingRef.current = false;
        setIsLeaving(false);
      }
      action();
    },
    [mustSettleBeforeUnmount, scheduler],
  );

  useEffect(() => {
    scheduler.setPaused(isLeaving || !isFocused);
    if (!isFocused) scheduler.retireViews();
  }, [isFocused, isLeaving, scheduler]);

  useEffect(() => {
    return navigation.addListener('beforeRemove', (event) => {
      if (!mustSettleBeforeUnmount || scheduler.isSettled()) return;
      event.preventDefault();
      // A new action object runs the screen's other 'beforeRemove' listeners again.
      const { type, payload, source, target } = event.data.action;
      runWhenSettled(() => navigation.dispatch({ type, payload, source, target }));
    });
  }, [mustSettleBeforeUnmount, navigation, runWhenSettled, scheduler]);

  useEffect(() => scheduler.reset, [scheduler]);

  return { scheduler, isLeaving, runWhenSettled };
}
