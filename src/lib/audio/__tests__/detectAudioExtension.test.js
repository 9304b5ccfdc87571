import { detectFileKind } from '../../import/detectFileKind';
import { detectAudioExtension } from '../detectAudioExtension';

function detectFromHead(head, byteCount = 1000) {
  const headBytes = Buffer.from(head, 'latin1');
  const kind = detectFileKind({ fileName: 'track.ogg', headBytes, byteCount });
  return detectAudioExtension({ kind, headBytes });
}

test.each([
  ['wav', 'RIFF\0\0\0\0WAVEfmt '],
  ['m4a', '\0\0\0\x20ftypM4A '],
  ['mp3', 'ID3\x04\0\0'],
  ['mp3', '\xFF\xFB\x90\0'],
  ['aac', '\xFF\xF1\x50\x80'],
])('detects %s by content', (expectedExtension, head) => {
  expect(detectFromHead(head)).toBe(expectedExtension);
});

test('refuses a PDF', () => {
  expect(() => detectFromHead('%PDF-1.7')).toThrow('kind must be audio, received pdf');
});

test('refuses a file over the size limit', () => {
  expect(() => detectFromHead('ID3\x04', 201e6)).toThrow('byteCount must be at most');
});
