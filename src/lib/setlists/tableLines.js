import Papa from 'papaparse';

import { parseHeading } from './parseHeading';
import { joinCells, parseHeaderRow, readTableRow, stackColumnBlocks } from './tableRows';

const CELL_DELIMITERS = ['\t', ';', ',', '|'];
const TOTAL_ROW_PATTERN = /^(?:sub|grand )?total(?: time)?$/i;

/**
 * Splits delimited text into rows of trimmed cells.
 *
 * @example parseRows('Avalon;F', ';') // [['Avalon', 'F']]
 */
export function parseRows(text, delimiter) {
  const options = { delimiter, newline: '\n' };
  const result = Papa.parse(text, options);
  // A stray quotation mark would swallow the rows below it. Fast mode reads quotes as text.
  const { data } =
    result.errors.length > 0 ? Papa.parse(text, { ...options, fastMode: true }) : result;
  return data.map((cells) => cells.map((cell) => cell.replace(/\s+/g, ' ').trim()));
}

/** Returns the cell delimiter of a header row, or of a row of set names, among `lines`, or null. */
export function findTableDelimiter(lines) {
  for (const { text } of lines) {
    for (const delimiter of CELL_DELIMITERS.filter((character) => text.includes(character))) {
      const [cells] = parseRows(text, delimiter);
      const setCount = cells.filter((cell) => parseHeading(cell)?.hasSetLabel).length;
      if (parseHeaderRow(cells) || (delimiter === '\t' && setCount > 1)) return delimiter;
    }
  }
  return null;
}

function hasSameColumns(firstKinds, secondKinds) {
  return String(firstKinds.filter(Boolean)) === String(secondKinds.filter(Boolean));
}

/**
 * Turns table rows into lines. Below a header row each column has its meaning; without one the
 * cells are joined by tabs, and the library decides which is the title.
 *
 * @example convertRowsToLines([['Band', 'Song'], ['Toto', 'Africa']])[0].text // 'Africa'
 */
export function convertRowsToLines(rows) {
  const lines = [];
  let columnKinds = null;
  let currentSetName = '';
  for (const cells of stackColumnBlocks(rows)) {
    const headerKinds = parseHeaderRow(cells);
    // Below the header, a row is a header again only when it repeats the columns.
    if (headerKinds && (!columnKinds || hasSameColumns(headerKinds, columnKinds))) {
      if (!columnKinds) lines.forEach((line) => Object.assign(line, { isAboveHeader: true }));
      columnKinds = headerKinds;
    } else if (!columnKinds) {
      lines.push({ text: joinCells(cells) });
    } else {
      const { text, hasTitle, setName, fields } = readTableRow(cells, columnKinds);
      if (hasTitle && setName && setName !== currentSetName) {
        lines.push({ text: setName, isHeading: true });
        currentSetName = setName;
      }
      lines.push({
        text,
        fields,
        isHeadingOnly: !hasTitle,
        requiresMatch: TOTAL_ROW_PATTERN.test(text),
      });
    }
  }
  return lines;
}
