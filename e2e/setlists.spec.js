import {
  chooseFiles,
  getButton,
  getScoreRow,
  launchApp,
  openTab,
  pressButton,
  receiveSharedFile,
  restartApp,
} from './support/app';
import { getSongTitles, openSetlist, pasteList } from './support/setlists';
import { expect, test } from './support/test';
import { performSetlist } from './support/viewer';

const SCORES = [
  { title: 'Avalon', key: 'F', source: '| F | C7 |' },
  { title: 'Blue Moon', key: 'C' },
  { title: 'Dinah', key: 'G' },
];
const LIBRARY = {
  scores: SCORES,
  setlists: [{ name: 'Friday Gig', items: ['Avalon', 'Blue Moon', 'Dinah'] }],
};

async function dragSongOnto(page, title, targetTitle) {
  const handle = await getButton(page, `Drag ${title}`).boundingBox();
  const target = await getButton(page, `Drag ${targetTitle}`).boundingBox();
  const x = handle.x + handle.width / 2;
  await page.mouse.move(x, handle.y + handle.height / 2);
  await page.mouse.down();
  await page.getByTestId('dragged-item').waitFor();
  await page.mouse.move(x, target.y + target.height / 4, { steps: 40 });
  await page.mouse.up();
}

async function exportGigset(page, name) {
  await openSetlist(page, name);
  await pressButton(page, 'Export');
  return receiveSharedFile(page, () => page.getByText('Setlist only').click());
}

test('builds a setlist from the library in the order chosen', async ({ page }) => {
  await launchApp(page, { library: { scores: SCORES } });
  await openTab(page, 'Setlists');
  await pressButton(page, 'New setlist');
  await page.getByLabel('Setlist name').fill('Sunday brunch');
  await pressButton(page, 'Create');
  await pressButton(page, 'Add songs');
  await page.getByRole('checkbox', { name: /Dinah/ }).click();
  await page.getByRole('checkbox', { name: /Avalon/ }).click();
  await pressButton(page, 'Add 2 songs');

  await expect(getSongTitles(page)).toHaveText(['Dinah', 'Avalon']);
});

test('a pasted list gives a high match and a placeholder', async ({ page }) => {
  await launchApp(page, { library: { scores: SCORES } });
  await openTab(page, 'Setlists');
  await pasteList(page, 'Paste a list', '1. blue moon\n2. Unknown Song');
  await expect(page.getByTestId('match-row')).toContainText([
    /Blue Moon.*High/,
    /Unknown Song.*Keep as placeholder/,
  ]);

  await pressButton(page, 'Save setlist');
  await expect(page.getByTestId('setlist-item')).toContainText([
    'Blue Moon',
    /Unknown Song.*Placeholder/,
  ]);
});

test('a song dragged to the top stays there after a restart', async ({ page }) => {
  await launchApp(page, { library: LIBRARY });
  await openSetlist(page, 'Friday Gig');
  await dragSongOnto(page, 'Dinah', 'Avalon');
  await expect(getSongTitles(page)).toHaveText(['Dinah', 'Avalon', 'Blue Moon']);

  // The viewer reads the stored order, so the write has finished once it shows the song.
  await pressButton(page, 'Perform');
  await expect(page.getByTestId('viewer-header')).toContainText('Dinah');
  await page.getByTestId('viewer-header').getByRole('button', { name: 'Back' }).click();
  await restartApp(page);
  await openSetlist(page, 'Friday Gig');
  await expect(getSongTitles(page)).toHaveText(['Dinah', 'Avalon', 'Blue Moon']);
});

test('an exported setlist is rebuilt on a second install', async ({ page, secondPage }) => {
  const items = ['Dinah', { title: 'Avalon', performanceKey: 'Eb' }, 'Blue Moon'];
  await launchApp(page, { library: { scores: SCORES, setlists: [{ name: 'Friday Gig', items }] } });
  const file = await exportGigset(page, 'Friday Gig');

  await launchApp(secondPage, { library: { scores: SCORES } });
  await pressButton(secondPage, 'Import');
  await chooseFiles(secondPage, () => pressButton(secondPage, 'Choose files'), [file]);
  await expect(secondPage.getByText('3 of 3 songs found')).toBeVisible();
  await pressButton(secondPage, 'Save setlist');

  await expect(secondPage.getByRole('heading', { name: 'Friday Gig' })).toBeVisible();
  await expect(secondPage.getByTestId('setlist-item')).toContainText([
    /Dinah.*G/,
    /Avalon.*E♭/,
    /Blue Moon.*C/,
  ]);
});

test('a setlist exported in the B♭ instrument view has concert keys', async ({ page }) => {
  await launchApp(page, { library: LIBRARY, settings: { instrument: 'Bb' } });
  const { buffer } = await exportGigset(page, 'Friday Gig');

  expect(JSON.parse(buffer).items.map(({ key }) => key)).toEqual(['F', 'C', 'G']);
});

test('one song opens in the key of each setlist, and the library keeps its own', async ({
  page,
}) => {
  const setlists = [
    { name: 'Friday Gig', items: ['Avalon'] },
    { name: 'Sunday brunch', items: [{ title: 'Avalon', performanceKey: 'G' }] },
  ];
  await launchApp(page, { library: { scores: SCORES, setlists } });
  await openSetlist(page, 'Friday Gig');
  await pressButton(page, 'Edit Avalon');
  await pressButton(page, 'Key for this gig: F');
  await page.getByRole('radio', { name: 'A♭', exact: true }).click();
  await getButton(page, 'Key for this gig: A♭').waitFor();
  await pressButton(page, 'Close');

  for (const [name, key] of [
    ['Friday Gig', 'A♭'],
    ['Sunday brunch', 'G'],
  ]) {
    await performSetlist(page, name);
    await expect(getButton(page, `Key: ${key}`)).toBeVisible();
    await page.getByTestId('viewer-header').getByRole('button', { name: 'Back' }).click();
  }
  await openTab(page, 'Library');
  await expect(getScoreRow(page, 'Avalon').getByText('F', { exact: true })).toBeVisible();
});

test.describe('a setlist of 200 songs', () => {
  test.beforeEach(async ({ page }) => {
    const scores = Array.from({ length: 200 }, (_, index) => ({ title: `Tune ${index + 1}` }));
    const items = scores.map(({ title }) => title);
    await launchApp(page, { library: { scores, setlists: [{ name: 'Long night', items }] } });
    await openSetlist(page, 'Long night');
    for (const number of [12, 24, 36, 48, 60]) {
      await getButton(page, `Drag Tune ${number}`).evaluate((handle) =>
        handle.scrollIntoView({ block: 'center' }),
      );
    }
    await getButton(page, 'Drag Tune 72').waitFor();
  });

  test('mounts only the rows near the screen', async ({ page }) => {
    await expect.poll(() => getSongTitles(page).count()).toBeLessThan(90);
  });

  test('drags a song far down the list', async ({ page }) => {
    await dragSongOnto(page, 'Tune 60', 'Tune 58');

    await expect(getSongTitles(page).filter({ hasText: /Tune (?:58|59|60)/ })).toHaveText([
      'Tune 60',
      'Tune 58',
      'Tune 59',
    ]);
  });
});
