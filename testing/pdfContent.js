import { arrayAsString, decodePDFRawStream, PDFDocument, PDFRawStream } from '@cantoo/pdf-lib';

/** Resolves to a PDF's pdf-lib document, and to all of its decoded streams as one `content` string. */
export async function readPdfContent(bytes) {
  const pdfDocument = await PDFDocument.load(bytes, { updateMetadata: false });
  const content = pdfDocument.context
    .enumerateIndirectObjects()
    .filter(([, object]) => object instanceof PDFRawStream)
    .map(([, stream]) => arrayAsString(decodePDFRawStream(stream).decode()))
    .join('\n');
  return { pdfDocument, content };
}
