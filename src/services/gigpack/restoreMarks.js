import { createMarkChange } from '../../lib/annotations/marks';
import { listMarkOwners } from '../../storage/markOwners';
import { writeMarkChange } from '../../storage/marks';

/**
 * Adds to a score the marks that it lacks. A mark keeps its id unless another score has it; it
 * then takes an id derived from both, so that opening the same archive again adds nothing.
 */
export async function restoreMarks(transaction, scoreId, marks) {
  const markIds = Object.values(marks).flatMap((records) => records.map(({ id }) => id));
  if (markIds.length === 0) return;

  const deriveId = (id) => `${scoreId}:${id}`;
  const ownerById = await listMarkOwners(transaction, [...markIds, ...markIds.map(deriveId)]);

  function resolveId(id) {
    if (!id) return null;
    const isTaken = ownerById.has(id) && ownerById.get(id) !== scoreId;
    return isTaken || ownerById.has(deriveId(id)) ? deriveId(id) : id;
  }

  function listMissing(records) {
    return records
      .map((record) => ({
        ...record,
        id: resolveId(record.id),
        scoreId,
        insertionId: resolveId(record.insertionId),
        anchor: record.anchor && {
          ...record.anchor,
          revisionId: resolveId(record.anchor.revisionId),
        },
      }))
      .filter((record) => !ownerById.has(record.id));
  }

  const after = {
    revisions: listMissing(marks.revisions),
    insertions: listMissing(marks.insertions),
    annotations: listMissing(marks.annotations),
  };
  await writeMarkChange(transaction, createMarkChange({ after }));
}
