import { createNoise, createTone } from '../../../../testing/audioSignals';
import { detectPitch } from '../detectPitch';

// Steps of 97 cents reach every part of the range and every offset between two samples.
const FREQUENCIES_HZ = Array.from({ length: 76 }, (_, index) => 30.87 * 2 ** ((97 * index) / 1200));

function measureWorstErrorCents(createSamples, sampleRate) {
  const errorsCents = FREQUENCIES_HZ.map((frequencyHz) => {
    const detectedHz = detectPitch(createSamples(frequencyHz), sampleRate);
    return Math.abs(1200 * Math.log2(detectedHz / frequencyHz));
  });
  return Math.max(...errorsCents);
}

describe.each([44100, 48000])('at %i samples a second', (sampleRate) => {
  test.each([
    ['a sine', [0.5]],
    ['a quiet sine', [0.003]],
    ['a tone with overtones', [0.4, 0.2, 0.13, 0.1, 0.08, 0.06]],
    ['a tone whose fundamental is 22 dB below its second harmonic', [0.03, 0.4, 0.3, 0.2, 0.1]],
    ['a tone with no fundamental', [0, 0.3, 0.3, 0.3]],
  ])('finds %s within 1 cent from B0 to C7', (_, harmonicAmplitudes) => {
    const createSamples = (frequencyHz) =>
      createTone({ frequencyHz, harmonicAmplitudes, sampleRate });

    expect(measureWorstErrorCents(createSamples, sampleRate)).toBeLessThan(1);
  });
});

test('stays within 1 cent over background noise', () => {
  const noise = createNoise({ amplitude: 0.02 });
  const createSamples = (frequencyHz) =>
    createTone({ frequencyHz }).map((sample, index) => sample + noise[index]);

  expect(measureWorstErrorCents(createSamples, 48000)).toBeLessThan(1);
});

test('ignores a constant offset', () => {
  const samples = createTone({ frequencyHz: 110 }).map((sample) => sample + 0.3);

  expect(detectPitch(samples, 48000)).toBeCloseTo(110, 1);
});

test('reads a buffer longer than its window', () => {
  const samples = createTone({ frequencyHz: 196, sampleCount: 48000 });

  expect(detectPitch(samples, 48000)).toBeCloseTo(196, 1);
});

test('reads the 16 kHz signal of a Bluetooth headset', () => {
  const samples = createTone({ frequencyHz: 440, sampleRate: 16000 });

  expect(detectPitch(samples, 16000)).toBeCloseTo(440, 1);
});

test('returns null for silence', () => {
  expect(detectPitch(new Float32Array(4096), 48000)).toBeNull();
});

test('returns null for an empty buffer', () => {
  expect(detectPitch(new Float32Array(0), 48000)).toBeNull();
});

test('returns null for white noise', () => {
  for (let seed = 1; seed <= 50; seed += 1) {
    expect(detectPitch(createNoise({ seed }), 48000)).toBeNull();
  }
});

test('returns null for rumble', () => {
  for (let seed = 1; seed <= 50; seed += 1) {
    let level = 0;
    const samples = createNoise({ seed, amplitude: 0.02 }).map((step) => (level += step));
    expect(detectPitch(samples, 48000)).toBeNull();
  }
});

test('returns null for a tone above the range', () => {
  expect(detectPitch(createTone({ frequencyHz: 3000 }), 48000)).toBeNull();
});
