import { createTestStorage } from '../../../testing/createTestStorage';
import { findScoreIds, listFirstScoreSummaries } from '../scoreSearch';

async function findIds(scores, filter) {
  const { database } = await createTestStorage({
    scores: scores.map((score) => ({ id: score.title, ...score })),
  });
  return findScoreIds(database, filter);
}

const LIBRARY = [
  { title: 'Água de Beber', composer: 'Jobim' },
  { title: 'Don’t Explain', notes: 'capo 3' },
  { title: '100% Blues' },
  { title: 'Кукушка' },
];

test.each([
  ['ignores case and accents', 'AGUA', ['Água de Beber']],
  ['matches the composer', 'jobim', ['Água de Beber']],
  ['matches the notes', 'capo', ['Don’t Explain']],
  ['takes words in any order', 'jobim beber', ['Água de Beber']],
  ['requires every word', 'jobim capo', []],
  ['ignores apostrophes', 'dont', ['Don’t Explain']],
  ['ignores the case of Cyrillic', 'кукушка', ['Кукушка']],
  ['treats % as a plain character', '%', ['100% Blues']],
  ['treats _ as a plain character', '_', []],
  ['treats SQL as text', '"; DROP TABLE Score --', []],
])('%s', async (_, query, expectedIds) => {
  expect(await findIds(LIBRARY, { query })).toEqual(expectedIds);
});

test('orders titles without their article, with numbers and other scripts last', async () => {
  const titles = ['Кукушка', 'The Way', '9 to 5', 'Blue Moon', 'Água de Beber'];
  const scores = titles.map((title) => ({ title }));
  expect(await findIds(scores, {})).toEqual([
    'Água de Beber',
    'Blue Moon',
    'The Way',
    '9 to 5',
    'Кукушка',
  ]);
});

test('orders numbers by value', async () => {
  const scores = [{ title: 'Étude 10' }, { title: 'Étude 2' }];
  expect(await findIds(scores, {})).toEqual(['Étude 2', 'Étude 10']);
});

test('orders two scores with one title by id', async () => {
  const scores = ['b', 'a'].map((id) => ({ id, title: 'Same' }));
  expect(await findIds(scores, {})).toEqual(['a', 'b']);
});

test('orders scores without a composer last', async () => {
  const scores = [{ title: 'A' }, { title: 'B', composer: 'Zappa' }];
  expect(await findIds(scores, { sort: 'composer' })).toEqual(['B', 'A']);
});

test('orders never-opened scores after opened ones', async () => {
  const scores = [{ title: 'A' }, { title: 'B', lastOpenedAt: 1 }, { title: 'C', lastOpenedAt: 2 }];
  expect(await findIds(scores, { sort: 'opened' })).toEqual(['C', 'B', 'A']);
});

test('orders the newest score first', async () => {
  const scores = [
    { title: 'A', createdAt: 1 },
    { title: 'B', createdAt: 2 },
  ];
  expect(await findIds(scores, { sort: 'added' })).toEqual(['B', 'A']);
});

test('ranks the exact title, then its start, then its middle, then other fields', async () => {
  const scores = [
    { title: 'Avalon', notes: 'blue' },
    { title: 'Afro Blue' },
    { title: 'Blue Moon' },
    { title: 'The Blue' },
  ];
  expect(await findIds(scores, { query: 'blue' })).toEqual([
    'The Blue',
    'Blue Moon',
    'Afro Blue',
    'Avalon',
  ]);
});

test('lists the first summaries in the order of the sort', async () => {
  const { database } = await createTestStorage({ scores: LIBRARY });
  expect(await listFirstScoreSummaries(database, { sort: 'title' }, 2)).toMatchObject([
    { title: 'Água de Beber' },
    { title: 'Don’t Explain' },
  ]);
});

test('keeps the order of the sort within a rank', async () => {
  const scores = [
    { title: 'Blue Moon', createdAt: 1 },
    { title: 'Blue Skies', createdAt: 3 },
    { title: 'Blue Train', createdAt: 2 },
  ];
  expect(await findIds(scores, { query: 'blue', sort: 'added' })).toEqual([
    'Blue Skies',
    'Blue Train',
    'Blue Moon',
  ]);
});
