import { listScoreIdentities } from '../../storage/scores';
import { getSetlist } from '../../storage/setlists';
import { listLibraryFiles } from '../../storage/storedFiles';
import { categoryTable, setlistTable } from '../../storage/tables';
import { prepareExportPath } from '../exportFiles';
import { describeStoredFile, loadScoreRecord, writeGigpack } from './writeGigpack';

function createBackupName(now) {
  const localTime = new Date(now.getTime() - now.getTimezoneOffset() * 60_000);
  const [date, time] = localTime.toISOString().split('T');
  return `Gigstave backup ${date} ${time.slice(0, 8).replaceAll(':', '')}.gigpack`;
}

/**
 * Writes the whole library and `settings` to a .gigpack in the cache. Resolves to
 * `{ uri, fileName, missingFileCount }`.
 */
export async function createBackup({ database, files, cacheFiles }, settings, reportProgress) {
  const storedFiles = await listLibraryFiles(database);
  const setlistRows = await setlistTable.selectRows(database);
  const contents = {
    kind: 'backup',
    settings,
    scoreIds: (await listScoreIdentities(database)).map((score) => score.id),
    files: await Promise.all(storedFiles.map((file) => describeStoredFile(files, file))),
    categories: await categoryTable.selectRows(database),
    setlists: await Promise.all(setlistRows.map(({ id }) => getSetlist(database, id))),
    loadRecord: (scoreId) => loadScoreRecord(database, scoreId),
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
