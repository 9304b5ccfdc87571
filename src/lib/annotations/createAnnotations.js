import { PAGE_WIDTH } from '../../constants/pageColors';
import { findSegment, mapSegmentToSource } from '../pages/pagePositions';
import { createStoredAnchor, findNearestAnchor, getMarkPageIndex } from './anchors';
import { getBounds, getCenter, splitStroke } from './geometry';
import { DEFAULT_PRESSURE } from './strokeShapes';

// A stroke that is this many times wider or taller than its measure is stored as one piece for each
// measure, so that it follows them when rows reflow.
const MAX_WHOLE_STROKE_WIDTH_RATIO = 1.5;
const MAX_WHOLE_STROKE_HEIGHT_RATIO = 3;

function roundTo(value, digitCount) {
  return Number(value.toFixed(digitCount));
}

function createInsertionFields(points, { top, insertion }) {
  return {
    insertionId: insertion.id,
    anchor: null,
    points: points.map(([x, y, pressure]) =>
      [x, y - top, pressure].map((value) => roundTo(value, 2)),
    ),
  };
}

function splitAtAnchors(page, points) {
  const bounds = getBounds(points);
  const anchor = findNearestAnchor(page, getCenter(bounds));
  const isWhole =
    !anchor ||
    (bounds.width <= anchor.width * MAX_WHOLE_STROKE_WIDTH_RATIO &&
      bounds.height <= anchor.height * MAX_WHOLE_STROKE_HEIGHT_RATIO);
  return isWhole
    ? [{ region: anchor, points }]
    : splitStroke(points, ([x, y]) => findNearestAnchor(page, { x, y }));
}

function listSourceFields(points, { segment, page, revision }) {
  const sourcePoints = points.map((point) => {
    const { x, y } = mapSegmentToSource(segment, { x: point[0], y: point[1] });
    return [x, y, point[2]];
  });
  return splitAtAnchors(page, sourcePoints).map((piece) => ({
    insertionId: null,
    anchor: createStoredAnchor(page, piece.region, revision),
    points: piece.points.map(([x, y, pressure]) => [
      roundTo(x / PAGE_WIDTH, 6),
      roundTo(y / page.height, 6),
      roundTo(pressure, 2),
    ]),
  }));
}

/** A stroke that lies mostly on an insertion belongs to it whole, as a stem that pokes out does. */
function splitAtSegments(segments, points) {
  const pieces = splitStroke(points, (point) => findSegment(segments, point[1]));
  const countPoints = (pieceList) => pieceList.flatMap((piece) => piece.points).length;
  const mainPiece = pieces.find(
    ({ region }) =>
      region.kind === 'insertion' &&
      countPoints(pieces.filter((piece) => piece.region === region)) > countPoints(pieces) / 2,
  );
  return mainPiece ? [{ region: mainPiece.region, points }] : pieces;
}

function listPositionFields(composedPage, { region: segment, points }, revision) {
  const { page, pageIndex } = composedPage;
  const fieldsList =
    segment.kind === 'insertion'
      ? [createInsertionFields(points, segment)]
      : listSourceFields(points, { segment, page, revision });
  return fieldsList.map((fields) => ({ page: getMarkPageIndex(page, pageIndex), ...fields }));
}

/**
 * Converts a stroke that was drawn on a composed page to the annotations that store it: one,
 * unless it crosses a split line or several measures.
 *
 * @example createStrokeAnnotations(composedPage, { points, tool: 'pen', color: 'red', width: 3 },
 *   { scoreId, revision, createId, createdAt })
 */
export function createStrokeAnnotations(composedPage, stroke, context) {
  const { scoreId, revision, createId, createdAt } = context;
  const strokeId = createId();
  return splitAtSegments(composedPage.segments, stroke.points).flatMap((piece) =>
    listPositionFields(composedPage, piece, revision).map((positionFields) => ({
      id: createId(),
      scoreId,
      strokeId,
      tool: stroke.tool,
      color: stroke.color,
      width: stroke.width / (piece.region.scale ?? 1),
      text: null,
      cueSymbol: null,
      createdAt,
      ...positionFields,
    })),
  );
}

/**
 * Returns the fields that attach a cue to a position on a composed page.
 *
 * @example createCuePositionFields(composedPage, { x: 500, y: 700 }, null)
 * // { page: 0, insertionId: null, anchor: null, points: [[0.5, 0.5, 0.5]] }
 */
export function createCuePositionFields(composedPage, { x, y }, revision) {
  const piece = {
    region: findSegment(composedPage.segments, y),
    points: [[x, y, DEFAULT_PRESSURE]],
  };
  return listPositionFields(composedPage, piece, revision)[0];
}

/**
 * Creates a cue at a position on a composed page.
 *
 * @example createCue(composedPage, { position, text: 'Watch', cueSymbol: 'glasses', color: 'red',
 *   width: 20 }, { scoreId, revision, createId, createdAt })
 */
export function createCue(composedPage, { position, ...content }, context) {
  return {
    id: context.createId(),
    scoreId: context.scoreId,
    strokeId: null,
    tool: 'cue',
    ...content,
    createdAt: context.createdAt,
    ...createCuePositionFields(composedPage, position, context.revision),
  };
}
