import { createSegments } from '../src/lib/pages/pagePositions';

/** Returns a composed PDF page with an insertion for each `{ y, height }` of `insertions`. */
export function createComposedPage({
  height = 1300,
  cropBox = null,
  insertions = [],
  systemGaps,
} = {}) {
  const page = { kind: 'pdf', width: 1000, height, cropBox, systemGaps, filePageIndex: 0 };
  const splits = insertions.map((insertion, createdAt) => ({
    y: insertion.y,
    insertion: { height: insertion.height, createdAt },
  }));
  const segments = createSegments(page, splits);
  const lastSegment = segments.at(-1);
  return { page, width: 1000, height: lastSegment.top + lastSegment.height, segments };
}

/** Returns a scene of one song for each of `pageCounts`, in which every page is `page`. */
export function createScene({ pageCounts = [3], page = createComposedPage(), ...options } = {}) {
  return {
    mode: 'page',
    fit: 'page',
    viewport: { width: 1000, height: 1300 },
    songCount: pageCounts.length,
    returnPosition: null,
    getPage: () => page,
    getPageCount: (songIndex) => pageCounts[songIndex],
    getSystemGaps: ({ systemGaps }) => systemGaps,
    ...options,
  };
}
