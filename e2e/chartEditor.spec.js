import {
  getButton,
  getScoreRow,
  launchApp,
  pressButton,
  pressScoreAction,
  restartApp,
} from './support/app';
import { openSetlist } from './support/setlists';
import { expect, test } from './support/test';
import { getShownPage } from './support/viewer';

const FOUR_BARS = '| C | Am | F | 4G7 S |';

const getSource = (page) => page.getByLabel('Chords and lyrics');
const getPreview = (page) => page.getByRole('img', { name: 'Page 1:' });

async function typeNewChart(page, source) {
  await launchApp(page);
  await pressButton(page, 'New chord chart');
  await page.getByLabel('Title', { exact: true }).fill('Four Bars');
  await getSource(page).pressSequentially(source);
}

// A phone folds the header fields away while the source is being typed.
async function showDetails(page) {
  if (await getButton(page, 'Chart details').isVisible()) await pressButton(page, 'Chart details');
}

async function pressChordKeys(page, names) {
  const keyBar = page.getByRole('toolbar', { name: 'Chord keys' });
  for (const name of names) await pressButton(keyBar, name);
}

test('a typed chart shows one row of four bars, ending in a quarter G7 and a space', async ({
  page,
}) => {
  await typeNewChart(page, FOUR_BARS);

  await expect(getPreview(page)).toHaveAttribute(
    'aria-label',
    'Page 1: | C | Am | F | quarter G7 space |',
  );
});

test('transposing by 2 changes the chords and the key, and not the source', async ({ page }) => {
  await typeNewChart(page, FOUR_BARS);

  await pressButton(page, 'Transpose up');
  await pressButton(page, 'Transpose up');

  await expect(getPreview(page)).toHaveAccessibleName('Page 1: | D | Bm | G | quarter A7 space |');
  await expect(getSource(page)).toHaveValue(FOUR_BARS);
  await showDetails(page);
  await expect(getButton(page, 'Key: D')).toBeVisible();
});

test('a chart and its transposition are there after a restart', async ({ page }) => {
  await typeNewChart(page, FOUR_BARS);
  await pressButton(page, 'Transpose to a key, now C');
  await page.getByRole('radio', { name: 'E♭', exact: true }).click();
  await pressButton(page, 'Done');
  await expect(getScoreRow(page, 'Four Bars')).toContainText('E♭');

  await restartApp(page);
  await pressScoreAction(page, 'Four Bars', 'Edit');

  await expect(getPreview(page)).toHaveAccessibleName(
    'Page 1: | E♭ | Cm | A♭ | quarter B♭7 space |',
  );
});

test('chord keys and the keyboard type at the same caret', async ({ page }) => {
  await typeNewChart(page, '| C |');
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.press('ArrowLeft');

  await pressChordKeys(page, ['B', 'Flat', 'Minor']);
  await page.keyboard.type('9');
  await pressChordKeys(page, ['Barline', 'G']);

  await expect(getSource(page)).toHaveValue('| C Bbm9 | G |');
});

test('a tap on a bar of the page moves the caret to that bar', async ({ page }) => {
  await typeNewChart(page, '|C|D|E|F|');
  const { width } = await getPreview(page).boundingBox();

  await getPreview(page).click({ position: { x: width * 0.4, y: width * 0.165 } });
  await page.keyboard.type('m');

  await expect(getSource(page)).toHaveValue('|C|Dm|E|F|');
});

test('lyrics keep their chords through a capo', async ({ page }) => {
  await typeNewChart(page, 'A[A]mazing [D]grace');

  await pressButton(page, 'Capo and instrument');
  await pressButton(page, 'Increase capo');
  await pressButton(page, 'Increase capo');
  await pressButton(page.getByRole('dialog'), 'Close');

  await expect(getPreview(page)).toHaveAccessibleName('Page 1: A[G]mazing [C]grace');
});

test('a chart started from a setlist placeholder takes its place', async ({ page }) => {
  await launchApp(page, { library: { setlists: [{ name: 'Friday Gig', items: ['Avalon'] }] } });
  await openSetlist(page, 'Friday Gig');
  await pressButton(page, 'Edit Avalon');
  await pressButton(page.getByRole('dialog'), 'New chord chart');

  await getSource(page).fill('| C7 | F |');
  await pressButton(page, 'Done');
  await pressButton(page, 'Perform');

  await expect(getShownPage(page, 'Avalon')).toHaveAccessibleName(/\| C7 \| F \|/);
});
