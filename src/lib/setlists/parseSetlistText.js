import { MAX_SETLIST_ITEM_COUNT } from '../../constants/limits';
import { ImportError } from '../import/ImportError';
import { sumValues } from '../numbers';
import { bracketInlineKeys } from './bracketInlineKeys';
import { readChatLines } from './chatLines';
import { respellGermanB } from './keyNames';
import { parseHeading } from './parseHeading';
import { removeMarkup } from './removeMarkup';
import { getItemDetails, parseSongDetails, startsWithSongDetail } from './songDetails';
import { convertRowsToLines, findTableDelimiter, parseRows } from './tableLines';
import { joinCells, parseHeaderRow } from './tableRows';
import { removeListMarker, splitSongLine } from './titleCandidates';

const MAX_LINE_LENGTH = 1000;
const MAX_TOTAL_LENGTH = 100 * MAX_SETLIST_ITEM_COUNT;
const MAX_PREAMBLE_LINE_COUNT = 5;

const LINE_BREAK_PATTERN = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const WORD_PATTERN = /[\p{L}\p{N}]/u;
const BARE_NUMBER_PATTERN = /^#?(\d{1,3})(?:(?:st|nd|rd|th)? (?!set\b)(?=[^-–—])|-(?=\p{L}))/iu;
// Excel's delimiter hint, and the fence of a Markdown code block.
const FILE_MARKUP_PATTERN = /^(?:"?sep=."?|```\w*)$/;
const COMMENT_PATTERN = /^# [^:]+: /;
const LIST_NAME_PATTERN = /^set ?list\b|\bset ?list:?$/i;

/** Throws an `ImportError` for more items than a setlist holds. */
export function assertItemCountLimit(itemCount) {
  if (itemCount > MAX_SETLIST_ITEM_COUNT) {
    const message = `itemCount must be at most ${MAX_SETLIST_ITEM_COUNT}, received ${itemCount}`;
    throw new ImportError('tooLarge', message);
  }
}

/** Tells whether a draft's item is a song whatever the library holds, unlike a sender or a name. */
export function isSongItem({ kind, line }) {
  return kind === 'song' && !line?.requiresMatch;
}

function assertSizeLimits(texts) {
  assertItemCountLimit(texts.filter(Boolean).length);
  const totalLength = sumValues(texts, (text) => text.length);
  if (totalLength > MAX_TOTAL_LENGTH) {
    const message = `totalLength must be at most ${MAX_TOTAL_LENGTH}, received ${totalLength}`;
    throw new ImportError('tooLarge', message);
  }
}

function splitLines(text) {
  const lines = text.split(LINE_BREAK_PATTERN);
  assertSizeLimits(lines);
  return lines
    .filter((line) => !FILE_MARKUP_PATTERN.test(line))
    .filter((line, index) => line !== '' || lines[index - 1] !== '')
    .map((line) => line.slice(0, MAX_LINE_LENGTH));
}

/** "1 Blue Moon" has a list number only beside "2 Avalon". Alone it is like "500 Miles High". */
function punctuateBareNumbers(lines) {
  const numbers = lines.map(({ text }) => Number(BARE_NUMBER_PATTERN.exec(text)?.[1]));
  return lines.map((line, index) => {
    const number = numbers[index];
    const follows = numbers.slice(Math.max(0, index - 2), index).includes(number - 1);
    const precedes = numbers.slice(index + 1, index + 3).includes(number + 1);
    if (!follows && !precedes) return line;
    return { ...line, text: line.text.replace(BARE_NUMBER_PATTERN, '$1. ') };
  });
}

/** "Key: Eb" or "(capo 2)" below a song. With other words in it, such a line must be indented. */
function isDetailLine({ text, isIndented, fields }, previousLine) {
  // A lone letter heads a section of an alphabetical list.
  if (fields || (text.length === 1 && !isIndented)) return false;
  if (removeListMarker(text) !== text || !startsWithSongDetail(text)) return false;
  const { performanceKey, capoFret, remarks } = parseSongDetails(text);
  const isContinuation = remarks.length === 0 || (isIndented && !previousLine.isIndented);
  return Boolean(performanceKey || capoFret) && isContinuation && !parseHeading(previousLine.text);
}

function mergeDetailLines(lines) {
  const mergedLines = [];
  for (const line of lines) {
    const previousLine = mergedLines.at(-1);
    if (previousLine?.text.length < MAX_LINE_LENGTH && isDetailLine(line, previousLine)) {
      mergedLines.push({ ...mergedLines.pop(), text: `${previousLine.text} | ${line.text}` });
    } else {
      mergedLines.push(line);
    }
  }
  return mergedLines;
}

/** Returns how many unnumbered lines introduce a list whose other lines are mostly numbered. */
function countPreambleLines(lines) {
  const hasMarker = lines.map(({ text }) => removeListMarker(text) !== text);
  const firstIndex = hasMarker.indexOf(true);
  const markedCount = hasMarker.filter(Boolean).length;
  const isMarkedList = markedCount >= 2 && markedCount * 2 > lines.length - firstIndex;
  if (!isMarkedList || firstIndex > MAX_PREAMBLE_LINE_COUNT) return 0;
  // Below a set heading the songs have begun.
  return lines.findIndex(
    ({ text }, index) => index === firstIndex || parseHeading(text)?.hasSetLabel,
  );
}

function createSongItem(line) {
  const { text, fields } = line;
  const { title, detailText } = splitSongLine(text);
  return {
    kind: 'song',
    title,
    composer: fields?.composer ?? '',
    ...getItemDetails(parseSongDetails(detailText), fields),
    line,
  };
}

function createItems(line) {
  const { text } = line;
  if (line.isHeading) return [{ kind: 'heading', title: text.replace(/:$/, '') }];
  const heading = parseHeading(text) ?? parseHeading(removeListMarker(text));
  if (line.isAboveHeader && !heading?.hasSetLabel) return [];
  if (heading?.isEncore && /^\p{L}/u.test(heading.inlineText)) {
    const [songLine] = bracketInlineKeys([{ ...line, text: heading.inlineText }]);
    return [{ kind: 'heading', title: heading.label }, createSongItem(songLine)];
  }
  if (heading) return [{ kind: 'heading', title: heading.title, heading }];
  if (line.isHeadingOnly) return [];
  // A line that ends in a colon is a sender or an introduction.
  const requiresMatch = Boolean(line.requiresMatch) || /[:：]$/.test(text);
  return [createSongItem({ ...line, requiresMatch })];
}

/**
 * Reads lines `{ text, isHeading?, requiresMatch?, fields? }` as a setlist draft `{ name, items }`.
 * An item holds the reading that is safe without a library, and keeps its `line` for the matcher.
 *
 * @example parseSetlistLines([{ text: '1. Avalon (F)' }]).items[0].performanceKey // 'F'
 */
export function parseSetlistLines(rawLines) {
  assertSizeLimits(rawLines.map(({ text }) => text));
  const plainLines = rawLines
    .map((line) => ({ ...line, ...removeMarkup(line.text.slice(0, MAX_LINE_LENGTH)) }))
    .filter(({ text }) => WORD_PATTERN.test(text));
  const lines = bracketInlineKeys(mergeDetailLines(punctuateBareNumbers(plainLines)));
  const hasListName = lines.length > 1 && LIST_NAME_PATTERN.test(lines[0].text);
  const preambleCount = Math.max(countPreambleLines(lines), hasListName ? 1 : 0);
  const nameLine = lines.find(
    (line, index) =>
      (index < preambleCount || (index === 0 && line.isAboveHeader)) &&
      !line.requiresMatch &&
      !COMMENT_PATTERN.test(line.text) &&
      createItems(line)[0]?.kind !== 'heading' &&
      (LIST_NAME_PATTERN.test(line.text) || !line.text.endsWith(':')),
  );
  return {
    name: nameLine?.text.replace(/^#+ |:$/g, '').replaceAll('\t', ' ') ?? '',
    items: lines.flatMap((line, index) =>
      createItems(index < preambleCount ? { ...line, requiresMatch: true } : line),
    ),
  };
}

/**
 * Reads a list as a chat app, a notes app or a spreadsheet copies it. `name` is empty unless a line
 * above the list names it.
 *
 * @example parseSetlistText('Friday\n1. Avalon\n2. Whispering').name // 'Friday'
 */
export function parseSetlistText(text) {
  const lines = readChatLines(respellGermanB(splitLines(text)));
  const delimiter = findTableDelimiter(lines.slice(0, MAX_PREAMBLE_LINE_COUNT + 1));
  if (delimiter) {
    const tableText = lines.map((line) => line.text).join('\n');
    return parseSetlistLines(convertRowsToLines(parseRows(tableText, delimiter)));
  }
  const hasLoneHeader = lines.length > 1 && parseHeaderRow([lines[0].text]);
  if (hasLoneHeader) lines[0].requiresMatch = true;
  return parseSetlistLines(
    lines.map((line) => ({ ...line, text: joinCells(line.text.split(/ *\t */)) })),
  );
}
