import { strToU8, zipSync } from 'fflate';

import { readImportFile } from '../readImportFile';

const SONGS = [
  { Id: 1, name: 'Grace', author: 'Newton', content: 'A[G]mazing', TempoInt: 72 },
  { Id: 2, name: 'Swing Low', content: 'Swing [D]low' },
  { Id: 3, name: 'Old', content: '[C]la', Deleted: true },
  { Id: 4, name: 'A PDF', content: '' },
];

function readLibrary(library) {
  const bytes = zipSync({ 'dataFile.txt': strToU8(`1.0\r\n${JSON.stringify(library)}`) });
  return readImportFile({ fileName: 'Sunday.sbp', bytes });
}

test('reads the songs that have text and are not deleted', async () => {
  expect((await readLibrary({ songs: SONGS })).scores).toMatchObject([
    { title: 'Grace', composer: 'Newton', tempoBpm: 72, source: 'A[G]mazing' },
    { title: 'Swing Low' },
  ]);
});

test('orders a set by its Order field', async () => {
  const contents = [
    { Order: 2, SongId: 4 },
    { Order: 1, SongId: 1 },
    { Order: 0, SongId: 2 },
  ];
  const { setlists } = await readLibrary({
    songs: SONGS,
    sets: [{ details: { name: 'Am' }, contents }],
  });
  expect(setlists[0].items.map(({ scoreIndex }) => scoreIndex)).toEqual([1, 0, undefined]);
});

test('warns that a key change was left out', async () => {
  expect((await readLibrary({ songs: [{ ...SONGS[0], KeyShift: 2 }] })).warnings).toHaveLength(1);
});

test('refuses JSON of another shape', async () => {
  await expect(readLibrary({ songs: 'none' })).rejects.toMatchObject({ code: 'damaged' });
});
