import {
  createMeasure,
  createMelody,
  createStaff,
  createTestNotation,
  createVoice,
} from '../../../../testing/notationFixtures';
import { createNotation, TICKS_PER_QUARTER } from '../notationModel';
import { countBeams, engraveAllMeasures, listGlyphs } from './systemFixtures';

const FLAG_PATTERN = /[\uE240-\uE24F]/;

describe('stems and beams', () => {
  it.each([
    ['A4', '\uE240'],
    ['B4', '\uE241'],
  ])('turns the stem of %s toward the middle of the staff', (pitch, flag) => {
    expect(
      listGlyphs(engraveAllMeasures(createMelody([`8:${pitch}`])), FLAG_PATTERN)[0].character,
    ).toBe(flag);
  });

  it('turns two voices away from each other', () => {
    const system = engraveAllMeasures(
      createTestNotation([createMeasure([createStaff(['8:G5', '8:D4'])])]),
    );
    const flagsFromTop = listGlyphs(system, FLAG_PATTERN).sort(
      (first, second) => first.y - second.y,
    );
    expect(flagsFromTop.map(({ character }) => character)).toEqual(['\uE240', '\uE241']);
  });

  it.each([
    ['4/4', 8, 2],
    ['3/4', 6, 1],
    ['6/8', 6, 2],
    ['7/8', 7, 3],
  ])('beams a bar of %s with %i eighths in %i groups', (timeSig, noteCount, beamCount) => {
    const voice = Array(noteCount).fill('8:G4').join(' ');
    expect(countBeams(engraveAllMeasures(createMelody([voice], {}, { timeSig })))).toBe(beamCount);
  });

  it('does not beam across the middle of a 4/4 bar', () => {
    expect(countBeams(engraveAllMeasures(createMelody(['4.:G4 8:G4 8:G4 4.:G4'])))).toBe(0);
  });

  it('counts the beats of a pickup back from the barline', () => {
    const notation = createMelody(['8:G4 8:G4 8:G4'], {}, { duration: 1.5 * TICKS_PER_QUARTER });
    const system = engraveAllMeasures(notation);
    expect(listGlyphs(system, FLAG_PATTERN)[0].x).toBeLessThan(system.noteheads[1].x);
  });

  it('joins notes on two staves with one beam', () => {
    const voice = createVoice('8:E4 8:G3', { 1: { staffOffset: 1 } });
    const measures = [
      createMeasure([createStaff([voice]), createStaff(['1:C2'], { clef: 'bass' })]),
    ];
    expect(
      countBeams(
        engraveAllMeasures(
          createNotation({ parts: [{ id: 'P1', name: '', staffCount: 2 }], measures }),
        ),
      ),
    ).toBe(1);
  });
});
