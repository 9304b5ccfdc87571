import { useMemo } from 'react';
import { PixelRatio } from 'react-native';

import { usePdfViews } from '../../hooks/usePdfViews';
import { useValueAfterPaint } from '../../hooks/useValueAfterPaint';
import { isPainted } from '../../lib/viewer/createPdfViewScheduler';
import { listPdfTiles } from '../../lib/viewer/pdfTiles';

function listSliceTiles(slice, zoom) {
  const { key: pageKey, composedPage } = slice;
  return composedPage?.page.kind === 'pdf'
    ? listPdfTiles(slice, composedPage, { pageKey, pixelRatio: PixelRatio.get() * zoom })
    : [];
}

// A zoomed page gets sharper views, which show over its ordinary ones once they are painted.
function listTiles(slices, rasterZoom) {
  const tiles = slices.flatMap((slice) => listSliceTiles(slice, 1));
  const sharpTiles = slices
    .flatMap((slice) => listSliceTiles(slice, rasterZoom))
    .filter((sharpTile) => sharpTile.isVisible && !tiles.some(({ key }) => key === sharpTile.key));
  return [
    ...tiles.filter((tile) => tile.isVisible),
    ...sharpTiles,
    ...tiles.filter((tile) => !tile.isVisible),
  ];
}

/**
 * Returns the `slices` to render in a constant order, each with `isCovered` and `hasPdfFailed`,
 * and the PDF views of those slices (`usePdfViews`).
 *
 * The hidden slices follow the plan one frame late. So the commit of a turn only swaps opacities,
 * and the pages around the new position mount and unmount after it is on screen.
 */
export function useRenderedPages(scheduler, plannedSlices, rasterZoom) {
  const deferredSlices = useValueAfterPaint(plannedSlices);

  const slices = useMemo(() => {
    const visibleSlices = plannedSlices.filter((slice) => slice.isVisible);
    const hiddenSlices = deferredSlices
      .filter((slice) => slice.composedPage && !visibleSlices.some(({ key }) => key === slice.key))
      .map((slice) => ({ ...slice, isVisible: false }));
    return [...visibleSlices, ...hiddenSlices];
  }, [plannedSlices, deferredSlices]);

  const tiles = useMemo(() => listTiles(slices, rasterZoom), [slices, rasterZoom]);
  const { findView, ...pdfViews } = usePdfViews(scheduler, tiles);

  const renderedSlices = slices
    .map((slice) => {
      const views = listSliceTiles(slice, 1)
        .filter((tile) => tile.isVisible || !slice.isVisible)
        .map(findView);
      const hasPdfFailed = views.some((view) => view?.status === 'failed');
      return { ...slice, isCovered: !views.every(isPainted), hasPdfFailed };
    })
    .sort((first, second) => (first.key < second.key ? -1 : 1));

  return { slices: renderedSlices, ...pdfViews };
}
