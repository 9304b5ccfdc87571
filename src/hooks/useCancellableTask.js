import { useCallback, useEffect, useRef, useState } from 'react';

import { createProgressReporter } from '../services/progress';

/**
 * Runs long work with progress and Cancel. `runTask(task)` awaits `task(reportProgress)` and
 * resolves to its result, or to null when it was cancelled; other failures reject. Unmounting
 * cancels. `fraction` is 0 to 1 while a task runs, and null otherwise.
 */
export function useCancellableTask() {
  const [fraction, setFraction] = useState(null);
  const abortControllerRef = useRef(null);

  const cancelTask = useCallback(() => abortControllerRef.current?.abort(), []);
  useEffect(() => cancelTask, [cancelTask]);

  const runTask = useCallback(async (task) => {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    // Whole percentages bound the number of renders.
    const onProgress = (progress) => setFraction(Math.floor(progress * 100) / 100);
    setFraction(0);
    try {
      return await task(createProgressReporter({ signal, onProgress }));
    } catch (error) {
      if (signal.aborted) return null;
      throw error;
    } finally {
      setFraction(null);
    }
  }, []);

  return { fraction, runTask, cancelTask };
}
