import { createStrokeAnnotations } from '../src/lib/annotations/createAnnotations';
import { createInsertion } from '../src/lib/annotations/insertions';
import { applyMarkChange, createMarkChange, EMPTY_MARKS } from '../src/lib/annotations/marks';
import { getCurrentRevision } from '../src/lib/annotations/revisions';
import { composePage } from '../src/lib/pages/composePage';

export const PDF_SCORE = { id: 'pdf-score', type: 'pdf' };
export const PDF_PAGE = { kind: 'pdf', width: 1000, height: 1400, filePageIndex: 0, cropBox: null };

let idCount = 0;

function createId() {
  idCount += 1;
  return `id-${idCount}`;
}

/** Returns the context that the functions of lib/annotations create records in. */
export function createMarkContext(score = PDF_SCORE, marks = EMPTY_MARKS) {
  const revision = getCurrentRevision(score, marks.revisions, createId);
  return { scoreId: score.id, revision, createId, createdAt: idCount };
}

async function addRecords(
  { page = PDF_PAGE, score = PDF_SCORE, marks = EMPTY_MARKS },
  createLists,
) {
  const context = createMarkContext(score, marks);
  const lists = createLists(await composePage(page, { score, marks }), context);
  const revisions = context.revision ? [context.revision] : [];
  return applyMarkChange(marks, createMarkChange({ after: { ...lists, revisions } }));
}

/** Resolves to `marks` plus a pen stroke through `[x, y]` points in composed page units. */
export function drawStroke(points, { tool = 'pen', color = 'red', width = 3, ...scene } = {}) {
  const stroke = { tool, color, width, points: points.map(([x, y, p = 0.5]) => [x, y, p]) };
  return addRecords(scene, (composedPage, context) => ({
    annotations: createStrokeAnnotations(composedPage, stroke, context),
  }));
}

/** Resolves to `marks` plus an insertion at `y` in source page units. */
export function insertAt(y, { kind = 'stave', height, ...scene } = {}) {
  return addRecords(scene, (composedPage, context) => {
    const insertion = createInsertion(composedPage, { id: createId(), kind, y }, context);
    return { insertions: [{ ...insertion, height: height ?? insertion.height }] };
  });
}

/** Returns the pieces of every placed annotation as `[x, y]` points, rounded to whole units. */
export function listPlacedPieces({ placedAnnotations }) {
  return placedAnnotations
    .flatMap(({ pieces }) => pieces)
    .map((points) => points.map(([x, y]) => [Math.round(x), Math.round(y)]));
}
