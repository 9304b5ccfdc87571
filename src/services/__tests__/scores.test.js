import { createFullStorage } from '../../../testing/createFullStorage';
import { createPickedPdf } from '../../../testing/createPickedPdf';
import {
  expectFilesToMatchRows,
  injectWriteFailures,
  readStorageState,
} from '../../../testing/injectWriteFailures';
import { getBackingTrack } from '../../storage/backingTracks';
import { selectMarks } from '../../storage/marks';
import { getScore } from '../../storage/scores';
import { findScoreIds } from '../../storage/scoreSearch';
import { getStorageUsage } from '../../storage/storedFiles';
import { setlistItemTable } from '../../storage/tables';
import { duplicateScore } from '../duplicateScore';
import { writeAllBytes } from '../files/fileBytes';
import { reattachFile } from '../files/reattachFile';
import { openStorage } from '../openStorage';
import { deleteScores, updateScore } from '../scores';

let storage;
beforeEach(async () => {
  storage = await createFullStorage();
});

describe('updateScore', () => {
  test('updates the search text', async () => {
    await updateScore(storage.database, 'book', { notes: 'Borrowed' });
    expect(await findScoreIds(storage.database, { query: 'borrowed' })).toEqual(['book']);
  });

  test('infers the key again when none is typed', async () => {
    await updateScore(storage.database, 'chart', { key: null, source: '| G | C | D7 | G |' });
    expect((await getScore(storage.database, 'chart')).inferredKey).toBe('G');
  });
});

describe('deleteScores', () => {
  test('leaves a placeholder with the title in a setlist', async () => {
    const item = await setlistItemTable.selectRow(storage.database, "scoreId = 'chart'");
    await deleteScores(storage, ['chart']);
    expect(await setlistItemTable.selectRow(storage.database, 'id = ?', [item.id])).toMatchObject({
      scoreId: null,
      placeholderTitle: 'Last Tram Home',
    });
  });

  test('keeps a file that another score uses', async () => {
    const { relativePath } = await getScore(storage.database, 'book');
    await deleteScores(storage, ['book']);
    expect(storage.files.listPaths()).toContain(relativePath);
  });

  test('deletes a file with its last score', async () => {
    const { relativePath } = await getScore(storage.database, 'book');
    await deleteScores(storage, ['book', 'song']);
    expect(storage.files.listPaths()).not.toContain(relativePath);
  });

  test('deletes all or nothing when any write fails', async () => {
    const deletedIds = ['book', 'song', 'chart'];
    const outcomes = await injectWriteFailures(createFullStorage, (failingStorage) =>
      deleteScores(failingStorage, deletedIds),
    );
    expect(outcomes.length).toBeGreaterThan(4);
    for (const { error, stateBefore, stateAfter } of outcomes) {
      expectFilesToMatchRows(stateAfter);
      const keptScores = stateBefore.Score.filter(({ id }) => error || !deletedIds.includes(id));
      expect(stateAfter.Score).toEqual(keptScores);
    }
  });
});

describe('duplicateScore', () => {
  test('copies the marks', async () => {
    const copy = await duplicateScore(storage.database, 'song');
    expect((await selectMarks(storage.database, copy.id)).annotations).toHaveLength(2);
  });

  test('keeps the backing track when the original is deleted', async () => {
    const copy = await duplicateScore(storage.database, 'chart');
    await deleteScores(storage, ['chart']);
    const { relativePath } = await getBackingTrack(storage.database, copy.id);
    expect(storage.files.listPaths()).toContain(relativePath);
  });
});

describe('reattachFile', () => {
  beforeEach(async () => {
    await storage.files.delete((await getScore(storage.database, 'book')).relativePath);
  });

  test('gives the file to every score that shared the missing one', async () => {
    await reattachFile(storage, 'book', await createPickedPdf('Book.pdf', 6));
    expectFilesToMatchRows(await readStorageState(storage));
  });

  test('keeps the annotations', async () => {
    await reattachFile(storage, 'song', await createPickedPdf('Book.pdf', 6));
    expect((await selectMarks(storage.database, 'song')).annotations).toHaveLength(2);
  });

  test('refuses a file with fewer pages', async () => {
    expect(await reattachFile(storage, 'song', await createPickedPdf('Other.pdf', 2))).toBe(false);
  });
});

test('start-up keeps a file that is not recorded as pending', async () => {
  await writeAllBytes(storage.files, 'files/unknown.pdf', Uint8Array.of(1));
  await openStorage({ ...storage, openDatabase: () => storage.connection });
  expect(storage.files.listPaths()).toContain('files/unknown.pdf');
});

test('storage usage separates audio and photos from scores', async () => {
  const { relativePath } = await getScore(storage.database, 'image');
  expect(await getStorageUsage(storage.database)).toMatchObject({
    audio: 3,
    photos: await storage.files.getSize(relativePath),
  });
});
