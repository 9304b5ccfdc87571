import { PAGE_WIDTH } from '../../constants/pageColors';
import { followAnchorY, getMarkPageIndex } from '../annotations/anchors';
import { getBounds } from '../annotations/geometry';
import { getInsertionManuscript } from '../annotations/insertions';
import { placeAnnotation } from '../annotations/placeAnnotation';
import { resolveAnchorIndex } from '../annotations/revisions';
import { createBlankStaveShapes } from './insertedStaves';
import { createSegments } from './pagePositions';
import { getSplitY } from './splitLines';

// The paper below a mark that lengthens its page, in page units. A stamp reaches about this far.
const MARK_BOTTOM_MARGIN = 40;

// Adding a stroke composes the page again, so each mark keeps its last layout.
const placementsByAnnotation = new WeakMap();
const engravingsByInsertion = new WeakMap();

function groupAnchorsByIndex(page) {
  const anchorsByIndex = new Map();
  for (const anchor of page.anchors ?? []) {
    anchorsByIndex.set(anchor.index, [...(anchorsByIndex.get(anchor.index) ?? []), anchor]);
  }
  return anchorsByIndex;
}

function listSplits({ page, marks, markPageIndex, listPageAnchors }) {
  return marks.insertions.flatMap((insertion) => {
    if (!insertion.anchor) {
      return insertion.page === markPageIndex ? [{ insertion, y: getSplitY(insertion, page) }] : [];
    }
    // An insertion belongs to the system, so it stays when its own part is hidden.
    const pageAnchors = listPageAnchors(insertion.anchor);
    const pageAnchor =
      pageAnchors.find(({ partId }) => partId === insertion.anchor.partId) ?? pageAnchors.at(-1);
    return pageAnchor ? [{ insertion, y: getSplitY(insertion, page, pageAnchor) }] : [];
  });
}

function findPageAnchor(anchor, listPageAnchors) {
  return listPageAnchors(anchor).find(({ partId }) => partId === anchor.partId);
}

/** Returns the height of `page`, or more when an annotation has followed its anchor below that. */
function getMarkedHeight({ page, marks, listPageAnchors }) {
  let bottom = 0;
  for (const { anchor, points } of marks.annotations) {
    const pageAnchor = anchor && findPageAnchor(anchor, listPageAnchors);
    if (!pageAnchor) continue;
    const { y, height } = getBounds(points);
    const drawnBottom = (y + height) * anchor.pageHeight;
    bottom = Math.max(bottom, followAnchorY(drawnBottom, anchor.box, pageAnchor));
  }
  return Math.round(bottom) > page.height ? Math.round(bottom) + MARK_BOTTOM_MARGIN : page.height;
}

/** Returns what an annotation is attached to on this page, or null when it is not on the page. */
function findAttachment(annotation, { segments, markPageIndex, listPageAnchors }) {
  const { insertionId, anchor } = annotation;
  if (insertionId) {
    const insertionSegment = segments.find((segment) => segment.insertion?.id === insertionId);
    return insertionSegment ? { insertionSegment } : null;
  }
  if (anchor) {
    const pageAnchor = findPageAnchor(anchor, listPageAnchors);
    return pageAnchor ? { pageAnchor } : null;
  }
  return annotation.page === markPageIndex ? {} : null;
}

function placeAnnotations({ page, marks, segments, ...lookups }) {
  const segmentsKey = JSON.stringify(segments.map(({ top, sourceBox }) => [top, sourceBox]));
  const placedAnnotations = [];
  for (const annotation of marks.annotations) {
    const attachment = findAttachment(annotation, { segments, ...lookups });
    if (!attachment) continue;
    const { insertionSegment, pageAnchor: box } = attachment;
    const boxKey = box ? `${box.x} ${box.y} ${box.width} ${box.height}` : '';
    const layoutKey = insertionSegment ? insertionSegment.top : segmentsKey + boxKey;
    if (placementsByAnnotation.get(annotation)?.layoutKey !== layoutKey) {
      const placement = placeAnnotation(annotation, { page, segments, ...attachment });
      placementsByAnnotation.set(annotation, { layoutKey, placement });
    }
    const { placement } = placementsByAnnotation.get(annotation);
    if (placement) placedAnnotations.push(placement);
  }
  return placedAnnotations;
}

