import { createEmitter } from '../../lib/createEmitter';
import { writeMarkChange } from '../../storage/marks';
import { scoreTable } from '../../storage/tables';

const queuesByDatabase = new WeakMap();

async function writeEntries(transaction, entries) {
  for (const { scoreId, change } of entries) {
    // A score can be deleted while its change waits for a retry.
    const scoreRow = await scoreTable.getRow(transaction, scoreId);
    if (scoreRow) await writeMarkChange(transaction, change);
  }
}

function createMarkSaveQueue(database) {
  const { emit, subscribe } = createEmitter();
  let pendingEntries = [];
  let error = null;
  let lastFlush = Promise.resolve();

  function setError(newError) {
    error = newError;
    emit();
  }

  async function writePendingEntries() {
    const entries = pendingEntries;
    if (entries.length === 0) return;
    try {
      await database.runTransaction((transaction) => writeEntries(transaction, entries));
      pendingEntries = pendingEntries.slice(entries.length);
      setError(null);
    } catch (writeError) {
      setError(writeError);
    }
  }

  function flush() {
    lastFlush = lastFlush.then(writePendingEntries);
    return lastFlush;
  }

  return {
    flush,
    getError: () => error,
    save(scoreId, change) {
      pendingEntries = [...pendingEntries, { scoreId, change }];
      return flush();
    },
    listPendingChanges(scoreId) {
      return pendingEntries
        .filter((entry) => entry.scoreId === scoreId)
        .map(({ change }) => change);
    },
    subscribe,
  };
}

/**
 * Returns the queue that saves mark changes in order. After a failed write, `getError()` returns the
 * error and the changes stay queued until the next `save` or `flush` succeeds. There is one queue
 * for each database, so they also outlast the viewer. `save` and `flush` never reject.
 */
export function getMarkSaveQueue(database) {
  if (!queuesByDatabase.has(database)) {
    queuesByDatabase.set(database, createMarkSaveQueue(database));
  }
  return queuesByDatabase.get(database);
}
