import { createStaff, createVoice } from '../../../../testing/notationFixtures';
import { transposeStaff } from '../transposeStaff';

function listPitches({ voices }) {
  return voices.flat().flatMap(({ heads = [] }) => heads.map(({ pitch }) => pitch));
}

describe('transposeStaff', () => {
  it.each([
    [0, 2, 2],
    [0, 3, -3],
    [0, -1, 5],
    [-3, 2, -1],
    [7, 1, 2],
  ])('moves a signature of %i fifths by %i semitones to %i', (keyFifths, semitones, expected) => {
    expect(transposeStaff(createStaff([], { keyFifths }), { semitones }).keyFifths).toBe(expected);
  });

  it('moves every note by the interval between the keys', () => {
    const staff = transposeStaff(createStaff(['4:C4 4:F#4 4:Bb4 4:B4']), { semitones: 3 });
    expect(listPitches(staff)).toEqual(['Eb4', 'A4', 'Db5', 'D5']);
  });

  it('moves down across an octave boundary', () => {
    expect(listPitches(transposeStaff(createStaff(['1:C4']), { semitones: -2 }))).toEqual(['Bb3']);
  });

  it('respells a note that would need a triple sharp', () => {
    expect(listPitches(transposeStaff(createStaff(['1:E##4']), { semitones: 2 }))).toEqual(['G#4']);
  });

  it('keeps the spelling at 0 semitones whatever the preference', () => {
    const staff = createStaff(['1:Db4'], { keyFifths: -5 });
    expect(transposeStaff(staff, { semitones: 0, accidentalPref: 'sharp' })).toBe(staff);
  });

  it('follows a preference for sharps', () => {
    expect(
      transposeStaff(createStaff([]), { semitones: 1, accidentalPref: 'sharp' }).keyFifths,
    ).toBe(7);
  });

  it('ignores a preference that leads to a key without a signature', () => {
    expect(
      transposeStaff(createStaff([]), { semitones: 10, accidentalPref: 'sharp' }).keyFifths,
    ).toBe(-2);
  });

  it('takes A minor to E flat minor, not D sharp minor', () => {
    expect(transposeStaff(createStaff([]), { semitones: 6, isMinor: true }).keyFifths).toBe(-6);
  });

  it('spells chord symbols like the notes', () => {
    const staff = createStaff([], { marks: [{ type: 'chord', tick: 0, text: 'Fm7/C' }] });
    expect(transposeStaff(staff, { semitones: 3 }).marks[0].text).toBe('Abm7/Eb');
  });

  it('moves grace notes', () => {
    const voice = createVoice('1:C5', { 0: { graceNotes: createVoice('8:B4') } });
    const [[{ graceNotes }]] = transposeStaff(createStaff([voice]), { semitones: 2 }).voices;
    expect(graceNotes[0].heads[0].pitch).toBe('C#5');
  });

  it("respells an ornament's accidental", () => {
    const voice = createVoice('1:G4', { 0: { auxiliaries: [{ alter: 1, isBelow: true }] } });
    const [[{ auxiliaries }]] = transposeStaff(createStaff([voice]), { semitones: 3 }).voices;
    expect(auxiliaries[0].alter).toBe(0);
  });

  it('leaves drums where they are', () => {
    const staff = createStaff(['1:C5'], { clef: 'percussion' });
    expect(listPitches(transposeStaff(staff, { semitones: 2 }))).toEqual(['C5']);
  });
});
