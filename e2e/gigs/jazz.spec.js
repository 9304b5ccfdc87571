import { createPdfFile, getScoreRow, launchApp, pressButton } from '../support/app';
import { createIndexFile, createIrealFile } from '../support/gigFiles';
import { importFiles } from '../support/import';
import { selectOption } from '../support/markup';
import { expect, test } from '../support/test';
import { getShownPage, getShownPdfCanvas } from '../support/viewer';

const MUSIC = '[C^7 |A-7 |D-7 |G7 Z';
// All of these match "blue" and come before "Blue" in the alphabet.
const BLUES_TITLES = Array.from({ length: 100 }, (_, index) => `Backstreet Blues ${index + 1}`);
const CHART_TITLES = [...BLUES_TITLES, 'Blue', 'Copper Moon'];
const BOOK_TITLES = Array.from({ length: 500 }, (_, index) => `Standard ${index + 1}`);
const EXPECTED_TAP_COUNT = 3;

/** Resolves to the number of presses on the screen during `task()`. */
async function countTaps(page, task) {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.countTap ??= () => (window.tapCount += 1);
    window.addEventListener('pointerdown', window.countTap, { capture: true });
  });
  await task();
  return page.evaluate(() => window.tapCount);
}

async function searchLibrary(page, title) {
  const field = page.getByRole('searchbox');
  const previousQuery = await field.inputValue();
  await field.click();
  await expect(field).toHaveJSProperty('selectionStart', 0);
  await expect(field).toHaveJSProperty('selectionEnd', previousQuery.length);
  await page.keyboard.type(title);
  await expect(
    page.getByTestId('score-row').first().getByText(title, { exact: true }),
  ).toBeVisible();
  await getScoreRow(page, title).click();
}

test('a saxophonist finds any tune of a playlist and a 500-page book in three taps', async ({
  page,
}) => {
  await launchApp(page);

  await test.step('import the playlist, the book and its index', async () => {
    await importFiles(page, [
      createIrealFile(
        'Jazz',
        CHART_TITLES.map((title) => [title, 'C', MUSIC]),
      ),
      await createPdfFile('Gig Book.pdf', BOOK_TITLES.length),
      createIndexFile(BOOK_TITLES),
    ]);
    await pressButton(page, 'Add 500 songs');
    await pressButton(page, 'Add to library');
    await pressButton(page, 'Done');
  });

  await test.step('switch to E♭', async () => {
    await pressButton(page, 'Settings');
    await selectOption(page, 'E♭');
    await pressButton(page, 'Back');
    await searchLibrary(page, 'Blue');
    await expect(getShownPage(page, 'Blue')).toHaveAccessibleName(/Amaj7 . F♯m7 . Bm7 . E7/);
  });

  await test.step('find a page of the book through the library', async () => {
    const tapCount = await countTaps(page, async () => {
      await pressButton(page, 'Back');
      await searchLibrary(page, 'Standard 437');
    });
    await expect(getShownPdfCanvas(page)).toHaveAttribute('data-file-page-index', '436');
    expect(tapCount).toBe(EXPECTED_TAP_COUNT);
  });

  await test.step('find a chart without leaving the music', async () => {
    const tapCount = await countTaps(page, async () => {
      await pressButton(page, 'Show controls');
      await pressButton(page, 'Find a song');
      await expect(page.getByRole('dialog').getByRole('searchbox')).toBeFocused();
      await page.keyboard.type('copper');
      await page.getByRole('dialog').getByText('Copper Moon').click();
    });
    await expect(getShownPage(page, 'Copper Moon')).toHaveAccessibleName(/Amaj7 . F♯m7/);
    expect(tapCount).toBe(EXPECTED_TAP_COUNT);
  });
});
