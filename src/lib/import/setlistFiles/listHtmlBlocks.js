import { DomUtils } from 'htmlparser2';

import { assertItemCountLimit } from '../../setlists/parseSetlistText';

const SKIPPED_TAGS = new Set(
  'title script style noscript template nav footer aside select button svg xml del'.split(' '),
);
const INLINE_TAGS = new Set(
  'a abbr b big cite code em font i label mark o:p s small span strong sub sup time u wbr'.split(
    ' ',
  ),
);
const NAVIGATION_NAME_PATTERN =
  /(?:^|\s)(?!has-|with-|no-)(?:[\w-]+[-_])?(?:nav|navbar|navigation|menu|breadcrumbs?|footer|sidebar)(?:\s|$)/i;
// Word writes a list item as a paragraph, and its number in a span of its own.
const WORD_ITEM_PATTERN = /MsoListParagraph|mso-list: ?l\d/;
const WORD_MARKER_PATTERN = /mso-list:\s*Ignore/;
// A cell with more lines holds a whole list, and its table is only page layout.
const MAX_DATA_CELL_LINE_COUNT = 3;
const MAX_COLUMN_COUNT = 32;

function isSkipped({ name, attribs }) {
  if (name === 'html' || name === 'body') return false;
  return (
    SKIPPED_TAGS.has(name) ||
    'hidden' in attribs ||
    /^(?:navigation|menu|menubar|contentinfo)$/.test(attribs.role) ||
    WORD_MARKER_PATTERN.test(attribs.style) ||
    NAVIGATION_NAME_PATTERN.test(`${attribs.id ?? ''} ${attribs.class ?? ''}`)
  );
}

function isList({ name }) {
  return name === 'ul' || name === 'ol';
}

/** Returns the visible text, with a line break around each block. Nested lists are left out. */
function getText(node, isPreformatted = false) {
  if (node.type === 'text') return isPreformatted ? node.data : node.data.replace(/\s+/g, ' ');
  if (!node.attribs || isSkipped(node) || isList(node)) return '';
  const text = node.children
    .map((child) => getText(child, isPreformatted || node.name === 'pre'))
    .join('');
  return INLINE_TAGS.has(node.name) ? text : `\n${text}\n`;
}

function splitLines(text) {
  return text
    .split('\n')
    .map((line) => line.replace(/ +/g, ' ').trim())
    .filter(Boolean);
}

function findElements(element, pattern) {
  return DomUtils.findAll(({ name }) => pattern.test(name), element.children);
}

function isLink(element) {
  const linkText = findElements(element, /^a$/).map((link) => getText(link));
  return splitLines(linkText.join('')).join('') === splitLines(getText(element)).join('');
}

/** Returns the table as a block, or null when it only lays out the page. */
function readTable(table) {
  if (findElements(table, /^(?:table|li)$/).length > 0) return null;
  const rowElements = findElements(table, /^tr$/);
  assertItemCountLimit(rowElements.length);
  const cellRows = rowElements.map((row) =>
    findElements(row, /^t[dh]$/).slice(0, MAX_COLUMN_COUNT),
  );
  const lineRows = cellRows.map((cells) => cells.map((cell) => splitLines(getText(cell))));
  if (lineRows.flat().some((lines) => lines.length > MAX_DATA_CELL_LINE_COUNT)) return null;

  const [firstCells = []] = cellRows;
  const isFirstRowMarked =
    rowElements[0]?.parent.name === 'thead' || firstCells.every(({ name }) => name === 'th');
  return {
    type: 'table',
    rows: alignRows(cellRows, lineRows),
    hasHeaderRow: isFirstRowMarked && firstCells.length > 1,
  };
}

/** Repeats a cell in the rows that it spans, so that the cells beside it keep their columns. */
function alignRows(cellRows, lineRows) {
  const spanningCells = [];
  return cellRows.map((cells, rowIndex) => {
    const row = lineRows[rowIndex].map((lines) => lines.join(' '));
    const columnIndexes = cells.map((cell, cellIndex) => cellIndex);
    spanningCells.forEach(({ text, endRowIndex }, columnIndex) => {
      if (rowIndex >= endRowIndex) return;
      row.splice(columnIndex, 0, text);
      columnIndexes.splice(columnIndex, 0, -1);
    });
    columnIndexes.forEach((cellIndex, columnIndex) => {
      const rowCount = Number(cells[cellIndex]?.attribs.rowspan);
      if (rowCount > 1 && columnIndex < MAX_COLUMN_COUNT) {
        spanningCells[columnIndex] = { text: row[columnIndex], endRowIndex: rowIndex + rowCount };
      }
    });
    return row;
  });
}

function listElementBlocks(element) {
  const { name, attribs } = element;
  const createBlock = (type) => ({ type, text: splitLines(getText(element)).join('\t') });

  if (/^h[1-6]$/.test(name) || /\b(?:Mso)?title\b/i.test(name === 'p' ? attribs.class : '')) {
    return [createBlock('heading')];
  }
  if (name === 'li' || WORD_ITEM_PATTERN.test(`${attribs.class} ${attribs.style}`)) {
    const isMenuLike = element.parent.name === 'ul' && isLink(element);
    const nestedLists = element.children.filter(isList);
    return [{ ...createBlock('item'), isMenuLike }, ...listHtmlBlocks({ children: nestedLists })];
  }
  if (name === 'pre') {
    return splitLines(getText(element)).map((text) => ({ type: 'paragraph', text }));
  }
  const table = name === 'table' ? readTable(element) : null;
  return table ? [table] : listHtmlBlocks(element);
}

/**
 * Flattens a page into blocks in reading order, without its navigation: `{ type: 'table', rows,
 * hasHeaderRow }`, or `{ type: 'heading' | 'item' | 'paragraph', text }`.
 */
export function listHtmlBlocks({ children }) {
  const blockGroups = [];
  let inlineText = '';
  const endParagraph = () => {
    blockGroups.push(splitLines(inlineText).map((text) => ({ type: 'paragraph', text })));
    inlineText = '';
  };

  for (const node of children) {
    const isInline =
      !node.attribs ||
      (INLINE_TAGS.has(node.name) && findElements(node, /^(?:li|table)$/).length === 0);
    if (isInline) {
      inlineText += getText(node);
    } else if (!isSkipped(node)) {
      endParagraph();
      blockGroups.push(listElementBlocks(node));
    }
  }
  endParagraph();
  return blockGroups.flat().filter(({ text }) => text !== '');
}
