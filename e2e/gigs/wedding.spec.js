import { launchApp, openTab, pressButton, receiveSharedFile } from '../support/app';
import { createIrealFile } from '../support/gigFiles';
import { importFiles } from '../support/import';
import { pasteList } from '../support/setlists';
import { expect, test } from '../support/test';
import { getShownPage, pressControl } from '../support/viewer';

const CHARTS = createIrealFile('Standards', [
  ['Copper Moon', 'C', '[C^7 |A-7 |D-7 |G7 Z'],
  ['Harbour Lanterns', 'F', '[F^7 |C7 Z'],
  ['Paper Valentine', 'Eb', '[C-7 |F-7 |Bb7 |Eb6 Z'],
  ['The Last Tram Home', 'G', '[G6 |D7 Z'],
  ['Happy Returns', 'F', '[F |C7 Z'],
]);
const SETLIST_NAME = 'Hannah and Tom';
const MESSAGE = `${SETLIST_NAME}

Set 1
1. Copper moon - Eb - Maya
2. Harbor Lanterns (G) Joe

Set 2
1. Paper Valentine, Cm, Maya

Set 3
1. The slow one - A - Joe
2. Confetti - Db - Maya`;
const EXPECTED_ITEMS = [
  /Copper Moon.*Maya.*E♭/,
  /Harbour Lanterns.*Joe.*G/,
  /Paper Valentine.*Maya.*Cm/,
  /The Last Tram Home.*Joe.*A/,
  /Confetti.*Placeholder.*Maya.*D♭/,
];

test('a wedding keyboardist pastes three sets, plays a request and sends the set to a dep', async ({
  page,
  secondPage,
}) => {
  await launchApp(page);
  await importFiles(page, [CHARTS]);
  await pressButton(page, 'Done');

  await test.step('paste the sets and fix the doubtful lines', async () => {
    await openTab(page, 'Setlists');
    await pasteList(page, 'Paste a list', MESSAGE);
    await pressButton(page, 'Confirm');
    await page.getByTestId('match-row').filter({ hasText: 'The slow one' }).click();
    await pressButton(page, 'Choose score');
    await page.getByRole('dialog').getByRole('searchbox').fill('tram');
    await page.getByRole('dialog').getByText('The Last Tram Home').click();
    await pressButton(page, 'Save setlist');
    await expect(page.getByTestId('setlist-item')).toContainText(EXPECTED_ITEMS);
  });

  await test.step('perform in the singers’ keys', async () => {
    await pressButton(page, 'Perform');
    await expect(getShownPage(page, 'Copper Moon')).toHaveAccessibleName(/E♭maj7 . Cm7/);
    await pressButton(page, 'Next song');
    await expect(getShownPage(page, 'Harbour Lanterns')).toHaveAccessibleName(/Gmaj7 . D7/);
    await pressButton(page, 'Next song');
    await expect(getShownPage(page, 'Paper Valentine')).toHaveAccessibleName(/Cm7 . Fm7/);
  });

  await test.step('take a request and return to the set', async () => {
    await pressControl(page, 'Find a song');
    await page.getByRole('dialog').getByRole('searchbox').fill('happy');
    await page.getByRole('dialog').getByText('Happy Returns').click();
    await expect(getShownPage(page, 'Happy Returns')).toBeVisible();
    await pressButton(page, 'Back to Paper Valentine');
    await expect(getShownPage(page, 'Paper Valentine')).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('send the set to a dep, who has none of the music', async () => {
    await pressButton(page, 'Export');
    const pack = await receiveSharedFile(page, () => page.getByText('Setlist with scores').click());
    await launchApp(secondPage);
    await importFiles(secondPage, [pack]);
    await pressButton(secondPage, 'Save setlist');
    await expect(secondPage.getByTestId('setlist-item')).toContainText(EXPECTED_ITEMS);
    await pressButton(secondPage, 'Perform');
    await expect(getShownPage(secondPage, 'Copper Moon')).toHaveAccessibleName(/E♭maj7 . Cm7/);
  });
});
