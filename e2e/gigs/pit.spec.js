import { PAGE_COLORS } from '../../src/constants/pageColors';
import { getScoreRow, launchApp, pressButton, restartApp } from '../support/app';
import { createScannedFile } from '../support/gigFiles';
import { getPositionIn, importAndOpen, selectOption } from '../support/markup';
import { getStaff, tapStaff } from '../support/staffEditor';
import { expect, test } from '../support/test';
import {
  findCropMargins,
  getShownPage,
  getShownPdfCanvas,
  measurePdfWidth,
  openScore,
  pressControl,
} from '../support/viewer';

const TITLE = 'Reed 2';
const NIGHT_INK = PAGE_COLORS.night.foreground;

async function tapPage(page, xFraction, yFraction) {
  const { x, y } = await getPositionIn(page.getByTestId('markup-surface'), xFraction, yFraction);
  await page.mouse.click(x, y);
}

test('a pit player crops and marks a scanned part, and plays it in night mode by pedal', async ({
  page,
}) => {
  await launchApp(page);
  await importAndOpen(page, await createScannedFile(page, `${TITLE}.pdf`, 3), TITLE);

  await test.step('crop every page', async () => {
    const uncroppedWidth = await measurePdfWidth(page);
    await findCropMargins(page);
    await pressButton(page, 'Copy to all');
    await pressButton(page, 'Done');
    await expect.poll(() => measurePdfWidth(page)).toBeGreaterThan(uncroppedWidth * 1.2);
  });

  await test.step('write the missing cue on an inserted stave', async () => {
    await pressControl(page, 'Insert');
    await pressButton(page, 'Insert stave');
    await tapPage(page, 0.5, 0.14);
    await pressButton(page, 'Write notes');
    await tapStaff(page, getStaff(page, 1), { staffPosition: 4, xFraction: 0.93 });
    await expect(getStaff(page, 1)).toHaveAccessibleName(/F5 quarter/);
    await pressButton(page.getByRole('dialog'), 'Done');
  });

  await test.step('mark the cut and skip its page', async () => {
    await selectOption(page, 'Cue');
    await tapPage(page, 0.6, 0.5);
    await selectOption(page, 'Cut');
    await page.getByRole('textbox', { name: 'Text' }).fill('Cut to 64');
    await pressButton(page, 'Add cue');
    await pressButton(page, 'Done');
    await pressControl(page, 'Page order');
    await page.getByLabel('Pages in playing order').fill('1, 3');
    await pressButton(page, 'Save order');
  });

  await test.step('switch to night mode', async () => {
    await pressControl(page, 'Display');
    await page.getByRole('switch', { name: 'Night mode' }).click();
    await pressButton(page, 'Close');
    await pressButton(page, 'Back');
    await getScoreRow(page, TITLE).waitFor();
  });

  await test.step('play it by pedal after a restart', async () => {
    await restartApp(page);
    await openScore(page, TITLE);
    const visiblePage = page.getByTestId('visible-page');
    await expect(visiblePage.getByText('Cut to 64')).toBeVisible();
    await expect(visiblePage.locator(`path[fill="${NIGHT_INK}"]`).first()).toBeAttached();

    await page.keyboard.press('PageDown');
    await expect(getShownPdfCanvas(page)).toHaveAttribute('data-file-page-index', '2');
    await page.keyboard.press('PageUp');
    await expect(getShownPage(page, TITLE, 1)).toBeVisible();
  });
});
