import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { PDF_PAPER_COLOR, PdfTileLayer } from '../../components/pages/PdfTileLayer';
import { PAGE_COLORS } from '../../constants/pageColors';
import { useColors } from '../../contexts/ThemeContext';
import { hasPdfPages } from '../../lib/pages/pdfPages';
import { getRasterZoom } from '../../lib/viewer/viewTransform';
import { PageFailures } from './PageFailures';
import { getSliceFrame, PageSlice } from './PageSlice';
import { useHalfTurnGaps } from './useHalfTurnGaps';
import { useRenderedPages } from './useRenderedPages';

const DIVIDER_HEIGHT = 3;

function useTransformStyle({ zoom, x, y }) {
  return useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: zoom.get() }],
  }));
}

function HalfPageDivider({ slice, top }) {
  const { accentBackground } = useColors();
  const { left, width } = getSliceFrame(slice);
  return (
    <View
      testID="half-page-divider"
      style={[styles.divider, { left, top, width, backgroundColor: accentBackground }]}
    />
  );
}

/** Returns the colour around the pages. Generated music has no sheet, so its paper fills the screen. */
export function getBackdropColor(song, isNightMode) {
  if (song.status !== 'ready' || hasPdfPages(song.score)) return 'transparent';
  return (isNightMode ? PAGE_COLORS.night : PAGE_COLORS.day).background;
}

/**
 * The page area, in three layers with one transform: the native PDF views, everything drawn over
 * them, and the messages of failed pages. `renderOverlay(slice, capturePixels)` adds to each shown
 * page. Buttons lie outside the gesture's view, so pressing one never turns a page.
 */
export function Stage({ performance, scheduler, gesture, isNightMode, renderOverlay, onTurn }) {
  const { song, plan, transform, retryFailedPages } = performance;
  const colors = isNightMode ? PAGE_COLORS.night : PAGE_COLORS.day;
  const rasterZoom = getRasterZoom(transform.settledZoom);
  const { slices, layerProps, capturePixels } = useRenderedPages(
    scheduler,
    plan.slices,
    rasterZoom,
  );
  useHalfTurnGaps(performance, capturePixels);
  const transformStyle = useTransformStyle(transform.values);
  const [unrenderablePages, setUnrenderablePages] = useState([]);
  const addUnrenderablePage = useCallback(
    (composedPage) => setUnrenderablePages((pages) => [...pages, composedPage]),
    [],
  );

  const hasFailed = ({ error, hasPdfFailed, composedPage }) =>
    Boolean(error) || hasPdfFailed || unrenderablePages.includes(composedPage);
  const getPaperColor = ({ score }) =>
    hasPdfPages(score) && !isNightMode ? PDF_PAPER_COLOR : colors.background;

  function retryPages() {
    setUnrenderablePages([]);
    retryFailedPages();
    scheduler.retryFailedViews();
  }

  function renderSlice(slice) {
    const { key, composedPage, isVisible, x, y, scale, top, bottom } = slice;
    const hasOverlay = isVisible && Boolean(composedPage) && !hasFailed(slice);
    return (
      <PageSlice
        key={key}
        {...{ x, y, scale, top, bottom }}
        name={`${slice.song.title}, page ${slice.pageIndex + 1}`}
        composedPage={composedPage}
        isVisible={isVisible}
        isCovered={slice.isCovered}
        hasFailed={hasFailed(slice)}
        rasterZoom={isVisible ? rasterZoom : 1}
        paperColor={getPaperColor(slice.song)}
        colors={colors}
        overlay={hasOverlay && renderOverlay?.(slice, capturePixels)}
        onTurn={onTurn}
        onRenderError={addUnrenderablePage}
      />
    );
  }

  // A song that is still loading has no slices.
  const visibleSlices = slices.filter((slice) => slice.isVisible);
  const failedSlices = visibleSlices.filter(hasFailed);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} testID="stage" style={styles.stage}>
          <PdfTileLayer {...layerProps} isInverted={isNightMode} contentStyle={transformStyle} />
          <View style={[styles.fill, { backgroundColor: getBackdropColor(song, isNightMode) }]} />
          <Animated.View style={[styles.layer, transformStyle]}>
            {slices.map(renderSlice)}
            {plan.dividerY !== null && visibleSlices.length > 0 && (
              <HalfPageDivider slice={visibleSlices[0]} top={plan.dividerY} />
            )}
          </Animated.View>
        </View>
      </GestureDetector>
      {failedSlices.length > 0 && (
        <PageFailures
          slices={failedSlices}
          isOnlyPage={visibleSlices.length === 1}
          layerStyle={[styles.layer, transformStyle]}
          onRetry={retryPages}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  layer: { position: 'absolute', inset: 0, transformOrigin: 'left top' },
  divider: {
    position: 'absolute',
    height: DIVIDER_HEIGHT,
    marginTop: -DIVIDER_HEIGHT / 2,
    pointerEvents: 'none',
  },
});
