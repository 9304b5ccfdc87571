/**
 * Marks are everything that a user adds to a score: `{ annotations, insertions, revisions }`.
 *
 * annotation: { id, scoreId, page, insertionId, strokeId, tool: 'pen' | 'highlighter' | 'cue',
 *               color, width, points: [[x, y, pressure]], text, cueSymbol, anchor, createdAt }
 *   `points` are fractions of the source page, before insertions and crop. When `insertionId` is
 *   set, they are page units from the top left of that insertion. The pieces of a stroke that
 *   crosses a split line or several measures share one `strokeId`. A cue's `width` is its text size.
 * insertion:  { id, scoreId, page, yOffset, kind: 'space' | 'stave', height, staveCount, anchor,
 *               clef, keyFifths, isMinor, timeSig, pickupTicks, measures, writtenSemitones, createdAt }
 *   The fields from `clef` to `measures` are a manuscript, and null until notes are written.
 *   `writtenSemitones` is how far the page was transposed when they were last edited.
 * revision:   { id, scoreId, anchorTexts }
 *
 * Every edit is a change, `{ before, after }`: the affected records as they were and as they become.
 * Records are never mutated, so their identity is a valid cache key.
 */
export const EMPTY_MARKS = Object.freeze({ annotations: [], insertions: [], revisions: [] });

/**
 * Creates a change. An omitted side or list is empty.
 *
 * @example createMarkChange({ before: { annotations: [erasedStroke] } })
 */
export function createMarkChange({ before, after }) {
  return { before: { ...EMPTY_MARKS, ...before }, after: { ...EMPTY_MARKS, ...after } };
}

/**
 * Returns the change that undoes `change`.
 *
 * @example applyMarkChange(applyMarkChange(marks, change), invertMarkChange(change)) // as marks
 */
export function invertMarkChange({ before, after }) {
  return { before: after, after: before };
}

function replaceRecords(records, oldRecords, newRecords) {
  if (oldRecords.length === 0 && newRecords.length === 0) return records;
  const replacedIds = new Set([...oldRecords, ...newRecords].map((record) => record.id));
  return [...records.filter((record) => !replacedIds.has(record.id)), ...newRecords];
}

/**
 * Returns `marks` with a change applied. Untouched records keep their identity.
 *
 * @example applyMarkChange(EMPTY_MARKS, createMarkChange({ after: { annotations: [stroke] } }))
 */
export function applyMarkChange(marks, { before, after }) {
  return {
    annotations: replaceRecords(marks.annotations, before.annotations, after.annotations),
    insertions: replaceRecords(marks.insertions, before.insertions, after.insertions),
    revisions: replaceRecords(marks.revisions, before.revisions, after.revisions),
  };
}

/**
 * Lists the annotations that are written on an insertion.
 *
 * @example listInsertionAnnotations(marks, insertion).length // 2
 */
export function listInsertionAnnotations(marks, insertion) {
  return marks.annotations.filter((annotation) => annotation.insertionId === insertion.id);
}
