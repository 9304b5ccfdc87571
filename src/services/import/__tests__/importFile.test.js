import { createPickedFile } from '../../../../testing/createMemoryFiles';
import { createPickedPdf } from '../../../../testing/createPickedPdf';
import { createTestStorage } from '../../../../testing/createTestStorage';
import {
  expectFilesToMatchRows,
  injectWriteFailures,
  readStorageState,
} from '../../../../testing/injectWriteFailures';
import { MAX_PDF_BYTES } from '../../../constants/limits';
import { getScore } from '../../../storage/scores';
import { getSetlist } from '../../../storage/setlists';
import { importFile } from '../importFile';

function createPlaylist(...titles) {
  const songs = titles.map((title) => `${title}=Vale Nora=Waltz=G=n=|G |D7 Z`);
  return createPickedFile('Friday.html', `irealbook://${songs.join('=')}=Friday`);
}

async function createSetlistWithPdf() {
  const pdfFile = await createPickedPdf('Avalon.pdf', 2);
  const bytes = await (await storage.files.openUri(pdfFile.uri)).read(0, pdfFile.byteCount);
  const score = `<score title="Avalon" path="Avalon.pdf" data="${Buffer.from(bytes).toString('base64')}"/>`;
  return createPickedFile('Gig.4ss', `<forScore kind="setlist" title="Gig">${score}</forScore>`);
}

const listTitles = (scores) => scores.map(({ title }) => title);

let storage;
beforeEach(async () => {
  storage = await createTestStorage();
});

test('stores a PDF with its pages and a copy of its file', async () => {
  const pickedFile = await createPickedPdf('Avalon.pdf', 2);
  const { addedScores } = await importFile(storage, pickedFile);
  const score = await getScore(storage.database, addedScores[0].id);
  expect(score).toMatchObject({ type: 'pdf', title: 'Avalon', pageCount: 2 });
  expect(score.pageSizes).toHaveLength(2);
  expect(await storage.files.getSize(score.relativePath)).toBe(pickedFile.byteCount);
});

test('stores nothing for a damaged file', async () => {
  const stateBefore = await readStorageState(storage);
  const pickedFile = createPickedFile('Torn.pdf', '%PDF-1.7 and no more');
  await expect(importFile(storage, pickedFile)).rejects.toMatchObject({ code: 'damaged' });
  expect(await readStorageState(storage)).toEqual(stateBefore);
});

test('refuses an oversized file after reading only its head', async () => {
  const read = jest.fn(async () => new TextEncoder().encode('%PDF-1.7'));
  storage.files.openUri = async () => ({ byteCount: MAX_PDF_BYTES + 1, read, close: jest.fn() });
  await expect(importFile(storage, { uri: 'big', name: 'Big.pdf' })).rejects.toMatchObject({
    code: 'tooLarge',
  });
  expect(read).toHaveBeenCalledTimes(1);
});

describe('duplicates', () => {
  test('offers a renamed copy of a stored file and does not add it', async () => {
    await importFile(storage, await createPickedPdf('Avalon.pdf', 2));
    const stateBefore = await readStorageState(storage);
    const { duplicates } = await importFile(storage, await createPickedPdf('Scan 12.pdf', 2));
    expect(listTitles(duplicates)).toEqual(['Avalon']);
    expect(await readStorageState(storage)).toEqual(stateBefore);
  });

  test('lets a requested copy share the stored file', async () => {
    const pickedFile = await createPickedPdf('Avalon.pdf', 2);
    await importFile(storage, pickedFile);
    await importFile(storage, pickedFile, { copiedIndexes: [0] });
    expect((await readStorageState(storage)).Score).toHaveLength(2);
    expect(storage.files.listPaths()).toHaveLength(1);
  });

  test('adds a chart that has a known title and other chords', async () => {
    await importFile(storage, createPickedFile('a.cho', '{t: Grace}\n[G]la'));
    const { addedScores } = await importFile(
      storage,
      createPickedFile('b.cho', '{t: Grace}\n[D]la'),
    );
    expect(addedScores).toHaveLength(1);
  });

  test('adds only the new songs of a playlist', async () => {
    await importFile(storage, createPlaylist('One', 'Two'));
    const { addedScores, duplicates } = await importFile(storage, createPlaylist('Two', 'Three'));
    expect([listTitles(addedScores), listTitles(duplicates)]).toEqual([['Three'], ['Two']]);
  });

  test('changes nothing when a playlist is imported again', async () => {
    await importFile(storage, createPlaylist('One', 'Two'));
    const stateBefore = await readStorageState(storage);
    await importFile(storage, createPlaylist('One', 'Two'));
    expect(await readStorageState(storage)).toEqual(stateBefore);
  });
});

test('stores a playlist as a setlist of its charts', async () => {
  const { addedScores, setlists } = await importFile(storage, createPlaylist('One', 'Two', 'One'));
  const { items } = await getSetlist(storage.database, setlists[0].id);
  const [one, two] = addedScores;
  expect(items.map(({ scoreId }) => scoreId)).toEqual([one.id, two.id, one.id]);
});

test('links a setlist draft to the PDF that the file embeds', async () => {
  const { addedScores, setlistDrafts } = await importFile(storage, await createSetlistWithPdf());
  expect(setlistDrafts[0].items[0].scoreId).toBe(addedScores[0].id);
});

test('stores a plain-text chart only after confirmation', async () => {
  const pickedFile = createPickedFile('Avalon.txt', '| C7 | F |');
  expect(await importFile(storage, pickedFile)).toMatchObject({ unsavedTitle: 'Avalon' });
  const { addedScores } = await importFile(storage, pickedFile, { isChartConfirmed: true });
  expect(listTitles(addedScores)).toEqual(['Avalon']);
});

test('rolls back a playlist that is cancelled while it is stored', async () => {
  const stateBefore = await readStorageState(storage);
  const abortController = new AbortController();
  const titles = Array.from({ length: 250 }, (_, index) => `Song ${index}`);
  const importPromise = importFile(storage, createPlaylist(...titles), {
    signal: abortController.signal,
    onProgress: (fraction) => fraction > 0.6 && abortController.abort(),
  });
  await expect(importPromise).rejects.toMatchObject({ name: 'AbortError' });
  expect(await readStorageState(storage)).toEqual(stateBefore);
});

test.each([
  ['a PDF', () => createPickedPdf('Avalon.pdf', 2)],
  ['a playlist', () => createPlaylist('One', 'Two')],
  ['a setlist with an embedded PDF', createSetlistWithPdf],
])('leaves the library as it was when any write of %s fails', async (_, createFile) => {
  const pickedFile = await createFile();
  const createStorage = async () => {
    const filledStorage = await createTestStorage({ scores: [{ title: 'Indiana' }] });
    await importFile(filledStorage, await createPickedPdf('Whispering.pdf', 1));
    return filledStorage;
  };
  const outcomes = await injectWriteFailures(createStorage, (target) =>
    importFile(target, pickedFile),
  );

  expect(outcomes.length).toBeGreaterThan(3);
  for (const { error, stateBefore, stateAfter } of outcomes) {
    expect(error.code).toBe('storageFull');
    expect(stateAfter).toEqual(stateBefore);
    expectFilesToMatchRows(stateAfter);
  }
});
