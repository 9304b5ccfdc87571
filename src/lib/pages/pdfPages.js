import { PAGE_WIDTH } from '../../constants/pageColors';

/**
 * Returns whether the pages of `score` come from a stored PDF and not from a layout.
 *
 * @example hasPdfPages({ type: 'image' }) // true
 */
export function hasPdfPages(score) {
  return score.type === 'pdf' || score.type === 'image';
}

/**
 * Returns one page of the file of `score`, with its crop box.
 *
 * @example createPdfPage(score, 0) // { kind: 'pdf', width: 1000, height: 1414, filePageIndex: 0, ... }
 */
export function createPdfPage(score, filePageIndex) {
  const pageSize = score.pageSizes[filePageIndex];
  if (!pageSize) {
    throw new RangeError(
      `filePageIndex must be below ${score.pageSizes.length}, received ${filePageIndex}`,
    );
  }
  return {
    kind: 'pdf',
    width: PAGE_WIDTH,
    height: (PAGE_WIDTH * pageSize.height) / pageSize.width,
    relativePath: score.relativePath,
    filePageIndex,
    pageSizes: score.pageSizes,
    cropBox: score.cropBoxes?.[filePageIndex] ?? null,
  };
}

/**
 * Returns the file's page indexes in playing order.
 *
 * @example listFilePageIndexes({ firstPageIndex: 10, pageOrder: [0, 1, 0] }) // [10, 11, 10]
 */
export function listFilePageIndexes({ firstPageIndex = 0, pageCount, pageOrder }) {
  const pageIndexes = pageOrder ?? Array.from({ length: pageCount }, (_, pageIndex) => pageIndex);
  return pageIndexes.map((pageIndex) => firstPageIndex + pageIndex);
}
