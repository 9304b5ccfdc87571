import { useEffect, useEffectEvent } from 'react';

import { findBlankBands } from '../../lib/pages/findBlankBands';

// Decoding a capture blocks the JavaScript thread in proportion to its area, so this one is small.
const CAPTURE_PIXEL_WIDTH = 150;
// Rapid turns pass a page in less time, and so cause no capture.
const CAPTURE_DELAY_MS = 1000;

function findPageWithoutGaps({ scene, plan }) {
  if (scene.mode !== 'half' || plan.dividerY !== null) return null;
  const page = plan.slices.find((slice) => slice.isVisible)?.composedPage?.page;
  return page?.kind === 'pdf' && !scene.getSystemGaps(page) ? page : null;
}

/**
 * Finds where a half-page turn can divide a PDF page, while that page is shown whole. A result that
 * arrives after the turn is dropped, so that the divider never moves under the player's eyes.
 */
export function useHalfTurnGaps(performance, capturePixels) {
  const page = findPageWithoutGaps(performance);

  const findGaps = useEffectEvent(async (signal) => {
    const image = await capturePixels(page, CAPTURE_PIXEL_WIDTH);
    if (!image || signal.aborted) return;
    const gaps = findBlankBands(image).map((fraction) => fraction * page.height);
    performance.setPdfGaps(page, gaps);
  });

  useEffect(() => {
    if (!page) return undefined;
    const abortController = new AbortController();
    const timeoutId = setTimeout(() => findGaps(abortController.signal), CAPTURE_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      abortController.abort();
    };
  }, [page]);
}
