import { getGlyph } from '../getGlyph';
import { measureText } from '../measureText';
import { mergeShapes } from '../mergeShapes';

const RECT = { type: 'rect', x: 1, y: 2, width: 4, height: 3 };
const NOTEHEAD = { type: 'glyph', font: 'music', character: '\uE0A4', x: 100, y: 50, size: 40 };

// Follows a relative outline, and returns the x of each command's end point.
function listEndPointXs(pathData) {
  let x = 0;
  return pathData.match(/[Mmlcq][^Mmlcqz]*/g).map((command) => {
    x += Number(command.slice(1).split(' ').at(-2));
    return x;
  });
}

describe('getGlyph', () => {
  test('gives a notehead the height of one staff space, a quarter of an em', () => {
    const { yMin, yMax } = getGlyph('music', NOTEHEAD.character);
    expect(yMax - yMin).toBe(0.25);
  });

  test('returns null for a character that the table lacks', () => {
    expect(getGlyph('chord', 'Ж')).toBeNull();
  });
});

describe('measureText', () => {
  test('measures monospaced text by its length', () => {
    expect(measureText('iW|-', 'mono', 10)).toBe(24);
  });

  test('gives a combining accent no width', () => {
    expect(measureText('e\u0301', 'regular', 10)).toBe(measureText('e', 'regular', 10));
  });

  test('gives a Chinese character one em', () => {
    expect(measureText('歌', 'regular', 10)).toBe(10);
  });
});

describe('mergeShapes', () => {
  test('joins shapes of one style into one path', () => {
    expect(mergeShapes([RECT, { ...RECT, x: 9 }]).paths).toEqual([
      { d: 'M1 2h4v3h-4zM9 2h4v3h-4z', color: 'foreground', opacity: 1 },
    ]);
  });

  test('keeps each colour in its own path, in order of appearance', () => {
    const { paths } = mergeShapes([{ ...RECT, color: 'cue' }, RECT]);
    expect(paths.map(({ color }) => color)).toEqual(['cue', 'foreground']);
  });

  test('keeps glyphs apart from rectangles, which wind the other way', () => {
    expect(mergeShapes([RECT, NOTEHEAD]).paths).toHaveLength(2);
  });

  test('winds a rectangle of negative height like any other', () => {
    expect(mergeShapes([{ ...RECT, y: 5, height: -3 }])).toEqual(mergeShapes([RECT]));
  });

  test('draws a glyph at its position, size and condensation', () => {
    const xs = listEndPointXs(mergeShapes([{ ...NOTEHEAD, scaleX: 0.5 }]).paths[0].d);
    expect(Math.max(...xs)).toBeCloseTo(100 + getGlyph('music', NOTEHEAD.character).xMax * 20, 1);
  });

  test('draws nothing for a glyph that the table lacks', () => {
    expect(mergeShapes([{ ...NOTEHEAD, character: 'x' }]).paths).toEqual([]);
  });

  test('returns text with its default colour and alignment', () => {
    const text = { type: 'text', text: 'Fine', x: 0, y: 0, size: 20, font: 'bold' };
    expect(mergeShapes([text]).texts).toEqual([{ ...text, color: 'foreground', align: 'left' }]);
  });
});
