import { createNotation, TICKS_PER_QUARTER } from '../../notation/notationModel';
import { alignNotes } from './alignNotes';
import { arrangeStaves, listMeasureClefs } from './arrangeStaves';
import { assignVoices } from './assignVoices';
import { getDrumHead, isKeyboardProgram } from './generalMidi';
import { groupHands } from './groupHands';
import { createCellFinder, createMeasureGrid, findMeasureIndex } from './measureGrid';
import { listKeys } from './midiKeys';
import { assertMidiLimits } from './midiLimits';
import { assignSyllables, attachSyllables } from './midiLyrics';
import { listPartNames } from './midiText';
import { notateVoice, sliceChords } from './notateVoice';
import { isFreelyPlayed, quantizeNotes } from './quantizeNotes';
import { spellChord } from './spellChord';

// Quantising moves a note's end by less than this.
const END_MARGIN_TICKS = 2 * TICKS_PER_QUARTER;
const MAX_LOOKAHEAD_COUNT = 16;

/** Returns the file's bars, each with the `key` that is in force at its start. */
function createMeasures(sources, { meta, endTick }) {
  const notes = sources.flatMap((source) => source.notes);
  const measures = createMeasureGrid(meta.timeSignature, endTick + END_MARGIN_TICKS);
  const countHeldMeasures = ({ start, end }) =>
    findMeasureIndex(measures, end) - findMeasureIndex(measures, start) + 1;
  assertMidiLimits({
    partMeasureCount: sources.length * measures.length,
    heldNoteCount: notes.reduce((count, note) => count + countHeldMeasures(note), 0),
  });

  const pitchedNotes = sources.flatMap((source) => (source.isDrums ? [] : source.notes));
  const keys = listKeys(meta.keySignature, pitchedNotes);
  let keyIndex = 0;
  return measures.map((measure) => {
    while (keys[keyIndex + 1]?.tick < (measure.start + measure.end) / 2) keyIndex += 1;
    return { ...measure, key: keys[keyIndex] };
  });
}

function createDrumHeads({ noteNumbers }) {
  const heads = noteNumbers.map(getDrumHead);
  return [...new Map(heads.map((head) => [`${head.pitch} ${head.shape}`, head])).values()];
}

/** Returns a Map from each chord to its pitches. A held chord keeps the key of its onset. */
function spellVoices(voices, measures) {
  const pitchesByChord = new Map();
  for (const chords of voices) {
    chords.forEach((chord, index) => {
      const { key } = measures[findMeasureIndex(measures, chord.start)];
      // A repeated note is spelled by where its last repetition leads.
      const nextChord = chords
        .slice(index + 1, index + MAX_LOOKAHEAD_COUNT)
        .find(({ noteNumbers }) => !noteNumbers.includes(chord.noteNumbers.at(-1)));
      const nextNoteNumbers = nextChord?.noteNumbers ?? [];
      pitchesByChord.set(chord, spellChord(chord.noteNumbers, nextNoteNumbers, key));
    });
  }
  return pitchesByChord;
}

function createPitchedHeads(pitches, isTied) {
  return pitches.map((pitch) => (isTied ? { pitch, tie: true } : { pitch }));
}

