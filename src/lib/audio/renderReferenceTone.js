import { MAX_SAMPLE_VALUE } from './encodeWav';

const SAMPLE_RATE = 22050;
const BLOCK_SECONDS = 0.5;
const BLOCK_COUNT = 120;

// A phone's speaker cannot reproduce a low fundamental, so the overtones carry the pitch.
const HARMONIC_AMPLITUDES = [0.42, 0.2, 0.12, 0.06];

/**
 * Renders about a minute of a steady tone that loops without a discontinuity.
 *
 * One block of whole cycles is computed and then copied. Rounding the block to whole samples
 * changes the pitch by less than 0.1 cent.
 *
 * @example renderReferenceTone(440) // { samples, sampleRate: 22050 }
 */
export function renderReferenceTone(frequencyHz) {
  const cycleCount = Math.ceil(frequencyHz * BLOCK_SECONDS);
  const blockLength = Math.round((cycleCount * SAMPLE_RATE) / frequencyHz);
  const block = Int16Array.from({ length: blockLength }, (_, sampleIndex) => {
    const phase = (2 * Math.PI * cycleCount * sampleIndex) / blockLength;
    const value = HARMONIC_AMPLITUDES.reduce(
      (sum, amplitude, index) => sum + amplitude * Math.sin((index + 1) * phase),
      0,
    );
    return MAX_SAMPLE_VALUE * value;
  });

  const samples = new Int16Array(blockLength * BLOCK_COUNT);
  for (let offset = 0; offset < samples.length; offset += blockLength) samples.set(block, offset);
  return { samples, sampleRate: SAMPLE_RATE };
}
