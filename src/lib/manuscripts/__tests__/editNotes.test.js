import {
  canTieNote,
  deleteNote,
  moveNote,
  shiftNotePitch,
  placeNote,
  setChordSymbol,
  setNoteValue,
  toggleAccidental,
  toggleRest,
  toggleTie,
} from '../editNotes';
import { createManuscript } from '../manuscriptModel';
import { createPosition, formatBars, parseBars } from './manuscriptText';

const FIRST = createPosition(0, 0);
const SECOND = createPosition(0, 1);
const QUARTER = { duration: 'quarter', dotted: false };

describe('placeNote', () => {
  function placeAtEnd(manuscript, input) {
    const position = createPosition(0, manuscript.measures[0].notes.length);
    return placeNote(manuscript, position, { staffPosition: 0, ...QUARTER, ...input });
  }

  test.each([
    ['treble', 'B4/4'],
    ['bass', 'D3/4'],
  ])('reads the middle line in the %s clef', (clef, expected) => {
    expect(formatBars(placeAtEnd(parseBars([''], { clef })).manuscript)).toEqual([expected]);
  });

  test('takes the accidental of the key signature', () => {
    const { manuscript } = placeAtEnd(parseBars([''], { keyFifths: -1 }));
    expect(formatBars(manuscript)).toEqual(['Bb4/4']);
  });

  test('keeps an accidental from earlier in the bar', () => {
    expect(formatBars(placeAtEnd(parseBars(['Bb4/4'])).manuscript)).toEqual(['Bb4/4 Bb4/4']);
  });

  test('ignores an accidental in another octave', () => {
    expect(formatBars(placeAtEnd(parseBars(['Bb3/4'])).manuscript)).toEqual(['Bb3/4 B4/4']);
  });

  test('ties what overflows the bar into the next one', () => {
    const { manuscript } = placeAtEnd(parseBars(['C4/2.', '']), { duration: 'whole' });
    expect(formatBars(manuscript)).toEqual(['C4/2. B4/4~', 'B4/2.']);
  });

  test('returns the position of the last tied notehead', () => {
    const { position } = placeAtEnd(parseBars(['C4/2.', '']), { duration: 'half' });
    expect(position).toEqual(createPosition(1, 0));
  });

  test('splits an overflowing rest without a tie', () => {
    const { manuscript } = placeAtEnd(parseBars(['C4/2.', '']), { duration: 'half', isRest: true });
    expect(formatBars(manuscript)).toEqual(['C4/2. r/4', 'r/4']);
  });

  test('adds bars for a note that overflows the last one', () => {
    const { manuscript } = placeAtEnd(parseBars([''], { timeSig: '2/4' }), {
      duration: 'whole',
      dotted: true,
    });
    expect(formatBars(manuscript)).toEqual(['B4/2~', 'B4/2~', 'B4/2']);
  });

  test('keeps the notes of the bar that it overflows into', () => {
    const { manuscript } = placeAtEnd(parseBars(['C4/2.', 'D4/4 E4/2.']), { duration: 'half' });
    expect(formatBars(manuscript)).toEqual(['C4/2. B4/4~', 'B4/4 D4/4 E4/2~', 'E4/4']);
  });

  test('keeps the identity of the other measures', () => {
    const manuscript = createManuscript();
    expect(placeAtEnd(manuscript).manuscript.measures[7]).toBe(manuscript.measures[7]);
  });
});

