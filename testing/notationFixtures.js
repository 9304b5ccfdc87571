import { createNotation, getMeterTicks, getValueTicks } from '../src/lib/notation/notationModel';

/**
 * Returns a model voice from words such as '4:C4', '8.:E4+G4', '2:C4~' (tied) and '4:r' (a rest).
 * `fieldsByIndex` adds fields to single notes.
 */
export function createVoice(text, fieldsByIndex = {}) {
  let nextTick = 0;
  return text.split(' ').map((word, index) => {
    const [, valueText, dotText, pitchText, tieText] = /^(\d+)(\.*):([^~]+)(~?)$/.exec(word);
    const note = { tick: nextTick, value: Number(valueText), dots: dotText.length };
    if (pitchText !== 'r')
      note.heads = pitchText.split('+').map((pitch) => ({ pitch, tie: tieText === '~' }));
    nextTick += getValueTicks(note.value, note.dots);
    return { ...note, ...fieldsByIndex[index] };
  });
}

/** Returns a model staff in the treble clef. A voice may be the text of createVoice. */
export function createStaff(voices, fields = {}) {
  const resolveVoice = (voice) => (typeof voice === 'string' ? createVoice(voice) : voice);
  return { clef: 'treble', keyFifths: 0, voices: voices.map(resolveVoice), ...fields };
}

/** Returns a full model measure, in 4/4 unless `fields` has another `timeSig`. */
export function createMeasure(staves, fields = {}) {
  const { timeSig = '4/4' } = fields;
  return { duration: getMeterTicks(timeSig), timeSig, staves, ...fields };
}

/** Returns a notation with one single-staff part for each staff of its measures: P1, P2... */
export function createTestNotation(measures, spans) {
  const parts = measures[0].staves.map((_, index) => ({
    id: `P${index + 1}`,
    name: '',
    staffCount: 1,
  }));
  return createNotation({ parts, measures, spans });
}

/** Returns a one-staff notation with one measure for each voice. */
export function createMelody(voices, staffFields, measureFields) {
  return createTestNotation(
    voices.map((voice) => createMeasure([createStaff([voice], staffFields)], measureFields)),
  );
}
