import { createToneWav } from '../../../testing/audioSignals';
import { createPickedFile } from '../../../testing/createMemoryFiles';
import { createTestPlayback } from '../../../testing/createTestPlayback';
import { createTestStorage } from '../../../testing/createTestStorage';
import {
  expectFilesToMatchRows,
  injectWriteFailures,
  readStorageState,
} from '../../../testing/injectWriteFailures';
import { getBackingTrack } from '../../storage/backingTracks';
import { scoreTable } from '../../storage/tables';
import { attachBackingTrack, removeBackingTrack, saveBackingTrackVolume } from '../backingTracks';
import { createProgressReporter } from '../progress';

async function getScoreId({ database }) {
  return (await scoreTable.selectRow(database, 'TRUE')).id;
}

async function getTrack(storage) {
  return getBackingTrack(storage.database, await getScoreId(storage));
}

async function attachFile(storage, name, options = {}) {
  const { content = createToneWav(), loadStatus, reportProgress } = options;
  const { session, audio } = createTestPlayback();
  audio.loadStatus = loadStatus ?? audio.loadStatus;
  const pickedFile = createPickedFile(name, content);
  await attachBackingTrack(
    storage,
    { session, scoreId: await getScoreId(storage), pickedFile },
    reportProgress,
  );
}

async function createStorageWithTrack() {
  const storage = await createTestStorage({ scores: [{ title: 'Avalon' }] });
  await attachFile(storage, 'First.mp3');
  return storage;
}

test('stores the name, the duration and the extension of the content', async () => {
  expect(await getTrack(await createStorageWithTrack())).toMatchObject({
    fileName: 'First.mp3',
    durationSeconds: 250,
    relativePath: expect.stringMatching(/\.wav$/),
  });
});

test('deletes the file of a replaced track', async () => {
  const storage = await createStorageWithTrack();

  await attachFile(storage, 'Second.wav');

  const track = await getTrack(storage);
  expect(track.fileName).toBe('Second.wav');
  expect(storage.files.listPaths()).toEqual([track.relativePath]);
});

test('deletes the file of a removed track', async () => {
  const storage = await createStorageWithTrack();

  await removeBackingTrack(storage, await getScoreId(storage));

  expect(await getTrack(storage)).toBeNull();
  expect(storage.files.listPaths()).toEqual([]);
});

test('saves the volume', async () => {
  const storage = await createStorageWithTrack();

  await saveBackingTrackVolume(storage.database, (await getTrack(storage)).id, 0.3);

  expect((await getTrack(storage)).volume).toBe(0.3);
});

test.each([
  ['an empty file', { content: '' }],
  ['a text file', { content: '| C | G |' }],
  ['a file that the player cannot decode', { loadStatus: { errorMessage: 'Source error' } }],
])('refuses %s and changes nothing', async (_, options) => {
  const storage = await createStorageWithTrack();
  const stateBefore = await readStorageState(storage);

  await expect(attachFile(storage, 'Broken.mp3', options)).rejects.toMatchObject({
    code: 'damaged',
  });

  expect(await readStorageState(storage)).toEqual(stateBefore);
});

test('stores every byte of a track that spans several chunks', async () => {
  const storage = await createStorageWithTrack();
  const content = createToneWav({ durationSeconds: 20 });

  await attachFile(storage, 'Long.wav', { content });

  const storedBytes = storage.files.getBytes((await getTrack(storage)).relativePath);
  expect(Buffer.compare(storedBytes, content)).toBe(0);
});

test('changes nothing when a replacement is cancelled', async () => {
  const storage = await createStorageWithTrack();
  const stateBefore = await readStorageState(storage);
  const reportProgress = createProgressReporter({ signal: { aborted: true } });

  await expect(attachFile(storage, 'Second.wav', { reportProgress })).rejects.toMatchObject({
    name: 'AbortError',
  });

  expect(await readStorageState(storage)).toEqual(stateBefore);
});

test('keeps one whole track whichever write of a replacement fails', async () => {
  const outcomes = await injectWriteFailures(createStorageWithTrack, (storage) =>
    attachFile(storage, 'Second.wav'),
  );

  expect(outcomes).not.toEqual([]);
  for (const { error, stateAfter } of outcomes) {
    expect(stateAfter.BackingTrack).toMatchObject([
      { fileName: error ? 'First.mp3' : 'Second.wav' },
    ]);
    expectFilesToMatchRows(stateAfter);
  }
});
