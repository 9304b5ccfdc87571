import { createDemoLibrary } from '../../dev/demo/demoLibrary';
import { getButton, openTab, pressButton } from '../support/app';
import {
  captureConfirmation,
  captureSheet,
  closeSheet,
  failDatabaseWrites,
  getSheet,
  pressSheetRow,
} from '../support/scenes';
import { getSongTitles, openSetlist } from '../support/setlists';

const PASTED_LIST = `Set 1
1. after youve gone (Bb)
2. last train home - Maya sings
3. Riverside G Tom
4. Moonlight Ferry
5. ~Amazing Grace~
Set 2
1. AVALON
2. careless love
3. Whispering`;
const NO_SPACE_PATTERN = /Not enough space to save/;

async function visitSetlists(page, capture) {
  await openTab(page, 'Setlists');
  await page.getByTestId('setlist-row').first().waitFor();
  await capture('index');
  await openSetlist(page, 'Friday at the Boathouse');
  await getSongTitles(page).first().waitFor();
  await capture('detail');
  for (const [buttonName, name] of [
    ['Edit Avalon', 'item'],
    ['Edit Moonlight Ferry', 'placeholder'],
    ['More for this setlist', 'menu'],
    ['Export', 'export'],
  ]) {
    await pressButton(page, buttonName);
    await captureSheet(page, capture, name);
  }
  await pressButton(page, 'More for this setlist');
  await pressSheetRow(page, 'Change the date');
  await captureSheet(page, capture, 'date');
  await pressButton(page, 'More for this setlist');
  await pressSheetRow(page, 'Delete');
  await captureConfirmation(page, capture, 'delete');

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

  await failDatabaseWrites(page);
  await pressButton(page, 'Edit Last Tram Home');
  await pressSheetRow(page, 'Remove from setlist');
  await page.getByText(NO_SPACE_PATTERN).waitFor();
  await capture('failed-save');
}

async function visitSetlistMatch(page, capture) {
  await openTab(page, 'Setlists');
  await pressButton(page, 'Paste a list');
  await page.getByLabel('Song list').waitFor();
  await capture('paste');
  await page.getByLabel('Song list').fill('Set 1');
  await pressButton(page, 'Find the songs');
  await page.getByText(/No songs found/).waitFor();
  await capture('no-songs');
  await page.getByLabel('Song list').fill(PASTED_LIST);
  await pressButton(page, 'Find the songs');
  await page.getByTestId('match-row').first().waitFor();
  await capture('review');
  await page.getByRole('radio', { name: /Doubtful/ }).click();
  await getButton(page, 'Use Down by the Riverside').scrollIntoViewIfNeeded();
  await capture('doubtful');
  await page.getByTestId('match-row').getByText('Last Tram Home').click();
  await captureSheet(page, capture, 'options');

  await failDatabaseWrites(page);
  await pressButton(page, 'Save setlist');
  await page.getByText(NO_SPACE_PATTERN).waitFor();
  await capture('failed-save');
}

export const setlistTours = [
  { name: 'setlists', library: createDemoLibrary(), run: visitSetlists },
  { name: 'setlist-match', library: createDemoLibrary(), run: visitSetlistMatch },
];
