import {
  createMeasure,
  createMelody,
  createStaff,
  createTestNotation,
  createVoice,
} from '../../../../testing/notationFixtures';
import { measureText } from '../../glyphs/measureText';
import { engraveSystem } from '../engraveSystem';
import { createNotation, TICKS_PER_QUARTER } from '../notationModel';

const SIGNS = { '\uE260': 'b', '\uE261': 'n', '\uE262': '#' };
const FLAG_PATTERN = /[\uE240-\uE24F]/;

function engraveAllMeasures(notation, options) {
  const measureCount = notation.measures.length;
  return engraveSystem(notation, {
    firstMeasureIndex: 0,
    measureCount,
    width: 800,
    staffSpace: 10,
    ...options,
  });
}

function listGlyphs({ shapes }, pattern) {
  return shapes
    .filter(({ type, character }) => type === 'glyph' && pattern.test(character))
    .sort((first, second) => first.x - second.x);
}

/** Returns the accidentals after the opening signatures, from the left. */
function listAccidentals(system) {
  return listGlyphs(system, /[\uE260-\uE262]/)
    .filter(({ x }) => x > system.measures[0].notesX)
    .map(({ character }) => SIGNS[character]);
}

function countFilledPaths({ shapes }, isCurved) {
  return shapes.filter(
    ({ type, d, strokeWidth }) => type === 'path' && !strokeWidth && d.includes('C') === isCurved,
  ).length;
}

const countBeams = (system) => countFilledPaths(system, false);
const countCurves = (system) => countFilledPaths(system, true);

function findText({ shapes }, text) {
  return shapes.find((shape) => shape.text === text);
}

function createSungVoice(text, words) {
  return createVoice(
    text,
    words.map((word) => ({ lyrics: [{ verseIndex: 0, text: word }] })),
  );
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
    expect([staves[0].topY, top < 50]).toEqual([100, true]);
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

describe('ties and slurs', () => {
  it('ties each head of a chord', () => {
    expect(countCurves(engraveAllMeasures(createMelody(['2:C4+E4+G4~ 2:C4+E4+G4'])))).toBe(3);
  });

  it.each([0, 1])(
    'draws half of a tie that crosses a system break, in system %i',
    (firstMeasureIndex) => {
      expect(
        countCurves(
          engraveAllMeasures(createMelody(['1:C5~', '1:C5']), {
            firstMeasureIndex,
            measureCount: 1,
          }),
        ),
      ).toBe(1);
    },
  );

  it.each([0, 1])(
    'keeps a slur above the notes across a system break, in system %i',
    (firstMeasureIndex) => {
      const getLocation = (measureIndex) => ({
        measureIndex,
        staffIndex: 0,
        voiceIndex: 0,
        tick: 0,
      });
      const notation = {
        ...createMelody(['2:D5 2:E5', '2:E4 2:F4']),
        spans: [{ type: 'slur', start: getLocation(0), end: getLocation(1) }],
      };
      const { shapes, noteheads } = engraveAllMeasures(notation, {
        firstMeasureIndex,
        measureCount: 1,
      });
      const [, startY] = shapes.find(({ d }) => d?.includes('C')).d.match(/-?[\d.]+/g);
      expect(Number(startY)).toBeLessThan(noteheads[0].y);
    },
  );

  it('draws a slur through a system that holds neither of its ends', () => {
    const getLocation = (measureIndex) => ({ measureIndex, staffIndex: 0, voiceIndex: 0, tick: 0 });
    const notation = {
      ...createMelody(['1:C5', '1:D5', '1:E5']),
      spans: [{ type: 'slur', start: getLocation(0), end: getLocation(2) }],
    };
    expect(
      countCurves(engraveAllMeasures(notation, { firstMeasureIndex: 1, measureCount: 1 })),
    ).toBe(1);
  });
});

describe('spacing', () => {
  it('aligns notes that sound together on different staves', () => {
    const notation = createTestNotation([
      createMeasure([createStaff(['4:C5 4:C#5 2:C5']), createStaff(['2:C5 2:C5'])]),
    ]);
    const notes = engraveAllMeasures(notation).measures[0].notes.filter(
      ({ tick }) => tick === 2 * TICKS_PER_QUARTER,
    );
    expect(notes[0].x).toBe(notes[1].x);
  });

  it('gives a longer note more room', () => {
    const [half, quarter, last] = engraveAllMeasures(createMelody(['2:C5 4:C5 4:C5'])).noteheads;
    expect(quarter.x - half.x).toBeGreaterThan(last.x - quarter.x);
  });

  it('puts two voices a second apart side by side', () => {
    const [upper, lower] = engraveAllMeasures(
      createTestNotation([createMeasure([createStaff(['2:D5', '2:C5'])])]),
    ).noteheads;
    expect(lower.x).toBeGreaterThanOrEqual(upper.x + upper.width);
  });

  it('leaves room for an accidental left of a displaced notehead', () => {
    const system = engraveAllMeasures(createMelody(['16:D5 16:D5+Eb5']), { isJustified: false });
    const [flat] = listGlyphs(system, /\uE260/);
    expect(flat.x).toBeGreaterThan(system.noteheads[0].x + system.noteheads[0].width);
  });

  it('moves a dynamic out of the way of a beam between two staves', () => {
    const voice = createVoice('8:E4 8:G3', { 1: { staffOffset: 1 } });
    const marks = [{ type: 'dynamic', tick: 0, text: 'p' }];
    const staves = [createStaff([voice], { marks }), createStaff(['1:C2'], { clef: 'bass' })];
    const parts = [{ id: 'P1', name: '', staffCount: 2 }];
    const system = engraveAllMeasures(
      createNotation({ parts, measures: [createMeasure(staves)] }),
      {
        y: 100,
      },
    );
    expect(listGlyphs(system, /\uE520/)[0].y).toBeLessThan(100);
  });

  it('keeps long words apart on short notes', () => {
    const system = engraveAllMeasures(
      createMelody([createSungVoice('16:C5 16:C5', ['strength', 'through'])]),
      { isJustified: false },
    );
    const { x, size } = findText(system, 'strength');
    expect(findText(system, 'through').x).toBeGreaterThan(
      x + measureText('strength', 'regular', size),
    );
  });

  it('puts lyrics under the lowest note', () => {
    const system = engraveAllMeasures(createMelody([createSungVoice('1:C3', ['low'])]));
    const { y, size } = findText(system, 'low');
    expect(y - size * 0.75).toBeGreaterThan(system.noteheads[0].y + system.noteheads[0].height);
  });

  it('moves staves apart for notes that reach toward each other', () => {
    const [low, high] = engraveAllMeasures(
      createTestNotation([createMeasure([createStaff(['1:C3']), createStaff(['1:C7'])])]),
    ).noteheads;
    expect(high.y).toBeGreaterThan(low.y + low.height);
  });

  it('shrinks a bar that cannot fit the width', () => {
    const { measures } = engraveAllMeasures(createMelody([Array(16).fill('16:C5').join(' ')]), {
      width: 200,
    });
    expect(measures[0].x + measures[0].width).toBeCloseTo(200, 0);
  });

  it('gives equal bars equal widths on request', () => {
    const notation = createMelody(['1:C5', '4:C5 4:C5 4:C5 4:C5', '1:C5']);
    const [, busy, plain] = engraveAllMeasures(notation, { hasEqualMeasureWidths: true }).measures;
    expect(busy.width).toBeCloseTo(plain.width, 0);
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
