import { PAGE_HEIGHT, PAGE_WIDTH } from '../../constants/pageColors';
import { clamp } from '../numbers';
import { createScoreView } from './createScoreView';
import { buildMeasure } from './engraver/buildMeasure';
import { drawSystem, getMinSystemSpaces, placeSystem } from './engraver/drawSystem';
import { breakSystem } from './engraver/fitSystem';
import { STAFF_HEIGHT, STAFF_SPACE } from './engraver/metrics';
import { placeBox } from './engraver/placeShapes';
import { layoutTitle } from './layoutTitle';

const SIDE_MARGIN = 46;
const TOP_MARGIN = 36;
const BOTTOM_MARGIN = 40;
const SYSTEM_WIDTH = PAGE_WIDTH - 2 * SIDE_MARGIN;

// In staff spaces, between the ink of two systems.
const MIN_SYSTEM_GAP = 2;
const LAST_PAGE_SYSTEM_GAP = 4;
const MAX_SYSTEM_GAP = 11;

// In page units, for 1, 2, 3... staves. 8.3 is the 7 mm staff of printed A4 music.
const STAFF_SPACES = [10, 8.8, 8.2, 7.6, 7, 6.7, 6.5, 6.4];
const LEAD_SHEET_STAFF_SPACE = 12;
// With more staves than that a page holds one system, which may then be larger.
const FULL_PAGE_STAFF_SPACE = 7.6;
const MIN_STAFF_SPACE = 4.4;
const SPACES_PER_ROW = 11;

function getStaffSpace({ rows, measuresPerSystem }) {
  if (measuresPerSystem < Infinity) return LEAD_SHEET_STAFF_SPACE;
  const rowCount = rows.length;
  const fittingSpace = (PAGE_HEIGHT - 200) / (rowCount * SPACES_PER_ROW);
  return STAFF_SPACES[rowCount - 1] ?? clamp(fittingSpace, MIN_STAFF_SPACE, FULL_PAGE_STAFF_SPACE);
}

function sumHeights(systems) {
  return systems.reduce((sum, { top, bottom }) => sum + bottom - top, 0);
}

/** Returns a box for each measure of each part. The measures of a multi-bar rest share its box. */
function listAnchors(view, { bars, rowYs }, origin) {
  return view.parts.flatMap((part) => {
    const y = rowYs[view.rows.findIndex((row) => row.part === part)];
    const height = rowYs[view.rows.findLastIndex((row) => row.part === part)] + STAFF_HEIGHT - y;
    return bars.flatMap(({ measureIndex, mergedCount, notesX, endX }) => {
      const width = (endX - notesX) / mergedCount;
      return Array.from({ length: mergedCount }, (_, offset) => ({
        index: measureIndex + offset,
        partId: part.id,
        ...placeBox({ x: notesX + offset * width, y, width, height }, origin),
      }));
    });
  });
}

function composeNotationPage(view, heading, systems, gap) {
  const page = {
    kind: 'generated',
    width: PAGE_WIDTH,
    height: PAGE_HEIGHT,
    shapes: heading.shapes,
    anchors: [],
    noteheads: [],
    systemGaps: [],
  };
  let y = heading.bottom;
  for (const system of systems) {
    if (system !== systems[0]) {
      page.systemGaps.push(y + gap / 2);
      y += gap;
    }
    const { shapes, noteheads, origin } = placeSystem(system, SIDE_MARGIN, y - system.top);
    page.shapes = page.shapes.concat(shapes);
    page.noteheads = page.noteheads.concat(noteheads);
    page.anchors = page.anchors.concat(listAnchors(view, system, origin));
    y += system.bottom - system.top;
  }
  page.height = Math.max(PAGE_HEIGHT, Math.ceil(y + BOTTOM_MARGIN));
  return page;
}

