import { createManuscript } from '../manuscriptModel';

const DURATIONS = {
  1: 'whole',
  2: 'half',
  4: 'quarter',
  8: 'eighth',
  16: 'sixteenth',
  32: 'thirtySecond',
};

function parseNote(token) {
  const [, chordSymbol, pitch, value, dot, tie] = /^(?:(.+):)?(.+)\/(\d+)(\.?)(~?)$/.exec(token);
  return {
    pitch: pitch === 'r' ? null : pitch,
    duration: DURATIONS[value],
    dotted: dot === '.',
    tieNext: tie === '~',
    ...(chordSymbol && { chordSymbol }),
  };
}

function formatNote({ pitch, duration, dotted, tieNext, chordSymbol }) {
  const value = Object.keys(DURATIONS).find((key) => DURATIONS[key] === duration);
  const prefix = chordSymbol ? `${chordSymbol}:` : '';
  return `${prefix}${pitch ?? 'r'}/${value}${dotted ? '.' : ''}${tieNext ? '~' : ''}`;
}

/** Builds a manuscript from one string for each bar, such as 'G7:D4/4.~ D4/8 r/2'. */
export function parseBars(bars, fields = {}) {
  const measures = bars.map((bar) => ({
    notes: bar.split(' ').filter(Boolean).map(parseNote),
    barline: 'single',
  }));
  return createManuscript({ ...fields, measures });
}

/** The inverse of `parseBars`. */
export function formatBars(manuscript) {
  return manuscript.measures.map(({ notes }) => notes.map(formatNote).join(' '));
}

export function createPosition(measureIndex, noteIndex) {
  return { measureIndex, noteIndex };
}
