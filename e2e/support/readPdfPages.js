/** Reads a PDF, given as `{ buffer }`, with pdf.js. Resolves to `{ text, imageCount }` of each page. */
export async function readPdfPages({ buffer }) {
  const { getDocument, OPS, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const options = { data: new Uint8Array(buffer), verbosity: VerbosityLevel.ERRORS };
  const pdfDocument = await getDocument(options).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdfDocument.numPages; pageNumber += 1) {
    const pdfPage = await pdfDocument.getPage(pageNumber);
    const { items } = await pdfPage.getTextContent();
    const { fnArray } = await pdfPage.getOperatorList();
    pages.push({
      text: items
        .map(({ str }) => str)
        .join(' ')
        .replace(/\s+/g, ' ')
        .trim(),
      imageCount: fnArray.filter((operator) => operator === OPS.paintImageXObject).length,
    });
  }
  await pdfDocument.destroy();
  return pages;
}
