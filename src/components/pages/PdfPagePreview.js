import { useImperativeHandle, useMemo } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { PAGE_COLORS } from '../../constants/pageColors';
import { SPACE } from '../../constants/theme';
import { usePdfScheduler } from '../../hooks/usePdfScheduler';
import { usePdfViews } from '../../hooks/usePdfViews';
import { isPainted } from '../../lib/viewer/createPdfViewScheduler';
import { createWholePageTile } from '../../lib/viewer/pdfTiles';
import { LoadingPlaceholder } from '../feedback/LoadingPlaceholder';
import { ThemedText } from '../theme/ThemedText';
import { PDF_PAPER_COLOR, PdfTileLayer } from './PdfTileLayer';

/**
 * Shows one whole PDF page (`createPdfPage`) at `width` points. Keep it mounted and change `page`:
 * an unmount or a list that recycles it would close a native view that is still drawing. `ref`
 * gets `capturePixels(page)` and `runWhenSettled(action)`, for an action that unmounts it.
 */
export function PdfPagePreview({ page, width, isInverted = false, ref }) {
  const { scheduler, runWhenSettled } = usePdfScheduler();
  const tiles = useMemo(() => [createWholePageTile(page, width, PixelRatio.get())], [page, width]);
  const { layerProps, findView, capturePixels } = usePdfViews(scheduler, tiles);
  const view = findView(tiles[0]);
  const pageColors = PAGE_COLORS[isInverted ? 'night' : 'day'];

  useImperativeHandle(ref, () => ({ capturePixels, runWhenSettled }));

  return (
    <View
      collapsable={false}
      role="img"
      aria-label={`Page ${page.filePageIndex + 1}`}
      style={[styles.page, { width, height: tiles[0].clip.height }]}
    >
      <PdfTileLayer {...layerProps} isInverted={isInverted} />
      {view?.status === 'failed' ? (
        <ThemedText variant="detail" style={[styles.failure, { color: pageColors.muted }]}>
          This page could not be drawn.
        </ThemedText>
      ) : (
        !isPainted(view) && <LoadingPlaceholder label="Loading page" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { justifyContent: 'center', backgroundColor: PDF_PAPER_COLOR, overflow: 'hidden' },
  failure: { padding: SPACE.sm, textAlign: 'center' },
});
