import { measureInk } from './measureInk';

// The page is judged in square cells. Sizes are fractions of the page width unless they say cells.
const CELLS_PER_ROW = 150;
const MIN_INK = 70;
const MIN_CELL_COVERAGE = 0.1;
// Ink this many cells apart is one mark, like the letters of a word.
const NEIGHBOR_DISTANCE = 2;
// A mark of fewer cells is dust. A page number has more.
const MIN_MARK_CELL_COUNT = 3;
// The shadow of a scan's edge or of a book's gutter lies this close to one side, and runs along it.
const EDGE_ZONE = 0.07;
const MIN_EDGE_LINE_LENGTH = 0.2;
const MARGIN = 0.015;

function createCellGrid({ ink, width, height }) {
  const cellSize = Math.max(1, Math.round(width / CELLS_PER_ROW));
  const columnCount = Math.ceil(width / cellSize);
  const rowCount = Math.ceil(height / cellSize);
  const inkCounts = new Uint16Array(columnCount * rowCount);
  for (let y = 0; y < height; y++) {
    const rowStart = Math.floor(y / cellSize) * columnCount;
    for (let x = 0; x < width; x++) {
      if (ink[y * width + x] >= MIN_INK) inkCounts[rowStart + Math.floor(x / cellSize)]++;
    }
  }
  const minCount = cellSize * cellSize * MIN_CELL_COVERAGE;
  const cells = Uint8Array.from(inkCounts, (count) => (count >= minCount ? 1 : 0));
  return { cells, cellSize, columnCount, rowCount };
}

/** Clears the mark that contains a cell from the grid, and returns its box and size in cells. */
function extractMark({ cells, columnCount, rowCount }, startIndex) {
  const mark = { left: Infinity, top: Infinity, right: 0, bottom: 0, cellCount: 0 };
  const pendingIndexes = [startIndex];
  cells[startIndex] = 0;
  while (pendingIndexes.length > 0) {
    const index = pendingIndexes.pop();
    const column = index % columnCount;
    const row = (index - column) / columnCount;
    mark.left = Math.min(mark.left, column);
    mark.right = Math.max(mark.right, column + 1);
    mark.top = Math.min(mark.top, row);
    mark.bottom = Math.max(mark.bottom, row + 1);
    mark.cellCount++;

    const lastRow = Math.min(rowCount - 1, row + NEIGHBOR_DISTANCE);
    const lastColumn = Math.min(columnCount - 1, column + NEIGHBOR_DISTANCE);
    for (let y = Math.max(0, row - NEIGHBOR_DISTANCE); y <= lastRow; y++) {
      for (let x = Math.max(0, column - NEIGHBOR_DISTANCE); x <= lastColumn; x++) {
        if (!cells[y * columnCount + x]) continue;
        cells[y * columnCount + x] = 0;
        pendingIndexes.push(y * columnCount + x);
      }
    }
  }
  return mark;
}

function isEdgeShadow({ left, top, right, bottom }, { columnCount, rowCount }) {
  const zone = columnCount * EDGE_ZONE;
  const isAtSide = right <= zone || left >= columnCount - zone;
  const isAtEnd = bottom <= zone || top >= rowCount - zone;
  const touchesSide = left === 0 || right === columnCount;
  const touchesEnd = top === 0 || bottom === rowCount;
  const isLong = bottom - top >= rowCount * MIN_EDGE_LINE_LENGTH;
  const isFullWidth = left === 0 && right === columnCount;
  return (isAtSide && (touchesSide || isLong)) || (isAtEnd && touchesEnd && isFullWidth);
}

/**
 * Returns the box around everything printed on a page, with a small margin, as fractions of the
 * page. Dust and the shadows along a scan's edges are left out. Returns null for a blank page.
 *
 * @example findContentBox({ pixels, width: 600, height: 777 })
 * // { left: 0.04, top: 0.03, right: 0.96, bottom: 0.95 }
 */
export function findContentBox(greyImage) {
  const image = measureInk(greyImage);
  const grid = createCellGrid(image);
  const marks = [];
  for (let index = 0; index < grid.cells.length; index++) {
    if (!grid.cells[index]) continue;
    const mark = extractMark(grid, index);
    if (mark.cellCount >= MIN_MARK_CELL_COUNT && !isEdgeShadow(mark, grid)) marks.push(mark);
  }
  if (marks.length === 0) return null;

  const margin = image.width * MARGIN;
  const listEdges = (side) => marks.map((mark) => mark[side] * grid.cellSize);
  return {
    left: Math.max(0, (Math.min(...listEdges('left')) - margin) / image.width),
    top: Math.max(0, (Math.min(...listEdges('top')) - margin) / image.height),
    right: Math.min(1, (Math.max(...listEdges('right')) + margin) / image.width),
    bottom: Math.min(1, (Math.max(...listEdges('bottom')) + margin) / image.height),
  };
}
