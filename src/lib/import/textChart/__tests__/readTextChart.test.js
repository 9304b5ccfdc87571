import { isTextChart, readTextChart } from '../readTextChart';

const readChart = (...lines) =>
  readTextChart({ fileName: 'My_Song.txt', text: lines.join('\n') })[0];
const getSource = (...lines) => readChart(...lines).source;

describe('header', () => {
  test('reads name = value lines', () => {
    expect(
      readChart(
        'Title = Avalon',
        'ComposedBy = Rose',
        'DBKeySig = F',
        'TimeSig = 3 4',
        ' C7 | F |',
      ),
    ).toMatchObject({
      title: 'Avalon',
      composer: 'Rose',
      key: 'F',
      timeSig: '3/4',
      source: 'C7 | F |',
    });
  });

  test('reads an OnSong key in brackets', () => {
    expect(readChart('Title: Grace', 'Key: [G]', '', 'A[G]mazing').key).toBe('G');
  });

  test('reads untagged first lines as the title and the artist', () => {
    expect(readChart('Grace', 'John Newton', '', 'A[G]mazing')).toMatchObject({
      title: 'Grace',
      composer: 'John Newton',
      source: 'A[G]mazing',
    });
  });

  test('splits one untagged line at its dash', () => {
    expect(readChart('Avalon - Vincent Rose', '| C7 | F |')).toMatchObject({
      title: 'Avalon',
      composer: 'Vincent Rose',
    });
  });

  test('reads several tags on one line', () => {
    expect(readChart('Key: Bb   Tempo: 96 bpm', '| Bb |')).toMatchObject({
      key: 'Bb',
      tempoBpm: 96,
    });
  });

  test('reads a capo without a colon', () => {
    expect(readChart('Capo 3', '', '| G | C |').capoFret).toBe(3);
  });

  test('keeps other tags as notes', () => {
    expect(readChart('Title: Grace', 'CCLI: 22025', '', '| G |').notes).toBe('CCLI: 22025');
  });

  test('takes the title from the file name when there is no header', () => {
    expect(readChart('| C | G |').title).toBe('My Song');
  });

  test("splits Ultimate Guitar's heading into the title and the artist", () => {
    expect(
      readChart('Shenandoah Chords by Traditional', 'Difficulty: beginner', '', '| D |'),
    ).toMatchObject({ title: 'Shenandoah', composer: 'Traditional' });
  });

  test('reads a title with tags on its line', () => {
    expect(readChart('Blues | Key: F', '| F7 |')).toMatchObject({ title: 'Blues', key: 'F' });
  });

  test('reads the title of an OnSong header with a third untagged line', () => {
    expect(readChart('Grace', 'Newton', 'An old tune', 'Key: G', '', 'A[G]mazing').title).toBe(
      'Grace',
    );
  });

  test('reads a plain header above the first directive', () => {
    expect(readChart('Grace', 'Key: G', '', '{soc}', 'A[G]mazing')).toMatchObject({
      title: 'Grace',
      key: 'G',
    });
  });

  test.each([
    ['96 BPM', { tempoBpm: 96 }],
    ['Tempo: 96 (swing 8ths)', { tempoBpm: 96 }],
    ['Tempo: 96 bpm, 3/4', { tempoBpm: 96, timeSig: '3/4' }],
    ['Slow swing, 96 bpm', { tempoBpm: 96, styleLabel: 'Slow swing' }],
    ['3/4', { timeSig: '3/4' }],
    ['Capo: none, tuned 1/2 step down', { capoFret: 0 }],
  ])('reads %j', (line, expectedFields) => {
    expect(readChart('Grace', line, '| G |')).toMatchObject(expectedFields);
  });

  test('keeps a value that its field cannot hold as a note', () => {
    expect(readChart('Tempo: Slowly', '| G |').notes).toBe('Tempo: Slowly');
  });

  test('keeps an opening lyric that has no chord', () => {
    expect(getSource('Oh my', 'A[G]mazing')).toBe('Oh my\nA[G]mazing');
  });
});

describe('body', () => {
  test('keeps chords in their columns above the lyric', () => {
    expect(getSource(' G       C', 'Amazing grace')).toBe(' G       C\nAmazing grace');
  });

  test('expands tabs to every eighth column', () => {
    expect(getSource('G\tC', 'Amazing grace')).toBe('G       C\nAmazing grace');
  });

  test('removes Ultimate Guitar markup', () => {
    expect(getSource('[ch]G[/ch]       [ch]C[/ch]', 'Amazing grace')).toBe(
      'G       C\nAmazing grace',
    );
  });

  test.each(['Verse 1:', 'Verse 1', '[Verse 1]', 'Verse 1:\n--------'])(
    'reads %j as a section',
    (label) => {
      expect(getSource(label, 'A[G]mazing')).toBe('[Verse 1]\nA[G]mazing');
    },
  );

  test('makes bars of the chords beside a label', () => {
    expect(getSource('Intro: G C', 'Amazing grace')).toBe('[Intro]\n| G | C |\nAmazing grace');
  });

  test('keeps a fingering from being read as bars', () => {
    expect(getSource('| A | D |', 'A:  |X02220|')).toMatch(/\n> ?A: {2}\|X02220\|$/);
  });

  test.each([
    ['[Chorus] x2', '[Chorus x2]'],
    ['Chorus (twice)', '[Chorus (twice)]'],
    ['Intro G C', '[Intro]\n| G | C |'],
    ['Solo - G - C', '[Solo]\n| G | C |'],
    ['A: | G | C |', '[A]\n| G | C |'],
  ])('reads the label in %j', (line, expected) => {
    expect(getSource(line)).toBe(expected);
  });

  test.each([
    ['| G . . . |', '| G / / / |'],
    ['| G - C - |', '| G / C / |'],
    ['| G - C |', '| G C |'],
    ['| D/F#/// |', '| D/F# / / / |'],
    ['| G | ./. |', '| G | % |'],
    ['| G | C | (repeat 4 times)', '| G | C | "repeat 4 times"'],
    ['| G | C | To Coda', '| G | C | tocoda'],
    ['|1. G7 :|2. C ||', '| [1.] G7 :| [2.] C ||'],
    ['G  -  C', 'G     C'],
    ['G (let ring)', 'G "let ring"'],
  ])('rewrites the shorthand %j', (line, expected) => {
    expect(getSource(line)).toBe(expected);
  });

  test.each(['| 2. G | G7 (Am7 D7) |.', "A, B, C, it's easy"])('leaves %j as it is', (line) => {
    expect(getSource('| C |', line)).toBe(`| C |\n${line}`);
  });

  test('keeps tablature as it is', () => {
    const tablature = 'e|--0--3--|\nB|--1--0--|';
    expect(getSource(tablature)).toBe(tablature);
  });
});

