import Papa from 'papaparse';

import { MAX_TEXT_LENGTH } from '../../../constants/limits';
import { parseKey } from '../../chords/keys';
import { foldText } from '../../text/foldText';
import { restoreLeadingArticle, normalizeTitle } from '../draftFields';

const DELIMITERS = [',', ';', '\t'];
const MAX_HEADER_ROW_INDEX = 20;
const MIN_ENTRY_FRACTION = 0.5;

// Matched against a header cell reduced to its letters.
const HEADER_PATTERNS = {
  title: /^(?:(?:song|tune)?(?:title|name)|song|tune|piece)s?$/,
  firstPage: /^(?:(?:start|first|from)(?:page)?(?:bookmark)?|(?:pdf)?pages?(?:no|number|start)?)$/,
  lastPage: /^(?:(?:end|last|to)(?:page)?(?:bookmark)?|pageend)$/,
  pageCount: /^(?:(?:number|no)?ofpages|pagecount|numpages)$/,
  composer: /^(?:composer|artist|author)s?$/,
  key: /^key$/,
};
const HEADERLESS_COLUMNS = [
  { title: 0, firstPage: 1, lastPage: 2 },
  { firstPage: 0, lastPage: 1, title: 2 },
];
// A numbered setlist, or one with keys and tempos, has these shapes too.
const AMBIGUOUS_COLUMNS = [
  { firstPage: 0, title: 1 },
  { title: 0, composer: 1, firstPage: 2 },
];

