import { useMemo, useState } from 'react';

import { useSettings } from '../../contexts/SettingsContext';
import { useValueAfterPaint } from '../../hooks/useValueAfterPaint';
import {
  createCursor,
  fitCursor,
  listNearSongIndexes,
  moveCursor,
  startRequest,
} from '../../lib/viewer/cursor';
import {
  clampPosition,
  createPosition,
  getNextPosition,
  getNextSongPosition,
  getPreviousPosition,
  getPreviousSongPosition,
  getScreenPageRange,
} from '../../lib/viewer/positions';
import { createScoreEntry, getChartPageHeight } from '../../lib/viewer/songs';
import { getTurnScrollY } from '../../lib/viewer/viewTransform';
import { useChartReflow } from './useChartReflow';
import { usePagePlan } from './usePagePlan';
import { useSongs } from './useSongs';
import { useViewTransform } from './useViewTransform';

/**
 * Plays `setEntries` from `startIndex` and `startPageIndex`. Returns the current `song`, its pages
 * (`usePagePlan`), the zoom (`useViewTransform`), and in `moves` every way to go elsewhere.
 */
export function usePerformance({ setEntries, startIndex, startPageIndex, viewport, bottomInset }) {
  const { settings } = useSettings();
  const [storedCursor, setCursor] = useState(() => createCursor(startIndex, startPageIndex));
  const songCount = setEntries.length;
  const cursor = fitCursor(storedCursor, songCount);
  if (cursor !== storedCursor) setCursor(cursor);
  const requestEntry = cursor.request?.entry;
  const entries = useMemo(
    () => (requestEntry ? [...setEntries, requestEntry] : setEntries),
    [setEntries, requestEntry],
  );

  // The songs beyond a turn start to load only after the turn is on screen.
  const deferredCursor = useValueAfterPaint(cursor);
  const loadedIndexes = [cursor.position.songIndex, ...listNearSongIndexes(deferredCursor)];
  const { songs, ...songActions } = useSongs(entries, loadedIndexes, getChartPageHeight(viewport));

  const pages = usePagePlan({ songs, songCount, cursor, viewport, settings });
  const { scene, position, plan } = pages;
  const transform = useViewTransform({ scene, plan, position, cursor, bottomInset });

  // An updater counts two presses that arrive before the next render as two.
  function move(getTarget, scrollOffset) {
    setCursor((current) =>
      moveCursor(current, getTarget(clampPosition(scene, current.position)), scrollOffset),
    );
  }

  function goToPage(pageIndex) {
    move((from) => createPosition(from.songIndex, pageIndex));
  }

  function turnPage(direction) {
    const scrollY = getTurnScrollY(transform.values.read(), direction, plan.bounds, viewport);
    if (scrollY !== null) transform.values.y.set(scrollY);
    else if (direction > 0) move((from) => getNextPosition(scene, from));
    else move((from) => getPreviousPosition(scene, from), Infinity);
  }

  function requestScore(score) {
    const { zoom, y } = transform.values.read();
    const scrollOffset = -y / zoom - position.pageTop;
    setCursor(startRequest(cursor, createScoreEntry(score), { songCount, scrollOffset }));
  }

  function followScroll({ pageIndex, y }) {
    // A report that crosses with a jump belongs to the pages from before it.
    setCursor((current) =>
      current.moveCount === cursor.moveCount
        ? { ...current, scrollOffset: 0, position: { ...position, pageIndex, pageTop: y } }
        : current,
    );
  }

  const { songIndex } = position;
  const song = songs[songIndex];
  useChartReflow({ song, scene, position }, goToPage);

  const pageCount = scene.getPageCount(songIndex);
  const { firstIndex, lastIndex } = getScreenPageRange(scene, position.pageIndex);
  const getSong = (target) => target && songs[target.songIndex];
  return {
    ...pages,
    ...songActions,
    transform,
    songs,
    songCount,
    song,
    pageRange: {
      firstIndex,
      lastIndex: Math.min(lastIndex, (pageCount ?? Infinity) - 1),
      pageCount,
    },
    previousSong: getSong(getPreviousSongPosition(scene, songIndex)),
    nextSong: getSong(getNextSongPosition(scene, songIndex)),
    isRequest: cursor.request !== null,
    positionInSet: cursor.request?.returnPosition ?? position,
    moves: {
      turnPage,
      requestScore,
      followScroll,
      goToPage,
      goToSong: (index) => move(() => createPosition(index)),
      goToNextSong: () => move((from) => getNextSongPosition(scene, from.songIndex)),
      goToPreviousSong: () => move((from) => getPreviousSongPosition(scene, from.songIndex)),
    },
  };
}
