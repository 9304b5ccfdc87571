import { detectFileKind } from '../import/detectFileKind';
import { ImportError } from '../import/ImportError';

/**
 * Returns the extension that matches an audio file's content, because iOS selects its decoder by
 * the extension. Takes the argument of `detectFileKind`, and throws an `ImportError` likewise.
 *
 * @example detectAudioExtension({ fileName: 'a.mp3', headBytes: wavBytes, byteCount: 60 }) // 'wav'
 */
export function detectAudioExtension(file) {
  const kind = detectFileKind(file);
  if (kind !== 'audio') throw new ImportError('damaged', `kind must be audio, received ${kind}`);

  const head = String.fromCharCode(...file.headBytes.subarray(0, 8));
  if (head.startsWith('RIFF')) return 'wav';
  if (head.endsWith('ftyp')) return 'm4a';
  return /^\xFF[\xF1\xF9]/.test(head) ? 'aac' : 'mp3';
}
