import { useQuery } from '@tanstack/react-query';

import { findSplitLines } from '../../../lib/pages/findSystemGaps';
import { mapSourceToComposed } from '../../../lib/pages/pagePositions';
import { listGeneratedSplitLines } from '../../../lib/pages/splitLines';

async function findPdfSplitLines(page, capturePixels) {
  const image = await capturePixels(page);
  // Rejecting keeps a failed capture out of the cache, so the next insertion tries again.
  if (!image) throw new Error(`capturePixels returned null for page ${page.filePageIndex}`);
  return findSplitLines(image).map((fraction) => fraction * page.height);
}

/**
 * Returns the composed y of each line where a page splits cleanly. A PDF page is captured and
 * analysed first: `lines` is empty while `isLoading`, and `loadLines()` waits for the result. It
 * stays empty when the page cannot be captured.
 */
export function useSplitLines({ page, segments }, capturePixels) {
  const isPdf = page.kind === 'pdf';
  const query = useQuery({
    queryKey: ['splitLines', page.relativePath, page.filePageIndex],
    queryFn: () => findPdfSplitLines(page, capturePixels),
    enabled: isPdf,
    // The file never changes, so database transactions do not invalidate this.
    staleTime: 'static',
  });

  const mapLines = (sourceLines = []) =>
    sourceLines.flatMap((y) => mapSourceToComposed(segments, { x: 0, y })?.y ?? []);
  const lines = mapLines(isPdf ? query.data : listGeneratedSplitLines(page));

  async function loadLines() {
    if (!query.isLoading) return lines;
    const { data } = await query.refetch({ cancelRefetch: false });
    return mapLines(data);
  }

  return { lines, isLoading: query.isLoading, loadLines };
}
