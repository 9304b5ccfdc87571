import { DomUtils } from 'htmlparser2';

import { parseHeading } from '../../setlists/parseHeading';
import { parseSetlistLines } from '../../setlists/parseSetlistText';
import { convertRowsToLines } from '../../setlists/tableLines';
import { parseHeaderRow } from '../../setlists/tableRows';
import { listHtmlBlocks } from './listHtmlBlocks';
import { parseMarkup } from './parseMarkup';

// Old pages leave formatting tags open, and so nest far deeper than XML does.
const MAX_HTML_DEPTH = 256;
const MAX_TITLE_LINE_LENGTH = 100;
const MENU_LABEL_PATTERN = /^(?:home|about(?: us)?|contact(?: us)?|gallery|photos|news|log ?in)$/i;

function hasTitleColumn({ rows }) {
  return Boolean(rows?.some(parseHeaderRow));
}

/** Returns the blocks of the most reliable kind that the page has. */
function selectSongBlocks(blocks) {
  const titledTables = blocks.filter(hasTitleColumn);
  if (titledTables.length > 0) return blocks.filter(({ type }) => type === 'table');

  const listBlocks = blocks.filter(({ type }) => type === 'item' || type === 'table');
  const contentBlocks = listBlocks.filter(({ isMenuLike }) => !isMenuLike);
  if (contentBlocks.length > 0) return contentBlocks;
  const isMenu = listBlocks.some(({ text }) => MENU_LABEL_PATTERN.test(text));
  if (listBlocks.length > 0 && !isMenu) return listBlocks;

  const titleLines = blocks.filter(
    ({ type, text }) =>
      type === 'paragraph' && text.length <= MAX_TITLE_LINE_LENGTH && !/\p{Ll}{3}\.$/u.test(text),
  );
  return titleLines.length > 1 ? titleLines : [];
}

function listSongLines(block) {
  if (block.type !== 'table') return [{ text: block.text }];
  const hasUnknownHeader = block.hasHeaderRow && !hasTitleColumn(block);
  return convertRowsToLines(block.rows.slice(hasUnknownHeader ? 1 : 0));
}

/**
 * Reads the songs of a web page, or of a Word or Google Docs export, as a setlist draft. They come
 * from its tables and lists, or from its lines when it has neither.
 *
 * @example readHtmlSetlist('<h1>Friday</h1><ol><li>Avalon</ol>') // { name: 'Friday', items: [{ title: 'Avalon', … }] }
 */
export function readHtmlSetlist(text) {
  const root = parseMarkup(text, { isXml: false, maxDepth: MAX_HTML_DEPTH });
  const blocks = listHtmlBlocks(root);
  const songBlocks = new Set(selectSongBlocks(blocks));

  const nameBlock = blocks
    .slice(
      0,
      Math.max(
        0,
        blocks.findIndex((block) => songBlocks.has(block)),
      ),
    )
    .find((block) => block.type === 'heading' && !parseHeading(block.text));
  const sectionBlocks = new Set(
    blocks.filter(
      (block, index) =>
        block.type === 'heading' && block !== nameBlock && songBlocks.has(blocks[index + 1]),
    ),
  );
  const { items } = parseSetlistLines(
    blocks.flatMap((block) => {
      if (songBlocks.has(block)) return listSongLines(block);
      // A single section heading, such as "Our songs", divides nothing.
      const isSection = sectionBlocks.size > 1 && sectionBlocks.has(block);
      const isHeading = isSection || (block.text && parseHeading(block.text));
      return isHeading ? [{ text: block.text, isHeading: true }] : [];
    }),
  );
  const titleElement = DomUtils.findOne(({ name }) => name === 'title', root.children);
  return {
    name: nameBlock?.text ?? (titleElement ? DomUtils.textContent(titleElement) : ''),
    items,
  };
}
