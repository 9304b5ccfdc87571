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
