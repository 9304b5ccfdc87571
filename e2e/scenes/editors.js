import { DEMO_CHARTS } from '../../dev/demo/demoLibrary';
import { getButton, openTab, pressButton } from '../support/app';
import { captureConfirmation, captureSheet, failDatabaseWrites } from '../support/scenes';
import { getStaff, tapStaff } from '../support/staffEditor';

const LYRIC_SOURCE = '[Verse]\nA[G]mazing [G7]grace, how [C]sweet the [G]sound';

async function startMetronome(page) {
  await openTab(page, 'Tools');
  const selector = page.getByRole('radio', { name: 'Metronome' });
  const startButton = getButton(page, 'Start');
  await selector.or(startButton).first().waitFor();
  if (await selector.isVisible()) await selector.click();
  await startButton.click();
  await getButton(page, 'Stop').waitFor();
  await openTab(page, 'Library');
}

async function captureFailedSave(page, capture, makeEdit) {
  await failDatabaseWrites(page);
  await makeEdit();
  await page.getByText('Not saved').waitFor();
  await capture('failed-save');
}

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
  await page.getByRole('button', { name: 'Transpose to a key' }).click();
  await captureSheet(page, capture, 'transpose');
  await pressButton(page, 'More keys');
  await captureFailedSave(page, capture, () => source.fill(LYRIC_SOURCE));
  await pressButton(page, 'Done');
  await captureConfirmation(page, capture, 'discard', 'Discard changes');
}

async function visitManuscriptEditor(page, capture) {
  await startMetronome(page);
  await pressButton(page, 'New manuscript');
  await getStaff(page, 1).waitFor();
  await capture('new');
  await pressButton(page, 'Stop metronome');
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
  await captureFailedSave(page, capture, () => pressButton(page, 'Move up'));
}

export const editorTours = [
  { name: 'chart-editor', run: visitChartEditor },
  { name: 'manuscript', run: visitManuscriptEditor },
];
