import { matchSetlistText } from '../matchSetlistText';
import { createScores, matchLine } from './matchFixtures';

const SCORES = createScores(['Avalon', 'Dinah', 'Tiger Rag', 'Whispering', 'Margie', 'B.T.A.']);

function listValues(text, field) {
  return matchSetlistText(text, SCORES).map((result) => result[field]);
}

describe('details', () => {
  test.each([
    ['B.T.A. - A', 'A'],
    ['Dinah Es-Dur', 'Eb'],
    ['Dinah en sol majeur', 'G'],
    ['Dinah - Sol (Eb)', 'Eb'],
    ['Dinah <Eb>', 'Eb'],
    ['Dinah.......Eb', 'Eb'],
    ['Dinah_Eb', 'Eb'],
    ['Dinah/Eb/Sam', 'Eb'],
    ['Dinah     C     Sam', 'C'],
    ['Eb Dinah', 'Eb'],
    ['Eb: Dinah', 'Eb'],
    ['A - Dinah', 'A'],
    ['Dinah (G > A)', 'G'],
    ['Dinah ~Eb~ F', 'F'],
    ['Dinah\nKey: Eb', 'Eb'],
    ['1. Dinah\n   Eb, Sam sings', 'Eb'],
  ])('reads the key of %j', (line, performanceKey) => {
    expect(matchLine(line, SCORES)).toMatchObject({ confidence: 'high', performanceKey });
  });

  test.each(['(cp 2)', '(2nd fret capo)', '- capo two', 'capo #2', '(Kapo 2. Bund)', '\n(капо 2)'])(
    'reads %j as capo 2',
    (text) => {
      expect(matchLine(`Dinah ${text}`, SCORES)).toMatchObject({
        capoFret: 2,
        performanceNote: null,
      });
    },
  );

  test('does not take the letter of an alphabetical list for a key', () => {
    expect(listValues('Avalon\nD\nDinah', 'performanceKey')).not.toContain('D');
  });

  test('does not take capo shapes for the key', () => {
    expect(matchLine('Dinah (Em shapes, capo 2)', SCORES).performanceKey).toBeNull();
  });

  test.each([
    ['Dinah (-2)', '-2'],
    ['Dinah x2', 'x2'],
    ['1. FIRST DANCE: Dinah - F - Maya', 'FIRST DANCE, Maya'],
    ['Dinah w/ Sam', 'w/ Sam'],
    ['Dinah p.27', 'p.27'],
    ['Waller "Dinah"', 'Waller'],
    ['Dinah - straight into Avalon', 'straight into Avalon'],
  ])('keeps the note of %s', (line, performanceNote) => {
    expect(matchLine(line, SCORES)).toMatchObject({ title: 'Dinah', performanceNote });
  });

  test('leaves no "in" on a placeholder whose key is removed', () => {
    expect(matchLine('New Tune in Bb', SCORES).title).toBe('New Tune');
  });
});

test.each([
  '[v] Dinah',
  '(x) Dinah',
  'o Dinah',
  '1.2 Dinah',
  '❶ Dinah',
  '一、Dinah',
  '01_Dinah.pdf',
])('reads %s as the title alone', (line) => {
  expect(matchLine(line, SCORES)).toMatchObject({ title: 'Dinah', performanceNote: null });
});

test.each(['8pm Set 1', '(break)', '1ère partie', 'Spares', '第1部'])(
  'reads %s as a heading',
  (line) => {
    expect(matchLine(line, SCORES).kind).toBe('heading');
  },
);

test.each(['/', ' into ', ' & ', ' ➡️ ', ' • ', ' | ', ', Eb, ', ' 2. '])(
  'splits two songs at %j',
  (separator) => {
    expect(listValues(`Avalon${separator}Dinah`, 'title')).toEqual(['Avalon', 'Dinah']);
  },
);

describe('a singer who is named like a song', () => {
  test('is a note when she stands before several songs', () => {
    expect(listValues('Margie - Avalon\nMargie - Dinah', 'title')).toEqual(['Avalon', 'Dinah']);
  });

  test('is not a high match for a song that the library lacks', () => {
    const text = 'Avalon - Margie\nNew Tune - Margie';
    expect(listValues(text, 'confidence')).toEqual(['high', 'medium']);
  });

  test('is not a high match after a key', () => {
    expect(matchLine('New Tune (Eb) - Margie', SCORES).confidence).toBe('medium');
  });

  test('is not a song above a Slack timestamp', () => {
    expect(listValues('Margie\n  9:03 PM\nAvalon', 'title')).toEqual(['Avalon']);
  });
});

describe('lines that start as left out', () => {
  test.each([
    '- [ ] ~~Dinah~~',
    'a) ~Dinah~',
    'D\u0336i\u0336n\u0336a\u0336h\u0336',
    'Dinah ❌',
    'Margie:',
    'Thanks all!',
    'Hi everyone, here it is',
    'can we do this one slower?',
    'Sent from my phone',
  ])('drops %j', (line) => {
    expect(matchLine(line, SCORES).isDropped).toBe(true);
  });

  test.each(['Thanks for the Ride', 'Hello, Molly!', 'Shall We Dance?', '3. OK'])(
    'keeps %s',
    (line) => {
      expect(matchLine(line, SCORES).isDropped).toBe(false);
    },
  );

  test.each(['~Avalon~ Dinah', '~~Avalon~~ -> Dinah'])('keeps the replacement in %s', (line) => {
    expect(matchSetlistText(line, SCORES)).toMatchObject([
      { title: 'Avalon', isDropped: true },
      { title: 'Dinah', isDropped: false },
    ]);
  });
});

describe('spreadsheets', () => {
  test('keeps the rows below a stray quotation mark', () => {
    const text = 'Song\tNotes\n"Avalon" (live)\tslow\nDinah\t\nMargie\t';
    expect(listValues(text, 'title')).toEqual(['Avalon', 'Dinah', 'Margie']);
  });

  test('reads two tables that stand side by side', () => {
    const text = 'Song\tKey\t\tSong\tKey\nAvalon\tF\t\tMargie\tEb\nDinah\tG\t\t\t';
    expect(listValues(text, 'title')).toEqual(['Avalon', 'Dinah', 'Margie']);
  });

  test('reads a column for each set', () => {
    const text = 'Set 1\tSet 2\nAvalon\tMargie';
    expect(listValues(text, 'title')).toEqual(['Set 1', 'Avalon', 'Set 2', 'Margie']);
  });

  test('reads a capo in the key column', () => {
    expect(matchLine('Song\tKey\nDinah\tG (capo 3)', SCORES)).toMatchObject({
      performanceKey: 'G',
      capoFret: 3,
    });
  });

  test('takes the title, not the track number', () => {
    expect(matchLine('Track\tTitle\n1\tDinah', SCORES).title).toBe('Dinah');
  });
});

test('still matches exact titles after thousands of lines of prose', () => {
  const text = `${'we could play the other one later\n'.repeat(2000)}Whispering`;
  expect(listValues(text, 'scoreId').at(-1)).toBe('Whispering');
});
