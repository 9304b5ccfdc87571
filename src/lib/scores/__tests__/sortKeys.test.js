import { createSortKey, getIndexLetter } from '../sortKeys';

test.each([
  ['Água de Beber', 'A'],
  ['The Way', 'W'],
  ['A', 'A'],
  ['’Round Midnight', 'R'],
  ['9 to 5', '#'],
  ['Кукушка', '#'],
])('files "%s" under %s', (title, expectedLetter) => {
  expect(getIndexLetter(createSortKey(title))).toBe(expectedLetter);
});
