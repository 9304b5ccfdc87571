import { CLEFS } from '../notationModel';
import { getDiatonicIndex } from '../pitches';

function getClefAt({ clef, clefChanges }, tick) {
  return clefChanges?.findLast((change) => change.tick <= tick)?.clef ?? clef;
}

/** Returns an *entry*: a model note while it is engraved, with room for what each step finds. */
export function createEntry(note, { measureIndex, homeRowIndex, voiceIndex }, timing, measure) {
  const rowIndex = homeRowIndex + (note.staffOffset ?? 0);
  const middleIndex = getDiatonicIndex(CLEFS[getClefAt(measure.staves[rowIndex], timing.tick)]);
  return {
    note,
    measureIndex,
    // The row of its voice, and the row that it is printed on.
    homeRowIndex,
    rowIndex,
    voiceIndex,
    noteIndex: timing.noteIndex,
    graceIndex: timing.graceIndex,
    tick: timing.tick,
    duration: timing.duration,
    // 0, or for a grace note its negative distance from the main note.
    order: timing.order,
    // For each head: lines and spaces above the middle line.
    positions: note.heads?.map(({ pitch }) => getDiatonicIndex(pitch) - middleIndex) ?? [],
    restPosition: note.restPitch && getDiatonicIndex(note.restPitch) - middleIndex,

    // Set by listEntries. `voiceSide` is UP or DOWN only where voices share a staff.
    voiceSide: undefined,
    stemDirection: 0,
    beamGroup: undefined,

    // Set by buildMeasure. The extents are how far the column's ink reaches on this row.
    tiedHeadFlags: undefined,
    accidentals: undefined,
    vexNote: undefined,
    column: undefined,
    leftExtent: 0,
    rightExtent: 0,
    syllables: undefined,

    // Set by drawNotes. `top` and `bottom` include the stem, and grow with each sign added.
    x: 0,
    width: 0,
    headTop: 0,
    headBottom: 0,
    hasStem: false,
    stemTipY: 0,
    top: 0,
    bottom: 0,
  };
}
