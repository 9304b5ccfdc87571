import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ShapeCanvas } from '../../components/pages/ShapeCanvas';
import { PAGE_COLORS, PAGE_WIDTH } from '../../constants/pageColors';
import { getTint, RADIUS } from '../../constants/theme';
import { describePlacements } from '../../lib/charts/layoutChartBlocks';

// Descenders and the wings of repeats may reach this many page units beyond a block.
const BLOCK_BLEED = 8;
const HIGHLIGHT_INSET = 3;

function BlockCanvasView({ block, scale }) {
  const height = block.bottom - block.top + 2 * BLOCK_BLEED;
  return (
    <ShapeCanvas
      shapes={block.shapes}
      viewBox={{ x: 0, y: block.top - BLOCK_BLEED, width: PAGE_WIDTH, height }}
      width={PAGE_WIDTH * scale}
      height={height * scale}
      colors={PAGE_COLORS.day}
    />
  );
}

function areShapesEqual(shape, otherShape) {
  return Object.keys(shape).every((name) => shape[name] === otherShape[name]);
}

// Each keystroke lays out the whole chart anew, but only the blocks that changed are drawn again.
const BlockCanvas = memo(
  BlockCanvasView,
  ({ block, scale }, next) =>
    scale === next.scale &&
    block.top === next.block.top &&
    block.bottom === next.block.bottom &&
    block.shapes.length === next.block.shapes.length &&
    block.shapes.every((shape, index) => areShapesEqual(shape, next.block.shapes[index])),
);

/** Returns the page's anchors with `y` in page units. */
export function listPageAnchors(page) {
  return page.placements.flatMap(({ block, y }) =>
    block.anchors.map((anchor) => ({ ...anchor, y: anchor.y + y })),
  );
}

/** One page of the live preview. A tap reports the source position of the bar or line under it. */
export function PreviewPage({ page, pageNumber, scale, activeAnchor, onSelectOffset }) {
  function selectAnchor({ nativeEvent }) {
    const x = nativeEvent.locationX / scale;
    const y = nativeEvent.locationY / scale;
    const anchor = listPageAnchors(page).find(
      (box) => x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height,
    );
    if (anchor) onSelectOffset(anchor.sourceEnd);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Page ${pageNumber}: ${describePlacements(page.placements) || 'empty'}`}
      onStartShouldSetResponder={() => true}
      onResponderRelease={selectAnchor}
      style={[styles.page, { height: page.height * scale }]}
    >
      {activeAnchor && (
        <View
          style={[
            styles.highlight,
            {
              left: activeAnchor.x * scale - HIGHLIGHT_INSET,
              top: activeAnchor.y * scale - HIGHLIGHT_INSET,
              width: activeAnchor.width * scale + 2 * HIGHLIGHT_INSET,
              height: activeAnchor.height * scale + 2 * HIGHLIGHT_INSET,
            },
          ]}
        />
      )}
      {page.placements.map(({ block, y }, index) => (
        <View key={index} style={[styles.block, { top: (y + block.top - BLOCK_BLEED) * scale }]}>
          <BlockCanvas block={block} scale={scale} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: PAGE_COLORS.day.background },
  block: { position: 'absolute', left: 0, pointerEvents: 'none' },
  highlight: {
    position: 'absolute',
    backgroundColor: getTint(PAGE_COLORS.day.accent),
    borderRadius: RADIUS.badge,
    pointerEvents: 'none',
  },
});
