import {
  createMeasure,
  createStaff,
  createTestNotation,
} from '../../../../testing/notationFixtures';
import { createScoreView } from '../createScoreView';

function createDuet() {
  const notation = createTestNotation([
    createMeasure([createStaff(['1:D4'], { keyFifths: 2 }), createStaff(['1:C4'])]),
  ]);
  notation.parts[0].writtenOffset = 2;
  return notation;
}

function listKeys(options) {
  return createScoreView(createDuet(), options)
    .getMeasure(0)
    .staves.map(({ keyFifths }) => keyFifths);
}

describe('createScoreView', () => {
  it('shows every part as written by default', () => {
    expect(listKeys()).toEqual([2, 0]);
  });

  it('shows only the chosen parts', () => {
    expect(listKeys({ visiblePartIds: ['P2'] })).toEqual([0]);
  });

  it('shows every part when none of the chosen ones exists', () => {
    expect(listKeys({ visiblePartIds: ['P9'] })).toEqual([2, 0]);
  });

  it('does not transpose a B flat part again for the B flat view', () => {
    expect(listKeys({ instrument: 'Bb', displaySemitones: 2 })).toEqual([2, 2]);
  });

  it('rewrites a B flat part for the E flat view', () => {
    expect(listKeys({ instrument: 'Eb', displaySemitones: 9 })).toEqual([3, 3]);
  });
});
