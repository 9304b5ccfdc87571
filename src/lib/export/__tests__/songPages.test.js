import { layoutSongHeader, layoutTitleCard } from '../songPages';

const PDF_IN_C = { type: 'pdf', key: 'C' };

test('tells the player of a PDF its performance key', () => {
  const { shapes } = layoutSongHeader({ score: PDF_IN_C, item: { performanceKey: 'Bb' } });
  expect(shapes[0].text).toBe('Play in B♭ (written in C)');
});

test('adds no header when there is nothing to say', () => {
  expect(layoutSongHeader({ score: PDF_IN_C, item: {} })).toBeUndefined();
});

test('gives a title card the key of its placeholder', () => {
  const song = {
    status: 'placeholder',
    title: 'Dinah',
    score: null,
    item: { performanceKey: 'G' },
  };
  expect(layoutTitleCard(song).shapes.map(({ text }) => text)).toContain('G');
});
