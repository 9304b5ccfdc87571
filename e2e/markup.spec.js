import { createHash } from 'node:crypto';

import { degrees, PDFDocument, rgb } from '@cantoo/pdf-lib';

import { createPdfFile, getButton, launchApp, pressButton, restartApp } from './support/app';
import {
  dragThrough,
  drawCircle,
  expectCircleOnNote,
  findColorCenter,
  getInk,
  getPositionIn,
  importAndOpen,
  listStoredPdfHashes,
  moveFingers,
  NOTE_CHANNELS,
  selectOption,
  startAnnotating,
  startAnnotatingNote,
} from './support/markup';
import { getStaff, tapStaff } from './support/staffEditor';
import { expect, test } from './support/test';
import { getShownPage, openScore, pressControl } from './support/viewer';

const BLUE = '#1C5FD4';

/** Returns a PDF whose page has Rotate 90 and one green note, off centre. */
async function createRotatedFile() {
  const pdfDocument = await PDFDocument.create();
  const pdfPage = pdfDocument.addPage([595, 842]);
  pdfPage.setRotation(degrees(90));
  pdfPage.drawRectangle({ x: 120, y: 200, width: 300, height: 450, borderWidth: 2 });
  pdfPage.drawCircle({ x: 220, y: 320, size: 6, color: rgb(0, 1, 0) });
  return { name: 'Rotated.pdf', buffer: Buffer.from(await pdfDocument.save()) };
}

async function openNotePage(page) {
  await startAnnotatingNote(page, await createRotatedFile());
}

async function openChart(page) {
  const source = '| C | Am | F | G |\n| Dm | G7 | C | C |';
  await launchApp(page, { library: { scores: [{ title: 'Tune', source }] } });
  await openScore(page, 'Tune');
}

/** Taps just inside the second staff of `createPdfFile`, which snaps to the gap above it. */
async function insertStaveAfterFirstSystem(page) {
  await pressControl(page, 'Insert');
  await pressButton(page, 'Insert stave');
  const { x, y } = await getPositionIn(page.getByTestId('markup-surface'), 0.5, 0.3);
  await page.mouse.click(x, y);
  await page.getByTestId('selected-insertion').waitFor();
}

async function reopenAfterRestart(page, title) {
  await pressButton(page, 'Back');
  await getButton(page, `More for ${title}`).waitFor();
  await restartApp(page);
  await openScore(page, title);
}

test('an inserted stave and its drawing survive a restart, and the PDF is unchanged', async ({
  page,
}) => {
  const file = await createPdfFile('Sonata.pdf', 2);
  await launchApp(page);
  await importAndOpen(page, file, 'Sonata');
  await insertStaveAfterFirstSystem(page);
  await drawCircle(page, await getPositionIn(page.getByTestId('selected-insertion'), 0.3, 0.5), 10);
  await expect(getInk(page, BLUE)).toHaveCount(1);
  const pathData = await getInk(page, BLUE).getAttribute('d');
  await pressButton(page, 'Done');

  await reopenAfterRestart(page, 'Sonata');

  await expect(getInk(page, BLUE)).toHaveAttribute('d', pathData);
  await startAnnotating(page);
  await pressButton(page, 'Adjust stave');
  await expect(page.getByText('1 stave', { exact: true })).toBeVisible();
  // In page units, the first staff ends at 292 and the second starts at 424.
  const splitY = await page
    .getByRole('slider', { name: 'Move stave' })
    .getAttribute('aria-valuenow');
  expect(Math.abs(splitY - 358)).toBeLessThan(10);
  expect(await listStoredPdfHashes(page)).toEqual([
    createHash('sha256').update(file.buffer).digest('hex'),
  ]);
});

test('notes written on a stave inserted in a PDF are engraved after a restart', async ({
  page,
}) => {
  await launchApp(page);
  await importAndOpen(page, await createPdfFile('Sonata.pdf', 2), 'Sonata');
  await insertStaveAfterFirstSystem(page);
  await pressButton(page, 'Write notes');
  await tapStaff(page, getStaff(page, 1), { staffPosition: 4, xFraction: 0.93 });
  await expect(getStaff(page, 1)).toHaveAccessibleName(/F5 quarter/);
  await pressButton(page.getByRole('dialog'), 'Done');
  await pressButton(page, 'Done');

  await reopenAfterRestart(page, 'Sonata');

  await expect(
    page.getByTestId('visible-page').locator('path[fill="#16181D"]').first(),
  ).toBeAttached();
  await startAnnotating(page);
  await pressButton(page, 'Adjust stave');
  await pressButton(page, 'Edit notes');
  await expect(getStaff(page, 1)).toHaveAccessibleName(/F5 quarter/);
});

