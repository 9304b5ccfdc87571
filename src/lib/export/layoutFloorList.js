import { PAGE_WIDTH } from '../../constants/pageColors';
import { createRect, fitTextSize, translateShape } from '../charts/layout/primitives';
import { formatKey } from '../chords/keys';
import { measureText } from '../glyphs/measureText';
import { formatEventDate } from '../setlists/eventDates';
import { getItemKey, listSetlistRows } from '../setlists/setlistItems';
import { describeSong } from '../viewer/songs';
import { getPaperHeight } from './paperSizes';
import { getFirstBaseline, layoutTextBlock, PAGE_MARGIN } from './textBlocks';

const RIGHT_EDGE = PAGE_WIDTH - PAGE_MARGIN;
const CONTENT_WIDTH = RIGHT_EDGE - PAGE_MARGIN;

// From about 48 points down to 24. A set takes the largest size that needs the fewest pages.
const TITLE_SIZES = [80, 74, 68, 62, 56, 52, 48, 44, 40];
// A long title shrinks to this fraction before it wraps.
const MIN_TITLE_SCALE = 0.75;

// In em of the title size.
const NUMBER_SIZE = 0.5;
const NOTE_SIZE = 0.46;
const KEY_COLUMN_WIDTH = 2;
const COLUMN_GAP = 0.3;
const ROW_PADDING = 0.1;

function groupSets(items) {
  const sets = [];
  for (const row of listSetlistRows(items)) {
    const isHeading = row.item.kind === 'heading';
    if (isHeading || sets.length === 0) {
      sets.push({ heading: isHeading ? row.item.title : null, rows: [] });
    }
    if (!isHeading) sets.at(-1).rows.push(row);
  }
  return sets;
}

function layoutHeader({ name, eventDate }, heading) {
  const style = { x: PAGE_MARGIN, maxWidth: CONTENT_WIDTH, font: 'bold' };
  const details = [heading && name, eventDate && formatEventDate(eventDate)].filter(Boolean);
  const title = layoutTextBlock(heading || name, { ...style, top: PAGE_MARGIN, size: 44 });
  const subtitleStyle = { ...style, top: title.bottom, size: 24, color: 'muted' };
  const subtitle = layoutTextBlock(details.join(' · '), subtitleStyle);
  const rule = createRect(PAGE_MARGIN, subtitle.bottom + 14, CONTENT_WIDTH, 5);
  return { shapes: [...title.shapes, ...subtitle.shapes, rule], bottom: rule.y + rule.height };
}

/** Returns `{ shapes, height }` of one song, with its top at 0. */
function layoutRow({ item, songNumber }, size, numberWidth) {
  const x = PAGE_MARGIN + numberWidth + COLUMN_GAP * size;
  const maxWidth = RIGHT_EDGE - KEY_COLUMN_WIDTH * size - x;
  const style = { x, maxWidth, font: 'bold' };
  // Rounding down keeps a title that just fits from wrapping.
  const fittedSize = Math.floor(fitTextSize(item.title, { ...style, size }));
  const titleSize = Math.max(fittedSize, MIN_TITLE_SCALE * size);

  const baseline = getFirstBaseline(ROW_PADDING * size, size);
  const titleTop = baseline - getFirstBaseline(0, titleSize);
  const title = layoutTextBlock(item.title, { ...style, top: titleTop, size: titleSize });
  const noteStyle = { ...style, top: title.bottom, size: NOTE_SIZE * size, color: 'muted' };
  const capoFret = item.capoFret ?? item.score?.capoFret;
  const note = layoutTextBlock(describeSong({ item: { ...item, capoFret } }), noteStyle);
  const height = note.bottom + ROW_PADDING * size;

  const label = { type: 'text', y: baseline, align: 'right', font: 'bold' };
  const number = { text: String(songNumber), x: PAGE_MARGIN + numberWidth, color: 'muted' };
  const musicKey = getItemKey(item);
  const shapes = [
    { ...label, ...number, size: NUMBER_SIZE * size },
    ...title.shapes,
    musicKey && { ...label, text: formatKey(musicKey), x: RIGHT_EDGE, font: 'chord', size },
    ...note.shapes,
    { ...createRect(PAGE_MARGIN, height, CONTENT_WIDTH, 1), color: 'faint' },
  ];
  return { shapes: shapes.filter(Boolean), height };
}

function paginateRows(header, rows, { size, paperHeight }) {
  const lastNumber = String(rows.at(-1)?.songNumber ?? '');
  const numberWidth = measureText('0'.repeat(lastNumber.length), 'bold', NUMBER_SIZE * size);
  const createPage = () => ({ height: paperHeight, shapes: [...header.shapes] });
  const pages = [createPage()];
  let top = header.bottom;
  for (const row of rows) {
    const { shapes, height } = layoutRow(row, size, numberWidth);
    if (top > header.bottom && top + height > paperHeight - PAGE_MARGIN) {
      pages.push(createPage());
      top = header.bottom;
    }
    const page = pages.at(-1);
    page.shapes.push(...shapes.map((shape) => translateShape(shape, 0, top)));
    top += height;
    // Only a single row that is taller than the paper lengthens its page.
    page.height = Math.max(page.height, top + PAGE_MARGIN);
  }
  return pages;
}

/**
 * Lays out a setlist in large type, to be read from the stage floor. Each set starts a page.
 * Returns pages of `{ height, shapes }`.
 *
 * @example layoutFloorList(setlistOfTwoSets, 'a4').length // 2
 */
export function layoutFloorList(setlist, paperSize) {
  const paperHeight = getPaperHeight(paperSize);
  return groupSets(setlist.items)
    .filter(({ rows }) => rows.length > 0)
    .flatMap(({ heading, rows }) => {
      const header = layoutHeader(setlist, heading);
      const layouts = TITLE_SIZES.map((size) => paginateRows(header, rows, { size, paperHeight }));
      return layouts.find((pages) => pages.length <= layouts.at(-1).length);
    });
}
