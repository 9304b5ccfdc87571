import { memo } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { ShapeCanvas } from '../../components/pages/ShapeCanvas';
import { PAGE_WIDTH } from '../../constants/pageColors';
import { getRasterPixelWidth } from '../../lib/viewer/pdfTiles';

function getBandStyle({ top, height }, scale) {
  return [styles.band, { top: top * scale, height: height * scale }];
}

// An Svg is a bitmap on the phone, so it is drawn at the zoomed size, within a limit, and scaled to
// fit. It also truncates its size to whole points, so its view box grows to match and is clipped.
function ShapeBand({ shapes, box, band, scale, rasterZoom, colors }) {
  const shownWidth = PAGE_WIDTH * scale;
  const pixelRatio = PixelRatio.get();
  const pixelWidth = getRasterPixelWidth(shownWidth * rasterZoom * pixelRatio, box);
  const width = Math.round(pixelWidth / pixelRatio);
  const height = Math.ceil((width * box.height) / box.width);
  const viewBox = { ...box, height: (height * box.width) / width };
  return (
    <View style={getBandStyle(band, scale)}>
      <View style={[styles.canvas, { width, height, transform: [{ scale: shownWidth / width }] }]}>
        <ShapeCanvas
          shapes={shapes}
          viewBox={viewBox}
          width={width}
          height={height}
          colors={colors}
        />
      </View>
    </View>
  );
}

function ComposedPageView({ composedPage, scale, rasterZoom, isCovered, paperColor, colors }) {
  const { page, segments, shapes, height } = composedPage;
  const isPdf = page.kind === 'pdf';
  const wholePage = { top: 0, height };
  const paperBands =
    isPdf && !isCovered ? segments.filter(({ kind }) => kind === 'insertion') : [wholePage];
  const musicSegments = isPdf ? [] : segments.filter(({ kind }) => kind === 'source');
  const bandProps = { scale, rasterZoom, colors };

  return (
    <>
      {paperBands.map((band, index) => (
        <View key={index} style={[getBandStyle(band, scale), { backgroundColor: paperColor }]} />
      ))}
      {musicSegments.map((segment, index) => (
        <ShapeBand
          key={index}
          shapes={page.shapes}
          box={segment.sourceBox}
          band={segment}
          {...bandProps}
        />
      ))}
      {shapes.length > 0 && (
        <ShapeBand
          shapes={shapes}
          box={{ x: 0, y: 0, width: PAGE_WIDTH, height }}
          band={wholePage}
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
  band: { position: 'absolute', left: 0, right: 0, overflow: 'hidden' },
  canvas: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
});
