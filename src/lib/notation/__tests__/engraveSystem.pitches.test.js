import {
  createMeasure,
  createMelody,
  createStaff,
  createTestNotation,
  createVoice,
} from '../../../../testing/notationFixtures';
import { TICKS_PER_QUARTER } from '../notationModel';
import { engraveAllMeasures, listGlyphs } from './systemFixtures';

const SIGNS = { '\uE260': 'b', '\uE261': 'n', '\uE262': '#' };

/** Returns the accidentals after the opening signatures, from the left. */
function listAccidentals(system) {
  return listGlyphs(system, /[\uE260-\uE262]/)
    .filter(({ x }) => x > system.measures[0].notesX)
    .map(({ character }) => SIGNS[character]);
}

describe('staff positions', () => {
  it.each([
    ['treble', 'B4'],
    ['bass', 'D3'],
    ['alto', 'C4'],
    ['treble8vb', 'B3'],
  ])('puts the middle line of the %s clef at %s', (clef, pitch) => {
    const [{ y, height }] = engraveAllMeasures(createMelody([`1:${pitch}`], { clef }), {
      y: 100,
    }).noteheads;
    expect(y + height / 2).toBeCloseTo(120, 0);
  });

  it('follows a clef change inside a bar', () => {
    const clefChanges = [{ tick: 2 * TICKS_PER_QUARTER, clef: 'bass' }];
    const [first, second] = engraveAllMeasures(
      createMelody(['2:B4 2:D3'], { clefChanges }),
    ).noteheads;
    expect(second.y).toBe(first.y);
  });

  it('reports ink above the staff without moving the staff', () => {
    const { top, staves } = engraveAllMeasures(createMelody(['1:C7']), { y: 100 });
    expect(top).toBeLessThan(50);
    expect(staves[0].topY).toBe(100);
  });
});

describe('accidentals', () => {
  it('omits those of the key signature', () => {
    expect(
      listAccidentals(engraveAllMeasures(createMelody(['2:F#4 2:F4'], { keyFifths: 1 }))),
    ).toEqual(['n']);
  });

  it('holds one until the barline', () => {
    expect(listAccidentals(engraveAllMeasures(createMelody(['2:F#4 2:F#4', '1:F#4'])))).toEqual([
      '#',
      '#',
    ]);
  });

  it('holds one for its own octave only', () => {
    expect(listAccidentals(engraveAllMeasures(createMelody(['2:F#4 2:F#5'])))).toEqual(['#', '#']);
  });

  it('does not repeat one on a note tied over the barline', () => {
    expect(listAccidentals(engraveAllMeasures(createMelody(['1:Bb4~', '1:Bb4'])))).toEqual(['b']);
  });

  it('cancels one that was tied over the barline', () => {
    expect(listAccidentals(engraveAllMeasures(createMelody(['1:Bb4~', '2:Bb4 2:B4'])))).toEqual([
      'b',
      'n',
    ]);
  });

  it('prints a courtesy accidental', () => {
    const voice = createVoice('1:F4', { 0: { heads: [{ pitch: 'F4', accidental: 'shown' }] } });
    expect(listAccidentals(engraveAllMeasures(createMelody([voice])))).toEqual(['n']);
  });
});

describe('signatures', () => {
  const TIME_DIGIT_PATTERN = /[\uE080-\uE089]/;

  it('does not repeat an unchanged meter on a later system', () => {
    const system = engraveAllMeasures(createMelody(['1:C5', '1:C5']), {
      firstMeasureIndex: 1,
      measureCount: 1,
    });
    expect(listGlyphs(system, TIME_DIGIT_PATTERN)).toEqual([]);
  });

  it('warns of a new key at the end of a system', () => {
    const measures = [
      createMeasure([createStaff(['1:C5'])]),
      createMeasure([createStaff(['1:D5'], { keyFifths: 2 })]),
    ];
    expect(
      listAccidentals(engraveAllMeasures(createTestNotation(measures), { measureCount: 1 })),
    ).toEqual(['#', '#']);
  });
});
