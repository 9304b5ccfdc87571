import { LANDSCAPE_JPEG_BYTES, PORTRAIT_PNG_BYTES } from '../../../../../testing/sampleImages';
import { readPdf } from '../../readPdf';
import { createImageScore } from '../createImageScore';
import { readExifOrientation } from '../readExifOrientation';

function addOrientation(jpegBytes, orientation, isLittleEndian = false) {
  const segment = new DataView(new ArrayBuffer(36));
  segment.setUint16(0, 0xffe1);
  segment.setUint16(2, 34);
  segment.setUint32(4, 0x45786966);
  segment.setUint16(10, isLittleEndian ? 0x4949 : 0x4d4d);
  segment.setUint16(12, 42, isLittleEndian);
  segment.setUint32(14, 8, isLittleEndian);
  segment.setUint16(18, 1, isLittleEndian);
  segment.setUint16(20, 0x0112, isLittleEndian);
  segment.setUint16(28, orientation, isLittleEndian);
  return Uint8Array.of(0xff, 0xd8, ...new Uint8Array(segment.buffer), ...jpegBytes.subarray(2));
}

const createScore = (...images) => createImageScore({ title: 'Avalon', images });

test.each([true, false])('reads the orientation when isLittleEndian is %s', (isLittleEndian) => {
  expect(readExifOrientation(addOrientation(LANDSCAPE_JPEG_BYTES, 8, isLittleEndian))).toBe(8);
});

test('writes a PDF with one page for each image, in order', async () => {
  const { fileBytes } = await createScore(LANDSCAPE_JPEG_BYTES, PORTRAIT_PNG_BYTES);
  expect((await readPdf({ fileName: 'a.pdf', bytes: fileBytes })).pageSizes).toEqual([
    { width: 595, height: 298 },
    { width: 595, height: 1190 },
  ]);
});

test('turns a landscape JPEG with orientation 6 into a portrait page', async () => {
  const { pageSizes } = await createScore(addOrientation(LANDSCAPE_JPEG_BYTES, 6));
  expect(pageSizes).toEqual([{ width: 595, height: 1190 }]);
});

test('reads a JPEG that is a view into a larger buffer', async () => {
  const view = Uint8Array.of(0, ...LANDSCAPE_JPEG_BYTES).subarray(1);
  expect((await createScore(view)).pageCount).toBe(1);
});

test('writes equal bytes for equal images', async () => {
  expect(await createScore(LANDSCAPE_JPEG_BYTES)).toEqual(await createScore(LANDSCAPE_JPEG_BYTES));
});

test('rejects a truncated JPEG', async () => {
  await expect(createScore(LANDSCAPE_JPEG_BYTES.slice(0, 20))).rejects.toMatchObject({
    name: 'ImportError',
  });
});
