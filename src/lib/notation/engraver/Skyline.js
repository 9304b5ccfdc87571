import { STAFF_HEIGHT, UP } from './metrics';

const BIN_WIDTH = 4;

/**
 * The highest and lowest ink along one staff, never less than the staff itself. Markings are placed
 * outside it and then added to it, which keeps them from colliding.
 */
export class Skyline {
  constructor(width) {
    this.lastBinIndex = Math.ceil(width / BIN_WIDTH);
    this.tops = new Float32Array(this.lastBinIndex + 1);
    this.bottoms = new Float32Array(this.lastBinIndex + 1).fill(STAFF_HEIGHT);
  }

  getBinIndex(x) {
    return Math.max(0, Math.min(this.lastBinIndex, Math.floor(x / BIN_WIDTH)));
  }

  addBox(left, top, right, bottom) {
    if (top >= 0 && bottom <= STAFF_HEIGHT) return;
    const { tops, bottoms } = this;
    const lastIndex = this.getBinIndex(right);
    for (let index = this.getBinIndex(left); index <= lastIndex; index += 1) {
      if (top < tops[index]) tops[index] = top;
      if (bottom > bottoms[index]) bottoms[index] = bottom;
    }
  }

  /** Adds a straight line in short pieces, so that a slope does not claim its bounding box. */
  addLine(startX, startY, endX, endY, thickness) {
    const pieceCount = Math.max(1, Math.ceil(Math.abs(endY - startY) / BIN_WIDTH));
    const stepX = (endX - startX) / pieceCount;
    const stepY = (endY - startY) / pieceCount;
    for (let index = 0; index < pieceCount; index += 1) {
      const x = startX + index * stepX + Math.min(0, stepX);
      const y = startY + index * stepY + Math.min(0, stepY);
      this.addBox(x, y - thickness / 2, x + Math.abs(stepX), y + Math.abs(stepY) + thickness / 2);
    }
  }

  /** Returns the y of the outermost ink on `side`, between `left` and `right`. */
  getEdge(side, left = 0, right = Infinity) {
    const edges = side === UP ? this.tops : this.bottoms;
    const lastIndex = this.getBinIndex(right);
    let edge = edges[lastIndex];
    for (let index = this.getBinIndex(left); index < lastIndex; index += 1) {
      if (edges[index] * side < edge * side) edge = edges[index];
    }
    return edge;
  }

  /** Returns the distance between top lines at which this staff's ink touches the lower one's. */
  getTouchingDistance(lowerSkyline) {
    const { bottoms, lastBinIndex } = this;
    const { tops } = lowerSkyline;
    let distance = 0;
    for (let index = 1; index < lastBinIndex; index += 1) {
      const top = Math.min(tops[index - 1], tops[index], tops[index + 1]);
      if (bottoms[index] - top > distance) distance = bottoms[index] - top;
    }
    return distance;
  }
}
