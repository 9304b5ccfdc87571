import { createDatabase } from '../storage/createDatabase';
import { deletePendingFiles } from './files/storedFiles';

/** Opens the library and finishes the file deletions that an earlier run left pending. */
export async function openStorage({ openDatabase, files, cacheFiles }) {
  const database = await createDatabase(await openDatabase());
  const storage = { database, files, cacheFiles };
  await deletePendingFiles(storage);
  return storage;
}
