import { createEmitter } from '../../lib/createEmitter';
import { cacheFirstPage } from './cacheFirstPage';
import { addCapturePage } from './capturePages';
import { importFile } from './importFile';

const NOTATION_KINDS = new Set(['musicXml', 'midi']);

async function runImport(
  { storage, camera, settings },
  { pickedFile, options, result },
  progressOptions,
) {
  const newResult = await importFile(storage, pickedFile, { ...options, ...progressOptions });
  if (newResult.kind === 'image') await addCapturePage({ storage, camera }, pickedFile);
  if (NOTATION_KINDS.has(newResult.kind)) {
    for (const { id } of newResult.addedScores) await cacheFirstPage(storage, id, settings);
  }
  if (!options.copiedIndexes) return newResult;
  return {
    ...result,
    addedScores: [...result.addedScores, ...newResult.addedScores],
    duplicates: [],
  };
}

function isFullyStored({ kind, addedScores = [], duplicates = [] }) {
  return kind === 'image' || (addedScores.length > 0 && duplicates.length === 0);
}

/** Returns whether an entry is still to be imported. */
export function isActiveEntry({ status }) {
  return status === 'waiting' || status === 'running';
}

/**
 * Returns a queue that imports files one at a time, so that one failure never stops the others.
 *
 * An entry is `{ id, pickedFile, options, status, fraction, runId, result?, error? }`, where `status`
 * is 'waiting', 'running', 'done', 'failed' or 'cancelled'. Entries that were queued with no pause
 * between them share a `runId`. The latest batch is listed first. `getEntries` and `subscribe`
 * follow React's external store contract.
 */
export function createImportQueue({ storage, camera, settings }) {
  const { emit, subscribe } = createEmitter();
  let entries = [];
  let runId = 0;
  let abortController = null;
  let queueTail = Promise.resolve();

  const getEntry = (entryId) => entries.find(({ id }) => id === entryId);

  function setEntries(nextEntries) {
    entries = nextEntries;
    emit();
  }

  function updateEntry(entryId, changes) {
    setEntries(entries.map((entry) => (entry.id === entryId ? { ...entry, ...changes } : entry)));
  }

  // The system clears the cache directory, so a copy that cannot be deleted does no harm.
  function deleteTemporaryCopies(finishedEntries) {
    const uris = finishedEntries.map(({ pickedFile }) => pickedFile.uri).filter(Boolean);
    return Promise.allSettled(uris.map((uri) => storage.files.deleteUri(uri)));
  }

  async function runEntry(entryId) {
    if (getEntry(entryId).status !== 'waiting') return;
    abortController = new AbortController();
    updateEntry(entryId, { status: 'running' });
    try {
      const result = await runImport({ storage, camera, settings }, getEntry(entryId), {
        signal: abortController.signal,
        onProgress: (fraction) => updateEntry(entryId, { fraction }),
      });
      // A large batch would otherwise take twice its size until the screen closes.
      if (isFullyStored(result)) await deleteTemporaryCopies([getEntry(entryId)]);
      updateEntry(entryId, { status: 'done', result });
    } catch (error) {
      updateEntry(entryId, { status: error.name === 'AbortError' ? 'cancelled' : 'failed', error });
    }
  }

  function joinRun() {
    if (!entries.some(isActiveEntry)) runId += 1;
    return runId;
  }

  // Resolves to the entries once each has left the queue.
  function scheduleEntries(entryIds) {
    for (const entryId of entryIds) queueTail = queueTail.then(() => runEntry(entryId));
    return queueTail.then(() => entryIds.map(getEntry));
  }

  function cancel() {
    abortController?.abort();
    setEntries(
      entries.map((entry) =>
        entry.status === 'waiting' ? { ...entry, status: 'cancelled' } : entry,
      ),
    );
  }

  return {
    getEntries: () => entries,
    updateEntry,
    cancel,
    subscribe,

    /** Imports `pickedFiles` and resolves to their finished entries. */
    addFiles(pickedFiles) {
      const entryRunId = joinRun();
      const newEntries = pickedFiles.map((pickedFile, index) => ({
        id: entries.length + index,
        pickedFile,
        options: {},
        status: 'waiting',
        fraction: 0,
        runId: entryRunId,
      }));
      setEntries([...newEntries, ...entries]);
      return scheduleEntries(newEntries.map(({ id }) => id));
    },

    /** Imports an entry's file again with further `importFile` options, and resolves to the entry. */
    async rerunEntry(entryId, options) {
      const mergedOptions = { ...getEntry(entryId).options, ...options };
      updateEntry(entryId, {
        options: mergedOptions,
        status: 'waiting',
        fraction: 0,
        runId: joinRun(),
      });
      const [entry] = await scheduleEntries([entryId]);
      return entry;
    },

    /** Cancels the remaining work and deletes the temporary copies of the picked files. */
    async dispose() {
      cancel();
      await queueTail;
      await deleteTemporaryCopies(entries);
    },
  };
}
