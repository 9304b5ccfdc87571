import { layoutChordSymbol } from '../../charts/layoutChordSymbol';
import { measureText } from '../../glyphs/measureText';
import { assignAccidentals, markTiedHeads } from './accidentals';
import { createBeam, createVexNote, formatSimultaneousEntries } from './createVexNotes';
import { measureDynamic } from './drawDynamics';
import { formatDynamic } from './glyphs';
import { listEntries } from './listEntries';
import { CHORD_SIZE, LYRIC_SIZE, NOTEHEAD_WIDTH } from './metrics';
import { getChangedSignatures, getClefSignature } from './signatures';
import { listGaps } from './spacing';

// A clef change comes before the grace notes at its tick.
const CLEF_ORDER = -1e6;
const NOTE_GAP = 4;
const NOTE_BARLINE_GAP = 13;
const TIE_WIDTH = 9;
const MIN_EMPTY_MEASURE_WIDTH = 64;
const MIN_MULTI_REST_WIDTH = 130;
// Lyric lines of a second voice are numbered from here, so that they lie under the first voice's.
const LINES_PER_VOICE = 1000;

function compareTimes(first, second) {
  return first.tick - second.tick || first.order - second.order;
}

/** The columns of one measure. A column holds everything that shares an x, in every row. */
class ColumnSet {
  columnsByTime = new Map();

  getColumn(tick, order = 0) {
    const time = `${tick} ${order}`;
    if (!this.columnsByTime.has(time)) {
      const column = {
        tick,
        order,
        entries: [],
        lanes: new Map(),
        tickContexts: [],
        clefs: [],
        x: 0,
      };
      this.columnsByTime.set(time, column);
    }
    return this.columnsByTime.get(time);
  }

  listColumns() {
    return [...this.columnsByTime.values()].sort(compareTimes);
  }
}

function addNotes(column, entries, rowIndex) {
  const { tickContext, left, right } = formatSimultaneousEntries(entries);
  const hasTie = entries.some(({ note }) => note.heads?.some(({ tie }) => tie));
  for (const entry of entries)
    Object.assign(entry, { column, leftExtent: left, rightExtent: right });
  column.entries.push(...entries);
  column.tickContexts.push(tickContext);
  column.lanes.set(rowIndex, {
    left,
    right: right + (column.order < 0 ? NOTE_GAP / 2 : NOTE_GAP) + (hasTie ? TIE_WIDTH : 0),
    barlineGap: left > 0 ? NOTE_BARLINE_GAP / 2 : NOTE_BARLINE_GAP,
  });
}

function addRowNotes(columns, rowEntries, rowIndex) {
  const entriesByColumn = new Map();
  for (const entry of rowEntries.filter(({ note }) => !note.isMeasureRest)) {
    const column = columns.getColumn(entry.tick, entry.order);
    entriesByColumn.set(column, [...(entriesByColumn.get(column) ?? []), entry]);
  }
  entriesByColumn.forEach((entries, column) => addNotes(column, entries, rowIndex));
}

/** Sets `syllables` on an entry. One is centred on its note, or starts there when it is held. */
function addLyrics(entry) {
  const { lanes } = entry.column;
  const getLane = (lineIndex) => `lyric ${entry.homeRowIndex} ${lineIndex}`;
  entry.syllables = entry.note.lyrics.map((lyric) => {
    const { verseIndex, text, hasHyphen, hasExtender } = lyric;
    const isTaken = lanes.has(getLane(verseIndex));
    const lineIndex = verseIndex + (isTaken ? entry.voiceIndex * LINES_PER_VOICE : 0);
    const width = measureText(text, 'regular', LYRIC_SIZE);
    const left = hasExtender
      ? Math.min(2, (width - NOTEHEAD_WIDTH) / 2)
      : (width - NOTEHEAD_WIDTH) / 2;
    const right = width - left + (hasHyphen ? 10 : 6);
    lanes.set(getLane(lineIndex), { left, right, barlineGap: 0 });
    return { ...lyric, lineIndex, width, offsetX: -left };
  });
}

function addClefChanges(columns, rowIndex, measure, nextMeasure) {
  const { clef, clefChanges = [] } = measure.staves[rowIndex];
  const nextClef = nextMeasure?.staves[rowIndex].clef;
  // The next measure's clef is printed before the barline.
  const hasNextClef = nextClef && nextClef !== (clefChanges.at(-1)?.clef ?? clef);
  const changes = hasNextClef
    ? [...clefChanges, { tick: measure.duration, clef: nextClef }]
    : clefChanges;
  for (const change of changes) {
    const signature = getClefSignature(change.clef, 'small');
    const column = columns.getColumn(change.tick, CLEF_ORDER);
    column.clefs.push({ rowIndex, signature });
    column.lanes.set(rowIndex, { left: 2, right: signature.width + NOTE_GAP, barlineGap: 3 });
  }
}

