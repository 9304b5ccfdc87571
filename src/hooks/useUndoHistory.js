import { useCallback, useState } from 'react';

const MAX_STEP_COUNT = 50;

/**
 * Holds an immutable value with 50 steps of undo and redo. `setValue` takes a value or an updater;
 * with `{ isMerged: true }` the change joins the previous step, as a run of keystrokes should.
 */
export function useUndoHistory(initialValue) {
  const [history, setHistory] = useState({ past: [], value: initialValue, future: [] });

  const setValue = useCallback((update, { isMerged = false } = {}) => {
    setHistory((current) => {
      const value = typeof update === 'function' ? update(current.value) : update;
      if (value === current.value) return current;
      const joinsLastStep = isMerged && current.past.length > 0 && current.future.length === 0;
      const past = joinsLastStep ? current.past : [...current.past, current.value];
      return { past: past.slice(-MAX_STEP_COUNT), value, future: [] };
    });
  }, []);

  const undo = useCallback(() => {
    setHistory((current) => {
      const { past, value, future } = current;
      if (past.length === 0) return current;
      return { past: past.slice(0, -1), value: past.at(-1), future: [value, ...future] };
    });
  }, []);

  const redo = useCallback(() => {
    setHistory((current) => {
      const { past, value, future } = current;
      if (future.length === 0) return current;
      return { past: [...past, value], value: future[0], future: future.slice(1) };
    });
  }, []);

  return {
    value: history.value,
    setValue,
    undo,
    redo,
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
  };
}
