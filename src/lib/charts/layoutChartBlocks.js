// A block is a row of bars, a lyric line, tablature, a section label or a header:
// `{ kind, shapes, anchors, description, top, bottom, gapBefore }`, in its own y coordinates.
import { PAGE_HEIGHT } from '../../constants/pageColors';
import { resolveViewOptions } from '../chords/instruments';
import { inferParsedChartKey } from './inferChartKey';
import { createChordLayoutCache } from './layout/createChordLayoutCache';
import { layoutBarRow } from './layout/layoutBarRow';
import { layoutHeader, layoutRunningHeader } from './layout/layoutHeader';
import { layoutLyricLine } from './layout/layoutLyricLine';
import { layoutSectionLabel, layoutTablature } from './layout/layoutTextBlocks';
import { BOTTOM_MARGIN } from './layout/pageMetrics';
import { measureBlocks, paginateBlocks } from './layout/paginateBlocks';
import { planBarRows } from './layout/planBarRows';
import { parseChart } from './parseChart';

const BARS_PER_ROW = 4;
const LARGE_TEXT_BARS_PER_ROW = 2;
const LARGE_TEXT_SCALE = 1.5;
const PARAGRAPH_GAP = 24;

// A chart of bars shrinks this far to avoid a page turn.
const MIN_FIT_SCALE = 0.6;
const FIT_STEP_COUNT = 50;
// A chart of bars grows this far to fill a tall page. Two usual chords then still fit in a bar.
const MAX_PAGE_SCALE = 1.4;

function listTablatureLines(lines, firstIndex) {
  let endIndex = firstIndex;
  while (lines[endIndex]?.kind === 'tablature') endIndex += 1;
  return lines.slice(firstIndex, endIndex);
}

function layoutLine(lines, index, context) {
  const line = lines[index];
  switch (line.kind) {
    case 'bars':
      return context.rowsByLine.get(line).map((row) => layoutBarRow(row, context));
    case 'lyric':
      return [layoutLyricLine(line, context)];
    case 'section':
      return [layoutSectionLabel(line, context)];
    case 'tablature': {
      const isFirstLine = lines[index - 1]?.kind !== 'tablature';
      return isFirstLine ? [layoutTablature(listTablatureLines(lines, index), context)] : [];
    }
    default:
      return [];
  }
}

// Rows of bars keep their own pitch, so blank lines between them add nothing.
function startsParagraph(block, previousBlock, followsBlankLine) {
  if (!previousBlock) return false;
  if (previousBlock.kind === 'section') return block.kind === 'section';
  if (block.kind === 'bars' && previousBlock.kind === 'bars') return false;
  return followsBlankLine || block.kind === 'section' || previousBlock.kind === 'bars';
}

function layoutLines(lines, context) {
  const blocks = [];
  lines.forEach((_, index) => {
    for (const block of layoutLine(lines, index, context)) {
      const hasGap = startsParagraph(block, blocks.at(-1), lines[index - 1]?.kind === 'blank');
      block.gapBefore = hasGap ? PARAGRAPH_GAP * context.textScale : 0;
      blocks.push(block);
    }
  });
  return blocks;
}

function roundFitScale(scale) {
  return Math.floor(scale * FIT_STEP_COUNT) / FIT_STEP_COUNT;
}

// Returns the blocks at the largest scale up to `maxScale` that fits `availableHeight`, or at
// `maxScale` when they need several pages anyway. Marks wrap and stack differently at each scale,
// so a smaller layout is measured again.
function fitLines(lines, context, maxScale, availableHeight) {
  const layoutAtScale = (scale) => ({ scale, blocks: layoutLines(lines, { ...context, scale }) });
  const largestLayout = layoutAtScale(maxScale);
  let layout = largestLayout;
  while (measureBlocks(layout.blocks) > availableHeight) {
    const scale = roundFitScale((layout.scale * availableHeight) / measureBlocks(layout.blocks));
    if (scale < MIN_FIT_SCALE) return largestLayout;
    layout = layoutAtScale(scale);
  }
  return layout;
}

/**
 * Lays out a chart as blocks placed on pages, for a caller that draws each block on its own.
 * Returns the parsed `chart`, the source's `key` (typed or inferred) and `pages`, each with its
 * `height` and `placements`. An anchor has the `sourceStart` and `sourceEnd` of its text.
 *
 * @example layoutChartBlocks({ source: '| C | G |' }).pages[0].placements[1].block.kind // 'bars'
 */
export function layoutChartBlocks(score, viewOptions) {
  const options = resolveViewOptions(score, viewOptions);
  const { textScale, pageHeight } = options;
  const chart = parseChart(score.source ?? '', { timeSig: score.timeSig });
  const key = score.key ?? score.inferredKey ?? inferParsedChartKey(chart);
  const barsPerRow = textScale >= LARGE_TEXT_SCALE ? LARGE_TEXT_BARS_PER_ROW : BARS_PER_ROW;
  const context = {
    textScale,
    barsPerRow,
    layoutChord: createChordLayoutCache(key, options),
    rowsByLine: planBarRows(chart.lines, { barsPerRow, initialTimeSig: score.timeSig }),
  };

  const pageScale = Math.min(MAX_PAGE_SCALE, pageHeight / PAGE_HEIGHT);
  const contentBottom = pageHeight - BOTTOM_MARGIN;
  const header = layoutHeader(score, options, pageScale);
  // Lyrics keep their size on a tall page, because an annotation cannot follow a word that moves.
  const hasOnlyBars = chart.lines.every(({ kind }) => kind === 'bars' || kind === 'blank');
  const maxScale = hasOnlyBars ? textScale * pageScale : textScale;
  const availableHeight = hasOnlyBars && textScale <= 1 ? contentBottom - header.bottom : Infinity;
  const { blocks, scale } = fitLines(chart.lines, context, maxScale, availableHeight);
  const getHeader = (pageIndex) =>
    pageIndex === 0 ? header : layoutRunningHeader(score, pageIndex + 1, pageScale);
  return { chart, key, pages: paginateBlocks(blocks, { getHeader, scale, contentBottom }) };
}

/**
 * Returns the music of a page from `layoutChartBlocks` as plain text, one line for each block.
 *
 * @example describePlacements(layoutChartBlocks({ source: 'C G' }).pages[0].placements) // '| C | G |'
 */
export function describePlacements(placements) {
  return placements
    .map(({ block }) => block.description)
    .filter(Boolean)
    .join('\n');
}
