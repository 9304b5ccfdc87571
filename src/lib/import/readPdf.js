import { PDFDocument } from '@cantoo/pdf-lib';

import { MAX_PDF_BYTES } from '../../constants/limits';
import { getVisibleBox } from '../pdf/getVisibleBox';
import { getTitleFromFileName } from '../text/fileNames';
import { getRotatedSize } from './images/imageEdits';
import { assertByteLimit, ImportError } from './ImportError';

// Some writers pad the file after the end marker.
const END_MARKER_SEARCH_BYTES = 4096;

/** Opens a PDF that needs no password to view. Rejects with an `ImportError`. */
export async function loadPdfDocument(bytes) {
  assertByteLimit(bytes.length, MAX_PDF_BYTES);
  // pdf-lib accepts many truncated files, whose last pages then fail to draw.
  if (!String.fromCharCode(...bytes.subarray(-END_MARKER_SEARCH_BYTES)).includes('%%EOF')) {
    throw new ImportError('damaged', 'PDF has no %%EOF marker near its end');
  }
  try {
    return await PDFDocument.load(bytes, { password: '', updateMetadata: false });
  } catch (cause) {
    const code = /password/i.test(cause.message) ? 'passwordLocked' : 'damaged';
    throw new ImportError(code, `PDF failed to load: ${cause.message}`, { cause });
  }
}

function getDisplayedSize(page) {
  const box = getVisibleBox(page);
  return getRotatedSize(box, box.rotationDegrees);
}

function readPageSizes(pdfDocument) {
  try {
    return pdfDocument.getPages().map(getDisplayedSize);
  } catch (cause) {
    throw new ImportError('damaged', `PDF page tree is invalid: ${cause.message}`, { cause });
  }
}

/**
 * Returns the score draft of a PDF. The title comes from `fileName`, because the PDF's own Title
 * field is often empty or wrong.
 *
 * @example await readPdf({ fileName: 'Avalon.pdf', bytes }) // { type: 'pdf', title: 'Avalon', … }
 */
export async function readPdf({ fileName, bytes }) {
  const pageSizes = readPageSizes(await loadPdfDocument(bytes));
  if (pageSizes.length === 0) throw new ImportError('damaged', 'PDF has no pages');
  return {
    type: 'pdf',
    title: getTitleFromFileName(fileName),
    composer: '',
    key: null,
    pageCount: pageSizes.length,
    pageSizes,
  };
}
