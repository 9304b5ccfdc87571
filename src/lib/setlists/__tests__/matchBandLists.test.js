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
    ['Dinah B flat', 'Bb'],
    ['Dinah C minor', 'Cm'],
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
    ['Dinah C - all', 'all'],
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

describe('a key between a title and a singer, with no punctuation', () => {
  test.each([
    ['Dinah E Joe', 'E'],
    ['1. dinah F joe', 'F'],
    ['Dinah A minor Joe', 'Am'],
  ])('is read from %s', (line, performanceKey) => {
    expect(matchLine(line, SCORES)).toMatchObject({ confidence: 'high', performanceKey });
  });

  test('is kept when the title is misspelt', () => {
    expect(matchLine('Donah E Joe', SCORES)).toMatchObject({ title: 'Dinah', performanceKey: 'E' });
  });

  test('is kept on a placeholder', () => {
    expect(matchLine('New Tune E Joe', SCORES)).toMatchObject({
      title: 'New Tune',
      performanceKey: 'E',
      performanceNote: 'Joe',
    });
  });

  test('is read from a song on the line of its heading', () => {
    expect(listValues('Encore - New Tune F Joe', 'performanceKey')).toEqual([null, 'F']);
  });

  test('can be A when the singer follows another key in the list', () => {
    expect(listValues('Avalon (F) Joe\nNew Tune A Joe', 'performanceKey')).toEqual(['F', 'A']);
  });

  test.each([
    ['Dinah B Maya', 'B'],
    ['Dinah Am Joe', 'Am'],
    ['Dinah in F Joe', 'F'],
  ])('is uncertain in %s, where a title could go on', (line, performanceKey) => {
    expect(matchLine(line, SCORES)).toMatchObject({ confidence: 'medium', performanceKey });
  });

  test.each([
    'Like A Stranger',
    'Here I Am Again',
    'Study in C For You',
    'Air on the G String',
    'The E Street Shuffle',
  ])('is not read from the title %s', (line) => {
    expect(matchLine(line, SCORES)).toMatchObject({ title: line, performanceKey: null });
  });

  test('is not read from a library title', () => {
    expect(matchLine('Big D Stomp', createScores(['Big D Stomp']))).toMatchObject({
      confidence: 'high',
      performanceKey: null,
    });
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
    'can we do New Tune in A? B is high',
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

test('still matches exact titles after thousands of lines of prose', () => {
  const text = `${'we could play the other one later\n'.repeat(2000)}Whispering`;
  expect(listValues(text, 'scoreId').at(-1)).toBe('Whispering');
});

test('still matches a long title after thousands of lines of prose', () => {
  const title = 'When the Moon Comes Over the Old Mill Pond';
  const text = `${'we could play the other one later\n'.repeat(2000)}${title}`;
  expect(matchSetlistText(text, createScores([title])).at(-1).scoreId).toBe(title);
});
