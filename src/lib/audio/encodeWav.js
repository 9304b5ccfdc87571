export const MAX_SAMPLE_VALUE = 32767;

const HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = 2;
const PCM_FORMAT = 1;

/**
 * Returns the bytes of a mono 16-bit WAV file.
 *
 * @example encodeWav({ samples: new Int16Array(8), sampleRate: 16000 }).length // 60
 */
export function encodeWav({ samples, sampleRate }) {
  const bytes = new Uint8Array(HEADER_BYTE_COUNT + samples.byteLength);
  const view = new DataView(bytes.buffer);
  const writeText = (offset, text) =>
    bytes.set(
      [...text].map((character) => character.charCodeAt(0)),
      offset,
    );

  writeText(0, 'RIFF');
  view.setUint32(4, bytes.length - 8, true);
  writeText(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Length of the format chunk
  view.setUint16(20, PCM_FORMAT, true);
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, 8 * BYTES_PER_SAMPLE, true);
  writeText(36, 'data');
  view.setUint32(40, samples.byteLength, true);

  // Every supported processor is little-endian, as WAV is.
  new Int16Array(bytes.buffer, HEADER_BYTE_COUNT).set(samples);
  return bytes;
}
