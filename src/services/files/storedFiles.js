import { ImportError } from '../../lib/import/ImportError';
import { createId } from '../../storage/createId';
import { listPendingPaths, releaseUnusedFiles } from '../../storage/storedFiles';
import { pendingFileTable } from '../../storage/tables';
import { writeAllBytes } from './fileBytes';
import { isStorageFullError } from './storageErrors';

// Keeps room for the database to record the import, and for later edits.
const RESERVED_BYTES = 5_000_000;

/** Throws a 'storageFull' `ImportError` unless `byteCount` more bytes fit on the disk. */
export async function assertFreeSpace(files, byteCount) {
  const freeBytes = await files.getFreeBytes();
  if (freeBytes < byteCount + RESERVED_BYTES) {
    throw new ImportError('storageFull', `byteCount ${byteCount} exceeds freeBytes ${freeBytes}`);
  }
}

/** Deletes those of `relativePaths` that are pending, or every pending file when it is omitted. */
export async function deletePendingFiles({ database, files }, relativePaths) {
  try {
    const pendingPaths = await listPendingPaths(database, relativePaths);
    if (pendingPaths.length === 0) return;
    for (const relativePath of pendingPaths) await files.delete(relativePath);
    await database.runTransaction((transaction) =>
      pendingFileTable.deleteRows(transaction, pendingPaths),
    );
  } catch (error) {
    // The rows stay pending, so the next start-up tries again.
    console.warn(`Pending files were not deleted: ${error.message}`);
  }
}

/** Runs `task` in a transaction, then deletes the stored files that it left without a user. */
export async function runReleasingTransaction(storage, task) {
  let releasedPaths;
  const result = await storage.database.runTransaction(async (transaction) => {
    const taskResult = await task(transaction);
    releasedPaths = await releaseUnusedFiles(transaction);
    return taskResult;
  });
  await deletePendingFiles(storage, releasedPaths);
  return result;
}

/**
 * Runs `task(staging)` and afterwards deletes every file that it staged and did not pass to
 * `commitStagedFile`. Each staging function resolves to `{ id, relativePath, byteCount,
 * contentHash }`. A full disk rejects with a 'storageFull' `ImportError`.
 */
export async function withStagedFiles(storage, task) {
  const { database, files } = storage;
  const stagedPaths = [];

  async function stageFile({ extension, byteCount }, writeFile) {
    await assertFreeSpace(files, byteCount ?? 0);
    const id = createId();
    const relativePath = `files/${id}.${extension}`;
    await database.runTransaction((transaction) =>
      pendingFileTable.insertRows(transaction, [{ relativePath }]),
    );
    stagedPaths.push(relativePath);
    await writeFile(relativePath);
    return {
      id,
      relativePath,
      byteCount: await files.getSize(relativePath),
      contentHash: await files.getHash(relativePath),
    };
  }

  const staging = {
    stageFile,
    stageCopy: ({ uri, byteCount }, extension) =>
      stageFile({ extension, byteCount }, (relativePath) => files.copyFromUri(uri, relativePath)),
    stageBytes: (bytes, extension) =>
      stageFile({ extension, byteCount: bytes.length }, (relativePath) =>
        writeAllBytes(files, relativePath, bytes),
      ),
  };

  try {
    return await task(staging);
  } catch (cause) {
    // iOS localises its message, so the free space decides as well.
    const isWriteFailure = !(cause instanceof ImportError) && cause.name !== 'AbortError';
    const isFull =
      isWriteFailure &&
      (isStorageFullError(cause) || (await files.getFreeBytes()) < RESERVED_BYTES);
    throw isFull ? new ImportError('storageFull', cause.message, { cause }) : cause;
  } finally {
    await deletePendingFiles(storage, stagedPaths);
  }
}
