// A semitone beyond B0 and C7, so that a badly tuned note at either end still reads.
const MIN_FREQUENCY_HZ = 29;
const MAX_FREQUENCY_HZ = 2250;

// -66 dBFS.
const MIN_SIGNAL_RMS = 0.0005;

// The coarse search tries one lag for each sample at this rate.
const COARSE_SAMPLE_RATE = 11025;

// The number of sample pairs that each stage compares for one lag.
const COARSE_PAIR_COUNT = 42;
const CANDIDATE_PAIR_COUNT = 233;
const FINAL_PAIR_COUNT = 987;

// Where in a span each pair starts, as a fixed-point fraction. Steps of the golden ratio cover the
// span evenly for any pair count and, unlike a constant stride, cannot coincide with a period.
const POSITION_BIT_COUNT = 14;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;
const PAIR_POSITIONS = Uint16Array.from(
  { length: FINAL_PAIR_COUNT },
  (_, pairIndex) => ((pairIndex * GOLDEN_RATIO) % 1) * 2 ** POSITION_BIT_COUNT,
);
const MAX_SAMPLE_COUNT = 2 ** POSITION_BIT_COUNT;

// Aperiodicity is 0 at the period of a steady tone, and about 1 at any lag of noise.
const MAX_COARSE_APERIODICITY = 0.5;
const COARSE_APERIODICITY_MARGIN = 0.3;
const MAX_APERIODICITY = 0.2;
const APERIODICITY_MARGIN = 0.012;
const APERIODICITY_RATIO = 2.5;

const MAX_CANDIDATE_COUNT = 6;
const MAX_PERIOD_DIVISOR = 5;
const MAX_DESCENT_STEP_COUNT = 16;
const PERIOD_MULTIPLE_GROWTH = 8;

/**
 * Returns the fundamental frequency in hertz, or null for silence and noise.
 *
 * The autocorrelation is in its difference form, as in YIN. A coarse search on decimated samples
 * lists candidate periods, which are then compared and refined at the full rate.
 *
 * @param {Float32Array} samples 4,096 or more mono samples from -1 to 1. The first 16,384 are read.
 * @param {number} sampleRate
 * @example detectPitch(tuningForkSamples, 48000) // 440.0
 */
export function detectPitch(samples, sampleRate) {
  const decimationFactor = Math.max(1, Math.round(sampleRate / COARSE_SAMPLE_RATE));
  const signal = applyLowPassFilter(samples.subarray(0, MAX_SAMPLE_COUNT), decimationFactor);
  const variance = estimateVariance(signal);
  if (!(variance >= MIN_SIGNAL_RMS ** 2)) return null;

  const maxLag = Math.min(sampleRate / MIN_FREQUENCY_HZ, signal.length / 2);
  const coarseLags = findCoarseLags(signal, decimationFactor, maxLag);
  const period = selectPeriod(signal, variance, coarseLags, sampleRate / MAX_FREQUENCY_HZ);
  if (period === null) return null;

  const frequencyHz = sampleRate / refinePeriod(signal, period);
  return frequencyHz >= MIN_FREQUENCY_HZ && frequencyHz <= MAX_FREQUENCY_HZ ? frequencyHz : null;
}

/** Two moving averages in series, each `windowLength` long, which let the coarse search decimate. */
function applyLowPassFilter(samples, windowLength) {
  const delayLength = 2 * windowLength;
  const paddedSamples = new Float32Array(delayLength + samples.length);
  paddedSamples.set(samples, delayLength);

  const gain = 1 / windowLength ** 2;
  const signal = new Float32Array(samples.length);
  let slope = 0;
  let sum = 0;
  for (let index = 0, { length } = samples; index < length; index += 1) {
    slope += samples[index] - 2 * paddedSamples[index + windowLength] + paddedSamples[index];
    sum += slope;
    signal[index] = sum * gain;
  }
  return signal.subarray(delayLength);
}

function estimateVariance(signal) {
  let sum = 0;
  let squareSum = 0;
  for (let pairIndex = 0; pairIndex < CANDIDATE_PAIR_COUNT; pairIndex += 1) {
    const sample = signal[(PAIR_POSITIONS[pairIndex] * signal.length) >>> POSITION_BIT_COUNT];
    sum += sample;
    squareSum += sample * sample;
  }
  return squareSum / CANDIDATE_PAIR_COUNT - (sum / CANDIDATE_PAIR_COUNT) ** 2;
}

/** The mean squared difference between the first `spanLength` samples and those `lag` later. */
function measureDifference(signal, lag, spanLength, pairCount) {
  const positions = PAIR_POSITIONS;
  const bitCount = POSITION_BIT_COUNT;
  let sum = 0;
  for (let pairIndex = 0; pairIndex < pairCount; pairIndex += 1) {
    const index = (positions[pairIndex] * spanLength) >>> bitCount;
    const difference = signal[index] - signal[index + lag];
    sum += difference * difference;
  }
  return sum / pairCount;
}

/** The vertex of the parabola through (-1, before), (0, center) and (1, after). */
function interpolateMinimum(before, center, after) {
  const curvature = before - 2 * center + after;
  const isMinimum = center <= before && center <= after && curvature > 0;
  const offset = isMinimum ? (before - after) / (2 * curvature) : 0;
  return { offset, value: Math.max(0, center - ((before - after) * offset) / 4) };
}

