import { annotationTable, insertionTable, sourceRevisionTable } from './tables';

// In foreign key order: an annotation can refer to an insertion.
const TABLES_BY_LIST = {
  revisions: sourceRevisionTable,
  insertions: insertionTable,
  annotations: annotationTable,
};

/** Returns the stored `{ annotations, insertions, revisions }` of a score. */
export async function selectMarks(reader, scoreId) {
  const marks = {};
  for (const [listName, table] of Object.entries(TABLES_BY_LIST)) {
    marks[listName] = await table.selectRows(reader, 'scoreId = ? ORDER BY rowid', [scoreId]);
  }
  return marks;
}

/** Returns the id of each score that has stored marks. */
export async function listMarkedScoreIds(reader) {
  const queries = Object.values(TABLES_BY_LIST).map(({ name }) => `SELECT scoreId FROM ${name}`);
  return (await reader.getAll(queries.join(' UNION '))).map(({ scoreId }) => scoreId);
}

/** Writes a change from lib/annotations/marks.js. A record on both sides is updated in place. */
export async function writeMarkChange(transaction, { before, after }) {
  for (const [listName, table] of Object.entries(TABLES_BY_LIST)) {
    const oldIds = new Set(before[listName].map(({ id }) => id));
    const newIds = new Set(after[listName].map(({ id }) => id));
    const deletedIds = [...oldIds].filter((id) => !newIds.has(id));
    if (deletedIds.length > 0) await table.deleteRows(transaction, deletedIds);

    for (const record of after[listName].filter(({ id }) => oldIds.has(id))) {
      await table.updateRow(transaction, record.id, record);
    }
    const addedRecords = after[listName].filter(({ id }) => !oldIds.has(id));
    await table.insertRows(transaction, addedRecords);
  }
}
