import { getGlyph } from '../../glyphs/getGlyph';
import { measureText } from '../../glyphs/measureText';
import { MUSIC_FONT_SIZE, THIN_LINE_THICKNESS } from './metrics';
import { Skyline } from './Skyline';

export const TEXT_ASCENT = 0.78;
export const TEXT_DESCENT = 0.22;

/** Returns the advance width, ascent and descent of a run of music glyphs. */
export function measureGlyphs(characters, size = MUSIC_FONT_SIZE) {
  const box = { width: 0, ascent: -Infinity, descent: -Infinity };
  for (const character of characters) {
    const glyph = getGlyph('music', character);
    box.width += (glyph?.advance ?? 0) * size;
    box.ascent = Math.max(box.ascent, (glyph?.yMax ?? 0) * size);
    box.descent = Math.max(box.descent, -(glyph?.yMin ?? 0) * size);
  }
  return box;
}

/**
 * The shapes of one staff, and their skyline. They are page shapes in engraver units, except that a
 * path holds `segments` ([command, ...coordinates]) until placeShapes gives it its position.
 */
export class Drawing {
  constructor(width) {
    this.shapes = [];
    this.textBoxes = [];
    this.skyline = new Skyline(width);
  }

  /** Adds a glyph, text or rect shape, moved right by `offsetX`. */
  addShape(shape, offsetX = 0) {
    const x = shape.x + offsetX;
    const { y, size } = shape;
    this.shapes.push(offsetX === 0 ? shape : { ...shape, x });
    if (shape.type === 'rect') {
      this.skyline.addBox(x, y, x + shape.width, y + shape.height);
    } else if (shape.type === 'text') {
      const right = x + measureText(shape.text, shape.font, size);
      const [top, bottom] = [y - size * TEXT_ASCENT, y + size * TEXT_DESCENT];
      this.skyline.addBox(x, top, right, bottom);
      this.textBoxes.push({ left: x, top, right, bottom });
    } else {
      const {
        xMin = 0,
        xMax = 0,
        yMin = 0,
        yMax = 0,
      } = getGlyph(shape.font, shape.character) ?? {};
      const sizeX = size * (shape.scaleX ?? 1);
      this.skyline.addBox(x + xMin * sizeX, y - yMax * size, x + xMax * sizeX, y - yMin * size);
    }
  }

  addGlyphs(characters, startX, y, size = MUSIC_FONT_SIZE, color = undefined) {
    let x = startX;
    for (const character of characters) {
      this.addShape({ type: 'glyph', font: 'music', character, x, y, size, color });
      x += (getGlyph('music', character)?.advance ?? 0) * size;
    }
  }

  addText(text, x, y, size, font) {
    this.addShape({ type: 'text', text, x, y, size, font });
  }

  addRect(x, y, width, height, color) {
    this.addShape({ type: 'rect', x, y, width, height, color });
  }

  /** Adds straight lines through `points` ([x, y]), stroked. */
  addPolyline(points, strokeWidth = THIN_LINE_THICKNESS, color = undefined) {
    const segments = points.map(([x, y], index) => [index === 0 ? 'M' : 'L', x, y]);
    this.shapes.push({ type: 'path', segments, strokeWidth, color });
    this.addOutline(points, strokeWidth);
  }

  /** Adds a filled shape. `outlinePoints` follow its edge closely enough for the skyline. */
  addFilledPath(segments, outlinePoints, color) {
    this.shapes.push({ type: 'path', segments, color });
    this.addOutline(outlinePoints, 0);
  }

  addOutline(points, thickness) {
    for (let index = 1; index < points.length; index += 1) {
      const [start, end] = [points[index - 1], points[index]];
      this.skyline.addLine(start[0], start[1], end[0], end[1], thickness);
    }
  }
}
