import { PAGE_WIDTH } from '../../constants/pageColors';
import { BOTTOM_MARGIN } from './layout/pageMetrics';
import { translateShape } from './layout/primitives';
import { describePlacements, layoutChartBlocks } from './layoutChartBlocks';

// There is a gap below each block of music, but none between a label and what it names.
function listSystemGaps(placements) {
  return placements.flatMap(({ block, y }, index) => {
    if (block.anchors.length === 0) return [];
    const bottom = y + block.bottom;
    const next = placements[index + 1];
    return [next ? (bottom + next.y + next.block.top) / 2 : bottom];
  });
}

function createPage({ placements, height }, firstAnchorIndex) {
  const shapes = [];
  const anchors = [];
  for (const { block, y } of placements) {
    for (const shape of block.shapes) shapes.push(translateShape(shape, 0, y));
    for (const box of block.anchors) {
      const index = firstAnchorIndex + anchors.length;
      anchors.push({
        index,
        partId: null,
        x: box.x,
        y: box.y + y,
        width: box.width,
        height: box.height,
        scalesVertically: block.kind === 'bars',
      });
    }
  }
  const lastPlacement = placements.at(-1);
  return {
    kind: 'generated',
    width: PAGE_WIDTH,
    height,
    contentBottom: lastPlacement.y + lastPlacement.block.bottom + BOTTOM_MARGIN,
    shapes,
    anchors,
    noteheads: [],
    systemGaps: listSystemGaps(placements),
    description: describePlacements(placements),
  };
}

/**
 * Lays out every page of a chord chart. A page's `description` is its music as plain text, with
 * the chords as shown. It is blank below its `contentBottom`.
 *
 * @example layoutChart({ source: '| C | Am |' }, { transposeSemitones: 2 }).pages[0].description // '| D | Bm |'
 */
export function layoutChart(score, viewOptions) {
  const { chart, pages: blockPages } = layoutChartBlocks(score, viewOptions);
  let anchorCount = 0;
  const pages = blockPages.map((blockPage) => {
    const page = createPage(blockPage, anchorCount);
    anchorCount += page.anchors.length;
    return page;
  });
  return { pages, measureCount: chart.measureCount, unknownTokens: chart.unknownTokens };
}
