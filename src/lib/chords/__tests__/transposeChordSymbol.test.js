import fc from 'fast-check';

import { MAJOR_KEYS, MINOR_KEYS, transposeKey } from '../keys';
import { getModulo, getPitchClass } from '../notes';
import { parseChord } from '../parseChord';
import { transposeChordSymbol } from '../transposeChordSymbol';

const RUN_OPTIONS = { seed: 20270110, numRuns: 1000 };

const noteArbitrary = fc
  .tuple(fc.constantFrom(...'ABCDEFG'), fc.constantFrom('', 'b', '#'))
  .map((parts) => parts.join(''));
const symbolArbitrary = fc
  .tuple(
    noteArbitrary,
    fc.constantFrom('', 'm', '7', 'maj7', 'm7b5', '7(b9,#11)', '6/9'),
    noteArbitrary,
  )
  .map(([root, quality, bass]) => `${root}${quality}/${bass}`);
const optionsArbitrary = fc.record({
  key: fc.constantFrom(...MAJOR_KEYS, ...MINOR_KEYS),
  semitones: fc.integer({ min: -22, max: 22 }),
  accidentalPref: fc.constantFrom('auto', 'sharp', 'flat'),
});

function assertForAnyTransposition(check) {
  fc.assert(
    fc.property(symbolArbitrary, optionsArbitrary, (symbol, options) => {
      check(parseChord(symbol), parseChord(transposeChordSymbol(symbol, options)), options);
    }),
    RUN_OPTIONS,
  );
}

describe('transposeChordSymbol', () => {
  test.each([
    ['keeps the typed spelling at 0 semitones', 'Bb', 'C', 0, 'auto', 'Bb'],
    ['spells a diatonic chord from the target key', 'Em', 'G', 2, 'auto', 'F#m'],
    ['spells a borrowed chord by its interval', 'Ab', 'C', 2, 'auto', 'Bb'],
    ['chooses the target key with fewer accidentals', 'C', 'C', 3, 'auto', 'Eb'],
    ['chooses the target minor key with fewer accidentals', 'Am', 'Am', 4, 'auto', 'C#m'],
    ['transposes an E# bass note', 'C#7/E#', 'F#m', -2, 'auto', 'B7/D#'],
    ['does not read 6/9 as a bass note', 'C6/9', 'C', 2, 'auto', 'D6/9'],
    ['leaves alterations unchanged', 'Bb7#11', 'F', 2, 'auto', 'C7#11'],
    ['wraps below C', 'C', 'C', -1, 'auto', 'B'],
    ['avoids a double flat', 'Ab7', 'C', 1, 'auto', 'A7'],
    ['shows minor as m', 'C-7', 'Bb', 0, 'auto', 'Cm7'],
    ['forces sharps', 'C/E', 'C', 1, 'sharp', 'C#/F'],
    ['forces flats', 'Em', 'C', 2, 'flat', 'Gbm'],
    ['transposes a bass note alone', '/G', 'C', 2, 'auto', '/A'],
    ['assumes C when there is no key', 'F', null, 5, 'auto', 'Bb'],
    ['keeps an alteration apart from a natural root', 'Bbb9', 'F', 2, 'auto', 'C(b9)'],
    ['leaves a word that is not a chord unchanged', 'Coda', 'C', 2, 'auto', 'Coda'],
  ])('%s', (_, symbol, key, semitones, accidentalPref, expected) => {
    expect(transposeChordSymbol(symbol, { key, semitones, accidentalPref })).toBe(expected);
  });

  test.each(['root', 'bass'])('moves any %s by the given semitones', (part) => {
    assertForAnyTransposition((chord, transposedChord, { semitones }) => {
      expect(getPitchClass(transposedChord[part])).toBe(
        getModulo(getPitchClass(chord[part]) + semitones, 12),
      );
    });
  });

  test('never changes the quality', () => {
    assertForAnyTransposition((chord, transposedChord) => {
      expect(transposedChord.quality).toBe(chord.quality);
    });
  });

  test('never writes the accidental that a forced spelling excludes', () => {
    assertForAnyTransposition((_, { root, bass }, { accidentalPref }) => {
      const excludedAccidental = { sharp: 'b', flat: '#', auto: 'x' }[accidentalPref];
      expect(root + bass).not.toContain(excludedAccidental);
    });
  });

  test('spells the tonic chord like the transposed key', () => {
    fc.assert(
      fc.property(optionsArbitrary, (options) => {
        const { key, semitones, accidentalPref } = options;
        expect(transposeChordSymbol(key, options)).toBe(
          transposeKey(key, semitones, accidentalPref),
        );
      }),
      RUN_OPTIONS,
    );
  });
});
