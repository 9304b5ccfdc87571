import { createTestStorage } from '../../../testing/createTestStorage';
import { injectWriteFailures } from '../../../testing/injectWriteFailures';
import { getScore } from '../../storage/scores';
import { getSetlist, listSetlists } from '../../storage/setlists';
import { deleteScores } from '../scores';
import {
  addSetlistItems,
  deleteSetlist,
  duplicateSetlist,
  reorderSetlistItems,
  replaceSetlistItems,
  updateSetlistItem,
} from '../setlists';

const LIBRARY = {
  scores: [
    { id: 'avalon', title: 'Avalon', key: 'F' },
    { id: 'dinah', title: 'Dinah' },
  ],
  setlists: [
    {
      id: 'friday',
      name: 'Friday',
      eventDate: '2027-01-15',
      items: [
        { kind: 'heading', title: 'Set 1' },
        { title: 'Avalon', performanceKey: 'G' },
        'Dinah',
      ],
    },
  ],
};

let storage;
let database;

beforeEach(async () => {
  storage = await createTestStorage(LIBRARY);
  ({ database } = storage);
});

async function listItems(setlistId = 'friday') {
  return (await getSetlist(database, setlistId)).items;
}

async function listTitles() {
  return (await listItems()).map(({ title }) => title);
}

test('counts songs and not headings', async () => {
  expect(await listSetlists(database)).toMatchObject([{ name: 'Friday', songCount: 2 }]);
});

test('inserts an item before the one at its position', async () => {
  await addSetlistItems(database, 'friday', [{ kind: 'heading', title: 'Encore' }], 2);
  expect(await listTitles()).toEqual(['Set 1', 'Avalon', 'Encore', 'Dinah']);
});

test('stores a new order', async () => {
  await reorderSetlistItems(database, (await listItems()).map(({ id }) => id).reverse());
  expect(await listTitles()).toEqual(['Dinah', 'Avalon', 'Set 1']);
});

test('changes the key of an item and not of its score', async () => {
  await updateSetlistItem(database, (await listItems())[1].id, { performanceKey: 'Eb' });
  expect(await getScore(database, 'avalon')).toMatchObject({ key: 'F', transposeSemitones: 0 });
});

test('keeps the title and key of a deleted score as a placeholder', async () => {
  await deleteScores(storage, ['avalon']);
  expect((await listItems())[1]).toMatchObject({
    title: 'Avalon',
    score: null,
    performanceKey: 'G',
  });
});

test('adds a placeholder for a score that no longer exists', async () => {
  await addSetlistItems(database, 'friday', [{ scoreId: 'deleted', title: 'Whispering' }]);
  expect((await listItems()).at(-1)).toMatchObject({ title: 'Whispering', scoreId: null });
});

test('duplicates the items without the date', async () => {
  const { id } = await duplicateSetlist(database, 'friday');
  expect(await getSetlist(database, id)).toMatchObject({
    name: 'Friday copy',
    eventDate: null,
    items: [{ kind: 'heading' }, { scoreId: 'avalon', performanceKey: 'G' }, { scoreId: 'dinah' }],
  });
});

test('keeps the scores of a deleted setlist', async () => {
  await deleteSetlist(database, 'friday');
  expect(await getScore(database, 'avalon')).not.toBeNull();
});

test('keeps the old items when replacing them fails at any write', async () => {
  const outcomes = await injectWriteFailures(
    () => createTestStorage(LIBRARY),
    (faultyStorage) => replaceSetlistItems(faultyStorage.database, 'friday', [{ title: 'New' }]),
  );
  expect(outcomes.length).toBeGreaterThan(2);
  outcomes.forEach(({ stateBefore, stateAfter }) => expect(stateAfter).toEqual(stateBefore));
});
