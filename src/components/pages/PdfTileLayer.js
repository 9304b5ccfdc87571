import { memo, useCallback } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useAdapters } from '../../contexts/AdaptersContext';
import { isPainted } from '../../lib/viewer/createPdfViewScheduler';

/** The colour of PDF paper, which night mode inverts to black. */
export const PDF_PAPER_COLOR = '#FFFFFF';

/** Hides native PDF views. iOS may not paint one at an opacity of 0. */
export const HIDDEN_OPACITY = 0.01;

// Every wrapper of a PDF view sets `collapsable={false}`. Otherwise a style change can flatten it,
// which reparents the native view and closes its document.
function PdfTileView({ view, placement, scheduler, registerWrapper }) {
  const { PageView } = useAdapters().pdf;
  const { id, key, request } = view;
  const { clip, pageFrame, isVisible } = placement;

  const reportLoad = useCallback(() => scheduler.reportLoad(key), [scheduler, key]);
  const reportError = useCallback(() => scheduler.reportError(key), [scheduler, key]);
  const setWrapper = useCallback((node) => registerWrapper(id, node), [registerWrapper, id]);

  // The native view keeps the whole-pixel size that it mounted with, and a transform positions it.
  const { page, pixelWidth } = request;
  const width = pixelWidth / PixelRatio.get();
  const height = Math.round((pixelWidth * page.height) / page.width) / PixelRatio.get();
  const transform = [
    { translateX: pageFrame.x },
    { translateY: pageFrame.y },
    { scale: pageFrame.width / width },
  ];
  const isShown = isVisible && isPainted(view);
  const opacity = isShown ? 1 : HIDDEN_OPACITY;
  const clipStyle = { left: clip.x, top: clip.y, width: clip.width, height: clip.height, opacity };

  return (
    <View collapsable={false} testID="pdf-tile" style={[styles.clip, clipStyle]}>
      <View collapsable={false} style={[styles.frame, { width, height, transform }]}>
        <View collapsable={false} ref={setWrapper} style={styles.page}>
          <PageView page={page} onLoad={reportLoad} onError={reportError} />
        </View>
      </View>
      {/* Without this cover the notes of a hidden page would show faintly through the shown one. */}
      <View collapsable={false} style={[styles.cover, { opacity: isShown ? 0 : 1 }]} />
    </View>
  );
}

// A turn moves only two of the tiles, and a change of status concerns only one.
const PdfTile = memo(
  PdfTileView,
  (previous, next) =>
    previous.view === next.view &&
    JSON.stringify(previous.placement) === JSON.stringify(next.placement),
);

// A view that is no longer requested stays hidden where it mounted, until it has settled.
function getPlacement({ key, request }, tiles) {
  const tile = tiles.find((candidate) => candidate.key === key);
  const { clip, pageFrame } = tile ?? request;
  return { clip, pageFrame, isVisible: tile?.isVisible ?? false };
}

/**
 * Draws the scheduler's PDF views, in mount order, from the `layerProps` of `usePdfViews`.
 * `contentStyle` may be an animated transform. The layer takes no touches.
 */
export function PdfTileLayer({ views, tiles, isInverted = false, contentStyle, ...tileProps }) {
  // iOS ignores the invert filter, and Android has blend modes only from version 10.
  const usesFilter = Platform.OS === 'android';
  return (
    <View
      collapsable={false}
      aria-hidden
      style={[
        styles.layer,
        isInverted && styles.paper,
        isInverted && usesFilter && styles.inverted,
      ]}
    >
      <Animated.View collapsable={false} style={[styles.content, contentStyle]}>
        {views.map((view) => (
          <PdfTile key={view.id} view={view} placement={getPlacement(view, tiles)} {...tileProps} />
        ))}
      </Animated.View>
      {isInverted && !usesFilter && <View style={[styles.paper, styles.invertingSheet]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, isolation: 'isolate', pointerEvents: 'none' },
  paper: { backgroundColor: PDF_PAPER_COLOR },
  inverted: { filter: [{ invert: 1 }] },
  invertingSheet: { position: 'absolute', inset: 0, mixBlendMode: 'difference' },
  content: { flex: 1, transformOrigin: 'left top' },
  clip: { position: 'absolute', overflow: 'hidden' },
  frame: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
  page: { flex: 1 },
  cover: { position: 'absolute', inset: 0, backgroundColor: PDF_PAPER_COLOR },
});
