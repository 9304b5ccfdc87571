import { createDemoLibrary } from '../../dev/demo/demoLibrary';
import { createToneWav } from '../../testing/audioSignals';
import {
  chooseFiles,
  getButton,
  getScoreRow,
  openTab,
  pressButton,
  pressScoreAction,
} from '../support/app';
import {
  captureConfirmation,
  captureSheet,
  closeSheet,
  createLongTextLibrary,
  failDatabaseWrites,
  getSheet,
  LONG_SETLIST_NAME,
  LONG_TITLE,
} from '../support/scenes';
import { openSetlist } from '../support/setlists';
import { getShownPage, pressControl } from '../support/viewer';

const TITLE = 'After You’ve Gone';

async function visitEmptyApp(page, capture) {
  await page.getByText('Your library is empty').waitFor();
  await capture('library');
  await openTab(page, 'Setlists');
  await page.getByText('No setlists yet').waitFor();
  await capture('setlists');
  await pressButton(page, 'New setlist');
  await page.getByLabel('Setlist name').fill('Sunday brunch');
  await capture('new-setlist');
  await pressButton(page, 'Create');
  await page.getByText('No songs yet').waitFor();
  await capture('setlist');
  await getButton(page, 'Add songs').last().click();
  await captureSheet(page, capture, 'score-picker');
}

async function visitLibrary(page, capture) {
  await getScoreRow(page, TITLE).waitFor();
  await capture('list');
  await pressButton(page, 'New');
  await captureSheet(page, capture, 'new-score');
  await pressButton(page, 'Sort: Title A–Z');
  await captureSheet(page, capture, 'sort');
  await page.getByRole('searchbox').fill('blues');
  await getScoreRow(page, TITLE).waitFor({ state: 'hidden' });
  await capture('search');
  await page.getByRole('searchbox').fill('zydeco');
  await getButton(page, 'Show all scores').waitFor();
  await capture('no-results');
  await pressButton(page, 'Show all scores');
  await getScoreRow(page, TITLE).waitFor();
  await page.getByRole('slider', { name: 'Jump to letter' }).hover();
  await page.mouse.down();
  await capture('index');
  await page.mouse.up();
  await pressScoreAction(page, TITLE, 'Select');
  await capture('selection');
  await pressButton(page, 'Delete selected');
  await captureConfirmation(page, capture, 'delete');
  await pressButton(page, 'Done');

  await pressButton(page, 'Genre');
  await capture('filter');
  await pressButton(getSheet(page), 'Edit categories');
  await getButton(page, 'Rename Jazz').waitFor();
  await capture('categories');
  await pressButton(page, 'New genre');
  await page.getByLabel('Name', { exact: true }).fill('Jazz');
  await capture('category-name-error');
  await failDatabaseWrites(page);
  await page.getByLabel('Name', { exact: true }).fill('Klezmer');
  await pressButton(page, 'Save');
  await page.getByText(/Not enough space/).waitFor();
  await capture('save-failed');
}

async function visitScoreSheets(page, capture) {
  await pressButton(page, `More for ${TITLE}`);
  await captureSheet(page, capture, 'actions');
  for (const [label, name] of [
    ['Add to setlist', 'add-to-setlist'],
    ['Categories', 'categories'],
    ['Share', 'share'],
  ]) {
    await pressScoreAction(page, TITLE, label);
    await captureSheet(page, capture, name);
  }

  await pressScoreAction(page, TITLE, 'Backing track');
  await page.getByText('No backing track yet').waitFor();
  await capture('no-backing-track');
  await chooseFiles(page, () => pressButton(page, 'Choose audio file'), [
    { name: 'Rehearsal.wav', buffer: Buffer.from(createToneWav({ durationSeconds: 20 })) },
  ]);
  await getButton(page, 'Replace track').waitFor();
  await captureSheet(page, capture, 'backing-track');

  await pressScoreAction(page, TITLE, 'Details and notes');
  await page.getByLabel('Tempo', { exact: true }).fill('900');
  await capture('details-error');
  await pressButton(page, 'Written key: B♭');
  await captureSheet(page, capture, 'key-picker');
  await pressButton(page, 'Close');
  await captureConfirmation(page, capture, 'discard-details', 'Discard changes');

  await getScoreRow(page, TITLE).click();
  await pressButton(page, 'Show controls');
  await pressButton(page, 'Volume, speed and loop');
  await capture('track-controls');
}

async function visitLongText(page, capture) {
  await getScoreRow(page, LONG_TITLE).waitFor();
  await capture('library');
  await pressButton(page, `More for ${LONG_TITLE}`);
  await captureSheet(page, capture, 'actions');
  await pressScoreAction(page, LONG_TITLE, 'Delete');
  await captureConfirmation(page, capture, 'delete');
  await pressScoreAction(page, LONG_TITLE, 'Edit');
  await page.getByLabel('Chords and lyrics').waitFor();
  await capture('chart-editor');
  await pressButton(page, 'Done');

  await openSetlist(page, LONG_SETLIST_NAME);
  await capture('setlist');
  await pressButton(page, `Edit ${LONG_TITLE}`);
  await capture('setlist-item');
  await closeSheet(page);
  await pressButton(page, 'Perform');
  await getShownPage(page, LONG_TITLE).waitFor();
  await capture('viewer');
  await pressControl(page, 'Next song');
  await getButton(page, 'Make a chart').waitFor();
  await capture('placeholder');
}

export const libraryTours = [
  { name: 'empty', run: visitEmptyApp },
  { name: 'library', library: createDemoLibrary(), run: visitLibrary },
  { name: 'score', library: createDemoLibrary(), run: visitScoreSheets },
  { name: 'long-text', library: createLongTextLibrary(), run: visitLongText },
];
