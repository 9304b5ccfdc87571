import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ThemedText } from '../../components/theme/ThemedText';
import { PAGE_COLORS, PAGE_WIDTH } from '../../constants/pageColors';
import { SPACE } from '../../constants/theme';
import { useScrollIntoView } from '../../hooks/useScrollIntoView';
import { listPageAnchors, PreviewPage } from './PreviewPage';

const PAGE_GAP = 4;
// The page units kept in view above and below the bar being typed: its marks and its rhythm.
const ANCHOR_MARGIN = 70;

// Returns the last anchor that starts at or before the caret, so a barline keeps its bar in view.
function findAnchorAt(pages, caret) {
  if (caret === null) return null;
  for (let pageIndex = pages.length - 1; pageIndex >= 0; pageIndex -= 1) {
    const anchor = listPageAnchors(pages[pageIndex]).findLast(
      ({ sourceStart }) => sourceStart <= caret,
    );
    if (anchor) return { ...anchor, pageIndex };
  }
  return null;
}

/** The live pages. They follow the caret, and tint the bar or line that it is in. */
export function ChartPreview({ pages, caret, onSelectOffset, style }) {
  const [width, setWidth] = useState(0);
  const scale = width / PAGE_WIDTH;
  const getPageTop = (pageIndex) =>
    pages.slice(0, pageIndex).reduce((top, page) => top + page.height * scale + PAGE_GAP, 0);

  const anchor = findAnchorAt(pages, caret);
  const anchorTop = anchor && getPageTop(anchor.pageIndex) + (anchor.y - ANCHOR_MARGIN) * scale;
  const anchorBottom = anchor && anchorTop + (anchor.height + 2 * ANCHOR_MARGIN) * scale;
  const scrollProps = useScrollIntoView({ top: anchorTop, bottom: anchorBottom, trigger: caret });
  const isEmpty = pages[0].placements.length === 1;

  return (
    <View
      style={[styles.frame, style]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <FlatList
        {...scrollProps}
        tabIndex={0}
        data={pages}
        initialNumToRender={1}
        windowSize={5}
        showsVerticalScrollIndicator={false}
        getItemLayout={(_, index) => ({
          index,
          offset: getPageTop(index),
          length: pages[index].height * scale + PAGE_GAP,
        })}
        renderItem={({ item, index }) => (
          <View style={index < pages.length - 1 && styles.pageFrame}>
            <PreviewPage
              page={item}
              pageNumber={index + 1}
              scale={scale}
              activeAnchor={
                anchor?.pageIndex === index && caret <= anchor.sourceEnd ? anchor : null
              }
              onSelectOffset={onSelectOffset}
            />
          </View>
        )}
      />
      {isEmpty && (
        <View style={styles.hint}>
          <ThemedText style={styles.hintText}>Your chart appears here as you type.</ThemedText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: PAGE_COLORS.day.background, overflow: 'hidden' },
  pageFrame: { borderBottomColor: PAGE_COLORS.day.faint, borderBottomWidth: PAGE_GAP },
  hint: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.lg,
    pointerEvents: 'none',
  },
  hintText: { color: PAGE_COLORS.day.muted, textAlign: 'center' },
});
