/**
 * Moves through a set. `arrangeScreen.js` describes `scene` and `position`. Here a scene also has
 * `songCount`, the songs of the set, and `returnPosition`. A song at index `songCount` is a request
 * from outside the set, and its last page turns to `returnPosition`.
 */
import { getStepCount, hasPage } from './arrangeScreen';

/**
 * Returns the position at the top of a page.
 *
 * @example createPosition(2) // { songIndex: 2, pageIndex: 0, stepIndex: 0, pageTop: 0 }
 */
export function createPosition(songIndex, pageIndex = 0, stepIndex = 0) {
  return { songIndex, pageIndex, stepIndex, pageTop: 0 };
}

function createLastStepPosition(scene, songIndex, pageIndex) {
  return createPosition(songIndex, pageIndex, getStepCount(scene, songIndex, pageIndex) - 1);
}

/** Returns the `firstIndex` and `lastIndex` of the pages that share a screen with `pageIndex`. */
export function getScreenPageRange(scene, pageIndex) {
  const pagesPerScreen = scene.mode === 'twoPage' ? 2 : 1;
  const firstIndex = pageIndex - (pageIndex % pagesPerScreen);
  return { firstIndex, lastIndex: firstIndex + pagesPerScreen - 1 };
}

/**
 * Returns `position` moved inside its song, whose page and step counts change with its options.
 *
 * @example clampPosition(twoPageSongScene, createPosition(0, 7)).pageIndex // 1
 */
export function clampPosition(scene, position) {
  const { songIndex } = position;
  const pageIndex = Math.min(position.pageIndex, (scene.getPageCount(songIndex) ?? Infinity) - 1);
  const stepIndex = Math.min(position.stepIndex, getStepCount(scene, songIndex, pageIndex) - 1);
  const pageTop = scene.mode === 'scroll' ? position.pageTop : 0;
  return { songIndex, pageIndex, stepIndex, pageTop };
}

/** Returns the start of the song after `songIndex`, or null at the end of the set. */
export function getNextSongPosition(scene, songIndex) {
  if (songIndex === scene.songCount) {
    return scene.returnPosition;
  }
  return songIndex + 1 < scene.songCount ? createPosition(songIndex + 1) : null;
}

/** Returns the start of the song before `songIndex`, or null when there is none. */
export function getPreviousSongPosition(scene, songIndex) {
  return songIndex > 0 && songIndex < scene.songCount ? createPosition(songIndex - 1) : null;
}

/**
 * Returns the position after a forward turn, or null at the end of the set. In continuous scroll
 * the whole song is one screen.
 *
 * @example getNextPosition(scene, lastPageOfFirstSong) // createPosition(1)
 */
export function getNextPosition(scene, { songIndex, pageIndex, stepIndex }) {
  if (stepIndex + 1 < getStepCount(scene, songIndex, pageIndex)) {
    return createPosition(songIndex, pageIndex, stepIndex + 1);
  }
  const nextPageIndex = getScreenPageRange(scene, pageIndex).lastIndex + 1;
  return scene.mode !== 'scroll' && hasPage(scene, songIndex, nextPageIndex)
    ? createPosition(songIndex, nextPageIndex)
    : getNextSongPosition(scene, songIndex);
}

/**
 * Returns the position after a backward turn, or null at the start of the set. The first page
 * turns to the last page of the song before, or to its first while its page count is unknown.
 *
 * @example getPreviousPosition(scene, createPosition(0, 1)) // createPosition(0, 0)
 */
export function getPreviousPosition(scene, { songIndex, pageIndex, stepIndex }) {
  if (stepIndex > 0) {
    return createPosition(songIndex, pageIndex, stepIndex - 1);
  }
  const turnBackTo = (targetSongIndex, targetPageIndex) =>
    createLastStepPosition(
      scene,
      targetSongIndex,
      getScreenPageRange(scene, targetPageIndex).firstIndex,
    );
  const previousPageIndex = getScreenPageRange(scene, pageIndex).firstIndex - 1;
  if (scene.mode !== 'scroll' && previousPageIndex >= 0) {
    return turnBackTo(songIndex, previousPageIndex);
  }
  if (!getPreviousSongPosition(scene, songIndex)) {
    return null;
  }
  return turnBackTo(songIndex - 1, (scene.getPageCount(songIndex - 1) ?? 1) - 1);
}
