import { decodeText } from '../text/decodeText';

const HEAD_BYTE_COUNT = 4096;
// A declaration that reads as ASCII is not in UTF-16, whatever it says.
const DECLARED_ENCODING_PATTERN =
  /<(?:\?xml[^>]+encoding|meta[^>]+charset)\s*=\s*["']?(?!utf-?16)([\w-]+)/i;

/**
 * Decodes an XML or HTML file in the encoding that it declares, or else as UTF-8.
 *
 * @example decodeDeclaredText(Buffer.from('<meta charset=latin1>é', 'latin1')).at(-1) // 'é'
 */
export function decodeDeclaredText(bytes) {
  const head = String.fromCharCode(...bytes.subarray(0, HEAD_BYTE_COUNT));
  return decodeText(bytes, DECLARED_ENCODING_PATTERN.exec(head)?.[1]);
}
