import { drawObject, PDFDocument, PDFName } from '@cantoo/pdf-lib';

import { extractPdfPages } from '../extractPdfPages';

const FIRST_PAGE = { firstPageIndex: 0, pageCount: 1 };

/** Returns a book whose pages share one dictionary of scans, each of which names its page. */
async function createScannedBook(editBook = () => {}) {
  const book = await PDFDocument.create();
  const { context } = book;
  const scans = context.obj({});
  for (const name of ['ScanA', 'ScanB']) {
    scans.set(PDFName.of(name), context.register(context.stream(`% content of ${name}`)));
    const page = book.addPage();
    page.pushOperators(drawObject(name));
    page.node.Resources().set(PDFName.of('XObject'), scans);
  }
  editBook(book);
  return PDFDocument.load(await book.save());
}

async function extractText(book) {
  return Buffer.from(await extractPdfPages(book, FIRST_PAGE)).toString('latin1');
}

test('keeps the scan of the extracted page', async () => {
  expect(await extractText(await createScannedBook())).toContain('content of ScanA');
});

test('leaves out the scans of other pages', async () => {
  expect(await extractText(await createScannedBook())).not.toContain('content of ScanB');
});

test('leaves out a page that a link points to', async () => {
  const book = await createScannedBook((pdfDocument) => {
    const [firstPage, secondPage] = pdfDocument.getPages();
    const link = pdfDocument.context.obj({ Subtype: 'Link', Dest: [secondPage.ref, 'Fit'] });
    firstPage.node.addAnnot(pdfDocument.context.register(link));
  });
  expect(await extractText(book)).not.toContain('content of ScanB');
});

test('gives the same bytes for the same pages', async () => {
  const book = await createScannedBook();
  expect(await extractText(book)).toBe(await extractText(book));
});
