import { listScoreIdentities } from '../../storage/scores';
import { getSetlist } from '../../storage/setlists';
import { listLibraryFiles } from '../../storage/storedFiles';
import { categoryTable, setlistTable } from '../../storage/tables';
import { prepareExportPath } from '../files/exportFiles';
import { forEachScoreRecord } from './scoreRecords';
import { describeStoredFile, writeGigpack } from './writeGigpack';

function createBackupName(now) {
  const localTime = new Date(now.getTime() - now.getTimezoneOffset() * 60_000);
  const [date, time] = localTime.toISOString().split('T');
  return `Gigstave backup ${date} ${time.slice(0, 8).replaceAll(':', '.')}.gigpack`;
}

async function describeLibraryFiles({ database, files }, reportProgress) {
  const archiveFiles = [];
  for (const storedFile of await listLibraryFiles(database)) {
    archiveFiles.push(await describeStoredFile(files, storedFile));
    await reportProgress(0);
  }
  return archiveFiles;
}

/**
 * Writes the whole library and `settings` to a .gigpack in the cache. Resolves to
 * `{ uri, fileName, missingFileCount }`.
 */
export async function createBackup(storage, settings, reportProgress) {
  const { database, cacheFiles } = storage;
  const setlistRows = await setlistTable.selectRows(database);
  const scoreIds = (await listScoreIdentities(database)).map((score) => score.id);
  const contents = {
    kind: 'backup',
    settings,
    scoreIds,
    // Listed after the scores, so that each listed score has its file even during an import.
    files: await describeLibraryFiles(storage, reportProgress),
    categories: await categoryTable.selectRows(database),
    setlists: await Promise.all(setlistRows.map(({ id }) => getSetlist(database, id))),
    forEachRecord: (onRecord) => forEachScoreRecord(database, scoreIds, onRecord),
  };

  const fileName = createBackupName(new Date());
  const relativePath = await prepareExportPath(cacheFiles, fileName);
  await writeGigpack(cacheFiles, relativePath, contents, reportProgress);
  return {
    uri: await cacheFiles.getUri(relativePath),
    fileName,
    missingFileCount: contents.files.filter((file) => file.isMissing).length,
  };
}
