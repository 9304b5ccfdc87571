import { convertIrealChord } from '../convertIrealChord';
import { convertIrealMusic } from '../convertIrealMusic';

const getSource = (music) => convertIrealMusic(music).source;

describe('convertIrealChord', () => {
  test.each([
    ['C^7', 'Cmaj7'],
    ['C^', 'Cmaj7'],
    ['D-7', 'Dm7'],
    ['Bh7', 'Bm7b5'],
    ['Bh', 'Bm7b5'],
    ['F#o7', 'F#dim7'],
    ['A-^7/G#', 'Am(maj7)/G#'],
    ['Eb69', 'Eb6/9'],
    ['G7b9sus', 'G7b9sus'],
    ['W/G', '/G'],
    ['C#*m7*', 'C#m7'],
    ['G*hits*', 'G "hits"'],
  ])('spells %s as %s', (chord, expected) => {
    expect(convertIrealChord(chord)).toBe(expected);
  });
});

describe('convertIrealMusic', () => {
  test('puts four bars on a line', () => {
    expect(getSource('|C   |F   |G   |C   |F   Z')).toBe('| C | F | G | C |\n| F |.');
  });

  test('starts a line at a section mark', () => {
    expect(getSource('[*iC   ][*AF   ]')).toBe('|| [Intro] C ||\n|| [A] F ||');
  });

  test('moves a mark that precedes the barline into its bar', () => {
    expect(getSource('*A{C   }')).toBe('|: [A] C :|');
  });

  test('moves a time signature at the end of a bar to the next bar', () => {
    expect(getSource('|C   T24|F |')).toBe('| C | 2/4 F |');
  });

  test('does not count the padding before a second ending as bars', () => {
    expect(getSource('{C   |N1G7   }        |N2C   Z')).toBe('|: C | [1.] G7 :|\n| [2.] C |.');
  });

  test('keeps an empty bar between two barlines', () => {
    expect(getSource('|C   |    |G   |')).toBe('| C | | G |');
  });

  test('keeps the text of a song that has no bars', () => {
    expect(getSource('[<Basic beat> ')).toBe('|| "Basic beat" |');
  });

  test('writes a repeat count on the closing repeat', () => {
    expect(getSource('{C   |G <3x>  }')).toBe('|: C | G :|x3');
  });

  test('reads the last coda sign as the coda and the earlier one as the jump', () => {
    expect(getSource('|C  Q |G   ZY[QC   Z')).toBe('| C tocoda | G |.\n|| coda C |.');
  });

  test('reads S as a segno and not as an empty beat', () => {
    expect(getSource('|SC   |')).toBe('| segno C |');
  });

  test('reads a jump in staff text as a sign', () => {
    expect(getSource('|C <*66D.S. al CODA>  |')).toBe('| C D.S. al Coda |');
  });

  test('keeps quotes and barlines in staff text from ending it', () => {
    expect(getSource('|<"hit" 1|3>C   |')).toBe(`| "'hit' 1/3" C |`);
  });

  test('writes empty beats where chords are unevenly spaced', () => {
    expect(getSource('|C sF,G,|lC G |')).toBe('| C S F G | C G |');
  });

  test('converts bar repeats, slashes, no chord and alternate chords', () => {
    expect(getSource('|C(A-7)   | x  |F,ppp|n   |')).toBe('| C (Am7) | % | F / / / | N.C. |');
  });

  test('returns the first time signature and writes only its changes', () => {
    expect(convertIrealMusic('|T12C   |T24G |')).toEqual({
      source: '| C | 2/4 G |',
      timeSig: '12/8',
    });
  });
});
