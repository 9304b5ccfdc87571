import { DEMO_CHARTS } from '../../dev/demo/demoLibrary';
import { pressButton } from '../support/app';
import { captureSheet } from '../support/scenes';
import { getStaff, tapStaff } from '../support/staffEditor';

async function visitChartEditor(page, capture) {
  const [chart] = DEMO_CHARTS;
  const source = page.getByLabel('Chords and lyrics');
  await pressButton(page, 'New chord chart');
  await source.waitFor();
  await capture('new');
  await page.getByLabel('Title', { exact: true }).fill(chart.title);
  await source.fill(chart.source.replace('Fmaj7', 'Fmja7'));
  await pressButton(page, 'Transpose up');
  await source.focus();
  await capture('unknown-chord');
  await pressButton(page, 'Capo and instrument');
  await captureSheet(page, capture, 'capo');
  await pressButton(page, 'How to type a chart');
  await captureSheet(page, capture, 'help');
}

async function visitManuscriptEditor(page, capture) {
  await pressButton(page, 'New manuscript');
  await getStaff(page, 1).waitFor();
  await capture('new');
  await getStaff(page, 1).scrollIntoViewIfNeeded();
  for (const staffPosition of [-2, 0, 1]) {
    await tapStaff(page, getStaff(page, 1), { staffPosition, xFraction: 0.93 });
  }
  await capture('notes');
  for (const [buttonName, name] of [
    ['Chord symbol', 'chord'],
    ['Edit bar', 'bar'],
    ['Clef: Treble', 'clef'],
    ['Key: C major', 'key'],
    ['Time: 4/4', 'time'],
    ['Title and composer: Untitled', 'details'],
  ]) {
    await pressButton(page, buttonName);
    await captureSheet(page, capture, name);
  }
}

export const editorTours = [
  { name: 'chart-editor', run: visitChartEditor },
  { name: 'manuscript', run: visitManuscriptEditor },
];
