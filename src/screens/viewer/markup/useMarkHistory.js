import { useEffect, useLayoutEffect, useRef, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useDatabase } from '../../../contexts/StorageContext';
import {
  applyMarkChange,
  createMarkChange,
  invertMarkChange,
} from '../../../lib/annotations/marks';
import { getCurrentRevision } from '../../../lib/annotations/revisions';
import { getMarkSaveQueue } from '../../../services/viewer/markSaveQueue';
import { createId } from '../../../storage/createId';

const MAX_STEP_COUNT = 100;
// A step is `{ changes, mergeKey }`. Steps hold changes and not whole values, because undoing one
// is itself a change to save.
const EMPTY_HISTORY = { past: [], future: [] };

function appendChange({ past }, change, mergeKey) {
  const lastStep = past.at(-1);
  const steps =
    mergeKey && lastStep?.mergeKey === mergeKey
      ? [...past.slice(0, -1), { changes: [...lastStep.changes, change], mergeKey }]
      : [...past, { changes: [change], mergeKey }];
  return { past: steps.slice(-MAX_STEP_COUNT), future: [] };
}

/**
 * Edits the marks of a score: reports each change at once, saves it, and keeps undo and redo.
 *
 * `edit(createChange, mergeKey)` calls `createChange(marks, context)`, which returns
 * `{ before, after }`, or null for no change. Consecutive edits with one `mergeKey` are one step.
 */
export function useMarkHistory({ score, marks, onMarksChange }) {
  const saveQueue = getMarkSaveQueue(useDatabase());
  const saveError = useSyncExternalStore(saveQueue.subscribe, saveQueue.getError);
  const [historiesByScoreId, setHistoriesByScoreId] = useState({});
  const history = historiesByScoreId[score?.id] ?? EMPTY_HISTORY;

  // Two strokes or two presses of Undo can arrive between renders, and the second must build on
  // the first.
  const latestRef = useRef(null);
  useLayoutEffect(() => {
    latestRef.current = { scoreId: score?.id, marks, history };
  }, [score?.id, marks, history]);

  // The user frees space in another app, so a return to this one retries a failed save.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', saveQueue.flush);
    return () => subscription.remove();
  }, [saveQueue]);

  function setHistory(newHistory) {
    latestRef.current.history = newHistory;
    setHistoriesByScoreId((histories) => ({ ...histories, [score.id]: newHistory }));
  }

  function applyChange(change) {
    latestRef.current.marks = applyMarkChange(latestRef.current.marks, change);
    saveQueue.save(score.id, change);
    onMarksChange(score.id, latestRef.current.marks);
  }

  function edit(createChange, mergeKey) {
    const { scoreId, marks: latestMarks } = latestRef.current;
    // A pedal can change the song while a gesture or a dialog is in progress.
    if (scoreId !== score.id) return;
    const revision = getCurrentRevision(score, latestMarks.revisions, createId);
    const sides = createChange(latestMarks, { scoreId, revision, createId, createdAt: Date.now() });
    if (!sides) return;

    // Undo keeps the revision, since later marks refer to it too.
    if (revision && !latestMarks.revisions.includes(revision)) {
      applyChange(createMarkChange({ after: { revisions: [revision] } }));
    }
    const change = createMarkChange(sides);
    applyChange(change);
    setHistory(appendChange(latestRef.current.history, change, mergeKey));
  }

  function undo() {
    const { past, future } = latestRef.current.history;
    const step = past.at(-1);
    if (!step) return;
    step.changes.map(invertMarkChange).reverse().forEach(applyChange);
    setHistory({ past: past.slice(0, -1), future: [step, ...future] });
  }

  function redo() {
    const { past, future } = latestRef.current.history;
    const [step] = future;
    if (!step) return;
    step.changes.forEach(applyChange);
    setHistory({ past: [...past, step], future: future.slice(1) });
  }

  return {
    edit,
    undo,
    redo,
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    saveError,
    retrySave: saveQueue.flush,
  };
}
