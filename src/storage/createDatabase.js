import { createEmitter } from '../lib/createEmitter';
import { createTaskQueue } from '../lib/createTaskQueue';
import { MIGRATIONS } from './migrations';

export class NewerDatabaseError extends Error {
  name = 'NewerDatabaseError';
}

async function runInTransaction(connection, task) {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // A full disk rolls back by itself, and a second ROLLBACK would replace its error.
    if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
    throw error;
  }
}

async function migrateDatabase(connection) {
  const [{ user_version: storedVersion }] = await connection.getAllAsync('PRAGMA user_version', []);
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerDatabaseError(
      `user_version must be at most ${MIGRATIONS.length}, received ${storedVersion}`,
    );
  }
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  for (let version = storedVersion; version < MIGRATIONS.length; version += 1) {
    await runInTransaction(connection, () =>
      connection.execAsync(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`),
    );
  }
}

// `getAllAsync` prepares and finalizes its statement, which are two more native calls for each read.
function createPreparedReader(connection) {
  const statementsBySql = new Map();
  // A statement has one cursor, so reads must not overlap.
  const enqueue = createTaskQueue();

  return (sql, parameters) =>
    enqueue(async () => {
      if (!statementsBySql.has(sql)) statementsBySql.set(sql, await connection.prepareAsync(sql));
      const result = await statementsBySql.get(sql).executeAsync(parameters);
      return result.getAllAsync();
    });
}

/**
 * Migrates an expo-sqlite connection and returns the app's database.
 *
 * Writes exist only inside `runTransaction`, which queues its tasks. A task must use the
 * `transaction` it receives and must not await another `runTransaction`. Subscribers are called
 * after each transaction, committed or not, because reads share the connection with it.
 * `getAllPrepared` is `getAll` for frequent reads. It keeps one statement for each distinct `sql`.
 */
export async function createDatabase(connection) {
  await migrateDatabase(connection);

  const { emit, subscribe } = createEmitter();
  const getAll = (sql, parameters = []) => connection.getAllAsync(sql, parameters);
  const run = (sql, parameters = []) => connection.runAsync(sql, parameters);
  const enqueue = createTaskQueue();

  function runTransaction(task) {
    const result = enqueue(() => runInTransaction(connection, () => task({ getAll, run })));
    const notifySubscribers = () => emit();
    result.then(notifySubscribers, notifySubscribers);
    return result;
  }

  return { getAll, getAllPrepared: createPreparedReader(connection), runTransaction, subscribe };
}
