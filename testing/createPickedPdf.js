import { PDFDocument } from '@cantoo/pdf-lib';

import { createPickedFile } from './createMemoryFiles';

/** Returns a PDF of blank pages. Equal page counts give equal bytes. */
export async function createBlankPdfBytes(pageCount) {
  const pdfDocument = await PDFDocument.create({ updateMetadata: false });
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) pdfDocument.addPage([595, 842]);
  return pdfDocument.save();
}

/** Returns `createBlankPdfBytes(pageCount)` as a picked file. */
export async function createPickedPdf(name, pageCount) {
  return createPickedFile(name, await createBlankPdfBytes(pageCount));
}