describe('ChordPro', () => {
  test('reads metadata directives with or without a colon', () => {
    expect(readChart('{t Grace}', '{artist: Newton}', '{time:3/4}', 'A[G]mazing')).toMatchObject({
      title: 'Grace',
      composer: 'Newton',
      timeSig: '3/4',
    });
  });

  test('drops comment lines and unknown directives', () => {
    expect(getSource('# draft', '{columns: 2}', 'A[G]mazing')).toBe('A[G]mazing');
  });

  test('labels a chorus', () => {
    expect(getSource('{soc}', 'A[G]mazing', '{eoc}')).toBe('[Chorus]\nA[G]mazing');
  });

  test('keeps a chord alone on a line from being read as a section', () => {
    expect(getSource('{t: Grace}', '[G]')).toMatch(/^> ?\[G\]$/);
  });

  test('unwraps bracketed chords between barlines', () => {
    expect(getSource('{t: Grace}', '| [G] | [C][D] |')).toBe('| G | C D |');
  });

  test('keeps the shapes and raises the sounding key by the capo', () => {
    expect(readChart('{key: E}', '{capo: 2}', '[E]la [A]la [B7]la [E]la')).toMatchObject({
      key: 'E',
      capoFret: 2,
      transposeSemitones: 2,
    });
  });

  test('lowers a named key that is the sounding key of the shapes', () => {
    expect(readChart('{key: F}', '{capo: 3}', '[D]la [G]la [A7]la [D]la').key).toBe('D');
  });

  test('converts a grid with its margins, repeats and endings', () => {
    expect(getSource('{sog}', 'A |: G7 . | % . |1 C . D G :| twice', '{eog}')).toBe(
      '|: [A] G7 | % | [1.] C S D G "twice" :|',
    );
  });

  test('leaves out embedded notation with a warning', () => {
    expect(readChart('{start_of_abc}', 'K: G', '{end_of_abc}', 'A[G]mazing')).toMatchObject({
      source: 'A[G]mazing',
      warnings: ['Embedded notation was left out.'],
    });
  });

  test('starts another song at a second title', () => {
    const text = '{t: One}\n[G]la\n{t: Two}\n[C]la';
    expect(readTextChart({ fileName: 'a.cho', text })).toMatchObject([
      { title: 'One', source: '[G]la' },
      { title: 'Two', source: '[C]la' },
    ]);
  });

  test('keeps a later key as a note', () => {
    expect(readChart('{key: G}', '[G]la', '{key: A}', '[A]la').notes).toBe('Key: A');
  });

  test.each([
    ['{key: G}', '{key: A minor}', '> [*Key change to][Am]'],
    ['{time: 4/4}', '{time: 3/4}', '> [*Time change to 3/4]'],
  ])('shows the change from %s to %s where it happens', (first, second, expected) => {
    expect(getSource(first, '[G]la', second, '[A]la')).toBe(`[G]la\n${expected}\n[A]la`);
  });

  test('does not show a repeated key as a change', () => {
    expect(getSource('{key: G}', '[G]la', '{key: G}')).toBe('[G]la');
  });

  test('keeps the chords of a comment transposable', () => {
    expect(getSource('{c: G C D}')).toBe('G C D');
  });

  test('reads a comment inside a lyric as a remark', () => {
    expect(getSource('{t: Grace}', '[G]la {c: softly}')).toBe('[G]la [*softly]');
  });

  test('reads a label in braces as a section', () => {
    expect(getSource('{Verse 1}', '[G]la')).toBe('[Verse 1]\n[G]la');
  });

  test('reads each song of a songbook', () => {
    const text = '{t: One}\n[G]la\n{new_song}\n{t: Two}\n[C]la';
    expect(readTextChart({ fileName: 'a.cho', text }).map(({ title }) => title)).toEqual([
      'One',
      'Two',
    ]);
  });
});

describe('isTextChart', () => {
  test.each([
    '| C | Am |',
    '| C . . . | G . . . |',
    'G   C\nAmazing grace',
    'A[G]mazing',
    '{title: Grace}\nAmazing',
  ])('accepts %j', (text) => expect(isTextChart(text)).toBe(true));

  test.each([
    'Am I Blue\nA Foggy Day',
    'Blue Moon [Eb]\nAvalon [F] Maya sings',
    'Blue Moon | Eb\nAvalon | F',
    'Misty (slow) | Eb\nAvalon (fast) | F',
    'Set 1:\nAvalon\n-----\nEncore:\nIndiana\n-----',
  ])('rejects the setlist %j', (text) => expect(isTextChart(text)).toBe(false));
});
