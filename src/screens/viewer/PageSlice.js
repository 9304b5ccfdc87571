import { memo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { LoadingPlaceholder } from '../../components/feedback/LoadingPlaceholder';
import { PAGE_WIDTH } from '../../constants/pageColors';
import { ComposedPage } from './ComposedPage';

// A screen reader takes the taps, so it turns pages through these.
const TURN_ACTIONS = [
  { name: 'nextPage', label: 'Next page' },
  { name: 'previousPage', label: 'Previous page' },
];

function describePage(name, composedPage) {
  const description = composedPage?.page.description;
  return description ? `${name}\n${description}` : name;
}

/** Returns the absolute frame of a slice on the arranged screen. */
export function getSliceFrame({ x, y, scale, top, bottom }) {
  return { left: x, top: y, width: PAGE_WIDTH * scale, height: (bottom - top) * scale };
}

function PageSliceView({
  name,
  composedPage,
  isVisible,
  isCovered,
  hasFailed,
  rasterZoom,
  paperColor,
  colors,
  overlay,
  onTurn,
  onRenderError,
  ...geometry
}) {
  const { top, scale } = geometry;
  const isDrawable = Boolean(composedPage) && !hasFailed;
  const isLoading = isDrawable ? isCovered : !hasFailed;
  return (
    <View
      collapsable={false}
      testID={isVisible ? 'visible-page' : 'hidden-page'}
      aria-hidden={!isVisible}
      aria-busy={isLoading}
      style={[
        styles.slice,
        getSliceFrame(geometry),
        !isDrawable && { backgroundColor: paperColor },
        !isVisible && styles.hidden,
      ]}
    >
      <View style={[styles.content, { top: -top * scale }]}>
        {isDrawable && (
          <ErrorBoundary fallback={null} onError={() => onRenderError(composedPage)}>
            <ComposedPage
              composedPage={composedPage}
              scale={scale}
              rasterZoom={rasterZoom}
              isCovered={isCovered}
              paperColor={paperColor}
              colors={colors}
            />
          </ErrorBoundary>
        )}
      </View>
      <View
        accessible
        role="img"
        aria-label={describePage(name, composedPage)}
        accessibilityActions={TURN_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onTurn(nativeEvent.actionName === 'nextPage' ? 1 : -1)
        }
        style={styles.content}
      />
      {isVisible && isLoading && <LoadingPlaceholder label="Loading page" />}
      {overlay}
    </View>
  );
}

/**
 * Clips one page to the `x`, `y`, `scale`, `top` and `bottom` of its slice. A turn changes only the
 * opacity of two slices, so the next page is on screen without being drawn again. `overlay` lies
 * over the shown part.
 */
export const PageSlice = memo(PageSliceView);

const styles = StyleSheet.create({
  slice: { position: 'absolute', overflow: 'hidden' },
  hidden: { opacity: 0, pointerEvents: 'none' },
  content: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
