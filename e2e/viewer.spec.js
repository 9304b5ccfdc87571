import { MAX_VIEW_COUNT } from '../src/lib/viewer/createPdfViewScheduler';
import {
  createPdfFile,
  getButton,
  launchApp,
  openTab,
  pressButton,
  restartApp,
} from './support/app';
import { dragThrough, getPositionIn, importAndOpen, selectOption } from './support/markup';
import { expect, test } from './support/test';
import {
  findCropMargins,
  getShownPage,
  getShownPdfCanvas,
  measurePdfWidth,
  openScore,
  performSetlist,
  pressControl,
  tapStage,
} from './support/viewer';

const ROW = '| C | Am | F | G7 |\n';
// Lyrics keep their size, so these take two pages on a phone's tall page and on a standard one.
const TWO_PAGES = '[C]Down by the [G7]riverside\n'.repeat(25);
const LIBRARY = {
  scores: [
    { title: 'Opener', key: 'C', source: TWO_PAGES },
    { title: 'Ballad', key: 'C', source: TWO_PAGES },
    { title: 'Closer', key: 'C', source: ROW },
    { title: 'Happy Birthday', key: 'F', source: '| F | C7 |' },
  ],
  setlists: [
    { name: 'Friday', items: ['Opener', 'Ballad', 'New Tune', 'Closer'] },
    { name: 'Sunday', items: [{ title: 'Closer', performanceKey: 'Eb' }] },
  ],
};

const expectPage = (page, title, pageNumber) =>
  expect(getShownPage(page, title, pageNumber)).toBeVisible();

async function performFriday(page, settings) {
  await launchApp(page, { library: LIBRARY, settings });
  await performSetlist(page, 'Friday');
  await expectPage(page, 'Opener', 1);
}

async function openPdf(page, pageCount, settings) {
  await launchApp(page, { settings });
  await importAndOpen(page, await createPdfFile('Sonata.pdf', pageCount), 'Sonata');
}

test('taps, swipes and the song buttons move through a set', async ({ page }) => {
  await performFriday(page);
  await tapStage(page, 0.9);
  await expectPage(page, 'Opener', 2);

  const stage = page.getByTestId('stage');
  await dragThrough(page, [
    await getPositionIn(stage, 0.7, 0.3),
    await getPositionIn(stage, 0.3, 0.3),
  ]);
  await expectPage(page, 'Ballad', 1);
  await expect(page.getByTestId('viewer-header')).toContainText('2/4');

  await tapStage(page, 0.1);
  await expectPage(page, 'Opener', 2);
  await pressButton(page, 'Next song');
  await pressButton(page, 'Next song');
  await expect(page.getByRole('heading', { name: 'New Tune' })).toBeVisible();
  await tapStage(page, 0.9);
  await expectPage(page, 'Closer', 1);
  await expect(getButton(page, 'Next song')).toBeDisabled();
});

test('each pedal key turns, across songs and while annotating', async ({ page }) => {
  await performFriday(page);
  await pressControl(page, 'Annotate');
  const turns = [
    ['ArrowRight', 'Opener', 2],
    ['PageDown', 'Ballad', 1],
    ['Space', 'Ballad', 2],
    ['PageUp', 'Ballad', 1],
    ['ArrowLeft', 'Opener', 2],
    ['ArrowUp', 'Opener', 1],
    ['Enter', 'Opener', 2],
    ['ArrowDown', 'Ballad', 1],
  ];
  for (const [key, title, pageNumber] of turns) {
    await page.keyboard.press(key);
    await expectPage(page, title, pageNumber);
  }
  await expect(page.getByRole('toolbar', { name: 'Annotate' })).toBeVisible();
});

test('a pedal held down turns one page', async ({ page }) => {
  await performFriday(page);
  // Each further `down` without an `up` is a repeat.
  for (let count = 0; count < 5; count += 1) await page.keyboard.down('PageDown');
  await page.keyboard.up('PageDown');
  await page.keyboard.press('PageDown');
  await expectPage(page, 'Ballad', 1);
});

test('a palm in a turn zone does not turn while annotating', async ({ page }) => {
  await performFriday(page);
  await pressControl(page, 'Annotate');
  await tapStage(page, 0.97);
  await page.keyboard.press('PageDown');
  await expectPage(page, 'Opener', 2);
});

