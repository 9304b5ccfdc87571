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
