import { ImportError } from '../import/ImportError';

/**
 * Returns the extension that matches an audio file's content, because iOS selects its decoder by
 * the extension. `kind` comes from `detectFileKind`, and any but 'audio' throws an `ImportError`.
 *
 * @example detectAudioExtension({ kind: 'audio', headBytes: wavBytes }) // 'wav'
 */
export function detectAudioExtension({ kind, headBytes }) {
  if (kind !== 'audio') throw new ImportError('damaged', `kind must be audio, received ${kind}`);

  const head = String.fromCharCode(...headBytes.subarray(0, 8));
  if (head.startsWith('RIFF')) return 'wav';
  if (head.endsWith('ftyp')) return 'm4a';
  return /^\xFF[\xF1\xF9]/.test(head) ? 'aac' : 'mp3';
}
