import { parseBookIndex } from '../parseBookIndex';

function listRanges(text) {
  return parseBookIndex(text).entries.map((entry) => [
    entry.title,
    entry.firstPage,
    entry.lastPage,
  ]);
}

test.each([
  ['commas', 'Avalon,3,4\nIndiana,5,5'],
  ['semicolons', 'Avalon;3;4\nIndiana;5;5'],
  ['tabs', 'Avalon\t3\t4\nIndiana\t5\t5'],
  ['mixed line endings and blank rows', 'Avalon,3,4\r\n\r\n,,\nIndiana,5,5\r'],
  ['quotes and a file column', '"Avalon","3","4","a.pdf"\n"Indiana","5","5","a.pdf"'],
  ['a header', 'start-page,end-page,title\n3,4,Avalon\n5,5,Indiana'],
  [
    'a title above the header',
    'Book 1, 2024\n\nSong;First Page;Last Page\nAvalon;3;4\nIndiana;5;5',
  ],
  ['the pages first', '3,4,Avalon\n5,5,Indiana'],
  ['an empty first column', ',Avalon,3,4\n,Indiana,5,5'],
  ['page ranges', 'Title,Pages\nAvalon,3-4\nIndiana,5'],
  ['decimal page numbers', 'Avalon,3.0,4.0\nIndiana,5.0,5.0'],
  ['full-width digits', 'Avalon,３,４\nIndiana,5,5'],
  ['a total row', 'Avalon,3,4\nIndiana,5,5\nTotal,8,9'],
  ['comments', '# Whispering,1,2\nAvalon,3,4\nIndiana,5,5'],
])('reads an index with %s', (_, text) => {
  expect(listRanges(text)).toEqual([
    ['Avalon', 3, 4],
    ['Indiana', 5, 5],
  ]);
});

test.each(['1.014E+03', '1,014e3', '1,014', '1.014', '1 014', '1\u202F014'])(
  'reads the formatted page number %s',
  (page) => {
    expect(listRanges(`Avalon;${page};${page}`)).toEqual([['Avalon', 1014, 1014]]);
  },
);

test('lists a row whose page number was rounded', () => {
  expect(parseBookIndex('Avalon,3E+00\nElsa,1.01E+03').skippedTitles).toEqual(['Elsa']);
});

test('ends a song with no last page before the next song in the book', () => {
  expect(listRanges('Avalon,9\nIndiana,2\nWhispering,5')).toEqual([
    ['Avalon', 9, 9],
    ['Indiana', 2, 4],
    ['Whispering', 5, 8],
  ]);
});

test.each(['#9 Dream', '1999', 'Holy, Holy, Holy'])('keeps the title %s', (title) => {
  expect(listRanges(`"${title}",1,1\nAvalon,2,2`)[0][0]).toBe(title);
});

test('moves a key from the title to the key field', () => {
  expect(parseBookIndex('Misty (Eb)*,12,12').entries[0]).toMatchObject({
    title: 'Misty',
    key: 'Eb',
  });
});

test('reads the composer and key columns', () => {
  const [entry] = parseBookIndex('page,title,composer,key\n4,Avalon,Rose,F').entries;
  expect(entry).toMatchObject({ composer: 'Rose', key: 'F' });
});

test('lists a first row whose page is not a number', () => {
  expect(parseBookIndex('Elsa,n/a\nAvalon,3\nIndiana,5').skippedTitles).toEqual(['Elsa']);
});

test('lists the rows that have no page', () => {
  expect(parseBookIndex('Avalon,3,4\nElsa,,\nIndiana,5,5').skippedTitles).toEqual(['Elsa']);
});

test.each([
  ['a list of titles', 'Avalon\nHoly, Holy, Holy\nIndiana'],
  ['a setlist with keys', 'Avalon,F,200\nIndiana,Ab,180'],
  ['a setlist with a tempo column', 'Title,BPM\nAvalon,200\nIndiana,180'],
  ['a chart with rests', '| C | 4 | 2 |\n| G | 4 | 2 |'],
])('returns null for %s', (_, text) => {
  expect(parseBookIndex(text)).toBeNull();
});

test('reads the rows after a title that starts with a quote', () => {
  expect(listRanges('"Murder" He Says,3,4\nIndiana,5,5')).toEqual([
    ['"Murder" He Says', 3, 4],
    ['Indiana', 5, 5],
  ]);
});

test('ends a song by its number of pages', () => {
  expect(listRanges('Title,Page,# of pages\nAvalon,3,2\nIndiana,9,1')[0]).toEqual(['Avalon', 3, 4]);
});

test.each(['3,Avalon\n5,Indiana', 'Avalon,Rose,3\nIndiana,Hanley,5'])(
  'reads %j when an index is expected',
  (text) => {
    expect(parseBookIndex(text, { isIndexExpected: true }).entries[0]).toMatchObject({
      title: 'Avalon',
      firstPage: 3,
    });
  },
);
