import { encodeWav, MAX_SAMPLE_VALUE } from '../src/lib/audio/encodeWav';

/** Returns a tone whose harmonics, from the fundamental up, have the given amplitudes. */
export function createTone({
  frequencyHz,
  harmonicAmplitudes = [0.5],
  sampleRate = 48000,
  sampleCount = 4096,
}) {
  return Float32Array.from({ length: sampleCount }, (_, sampleIndex) => {
    const phase = (2 * Math.PI * frequencyHz * sampleIndex) / sampleRate;
    return harmonicAmplitudes.reduce(
      (sum, amplitude, index) => sum + amplitude * Math.sin((index + 1) * phase + index),
      0,
    );
  });
}

/** Returns repeatable white noise from -amplitude to amplitude. */
export function createNoise({ amplitude = 0.5, seed = 1, sampleCount = 4096 } = {}) {
  let state = seed;
  return Float32Array.from({ length: sampleCount }, () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return amplitude * (state / 2 ** 31 - 1);
  });
}

/** Returns the bytes of a WAV file that holds a sine. */
export function createToneWav({ frequencyHz = 440, durationSeconds = 1, sampleRate = 8000 } = {}) {
  const tone = createTone({ frequencyHz, sampleRate, sampleCount: durationSeconds * sampleRate });
  const samples = Int16Array.from(tone, (sample) => sample * MAX_SAMPLE_VALUE);
  return encodeWav({ samples, sampleRate });
}
