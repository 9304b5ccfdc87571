// SQLite allows 32,766 parameters in one statement.
const MAX_PARAMETER_COUNT = 10_000;

/** SQL that matches a list of values. Its one parameter is the list as JSON. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/**
 * Returns the row operations of one table. Rows are plain objects keyed by column name, and other
 * properties are ignored. The values of `jsonColumns` are stored as JSON text.
 *
 * `reader` is the database or a transaction. `clause` is the SQL after `WHERE`; values go in
 * `parameters`, never in `clause`.
 */
export function defineTable(name, { columns: plainColumns, jsonColumns = [] }) {
  const columns = [...plainColumns, ...jsonColumns];

  function serializeValue(row, column) {
    const value = row[column] ?? null;
    return value !== null && jsonColumns.includes(column) ? JSON.stringify(value) : value;
  }

  function parseRow(row) {
    const parsedRow = { ...row };
    for (const column of jsonColumns) {
      if (typeof row[column] === 'string') parsedRow[column] = JSON.parse(row[column]);
    }
    return parsedRow;
  }

  async function selectRows(reader, clause = 'TRUE', parameters = []) {
    const rows = await reader.getAll(`SELECT * FROM ${name} WHERE ${clause}`, parameters);
    return rows.map(parseRow);
  }

  async function selectRow(reader, clause, parameters) {
    const [row] = await selectRows(reader, `${clause} LIMIT 1`, parameters);
    return row ?? null;
  }

  /** Returns the row whose first column equals `id`, or null. */
  function getRow(reader, id) {
    return selectRow(reader, `${columns[0]} = ?`, [id]);
  }

  async function insertRows(transaction, rows) {
    const batchSize = Math.floor(MAX_PARAMETER_COUNT / columns.length);
    const rowPlaceholders = `(${columns.map(() => '?')})`;
    for (let startIndex = 0; startIndex < rows.length; startIndex += batchSize) {
      const batch = rows.slice(startIndex, startIndex + batchSize);
      await transaction.run(
        `INSERT INTO ${name} (${columns}) VALUES ${batch.map(() => rowPlaceholders)}`,
        batch.flatMap((row) => columns.map((column) => serializeValue(row, column))),
      );
    }
  }

  /** Updates the row whose first column equals `id`. A change to `undefined` is ignored. */
  async function updateRow(transaction, id, changes) {
    const changedColumns = columns.filter((column) => changes[column] !== undefined);
    if (changedColumns.length === 0) return;
    const assignments = changedColumns.map((column) => `${column} = ?`);
    await transaction.run(`UPDATE ${name} SET ${assignments} WHERE ${columns[0]} = ?`, [
      ...changedColumns.map((column) => serializeValue(changes, column)),
      id,
    ]);
  }

  /** Deletes the rows whose first column is one of `ids`. */
  async function deleteRows(transaction, ids) {
    await transaction.run(`DELETE FROM ${name} WHERE ${columns[0]} ${IN_LIST}`, [
      JSON.stringify(ids),
    ]);
  }

  return {
    name,
    columns,
    parseRow,
    selectRows,
    selectRow,
    getRow,
    insertRows,
    updateRow,
    deleteRows,
  };
}
