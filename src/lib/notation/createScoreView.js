import { isMinorKey } from '../chords/keys';
import { transposeStaff } from './transposeStaff';

/**
 * Returns how far a part is shown from its source. A part for a transposing instrument already has
 * its offset, which an instrument view replaces.
 */
export function getPartSemitones(part, { displaySemitones = 0, instrument = 'C' }) {
  const writtenOffset = instrument === 'C' ? 0 : (part.writtenOffset ?? 0);
  return (displaySemitones - (writtenOffset % 12)) % 12;
}

function listRows(parts, options) {
  const rows = parts
    .flatMap((part) =>
      Array.from({ length: part.staffCount }, (_, indexInPart) => ({ part, indexInPart })),
    )
    .map((row, staffIndex) => {
      const semitones = getPartSemitones(row.part, options);
      // In keyboard music a stem's direction can name the hand. On a single staff, or once the notes
      // have moved, the rules of engraving do better than the file.
      const usesStoredDirections = semitones === 0 && row.part.staffCount > 1;
      return { ...row, staffIndex, semitones, usesStoredDirections };
    });
  const visibleRows = rows.filter(({ part }) => options.visiblePartIds?.includes(part.id));
  return visibleRows.length > 0 ? visibleRows : rows;
}

/**
 * Returns a notation as the player has chosen to see it. A *row* is a visible staff, and the
 * `staves` of `getMeasure(measureIndex)` are those of the rows, transposed. Measures are converted
 * on first use. When `visiblePartIds` names no part, every part shows.
 *
 * @example createScoreView(notation, { displaySemitones: 2, visiblePartIds: ['P1'] }).getMeasure(0)
 */
export function createScoreView(notation, options = {}) {
  const rows = listRows(notation.parts, options);
  const { accidentalPref } = options;
  const isMinor = isMinorKey(options.key ?? 'C');
  const measureCache = new Map();

  function getMeasure(measureIndex) {
    const measure = notation.measures[measureIndex];
    if (measure && !measureCache.has(measureIndex)) {
      const staves = rows.map(({ staffIndex, semitones }) =>
        transposeStaff(measure.staves[staffIndex], { semitones, accidentalPref, isMinor }),
      );
      measureCache.set(measureIndex, { ...measure, staves });
    }
    return measureCache.get(measureIndex);
  }

  const parts = [...new Set(rows.map(({ part }) => part))];
  return {
    rows,
    parts,
    hasHiddenParts: parts.length < notation.parts.length,
    measureCount: notation.measures.length,
    measuresPerSystem: notation.measuresPerSystem ?? Infinity,
    spans: notation.spans,
    getMeasure,
  };
}
