/**
 * A cursor is the viewer's whole place in a set: `{ position, scrollOffset, moveCount, request }`.
 *
 * `scrollOffset` is how far below the top of its page a move lands, and Infinity for the bottom.
 * `moveCount` grows with each move, which resets the zoom. `request` is null, or `{ entry,
 * returnPosition, returnScrollOffset }` while a song from outside the set is shown.
 */
import { createPosition } from './positions';

/**
 * Returns the cursor at the top of a page.
 *
 * @example createCursor(2, 1).position // createPosition(2, 1)
 */
export function createCursor(songIndex, pageIndex) {
  const position = createPosition(songIndex, pageIndex);
  return { position, scrollOffset: 0, moveCount: 0, request: null };
}

/**
 * Returns `cursor` at `position`, or unchanged when that is null. Leaving a requested song ends the
 * request, and its return position gets its scroll offset back.
 *
 * @example moveCursor(cursor, createPosition(1)).moveCount // cursor.moveCount + 1
 */
export function moveCursor(cursor, position, scrollOffset = 0) {
  if (!position) {
    return cursor;
  }
  const { request } = cursor;
  return {
    position,
    scrollOffset: position === request?.returnPosition ? request.returnScrollOffset : scrollOffset,
    moveCount: cursor.moveCount + 1,
    request: position.songIndex === cursor.position.songIndex ? request : null,
  };
}

/**
 * Returns the cursor at the start of a requested song, which follows the set's `songCount` songs.
 * A request made during another one returns to the same place.
 *
 * @example startRequest(cursor, entry, { songCount: 12, scrollOffset: 0 }).position.songIndex // 12
 */
export function startRequest(cursor, entry, { songCount, scrollOffset }) {
  const returnPoint = cursor.request ?? {
    returnPosition: { ...cursor.position, pageTop: 0 },
    returnScrollOffset: scrollOffset,
  };
  return {
    position: createPosition(songCount),
    scrollOffset: 0,
    moveCount: cursor.moveCount + 1,
    request: { ...returnPoint, entry: { ...entry, key: `request:${entry.key}` } },
  };
}

/**
 * Returns `cursor` for a set that now has `songCount` songs, since the viewer can add a song to the
 * end of the set and undo that. It is the same object when it still fits.
 *
 * @example fitCursor(createCursor(5, 0), 5).position.songIndex // 4
 */
export function fitCursor(cursor, songCount) {
  const { position, request } = cursor;
  const lastPosition = createPosition(songCount - 1);
  if (!request) {
    return position.songIndex < songCount ? cursor : moveCursor(cursor, lastPosition);
  }
  if (position.songIndex === songCount) {
    return cursor;
  }
  const { returnPosition } = request;
  return {
    ...cursor,
    position: { ...position, songIndex: songCount },
    request: {
      ...request,
      returnPosition: returnPosition.songIndex < songCount ? returnPosition : lastPosition,
    },
  };
}

/**
 * Returns the indexes of the songs that one or two turns can reach, whose content must be loaded.
 *
 * @example listNearSongIndexes(createCursor(4)) // [4, 5, 3, 6]
 */
export function listNearSongIndexes({ position: { songIndex }, request }) {
  const returnIndex = request?.returnPosition.songIndex;
  return request
    ? [songIndex, returnIndex, returnIndex + 1]
    : [songIndex, songIndex + 1, songIndex - 1, songIndex + 2];
}
