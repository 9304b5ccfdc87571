import { layoutFloorList } from '../layoutFloorList';

const createItem = (title, fields) => ({ kind: 'song', title, score: null, ...fields });
const createItems = (count) =>
  Array.from({ length: count }, (_, index) => createItem(`Song ${index}`));
const layoutItems = (items, paperSize = 'a4') =>
  layoutFloorList({ name: 'Friday', items }, paperSize);
const listTexts = ({ shapes }) => shapes.flatMap(({ text }) => text ?? []);
const findText = ({ shapes }, text) => shapes.find((shape) => shape.text === text);

test('gives a song its number, key, capo and note', () => {
  const fields = { performanceKey: 'Bb', capoFret: 3, performanceNote: 'Maya sings' };
  const [page] = layoutItems([createItem('Avalon', fields)]);
  expect(listTexts(page)).toEqual(['Friday', '1', 'Avalon', 'B♭', 'Capo 3 · Maya sings']);
});

test('starts a page for each set', () => {
  const headings = ['Set 1', 'Set 2'].map((title) => ({ kind: 'heading', title }));
  const pages = layoutItems(headings.flatMap((heading) => [heading, createItem('Avalon')]));
  expect(pages.map((page) => listTexts(page)[0])).toEqual(['Set 1', 'Set 2']);
});

test.each([
  ['a4', 1414],
  ['letter', 1294],
])('keeps a set of 18 songs on one %s page', (paperSize, height) => {
  expect(layoutItems(createItems(18), paperSize)).toMatchObject([{ height }]);
});

test('sets a short list larger than a long one', () => {
  const getSize = (count) => findText(layoutItems(createItems(count))[0], 'Song 0').size;
  expect(getSize(8)).toBeGreaterThan(getSize(18));
});

test('continues a long list on further pages, with every song', () => {
  const titles = layoutItems(createItems(60))
    .flatMap(listTexts)
    .filter((text) => text.startsWith('Song'));
  expect(titles).toEqual(createItems(60).map(({ title }) => title));
});

test('wraps a long title without losing a word', () => {
  const title = 'I Wish I Could Shimmy Like My Sister Kate on a Saturday Night';
  const lines = listTexts(layoutItems([createItem(title)])[0]).slice(2);
  expect(lines.length).toBeGreaterThan(1);
  expect(lines.join(' ')).toBe(title);
});
