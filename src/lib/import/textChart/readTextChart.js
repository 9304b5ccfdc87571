import { MAX_TEXT_LENGTH } from '../../../constants/limits';
import { classifyLine } from '../../charts/classifyLine';
import { sumValues } from '../../numbers';
import { getTitleFromFileName } from '../../text/fileNames';
import { normalizeTitle } from '../draftFields';
import { ImportError } from '../ImportError';
import { readChartFields } from './chartFields';
import { convertBodyLine, isBarLine } from './convertBodyLine';
import { convertBarShorthand, convertChordShorthand, hasBareFirstEnding } from './convertShorthand';
import { isTitleDirective, readChordPro, readDirective } from './readChordPro';
import { isUnderline, readHeader } from './readHeader';
import { countChords, hasInlineChords, listWords, readSectionLabel, splitLines } from './textLines';

const MAX_LINE_LENGTH = 2_000;
// A songbook of several hundred songs fits.
const MAX_LINE_COUNT = 20_000;
// A chart shows what it is within its first lines.
const EXAMINED_LINE_COUNT = 300;
const MIN_CHART_EVIDENCE = 2;

function readPlainChart(lines) {
  const { tags, bodyLines } = readHeader(lines);
  const usesInlineChords = bodyLines.some(
    (line) => classifyLine(line) === 'lyric' && hasInlineChords(line),
  );
  const conventions = { usesInlineChords, usesBareEndings: bodyLines.some(hasBareFirstEnding) };
  const isLabelUnderline = (line, index) =>
    isUnderline(line) && readSectionLabel(bodyLines[index - 1] ?? '') !== null;
  return {
    tags,
    lines: bodyLines
      .filter((line, index) => !isLabelUnderline(line, index))
      .flatMap((line) => convertBodyLine(line, conventions)),
    warnings: [],
  };
}

// OnSong and typed files with no {title} can have a plain header above their first directive.
function readDirectiveChart(lines) {
  if (lines.some((line) => isTitleDirective(readDirective(line)))) return readChordPro(lines);
  const directiveIndex = lines.findIndex(readDirective);
  const leadingLines = lines.slice(0, directiveIndex).filter((line) => !line.startsWith('#'));
  const { tags, bodyLines } = readHeader(leadingLines);
  const [firstSong, ...otherSongs] = readChordPro([...bodyLines, ...lines.slice(directiveIndex)]);
  return [{ ...firstSong, tags: [...firstSong.tags, ...tags] }, ...otherSongs];
}

function createChartDraft({ tags, lines, warnings }, fileName) {
  const source = lines
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .replace(/^\n+/, '')
    .trimEnd();
  const fields = readChartFields(tags, source);
  const title = fields.title || normalizeTitle(getTitleFromFileName(fileName));
  return { type: 'chart', ...fields, title, source, warnings };
}

function countChartEvidence(line) {
  if (readDirective(line) || hasInlineChords(line)) return MIN_CHART_EVIDENCE;
  const section = readSectionLabel(line);
  const typedText = section?.rest ?? line;
  const text = typedText.includes('|')
    ? convertBarShorthand(typedText)
    : convertChordShorthand(typedText);
  const kind = classifyLine(text);
  if (kind === 'chords' || isBarLine(text)) return countChords(listWords(text));
  const isSongSection = /^\W*(?:verse|chorus)\b/i.test(line) && (section || kind === 'section');
  return isSongSection || (kind === 'tablature' && !isUnderline(line)) ? 1 : 0;
}

/**
 * Returns whether plain text is a chart and not a list of titles.
 *
 * @example isTextChart('Blue Moon [Eb]\nAvalon [F]') // false
 */
export function isTextChart(text) {
  const lines = splitLines(text.slice(0, EXAMINED_LINE_COUNT * MAX_LINE_LENGTH))
    .slice(0, EXAMINED_LINE_COUNT)
    .map((line) => line.slice(0, MAX_LINE_LENGTH));
  return sumValues(lines, countChartEvidence) >= MIN_CHART_EVIDENCE;
}

/**
 * Reads a bar-line, chords-over-lyrics, ChordPro or OnSong chart. Returns its chart drafts: one,
 * unless a ChordPro file holds several songs. Throws an `ImportError`.
 *
 * @example readTextChart({ fileName: 'a.txt', text: 'Title: Avalon\n| C7 | F |' })[0].title // 'Avalon'
 */
export function readTextChart({ fileName, text }) {
  if (text.length > MAX_TEXT_LENGTH) {
    const message = `text.length must be at most ${MAX_TEXT_LENGTH}, received ${text.length}`;
    throw new ImportError('tooLarge', message);
  }
  const lines = splitLines(text);
  if (lines.length > MAX_LINE_COUNT || lines.some((line) => line.length > MAX_LINE_LENGTH)) {
    const message = `chart must have at most ${MAX_LINE_COUNT} lines of ${MAX_LINE_LENGTH} characters`;
    throw new ImportError('tooLarge', message);
  }
  const songs = lines.some(readDirective) ? readDirectiveChart(lines) : [readPlainChart(lines)];
  const drafts = songs
    .map((song) => createChartDraft(song, fileName))
    .filter(({ source }) => source);
  if (drafts.length === 0) throw new ImportError('noSongs', 'chart has no body');
  return drafts;
}
