import { getScoreRow, pressButton } from './app';
import { openSetlist } from './setlists';
import { expect } from './test';

/** Returns the shown page of a song, once it is drawn. A chart's name goes on to list its bars. */
export function getShownPage(page, title, pageNumber = 1) {
  return page
    .locator('[data-testid="visible-page"]:not([aria-busy="true"])')
    .getByRole('img', { name: `${title}, page ${pageNumber}` });
}

export async function openScore(page, title) {
  await getScoreRow(page, title).click();
  await getShownPage(page, title).waitFor();
}

export async function performSetlist(page, name) {
  await openSetlist(page, name);
  await pressButton(page, 'Perform');
  await page.getByTestId('viewer-header').waitFor();
}

/** Taps the page area at fractions of its width and height. */
export async function tapStage(page, xFraction, yFraction = 0.3) {
  const { x, y, width, height } = await page.getByTestId('stage').boundingBox();
  await page.mouse.click(x + width * xFraction, y + height * yFraction);
}

/** Opens the viewer's controls and presses one of them. */
export async function pressControl(page, name) {
  if (!(await page.getByTestId('viewer-controls').isVisible())) {
    await pressButton(page, 'Show controls');
  }
  await pressButton(page, name);
}

/** Returns the canvas of the shown PDF page. Its `data-file-page-index` is the page in the file. */
export function getShownPdfCanvas(page) {
  return page.locator('[data-testid="pdf-tile"][style*="opacity: 1;"] canvas').first();
}

export async function measurePdfWidth(page) {
  return (await getShownPdfCanvas(page).boundingBox()).width;
}

/** Opens the crop editor, and waits until it has found the margins of the shown page. */
export async function findCropMargins(page) {
  await pressControl(page, 'Crop');
  await pressButton(page, 'Auto');
  const leftEdge = page.getByRole('slider', { name: 'Crop left edge' });
  await expect(leftEdge).not.toHaveAttribute('aria-valuenow', '0');
}
