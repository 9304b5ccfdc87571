import { getValueTicks } from '../../notation/notationModel';

// A shorter overlap with the next onset is legato, not a second voice.
const MIN_OVERLAP_TICKS = getValueTicks(8);

function groupByOnset(notes) {
  const groups = [];
  for (const note of notes) {
    if (groups.at(-1)?.[0].start === note.start) groups.at(-1).push(note);
    else groups.push([note]);
  }
  return groups;
}

function getLatestEnd(notes) {
  return notes.reduce((latestEnd, { end }) => Math.max(latestEnd, end), 0);
}

function createChord(notes, maxEnd = Infinity) {
  return {
    start: notes[0].start,
    end: Math.min(getLatestEnd(notes), maxEnd),
    noteNumbers: [...new Set(notes.map(({ noteNumber }) => noteNumber))].sort((a, b) => a - b),
  };
}

/** Returns the notes of one onset as one chord, or as a moving and a held one, upper first. */
function splitOnset(notes, nextOnset) {
  const isHeld = ({ end }) => end - nextOnset >= MIN_OVERLAP_TICKS;
  const heldNotes = notes.filter(isHeld);
  const movingNotes = notes.filter((note) => !isHeld(note));
  if (heldNotes.length === 0) return [createChord(notes, nextOnset)];
  if (movingNotes.length === 0) return [createChord(notes)];
  const held = createChord(heldNotes);
  const moving = createChord(movingNotes, nextOnset);
  if (held.noteNumbers[0] > moving.noteNumbers.at(-1)) return [held, moving];
  if (held.noteNumbers.at(-1) < moving.noteNumbers[0]) return [moving, held];
  return [createChord(notes, nextOnset)];
}

function appendChord(voice, chord) {
  const previous = voice.at(-1);
  if (previous) previous.end = Math.min(previous.end, chord.start);
  voice.push(chord);
}

/** Adds a chord to the voice that keeps the upper voice above the lower. */
function placeChord([upperVoice, lowerVoice], chord) {
  const [upper, lower] = [upperVoice, lowerVoice].map((voice) =>
    voice.at(-1)?.end > chord.start ? voice.at(-1) : null,
  );
  const getDistance = ({ noteNumbers }) => Math.abs(noteNumbers[0] - chord.noteNumbers[0]);
  if (!upper) {
    appendChord(upperVoice, chord);
  } else if (lower) {
    appendChord(getDistance(upper) <= getDistance(lower) ? upperVoice : lowerVoice, chord);
  } else if (chord.noteNumbers[0] > upper.noteNumbers[0]) {
    const isLowerFree = (lowerVoice.at(-1)?.end ?? 0) <= upper.start;
    if (isLowerFree) lowerVoice.push(upperVoice.pop());
    appendChord(upperVoice, chord);
  } else {
    appendChord(lowerVoice, chord);
  }
}

/**
 * Returns the upper and lower voices of a staff's quantised notes, as chords
 * `{ start, end, noteNumbers }` that do not overlap within a voice. Every onset is kept. A held
 * note is cut short when a third voice would be needed, or a second with `isSingleVoice`.
 */
export function assignVoices(notes, { isSingleVoice }) {
  const voices = [[], []];
  const onsets = groupByOnset(notes);
  onsets.forEach((onsetNotes, index) => {
    const nextOnset = onsets[index + 1]?.[0].start ?? Infinity;
    const chords = isSingleVoice
      ? [createChord(onsetNotes, nextOnset)]
      : splitOnset(onsetNotes, nextOnset);
    if (chords.length === 1) placeChord(voices, chords[0]);
    else chords.forEach((chord, voiceIndex) => appendChord(voices[voiceIndex], chord));
  });
  return voices;
}
