import {
  createMarkContext,
  drawStroke,
  insertAt,
  listPlacedPieces,
} from '../../../../testing/markFixtures';
import { findNearestAnchor } from '../../annotations/anchors';
import { createCue } from '../../annotations/createAnnotations';
import { getCenter } from '../../annotations/geometry';
import { EMPTY_MARKS } from '../../annotations/marks';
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

describe.each([
  [1300, 1900],
  [1900, 1300],
])('made at pageHeight %i and shown at %i', (madeHeight, shownHeight) => {
  const madeScene = createChartScene(SOURCE, { pageHeight: madeHeight });
  const { score, page } = createChartScene(SOURCE, { pageHeight: shownHeight });

  test('keeps both ends of a stroke across two rows on their bars', async () => {
    const listPoints = (anyPage) => [1, 5].map((index) => getMeasurePoint(anyPage, index));
    const marks = await drawStroke(listPoints(madeScene.page), madeScene);
    expect(listPlacedPieces(await composePage(page, { score, marks }))).toEqual([
      listPoints(page).map((point) => point.map(Math.round)),
    ]);
  });

  test('keeps a cue on the corner of its bar', async () => {
    const composedPage = await composePage(madeScene.page, { score, marks: EMPTY_MARKS });
    const content = { position: madeScene.page.anchors[5], text: 'Watch', color: 'red', width: 20 };
    const cue = createCue(composedPage, content, createMarkContext(score));
    const marks = { ...EMPTY_MARKS, annotations: [cue] };
    const { x, y } = page.anchors[5];
    expect(listPlacedPieces(await composePage(page, { score, marks }))).toEqual([
      [[Math.round(x), Math.round(y)]],
    ]);
  });

  test('keeps an insertion in the gap after its row', async () => {
    const marks = await insertAt(madeScene.page.systemGaps[0], madeScene);
    expect((await composePage(page, { score, marks })).segments[1].top).toBe(page.systemGaps[0]);
  });

  test('keeps an insertion above the first row clear of its barlines', async () => {
    const marks = await insertAt(madeScene.page.anchors[0].y - 5, madeScene);
    const { segments } = await composePage(page, { score, marks });
    expect(segments[1].top).toBeLessThan(page.anchors[0].y);
  });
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

describe('a mark far from its bar', () => {
  const MARGIN_STROKES = {
    top: [
      [300, 2],
      [340, 12],
    ],
    bottom: [
      [300, 1250],
      [340, 1280],
    ],
  };

  async function composeOnTallPage(points) {
    const marks = await drawStroke(points, createChartScene(SOURCE));
    const { score, page } = createChartScene(SOURCE, { pageHeight: 1800 });
    return composePage(page, { score, marks });
  }

  test.each(['top', 'bottom'])('stays whole in the %s margin when the bars grow', async (edge) => {
    const [points] = listPlacedPieces(await composeOnTallPage(MARGIN_STROKES[edge]));
    expect(points).toHaveLength(2);
  });

  test('stays on the page when its bar moves to the bottom', async () => {
    const marks = await drawStroke(MARGIN_STROKES.bottom, createChartScene(SOURCE));
    const scene = createChartScene('| D | E | D | E |\n'.repeat(6) + SOURCE);
    expect(await listMarkedMeasures(marks, scene)).toEqual([29]);
  });

  test('does not lengthen the page that it was drawn on', async () => {
    const { score, page } = createChartScene(SOURCE);
    const marks = await drawStroke([[300, page.height]], { score, page });
    expect((await composePage(page, { score, marks })).height).toBe(page.height);
  });
});

describe('contentBottom of a short chart', () => {
  const scene = createChartScene(SOURCE);
  const { score, page } = scene;

  test('is just below its last row', async () => {
    const { contentBottom } = await composePage(page, { score, marks: EMPTY_MARKS });
    const { y, height } = page.anchors.at(-1);
    expect(contentBottom).toBeGreaterThan(y + height);
    expect(contentBottom).toBeLessThan(y + 2 * height);
  });

  test('is below a mark on the blank paper', async () => {
    const marks = await drawStroke(
      [
        [300, 900],
        [320, 920],
      ],
      scene,
    );
    expect((await composePage(page, { score, marks })).contentBottom).toBeGreaterThan(920);
  });
});
