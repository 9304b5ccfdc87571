import { openDatabaseAsync } from 'expo-sqlite';

import { createDatabase } from '../../src/storage/createDatabase';
import { createGeneratedLibrary } from '../demo/createGeneratedLibrary';
import { createDemoLibrary } from '../demo/demoLibrary';
import { seedLibrary } from '../demo/seedLibrary';

const libraryName = new URLSearchParams(window.location.search).get('library');

// End-to-end tests set `previewLibrary` before the page loads.
function getInitialLibrary() {
  if (libraryName === 'demo') return createDemoLibrary();
  if (libraryName) return createGeneratedLibrary(Number(libraryName));
  return window.previewLibrary;
}

/** Opens one database for each `?library=` value, and fills it when it is new. */
export async function openDatabase() {
  const connection = await openDatabaseAsync(`${libraryName ?? 'gigstave'}.db`);
  const { user_version: version } = await connection.getFirstAsync('PRAGMA user_version');
  const library = version === 0 && getInitialLibrary();
  if (library) await seedLibrary(await createDatabase(connection), library);
  // End-to-end tests make its writes fail.
  window.previewConnection = connection;
  return connection;
}
