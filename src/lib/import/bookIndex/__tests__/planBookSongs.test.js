import { planBookSongs } from '../planBookSongs';

function planSong(song, { pageOffset = 0, existingScores = [] } = {}) {
  const book = { firstPageIndex: 0, pageCount: 10 };
  const fullSong = { title: 'Avalon', firstPage: 2, lastPage: 3, isFromIndex: true, ...song };
  return planBookSongs([fullSong], { book, pageOffset, existingScores })[0];
}

test('adds the offset to a song from an index', () => {
  expect(planSong({}, { pageOffset: 4 })).toMatchObject({
    startPage: 6,
    endPage: 7,
    problem: null,
  });
});

test('does not add the offset to a song that was placed by hand', () => {
  expect(planSong({ isFromIndex: false }, { pageOffset: 4 }).startPage).toBe(2);
});

test('ends a song at the last page of the book', () => {
  expect(planSong({ lastPage: 40 }).endPage).toBe(10);
});

test.each([-2, 9])('marks a song that offset %i moves outside the book', (pageOffset) => {
  expect(planSong({}, { pageOffset }).problem).toBe('outsideBook');
});

test('marks a song that an earlier split created', () => {
  const existingScores = [{ title: 'Avalon', firstPageIndex: 1 }];
  expect(planSong({}, { existingScores }).problem).toBe('inLibrary');
});
