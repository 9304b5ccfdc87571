import { arrangeScreen } from './arrangeScreen';
import {
  getNextPosition,
  getNextSongPosition,
  getPreviousPosition,
  getPreviousSongPosition,
} from './positions';

function listNeighbourPositions(scene, position) {
  const nextPosition = getNextPosition(scene, position);
  return [
    nextPosition,
    // A page may take several screens, so the page after it can be two or more turns away.
    nextPosition && getNextPosition(scene, nextPosition),
    getNextSongPosition(scene, position.songIndex),
    getPreviousPosition(scene, position),
    getPreviousSongPosition(scene, position.songIndex),
  ].filter(Boolean);
}

/**
 * Returns the screen at `position`, and in `slices` every page to keep rendered, the most urgent
 * first: the visible pages, then the hidden ones that a turn or a song button leads to.
 *
 * @example planPages(scene, createPosition(0)).slices.map((slice) => slice.isVisible) // [true, false]
 */
export function planPages(scene, position) {
  const screen = arrangeScreen(scene, position);
  const slices = screen.slices.map((slice) => ({ ...slice, isVisible: true }));
  const isPlanned = ({ songIndex, pageIndex }) =>
    slices.some((slice) => slice.songIndex === songIndex && slice.pageIndex === pageIndex);

  for (const neighbourPosition of listNeighbourPositions(scene, position)) {
    const neighbourSlices = arrangeScreen(scene, neighbourPosition).slices.filter(
      (slice) => slice.y >= neighbourPosition.pageTop,
    );
    for (const slice of neighbourSlices) {
      if (!isPlanned(slice) && slice.y < neighbourPosition.pageTop + scene.viewport.height) {
        slices.push({ ...slice, isVisible: false });
      }
    }
  }
  return { ...screen, slices };
}
