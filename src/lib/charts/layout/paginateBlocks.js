import { PAGE_HEIGHT } from '../../../constants/pageColors';
import { sumValues } from '../../numbers';
import { BOTTOM_MARGIN, ROW_PITCH } from './pageMetrics';

// A paragraph moves whole to the next page when the gap that it leaves is no taller than this,
// which is a labelled verse of four lines with chords.
const MAX_PARAGRAPH_GAP = 390;
// The distance from a header or a lyric to the barlines below, on a page that has room to spare.
const FIRST_ROW_OFFSET = 40;

/** Returns the height of blocks set one under another with no spare room. */
export function measureBlocks(blocks) {
  return blocks.reduce((sum, block) => sum + (block.gapBefore ?? 0) + block.bottom - block.top, 0);
}

// Returns the blocks from `index` that must share a page: a label stays with what it names, and a
// paragraph stays whole if little of the page is left.
function listKeptBlocks(blocks, index, remainingHeight) {
  const startsParagraph = blocks[index].kind !== 'bars' && blocks[index].gapBefore > 0;
  const keepsParagraph = startsParagraph && remainingHeight <= MAX_PARAGRAPH_GAP;
  let endIndex = index + 1;
  while (endIndex < blocks.length) {
    const { kind, gapBefore } = blocks[endIndex];
    const followsLabel = blocks[endIndex - 1].kind === 'section' && kind !== 'section';
    if (!followsLabel && !(keepsParagraph && kind === 'lyric' && !gapBefore)) break;
    endIndex += 1;
  }
  return blocks.slice(index, endIndex);
}

// Spare height opens the rows of bars toward an even pitch.
function placeBlocks(blocks, scale, contentBottom) {
  const stretches = blocks.map((block, index) => {
    const previousBlock = blocks[index - 1];
    if (block.kind !== 'bars') return 0;
    if (previousBlock.kind !== 'bars') return Math.max(0, FIRST_ROW_OFFSET * scale + block.top);
    return Math.max(0, ROW_PITCH * scale - previousBlock.bottom + block.top);
  });
  const totalStretch = sumValues(stretches);
  const spareHeight = Math.max(0, contentBottom - measureBlocks(blocks));
  const stretchRatio = totalStretch > spareHeight ? spareHeight / totalStretch : 1;

  let bottom = 0;
  const placements = blocks.map((block, index) => {
    const y = bottom + (block.gapBefore ?? 0) + stretches[index] * stretchRatio - block.top;
    bottom = y + block.bottom;
    return { block, y };
  });
  return { placements, height: Math.max(PAGE_HEIGHT, Math.round(bottom + BOTTOM_MARGIN)) };
}

/**
 * Distributes blocks over pages, each headed by `getHeader(pageIndex)` and filled as far as
 * `contentBottom`. Returns for each page its `height` and its `placements`: `{ block, y }`, where
 * `y` is the page position of the block's 0.
 */
export function paginateBlocks(blocks, { getHeader, scale, contentBottom }) {
  const pages = [[getHeader(0)]];
  let usedHeight = measureBlocks(pages[0]);
  blocks.forEach((block, index) => {
    const remainingHeight = contentBottom - usedHeight;
    const followsLabel = blocks[index - 1]?.kind === 'section' && block.kind !== 'section';
    const fits = measureBlocks(listKeptBlocks(blocks, index, remainingHeight)) <= remainingHeight;
    if (!fits && !followsLabel && pages.at(-1).length > 1) {
      pages.push([getHeader(pages.length)]);
      usedHeight = measureBlocks(pages.at(-1));
    }
    const pageBlock = pages.at(-1).length === 1 ? { ...block, gapBefore: 0 } : block;
    pages.at(-1).push(pageBlock);
    usedHeight += measureBlocks([pageBlock]);
  });
  return pages.map((pageBlocks) => placeBlocks(pageBlocks, scale, contentBottom));
}
