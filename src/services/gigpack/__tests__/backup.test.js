import { createGeneratedLibrary } from '../../../../dev/demo/createGeneratedLibrary';
import { createToneWav } from '../../../../testing/audioSignals';
import { addMarks, createFullStorage, createStroke } from '../../../../testing/createFullStorage';
import { createPickedFile } from '../../../../testing/createMemoryFiles';
import { createTestPlayback } from '../../../../testing/createTestPlayback';
import { createTestStorage } from '../../../../testing/createTestStorage';
import {
  backUpStorage,
  ignoreProgress,
  readPortableState,
  restoreUri,
} from '../../../../testing/gigpacks';
import {
  expectFilesToMatchRows,
  injectWriteFailures,
  readStorageState,
} from '../../../../testing/injectWriteFailures';
import { createMarkChange } from '../../../lib/annotations/marks';
import { selectMarks } from '../../../storage/marks';
import { getScore, insertScores } from '../../../storage/scores';
import { listSetlists } from '../../../storage/setlists';
import { categoryTable, scoreTable } from '../../../storage/tables';
import { attachBackingTrack } from '../../backingTracks';
import { duplicateScore } from '../../duplicateScore';
import { writeAllBytes } from '../../files/fileBytes';
import { deleteScores, updateScore } from '../../scores';
import { getMarkSaveQueue } from '../../viewer/markSaveQueue';
import { createBackup } from '../createBackup';
import { planRestore } from '../planRestore';

function rejectAt(failingFraction) {
  return async (fraction) => {
    if (fraction >= failingFraction) throw Object.assign(new Error(), { name: 'AbortError' });
  };
}

test('restores every score type, marks, audio, categories and setlists to an equal library', async () => {
  const original = await createFullStorage();
  const restored = await createTestStorage();
  await restoreUri(restored, await backUpStorage(original));
  expect(await readPortableState(restored)).toEqual(await readPortableState(original));
});

test('restores a library that spans several score batches', async () => {
  const original = await createTestStorage(createGeneratedLibrary(1200));
  const result = await restoreUri(await createTestStorage(), await backUpStorage(original));
  expect(result.addedScoreCount).toBe(1200);
});

test('backs up and restores a large library in few queries', async () => {
  const storage = await createTestStorage(createGeneratedLibrary(300));
  const querySpy = jest.spyOn(storage.connection, 'getAllAsync');
  await restoreUri(storage, await backUpStorage(storage));
  expect(querySpy.mock.calls.length).toBeLessThan(30);
});

test('carries a stroke that the database could not save yet', async () => {
  const storage = await createTestStorage({ scores: [{ id: 'chart', title: 'Avalon' }] });
  const annotations = [createStroke({ id: 'stroke', scoreId: 'chart' })];
  jest.spyOn(storage.connection, 'runAsync').mockRejectedValueOnce(new Error('disk is full'));
  const change = createMarkChange({ after: { annotations } });
  await getMarkSaveQueue(storage.database).save('chart', change);

  const restored = await createTestStorage();
  await restoreUri(restored, await backUpStorage(storage));
  expect((await selectMarks(restored.database, 'chart')).annotations).toMatchObject(annotations);
});

test('carries the settings', async () => {
  const uri = await backUpStorage(await createTestStorage(), { a4Hz: 442 });
  const plan = await planRestore(await createTestStorage(), uri, ignoreProgress);
  expect(plan.manifest.settings).toEqual({ a4Hz: 442 });
});

test('changes nothing when the library already has the backup', async () => {
  const storage = await createFullStorage();
  const stateBefore = await readStorageState(storage);
  await restoreUri(storage, await backUpStorage(storage));
  expect(await readStorageState(storage)).toEqual(stateBefore);
});

test('keeps marks that were added after the backup', async () => {
  const storage = await createFullStorage();
  const uri = await backUpStorage(storage);
  await addMarks(storage.database, { annotations: [createStroke({ id: 'new', scoreId: 'book' })] });
  await restoreUri(storage, uri);
  expect((await selectMarks(storage.database, 'book')).annotations).toHaveLength(1);
});

test('restores a deleted duplicate beside the score that shares its file', async () => {
  const storage = await createFullStorage();
  const copy = await duplicateScore(storage.database, 'song');
  const uri = await backUpStorage(storage);
  await deleteScores(storage, [copy.id]);
  expect((await restoreUri(storage, uri)).addedScoreCount).toBe(1);
});

test('adds the backup version of a changed setlist once', async () => {
  const storage = await createFullStorage();
  const uri = await backUpStorage(storage);
  await deleteScores(storage, ['chart']);
  await restoreUri(storage, uri);
  await restoreUri(storage, uri);
  const names = (await listSetlists(storage.database)).map(({ name }) => name);
  expect(names.filter((name) => name.endsWith('(restored)'))).toEqual([
    'Friday at the Boathouse (restored)',
  ]);
});

