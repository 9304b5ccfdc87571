import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '../../constants/limits';
import { MAX_SAMPLE_VALUE } from './encodeWav';
import { isValidTempo, MAX_BEATS_PER_MEASURE } from './tempo';

const SAMPLE_RATE = 16000;
const CLICK_SECONDS = 0.04;
const CLICK_DECAY_SECONDS = 0.009;

// A player may leave a short gap at the loop point, so the track outlasts most songs.
const DEFAULT_MIN_DURATION_SECONDS = 300;

function renderClick(frequencyHz, amplitude) {
  return Int16Array.from({ length: CLICK_SECONDS * SAMPLE_RATE }, (_, sampleIndex) => {
    const seconds = (sampleIndex + 1) / SAMPLE_RATE;
    const envelope = amplitude * Math.exp(-seconds / CLICK_DECAY_SECONDS);
    return MAX_SAMPLE_VALUE * envelope * Math.sin(2 * Math.PI * frequencyHz * seconds);
  });
}

function assertClickOptions(tempoBpm, beatsPerMeasure) {
  if (!isValidTempo(tempoBpm)) {
    throw new RangeError(
      `tempoBpm must be between ${MIN_TEMPO_BPM} and ${MAX_TEMPO_BPM}, received ${tempoBpm}`,
    );
  }
  if (
    !Number.isInteger(beatsPerMeasure) ||
    beatsPerMeasure < 1 ||
    beatsPerMeasure > MAX_BEATS_PER_MEASURE
  ) {
    throw new RangeError(
      `beatsPerMeasure must be an integer between 1 and ${MAX_BEATS_PER_MEASURE}, received ${beatsPerMeasure}`,
    );
  }
}

/**
 * Renders whole measures of clicks for a player to loop, starting on beat 1.
 *
 * @example renderClickTrack({ tempoBpm: 120, beatsPerMeasure: 4 }) // { samples, sampleRate: 16000 }
 */
export function renderClickTrack({
  tempoBpm,
  beatsPerMeasure,
  hasAccent = true,
  minDurationSeconds = DEFAULT_MIN_DURATION_SECONDS,
}) {
  assertClickOptions(tempoBpm, beatsPerMeasure);
  const plainClick = renderClick(1175, 0.7);
  const firstBeatClick = hasAccent ? renderClick(1760, 1) : plainClick;

  const measureCount = Math.ceil((minDurationSeconds * tempoBpm) / 60 / beatsPerMeasure);
  const beatCount = measureCount * beatsPerMeasure;
  // Each position is rounded from the start of the track, so that errors do not add up.
  const getSampleIndex = (beatIndex) => Math.round((beatIndex * 60 * SAMPLE_RATE) / tempoBpm);

  const samples = new Int16Array(getSampleIndex(beatCount));
  for (let beatIndex = 0; beatIndex < beatCount; beatIndex += 1) {
    const click = beatIndex % beatsPerMeasure === 0 ? firstBeatClick : plainClick;
    samples.set(click, getSampleIndex(beatIndex));
  }
  return { samples, sampleRate: SAMPLE_RATE };
}
