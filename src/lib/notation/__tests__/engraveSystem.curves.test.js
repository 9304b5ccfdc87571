import { createMelody } from '../../../../testing/notationFixtures';
import { countCurves, engraveAllMeasures } from './systemFixtures';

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
