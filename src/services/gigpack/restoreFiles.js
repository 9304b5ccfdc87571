import { ImportError } from '../../lib/import/ImportError';
import { sumValues } from '../../lib/numbers';
import { createId } from '../../storage/createId';
import { commitStagedFile, listLibraryFiles } from '../../storage/storedFiles';
import { pendingFileTable, storedFileTable } from '../../storage/tables';
import { assertFreeSpace } from '../files/storedFiles';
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

/** Pairs each file that the library has lost with the archive's file of the same content. */
async function listRepairs(files, libraryFiles, archiveFiles) {
  const presentFiles = archiveFiles.filter((file) => !file.isMissing);
  const filesByHash = new Map(presentFiles.map((file) => [file.contentHash, file]));
  const repairs = [];
  for (const libraryFile of libraryFiles) {
    const file = filesByHash.get(libraryFile.contentHash);
    if (file && (await files.getSize(libraryFile.relativePath)) === null) {
      repairs.push({ file, libraryFile });
    }
  }
  return repairs;
}

/**
 * Stages the archive's files that the library needs or has lost. Resolves to
 * `commitFiles(transaction)`, which resolves to the library's id for each of `neededFileIds`.
 */
export async function stageArchiveFiles(
  storage,
  staging,
  { filesById, neededFileIds },
  reportProgress,
) {
  const archiveFiles = [...filesById.values()];
  const libraryFiles = await listLibraryFiles(storage.database);
  const libraryIdsByHash = new Map(libraryFiles.map((file) => [file.contentHash, file.id]));
  const neededFiles = archiveFiles.filter((file) => neededFileIds.has(file.id));
  const additions = neededFiles
    .filter((file) => !libraryIdsByHash.has(file.contentHash))
    .map((file) => ({ file }));
  const repairs = await listRepairs(storage.files, libraryFiles, archiveFiles);

  const copyTasks = [...additions, ...repairs].filter(({ file }) => !file.isMissing);
  const totalByteCount = sumValues(copyTasks, ({ file }) => file.entry.uncompressedSize);
  await assertFreeSpace(storage.files, totalByteCount);

  let copiedByteCount = 0;
  for (const task of copyTasks) {
    task.stagedFile = await stageArchiveFile(storage, staging, task.file, (byteCount) => {
      copiedByteCount += byteCount;
      return reportProgress(copiedByteCount / totalByteCount);
    });
  }

  return async function commitFiles(transaction) {
    for (const { libraryFile, stagedFile } of repairs) {
      const { relativePath } = stagedFile;
      await storedFileTable.updateRow(transaction, libraryFile.id, { relativePath });
      await pendingFileTable.deleteRows(transaction, [relativePath]);
    }
    const fileIdMap = new Map(
      neededFiles.map((file) => [file.id, libraryIdsByHash.get(file.contentHash)]),
    );
    for (const { file, stagedFile } of additions) {
      const row = stagedFile ? { ...file, ...stagedFile } : createMissingFileRow(file);
      await commitStagedFile(transaction, row);
      fileIdMap.set(file.id, row.id);
    }
    return fileIdMap;
  };
}
