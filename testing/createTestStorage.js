import { seedLibrary } from '../dev/demo/seedLibrary';
import { createDatabase } from '../src/storage/createDatabase';
import { createMemoryFiles } from './createMemoryFiles';
import { openTestConnection } from './openTestConnection';

/** Returns the app's storage over a real SQLite and files in memory, holding `library`. */
export async function createTestStorage(library = {}) {
  const connection = openTestConnection();
  const database = await createDatabase(connection);
  await seedLibrary(database, library);
  return { connection, database, files: createMemoryFiles(), cacheFiles: createMemoryFiles() };
}
