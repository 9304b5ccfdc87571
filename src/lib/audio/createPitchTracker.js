import { detectPitch } from './detectPitch';

const WINDOW_SAMPLE_COUNT = 4096;

// The counts below are of microphone buffers, each about 43 ms.
const MEDIAN_COUNT = 3;
const HOLD_COUNT = 16;

// Detections within this distance belong to one note.
const SAME_NOTE_CENTS = 70;

// The share of a difference that the meter follows in one step grows with the difference, so the
// meter is calm on a held note and quick when a peg turns.
const MIN_SMOOTHING_FACTOR = 0.2;
const FULL_SPEED_CENTS = 30;

function getCentsBetween(fromHz, toHz) {
  return 1200 * Math.log2(toHz / fromHz);
}

/**
 * Returns a function that turns successive detections, each in hertz or null, into a steady
 * frequency or null. A note appears after three detections agree and outlasts a short dropout.
 *
 * @example [440, 440, 440, 880].map(createPitchSmoother()) // [null, null, 440, 440]
 */
export function createPitchSmoother() {
  let recentDetections = [];
  let steadyHz = null;
  let missCount = 0;

  return function smoothPitch(detectedHz) {
    recentDetections = [...recentDetections, detectedHz].slice(-MEDIAN_COUNT);
    const [lowestHz, medianHz, highestHz] = recentDetections
      .filter((frequencyHz) => frequencyHz !== null)
      .sort((first, second) => first - second);

    const isConfirmed = highestHz && getCentsBetween(lowestHz, highestHz) <= SAME_NOTE_CENTS;
    if (!isConfirmed) {
      missCount += 1;
      if (missCount > HOLD_COUNT) steadyHz = null;
      return steadyHz;
    }

    missCount = 0;
    steadyHz ??= medianHz;
    const distanceCents = Math.abs(getCentsBetween(steadyHz, medianHz));
    const factor = Math.min(1, MIN_SMOOTHING_FACTOR + (distanceCents / FULL_SPEED_CENTS) ** 2);
    steadyHz += factor * (medianHz - steadyHz);
    return steadyHz;
  };
}

/**
 * Returns a function that takes each microphone buffer and returns the steady frequency or null.
 *
 * @example createPitchTracker()(samples, 48000) // null, until the note is confirmed
 */
export function createPitchTracker() {
  const windowSamples = new Float32Array(WINDOW_SAMPLE_COUNT);
  const smoothPitch = createPitchSmoother();

  return function trackPitch(samples, sampleRate) {
    const newSamples = samples.subarray(-WINDOW_SAMPLE_COUNT);
    windowSamples.copyWithin(0, newSamples.length);
    windowSamples.set(newSamples, WINDOW_SAMPLE_COUNT - newSamples.length);
    return smoothPitch(detectPitch(windowSamples, sampleRate));
  };
}
