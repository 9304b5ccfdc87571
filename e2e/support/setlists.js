import { openTab, pressButton } from './app';

/** Opens the Setlists tab and the setlist with `name`, in either layout. */
export async function openSetlist(page, name) {
  await openTab(page, 'Setlists');
  await page
    .getByTestId('setlist-row')
    .filter({ has: page.getByText(name, { exact: true }) })
    .click();
  await page.getByRole('heading', { name, exact: true }).waitFor();
}

/** Returns the titles of the open setlist's songs, in order. */
export function getSongTitles(page) {
  return page.getByTestId('setlist-item-title');
}

/** Puts `text` on the clipboard, presses `buttonName` and continues to Setlist Match. */
export async function pasteList(page, buttonName, text) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((clipboardText) => navigator.clipboard.writeText(clipboardText), text);
  await pressButton(page, buttonName);
  await pressButton(page, 'Find the songs');
}

/** Creates the first setlist of a library, with the scores named by `titles`, and leaves it open. */
export async function createSetlist(page, name, titles) {
  await openTab(page, 'Setlists');
  await pressButton(page, 'New setlist');
  await page.getByLabel('Setlist name').fill(name);
  await pressButton(page, 'Create');
  await pressButton(page, 'Add songs');
  for (const title of titles) await page.getByRole('checkbox', { name: title }).click();
  await pressButton(page, `Add ${titles.length} songs`);
}
