import { openStorage } from '../src/services/openStorage';
import * as tables from '../src/storage/tables';

/** Returns every row of every table, and every file with its content hash. */
export async function readStorageState({ database, files }) {
  const state = { files: {} };
  for (const table of Object.values(tables)) {
    state[table.name] = await table.selectRows(
      database,
      `TRUE ORDER BY 1, ${table.columns.at(-1)}`,
    );
  }
  for (const relativePath of files.listPaths()) {
    state.files[relativePath] = await files.getHash(relativePath);
  }
  return state;
}

/** Makes write number `failingWriteIndex` and every later one fail, as if the app were killed. */
function failFromWrite({ connection, files }, failingWriteIndex) {
  const fault = { writeCount: 0, isActive: true };

  function guardWrite(target, methodName, isWrite = () => true) {
    const method = target[methodName];
    target[methodName] = async (...parameters) => {
      if (fault.isActive && isWrite(...parameters)) {
        fault.writeCount += 1;
        if (fault.writeCount > failingWriteIndex) throw new Error('database or disk is full');
      }
      const result = await method(...parameters);
      if (methodName === 'openWriter') guardWrite(result, 'write');
      return result;
    };
  }

  guardWrite(connection, 'runAsync');
  guardWrite(connection, 'execAsync', (sql) => sql === 'COMMIT');
  ['openWriter', 'copyFromUri', 'delete'].forEach((methodName) => guardWrite(files, methodName));
  return fault;
}

/**
 * Runs `runOperation(storage)` on a new `createStorage()` once for each write that it makes, with
 * that write failing, and reopens the storage. Resolves to one `{ error, stateBefore, stateAfter }`
 * for each run; the states come from `readStorageState`.
 */
export async function injectWriteFailures(createStorage, runOperation) {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const outcomes = [];
  for (let failingWriteIndex = 0; ; failingWriteIndex += 1) {
    const storage = await createStorage();
    const stateBefore = await readStorageState(storage);
    const fault = failFromWrite(storage, failingWriteIndex);
    const error = await runOperation(storage).then(
      () => null,
      (operationError) => operationError,
    );
    if (fault.writeCount <= failingWriteIndex) break;
    fault.isActive = false;
    const reopened = await openStorage({ ...storage, openDatabase: () => storage.connection });
    outcomes.push({ error, stateBefore, stateAfter: await readStorageState(reopened) });
  }
  warnSpy.mockRestore();
  return outcomes;
}

/** Asserts that every stored-file row has its file and every file has its row. */
export function expectFilesToMatchRows(state) {
  const rowPaths = state.StoredFile.map((file) => file.relativePath);
  expect(Object.keys(state.files).sort()).toEqual(rowPaths.sort());
}
