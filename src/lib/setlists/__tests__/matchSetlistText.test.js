import fc from 'fast-check';

import { matchSetlistText } from '../matchSetlistText';
import { createScores, listTitles, matchLine, SCORES } from './matchFixtures';

describe('titles', () => {
  test.each([
    ['avalon', 'Avalon'],
    ['Sheik of Araby, The', 'The Sheik of Araby'],
    ['Good Man Is Hard to Find, A', 'A Good Man Is Hard to Find'],
    ['odeon', 'Odéon'],
    ['🎵 Ain’t We Got Fun 🔥', "Ain't We Got Fun"],
    ['Salt and Pepper', 'Salt & Pepper'],
    ["Salt 'n' Pepper", 'Salt & Pepper'],
    ['Tigerrag', 'Tiger Rag'],
    ['Indiana', '(Back Home Again in) Indiana'],
    ['Deep River', 'Deep River ~Burleigh~ [2b] SATB'],
    ['Avalon ~Jolson~ [3b] SATB', 'Avalon'],
    ['Prelude in C♯', 'Prelude in C#'],
    ['**Dinah**', 'Dinah'],
    ['Teo: Dinah', 'Dinah'],
    ['Teo: 1. Dinah', 'Dinah'],
    ['21:30 Dinah', 'Dinah'],
    ['Fats Waller - Dinah', 'Dinah'],
    ['КАЛИНКА', 'Калинка'],
    ['３．さくらさくら', 'さくらさくら'],
  ])('reads %s as %s with high confidence', (line, title) => {
    expect(matchLine(line)).toMatchObject({ title, scoreId: title, confidence: 'high' });
  });

  test.each(['12 to 4', '1919', '3:10 to Yuma', 'Minuet in G', 'Suite: The Old Mill'])(
    'keeps the whole title %s',
    (title) => {
      expect(matchLine(title)).toMatchObject({ title, confidence: 'high', performanceKey: null });
    },
  );

  test.each(['1.', '1)', '(1)', '1 -', '01:', '#1', 'a)', 'iv.', '•', '-', '- [x]', '1️⃣', '①'])(
    'strips the list marker %s once',
    (marker) => {
      expect(matchLine(`${marker} 12 to 4`)).toMatchObject({
        title: '12 to 4',
        confidence: 'high',
      });
    },
  );

  test('strips numbers without punctuation when they count up', () => {
    expect(listTitles('1 Avalon\n2 New Tune')).toEqual(['Avalon', 'New Tune']);
  });

  test('marks a similarity of exactly 0.8 as medium', () => {
    expect(matchLine('Donah')).toMatchObject({ title: 'Dinah', confidence: 'medium' });
  });

  test('leaves a similarity below 0.8 unmatched', () => {
    expect(matchLine('Donna').confidence).toBe('none');
  });

  test.each(['Stand by Me', 'Stand Up Straight'])('does not shorten %s to Stand', (line) => {
    expect(matchLine(line).confidence).toBe('none');
  });

  test('asks about a different movement of the same work', () => {
    const scores = createScores(['Suite (Part 1)']);
    expect(matchLine('Suite (Part 2)', scores).confidence).toBe('medium');
  });

  test('splits a line that lists several library songs', () => {
    expect(listTitles('Avalon, Dinah / New Tune')).toEqual(['Avalon', 'Dinah', 'New Tune']);
  });

  test('does not split a title at its commas', () => {
    const scores = createScores(['Signed, Sealed, Returned', 'Signed', 'Sealed']);
    expect(listTitles('Signed, Sealed, Returned - Tom', scores)).toEqual([
      'Signed, Sealed, Returned',
    ]);
  });

  test('does not join a key to the title before it', () => {
    expect(matchLine('Angel - A', createScores(['Angela', 'Angel'])).title).toBe('Angel');
  });

  test('reads a composer before the title, even when a song has that name', () => {
    const scores = [
      ...createScores(['Nora Vale']),
      { id: '2', title: 'Home', composer: 'Nora Vale' },
    ];
    expect(matchLine('Nora Vale - Home', scores).title).toBe('Home');
  });

  test('reports a song that is struck out', () => {
    expect(matchLine('2. ~Dinah~')).toMatchObject({ title: 'Dinah', isDropped: true });
  });
});

describe('placeholders', () => {
  test.each([
    ['2. New Tune', 'New Tune'],
    ['Teo: New Tune', 'New Tune'],
    ['500 Long Miles', '500 Long Miles'],
    ['9.20 Express', '9.20 Express'],
    ['12-Bar Shuffle', '12-Bar Shuffle'],
    ['Tune (In A Mist)', 'Tune (In A Mist)'],
    ['Waltz in A', 'Waltz in A'],
    ['Here I Am', 'Here I Am'],
    ['New Tune (For Sam)', 'New Tune (For Sam)'],
  ])('keeps %s as %s', (line, title) => {
    expect(matchLine(line)).toMatchObject({ title, scoreId: null, confidence: 'none' });
  });

  test('keeps the key and the singer of an unmatched line', () => {
    expect(matchLine('New Tune (F#m) - Tom')).toMatchObject({
      title: 'New Tune',
      performanceKey: 'F#m',
      performanceNote: 'Tom',
    });
  });
});