test('a stroke on a page with Rotate 90 stays on its note through rotation, crop and restart', async ({
  page,
}) => {
  await openNotePage(page);
  await drawCircle(page, await findColorCenter(page, NOTE_CHANNELS), 18);
  await pressButton(page, 'Done');
  await expectCircleOnNote(page);

  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width: height, height: width });
  await expectCircleOnNote(page);

  await pressControl(page, 'Crop');
  const cropEdge = page.getByLabel('Crop left edge');
  const start = await getPositionIn(cropEdge, 0.5, 0.5);
  await dragThrough(page, [start, { x: start.x + 60, y: start.y }]);
  await pressButton(page, 'Done');
  await expect(cropEdge).toBeHidden();
  await expectCircleOnNote(page);

  await reopenAfterRestart(page, 'Rotated');
  await expectCircleOnNote(page);
});

test('two fingers zoom without drawing, and a stroke then lands under the pointer', async ({
  page,
}) => {
  await openNotePage(page);
  const { x, y } = await findColorCenter(page, NOTE_CHANNELS);
  const surface = page.getByTestId('markup-surface');
  const { width } = await surface.boundingBox();
  const spreads = Array.from({ length: 16 }, (_, index) => 30 + 5 * index);
  await moveFingers(
    page,
    spreads.map((spread) => [
      { x: x - spread, y },
      { x: x + spread, y },
    ]),
  );
  await expect
    .poll(() => surface.evaluate((element) => element.offsetWidth))
    .toBeGreaterThan(width * 1.3);
  await expect(getButton(page, 'Undo')).toBeDisabled();

  await expect.poll(() => findColorCenter(page, NOTE_CHANNELS)).not.toBeNull();
  await drawCircle(page, await findColorCenter(page, NOTE_CHANNELS), 40);
  await pressButton(page, 'Done');

  await expectCircleOnNote(page);
});

test('a palm in a turn zone does not turn the page while annotating', async ({ page }) => {
  await launchApp(page, { settings: { isStylusOnly: true } });
  await importAndOpen(page, await createPdfFile('Sonata.pdf', 3), 'Sonata');
  await startAnnotating(page);

  await moveFingers(page, [[await getPositionIn(page.getByTestId('markup-surface'), 0.95, 0.4)]]);
  await moveFingers(page, [[await getPositionIn(page.getByTestId('stage'), 0.95, 0.4)]]);
  await pressButton(page, 'Next page');

  await expect(getShownPage(page, 'Sonata', 2)).toBeVisible();
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a cue on a chart stays in place when the chart is transposed', async ({ page }) => {
  await openChart(page);
  await startAnnotating(page);
  await selectOption(page, 'Cue');
  const { x, y } = await getPositionIn(page.getByTestId('markup-surface'), 0.6, 0.2);
  await page.mouse.click(x, y);
  await page.getByRole('textbox', { name: 'Text' }).fill('Stop');
  await pressButton(page, 'Add cue');
  await pressButton(page, 'Done');
  const cue = page.getByTestId('visible-page').getByText('Stop');
  const cueBox = await cue.boundingBox();

  await pressControl(page, 'Transpose up');

  await expect(getShownPage(page, 'Tune')).toHaveAccessibleName(/B♭m|Bbm/);
  expect(await cue.boundingBox()).toEqual(cueBox);
});

test('notes on a stave inserted in a chart are transposed with it', async ({ page }) => {
  await openChart(page);
  await insertStaveAfterFirstSystem(page);
  await pressButton(page, 'Write notes');
  await tapStaff(page, getStaff(page, 1), { staffPosition: 4, xFraction: 0.93 });
  await pressButton(page.getByRole('dialog'), 'Done');
  await pressButton(page, 'Done');
  const marksCanvas = page.getByTestId('visible-page').locator('svg').last();
  const writtenEngraving = await marksCanvas.innerHTML();

  await pressControl(page, 'Transpose down');

  await expect.poll(() => marksCanvas.innerHTML()).not.toBe(writtenEngraving);
  await startAnnotating(page);
  await pressButton(page, 'Adjust stave');
  await pressButton(page, 'Edit notes');
  await expect(getStaff(page, 1)).toHaveAccessibleName(/E5 quarter/);
});