test('one song has its own key in each set, and the library keeps its own', async ({ page }) => {
  const expectCloser = (bars) =>
    expect(getShownPage(page, 'Closer')).toHaveAccessibleName(new RegExp(bars));
  await performFriday(page);
  await pressButton(page, 'Song list');
  await pressButton(page, '4. Closer');
  await pressControl(page, 'Transpose up');
  await pressControl(page, 'Transpose up');
  await expectCloser('D . Bm . G . A7');
  await pressButton(page, 'Back');

  await restartApp(page);
  await performSetlist(page, 'Sunday');
  await expectCloser('E♭ . Cm . A♭ . B♭7');
  await pressButton(page, 'Back');
  await openTab(page, 'Library');
  await openScore(page, 'Closer');
  await expectCloser('C . Am . F . G7');
});

test('a request is played and the set goes on from the same page', async ({ page }) => {
  await performFriday(page);
  await page.keyboard.press('PageDown');
  await pressControl(page, 'Find a song');
  await page.keyboard.type('happy b');
  await page.getByRole('dialog').getByText('Happy Birthday').click();
  await expectPage(page, 'Happy Birthday', 1);
  await page.keyboard.press('PageDown');
  await expectPage(page, 'Opener', 2);
});

test('a killed app offers to resume at the same song and page', async ({ page }) => {
  await performFriday(page);
  await pressButton(page, 'Next song');
  await page.keyboard.press('PageDown');
  await expectPage(page, 'Ballad', 2);
  await restartApp(page);
  await pressButton(page, 'Resume');
  await expectPage(page, 'Ballad', 2);
});

test('a placeholder becomes a chart without leaving the set', async ({ page }) => {
  await performFriday(page);
  await pressButton(page, 'Song list');
  await pressButton(page, '3. New Tune');
  await pressButton(page, 'Make a chart');
  await page.getByLabel('Chords and lyrics').fill('| Dm7 | G7 |');
  await pressButton(page, 'Done');
  await expect(getShownPage(page, 'New Tune')).toHaveAccessibleName(/Dm7 . G7/);
});

test('at fit width a turn first scrolls to the rest of the page', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 700 });
  await performFriday(page, { pageFit: 'width' });
  await page.keyboard.press('PageDown');
  await expect
    .poll(async () => (await getShownPage(page, 'Opener').boundingBox()).y)
    .toBeLessThan(0);
  await page.keyboard.press('PageDown');
  await expectPage(page, 'Opener', 2);
});

test('auto-scroll runs on into the next page', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 600 });
  await openPdf(page, 4, { autoScrollSpeed: 10 });
  await pressControl(page, 'Display');
  await selectOption(page, 'Scroll');
  await pressButton(page, 'Close');
  await page.keyboard.press('PageDown');
  await pressControl(page, 'Auto-scroll');
  await expect(page.getByTestId('viewer-header')).toContainText('Page 2/4');
});

test('the pedal follows the page order of a PDF', async ({ page }) => {
  await openPdf(page, 4);
  await pressControl(page, 'Page order');
  await page.getByLabel('Pages in playing order').fill('1, 2, 3, 2, 4');
  await pressButton(page, 'Save order');
  await expect(page.getByTestId('viewer-header')).toContainText('1/5');

  for (const filePageIndex of ['1', '2', '1', '3']) {
    await page.keyboard.press('PageDown');
    await expect(getShownPdfCanvas(page)).toHaveAttribute('data-file-page-index', filePageIndex);
  }
});

test('an automatic crop enlarges the music and survives a restart', async ({ page }) => {
  await openPdf(page, 1);
  const uncroppedWidth = await measurePdfWidth(page);
  await findCropMargins(page);
  await pressButton(page, 'Done');
  await expect(page.getByRole('dialog')).toBeHidden();

  await restartApp(page);
  await openScore(page, 'Sonata');
  expect(await measurePdfWidth(page)).toBeGreaterThan(uncroppedWidth * 1.1);
});

test('paging through 500 pages keeps a bounded number of views mounted', async ({ page }) => {
  await openPdf(page, 500);
  await page.evaluate(() => {
    window.maxViewCount = 0;
    new MutationObserver(() => {
      const viewCount = document.querySelectorAll('[data-testid="pdf-tile"]').length;
      window.maxViewCount = Math.max(window.maxViewCount, viewCount);
    }).observe(document.body, { childList: true, subtree: true });
  });
  for (let pageNumber = 2; pageNumber <= 500; pageNumber += 1) {
    await page.keyboard.press('PageDown');
    if (pageNumber % 50 === 0) await expectPage(page, 'Sonata', pageNumber);
  }
  expect(await page.evaluate(() => window.maxViewCount)).toBeLessThanOrEqual(MAX_VIEW_COUNT);
});
