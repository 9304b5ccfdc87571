import { memo, useMemo } from 'react';
import Svg, { Path, Text } from 'react-native-svg';

import { FONTS } from '../../constants/theme';
import { mergeShapes } from '../../lib/glyphs/mergeShapes';

const TEXT_ANCHORS = { left: 'start', center: 'middle', right: 'end' };
const NO_BREAK_SPACE = '\u00A0';
// Text is measured without ligatures.
const TEXT_STYLE = { fontVariantLigatures: 'none' };

function getPaintProps({ color, opacity, strokeWidth }, colors) {
  if (strokeWidth === undefined) return { fill: colors[color], fillOpacity: opacity };
  return {
    fill: 'none',
    stroke: colors[color],
    strokeOpacity: opacity,
    strokeWidth,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
}

function ShapeText({ text, x, y, size, font, align, fill }) {
  return (
    <Text
      x={x}
      y={y}
      fill={fill}
      fontFamily={FONTS[font]}
      fontSize={size}
      style={TEXT_STYLE}
      textAnchor={TEXT_ANCHORS[align]}
    >
      {/* SVG collapses runs of ordinary spaces, which would misalign tablature. */}
      {text.replace(/ /g, NO_BREAK_SPACE)}
    </Text>
  );
}

const MemoizedShapeText = memo(ShapeText);

function ShapeCanvasView({ shapes, viewBox, width, height, colors }) {
  const { paths, texts } = useMemo(() => mergeShapes(shapes), [shapes]);

  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${viewBox.x} ${viewBox.y} ${viewBox.width} ${viewBox.height}`}
      pointerEvents="none"
    >
      {paths.map((path, index) => (
        <Path key={index} d={path.d} {...getPaintProps(path, colors)} />
      ))}
      {texts.map((text, index) => (
        <MemoizedShapeText key={index} {...text} fill={colors[text.color]} />
      ))}
    </Svg>
  );
}

function arePropsEqual(previous, next) {
  return (
    ['shapes', 'width', 'height', 'colors'].every((name) => previous[name] === next[name]) &&
    ['x', 'y', 'width', 'height'].every((name) => previous.viewBox[name] === next.viewBox[name])
  );
}

/**
 * Draws the `viewBox` part of a display list in one Svg of `width` by `height` points. `colors`
 * maps colour roles to colours. It draws again only when `shapes` or `colors` is a new object or
 * a dimension changes.
 */
export const ShapeCanvas = memo(ShapeCanvasView, arePropsEqual);
