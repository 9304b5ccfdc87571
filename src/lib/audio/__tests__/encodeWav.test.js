import { encodeWav } from '../encodeWav';

const wav = Buffer.from(encodeWav({ samples: Int16Array.of(1, -2), sampleRate: 16000 }));

test('writes the header of mono 16-bit PCM', () => {
  const riffChunk = '52494646' + '28000000' + '57415645';
  const formatChunk = '666d7420' + '10000000' + '01000100' + '803e0000' + '007d0000' + '02001000';
  const dataChunk = '64617461' + '04000000';

  expect(wav.toString('hex', 0, 44)).toBe(riffChunk + formatChunk + dataChunk);
});

test('writes the samples little-endian', () => {
  expect(wav.toString('hex', 44)).toBe('0100feff');
});
