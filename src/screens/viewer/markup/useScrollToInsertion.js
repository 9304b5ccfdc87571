import { useEffect } from 'react';

import { SIZE } from '../../../constants/theme';

/** In annotate mode the page can scroll this many points further up, clear of the toolbar. */
export const TOOLBAR_CLEARANCE = 180;

// Room for the handles that are centred on an insertion's top edge.
const TOP_MARGIN = SIZE.touchTarget / 2;

/** Returns the `top` and `bottom` of an insertion on the arranged screen, before zoom, or null. */
function findInsertionEdges(slices, insertion) {
  for (const { isVisible, composedPage, y, top, scale } of slices) {
    const segment = composedPage?.segments.find((other) => other.insertion?.id === insertion.id);
    if (isVisible && segment) {
      const segmentY = y + (segment.top - top) * scale;
      return { top: segmentY, bottom: segmentY + segment.height * scale };
    }
  }
  return null;
}

/** Scrolls the selected `insertion` out from behind the toolbar, as far as its top stays in view. */
export function useScrollToInsertion({ plan, scene, transform }, insertion) {
  const { top, bottom } = (insertion && findInsertionEdges(plan.slices, insertion)) ?? {};
  const toolbarTop = scene.viewport.height - TOOLBAR_CLEARANCE;
  const { values } = transform;

  useEffect(() => {
    if (top === undefined) return;
    const { zoom, y } = values.read();
    const coveredHeight = bottom * zoom + y - toolbarTop;
    const roomAbove = top * zoom + y - TOP_MARGIN;
    const distance = Math.min(coveredHeight, roomAbove);
    if (distance > 0) values.y.set(y - distance);
  }, [top, bottom, toolbarTop, values]);
}
