import { ImportError } from '../../lib/import/ImportError';
import { createId } from '../../storage/createId';
import { commitStagedFile, listLibraryFiles } from '../../storage/storedFiles';
import { pendingFileTable, storedFileTable } from '../../storage/tables';
import { assertFreeSpace } from '../storedFiles';
import { copyEntry } from './zipStreams';

async function stageArchiveFile({ files }, staging, file, onBytesWritten) {
  const stagedFile = await staging.stageFile(file, async (relativePath) => {
    const fileWriter = await files.openWriter(relativePath);
    try {
      await copyEntry(file.entry, fileWriter, onBytesWritten);
    } finally {
      await fileWriter.close();
    }
  });
  if (stagedFile.contentHash !== file.contentHash) {
    const message = `contentHash must be ${file.contentHash}, received ${stagedFile.contentHash}`;
    throw new ImportError('damaged', message);
  }
  return stagedFile;
}

/** Returns the row of a file that the backup lacked, so that its scores can be re-attached. */
function createMissingFileRow(file) {
  const id = createId();
  return { ...file, id, relativePath: `files/${id}.${file.extension}` };
}

/** Pairs each archive file that matters with the library's file of the same content, if any. */
async function listFileTasks({ database, files }, filesById, neededFileIds) {
  const libraryFiles = await listLibraryFiles(database);
  const libraryFilesByHash = new Map(libraryFiles.map((file) => [file.contentHash, file]));
  const tasks = [];
  for (const file of filesById.values()) {
    const libraryFile = libraryFilesByHash.get(file.contentHash);
    if (!libraryFile && !neededFileIds.has(file.id)) continue;
    const isOnDisk = libraryFile && (await files.getSize(libraryFile.relativePath)) !== null;
    tasks.push({ file, libraryFile, mustCopy: !isOnDisk && !file.isMissing });
  }
  return tasks;
}

/**
 * Stages the archive's files that the library needs or has lost. Resolves to
 * `commitFiles(transaction)`, which resolves to the library's id for each archive file id.
 */
export async function stageArchiveFiles(
  storage,
  staging,
  { filesById, neededFileIds },
  reportProgress,
) {
  const tasks = await listFileTasks(storage, filesById, neededFileIds);
  const copyTasks = tasks.filter((task) => task.mustCopy);
  const totalByteCount = copyTasks.reduce((sum, { file }) => sum + file.entry.uncompressedSize, 0);
  await assertFreeSpace(storage.files, totalByteCount);

  let copiedByteCount = 0;
  for (const task of copyTasks) {
    task.stagedFile = await stageArchiveFile(storage, staging, task.file, (byteCount) => {
      copiedByteCount += byteCount;
      return reportProgress(copiedByteCount / totalByteCount);
    });
  }

  return async function commitFiles(transaction) {
    const fileIdMap = new Map();
    for (const { file, libraryFile, stagedFile } of tasks) {
      const row = libraryFile ?? { ...file, ...(stagedFile ?? createMissingFileRow(file)) };
      fileIdMap.set(file.id, row.id);
      if (!libraryFile) {
        await commitStagedFile(transaction, row);
      } else if (stagedFile) {
        const { relativePath } = stagedFile;
        await storedFileTable.updateRow(transaction, libraryFile.id, { relativePath });
        await pendingFileTable.deleteRows(transaction, [relativePath]);
      }
    }
    return fileIdMap;
  };
}
