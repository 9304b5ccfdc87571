// A block is a row of bars, a lyric line, tablature, a section label or a header:
// `{ kind, shapes, anchors, description, top, bottom, gapBefore }`, in its own y coordinates.
import { resolveViewOptions } from '../chords/instruments';
import { inferParsedChartKey } from './inferChartKey';
import { createChordLayoutCache } from './layout/createChordLayoutCache';
import { layoutBarRow } from './layout/layoutBarRow';
import { layoutHeader, layoutRunningHeader } from './layout/layoutHeader';
import { layoutLyricLine } from './layout/layoutLyricLine';
import { layoutSectionLabel, layoutTablature } from './layout/layoutTextBlocks';
import { CONTENT_BOTTOM, measureBlocks, paginateBlocks } from './layout/paginateBlocks';
import { planBarRows } from './layout/planBarRows';
import { parseChart } from './parseChart';

const BARS_PER_ROW = 4;
const LARGE_TEXT_BARS_PER_ROW = 2;
const LARGE_TEXT_SCALE = 1.5;
const PARAGRAPH_GAP = 24;

// A chart of bars shrinks this far to avoid a page turn.
const MIN_FIT_SCALE = 0.7;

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
  if (!previousBlock || previousBlock.kind === 'section') return false;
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

function getFitScale(blocks, header, textScale) {
  if (textScale !== 1 || blocks.some(({ kind }) => kind !== 'bars')) return textScale;
  const fitScale = Math.floor((50 * (CONTENT_BOTTOM - header.bottom)) / measureBlocks(blocks)) / 50;
  return fitScale >= MIN_FIT_SCALE && fitScale < 1 ? fitScale : 1;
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
  const { textScale } = options;
  const chart = parseChart(score.source ?? '', { timeSig: score.timeSig });
  const key = score.key ?? score.inferredKey ?? inferParsedChartKey(chart);
  const barsPerRow = textScale >= LARGE_TEXT_SCALE ? LARGE_TEXT_BARS_PER_ROW : BARS_PER_ROW;
  const context = {
    textScale,
    barsPerRow,
    layoutChord: createChordLayoutCache(key, options),
    rowsByLine: planBarRows(chart.lines, { barsPerRow, initialTimeSig: score.timeSig }),
  };

  const header = layoutHeader(score, options);
  const naturalBlocks = layoutLines(chart.lines, { ...context, scale: textScale });
  const scale = getFitScale(naturalBlocks, header, textScale);
  const blocks =
    scale === textScale ? naturalBlocks : layoutLines(chart.lines, { ...context, scale });
  const getHeader = (pageIndex) =>
    pageIndex === 0 ? header : layoutRunningHeader(score, pageIndex + 1);
  return { chart, key, pages: paginateBlocks(blocks, { getHeader, scale }) };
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