// "12", "12.0", "p. 12" or "12-13".
const PAGE_PATTERN = /^(?:pp?\.? ?)?\+?(\d{1,5})(?:[.,]0+)?(?: ?[-–] ?(\d{1,5}))?$/i;
const GROUPED_NUMBER_PATTERN = /^[1-9]\d?[,.' ]\d{3}$/;
const EXPONENT_NUMBER_PATTERN = /^(\d)(?:[.,](\d+))?e\+?(\d+)$/i;
// A title can start with # ("#9 Dream").
const COMMENT_PATTERN = /^(?:#(?!\d)|```)/;
const TOTAL_ROW_PATTERN = /^(?:grand )?totals?:?$/i;
const KEY_SUFFIX_PATTERN = /^(.+) \(([A-G][b#♭♯]?(?:m|min?|-)?)\)\*?$/;

function findHeaderColumns(row) {
  const names = row.map((cell) => foldText(cell).replace(/[^a-z]/g, ''));
  const columns = Object.fromEntries(
    Object.entries(HEADER_PATTERNS).map(([field, pattern]) => [
      field,
      names.findIndex((name) => pattern.test(name)),
    ]),
  );
  return columns.title !== -1 && columns.firstPage !== -1 ? columns : null;
}

/** Undoes a spreadsheet's number format: "1,014" and "1.014E+03" are "1014". */
function removeNumberFormat(text) {
  if (GROUPED_NUMBER_PATTERN.test(text)) return text.replace(/\D/, '');
  const [, units, decimals = '', exponent] = EXPONENT_NUMBER_PATTERN.exec(text) ?? [];
  // "1.01E+03" has lost its last digit, so it stays unreadable.
  const isExact = Number(exponent) <= decimals.length;
  return isExact ? String(Number(`${units}.${decimals}e${exponent}`)) : text;
}

function readEntry(row, columns) {
  // NFKC turns full-width digits and letters into ASCII.
  const getValue = (field) => removeNumberFormat((row[columns[field]] ?? '').normalize('NFKC'));
  const [, firstPage, rangeEnd] = PAGE_PATTERN.exec(getValue('firstPage')) ?? [];
  const fullTitle = normalizeTitle(row[columns.title] ?? '');
  if (!firstPage || !fullTitle) return null;

  const [, title = fullTitle, titleKey] = KEY_SUFFIX_PATTERN.exec(fullTitle) ?? [];
  const pageCount = parseInt(getValue('pageCount'), 10);
  const countedLastPage = pageCount > 0 ? Number(firstPage) + pageCount - 1 : null;
  const lastPage = rangeEnd ?? PAGE_PATTERN.exec(getValue('lastPage'))?.[1] ?? countedLastPage;
  return {
    title: restoreLeadingArticle(title),
    composer: normalizeTitle(row[columns.composer] ?? ''),
    key: parseKey(getValue('key') || titleKey),
    firstPage: Number(firstPage),
    lastPage: lastPage ? Math.max(Number(lastPage), Number(firstPage)) : null,
  };
}

function readRows(rows, columns) {
  const entries = [];
  const skippedTitles = [];
  for (const row of rows) {
    const title = row[columns.title];
    if (!title || TOTAL_ROW_PATTERN.test(title)) continue;
    const entry = readEntry(row, columns);
    const isTableTitle = entries.length === 0 && row.filter(Boolean).length === 1;
    if (entry) entries.push(entry);
    else if (!isTableTitle) skippedTitles.push(title);
  }
  return { entries, skippedTitles };
}

// A title that starts with a quote ("Murder" He Says) opens a cell that runs over the rows after it.
// Such text is read one line at a time, and that line without its quoting.
function parseRows(text, delimiter) {
  const parseCsv = (csv) => Papa.parse(csv, { delimiter, newline: '\n' });
  const { data, errors } = parseCsv(text);
  if (errors.length === 0) return data;
  return text.split('\n').map((line) => {
    const result = line.includes('"') ? parseCsv(line) : null;
    return result?.errors.length === 0 ? result.data[0] : line.split(delimiter);
  });
}

function listReadings(text, delimiter, columnOrders) {
  const rows = parseRows(text, delimiter)
    .map((row) => row.map((cell) => cell.trim()))
    .filter((row) => row.some(Boolean) && !COMMENT_PATTERN.test(row[0]));
  const headerIndex = rows.slice(0, MAX_HEADER_ROW_INDEX).findIndex(findHeaderColumns);
  if (headerIndex !== -1) {
    return [readRows(rows.slice(headerIndex + 1), findHeaderColumns(rows[headerIndex]))];
  }
  // A header that names no page column belongs to another kind of table, such as a setlist.
  if (rows[0]?.some((cell) => /^(?:bpm|tempo|year|length|duration)$/i.test(cell))) return [];

  const marginWidth = rows.reduce(
    (width, row) => Math.min(width, row.findIndex(Boolean)),
    Infinity,
  );
  const unindentedRows = rows.map((row) => row.slice(marginWidth));
  return columnOrders
    .map((columns) => readRows(unindentedRows, columns))
    .filter(({ entries }) => entries.length >= rows.length * MIN_ENTRY_FRACTION);
}

// The wrong column order yields entries too, but their titles are page numbers.
function countNamedEntries({ entries }) {
  return entries.filter(({ title }) => !PAGE_PATTERN.test(removeNumberFormat(title))).length;
}

// A song with no last page runs up to the next song in the book, whatever the order of the rows.
function fillLastPages(entries) {
  const firstPages = [...new Set(entries.map(({ firstPage }) => firstPage))].sort(
    (first, second) => first - second,
  );
  const nextFirstPages = new Map(firstPages.map((page, index) => [page, firstPages[index + 1]]));
  return entries.map((entry) => ({
    ...entry,
    lastPage: entry.lastPage ?? (nextFirstPages.get(entry.firstPage) ?? entry.firstPage + 1) - 1,
  }));
}

/**
 * Parses the CSV index of a fake book. Returns `{ entries, skippedTitles }`, or null when `text` is
 * not an index. An entry is `{ title, composer, key, firstPage, lastPage }`, with pages counted
 * from 1. `skippedTitles` are the rows that have no page number. `isIndexExpected` also accepts
 * the column orders that could be a setlist's.
 *
 * @example parseBookIndex('Avalon,12\nIndiana,14').entries[0].lastPage // 13
 */
export function parseBookIndex(text, { isIndexExpected = false } = {}) {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const columnOrders = [...HEADERLESS_COLUMNS, ...(isIndexExpected ? AMBIGUOUS_COLUMNS : [])];
  const [bestReading] = DELIMITERS.filter((delimiter) => normalizedText.includes(delimiter))
    .flatMap((delimiter) => listReadings(normalizedText, delimiter, columnOrders))
    .filter((reading) => countNamedEntries(reading) > 0)
    .sort((first, second) => countNamedEntries(second) - countNamedEntries(first));
  return bestReading ? { ...bestReading, entries: fillLastPages(bestReading.entries) } : null;
}
