import { createDemoLibrary } from '../dev/demo/demoLibrary';
import { createGeneratedLibrary } from '../dev/demo/createGeneratedLibrary';
import {
  getButton,
  getScoreRow,
  launchApp,
  pressButton,
  pressScoreAction,
  restartApp,
} from './support/app';
import { expect, test } from './support/test';

const CONFIRMATION = '[role="alertdialog"]';

function getRows(page) {
  return page.getByTestId('score-row');
}

async function getLetterCenter(page, letter) {
  const index = page.getByRole('slider', { name: 'Jump to letter' });
  const { x, y, width, height } = await index.getByText(letter, { exact: true }).boundingBox();
  return [x + width / 2, y + height / 2];
}

test('acceptance check 1: a fresh install shows three ways to start', async ({ page }) => {
  await launchApp(page);
  await expect(page.getByText('Your library is empty')).toBeVisible();
  for (const name of ['New chord chart', 'New manuscript', 'Import']) {
    await expect(getButton(page, name)).toBeVisible();
  }
});

test('acceptance check 9: search finds a word of the notes', async ({ page }) => {
  await launchApp(page, { library: createDemoLibrary() });
  await pressScoreAction(page, 'Avalon', 'Details and notes');
  await page.getByLabel('Notes', { exact: true }).fill('capo 3');
  await pressButton(page, 'Save');
  await page.getByRole('searchbox').fill('capo');
  await expect(getRows(page)).toHaveText([/Avalon/]);
});

test('a tap on the index jumps to its letter', async ({ page }) => {
  await launchApp(page, { library: createGeneratedLibrary(1000) });
  await page.mouse.click(...(await getLetterCenter(page, 'S')));
  await expect(getScoreRow(page, 'Silver Avenue Blues')).toBeInViewport();
});

test('a drag along the index follows the pointer', async ({ page }) => {
  await launchApp(page, { library: createGeneratedLibrary(1000) });
  await page.mouse.move(...(await getLetterCenter(page, 'B')));
  await page.mouse.down();
  await page.mouse.move(...(await getLetterCenter(page, 'M')), { steps: 6 });
  await expect(getScoreRow(page, 'Midnight Avenue Blues')).toBeInViewport();
});

test('the sort order survives a restart', async ({ page }) => {
  await launchApp(page, { library: createDemoLibrary() });
  await pressButton(page, 'Sort: Title A–Z');
  await page.getByRole('radio', { name: 'Composer A–Z' }).click();
  await restartApp(page);
  await expect(getRows(page).first()).toContainText('Ada Quill');
});

test('a long press offers to duplicate a score', async ({ page }) => {
  await launchApp(page, { library: createDemoLibrary() });
  await getScoreRow(page, 'Avalon').click({ delay: 1200 });
  await page.getByText('Duplicate').click();
  await expect(getScoreRow(page, 'Avalon (copy)')).toBeVisible();
});

test('several selected scores get a new category', async ({ page }) => {
  await launchApp(page, { library: createDemoLibrary() });
  await pressScoreAction(page, 'Avalon', 'Select');
  await getScoreRow(page, 'Amazing Grace').click();
  await pressButton(page, 'Categories');
  await pressButton(page, 'New category');
  await page.getByLabel('Name').fill('Busking');
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog').getByRole('checkbox', { name: 'Busking' })).toBeChecked();
  await pressButton(page.getByRole('dialog'), 'Done');
  await pressButton(page, 'Category');
  await page.getByRole('dialog').getByText('Busking').click();
  await expect(getRows(page)).toHaveText([/Amazing Grace/, /Avalon/]);
});

test('deleting every selected score empties the library', async ({ page }) => {
  await launchApp(page, { library: createDemoLibrary() });
  await pressScoreAction(page, 'Avalon', 'Select');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Delete selected');
  await pressButton(page.locator(CONFIRMATION), 'Delete');
  await expect(page.getByText('Your library is empty')).toBeVisible();
});

test.describe('categories', () => {
  test.beforeEach(async ({ page }) => {
    await launchApp(page, { library: createDemoLibrary() });
    await pressButton(page, 'Genre');
    await pressButton(page.getByRole('dialog'), 'Edit categories');
  });

  test('a renamed category shows on its scores', async ({ page }) => {
    await pressButton(page, 'Rename Jazz');
    await page.getByLabel('Name', { exact: true }).fill('Dixieland');
    await pressButton(page, 'Save');
    await pressButton(page, 'Back');
    await expect(getScoreRow(page, 'Avalon')).toContainText('Dixieland');
  });

  test('a name that is in use is refused', async ({ page }) => {
    await pressButton(page, 'New genre');
    await page.getByLabel('Name', { exact: true }).fill('jazz');
    await expect(page.getByText('You already have a genre with this name.')).toBeVisible();
  });

  test('deleting a category keeps its scores', async ({ page }) => {
    await pressButton(page, 'Delete Jazz');
    await pressButton(page.locator(CONFIRMATION), 'Delete');
    await pressButton(page, 'Back');
    await expect(getScoreRow(page, 'Avalon')).toHaveText(/^(?!.*Jazz)/);
  });
});
