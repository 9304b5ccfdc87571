import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';

const CAPTURE_PIXEL_WIDTH = 600;

/**
 * Requests `tiles` (`lib/viewer/pdfTiles.js`), the most urgent first, and returns the props of
 * `PdfTileLayer`, with `findView(tile)` and `capturePixels(page, pixelWidth)`. That resolves to the
 * grey image of a requested page once its view has settled, or to null when it cannot be captured.
 */
export function usePdfViews(scheduler, tiles) {
  const { pdf } = useAdapters();
  const views = useSyncExternalStore(scheduler.subscribe, scheduler.getViews);
  const [wrappersByViewId] = useState(() => new Map());

  useEffect(() => scheduler.setRequests(tiles), [scheduler, tiles]);

  const capturePixels = useCallback(
    async ({ relativePath, filePageIndex, width, height }, pixelWidth = CAPTURE_PIXEL_WIDTH) => {
      const view = await scheduler.waitForSettledView(
        ({ page }) => page.relativePath === relativePath && page.filePageIndex === filePageIndex,
      );
      if (!view) return null;
      try {
        return await pdf.capturePixels(wrappersByViewId.get(view.id), {
          width: pixelWidth,
          height: Math.round((pixelWidth * height) / width),
        });
      } catch (error) {
        // Every caller has a manual fallback.
        console.warn(`filePageIndex ${filePageIndex} was not captured: ${error.message ?? error}`);
        return null;
      }
    },
    [pdf, scheduler, wrappersByViewId],
  );

  const registerWrapper = useCallback(
    (viewId, wrapper) => {
      wrappersByViewId.set(viewId, wrapper);
      return () => wrappersByViewId.delete(viewId);
    },
    [wrappersByViewId],
  );

  return {
    layerProps: { scheduler, tiles, views, registerWrapper },
    findView: (tile) => views.find((view) => view.key === tile.key),
    capturePixels,
  };
}