/** Reserves room for chord symbols and dynamics. Several chords at one tick sit side by side. */
function addMarks(columns, marks, rowIndex) {
  for (const { type, tick, text, isBelow } of marks) {
    if (type === 'chord') {
      const { lanes } = columns.getColumn(tick);
      const { width } = layoutChordSymbol(text, { x: 0, y: 0, size: CHORD_SIZE });
      const right = (lanes.get(`chord ${rowIndex}`)?.right ?? 0) + width + 9;
      lanes.set(`chord ${rowIndex}`, { left: 0, right, barlineGap: 0 });
    } else if (type === 'dynamic' && formatDynamic(text)) {
      const right = measureDynamic(text).width + NOTE_GAP;
      columns
        .getColumn(tick)
        .lanes.set(`dynamic ${rowIndex} ${isBelow}`, { left: 0, right, barlineGap: 0 });
    }
  }
}

function isSilent(measure) {
  return measure.staves.every(
    ({ voices, marks, clefChanges, repeatsMeasure }) =>
      !marks &&
      !clefChanges &&
      !repeatsMeasure &&
      voices.every((voice) => voice.every(isPlainRest)),
  );
}

function isPlainRest({ heads, graceNotes, symbols }) {
  return !heads && !graceNotes && !symbols;
}

/** Returns how many measures are printed as one from `measureIndex`: over 1 for a multi-bar rest. */
function countMergedMeasures(view, measureIndex) {
  const firstMeasure = view.getMeasure(measureIndex);
  // A player who hides other parts gets a part, with every silence merged.
  const maxCount = view.hasHiddenParts ? Infinity : (firstMeasure.restCount ?? 1);
  if (maxCount === 1 || !isSilent(firstMeasure)) return 1;
  let count = 1;
  for (let previous = firstMeasure; count < maxCount; count += 1) {
    const measure = view.getMeasure(measureIndex + count);
    const isUnchanged =
      measure?.duration === previous.duration &&
      getChangedSignatures(view, measureIndex + count).width === 0 &&
      measure.staves.every(({ clef }, rowIndex) => clef === previous.staves[rowIndex].clef);
    const hasSign =
      previous.barline ||
      previous.ending ||
      measure?.repeatStart ||
      measure?.ending ||
      measure?.marks;
    if (!isUnchanged || hasSign || !isSilent(measure)) break;
    previous = measure;
  }
  return count;
}

/**
 * Builds the notes and columns of one printed measure, which can then be drawn once at any width.
 * `mergedCount` is the number of model measures that it stands for.
 */
export function buildMeasure(view, measureIndex, { showsEmptyMeasureRests = true } = {}) {
  const measure = view.getMeasure(measureIndex);
  const mergedCount = countMergedMeasures(view, measureIndex);
  const lastMeasure = view.getMeasure(measureIndex + mergedCount - 1);
  const { voices, beamGroups } =
    mergedCount > 1
      ? { voices: [], beamGroups: [] }
      : listEntries(view, measureIndex, { showsEmptyMeasureRests });
  const entries = voices.flat().sort(compareTimes);
  const entriesByRow = view.rows.map((_, index) =>
    entries.filter(({ rowIndex }) => rowIndex === index),
  );

  entriesByRow.forEach((rowEntries, rowIndex) => {
    markTiedHeads(rowEntries, view.getMeasure(measureIndex - 1), rowIndex);
    assignAccidentals(rowEntries, measure.staves[rowIndex]);
    rowEntries.forEach((entry) => createVexNote(entry, rowEntries));
  });
  const beams = beamGroups.map((group) => ({ group, vexBeam: createBeam(group) }));

  const columnSet = new ColumnSet();
  columnSet.getColumn(0);
  entriesByRow.forEach((rowEntries, rowIndex) => {
    addRowNotes(columnSet, rowEntries, rowIndex);
    addClefChanges(columnSet, rowIndex, measure, view.getMeasure(measureIndex + mergedCount));
    addMarks(columnSet, measure.staves[rowIndex].marks ?? [], rowIndex);
  });
  entries.filter(({ note, column }) => note.lyrics && column).forEach(addLyrics);

  const columns = columnSet.listColumns();
  const gaps = listGaps(columns, measure.duration);
  if (!columns.some((column) => column.entries.length > 0)) {
    const minWidth =
      mergedCount > 1 ? MIN_MULTI_REST_WIDTH : MIN_EMPTY_MEASURE_WIDTH / columns.length;
    gaps[0].minWidth = Math.max(gaps[0].minWidth, NOTE_BARLINE_GAP);
    gaps[1] = {
      idealWidth: Math.max(gaps[1].idealWidth, minWidth),
      minWidth: Math.max(gaps[1].minWidth, minWidth),
    };
  }
  const { barline } = lastMeasure;
  return {
    measureIndex,
    mergedCount,
    measure,
    barline,
    voices,
    entries,
    entriesByRow,
    beams,
    columns,
    gaps,
  };
}
