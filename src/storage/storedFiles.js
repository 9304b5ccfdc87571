import { IN_LIST } from './defineTable';
import { pendingFileTable, storedFileTable } from './tables';

/** Makes a staged file permanent. `stagedFile` may have `pageSizes` added to it. */
export async function commitStagedFile(transaction, stagedFile) {
  await storedFileTable.insertRows(transaction, [stagedFile]);
  await pendingFileTable.deleteRows(transaction, [stagedFile.relativePath]);
}

/** Returns those of `relativePaths` that are pending, or every pending path when it is omitted. */
export async function listPendingPaths(reader, relativePaths) {
  const pendingFiles = relativePaths
    ? await pendingFileTable.selectRows(reader, `relativePath ${IN_LIST}`, [
        JSON.stringify(relativePaths),
      ])
    : await pendingFileTable.selectRows(reader);
  return pendingFiles.map((file) => file.relativePath);
}

/** Marks the files that no row uses any more as pending, and returns their relative paths. */
export async function releaseUnusedFiles(transaction) {
  const unusedFiles = await storedFileTable.selectRows(
    transaction,
    `id NOT IN (
      SELECT fileId FROM Score WHERE fileId IS NOT NULL
      UNION SELECT fileId FROM BackingTrack
      UNION SELECT fileId FROM CapturePage)`,
  );
  await pendingFileTable.insertRows(transaction, unusedFiles);
  await storedFileTable.deleteRows(
    transaction,
    unusedFiles.map((file) => file.id),
  );
  return unusedFiles.map((file) => file.relativePath);
}

/** Returns the bytes in use by `scores` (the database included), `audio` and `photos`. */
export async function getStorageUsage(reader) {
  const [usage] = await reader.getAll(
    `SELECT
      (SELECT page_count * page_size FROM pragma_page_count(), pragma_page_size())
        + total(byteCount) FILTER (WHERE kind = 'scores') AS scores,
      total(byteCount) FILTER (WHERE kind = 'audio') AS audio,
      total(byteCount) FILTER (WHERE kind = 'photos') AS photos
     FROM (
      SELECT byteCount, CASE
        WHEN id IN (SELECT fileId FROM BackingTrack) THEN 'audio'
        WHEN id IN (SELECT fileId FROM Score WHERE type != 'image') THEN 'scores'
        ELSE 'photos' END AS kind
      FROM StoredFile)`,
  );
  return usage;
}

/** Returns the files of scores and backing tracks, without the pages of an unfinished capture. */
export function listLibraryFiles(reader) {
  return storedFileTable.selectRows(
    reader,
    'id IN (SELECT fileId FROM Score UNION SELECT fileId FROM BackingTrack)',
  );
}
