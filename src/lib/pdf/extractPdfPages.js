import {
  arrayAsString,
  decodePDFRawStream,
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFName,
} from '@cantoo/pdf-lib';

const XOBJECT = PDFName.of('XObject');

function readPageContent({ node }) {
  const contents = node.Contents();
  const streams = contents instanceof PDFArray ? contents.asArray() : [contents].filter(Boolean);
  return streams
    .map((stream) => arrayAsString(decodePDFRawStream(node.context.lookup(stream)).decode()))
    .join('\n');
}

/** Removes from a page what refers to other pages, so that copying it brings none of them along. */
export function isolatePage(page) {
  const { node } = page;

  // Scanners often give every page one dictionary that lists the images of the whole book.
  const resources = node.Resources()?.clone();
  const xObjects = resources?.lookupMaybe(XOBJECT, PDFDict)?.clone();
  if (xObjects) {
    const content = readPageContent(page);
    for (const name of xObjects.keys()) {
      if (!content.includes(name.asString())) xObjects.delete(name);
    }
    resources.set(XOBJECT, xObjects);
    node.set(PDFName.of('Resources'), resources);
  }

  const markup = (node.Annots()?.asArray() ?? []).filter((reference) => {
    const annotation = node.context.lookup(reference);
    return (
      annotation instanceof PDFDict && annotation.get(PDFName.of('Subtype')) !== PDFName.of('Link')
    );
  });
  node.set(PDFName.of('Annots'), node.context.obj(markup));
  node.delete(PDFName.of('B'));
}

/**
 * Resolves to the bytes of a new PDF that holds only a page range of `sourceDocument`. The same
 * range always gives the same bytes.
 *
 * @example await extractPdfPages(fakeBook, { firstPageIndex: 40, pageCount: 2 })
 */
export async function extractPdfPages(sourceDocument, { firstPageIndex, pageCount }) {
  const pageIndexes = Array.from({ length: pageCount }, (_, index) => firstPageIndex + index);
  pageIndexes.forEach((pageIndex) => isolatePage(sourceDocument.getPage(pageIndex)));
  const extractedDocument = await PDFDocument.create({ updateMetadata: false });
  const pages = await extractedDocument.copyPages(sourceDocument, pageIndexes);
  pages.forEach((page) => extractedDocument.addPage(page));
  return extractedDocument.save();
}
