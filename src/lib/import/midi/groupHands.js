import { getProgramName, isKeyboardProgram } from './generalMidi';

const HAND_PATTERN = /\b(?:right|left|hand|[rl]\.?h|hi|lo|upper|lower|treble|bass)\b/gi;
const KEYBOARD_PATTERN = /piano|klavier|keyboard|harpsichord|organ|harp$/i;
// In semitones, between the median notes of two hands.
const MIN_HAND_DISTANCE = 5;

/** Returns the median note number of a source. */
export function getMedianNoteNumber({ notes }) {
  const noteNumbers = notes.map(({ noteNumber }) => noteNumber).sort((a, b) => a - b);
  return noteNumbers[Math.floor(noteNumbers.length / 2)];
}

/** Returns the keyboard that a source names without its hand ('Piano' for 'Piano RH'), or null. */
function getKeyboardName({ name, isDrums, programNumber }) {
  const withoutHand = name.replace(HAND_PATTERN, '');
  // In 'Piano 2' the number may mean the hand, and in 'Piano 2 left' it does not.
  const baseName = withoutHand === name ? name.replace(/\d+$/, '') : withoutHand;
  const keyboardName = baseName.replace(/^[\s().:_-]+|[\s().:_-]+$/g, '');
  if (isDrums) return null;
  if (keyboardName) return KEYBOARD_PATTERN.test(keyboardName) ? keyboardName : null;
  return isKeyboardProgram(programNumber) ? getProgramName(programNumber) : null;
}

function areHands(first, second) {
  const startsDuring = (source, other) => source.notes[0].start < other.notes.at(-1).end;
  return (
    Math.abs(getMedianNoteNumber(first) - getMedianNoteNumber(second)) >= MIN_HAND_DISTANCE &&
    startsDuring(first, second) &&
    startsDuring(second, first) &&
    first.syllables.length + second.syllables.length === 0
  );
}

/**
 * Returns the parts `{ name, sources }` of a file, given its sources with their `name` and
 * `syllables`. Two neighbours that alone name one keyboard and play together in different registers
 * are its hands, and become one part with the right hand first. Any other source is a part.
 */
export function groupHands(sources) {
  const keyboardNames = sources.map(getKeyboardName);
  const isFirstHand = (index) => {
    const name = keyboardNames[index];
    return (
      Boolean(name) &&
      keyboardNames.indexOf(name) === index &&
      keyboardNames.lastIndexOf(name) === index + 1 &&
      areHands(sources[index], sources[index + 1])
    );
  };
  return sources.flatMap((source, index) => {
    if (isFirstHand(index - 1)) return [];
    if (!isFirstHand(index)) return { name: source.name, sources: [source] };
    const hands = [source, sources[index + 1]];
    hands.sort((first, second) => getMedianNoteNumber(second) - getMedianNoteNumber(first));
    return { name: keyboardNames[index], sources: hands };
  });
}