test('merges a category with the one of the same name', async () => {
  const storage = await createTestStorage({ categories: [{ name: 'JAZZ', kind: 'genre' }] });
  await restoreUri(storage, await backUpStorage(await createFullStorage()));
  expect(await categoryTable.selectRows(storage.database, "name LIKE 'jazz'")).toHaveLength(1);
});

test('never overwrites a chart that was edited after the backup', async () => {
  const storage = await createFullStorage();
  const uri = await backUpStorage(storage);
  await updateScore(storage.database, 'chart', { source: '| F |' });
  await restoreUri(storage, uri);
  expect((await getScore(storage.database, 'chart')).source).toBe('| F |');
});

test('puts back a stored file that has gone missing', async () => {
  const storage = await createFullStorage();
  const uri = await backUpStorage(storage);
  await storage.files.delete((await getScore(storage.database, 'book')).relativePath);
  await restoreUri(storage, uri);
  expectFilesToMatchRows(await readStorageState(storage));
});

test('puts back each of two missing files with the same content', async () => {
  const storage = await createFullStorage();
  const { session } = createTestPlayback();
  const pickedFile = createPickedFile('Band.wav', createToneWav());
  for (const scoreId of ['book', 'song']) {
    await attachBackingTrack(storage, { session, scoreId, pickedFile });
  }
  const uri = await backUpStorage(storage);
  await storage.files.deleteDirectory('files');
  await restoreUri(storage, uri);
  expectFilesToMatchRows(await readStorageState(storage));
});

test('restores a backup of a library in which a stored file was damaged', async () => {
  const original = await createFullStorage();
  const { relativePath } = await getScore(original.database, 'image');
  await writeAllBytes(original.files, relativePath, Uint8Array.of(0));
  const result = await restoreUri(await createTestStorage(), await backUpStorage(original));
  expect(result.addedScoreCount).toBe(7);
});

test('keeps a detail empty that was cleared after the backup', async () => {
  const storage = await createFullStorage();
  const uri = await backUpStorage(storage);
  await updateScore(storage.database, 'song', { pageOrder: null });
  await restoreUri(storage, uri);
  expect((await getScore(storage.database, 'song')).pageOrder).toBeNull();
});

describe('when the pages of a song were imported again after the backup', () => {
  async function restoreOverImport(importedFields) {
    const storage = await createFullStorage();
    const uri = await backUpStorage(storage);
    const song = await getScore(storage.database, 'song');
    const draft = { ...song, id: 'imported', pageOrder: null, ...importedFields };
    await storage.database.runTransaction((transaction) => insertScores(transaction, [draft]));
    await deleteScores(storage, ['song']);
    await restoreUri(storage, uri);
    return storage;
  }

  test('fills in the details that the new score lacks', async () => {
    const { database } = await restoreOverImport();
    expect((await getScore(database, 'imported')).pageOrder).toEqual([0, 1, 0]);
  });

  test('keeps the details that the new score has', async () => {
    const { database } = await restoreOverImport({ pageOrder: [1, 0] });
    expect((await getScore(database, 'imported')).pageOrder).toEqual([1, 0]);
  });

  test('restores the song beside another song of the same pages', async () => {
    const { database } = await restoreOverImport({ title: 'Other Song' });
    const songs = await scoreTable.selectRows(database, 'firstPageIndex = 2 ORDER BY title');
    expect(songs.map(({ title }) => title)).toEqual(['Other Song', 'Song']);
  });
});

test('backs up the marks of a score whose file is missing', async () => {
  const original = await createFullStorage();
  await original.files.delete((await getScore(original.database, 'book')).relativePath);
  const restored = await createTestStorage();
  await restoreUri(restored, await backUpStorage(original));
  expect((await selectMarks(restored.database, 'song')).annotations).toHaveLength(2);
});

test.each([0.1, 0.5])('leaves no file when a backup is cancelled at %d', async (fraction) => {
  const storage = await createFullStorage();
  await expect(createBackup(storage, {}, rejectAt(fraction))).rejects.toThrow();
  expect(storage.cacheFiles.listPaths()).toEqual([]);
});

test.each([0.1, 0.9])('changes nothing when a restore is cancelled at %d', async (fraction) => {
  const uri = await backUpStorage(await createFullStorage());
  const storage = await createTestStorage();
  const stateBefore = await readStorageState(storage);
  await expect(restoreUri(storage, uri, { reportProgress: rejectAt(fraction) })).rejects.toThrow();
  expect(await readStorageState(storage)).toEqual(stateBefore);
});

test('leaves the library as it was when any write of a restore fails', async () => {
  const uri = await backUpStorage(await createFullStorage());
  const outcomes = await injectWriteFailures(
    () => createTestStorage({ scores: [{ title: 'Mine' }] }),
    (storage) => restoreUri(storage, uri),
  );
  expect(outcomes.length).toBeGreaterThan(20);
  for (const { error, stateBefore, stateAfter } of outcomes) {
    expect(error.code).toBe('storageFull');
    expect(stateAfter).toEqual(stateBefore);
  }
});
