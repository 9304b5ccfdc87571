// A span is `{ note, ticks }`: a note or rest that is still to be fitted into the bars.
import { appendMeasures } from './editMeasures';
import { fitSpan, getFreeTicks, removeBrokenTies, updateMeasure } from './manuscriptModel';
import { getNoteTicks, sumNoteTicks } from './rhythm';

function createSpan(note) {
  return { note, ticks: getNoteTicks(note) };
}

/** Takes up to `missingTicks` from the start of `spans`, without losing a note or a chord symbol. */
function shortenSpans(spans, missingTicks) {
  if (missingTicks <= 0 || spans.length === 0) return spans;
  const [{ note, ticks }, ...laterSpans] = spans;
  if (ticks > missingTicks) {
    return [{ note: { ...note, duration: null }, ticks: ticks - missingTicks }, ...laterSpans];
  }
  const isPlainRest = note.pitch === null && !note.chordSymbol;
  return isPlainRest ? shortenSpans(laterSpans, missingTicks - ticks) : spans;
}

function ensureMeasure(manuscript, measureIndex) {
  return measureIndex < manuscript.measures.length ? manuscript : appendMeasures(manuscript, 1);
}

/** Writes `spans` after `earlierNotes` in a measure. What overflows pushes the next one's notes. */
function writeSpans(manuscript, measureIndex, earlierNotes, spans) {
  const notes = [...earlierNotes];
  const remainders = [];
  for (const span of spans) {
    const fitted = fitSpan(manuscript, span, { measureIndex, offset: sumNoteTicks(notes) });
    notes.push(...fitted.notes);
    if (fitted.remainder) remainders.push(fitted.remainder);
  }
  const written = updateMeasure(manuscript, measureIndex, { notes });
  if (remainders.length === 0) return written;
  const extended = ensureMeasure(written, measureIndex + 1);
  const nextSpans = extended.measures[measureIndex + 1].notes.map(createSpan);
  return writeSpans(extended, measureIndex + 1, [], [...remainders, ...nextSpans]);
}

/** Writes `span` before `position`, followed by the `pushedSpans` of earlier measures. */
function insertSpan(manuscript, { measureIndex, noteIndex }, span, pushedSpans) {
  const { notes } = manuscript.measures[measureIndex];
  const earlierNotes = notes.slice(0, noteIndex);
  const laterSpans = notes.slice(noteIndex).map(createSpan);
  const followingSpans =
    pushedSpans.length > 0
      ? [...pushedSpans, ...laterSpans]
      : shortenSpans(laterSpans, span.ticks - getFreeTicks(manuscript, measureIndex));
  const fitted = fitSpan(manuscript, span, { measureIndex, offset: sumNoteTicks(earlierNotes) });
  const writtenNotes = [...earlierNotes, ...fitted.notes];
  if (!fitted.remainder) {
    return {
      manuscript: writeSpans(manuscript, measureIndex, writtenNotes, followingSpans),
      position: { measureIndex, noteIndex: writtenNotes.length - 1 },
    };
  }
  const written = updateMeasure(manuscript, measureIndex, { notes: writtenNotes });
  const nextPosition = { measureIndex: measureIndex + 1, noteIndex: 0 };
  const extended = ensureMeasure(written, nextPosition.measureIndex);
  return insertSpan(extended, nextPosition, fitted.remainder, followingSpans);
}

/**
 * Writes `note` before `position`, and loses no other note. Its time comes from the unwritten
 * remainder of the bar, then from the rests right after it, then from the next note if some of that
 * is left. Otherwise the later notes move along, tied over the barlines, up to unwritten time.
 *
 * @returns {{ manuscript, position }} `position` is that of the note's last notehead.
 * @example insertNote(manuscript, position, { pitch: 'C4', duration: 'half', dotted: false })
 */
export function insertNote(manuscript, position, note) {
  const result = insertSpan(manuscript, position, createSpan(note), []);
  const lastIndex = result.position.measureIndex;
  return {
    manuscript: removeBrokenTies(result.manuscript, position.measureIndex, lastIndex),
    position: result.position,
  };
}
