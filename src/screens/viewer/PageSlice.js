import { StyleSheet, View } from 'react-native';

import { LoadingPlaceholder } from '../../components/feedback/LoadingPlaceholder';
import { PAGE_WIDTH } from '../../constants/pageColors';

// A screen reader takes the taps, so it turns pages through these.
const TURN_ACTIONS = [
  { name: 'nextPage', label: 'Next page' },
  { name: 'previousPage', label: 'Previous page' },
];

function describeSlice({ song, pageIndex, composedPage }) {
  const name = `${song.title}, page ${pageIndex + 1}`;
  const description = composedPage?.page.description;
  return description ? `${name}\n${description}` : name;
}

/** Returns the absolute frame of a slice on the arranged screen. */
export function getSliceFrame({ x, y, scale, top, bottom }) {
  return { left: x, top: y, width: PAGE_WIDTH * scale, height: (bottom - top) * scale };
}

/**
 * Clips one page to its slice. A turn changes only the opacity here, so the next page is on screen
 * without being drawn again. `overlay` lies over the shown part.
 */
export function PageSlice({ slice, isBlank, isLoading, paperColor, overlay, onTurn, children }) {
  const { isVisible, top, scale } = slice;
  return (
    <View
      collapsable={false}
      testID={isVisible ? 'visible-page' : 'hidden-page'}
      aria-hidden={!isVisible}
      aria-busy={isLoading}
      style={[
        styles.slice,
        getSliceFrame(slice),
        isBlank && { backgroundColor: paperColor },
        !isVisible && styles.hidden,
      ]}
    >
      <View style={[styles.content, { top: -top * scale }]}>{children}</View>
      <View
        accessible
        role="img"
        aria-label={describeSlice(slice)}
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

const styles = StyleSheet.create({
  slice: { position: 'absolute', overflow: 'hidden' },
  hidden: { opacity: 0, pointerEvents: 'none' },
  content: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
