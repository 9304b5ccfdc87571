import { createDemoLibrary } from '../../dev/demo/demoLibrary';
import { openTab, pressButton } from '../support/app';
import { captureSheet, closeSheet, getSheet, pressSheetRow } from '../support/scenes';
import { getSongTitles, openSetlist } from '../support/setlists';

const PASTED_LIST = `Set 1
1. after youve gone (Bb)
2. AVALON
3. last train home - Maya sings
4. Moonlight Ferry`;

async function visitSetlists(page, capture) {
  await openTab(page, 'Setlists');
  await page.getByTestId('setlist-row').first().waitFor();
  await capture('index');
  await openSetlist(page, 'Friday at the Boathouse');
  await getSongTitles(page).first().waitFor();
  await capture('detail');
  for (const [buttonName, name] of [
    ['Edit Avalon', 'item'],
    ['More for this setlist', 'menu'],
    ['Export', 'export'],
  ]) {
    await pressButton(page, buttonName);
    await captureSheet(page, capture, name);
  }
  await pressButton(page, 'More for this setlist');
  await pressSheetRow(page, 'Change the date');
  await captureSheet(page, capture, 'date');

  await pressButton(page, 'Add songs');
  await getSheet(page).getByRole('checkbox').first().click();
  await capture('add-songs');
  await getSheet(page).getByRole('searchbox').fill('zydeco');
  await page.getByText('No matches').waitFor();
  await capture('add-songs-no-results');
  await closeSheet(page);

  await pressButton(page, 'Edit Avalon');
  await pressSheetRow(page, 'Remove from setlist');
  await page.getByRole('status').waitFor();
  await capture('undo');
}

async function visitSetlistMatch(page, capture) {
  await openTab(page, 'Setlists');
  await pressButton(page, 'Paste a list');
  await page.getByLabel('Song list').waitFor();
  await capture('paste');
  await page.getByLabel('Song list').fill(PASTED_LIST);
  await pressButton(page, 'Find the songs');
  await page.getByTestId('match-row').first().waitFor();
  await capture('review');
  await page.getByTestId('match-row').getByText('Last Tram Home').click();
  await captureSheet(page, capture, 'options');
}

export const setlistTours = [
  { name: 'setlists', library: createDemoLibrary(), run: visitSetlists },
  { name: 'setlist-match', library: createDemoLibrary(), run: visitSetlistMatch },
];
