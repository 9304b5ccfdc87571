import { getButton, launchApp, pressButton, receiveSharedFile } from '../support/app';
import { importFiles } from '../support/import';
import { createLongTextLibrary, pressSheetRow } from '../support/scenes';
import { openSetlist } from '../support/setlists';

const LIBRARY = createLongTextLibrary();

/** Returns a shared set with a new chart, an identical one, and two that differ from the library's. */
async function receiveBandmatePack(page) {
  const [longTitleScore, sameScore, otherScore] = LIBRARY.scores;
  const scores = [
    { ...longTitleScore, source: '| C | G7 |' },
    sameScore,
    { ...otherScore, source: '| F | C7 |' },
    { ...sameScore, title: 'Harbour Lanterns' },
  ];
  const setlist = { name: 'Saturday at the Lido', items: scores.map(({ title }) => title) };
  const bandmatePage = await page.context().browser().newPage();
  await launchApp(bandmatePage, { library: { ...LIBRARY, scores, setlists: [setlist] } });
  await openSetlist(bandmatePage, setlist.name);
  await pressButton(bandmatePage, 'Export');
  const file = await receiveSharedFile(bandmatePage, () =>
    pressSheetRow(bandmatePage, 'Setlist with scores'),
  );
  await bandmatePage.close();
  return file;
}

async function visitSharedPack(page, capture) {
  await importFiles(page, [await receiveBandmatePack(page)]);
  await getButton(page, 'Add to library').waitFor();
  await capture('review');
  await page.getByRole('radio', { name: 'Keep mine' }).last().click();
  await capture('conflicts');
  await pressButton(page, 'Add to library');
  await page.getByText('4 of 4 songs found').waitFor();
  await capture('match');
}

export const sharedPackTours = [{ name: 'shared-pack', library: LIBRARY, run: visitSharedPack }];
