import { TextDecoder as StandardTextDecoder } from '@exodus/bytes/encoding-lite.js';

function canDecode(encoding) {
  try {
    return Boolean(new TextDecoder(encoding));
  } catch {
    return false;
  }
}

/**
 * Resolves to fontkit. It decodes ASCII as it loads and UTF-16 for font names, while Expo's
 * TextDecoder throws on every encoding but UTF-8. So a complete polyfill replaces that one first.
 *
 * @example pdfDocument.registerFontkit(await loadFontkit())
 */
export async function loadFontkit() {
  if (!canDecode('ascii')) globalThis.TextDecoder = StandardTextDecoder;
  const { create } = await import('@cantoo/fontkit');
  return { create };
}
