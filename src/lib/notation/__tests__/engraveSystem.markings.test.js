import {
  createMeasure,
  createMelody,
  createStaff,
  createTestNotation,
  createVoice,
} from '../../../../testing/notationFixtures';
import { getGlyph } from '../../glyphs/getGlyph';
import { measureText } from '../../glyphs/measureText';
import { createNotation } from '../notationModel';
import { engraveAllMeasures, findText, listGlyphs } from './systemFixtures';

function createSungVoice(text, words) {
  return createVoice(
    text,
    words.map((word) => ({ lyrics: [{ verseIndex: 0, text: word }] })),
  );
}

describe('lyrics', () => {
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
});

describe('dynamics', () => {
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

  it('draws nothing of a hairpin in the system on whose first beat it ends', () => {
    const getLocation = (measureIndex) => ({ measureIndex, staffIndex: 0, tick: 0 });
    const spans = [{ type: 'crescendo', start: getLocation(0), end: getLocation(1) }];
    const { shapes } = engraveAllMeasures(
      { ...createMelody(['1:C5', '1:C5']), spans },
      { firstMeasureIndex: 1, measureCount: 1 },
    );
    expect(shapes.filter(({ strokeWidth }) => strokeWidth)).toEqual([]);
  });
});

it('keeps the dot of a metronome mark clear of its notehead', () => {
  const marks = [{ type: 'tempo', tick: 0, beatValue: 4, beatDots: 1, bpm: '60' }];
  const system = engraveAllMeasures(createMelody(['1:C5'], {}, { marks }));
  const [note, dot] = listGlyphs(system, /[\uECA5\uECB7]/);
  expect(dot.x - note.x).toBeGreaterThan(getGlyph('music', note.character).xMax * note.size + 2);
});

describe('part names on a later system', () => {
  function engraveParts(partCount) {
    const measure = createMeasure(Array(partCount).fill(createStaff(['1:C5'])));
    const notation = createTestNotation([measure, measure]);
    notation.parts[0].name = 'Clarinet in A 2';
    return engraveAllMeasures(notation, {
      firstMeasureIndex: 1,
      measureCount: 1,
      showsMeasureNumber: false,
    });
  }

  const listTexts = ({ shapes }) => shapes.flatMap(({ text }) => text ?? []);

  it('shortens a name in a large score', () => {
    expect(listTexts(engraveParts(5))).toEqual(['Clarinet 2']);
  });

  it('leaves the names out of a quartet', () => {
    expect(listTexts(engraveParts(4))).toEqual([]);
  });
});