async function createInsertionShapes({ insertion, top }, score, viewOptions) {
  if (!insertion) return [];
  if (!insertion.measures) return createBlankStaveShapes(insertion.staveCount, top);
  const manuscript = getInsertionManuscript(insertion, score, viewOptions);
  const layoutKey = JSON.stringify([top, manuscript]);
  if (engravingsByInsertion.get(insertion)?.layoutKey !== layoutKey) {
    const { layoutInsertedStaves } = await import('../manuscripts/layoutInsertedStaves');
    const shapes = layoutInsertedStaves({ ...insertion, ...manuscript }, top);
    engravingsByInsertion.set(insertion, { layoutKey, shapes });
  }
  return engravingsByInsertion.get(insertion).shapes;
}

function listAnnotationShapes(placedAnnotations) {
  return ['highlighter', 'pen', 'cue'].flatMap((tool) =>
    placedAnnotations
      .filter(({ annotation }) => annotation.tool === tool)
      .flatMap((placement) => placement.shapes),
  );
}

function getContentBottom(page, segments, placedAnnotations) {
  if (page.contentBottom === undefined || segments.length > 1) return Infinity;
  return placedAnnotations.reduce(
    (bottom, { bounds }) => Math.max(bottom, bounds.y + bounds.height + MARK_BOTTOM_MARGIN),
    page.contentBottom,
  );
}

/**
 * Crops a page, splits it at its insertions and positions its annotations. The viewer and PDF export
 * only draw the result: each source segment, and then `shapes` over the whole composed page.
 *
 * Resolves to `{ page, pageIndex, width, height, contentBottom, segments, shapes,
 * placedAnnotations }`, in composed page units:
 * - Below `contentBottom` the page is blank. It equals `height`, except on a chart page without
 *   insertions.
 * - `segments` run from top to bottom and none is empty. A source segment is
 *   `{ kind: 'source', top, height, scale, sourceBox }`: it shows `sourceBox` of the page, in source
 *   page units, magnified by `scale` to the full width. The other kind is
 *   `{ kind: 'insertion', top, height, insertion }`.
 * - `shapes` are the inserted staves, then highlights, ink and cues.
 * - `placedAnnotations` are the results of placeAnnotation, for hit testing.
 *
 * `pageIndex` locates marks only on a generated page that has no anchors. `viewOptions` are those
 * that the page was laid out with, and they transpose the notes of inserted staves.
 *
 * @example (await composePage(page, { score, marks })).height // page.height + 150
 */
export async function composePage(page, { score, marks, viewOptions, pageIndex = 0 }) {
  const anchorsByIndex = groupAnchorsByIndex(page);
  const lookups = {
    markPageIndex: getMarkPageIndex(page, pageIndex),
    listPageAnchors: (anchor) =>
      anchorsByIndex.get(resolveAnchorIndex(anchor, score, marks.revisions)) ?? [],
  };
  const markedPage = { ...page, height: getMarkedHeight({ page, marks, ...lookups }) };
  const segments = createSegments(markedPage, listSplits({ page, marks, ...lookups }));
  const placedAnnotations = placeAnnotations({ page, marks, segments, ...lookups });
  const insertionShapes = await Promise.all(
    segments.map((segment) => createInsertionShapes(segment, score, viewOptions)),
  );
  const lastSegment = segments.at(-1);
  const height = lastSegment.top + lastSegment.height;

  return {
    page,
    pageIndex,
    width: PAGE_WIDTH,
    height,
    contentBottom: Math.min(height, getContentBottom(page, segments, placedAnnotations)),
    segments,
    shapes: [...insertionShapes.flat(), ...listAnnotationShapes(placedAnnotations)],
    placedAnnotations,
  };
}
