import { addMarks, createFullStorage, createStroke } from '../../../../testing/createFullStorage';
import { createTestStorage } from '../../../../testing/createTestStorage';
import { ignoreProgress, restoreUri } from '../../../../testing/gigpacks';
import { readStorageState } from '../../../../testing/injectWriteFailures';
import { readPdf } from '../../../lib/import/readPdf';
import { getBackingTrack } from '../../../storage/backingTracks';
import { selectMarks } from '../../../storage/marks';
import { getScore } from '../../../storage/scores';
import { getSetlist } from '../../../storage/setlists';
import { updateScore } from '../../scores';
import { createSetlist } from '../../setlists';
import { exportGigpack } from '../exportGigpack';
import { planRestore } from '../planRestore';

const ITEMS = [
  { title: 'Song', scoreId: 'song' },
  { title: 'Unknown' },
  { title: 'Last Tram Home', scoreId: 'chart', performanceKey: 'Eb' },
];

async function shareSet(storage, options) {
  const { id } = await createSetlist(storage.database, { name: 'Dep', items: ITEMS });
  const setlist = await getSetlist(storage.database, id);
  return (await exportGigpack(storage, { setlist, ...options }, ignoreProgress)).uri;
}

async function receiveSet(options) {
  const sender = await createFullStorage();
  const receiver = await createTestStorage();
  const uri = await shareSet(sender, options);
  return { sender, receiver, uri, result: await restoreUri(receiver, uri) };
}

async function listStatuses(storage, uri) {
  return (await planRestore(storage, uri, ignoreProgress)).scores.map(({ status }) => status);
}

test('links each item of the set to its score', async () => {
  const { result } = await receiveSet();
  expect(result.setlistDraft.items).toMatchObject([
    { scoreId: 'song' },
    { scoreId: undefined, title: 'Unknown' },
    { scoreId: 'chart', performanceKey: 'Eb' },
  ]);
});

test('sends only the pages of a song from a book', async () => {
  const { receiver } = await receiveSet();
  const { relativePath } = await getScore(receiver.database, 'song');
  const draft = await readPdf({ fileName: 'a.pdf', bytes: receiver.files.getBytes(relativePath) });
  expect(draft.pageCount).toBe(2);
});

test('keeps the marks of such a song on their page', async () => {
  const { receiver } = await receiveSet();
  const { annotations, insertions } = await selectMarks(receiver.database, 'song');
  expect([...annotations, ...insertions].map(({ page }) => page)).toEqual([1, 1, 1]);
});

test('keeps the crop of such a song on its page', async () => {
  const { receiver } = await receiveSet();
  expect(Object.keys((await getScore(receiver.database, 'song')).cropBoxes)).toEqual(['1']);
});

test('puts marks that come back on the right page of the book', async () => {
  const { sender, receiver } = await receiveSet();
  const stroke = createStroke({ id: 'depStroke', scoreId: 'song', page: 0 });
  await addMarks(receiver.database, { annotations: [stroke] });
  await restoreUri(sender, await shareSet(receiver));
  const { annotations } = await selectMarks(sender.database, 'song');
  expect(annotations.map(({ page }) => page)).toEqual([3, 3, 2]);
});

test('leaves audio out by default', async () => {
  const { receiver } = await receiveSet();
  expect(await getBackingTrack(receiver.database, 'chart')).toBeNull();
});

test('includes audio by choice', async () => {
  const { receiver } = await receiveSet({ includesAudio: true });
  expect(await getBackingTrack(receiver.database, 'chart')).toMatchObject({ volume: 0.5 });
});

test('adds nothing when the same pack is opened again', async () => {
  const { receiver, uri } = await receiveSet();
  const stateBefore = await readStorageState(receiver);
  await restoreUri(receiver, uri);
  expect(await readStorageState(receiver)).toEqual(stateBefore);
});

test('recognises the same chart under another id', async () => {
  const sender = await createFullStorage();
  const { title, composer, source } = await getScore(sender.database, 'chart');
  const receiver = await createTestStorage({ scores: [{ title, composer, source }] });
  expect(await listStatuses(receiver, await shareSet(sender))).toEqual(['new', 'same']);
});

describe('when the library has edited a chart of the pack', () => {
  async function createConflict() {
    const { receiver, uri } = await receiveSet();
    await updateScore(receiver.database, 'chart', { source: '| F |' });
    return { receiver, uri };
  }

  test('reports a conflict', async () => {
    const { receiver, uri } = await createConflict();
    expect(await listStatuses(receiver, uri)).toEqual(['same', 'conflict']);
  });

  test('adds nothing on "keep mine"', async () => {
    const { receiver, uri } = await createConflict();
    const stateBefore = await readStorageState(receiver);
    await restoreUri(receiver, uri, { declinedIds: ['chart'] });
    expect(await readStorageState(receiver)).toEqual(stateBefore);
  });

  test('gives the copy its own marks on "keep both"', async () => {
    const { receiver, uri } = await createConflict();
    const [, copyId] = (await restoreUri(receiver, uri)).scoreIds;
    const { annotations, revisions } = await selectMarks(receiver.database, copyId);
    expect(annotations.map(({ anchor }) => anchor.revisionId)).toEqual([revisions[0].id]);
  });

  test('adds the copy only once', async () => {
    const { receiver, uri } = await createConflict();
    await restoreUri(receiver, uri);
    const stateBefore = await readStorageState(receiver);
    await restoreUri(receiver, uri);
    expect(await readStorageState(receiver)).toEqual(stateBefore);
  });
});
