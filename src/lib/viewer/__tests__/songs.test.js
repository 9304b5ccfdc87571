import {
  createSong,
  describeSong,
  getChartPageHeight,
  listSetEntries,
  splitSongChanges,
  togglePart,
} from '../songs';

const CHART = {
  type: 'chart',
  key: 'C',
  transposeSemitones: 0,
  capoFret: 0,
  accidentalPref: 'auto',
};
const PDF = { ...CHART, type: 'pdf' };
const ITEM = { id: 'item', performanceKey: null, capoFret: null };

function createTestSong(score, itemFields, settings = {}) {
  const entry = { scoreId: 'score', item: itemFields && { ...ITEM, ...itemFields } };
  return createSong(entry, { data: { score }, settings });
}

test.each([
  ['a phone', { width: 390, height: 707 }, 1800],
  ['a phone in landscape', { width: 750, height: 313 }, 1300],
  ['a tablet', { width: 834, height: 1094 }, 1300],
])('getChartPageHeight gives %s with %j a page of %i units', (_, viewport, expected) => {
  expect(getChartPageHeight(viewport)).toBe(expected);
});

describe('createSong', () => {
  test.each([
    ['lays a chart out again', CHART, 2],
    ['keeps the layout of a PDF', PDF, 1],
  ])('%s for a new chartPageHeight', (_, score, expectedKeyCount) => {
    const layoutKeys = [1300, 1800].map(
      (chartPageHeight) =>
        createSong({}, { data: { score }, settings: {}, chartPageHeight }).layoutKey,
    );
    expect(new Set(layoutKeys).size).toBe(expectedKeyCount);
  });

  test('transposes a chart to the key of its setlist item', () => {
    expect(createTestSong(CHART, { performanceKey: 'Bb' }).viewOptions.transposeSemitones).toBe(-2);
  });

  test('keeps the octave of the score when the item has the key that the score sounds in', () => {
    const song = createTestSong({ ...CHART, transposeSemitones: -7 }, { performanceKey: 'F' });
    expect(song.viewOptions.transposeSemitones).toBe(-7);
  });

  test.each([
    ['its relative minor', 'Eb', 'Cm', 0],
    ['the relative minor of another key', 'Eb', 'Dm', 2],
    ['the minor of its own tonic', 'A', 'Am', 0],
    ['its relative major', 'Gm', 'Bb', 0],
    ['a tonic without the m', 'Am', 'D', 5],
  ])('reads an item key in the other mode: %s', (_, key, performanceKey, expected) => {
    const song = createTestSong({ ...CHART, key }, { performanceKey });
    expect(song.viewOptions.transposeSemitones).toBe(expected);
  });

  test('spells the chords like the key of the item', () => {
    expect(createTestSong(CHART, { performanceKey: 'C#' }).viewOptions.accidentalPref).toBe(
      'sharp',
    );
  });

  test('lets an item remove the capo of its score', () => {
    expect(createTestSong({ ...CHART, capoFret: 3 }, { capoFret: 0 }).viewOptions.capoFret).toBe(0);
  });

  test('adds the offset of the instrument to what the page shows', () => {
    expect(createTestSong(CHART, null, { instrument: 'Bb' }).viewOptions.displaySemitones).toBe(2);
  });

  test('keeps its layout key when only the notes of the score change', () => {
    expect(createTestSong({ ...CHART, notes: 'Slow' }).layoutKey).toBe(
      createTestSong(CHART).layoutKey,
    );
  });

  test('is a placeholder when its score has been deleted', () => {
    expect(createSong({ scoreId: 'score', item: ITEM }, { data: null }).status).toBe('placeholder');
  });
});

describe('describeSong', () => {
  test('names both keys of a PDF that is played in another key', () => {
    const item = { performanceKey: 'Bb' };
    expect(describeSong({ score: PDF, item })).toBe('Play in B♭ (written in C)');
  });

  test('says nothing about the key of a chart, which is transposed', () => {
    expect(describeSong({ score: CHART, item: { performanceKey: 'Bb' } })).toBe('');
  });

  test('joins the capo and the note', () => {
    const item = { capoFret: 2, performanceNote: 'Maya sings' };
    expect(describeSong({ score: CHART, item })).toBe('Capo 2 · Maya sings');
  });
});

describe('splitSongChanges', () => {
  test('stores a transposition in a set as the key of the item', () => {
    expect(splitSongChanges({ score: CHART, item: ITEM }, { transposeSemitones: 2 })).toEqual({
      itemChanges: { performanceKey: 'D' },
    });
  });

  test('stores the transposition of a song without a key on the score, in a set too', () => {
    const song = { score: { ...CHART, key: null }, item: ITEM };
    expect(splitSongChanges(song, { transposeSemitones: 2 })).toEqual({
      scoreChanges: { transposeSemitones: 2 },
    });
  });

  test('stores a transposition outside a set on the score', () => {
    expect(splitSongChanges({ score: CHART, item: null }, { transposeSemitones: 2 })).toEqual({
      scoreChanges: { transposeSemitones: 2 },
    });
  });

  test('stores the shown parts on the score, in a set too', () => {
    expect(splitSongChanges({ score: CHART, item: ITEM }, { visiblePartIds: ['P1'] })).toEqual({
      scoreChanges: { visiblePartIds: ['P1'] },
    });
  });
});

test('each song of a set is named for the heading above it', () => {
  const items = [
    { kind: 'song', title: 'Opener' },
    { kind: 'heading', title: 'Set 2' },
    { kind: 'song', title: 'Closer' },
  ];
  expect(listSetEntries(items).map(({ setName }) => setName)).toEqual([null, 'Set 2']);
});

test('hiding the only shown part shows every part', () => {
  expect(togglePart([{ id: 'P1' }, { id: 'P2' }], ['P2'], 'P2')).toBeNull();
});
