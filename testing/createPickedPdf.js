import { PDFDocument } from '@cantoo/pdf-lib';

import { createPickedFile } from './createMemoryFiles';

/** Returns a picked PDF of blank pages. Equal page counts give equal bytes. */
export async function createPickedPdf(name, pageCount) {
  const pdfDocument = await PDFDocument.create({ updateMetadata: false });
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) pdfDocument.addPage([595, 842]);
  return createPickedFile(name, await pdfDocument.save());
}
