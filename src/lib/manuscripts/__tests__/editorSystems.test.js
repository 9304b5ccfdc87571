import { TICKS_PER_QUARTER } from '../../notation/notationModel';
import { INSERTED_STAVE } from '../../pages/insertedStaves';
import { readChordInput } from '../chordInput';
import { createSystemEngraver } from '../createSystemEngraver';
import { getSystemGeometry, getSystemRange } from '../editorSystems';
import { placeNote } from '../editNotes';
import { findTapTarget } from '../findTapTarget';
import { layoutInsertedStaves } from '../layoutInsertedStaves';
import { createManuscript } from '../manuscriptModel';
import { describeSelection } from '../selection';
import { createPosition, parseBars } from './manuscriptText';

const PHONE_GEOMETRY = getSystemGeometry(374, '4/4');
const TABLET_GEOMETRY = getSystemGeometry(1146, '4/4');

function engraveFirstSystem(manuscript) {
  return createSystemEngraver(PHONE_GEOMETRY)(manuscript, 0);
}

function getCenter({ x, y, width, height }) {
  return { x: x + width / 2, y: y + height / 2 };
}

describe('systems', () => {
  test('a phone has one bar of 4/4 on a system and a tablet four', () => {
    expect([PHONE_GEOMETRY.measuresPerSystem, TABLET_GEOMETRY.measuresPerSystem]).toEqual([1, 4]);
  });

  test('a pickup joins the first system', () => {
    const manuscript = createManuscript({ pickupTicks: TICKS_PER_QUARTER });
    expect(getSystemRange(manuscript, 0, 4)).toEqual({ startIndex: 0, endIndex: 5 });
  });

  test('placing a note engraves only its own system again', () => {
    const engrave = createSystemEngraver(PHONE_GEOMETRY);
    const before = createManuscript({}, 3);
    const systems = [0, 1, 2].map((index) => engrave(before, index));
    const input = { staffPosition: 0, duration: 'quarter' };
    const after = placeNote(before, createPosition(1, 0), input).manuscript;
    expect(systems.map((system, index) => engrave(after, index) === system)).toEqual([
      true,
      false,
      true,
    ]);
  });

  test('a note far outside the clef stays inside its system', () => {
    const system = engraveFirstSystem(parseBars(['C6/1'], { clef: 'bass' }));
    expect(system.measures[0].noteBoxes[0].y).toBeGreaterThanOrEqual(0);
  });

  test('sixteen accidentals fit the width of a phone', () => {
    const system = engraveFirstSystem(parseBars(['C#5/16 C5/16 '.repeat(8)], { keyFifths: -6 }));
    const lastBox = system.measures[0].noteBoxes.at(-1);
    expect(lastBox.x + lastBox.width).toBeLessThan(system.width);
  });
});

describe('findTapTarget', () => {
  function findTargetInBar(bar, getPoint, noteTicks = TICKS_PER_QUARTER) {
    const manuscript = parseBars([bar]);
    const system = engraveFirstSystem(manuscript);
    const centers = system.measures[0].noteBoxes.map(getCenter);
    return findTapTarget(manuscript, system, getPoint(centers, system), noteTicks);
  }

  const getMidpoint = ([first, second]) => ({ x: (first.x + second.x) / 2, y: first.y });

  test('a tap on a notehead finds the note and its staff position', () => {
    expect(findTargetInBar('C5/4 E4/4', (centers) => centers[1])).toEqual({
      kind: 'note',
      position: createPosition(0, 1),
      staffPosition: -4,
    });
  });

  test('a tap after the last note is a gap at the end of the bar', () => {
    const target = findTargetInBar('C5/4', ([center], { width }) => ({
      x: width - 30,
      y: center.y,
    }));
    expect(target).toEqual({ kind: 'gap', position: createPosition(0, 1), staffPosition: 1 });
  });

  test('a tap between two notes is a gap when the new note fits', () => {
    expect(findTargetInBar('C5/2 E4/4', getMidpoint).kind).toBe('gap');
  });

  test('a tap between two notes selects one when the new note would overwrite it', () => {
    expect(findTargetInBar('C5/2 E4/4', getMidpoint, 2 * TICKS_PER_QUARTER).kind).toBe('note');
  });

  test('the last sixteenth of a crowded bar is placed by tapping its grey rest', () => {
    const target = findTargetInBar('C5/16 '.repeat(15), (_, { measures }) =>
      getCenter(measures[0].fillerBox),
    );
    expect(target).toMatchObject({ kind: 'gap', position: createPosition(0, 15) });
  });

  test('a tap on the clef selects the bar', () => {
    expect(findTargetInBar('', (_, { middleLineY }) => ({ x: 20, y: middleLineY })).kind).toBe(
      'measure',
    );
  });
});

describe('layoutInsertedStaves', () => {
  const NOTEHEAD_BLACK = '\uE0A4';

  test('bars are shared out over the staves, from the top of the insertion', () => {
    const shapes = layoutInsertedStaves({ ...parseBars(['F5/4', 'F5/4']), staveCount: 2 }, 300);
    const noteYs = shapes.filter(({ character }) => character === NOTEHEAD_BLACK).map(({ y }) => y);
    const firstLineY = 300 + INSERTED_STAVE.top;
    expect(noteYs.map(Math.round)).toEqual([firstLineY, firstLineY + INSERTED_STAVE.pitch]);
  });

  test('unwritten time has no rests', () => {
    const shapes = layoutInsertedStaves({ ...parseBars(['F5/4', '']), staveCount: 1 });
    expect(shapes.filter(({ character = '' }) => /[\uE4E0-\uE4EF]/.test(character))).toEqual([]);
  });
});

test('a pickup note is on the last beat of its bar', () => {
  const manuscript = parseBars(['Bb4/4', ''], { timeSig: '3/4', pickupTicks: TICKS_PER_QUARTER });
  expect(describeSelection(manuscript, createPosition(0, 0))).toBe('B♭4 · pickup, beat 3');
});

test.each([
  ['bbm7/f', 'Bbm7/F'],
  ['nc', 'N.C.'],
  [' ', ''],
  ['hello', null],
])('the typed chord %j is stored as %j', (text, expected) => {
  expect(readChordInput(text)).toBe(expected);
});
