import { getNoteTicks, getPrintedValue, splitIntoValues } from '../../manuscripts/rhythm';
import { THIRTY_SECOND_TICKS, TICKS_PER_QUARTER } from '../../notation/notationModel';
import { findMeasureIndex } from './measureGrid';

// A triplet beat is printed like a bar of 3/8.
const TRIPLET_METER = '3/8';
const TRIPLET_SCALE = 3 / 2;

/** Returns, for each bar, the parts of `chords` that lie in it, timed from the bar's start. */
export function sliceChords(measures, chords) {
  const slices = measures.map(() => []);
  for (const chord of chords) {
    let index = findMeasureIndex(measures, chord.start);
    for (; measures[index]?.start < chord.end; index += 1) {
      const { start, end } = measures[index];
      slices[index].push({
        start: Math.max(chord.start, start) - start,
        end: Math.min(chord.end, end) - start,
        chord,
        isStruck: chord.start >= start,
        isTied: chord.end > end,
      });
    }
  }
  return slices;
}

function fillGaps(slices, duration) {
  const spans = [];
  let position = 0;
  for (const slice of slices) {
    if (slice.start > position) spans.push({ start: position, end: slice.start });
    spans.push(slice);
    position = slice.end;
  }
  if (position < duration) spans.push({ start: position, end: duration });
  return spans;
}

/** Divides a bar into triplet beats and the straight stretches between them. */
function listRegions(spans, duration) {
  const tripletStarts = spans
    .filter(({ start }) => start % THIRTY_SECOND_TICKS !== 0)
    .map(({ start }) => start - (start % TICKS_PER_QUARTER));
  const triplets = [...new Set(tripletStarts)].map((start) => ({
    start,
    end: start + TICKS_PER_QUARTER,
    isTriplet: true,
  }));
  return fillGaps(triplets, duration);
}

function notateSpan(span, region, { timeSig, stem, createHeads, getLyric }) {
  const start = Math.max(span.start, region.start);
  const end = Math.min(span.end, region.end);
  const scale = region.isTriplet ? TRIPLET_SCALE : 1;
  const values = splitIntoValues({
    offset: region.isTriplet ? (start - region.start) * scale : start,
    ticks: (end - start) * scale,
    timeSig: region.isTriplet ? TRIPLET_METER : timeSig,
    isRest: !span.chord,
  });
  let tick = start;
  return values.map((value) => {
    const note = { tick, ...getPrintedValue(value) };
    const lyric = span.isStruck && tick === span.start && getLyric(span.chord);
    tick += getNoteTicks(value) / scale;
    if (span.chord) note.heads = createHeads(span.chord, tick < span.end || span.isTied);
    if (span.chord && stem) note.stem = stem;
    if (lyric) note.lyrics = [lyric];
    return note;
  });
}

/**
 * Returns the notation model's notes for one voice of one bar, from its entry in `sliceChords`.
 * Without `showsRests`, only the rests inside a triplet are written.
 *
 * @param options `{ duration, timeSig, stem?, showsRests, createHeads(chord, isTied), getLyric(chord) }`
 */
export function notateVoice(slices, options) {
  const spans = fillGaps(slices, options.duration);
  return listRegions(spans, options.duration).flatMap((region) => {
    const notes = spans
      .filter(({ start, end }) => start < region.end && end > region.start)
      .filter(({ chord }) => chord || region.isTriplet || options.showsRests)
      .flatMap((span) => notateSpan(span, region, options));
    if (region.isTriplet) {
      const label = notes.length > 4 ? '6' : '3';
      notes[0].tuplets = [{ label, noteCount: notes.length }];
    }
    return notes;
  });
}
