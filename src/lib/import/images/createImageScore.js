import {
  concatTransformationMatrix,
  drawObject,
  PDFDocument,
  popGraphicsState,
  pushGraphicsState,
} from '@cantoo/pdf-lib';

import { ImportError } from '../ImportError';
import { readExifOrientation } from './readExifOrientation';

// The width of A4. Every page gets it, so that photos of different resolutions print alike.
const PAGE_WIDTH_POINTS = 595;
const FIRST_TRANSPOSED_ORIENTATION = 5;

// For each EXIF orientation, the PDF matrix that maps the stored image onto an upright unit square.
const ORIENTATION_MATRICES = {
  1: [1, 0, 0, 1, 0, 0],
  2: [-1, 0, 0, 1, 1, 0],
  3: [-1, 0, 0, -1, 1, 1],
  4: [1, 0, 0, -1, 0, 1],
  5: [0, -1, -1, 0, 1, 1],
  6: [0, -1, 1, 0, 0, 1],
  7: [0, 1, 1, 0, 0, 0],
  8: [0, 1, -1, 0, 1, 0],
};

async function embedImage(pdfDocument, bytes) {
  try {
    if (bytes[0] !== 0xff) return { image: await pdfDocument.embedPng(bytes), orientation: 1 };
    // embedJpg reads the array's buffer from offset 0.
    const image = await pdfDocument.embedJpg(
      bytes.byteOffset === 0 ? bytes : Uint8Array.from(bytes),
    );
    return { image, orientation: readExifOrientation(bytes) };
  } catch (cause) {
    throw new ImportError('damaged', 'image is not a valid JPEG or PNG', { cause });
  }
}

async function addImagePage(pdfDocument, bytes) {
  const { image, orientation } = await embedImage(pdfDocument, bytes);
  if (!(image.width > 0 && image.height > 0)) throw new ImportError('damaged', 'image is empty');

  const isTransposed = orientation >= FIRST_TRANSPOSED_ORIENTATION;
  const aspectRatio = isTransposed ? image.height / image.width : image.width / image.height;
  const size = { width: PAGE_WIDTH_POINTS, height: Math.ceil(PAGE_WIDTH_POINTS / aspectRatio) };
  const page = pdfDocument.addPage([size.width, size.height]);
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(size.width, 0, 0, size.height, 0, 0),
    concatTransformationMatrix(...ORIENTATION_MATRICES[orientation]),
    drawObject(page.node.newXObject('Image', image.ref)),
    popGraphicsState(),
  );
  return size;
}

/**
 * Returns the draft of an `image` score whose `fileBytes` are a PDF with one upright page for each
 * JPEG or PNG in `images`. Equal input gives equal bytes, so a second import is recognised.
 *
 * @example (await createImageScore({ title: 'Avalon', images: [jpegBytes] })).pageCount // 1
 */
export async function createImageScore({ title, images }) {
  const pdfDocument = await PDFDocument.create({ updateMetadata: false });
  const pageSizes = [];
  for (const bytes of images) pageSizes.push(await addImagePage(pdfDocument, bytes));
  return {
    type: 'image',
    title,
    composer: '',
    key: null,
    pageCount: pageSizes.length,
    pageSizes,
    fileBytes: await pdfDocument.save(),
  };
}
