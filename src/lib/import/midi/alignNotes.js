import { SIXTEENTH_TICKS, TICKS_PER_QUARTER } from '../../notation/notationModel';

// A strummed or rolled chord is heard as one onset within this time.
const CHORD_SPREAD_MICROSECONDS = 35_000;
// Just under a sixteenth-note triplet, whatever the tempo.
const MAX_CHORD_SPREAD_TICKS = 0.15 * TICKS_PER_QUARTER;
// 1 when every onset has the same offset from its sixteenth, and near 0 when they are random.
const MIN_LAG_CONSISTENCY = 0.85;
const MIN_LAG_TICKS = SIXTEENTH_TICKS / 10;
const MIN_LAG_NOTE_COUNT = 16;

/** Returns the steady offset of `notes` from the sixteenth grid (their circular mean), or 0. */
function measureLagTicks(notes) {
  let x = 0;
  let y = 0;
  for (const { start } of notes) {
    const angle = (2 * Math.PI * (start % SIXTEENTH_TICKS)) / SIXTEENTH_TICKS;
    x += Math.cos(angle) / notes.length;
    y += Math.sin(angle) / notes.length;
  }
  const lagTicks = Math.round((Math.atan2(y, x) / (2 * Math.PI)) * SIXTEENTH_TICKS);
  const isSteady = notes.length >= MIN_LAG_NOTE_COUNT && Math.hypot(x, y) >= MIN_LAG_CONSISTENCY;
  return isSteady && Math.abs(lagTicks) >= MIN_LAG_TICKS ? lagTicks : 0;
}

/** A slower strum differs from a fast run in that its first note goes on sounding. */
function isInChord(note, firstNote, spreadTicks) {
  const delayTicks = note.start - firstNote.start;
  const isStrummed = delayTicks <= 1.5 * spreadTicks && firstNote.end - note.start > 2 * delayTicks;
  return delayTicks <= spreadTicks || isStrummed;
}

/**
 * Removes the timing that belongs to a performance and not to its rhythm: the notes of a spread
 * chord get one onset, and a track that is steadily early or late is moved onto the beat.
 */
export function alignNotes(notes, microsecondsPerBeat) {
  const spreadTicks = Math.min(
    (CHORD_SPREAD_MICROSECONDS / microsecondsPerBeat) * TICKS_PER_QUARTER,
    MAX_CHORD_SPREAD_TICKS,
  );
  let firstNote = notes[0];
  const chordNotes = notes.map((note) => {
    if (!isInChord(note, firstNote, spreadTicks)) firstNote = note;
    return { noteNumber: note.noteNumber, start: firstNote.start, end: note.end };
  });
  const lagTicks = measureLagTicks(chordNotes);
  if (lagTicks === 0) return chordNotes;
  return chordNotes.map(({ noteNumber, start, end }) => ({
    noteNumber,
    start: Math.max(0, start - lagTicks),
    end: Math.max(0, end - lagTicks),
  }));
}
