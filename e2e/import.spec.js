import {
  chooseFiles,
  createPdfFile,
  getButton,
  getScoreRow,
  launchApp,
  pressButton,
  pressScoreAction,
  restartApp,
} from './support/app';
import { createTextFile, importFiles } from './support/import';
import { expect, test } from './support/test';
import { getShownPage, openScore } from './support/viewer';

function getResult(page, fileName) {
  return page.getByTestId('import-result').filter({ hasText: fileName });
}

async function takePhoto(page, buttonName, { width, height }) {
  const buffer = await page.screenshot({ type: 'jpeg', clip: { x: 0, y: 0, width, height } });
  await chooseFiles(page, () => pressButton(page, buttonName), [{ name: 'photo.jpg', buffer }]);
}

async function dragBy(page, locator, offset) {
  const { x, y, width, height } = await locator.boundingBox();
  await locator.hover();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, { steps: 5 });
  await page.mouse.up();
}

test.beforeEach(({ page }) => launchApp(page));

test('imports a mix of files, and a damaged one stops nothing', async ({ page }) => {
  await importFiles(page, [
    createTextFile('Torn.pdf', '%PDF-1.7 and no more'),
    await createPdfFile('Avalon.pdf', 2),
    createTextFile('grace', '{title: Amazing Grace}\r\nA[G]mazing [C]grace'),
  ]);
  await expect(getResult(page, 'Torn.pdf')).toContainText(
    'Could not read Torn.pdf: unsupported or damaged',
  );
  await pressButton(page, 'Add 1 chart');
  await pressButton(page, 'Done');

  await restartApp(page);
  await expect(page.getByTestId('score-row')).toHaveCount(2);
  await expect(getScoreRow(page, 'Amazing Grace')).toBeVisible();
  await openScore(page, 'Avalon');
});

test('acceptance check 5: with the camera denied, file import still works', async ({
  page,
  context,
}) => {
  // Granting an empty list denies every permission.
  await context.grantPermissions([]);
  await pressButton(page, 'Import');
  await pressButton(page, 'Camera');
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();

  await chooseFiles(page, () => pressButton(page, 'Choose files'), [
    await createPdfFile('Avalon.pdf', 1),
  ]);
  await expect(getResult(page, 'Avalon.pdf')).toContainText('Added');
});

test('three captured pages survive a restart and become one score', async ({ page }) => {
  await pressButton(page, 'Import');
  await takePhoto(page, 'Camera', { width: 300, height: 400 });
  await takePhoto(page, 'Take another page', { width: 300, height: 300 });
  await expect(page.getByRole('radio', { name: 'Page 2' })).toBeChecked();
  await takePhoto(page, 'Take another page', { width: 380, height: 190 });
  await expect(page.getByRole('radio', { name: 'Page 3' })).toBeChecked();

  await pressButton(page, 'Rotate');
  const corner = page.getByRole('slider', { name: 'Top left corner' });
  await dragBy(page, corner, { x: 60, y: 0 });
  await expect(corner).not.toHaveAttribute('aria-valuenow', '0');
  for (const pageNumber of [2, 1]) {
    await pressButton(page, 'Earlier');
    await expect(page.getByRole('radio', { name: `Page ${pageNumber}` })).toBeChecked();
  }

  await restartApp(page);
  await pressButton(page, 'Import');
  await page.getByText('Finish your photo score').click();
  await pressButton(page, 'Save 3 pages');
  await page.getByRole('textbox', { name: 'Title' }).fill('Paper Chart');
  await pressButton(page, 'Save score');
  await pressButton(page, 'Open');

  await expect(page.getByText('Page 1/3')).toBeVisible();
  // The wide photo is now first, turned upright and cropped narrower than 1:2.
  const { width, height } = await getShownPage(page, 'Paper Chart').boundingBox();
  expect(height / width).toBeGreaterThan(2.1);
});

test('splits a fake book by its index, with a page offset', async ({ page }) => {
  await importFiles(page, [await createPdfFile('Gig Book.pdf', 8)]);
  await pressButton(page, 'Done');
  await pressScoreAction(page, 'Gig Book', 'Split into songs');
  await chooseFiles(page, () => pressButton(page, 'Load index'), [
    createTextFile('index.csv', 'Gig Book\r\nTitle;Page\r\nAvalon;1\r\nIndiana;3\r\nWhispering;6'),
  ]);
  await pressButton(page, 'Increase page offset');
  await expect(page.getByRole('img', { name: 'Page 2' })).toBeVisible();
  await expect(getButton(page, 'Indiana, page 4–6')).toBeVisible();
  await pressButton(page, 'Add 3 songs');
  await pressButton(page, 'Add to library');

  await expect(page.getByTestId('score-row')).toHaveCount(4);
  await openScore(page, 'Indiana');
  await expect(page.getByText('Page 1/3')).toBeVisible();
});

test('a pasted iReal Pro playlist becomes charts and a setlist', async ({ page }) => {
  const songs = ['Last Tram, The', 'Copper Moon'].map(
    (title) => `${title}=Vale Nora=Waltz=G=n={*AT34G^7 |A-7 D7}`,
  );
  await pressButton(page, 'Import');
  await pressButton(page, 'iReal link');
  await page
    .getByRole('textbox', { name: 'Link' })
    .fill(`irealbook://${encodeURIComponent(`${songs.join('=')}=Friday`)}`);
  await pressButton(page, 'Import link');
  await pressButton(page, 'Open setlist');
  await pressButton(page, 'Perform');
  await expect(getShownPage(page, 'The Last Tram')).toBeVisible();
});

test('a file that another app opens is imported', async ({ page }) => {
  await page.evaluate(() => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File(['{title: Swing Low}\nSwing [D]low'], 'song.cho'));
    window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
  });
  await expect(getResult(page, 'song.cho')).toContainText('Swing Low');
});