describe('details beside a title', () => {
  test.each([
    ['Dinah (Eb)', 'Eb'],
    ['Dinah [E♭]', 'Eb'],
    ['Dinah: Bb', 'Bb'],
    ['Dinah - A', 'A'],
    ['Dinah, A', 'A'],
    ['Dinah A', 'A'],
    ['Dinah/F', 'F'],
    ['Dinah in B flat minor', 'Bbm'],
    ['Dinah – key of F#m', 'F#m'],
    ['Dinah (Key: G major)', 'G'],
    ['dinah eb', 'Eb'],
    ['(Ab) Dinah', 'Ab'],
    ['Minuet in G (F)', 'F'],
  ])('reads the key of %s', (line, performanceKey) => {
    expect(matchLine(line)).toMatchObject({ confidence: 'high', performanceKey });
  });

  test.each(['Dinah capo 3', 'Dinah (G, Capo III)', 'Dinah - capo on 3rd fret'])(
    'reads the capo of %s',
    (line) => {
      expect(matchLine(line)).toMatchObject({ capoFret: 3, performanceNote: null });
    },
  );

  test.each(['Dinah (Eb) - Ines', 'Dinah (Ines, Eb)', 'Dinah Eb Ines', '*Dinah* 🎤 Ines'])(
    'keeps the singer of %s',
    (line) => {
      expect(matchLine(line).performanceNote).toBe('Ines');
    },
  );

  test.each(['Dinah - Harry Akst', 'Dinah by Ethel Waters', 'Dinah - 180 bpm - 3:05'])(
    'makes no note from %s',
    (line) => {
      const scores = [{ id: '1', title: 'Dinah', composer: 'Akst Harry', key: null }];
      expect(matchLine(line, scores)).toMatchObject({ confidence: 'high', performanceNote: null });
    },
  );
});

describe('two scores with one title', () => {
  const scores = [
    { id: 'first', title: 'Home', composer: 'Nora Vale', key: 'C' },
    { id: 'second', title: 'Home', composer: 'Ada Quill', key: 'Eb' },
  ];

  test('asks which, in the order of the library', () => {
    expect(matchLine('Home', scores)).toMatchObject({
      scoreId: 'first',
      confidence: 'medium',
      tiedScoreIds: ['first', 'second'],
    });
  });

  test.each(['Home - Quill', 'Home, Ada Quill', 'Home (Eb)'])('lets %s decide', (line) => {
    expect(matchLine(line, scores)).toMatchObject({ scoreId: 'second', confidence: 'high' });
  });
});

describe('headings', () => {
  test.each([
    ['*SET 1*', 'SET 1'],
    ['Encore:', 'Encore'],
    ['--- 2nd set ---', '2nd set'],
    ['Set 2 (45 min)', 'Set 2 (45 min)'],
    ['15 min break', '15 min break'],
    ['## Slow ones', 'Slow ones'],
    ['First dance:', 'First dance'],
    ['Zugabe', 'Zugabe'],
  ])('reads %s as a heading', (line, title) => {
    expect(matchLine(line)).toMatchObject({ kind: 'heading', title });
  });

  test('reads the songs that follow a heading on its line', () => {
    expect(listTitles('Set 1: Avalon, Dinah')).toEqual(['# Set 1', 'Avalon', 'Dinah']);
  });

  test('prefers a library song named like a heading', () => {
    expect(matchLine('Intermission', createScores(['Intermission'])).kind).toBe('song');
  });

  test('keeps an unnumbered song between a heading and a numbered list', () => {
    expect(listTitles('Set 1\nIntro Jam\n1. Avalon\n2. Dinah')).toContain('Intro Jam');
  });

  test('does not take the line above a numbered list for a song', () => {
    expect(listTitles('Friday at the pub\n1. Avalon\n2. Dinah')).toEqual(['Avalon', 'Dinah']);
  });
});

test('gives every result a title, for any text', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 4 }),
    fc.constantFrom(
      ...'\n|\t|1. |(|)| - |:|, |"|*|~|Eb|capo 2|Set 1|Title|Dinah|9:03|[|]'.split('|'),
    ),
  );
  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 30 }), (fragments) =>
      matchSetlistText(fragments.join(''), SCORES).every(({ title }) => title.trim() !== ''),
    ),
    { seed: 4, numRuns: 2000 },
  );
});