/** Returns the shortest lags at which the signal nearly repeats, and the best one, ascending. */
function findCoarseLags(signal, lagStep, maxLag) {
  const minima = [];
  let differenceSum = 0;
  let before = 0;
  let center = 0;
  for (let lag = lagStep; lag <= maxLag; lag += lagStep) {
    const after = measureDifference(signal, lag, signal.length - lag, COARSE_PAIR_COUNT);
    if (center < before && center <= after) {
      const { offset, value } = interpolateMinimum(before, center, after);
      // Dividing by the mean of the shorter lags rejects ripples on a slow wave.
      const aperiodicity = value / (differenceSum / (lag / lagStep - 1));
      if (aperiodicity < MAX_COARSE_APERIODICITY) {
        minima.push({ lag: lag + (offset - 1) * lagStep, aperiodicity });
      }
    }
    differenceSum += after;
    before = center;
    center = after;
  }

  const lowestAperiodicity = Math.min(...minima.map(({ aperiodicity }) => aperiodicity));
  return minima
    .filter(({ aperiodicity }) => aperiodicity < lowestAperiodicity + COARSE_APERIODICITY_MARGIN)
    .filter(
      ({ aperiodicity }, index) =>
        index < MAX_CANDIDATE_COUNT || aperiodicity === lowestAperiodicity,
    )
    .map(({ lag }) => lag);
}

/** Descends from `startLag` to the nearest minimum of the difference, between samples. */
function findNearestMinimum(signal, startLag, lagStep, pairCount) {
  let lag = Math.round(startLag);
  // The difference is also 0 at lag 0, which a short lag must not reach.
  const maxStepCount = Math.min(MAX_DESCENT_STEP_COUNT, Math.floor(lag / 4));
  const spanLength = signal.length - lag - (maxStepCount + 1) * lagStep;
  const measureAt = (candidateLag) =>
    measureDifference(signal, candidateLag, spanLength, pairCount);

  let [before, center, after] = [lag - lagStep, lag, lag + lagStep].map(measureAt);
  for (let stepCount = 0; stepCount < maxStepCount; stepCount += 1) {
    if (before < center) {
      lag -= lagStep;
      [before, center, after] = [measureAt(lag - lagStep), before, center];
    } else if (after < center) {
      lag += lagStep;
      [before, center, after] = [center, after, measureAt(lag + lagStep)];
    } else {
      break;
    }
  }
  const { offset, value } = interpolateMinimum(before, center, after);
  return { lag: lag + offset * lagStep, difference: value };
}

/** A low note's minimum is broad, so adjacent lags would differ by less than the noise. */
function getLagStep(period) {
  return Math.ceil(period / 256);
}

/**
 * Returns the shortest period that repeats about as well as the best, or null. Every multiple of
 * the true period repeats, and a strong overtone makes a fraction of it repeat almost as well.
 */
function selectPeriod(signal, variance, coarseLags, minLag) {
  const maxDividedPeriod = minLag * MAX_PERIOD_DIVISOR ** 2;

  function measureCandidate(lag) {
    // A low note repeats only a few times in the signal, so its sharp edges need more pairs.
    const pairCount = lag > maxDividedPeriod ? FINAL_PAIR_COUNT : CANDIDATE_PAIR_COUNT;
    const minimum = findNearestMinimum(signal, lag, getLagStep(lag), pairCount);
    return { period: minimum.lag, aperiodicity: minimum.difference / (2 * variance) };
  }

  const candidates = [];
  for (const coarseLag of coarseLags) {
    const candidate = measureCandidate(coarseLag);
    candidates.push(candidate);
    // This candidate passes any threshold, so no longer one can be selected.
    if (candidate.aperiodicity <= APERIODICITY_MARGIN) break;
  }
  const lowestAperiodicity = Math.min(...candidates.map(({ aperiodicity }) => aperiodicity));
  if (lowestAperiodicity > MAX_APERIODICITY) return null;

  const threshold = lowestAperiodicity * APERIODICITY_RATIO + APERIODICITY_MARGIN;
  const { period } = candidates.find(({ aperiodicity }) => aperiodicity <= threshold);

  // A bright, high tone's minimum can lie between two coarse lags, so that only a multiple of its
  // period was listed.
  if (period > maxDividedPeriod) return period;
  const maxDivisor = Math.min(MAX_PERIOD_DIVISOR, Math.floor(period / minLag));
  for (let divisor = maxDivisor; divisor > 1; divisor -= 1) {
    const lag = Math.round(period / divisor);
    const difference = measureDifference(signal, lag, signal.length - lag, COARSE_PAIR_COUNT);
    if (difference / (2 * variance) > MAX_COARSE_APERIODICITY) continue;
    const candidate = measureCandidate(lag);
    if (candidate.aperiodicity <= threshold) return candidate.period;
  }
  return period;
}

/**
 * Measures across many periods, which divides the error by their number. The number grows in
 * stages, so that each search starts inside the right period.
 */
function refinePeriod(signal, initialPeriod) {
  const maxMultiple = Math.max(1, Math.floor(signal.length / 4 / initialPeriod));
  const lagStep = getLagStep(initialPeriod);
  let period = initialPeriod;
  let multiple = 1;
  do {
    multiple = Math.min(multiple * PERIOD_MULTIPLE_GROWTH, maxMultiple);
    const { lag } = findNearestMinimum(signal, period * multiple, lagStep, FINAL_PAIR_COUNT);
    period = lag / multiple;
  } while (multiple < maxMultiple);
  return period;
}
