import { createTestStorage } from '../../../testing/createTestStorage';
import { openTestConnection } from '../../../testing/openTestConnection';
import { createDatabase, NewerDatabaseError } from '../createDatabase';
import * as tables from '../tables';

const { categoryTable, scoreCategoryTable } = tables;
const JAZZ = { id: 'jazz', name: 'Jazz', kind: 'genre' };

test.each(Object.values(tables))('declares every column of $name', async (table) => {
  const { database } = await createTestStorage();
  const columns = await database.getAll('SELECT name FROM pragma_table_info(?)', [table.name]);
  expect([...table.columns].sort()).toEqual(columns.map(({ name }) => name).sort());
});

test('refuses a database from a newer version without changing it', async () => {
  const connection = openTestConnection();
  await connection.execAsync('PRAGMA user_version = 999');
  await expect(createDatabase(connection)).rejects.toThrow(NewerDatabaseError);
  expect(await connection.getAllAsync('SELECT name FROM sqlite_master')).toEqual([]);
});

test('enforces foreign keys', async () => {
  const { database } = await createTestStorage();
  const writing = database.runTransaction((transaction) =>
    scoreCategoryTable.insertRows(transaction, [{ scoreId: 'a', categoryId: 'b' }]),
  );
  await expect(writing).rejects.toThrow(/FOREIGN KEY/);
});

test('rolls back a task that throws', async () => {
  const { database } = await createTestStorage();
  const writing = database.runTransaction(async (transaction) => {
    await categoryTable.insertRows(transaction, [JAZZ]);
    throw new Error('task failed');
  });
  await expect(writing).rejects.toThrow('task failed');
  expect(await categoryTable.selectRows(database)).toEqual([]);
});

test('runs a queued transaction after an earlier one fails', async () => {
  const { database } = await createTestStorage();
  await Promise.allSettled([
    database.runTransaction(() => Promise.reject(new Error('task failed'))),
    database.runTransaction((transaction) => categoryTable.insertRows(transaction, [JAZZ])),
  ]);
  expect(await categoryTable.selectRows(database)).toEqual([JAZZ]);
});

test('reports a full disk, which has rolled back by itself', async () => {
  const { connection, database } = await createTestStorage();
  await connection.execAsync('PRAGMA max_page_count = 1');
  const writing = database.runTransaction((transaction) =>
    categoryTable.insertRows(transaction, [{ ...JAZZ, name: 'a'.repeat(100_000) }]),
  );
  await expect(writing).rejects.toThrow('database or disk is full');
});

test('prepares a statement once for overlapping reads', async () => {
  const { connection, database } = await createTestStorage();
  jest.spyOn(connection, 'prepareAsync');
  await Promise.all([1, 2].map((value) => database.getAllPrepared('SELECT ?', [value])));
  expect(connection.prepareAsync).toHaveBeenCalledTimes(1);
});
