import { detectPitch } from '../detectPitch';
import { renderReferenceTone } from '../renderReferenceTone';

test.each([30.87, 261.63, 442, 2093])('holds %f Hz across the loop point', (frequencyHz) => {
  const { samples, sampleRate } = renderReferenceTone(frequencyHz);
  const loopSamples = Float32Array.from([...samples.slice(-2048), ...samples.slice(0, 2048)]);

  const errorCents = 1200 * Math.log2(detectPitch(loopSamples, sampleRate) / frequencyHz);

  expect(Math.abs(errorCents)).toBeLessThan(0.5);
});
