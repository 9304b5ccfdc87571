import { classifyLine } from '../../charts/classifyLine';
import { tokenizeLine } from '../../charts/tokenizeLine';
import { parseChord } from '../../chords/parseChord';
import { convertBarShorthand, convertChordShorthand } from './convertShorthand';
import { countChords, hasInlineChords, listWords, readSectionLabel } from './textLines';

const BRACKET_PATTERN = /\[([^[\]]*)\]/g;

/** @example formatSection('Verse [2]') // '[Verse 2]' */
export function formatSection(label) {
  return `[${label.replace(/[[\]|]/g, '').trim()}]`;
}

/** Returns `line` so that the chart parser reads it as a lyric. */
export function formatLyric(line) {
  return classifyLine(line) === 'lyric' ? line : line.replace(/^ ?/, '>');
}

/**
 * Returns whether a line with barlines holds music, unlike a fingering such as `A: |X02220|`.
 *
 * @example isBarLine('| C | Am |') // true
 */
export function isBarLine(line) {
  if (classifyLine(line) !== 'bars') return false;
  const tokens = tokenizeLine(line).filter(({ kind }) => kind !== 'barline' && kind !== 'text');
  const unknownCount = tokens.filter(({ kind }) => kind === 'unknown').length;
  return unknownCount === 0 || unknownCount * 2 < tokens.length;
}

function unwrapChords(line, { usesInlineChords }) {
  if (!usesInlineChords) return line;
  return line.replace(BRACKET_PATTERN, (bracket, symbol) =>
    parseChord(symbol) ? ` ${symbol} ` : bracket,
  );
}

function convertUnlabelledLine(line, conventions) {
  const { usesInlineChords } = conventions;
  switch (classifyLine(line)) {
    case 'bars': {
      const barLine = convertBarShorthand(unwrapChords(line, conventions), conventions);
      return isBarLine(barLine) ? barLine.replace(/ +/g, ' ').trim() : formatLyric(line);
    }
    case 'tablature':
      return line;
    case 'section':
      // Where chords are bracketed, [G] alone on a line is a chord and not rehearsal mark G.
      return usesInlineChords && countChords([line.trim()]) > 0 ? formatLyric(line) : line.trim();
    case 'chords':
      return hasInlineChords(line) && usesInlineChords
        ? formatLyric(line)
        : convertChordShorthand(line);
    default:
      return convertChordShorthand(line);
  }
}

/**
 * Converts one line of a text chart's body to one or two lines of chart source. `conventions` are
 * those of the whole chart: `{ usesInlineChords, usesBareEndings }`.
 *
 * @example convertBodyLine('Intro: G C', { usesInlineChords: false }) // ['[Intro]', '| G | C |']
 */
export function convertBodyLine(line, conventions) {
  const section = classifyLine(line) === 'tablature' ? null : readSectionLabel(line);
  if (!section) return [convertUnlabelledLine(line, conventions)];
  if (!section.rest) return [formatSection(section.label)];

  // Chords beside a label are bars of their own, whatever line follows them.
  const words = listWords(convertChordShorthand(section.rest));
  const isChordList = !section.rest.includes('|') && countChords(words) === words.length;
  const rest = isChordList ? `| ${words.join(' | ')} |` : section.rest;
  return [formatSection(section.label), convertUnlabelledLine(rest, conventions)];
}
