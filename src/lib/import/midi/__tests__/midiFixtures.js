import { writeMidi } from 'midi-file';

import { readMidi } from '../readMidi';

const FILE_TICKS_PER_QUARTER = 480;

/** Returns the events of one note. `start` and `length` are in quarter notes. */
export function createNote(noteNumber, start, length, channel = 0) {
  return [
    { type: 'noteOn', start, channel, noteNumber, velocity: 80 },
    { type: 'noteOff', start: start + length, channel, noteNumber, velocity: 0 },
  ];
}

/** Returns consecutive notes of one `length`. */
export function createMelody(noteNumbers, length = 1) {
  return noteNumbers.flatMap((noteNumber, index) => createNote(noteNumber, index * length, length));
}

export function createMetaEvent(type, fields, start = 0) {
  return { type, meta: true, start, ...fields };
}

function createTrackEvents(events) {
  const getStartTick = ({ start }) => Math.round(start * FILE_TICKS_PER_QUARTER);
  const sortedEvents = [...events].sort((a, b) => getStartTick(a) - getStartTick(b));
  return [
    ...sortedEvents.map((event, index) => ({
      ...event,
      deltaTime: getStartTick(event) - getStartTick(sortedEvents[index - 1] ?? { start: 0 }),
    })),
    { type: 'endOfTrack', meta: true, deltaTime: 0 },
  ];
}

export function createMidiBytes(tracks, format = 1) {
  const header = { format, numTracks: tracks.length, ticksPerBeat: FILE_TICKS_PER_QUARTER };
  return Uint8Array.from(writeMidi({ header, tracks: tracks.map(createTrackEvents) }));
}

export function readTracks(tracks, format) {
  return readMidi({ fileName: 'Test_tune.mid', bytes: createMidiBytes(tracks, format) });
}

function formatNote({ heads, value, dots, tuplets }) {
  const pitches = heads?.map(({ pitch }) => pitch).join('+') ?? 'r';
  const suffix = `${dots ? '.' : ''}${heads?.[0].tie ? '~' : ''}`;
  return `${tuplets ? `(${tuplets[0].label})` : ''}${pitches}/${value}${suffix}`;
}

/** Returns one staff as a string for each bar, with its voices separated by ' & '. */
export function formatStaff({ notation }, staffIndex = 0) {
  return notation.measures.map(({ staves }) =>
    staves[staffIndex].voices.map((notes) => notes.map(formatNote).join(' ')).join(' & '),
  );
}
