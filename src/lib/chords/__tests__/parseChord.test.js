import fc from 'fast-check';

import { formatChord, parseChord } from '../parseChord';

const SEED = 20270110;

describe('parseChord', () => {
  test.each([
    ['C', 'C', '', null],
    ['F#m7b5', 'F#', 'm7b5', null],
    ['Bb7(b9,#11)', 'Bb', '7(b9,#11)', null],
    ['D/F#', 'D', '', 'F#'],
    ['C6/9', 'C', '6/9', null],
    ['C6/9/E', 'C', '6/9', 'E'],
    ['/G', null, '', 'G'],
    ['B♭7♯9', 'Bb', '7#9', null],
    ['Bb9', 'Bb', '9', null],
    ['B(b9)', 'B', '(b9)', null],
    ['D7*', 'D', '7*', null],
    ['Cb', 'Cb', '', null],
  ])('splits %s into root, quality and bass', (symbol, root, quality, bass) => {
    expect(parseChord(symbol)).toEqual({ root, quality, bass });
  });

  test.each(['C-7', 'Cmin7', 'Cmi7', 'Cm7'])('spells the minor in %s as m', (symbol) => {
    expect(parseChord(symbol).quality).toBe('m7');
  });

  test.each(
    'M7 ^7 Δ ma7 maj9#11 ø h7 ° o7 o7M7 + 7+ +add9 7alt sus sus24 7b9sus4 add9no3 mM7 m(maj7) 2 5 69 2(no3) 7M 7/9'.split(
      ' ',
    ),
  )('keeps the typed quality %s', (quality) => {
    expect(parseChord(`C${quality}`).quality).toBe(quality);
  });

  test.each(
    'Chorus Bridge Coda Fine Amen Bad Add Emma Ago Ebb D.S. H7 c Fmja7 C/ C/H C37'.split(' '),
  )('returns null for the word %s', (word) => {
    expect(parseChord(word)).toBeNull();
  });

  test('returns null for empty text', () => {
    expect(parseChord('')).toBeNull();
  });

  test('returns null for a symbol that is too long to be a chord', () => {
    expect(parseChord(`C${'(b9)'.repeat(10_000)}`)).toBeNull();
  });

  test('reads back any chord that it has parsed and formatted', () => {
    const parts = fc.constantFrom(
      ...'b # m min - maj M 7 9 11 sus add9 / E ( ) , + o alt'.split(' '),
    );
    fc.assert(
      fc.property(
        fc.constantFrom(...'ABCDEFG'),
        fc.array(parts, { maxLength: 5 }),
        (letter, rest) => {
          const chord = parseChord(letter + rest.join(''));
          if (chord) expect(parseChord(formatChord(chord))).toEqual(chord);
        },
      ),
      { seed: SEED, numRuns: 5000 },
    );
  });
});
