import { getInstrumentOffset, resolveViewOptions } from '../instruments';
import { inferKey } from '../inferKey';
import {
  formatKey,
  getKeyFifths,
  getKeyFromFifths,
  getSemitonesBetweenKeys,
  isMinorKey,
  MAJOR_KEYS,
  MINOR_KEYS,
  parseKey,
  transposeKey,
} from '../keys';
import { convertToNashville } from '../nashvilleNumbers';
import { formatChord, parseChord } from '../parseChord';

describe('parseKey', () => {
  test.each([
    ['Bb', 'Bb'],
    ['bb', 'Bb'],
    ['b', 'B'],
    ['F♯m', 'F#m'],
    ['F-', 'Fm'],
    ['Eb-', 'Ebm'],
    ['B flat minor', 'Bbm'],
    ['E-flat Major', 'Eb'],
    [' a min ', 'Am'],
    ['CM', 'C'],
  ])('reads "%s" as %s', (text, expected) => {
    expect(parseKey(text)).toBe(expected);
  });

  test.each(['', 'H', 'C7', 'Anna', null])('returns null for %p', (text) => {
    expect(parseKey(text)).toBeNull();
  });
});

describe('keys', () => {
  test('keeps a rare spelling at 0 semitones', () => {
    expect(transposeKey('C#', 0)).toBe('C#');
  });

  test('takes F# major over Gb major, which has as many accidentals', () => {
    expect(transposeKey('E', 2)).toBe('F#');
  });

  test('finds each key again from its signature', () => {
    const keys = [...MAJOR_KEYS, ...MINOR_KEYS];
    expect(keys.map((key) => getKeyFromFifths(getKeyFifths(key), isMinorKey(key)))).toEqual(keys);
  });

  test.each([
    ['C', 'G', -5],
    ['C', 'F#', 6],
    ['Bb', 'C', 2],
    ['Gb', 'F#', 0],
  ])('goes from %s to %s by %i semitones', (fromKey, toKey, expected) => {
    expect(getSemitonesBetweenKeys(fromKey, toKey)).toBe(expected);
  });

  test('writes a key with a real flat sign', () => {
    expect(formatKey('Bbm')).toBe('B♭m');
  });
});

describe('inferKey', () => {
  test('takes the first chord of a blues as its tonic', () => {
    expect(inferKey('F7 Bb7 F7 Bb7 F7 D7'.split(' ').map(parseChord))).toBe('F');
  });

  test.each([
    ['C Am F G7', 'C'],
    ['Dm7 G7 Cmaj7', 'C'],
    ['Am Dm E7 Am', 'Am'],
    ['F7 Bb7 F7 F7 Bb7 Bb7 F7 F7 C7 Bb7 F7 C7', 'F'],
    ['Gb Cb Db7 Gb', 'Gb'],
    ['F# B C#7 F#', 'F#'],
    ['G', 'G'],
  ])('finds that %s is in %s', (symbols, expected) => {
    expect(inferKey(symbols.split(' ').map(parseChord))).toBe(expected);
  });

  test('returns null when no chord has a root', () => {
    expect(inferKey([parseChord('/G')])).toBeNull();
  });
});

describe('convertToNashville', () => {
  test.each([
    ['Em7', 'G', '6m7'],
    ['F', 'G', 'b7'],
    ['D/F#', 'G', '5/7'],
    ['C#m7b5', 'G', '#4m7b5'],
    ['C', 'Am', 'b3'],
    ['F#', 'Gb', '1'],
  ])('numbers %s in %s as %s', (symbol, key, expected) => {
    expect(formatChord(convertToNashville(parseChord(symbol), key))).toBe(expected);
  });
});

describe('resolveViewOptions', () => {
  test('shows the transposition, minus the capo, plus the instrument offset', () => {
    const options = resolveViewOptions(
      { transposeSemitones: 2, capoFret: 3 },
      { instrument: 'Eb' },
    );
    expect(options.displaySemitones).toBe(8);
  });

  test("prefers an option of 0 to the score's value", () => {
    expect(resolveViewOptions({ capoFret: 3 }, { capoFret: 0 }).capoFret).toBe(0);
  });

  test('rejects an unknown instrument', () => {
    expect(() => getInstrumentOffset('G')).toThrow('received G');
  });
});
