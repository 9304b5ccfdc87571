const UPRIGHT_ORIENTATION = 1;
const APP1_MARKER = 0xffe1;
const START_OF_SCAN_MARKER = 0xffda;
const EXIF_SIGNATURE = 0x45786966;
const LITTLE_ENDIAN_MARK = 0x4949;
const ORIENTATION_TAG = 0x0112;
const TIFF_HEADER_OFFSET = 10;
const ENTRY_BYTE_COUNT = 12;

function readTiffOrientation(view, tiffOffset) {
  const isLittleEndian = view.getUint16(tiffOffset) === LITTLE_ENDIAN_MARK;
  const directoryOffset = tiffOffset + view.getUint32(tiffOffset + 4, isLittleEndian);
  if (directoryOffset + 2 > view.byteLength) return UPRIGHT_ORIENTATION;

  const entryCount = view.getUint16(directoryOffset, isLittleEndian);
  for (let entryIndex = 0; entryIndex < entryCount; entryIndex += 1) {
    const entryOffset = directoryOffset + 2 + entryIndex * ENTRY_BYTE_COUNT;
    if (entryOffset + ENTRY_BYTE_COUNT > view.byteLength) break;
    if (view.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG) {
      const orientation = view.getUint16(entryOffset + 8, isLittleEndian);
      return orientation >= 1 && orientation <= 8 ? orientation : UPRIGHT_ORIENTATION;
    }
  }
  return UPRIGHT_ORIENTATION;
}

/**
 * Returns a JPEG's EXIF orientation, 1 to 8. It is 1 (upright) when the file has none.
 *
 * @example readExifOrientation(portraitPhotoBytes) // 6
 */
export function readExifOrientation(jpegBytes) {
  const view = new DataView(jpegBytes.buffer, jpegBytes.byteOffset, jpegBytes.byteLength);
  let offset = 2;
  while (offset + TIFF_HEADER_OFFSET + 8 <= view.byteLength) {
    const marker = view.getUint16(offset);
    if (marker === START_OF_SCAN_MARKER) break;
    if (marker === APP1_MARKER && view.getUint32(offset + 4) === EXIF_SIGNATURE) {
      return readTiffOrientation(view, offset + TIFF_HEADER_OFFSET);
    }
    offset += 2 + view.getUint16(offset + 2);
  }
  return UPRIGHT_ORIENTATION;
}
