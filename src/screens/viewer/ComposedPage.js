import { memo } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { ShapeCanvas } from '../../components/ShapeCanvas';
import { PAGE_WIDTH } from '../../constants/pageColors';
import { getRasterPixelWidth } from '../../lib/viewer/pdfTiles';

function getBandStyle({ top, height }, scale) {
  return [styles.band, { top: top * scale, height: height * scale }];
}

// An Svg is a bitmap on the phone. It is drawn at the zoomed size, within a limit, and scaled to fit.
function ShapeBand({ shapes, viewBox, top, scale, rasterZoom, colors }) {
  const shownWidth = PAGE_WIDTH * scale;
  const pixelRatio = PixelRatio.get();
  const width = getRasterPixelWidth(shownWidth * rasterZoom * pixelRatio, viewBox) / pixelRatio;
  const height = (width * viewBox.height) / viewBox.width;
  const frame = { top: top * scale, width, height, transform: [{ scale: shownWidth / width }] };
  return (
    <View style={[styles.canvas, frame]}>
      <ShapeCanvas
        shapes={shapes}
        viewBox={viewBox}
        width={width}
        height={height}
        colors={colors}
      />
    </View>
  );
}

function ComposedPageView({ composedPage, scale, rasterZoom, isCovered, paperColor, colors }) {
  const { page, segments, shapes, height } = composedPage;
  const isPdf = page.kind === 'pdf';
  const paperBands =
    isPdf && !isCovered
      ? segments.filter(({ kind }) => kind === 'insertion')
      : [{ top: 0, height }];
  const musicSegments = isPdf ? [] : segments.filter(({ kind }) => kind === 'source');
  const bandProps = { scale, rasterZoom, colors };

  return (
    <>
      {paperBands.map((band, index) => (
        <View key={index} style={[getBandStyle(band, scale), { backgroundColor: paperColor }]} />
      ))}
      {musicSegments.map(({ top, sourceBox }, index) => (
        <ShapeBand key={index} shapes={page.shapes} viewBox={sourceBox} top={top} {...bandProps} />
      ))}
      {shapes.length > 0 && (
        <ShapeBand
          shapes={shapes}
          viewBox={{ x: 0, y: 0, width: PAGE_WIDTH, height }}
          top={0}
          {...bandProps}
        />
      )}
    </>
  );
}

/**
 * Draws a composed page at `scale`: its generated music, the paper of its insertions, and its
 * marks. The music of a PDF page shows through from the layer below, unless `isCovered`.
 */
export const ComposedPage = memo(ComposedPageView);

const styles = StyleSheet.create({
  band: { position: 'absolute', left: 0, right: 0 },
  canvas: { position: 'absolute', left: 0, transformOrigin: 'left top' },
});
