// Lengths are in sixty-fourth notes, so that every duration and beat is a whole number.
const WHOLE_NOTE_LENGTH = 64;

/** The time signature of a chart that names none. */
export const DEFAULT_TIME_SIG = '4/4';

function getFixedLength({ kind, duration }, beatLength, barLength) {
  if (!duration) return kind === 'space' || kind === 'slash' ? beatLength : null;
  // A whole rest fills a bar in any time signature.
  if (kind === 'rest' && duration.value === 1 && !duration.isDotted) return barLength;
  return (WHOLE_NOTE_LENGTH / duration.value) * (duration.isDotted ? 1.5 : 1);
}

/**
 * Returns where each slot of a bar starts, as a fraction of the bar, and whether the slots need
 * more beats than the bar has. Slots without a duration share the remaining beats.
 *
 * @example distributeBeats([{ kind: 'chord' }, { kind: 'space' }], '4/4').starts // [0, 0.75]
 */
export function distributeBeats(slots, timeSig) {
  const [beatCount, beatValue] = timeSig.split('/');
  const beatLength = WHOLE_NOTE_LENGTH / beatValue;
  const barLength = beatCount * beatLength;
  const fixedLengths = slots.map((slot) => getFixedLength(slot, beatLength, barLength));
  const sharingCount = fixedLengths.filter((length) => length === null).length;
  const remainingLength = fixedLengths.reduce((sum, length) => sum - (length ?? 0), barLength);
  const isOverfull = remainingLength < 0 || (remainingLength === 0 && sharingCount > 0);

  const sharedLength = isOverfull ? beatLength : remainingLength / sharingCount;
  let totalLength = 0;
  const offsets = fixedLengths.map((length) => {
    const offset = totalLength;
    totalLength += length ?? sharedLength;
    return offset;
  });
  const drawnLength = Math.max(totalLength, barLength);
  return { starts: offsets.map((offset) => offset / drawnLength), isOverfull };
}
