import { formatSetlistText } from '../formatSetlistText';
import { createGigset, parseGigset } from '../gigset';
import { matchSetlistText } from '../matchSetlistText';

const AVALON = { id: '1', title: 'Avalon', composer: 'Rose', key: 'F', transposeSemitones: 0 };

function createSong(fields) {
  return {
    kind: 'song',
    title: 'Avalon',
    score: AVALON,
    performanceKey: null,
    capoFret: null,
    performanceNote: '',
    ...fields,
  };
}

const SETLIST = {
  name: 'Friday Gig',
  eventDate: '2027-01-15',
  items: [
    { kind: 'heading', title: 'Slow ones' },
    createSong({ performanceKey: 'Eb', capoFret: 3, performanceNote: 'Maya sings' }),
    createSong({ title: 'New Tune', score: null }),
  ],
};

describe('.gigset', () => {
  test('has no further fields when none is set', () => {
    const gigset = createGigset({ name: 'Friday Gig', eventDate: null, items: [createSong()] });
    expect(JSON.stringify(gigset)).toBe(
      '{"format":"setlist","version":1,"name":"Friday Gig","items":[{"title":"Avalon","composer":"Rose","key":"F"}]}',
    );
  });

  test('gives the sounding key of a transposed score', () => {
    const items = [createSong({ score: { ...AVALON, transposeSemitones: 2, capoFret: 2 } })];
    expect(createGigset({ name: 'Gig', items }).items[0].key).toBe('G');
  });

  test('keeps the date, headings, keys, capo and notes through a round trip', () => {
    expect(parseGigset(createGigset(SETLIST))).toMatchObject({
      eventDate: '2027-01-15',
      items: [
        { kind: 'heading', title: 'Slow ones' },
        { title: 'Avalon', performanceKey: 'Eb', capoFret: 3, performanceNote: 'Maya sings' },
        { title: 'New Tune', performanceKey: null },
      ],
    });
  });
});

describe('plain text', () => {
  test('numbers the songs under their headings', () => {
    expect(formatSetlistText(SETLIST)).toBe(
      'Friday Gig\nFri 15 Jan 2027\n\n-- Slow ones --\n1. Avalon (Eb, capo 3) - Maya sings\n2. New Tune',
    );
  });

  test('pastes back as the same items', () => {
    expect(matchSetlistText(formatSetlistText(SETLIST), [AVALON])).toMatchObject([
      { kind: 'heading', title: 'Slow ones' },
      { scoreId: '1', performanceKey: 'Eb', capoFret: 3, performanceNote: 'Maya sings' },
      { title: 'New Tune', scoreId: null },
    ]);
  });
});
