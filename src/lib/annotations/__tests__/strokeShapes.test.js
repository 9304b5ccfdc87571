import { extendLiveStroke, formatLiveStroke, startLiveStroke } from '../liveStroke';
import { createStrokeShapes } from '../strokeShapes';

const PEN = { tool: 'pen', color: 'red', width: 4 };
const PRESSED_HARDER = [
  [0, 0, 0.2],
  [10, 0, 0.2],
  [20, 0, 1],
  [30, 0, 1],
];

test('rounds a corner with a curve between the midpoints of its sides', () => {
  const [shape] = createStrokeShapes(
    [
      [0, 0, 0.5],
      [10, 0, 0.5],
      [10, 10, 0.5],
    ],
    PEN,
  );
  expect(shape.d).toContain('5 0Q10 0 10 5');
});

test('draws a finger stroke at the nominal width', () => {
  expect(createStrokeShapes([[0, 0, 0.5]], PEN)[0].strokeWidth).toBe(4);
});

test('widens a pen stroke with pressure', () => {
  const [lightRun, heavyRun] = createStrokeShapes(PRESSED_HARDER, PEN);
  expect(heavyRun.strokeWidth).toBeGreaterThan(lightRun.strokeWidth);
});

test('ignores pressure in a highlighter stroke', () => {
  expect(createStrokeShapes(PRESSED_HARDER, { ...PEN, tool: 'highlighter' })).toHaveLength(1);
});

test('gives a live stroke the curve of the saved stroke', () => {
  const pointers = [
    { x: 10, y: 5, pressure: 0.5 },
    { x: 20, y: 30, pressure: 0.5 },
  ];
  const stroke = pointers.reduce(
    (current, pointer) => extendLiveStroke(current, pointer, 2),
    startLiveStroke({ x: 0, y: 0, pressure: 0.5 }),
  );
  expect(formatLiveStroke(stroke)).toBe(createStrokeShapes(stroke.points, PEN)[0].d);
});

test('drops a point within minDistance of the last one', () => {
  const stroke = startLiveStroke({ x: 0, y: 0, pressure: 0.5 });
  expect(extendLiveStroke(stroke, { x: 1, y: 1, pressure: 0.5 }, 2).points).toHaveLength(1);
});
