import {
  createMeasure,
  createMelody,
  createStaff,
  createTestNotation,
} from '../../../../testing/notationFixtures';
import { TICKS_PER_QUARTER } from '../notationModel';
import { engraveAllMeasures, listGlyphs } from './systemFixtures';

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
