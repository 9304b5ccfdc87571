import { MAX_MIDI_BYTES } from '../../../constants/limits';
import { getKeyFromFifths } from '../../chords/keys';
import { createYielder } from '../../eventLoop';
import { getTitleFromFileName } from '../../text/fileNames';
import { convertQuarterTempo } from '../draftFields';
import { assertByteLimit } from '../ImportError';
import { readMidiText } from './midiText';
import { notateSequence } from './notateSequence';
import { parseMidiFile } from './parseMidiFile';
import { readSequence } from './readSequence';

const APPROXIMATE_LABEL = 'Approximate rhythm';
const APPROXIMATE_WARNING =
  'This was played freely, so its rhythms and barlines are approximate. The pitches are as played.';

/** MIDI has no pickups, so notation programs write one as a bar in a shorter meter. */
function getMainTimeSig([first, second]) {
  return second?.duration >= 2 * first.duration ? second.timeSig : first.timeSig;
}

/**
 * Reads a MIDI file (format 0, 1 or 2, karaoke or RMID) into a score draft with notation. Rejects
 * with an ImportError when the file is damaged, has no notes or exceeds a limit.
 * `onProgress(fraction)` is awaited.
 *
 * @example (await readMidi({ fileName: 'Minuet.mid', bytes })).notation.parts[0].name // 'Piano'
 */
export async function readMidi({ fileName, bytes }, { onProgress } = {}) {
  assertByteLimit(bytes.length, MAX_MIDI_BYTES);
  const yieldWhenDue = createYielder();
  const midiFile = parseMidiFile(bytes);
  await yieldWhenDue();
  const sequence = readSequence(midiFile);
  await yieldWhenDue();
  const text = readMidiText(sequence);
  const { notation, key, isApproximate } = await notateSequence(sequence, text, {
    yieldWhenDue,
    onProgress,
  });
  const timeSig = getMainTimeSig(notation.measures);
  const hasPitches = sequence.sources.some(({ isDrums }) => !isDrums);
  return {
    type: 'midi',
    title: text.title || getTitleFromFileName(fileName),
    composer: text.composer,
    styleLabel: isApproximate ? APPROXIMATE_LABEL : '',
    key: hasPitches ? getKeyFromFifths(key.keyFifths, key.isMinor) : null,
    timeSig,
    tempoBpm: convertQuarterTempo(60e6 / sequence.microsecondsPerBeat, timeSig),
    durationSeconds: sequence.durationSeconds || null,
    notation,
    warnings: [...(isApproximate ? [APPROXIMATE_WARNING] : []), ...text.warnings],
  };
}