describe('setNoteValue', () => {
  test('lengthens a note into the unwritten part of its bar', () => {
    const changed = setNoteValue(parseBars(['C4/4 D4/4']), FIRST, { duration: 'half' });
    expect(formatBars(changed)).toEqual(['C4/2 D4/4']);
  });

  test('shortens the next note for a dot in a full bar', () => {
    const changed = setNoteValue(parseBars(['C4/4 D4/4 E4/2', 'F4/1']), FIRST, { dotted: true });
    expect(formatBars(changed)).toEqual(['C4/4. D4/8 E4/2', 'F4/1']);
  });

  test('pushes the later notes of a full bar along, tied over the barline', () => {
    const manuscript = parseBars(['C4/4 D4/4 E4/2', 'F4/2', 'G4/1']);
    const changed = setNoteValue(manuscript, FIRST, { duration: 'half' });
    expect(formatBars(changed)).toEqual(['C4/2 D4/4 E4/4~', 'E4/4 F4/2', 'G4/1']);
  });

  test('adds a bar for the notes that are pushed past the end', () => {
    const changed = setNoteValue(parseBars(['C4/2 D4/4 E4/4']), FIRST, { duration: 'whole' });
    expect(formatBars(changed)).toEqual(['C4/1', 'D4/4 E4/4']);
  });

  test('takes its time from the rest after it', () => {
    const changed = setNoteValue(parseBars(['C4/4 r/4 E4/2']), FIRST, { duration: 'half' });
    expect(formatBars(changed)).toEqual(['C4/2 E4/2']);
  });

  test('keeps a rest that has a chord symbol', () => {
    const changed = setNoteValue(parseBars(['C4/2 G7:r/2', '']), FIRST, { duration: 'whole' });
    expect(formatBars(changed)).toEqual(['C4/1', 'G7:r/2']);
  });

  test('keeps the chord symbol on the first half of an overflowing note', () => {
    const changed = setNoteValue(parseBars(['C4/2. G7:D4/4', '']), SECOND, { duration: 'half' });
    expect(formatBars(changed)).toEqual(['C4/2. G7:D4/4~', 'D4/4']);
  });
});

describe('pitch edits', () => {
  test('a moved note takes its tied notes along', () => {
    const moved = moveNote(parseBars(['C4/1~', 'C4/2 C4/2']), createPosition(1, 0), 0);
    expect(formatBars(moved)).toEqual(['B4/1~', 'B4/2 C4/2']);
  });

  test('a pitch shift moves one step of the key', () => {
    const shiftedManuscript = shiftNotePitch(parseBars(['E4/4'], { keyFifths: 1 }), FIRST, 1);
    expect(formatBars(shiftedManuscript)).toEqual(['F#4/4']);
  });

  test('a pitch shift stops above the third ledger line', () => {
    const manuscript = parseBars(['F6/4']);
    expect(shiftNotePitch(manuscript, FIRST, 1)).toBe(manuscript);
  });

  test('a sharp raises the note', () => {
    expect(formatBars(toggleAccidental(parseBars(['F4/4']), FIRST, 1))).toEqual(['F#4/4']);
  });

  test('a repeated accidental returns the note to the key', () => {
    const toggled = toggleAccidental(parseBars(['F4/4'], { keyFifths: 1 }), FIRST, 0);
    expect(formatBars(toggled)).toEqual(['F#4/4']);
  });
});

describe('ties', () => {
  test('a tie joins two notes of one pitch', () => {
    const { manuscript } = toggleTie(parseBars(['C4/1', 'C4/4']), FIRST, QUARTER);
    expect(formatBars(manuscript)).toEqual(['C4/1~', 'C4/4']);
  });

  test('a tie from the last note writes its continuation in the next bar', () => {
    const { manuscript } = toggleTie(parseBars(['F#4/1', '']), FIRST, QUARTER);
    expect(formatBars(manuscript)).toEqual(['F#4/1~', 'F#4/4']);
  });

  test('notes of different pitches cannot be tied', () => {
    expect(canTieNote(parseBars(['C4/4 D4/4']), FIRST)).toBe(false);
  });

  test('deleting the end of a tie removes the tie', () => {
    const deleted = deleteNote(parseBars(['C4/1~', 'C4/4 D4/4']), createPosition(1, 0));
    expect(formatBars(deleted)).toEqual(['C4/1', 'D4/4']);
  });

  test('a tied note that becomes a rest loses both ties', () => {
    const toggled = toggleRest(parseBars(['C4/4~ C4/4~ C4/4']), SECOND);
    expect(formatBars(toggled)).toEqual(['C4/4 r/4 C4/4']);
  });
});

describe('setChordSymbol', () => {
  test('sets a symbol above a rest', () => {
    expect(formatBars(setChordSymbol(parseBars(['r/4']), FIRST, 'Am7'))).toEqual(['Am7:r/4']);
  });

  test('removes the symbol when the text is empty', () => {
    expect(formatBars(setChordSymbol(parseBars(['G:C4/4']), FIRST, ''))).toEqual(['C4/4']);
  });
});
