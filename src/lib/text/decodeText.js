import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { ImportError } from '../import/ImportError';

/**
 * Decodes a text file. A byte order mark overrides `encoding`, which is the one the file declares.
 *
 * @example decodeText(Uint8Array.of(0xff, 0xfe, 0x43, 0)) // 'C'
 */
export function decodeText(bytes, encoding = 'utf-8') {
  let text;
  try {
    text = legacyHookDecode(bytes, encoding);
  } catch (cause) {
    throw new ImportError('textEncoding', `encoding ${encoding} is not supported`, { cause });
  }
  if (text.includes('\uFFFD')) {
    throw new ImportError('textEncoding', `bytes are not valid ${encoding}`);
  }
  return text;
}
