import { IN_LIST } from './defineTable';
import { annotationTable, insertionTable, sourceRevisionTable } from './tables';

/** Returns a Map from each of `markIds` that is stored to the id of its score. */
export async function listMarkOwners(reader, markIds) {
  const ownerById = new Map();
  for (const table of [sourceRevisionTable, insertionTable, annotationTable]) {
    const rows = await reader.getAll(`SELECT id, scoreId FROM ${table.name} WHERE id ${IN_LIST}`, [
      JSON.stringify(markIds),
    ]);
    rows.forEach((row) => ownerById.set(row.id, row.scoreId));
  }
  return ownerById;
}
