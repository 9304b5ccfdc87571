import { getScoreRow, launchApp, pressButton, pressScoreAction, restartApp } from './support/app';
import { getStaff, tapStaff } from './support/staffEditor';
import { expect, test } from './support/test';

// The end of a system's last bar, on a phone and on a tablet.
const STAFF_END = 0.93;

async function openNewManuscript(page) {
  await launchApp(page);
  await pressButton(page, 'New manuscript');
  await getStaff(page, 1).waitFor();
}

function pressToggle(page, name) {
  return page.getByRole('switch', { name, exact: true }).click();
}

test('a quarter note entered on a staff below the fold scrolls that staff into view', async ({
  page,
}) => {
  await openNewManuscript(page);
  // The window is shortened until the fold crosses the second staff, just under its top line.
  const staff = getStaff(page, 2);
  await page.setViewportSize({ ...page.viewportSize(), height: 600 });
  const getHiddenHeight = async () => {
    const [paper, box] = await Promise.all(
      [page.getByTestId('staff-paper'), staff].map((locator) => locator.boundingBox()),
    );
    return box.y + box.height - (paper.y + paper.height);
  };
  const height = Math.round(600 + (await getHiddenHeight()) - 90);
  await page.setViewportSize({ ...page.viewportSize(), height });
  await expect(staff).not.toBeInViewport({ ratio: 0.7 });

  await pressToggle(page, 'Quarter note');
  await tapStaff(page, staff, { staffPosition: 4, xFraction: STAFF_END });

  await expect(staff).toHaveAccessibleName(/F5 quarter$/);
  await expect(staff).toBeInViewport({ ratio: 0.99 });
});

test('a note that overflows its bar is tied into the next one', async ({ page }) => {
  await openNewManuscript(page);
  await tapStaff(page, getStaff(page, 1), { xFraction: STAFF_END });
  await pressToggle(page, 'Whole note');
  await tapStaff(page, getStaff(page, 1), { staffPosition: -2, xFraction: STAFF_END });

  await expect(getStaff(page, 1)).toHaveAccessibleName(/B4 quarter, G4 dotted half tied$/);
  await expect(getStaff(page, 2)).toHaveAccessibleName(/^Bar \d: G4 quarter/);
});

test('a lead sheet is saved without asking and is whole after a restart', async ({ page }) => {
  await openNewManuscript(page);
  await pressButton(page, 'Add a title');
  await page.getByRole('textbox', { name: 'Title' }).fill('Morning Tune');
  await pressButton(page, 'Back to the music');
  await tapStaff(page, getStaff(page, 1), { xFraction: STAFF_END });
  await pressToggle(page, 'Flat');
  await pressButton(page, 'Chord symbol');
  await page.getByRole('textbox', { name: 'Chord' }).fill('gm7');
  await pressButton(page, 'Set chord');
  await expect(page.getByText('Saving…')).toBeHidden();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  await restartApp(page);
  await expect(getScoreRow(page, 'Morning Tune')).toBeVisible();
  await pressScoreAction(page, 'Morning Tune', 'Edit');
  await expect(getStaff(page, 1)).toHaveAccessibleName(/B♭4 quarter under Gm7$/);
});

test('a deleted bar comes back with Undo', async ({ page }) => {
  await openNewManuscript(page);
  await tapStaff(page, getStaff(page, 1), { xFraction: STAFF_END });
  await pressButton(page, 'Edit bar');
  await pressButton(page, 'Delete this bar');
  await expect(getStaff(page, 1)).not.toHaveAccessibleName(/B4/);

  await pressButton(page, 'Undo');
  await expect(getStaff(page, 1)).toHaveAccessibleName(/B4 quarter$/);
});

test('bars added at the end scroll into view', async ({ page }) => {
  await openNewManuscript(page);
  await pressButton(page, 'Edit bar');
  for (let step = 0; step < 7; step += 1) await pressButton(page, 'Increase bar number');
  await pressButton(page, 'Close');
  await pressButton(page, 'Add 4 bars');

  await expect(page.getByRole('img', { name: /^Bar 9: empty/ })).toBeInViewport({ ratio: 0.99 });
});