/** Returns the notation model's Staff in each bar, for one of a source's staves. */
async function notateStaff({ clef, notes }, syllables, context) {
  const { measures, findCell, isApproximate, yieldWhenDue } = context;
  const isDrums = clef === 'percussion';
  const quantizedNotes = quantizeNotes(notes, { findCell, isApproximate, isDrums });
  await yieldWhenDue();
  const voices = assignVoices(quantizedNotes, { isSingleVoice: isApproximate });
  const lyrics = attachSyllables(
    voices.flat().sort((a, b) => a.start - b.start),
    syllables,
  );
  await yieldWhenDue();
  const pitchesByChord = spellVoices(isDrums ? [] : voices, measures);
  await yieldWhenDue();
  const voiceSlices = voices.map((chords) => sliceChords(measures, chords));
  const measureVoices = measures.map((_, measureIndex) =>
    voiceSlices.map((slices) => slices[measureIndex]).filter((slices) => slices.length > 0),
  );
  const clefs = listMeasureClefs(
    clef,
    measureVoices.map((slices) => slices.flat().flatMap(({ chord }) => chord.noteNumbers)),
  );
  const staves = [];
  for (const [measureIndex, { start, end, timeSig, key }] of measures.entries()) {
    await yieldWhenDue();
    staves.push({
      clef: clefs[measureIndex],
      keyFifths: isDrums ? 0 : key.keyFifths,
      voices: measureVoices[measureIndex].map((slices, voiceIndex) =>
        notateVoice(slices, {
          duration: end - start,
          timeSig,
          stem: isDrums ? 'up' : undefined,
          showsRests: voiceIndex === 0,
          createHeads: (chord, isTied) =>
            isDrums
              ? createDrumHeads(chord)
              : createPitchedHeads(pitchesByChord.get(chord), isTied),
          getLyric: (chord) => lyrics.get(chord),
        }),
      ),
    });
  }
  return staves;
}

/** Returns the sources with their notes aligned, and with their `name` and `syllables`. */
function listAlignedSources({ sources, microsecondsPerBeat }, { trackNames, syllables }) {
  const names = listPartNames(sources, trackNames);
  const alignedSources = sources.map((source) => ({
    ...source,
    notes: alignNotes(source.notes, microsecondsPerBeat),
  }));
  const syllablesBySource = assignSyllables(alignedSources, syllables);
  return alignedSources.map((source, index) => ({
    ...source,
    name: names[index],
    syllables: syllablesBySource.get(source) ?? [],
  }));
}

function hasNotes({ staves }) {
  return staves.some(({ voices }) => voices.length > 0);
}

/**
 * Writes a sequence as notation, with no silent bars at either end. It awaits `yieldWhenDue` often,
 * and `onProgress(fraction)` before each part.
 *
 * @returns {Promise<{ notation, key, isApproximate }>} `key` is the opening `{ keyFifths, isMinor }`.
 */
export async function notateSequence(sequence, text, { yieldWhenDue, onProgress }) {
  const sources = listAlignedSources(sequence, text);
  await yieldWhenDue();
  const measures = createMeasures(sources, sequence);
  const isApproximate = isFreelyPlayed(sources.flatMap(({ notes }) => notes));
  const context = { measures, findCell: createCellFinder(measures), isApproximate, yieldWhenDue };
  const keyboards = sources.filter(
    ({ isDrums, programNumber }) => !isDrums && isKeyboardProgram(programNumber),
  );

  const parts = [];
  const staves = [];
  const sourceGroups = groupHands(sources);
  for (const { name, sources: partSources } of sourceGroups) {
    await onProgress?.(parts.length / sourceGroups.length);
    const [source] = partSources;
    const isOnlyKeyboard = keyboards.length === 1 && keyboards[0] === source;
    const partStaves = arrangeStaves(partSources, { measures, isOnlyKeyboard });
    parts.push({ id: `P${parts.length + 1}`, name, staffCount: partStaves.length });
    for (const [staffIndex, staff] of partStaves.entries()) {
      await yieldWhenDue();
      staves.push(await notateStaff(staff, staffIndex === 0 ? source.syllables : [], context));
    }
  }
  const allMeasures = measures.map(({ start, end, timeSig }, measureIndex) => ({
    duration: end - start,
    timeSig,
    staves: staves.map((staff) => staff[measureIndex]),
  }));
  const firstIndex = allMeasures.findIndex(hasNotes);
  const playedMeasures = allMeasures.slice(firstIndex, allMeasures.findLastIndex(hasNotes) + 1);
  playedMeasures.at(-1).barline = 'final';
  const notation = createNotation({ parts, measures: playedMeasures });
  return { notation, key: measures[firstIndex].key, isApproximate };
}
