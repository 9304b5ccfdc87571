import { getValueTicks } from '../notationModel';
import { getKeyAlter, getMidiNumber, parsePitch } from '../pitches';

// VexFlow's accidental codes, or a SMuFL character where it has none.
const SIGNS_BY_ALTER = {
  '-3': '\uE266',
  '-2': 'bb',
  '-1.5': 'db',
  '-1': 'b',
  '-0.5': 'd',
  0: 'n',
  0.5: '+',
  1: '#',
  1.5: '++',
  2: '##',
  3: '\uE265',
};

/** Returns, for each MIDI number that is tied out of `measure`, the last tick it can be tied to. */
function findIncomingTies(measure, rowIndex) {
  const endTicksByMidiNumber = new Map();
  measure?.staves.forEach(({ voices }, homeRowIndex) => {
    for (const voice of voices) {
      const note = voice.at(-1);
      if (!note?.heads || homeRowIndex + (note.staffOffset ?? 0) !== rowIndex) continue;
      for (const { pitch, tie } of note.heads) {
        if (tie) endTicksByMidiNumber.set(getMidiNumber(pitch), 0);
      }
    }
  });
  return endTicksByMidiNumber;
}

/** Sets `tiedHeadFlags` on a row's entries: for each head, whether a tie ends on it. */
export function markTiedHeads(rowEntries, previousMeasure, rowIndex) {
  const openTies = findIncomingTies(previousMeasure, rowIndex);
  for (const entry of rowEntries) {
    const { heads = [], value, dots } = entry.note;
    entry.tiedHeadFlags = heads.map(({ pitch, tie }) => {
      if (!tie && openTies.size === 0) return false;
      const midiNumber = getMidiNumber(pitch);
      const isTied = entry.tick <= openTies.get(midiNumber) && !isTieStartedAt(entry, midiNumber);
      if (isTied) openTies.delete(midiNumber);
      if (tie) openTies.set(midiNumber, entry.tick + getValueTicks(value, dots));
      return isTied;
    });
  }

  // Another voice in unison may have just opened the tie.
  function isTieStartedAt(entry, midiNumber) {
    return rowEntries.some(
      (other) =>
        other.tiedHeadFlags &&
        other.tick === entry.tick &&
        other.order === entry.order &&
        other.note.heads?.some(({ pitch, tie }) => tie && getMidiNumber(pitch) === midiNumber),
    );
  }
}

/**
 * Sets `accidentals` on a row's entries, which are in time order: for each head, a VexFlow code or
 * null. An accidental holds for its own staff position until the barline.
 */
export function assignAccidentals(rowEntries, { clef, keyFifths }) {
  const signsInForce = new Map();
  for (const entry of rowEntries) {
    entry.accidentals = (entry.note.heads ?? []).map((head, headIndex) => {
      const { pitch, accidental, quarterTone = 0, shape } = head;
      if (clef === 'percussion' || shape === 'slash') return null;
      const { step, alter, octave } = parsePitch(pitch);
      const sign = SIGNS_BY_ALTER[alter + quarterTone / 2] ?? SIGNS_BY_ALTER[alter];
      const line = step + octave;
      const isInForce =
        sign === (signsInForce.get(line) ?? SIGNS_BY_ALTER[getKeyAlter(step, keyFifths)]);
      const isCourtesy = accidental === 'shown' || accidental === 'parenthesized';
      if (entry.tiedHeadFlags[headIndex] && !isCourtesy) {
        // A tie carries its accidental over the barline for that note only.
        if (!isInForce) signsInForce.set(line, 'unknown');
        return null;
      }
      signsInForce.set(line, sign);
      return isInForce && !isCourtesy ? null : sign;
    });
  }
}
