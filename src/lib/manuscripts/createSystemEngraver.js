import { getSystemRange } from './editorSystems';
import { engraveMeasures } from './engraveMeasures';
import { describeMeasures } from './selection';

// The share of a full system's width that its clef and key take, for sizing a short last one.
const SIGNATURE_WIDTH_FRACTION = 0.1;

function getStaffWidth({ startIndex, endIndex }, { width, margin, measuresPerSystem }) {
  const fillFraction = Math.min((endIndex - startIndex) / measuresPerSystem, 1);
  const widthFraction = SIGNATURE_WIDTH_FRACTION + (1 - SIGNATURE_WIDTH_FRACTION) * fillFraction;
  return (width - 2 * margin) * widthFraction;
}

function engraveAtSize(manuscript, range, geometry, staffSpace) {
  return engraveMeasures(manuscript, range, {
    x: geometry.margin,
    y: geometry.middleLineY - 2 * staffSpace,
    width: getStaffWidth(range, geometry),
    staffSpace,
    fillerFields: { color: 'faint' },
  });
}

/** A system whose notes or chords reach beyond its height is engraved again, smaller. */
function engraveToFit(manuscript, range, geometry) {
  const { height, middleLineY, staffSpace } = geometry;
  const engraved = engraveAtSize(manuscript, range, geometry, staffSpace);
  const overflowRatio = Math.max(
    (middleLineY - engraved.top) / middleLineY,
    (engraved.bottom - middleLineY) / (height - middleLineY),
  );
  if (overflowRatio <= 1) return engraved;
  return engraveAtSize(manuscript, range, geometry, staffSpace / overflowRatio);
}

function engraveEditorSystem(manuscript, range, geometry) {
  const { shapes, staves, measures } = engraveToFit(manuscript, range, geometry);
  const [{ topY, bottomY }] = staves;
  return {
    shapes,
    width: geometry.width,
    height: geometry.height,
    staffSpace: (bottomY - topY) / 4,
    middleLineY: (topY + bottomY) / 2,
    description: describeMeasures(manuscript, range),
    measures: measures.map(({ x, width, notesX, notes }, offset) => {
      const measureIndex = range.startIndex + offset;
      const writtenCount = manuscript.measures[measureIndex].notes.length;
      const noteBoxes = notes.filter(({ noteIndex }) => noteIndex < writtenCount);
      return { measureIndex, x, width, notesX, noteBoxes };
    }),
  };
}

/** Returns everything that the picture of a system depends on, for comparison by identity. */
function listDependencies(manuscript, { startIndex, endIndex }) {
  const { clef, keyFifths, timeSig, pickupTicks, measures } = manuscript;
  const isTiedInto = Boolean(measures[startIndex - 1]?.notes.at(-1)?.tieNext);
  const context = [clef, keyFifths, timeSig, pickupTicks, isTiedInto, measures[endIndex]?.barline];
  return [...context, ...measures.slice(startIndex, endIndex)];
}

function hasSameItems(first, second) {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

/**
 * Returns `engrave(manuscript, systemIndex)` for the editor, at a geometry from getSystemGeometry.
 * It returns the same object as before for a system that no edit has changed:
 *
 * `{ shapes, width, height, staffSpace, middleLineY, description, measures }`, in points, where a
 * measure is `{ measureIndex, x, width, notesX, noteBoxes }`.
 */
export function createSystemEngraver(geometry) {
  const cache = new Map();
  return (manuscript, systemIndex) => {
    const range = getSystemRange(manuscript, systemIndex, geometry.measuresPerSystem);
    const dependencies = listDependencies(manuscript, range);
    const cached = cache.get(systemIndex);
    if (cached && hasSameItems(cached.dependencies, dependencies)) return cached.system;
    const system = engraveEditorSystem(manuscript, range, geometry);
    cache.set(systemIndex, { dependencies, system });
    return system;
  };
}
