import { TICKS_PER_QUARTER, TICKS_PER_WHOLE } from '../../notation/notationModel';
import { ImportError } from '../ImportError';
import { assertMidiLimits } from './midiLimits';

const PATTERN_FORMAT = 2;
const DRUM_CHANNEL = 9;
const NOTE_NUMBER_COUNT = 128;
const DEFAULT_TEMPO = { tick: 0, microsecondsPerBeat: 500_000 };
const META_TYPES = ['timeSignature', 'keySignature', 'setTempo', 'trackName', 'lyrics', 'text'];

/** Pairs each note-on with its note-off. A note that is never released lasts a quarter. */
function pairNotes(events) {
  const notes = [];
  const heldNotes = new Map();
  for (const { type, channel, noteNumber, tick } of events) {
    if (type !== 'noteOn' && type !== 'noteOff') continue;
    if (!(noteNumber < NOTE_NUMBER_COUNT)) {
      throw new ImportError('damaged', `noteNumber must be below 128, received ${noteNumber}`);
    }
    const noteKey = channel * NOTE_NUMBER_COUNT + noteNumber;
    if (!heldNotes.has(noteKey)) heldNotes.set(noteKey, []);
    if (type === 'noteOn') {
      const note = { channel, noteNumber, start: tick, end: tick + TICKS_PER_QUARTER };
      notes.push(note);
      heldNotes.get(noteKey).push(note);
    } else {
      const note = heldNotes.get(noteKey).shift();
      if (note) note.end = tick;
    }
  }
  return notes;
}

/** Gives each event its `tick` in the notation model's unit, and its `trackIndex`. */
function assignTicks({ format, ticksPerQuarter, tracks }) {
  let startTick = 0;
  tracks.forEach((events, trackIndex) => {
    let fileTick = 0;
    for (const event of events) {
      if (!(event.deltaTime >= 0)) {
        throw new ImportError('damaged', `deltaTime is ${event.deltaTime} in track ${trackIndex}`);
      }
      fileTick += event.deltaTime;
      event.tick = startTick + Math.round((fileTick * TICKS_PER_QUARTER) / ticksPerQuarter);
      event.trackIndex = trackIndex;
    }
    // The tracks of format 2 are separate patterns, played one after another.
    if (format === PATTERN_FORMAT && events.length > 0) {
      startTick = Math.ceil(events.at(-1).tick / TICKS_PER_WHOLE) * TICKS_PER_WHOLE;
    }
  });
}

/** Returns a Map from each channel to the first program that a track gives it. */
function findFirstPrograms(events) {
  const changes = events.filter(({ type }) => type === 'programChange').reverse();
  return new Map(changes.map(({ channel, programNumber }) => [channel, programNumber]));
}

function listSources(tracks) {
  const trackPrograms = tracks.map(findFirstPrograms);
  const sources = [];
  tracks.forEach((events, trackIndex) => {
    const notes = pairNotes(events);
    const channels = [...new Set(notes.map(({ channel }) => channel))].sort((a, b) => a - b);
    assertMidiLimits({ partCount: sources.length + channels.length });
    for (const channel of channels) {
      // A track may play on a channel that another track set up.
      const programs = [trackPrograms[trackIndex], ...trackPrograms].find((map) =>
        map.has(channel),
      );
      sources.push({
        trackIndex,
        channel,
        isDrums: channel === DRUM_CHANNEL,
        programNumber: programs?.get(channel) ?? 0,
        notes: notes.filter((note) => note.channel === channel),
      });
    }
  });
  return sources;
}

function readTiming(sources, tempoEvents) {
  const startTick = Math.min(...sources.map(({ notes }) => notes[0].start));
  const endTick = sources
    .flatMap(({ notes }) => notes)
    .reduce((latest, { end }) => Math.max(latest, end), 0);
  const tempos = [
    DEFAULT_TEMPO,
    ...tempoEvents.filter((event) => event.tick <= endTick && event.microsecondsPerBeat > 0),
  ];
  const microseconds = tempos.reduce((sum, { tick, microsecondsPerBeat }, index) => {
    const ticks = (tempos[index + 1]?.tick ?? endTick) - tick;
    return sum + (ticks / TICKS_PER_QUARTER) * microsecondsPerBeat;
  }, 0);
  const { microsecondsPerBeat } = tempos.findLast(({ tick }) => tick <= startTick);
  return { endTick, microsecondsPerBeat, durationSeconds: Math.ceil(microseconds / 1e6) };
}

/**
 * Returns what notation needs from a parsed file, timed in the notation model's ticks.
 *
 * `sources` has one entry for each channel of each track that has notes:
 * `{ trackIndex, channel, isDrums, programNumber, notes: [{ noteNumber, start, end }] }`.
 * `meta` has, for each of META_TYPES, the events of all tracks in time order.
 * `microsecondsPerBeat` is the tempo of the first note; `endTick` and `durationSeconds` are the end
 * of the last.
 */
export function readSequence(midiFile) {
  const events = midiFile.tracks.flat();
  const noteCount = events.reduce((count, { type }) => count + (type === 'noteOn' ? 1 : 0), 0);
  if (noteCount === 0) throw new ImportError('damaged', 'MIDI file has no notes');
  const metaEvents = events.filter(({ meta }) => meta);
  assertMidiLimits({ noteCount, metaEventCount: metaEvents.length });
  assignTicks(midiFile);
  metaEvents.sort((a, b) => a.tick - b.tick);
  const meta = Object.fromEntries(
    META_TYPES.map((type) => [type, metaEvents.filter((event) => event.type === type)]),
  );
  const sources = listSources(midiFile.tracks);
  return { sources, meta, ...readTiming(sources, meta.setTempo) };
}
