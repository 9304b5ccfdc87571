import { useEffectEvent, useLayoutEffect, useRef } from 'react';

import { layoutChart } from '../../lib/charts/layoutChart';

function findPageIndex({ score, viewOptions }, anchorIndex) {
  const { pages } = layoutChart(score, viewOptions);
  return pages.findIndex(({ anchors }) => anchors.some(({ index }) => index === anchorIndex));
}

/**
 * Keeps the first bar or lyric line of the shown page on screen when a rotation or a new text size
 * moves the page breaks of a chart. `scene` has the old pages until their replacements are ready.
 */
export function useChartReflow({ song, scene, position }, goToPage) {
  const songKeyRef = useRef(song.key);
  const { pageHeight, textScale } = song.viewOptions ?? {};

  const followFirstAnchor = useEffectEvent(() => {
    const firstAnchor = scene.getPage(position.songIndex, position.pageIndex).page?.anchors?.[0];
    if (song.score?.type !== 'chart' || position.pageIndex === 0 || !firstAnchor) return;
    const pageIndex = findPageIndex(song, firstAnchor.index);
    if (pageIndex >= 0 && pageIndex !== position.pageIndex) goToPage(pageIndex);
  });

  useLayoutEffect(() => {
    if (songKeyRef.current === song.key) followFirstAnchor();
    songKeyRef.current = song.key;
  }, [song.key, pageHeight, textScale]);
}
