import { createBackup } from '../src/services/gigpack/createBackup';
import { planRestore } from '../src/services/gigpack/planRestore';
import { restoreGigpack } from '../src/services/gigpack/restoreGigpack';
import { readStorageState } from './injectWriteFailures';

export async function ignoreProgress() {}

export async function backUpStorage(storage, settings = {}) {
  return (await createBackup(storage, settings, ignoreProgress)).uri;
}

/** Opens the .gigpack at `uri` as the screen does. */
export async function restoreUri(
  storage,
  uri,
  { declinedIds, reportProgress = ignoreProgress } = {},
) {
  const plan = await planRestore(storage, uri, ignoreProgress);
  return restoreGigpack(storage, { uri, plan, declinedIds }, reportProgress);
}

/** Returns the library with files named by their content, since each install names them itself. */
export async function readPortableState(storage) {
  const { StoredFile, files, ...tables } = await readStorageState(storage);
  const describeFile = (fileId) => {
    const { id, relativePath, ...file } = StoredFile.find((row) => row.id === fileId);
    return { ...file, extension: relativePath.split('.')[1], diskHash: files[relativePath] };
  };
  return {
    ...tables,
    fileCount: StoredFile.length,
    Score: tables.Score.map(({ fileId, ...score }) => ({
      ...score,
      file: fileId && describeFile(fileId),
    })),
    BackingTrack: tables.BackingTrack.map(({ id, fileId, ...track }) => ({
      ...track,
      file: describeFile(fileId),
    })),
  };
}
