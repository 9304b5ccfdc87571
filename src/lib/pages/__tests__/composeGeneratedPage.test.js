import { drawStroke, insertAt, listPlacedPieces } from '../../../../testing/markFixtures';
import { findNearestAnchor } from '../../annotations/anchors';
import { getCenter } from '../../annotations/geometry';
import { layoutChart } from '../../charts/layoutChart';
import { composePage } from '../composePage';

const VERSE = '| C | Am | F | G |';
const CHORUS = '| Dm | Em | A7 | Bb |';
const SOURCE = `${VERSE}\n${CHORUS}`;

function createChartScene(source, viewOptions = {}) {
  const score = { id: 'chart', type: 'chart', title: 'Tune', key: 'C', source };
  const { pages } = layoutChart(score, viewOptions);
  return { score, pages, page: pages[0] };
}

function getMeasurePoint({ anchors }, index) {
  const { x, y } = getCenter(anchors[index]);
  return [x, y];
}

function markMeasures(indexes) {
  const scene = createChartScene(SOURCE);
  return drawStroke(
    indexes.map((index) => getMeasurePoint(scene.page, index)),
    scene,
  );
}

/** Resolves to the index of the measure under each placed annotation, through every page. */
async function listMarkedMeasures(marks, { score, pages }) {
  const composedPages = await Promise.all(pages.map((page) => composePage(page, { score, marks })));
  return composedPages.flatMap(({ page, placedAnnotations }) =>
    placedAnnotations.map(({ bounds }) => findNearestAnchor(page, getCenter(bounds)).index),
  );
}

test('keeps a mark on its bar when bars are added before it', async () => {
  const scene = createChartScene(`| D | E |\n${SOURCE}`);
  expect(await listMarkedMeasures(await markMeasures([5]), scene)).toEqual([7]);
});

test('follows its bar onto another page', async () => {
  const scene = createChartScene('| D | E | D | E |\n'.repeat(20) + SOURCE);
  expect(await listMarkedMeasures(await markMeasures([5]), scene)).toEqual([85]);
});

test('keeps a mark on its bar through transposition and a larger text size', async () => {
  const scene = createChartScene(SOURCE, { transposeSemitones: 3, textScale: 1.5 });
  expect(await listMarkedMeasures(await markMeasures([5]), scene)).toEqual([5]);
});

test('keeps both ends of a stroke across two rows on their bars on a tall page', async () => {
  const { score, page } = createChartScene(SOURCE, { pageHeight: 1900 });
  const composedPage = await composePage(page, { score, marks: await markMeasures([1, 5]) });
  expect(listPlacedPieces(composedPage)).toEqual([
    [1, 5].map((index) => getMeasurePoint(page, index).map(Math.round)),
  ]);
});

test('shows a mark at the bar before while its own is cut', async () => {
  expect(await listMarkedMeasures(await markMeasures([5]), createChartScene(VERSE))).toEqual([3]);
});

test('returns a mark to its bar when that is pasted back', async () => {
  const marks = await markMeasures([5]);
  await listMarkedMeasures(marks, createChartScene(VERSE));
  expect(await listMarkedMeasures(marks, createChartScene(SOURCE))).toEqual([5]);
});

test('keeps a long stroke on each of its bars when their row is broken', async () => {
  const scene = createChartScene(`| C | Am |\n| F | G |\n${CHORUS}`);
  expect(await listMarkedMeasures(await markMeasures([0, 3]), scene)).toEqual([0, 1, 2, 3]);
});

test('keeps an insertion in the gap after its row when a row is added above', async () => {
  const scene = createChartScene(SOURCE);
  const marks = await insertAt(scene.page.systemGaps[0], scene);
  const { score, page } = createChartScene(`| D | E |\n${SOURCE}`);
  const { segments } = await composePage(page, { score, marks });
  expect(segments[1].top).toBe(page.systemGaps[1]);
});

describe('with a hidden part', () => {
  const score = { id: 'duet', type: 'musicxml' };
  const createPage = (partIds) => ({
    kind: 'generated',
    height: 1300,
    systemGaps: [100 * partIds.length + 80],
    anchors: partIds.map((partId, row) => ({
      index: 0,
      partId,
      x: 0,
      y: 100 + 100 * row,
      width: 1000,
      height: 40,
    })),
  });
  const scene = { score, page: createPage(['voice', 'cello']) };

  test('hides the annotations of that part', async () => {
    const marks = await drawStroke([[500, 220]], scene);
    expect((await composePage(createPage(['voice']), { score, marks })).shapes).toEqual([]);
  });

  test('keeps an insertion below the shorter system', async () => {
    const marks = await insertAt(280, scene);
    expect((await composePage(createPage(['voice']), { score, marks })).segments[1].top).toBe(180);
  });
});
