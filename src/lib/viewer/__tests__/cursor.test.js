import { createCursor, fitCursor, moveCursor, startRequest } from '../cursor';
import { createPosition } from '../positions';

const REQUEST_OPTIONS = { songCount: 5, scrollOffset: 240 };
const requestCursor = startRequest(createCursor(2, 3), { key: 'first' }, REQUEST_OPTIONS);

test('a turn past the end of the set changes nothing', () => {
  const cursor = createCursor(0, 0);
  expect(moveCursor(cursor, null)).toBe(cursor);
});

test('a request returns to the same page and scroll offset', () => {
  expect(moveCursor(requestCursor, requestCursor.request.returnPosition)).toMatchObject({
    position: createPosition(2, 3),
    scrollOffset: 240,
    request: null,
  });
});

test('a turn inside the requested song keeps the request', () => {
  expect(moveCursor(requestCursor, createPosition(5, 1)).request).toBe(requestCursor.request);
});

test('a second request returns to the set and not to the first request', () => {
  const { request } = startRequest(requestCursor, { key: 'second' }, REQUEST_OPTIONS);
  expect(request.returnPosition).toEqual(createPosition(2, 3));
});

test('a request stays after the last song when the set grows', () => {
  expect(fitCursor(requestCursor, 6).position.songIndex).toBe(6);
});

test('removing the shown song from the end of the set shows the one before', () => {
  expect(fitCursor(createCursor(5, 1), 5).position).toEqual(createPosition(4));
});