/**
 * Returns the pages of a notation, engraved on demand, one system at a time.
 *
 * `options` are the resolved view options with `title`, `composer`, `styleLabel` and `key`.
 * `getPage(pageIndex)` engraves what is missing and returns null past the end.
 * `layoutNextSystem()` does one system of that work, and returns false when none is left.
 * `getPageCount()` is null until then.
 *
 * @example createNotationLayout(notation, { title: 'Air', displaySemitones: 2 }).getPage(0)
 */
export function createNotationLayout(notation, options = {}) {
  const view = createScoreView(notation, options);
  const staffSpace = getStaffSpace(view) * (options.textScale ?? 1);
  const smallestSystem = { top: 0, bottom: getMinSystemSpaces(view.rows.length) * staffSpace };
  const pages = [];
  const pendingBars = new Map();
  let pendingSystems = [];
  let nextMeasureIndex = 0;
  let isComplete = false;

  const title = layoutTitle(options, {
    left: SIDE_MARGIN,
    right: PAGE_WIDTH - SIDE_MARGIN,
    top: TOP_MARGIN,
  });
  const firstHeading = { shapes: title.shapes, bottom: title.bottom + 2 * staffSpace };
  const getHeading = () => (pages.length === 0 ? firstHeading : { shapes: [], bottom: TOP_MARGIN });

  function getBar(measureIndex) {
    if (!pendingBars.has(measureIndex))
      pendingBars.set(measureIndex, buildMeasure(view, measureIndex));
    return pendingBars.get(measureIndex);
  }

  /** Returns the gap, in staff spaces, at which `systems` would fill the current page. */
  function getFillingGap(systems) {
    const freeHeight = PAGE_HEIGHT - BOTTOM_MARGIN - getHeading().bottom - sumHeights(systems);
    return freeHeight / Math.max(1, systems.length - 1) / staffSpace;
  }

  function canFitSystem(system) {
    return (
      pendingSystems.length === 0 || getFillingGap([...pendingSystems, system]) >= MIN_SYSTEM_GAP
    );
  }

  function finishPage(maxGap) {
    const gap = Math.min(maxGap, getFillingGap(pendingSystems)) * staffSpace;
    pages.push(composeNotationPage(view, getHeading(), pendingSystems, gap));
    pendingSystems = [];
  }

  function drawNextSystem() {
    const bars = breakSystem(
      view,
      getBar,
      nextMeasureIndex,
      (SYSTEM_WIDTH * STAFF_SPACE) / staffSpace,
    );
    bars.forEach(({ measureIndex }) => pendingBars.delete(measureIndex));
    nextMeasureIndex = bars.at(-1).measureIndex + bars.at(-1).mergedCount;
    const isFull = nextMeasureIndex < view.measureCount || bars.length >= view.measuresPerSystem;
    const justification = isFull ? 'always' : 'unlessSparse';
    return drawSystem(view, bars, {
      width: SYSTEM_WIDTH,
      staffSpace,
      justification,
      showsMeasureNumber: true,
    });
  }

  function layoutNextSystem() {
    if (isComplete) return false;
    if (nextMeasureIndex < view.measureCount) {
      const system = drawNextSystem();
      if (!canFitSystem(system)) finishPage(MAX_SYSTEM_GAP);
      pendingSystems.push(system);
    }
    isComplete = nextMeasureIndex >= view.measureCount;
    if (isComplete) finishPage(LAST_PAGE_SYSTEM_GAP);
    // A full page is ready without engraving the system that will not fit it.
    else if (!canFitSystem(smallestSystem)) finishPage(MAX_SYSTEM_GAP);
    return !isComplete;
  }

  function getPage(pageIndex) {
    while (pages.length <= pageIndex && !isComplete) layoutNextSystem();
    return pages[pageIndex] ?? null;
  }

  return {
    measureCount: view.measureCount,
    getPage,
    layoutNextSystem,
    getReadyPageCount: () => pages.length,
    getPageCount: () => (isComplete ? pages.length : null),
  };
}
