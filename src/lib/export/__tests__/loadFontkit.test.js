import { createFakeTypesetter } from '../../../../testing/fakeTypesetting';
import { loadFontkit } from '../loadFontkit';

const NodeTextDecoder = TextDecoder;

/** Behaves as the TextDecoder that Expo installs on Hermes. */
class Utf8TextDecoder extends NodeTextDecoder {
  constructor(encoding = 'utf-8', options) {
    if (encoding !== 'utf-8') throw new RangeError(`Unknown encoding: ${encoding}`);
    super(encoding, options);
  }
}

afterEach(() => {
  globalThis.TextDecoder = NodeTextDecoder;
});

test('reads a font where TextDecoder knows only UTF-8', async () => {
  globalThis.TextDecoder = Utf8TextDecoder;
  const fontkit = await loadFontkit();
  const font = fontkit.create(await createFakeTypesetter().readFont());
  expect(font.postscriptName).toBe('Inter-Regular');
});

test('leaves a TextDecoder that still streams UTF-8 for other libraries', async () => {
  globalThis.TextDecoder = Utf8TextDecoder;
  await loadFontkit();
  const decoder = new TextDecoder();
  const firstChunk = decoder.decode(Uint8Array.of(0x42, 0xe2), { stream: true });
  expect(firstChunk + decoder.decode(Uint8Array.of(0x99, 0xad))).toBe('B♭');
});

test('keeps a TextDecoder that is already complete', async () => {
  await loadFontkit();
  expect(globalThis.TextDecoder).toBe(NodeTextDecoder);
});
