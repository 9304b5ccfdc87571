import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import { useDatabase } from '../../contexts/StorageContext';
import { BLANK_PAGE, requiresFitWidth, resolveViewMode } from '../../lib/viewer/arrangeScreen';
import { createPageStore, getPageKey } from '../../lib/viewer/createPageStore';
import { planPages } from '../../lib/viewer/planPages';
import { clampPosition } from '../../lib/viewer/positions';
import { createCachedPageSource } from '../../services/viewer/cachedPageSource';

const getFilePageKey = ({ relativePath, filePageIndex }) => `${relativePath}:${filePageIndex}`;

function getPageCount(song, pageCounts) {
  if (song.status === 'ready') return pageCounts.get(song.key) ?? null;
  // A song that is still loading has an unknown count, so a quick turn cannot skip it.
  return song.status === 'loading' ? null : 1;
}

/**
 * Keeps the pages around `cursor` laid out. Returns the `scene`, the `position` inside it and the
 * `plan` (`planPages`). Each slice of the plan also has its `key`, its `song`, and once it is
 * loaded its `composedPage` or `error`.
 */
export function usePagePlan({ songs, songCount, cursor, viewport, settings }) {
  const database = useDatabase();
  const [store] = useState(() =>
    createPageStore((score, viewOptions) => createCachedPageSource(database, score, viewOptions)),
  );
  const { entries, pageCounts } = useSyncExternalStore(store.subscribe, store.getSnapshot);
  const [pdfGapsByPageKey, setPdfGapsByPageKey] = useState({});
  const mode = resolveViewMode(settings.viewMode, viewport);
  const fit = requiresFitWidth(viewport) ? 'width' : settings.pageFit;

  const result = useMemo(() => {
    const getEntry = (song, pageIndex) =>
      song.status === 'ready' ? entries.get(getPageKey(song, pageIndex)) : undefined;
    const scene = {
      mode,
      fit,
      viewport,
      songCount,
      returnPosition: cursor.request?.returnPosition,
      getPage: (songIndex, pageIndex) =>
        getEntry(songs[songIndex], pageIndex)?.composedPage ?? BLANK_PAGE,
      getPageCount: (songIndex) => getPageCount(songs[songIndex], pageCounts),
      getSystemGaps: (page) => page.systemGaps ?? pdfGapsByPageKey[getFilePageKey(page)],
    };
    const position = clampPosition(scene, cursor.position);
    const plan = planPages(scene, position);
    const slices = plan.slices
      .filter((slice) => songs[slice.songIndex].status === 'ready')
      .map((slice) => {
        const song = songs[slice.songIndex];
        const { composedPage, error } = getEntry(song, slice.pageIndex) ?? {};
        return { ...slice, key: getPageKey(song, slice.pageIndex), song, composedPage, error };
      });
    return { scene, position, plan: { ...plan, slices } };
  }, [cursor, entries, fit, mode, pageCounts, pdfGapsByPageKey, songCount, songs, viewport]);

  useEffect(() => store.setRequests(result.plan.slices), [store, result]);
  useEffect(() => () => store.setRequests([]), [store]);

  function setPdfGaps(page, gaps) {
    setPdfGapsByPageKey((previous) => ({ ...previous, [getFilePageKey(page)]: gaps }));
  }

  return { ...result, setPdfGaps, retryFailedPages: store.retryFailedPages };
}
