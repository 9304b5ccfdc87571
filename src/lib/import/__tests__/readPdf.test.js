import { degrees, PDFDocument } from '@cantoo/pdf-lib';

import { readPdf } from '../readPdf';

async function createPdfBytes(editDocument = () => {}) {
  const pdfDocument = await PDFDocument.create();
  editDocument(pdfDocument.addPage([600, 800]), pdfDocument);
  return pdfDocument.save({ useObjectStreams: false });
}

async function readPages(editDocument) {
  return (await readPdf({ fileName: 'a.pdf', bytes: await createPdfBytes(editDocument) }))
    .pageSizes;
}

test('swaps the sides of a page with a negative quarter rotation', async () => {
  expect(await readPages((page) => page.setRotation(degrees(-90)))).toEqual([
    { width: 800, height: 600 },
  ]);
});

test('measures the part of the CropBox that lies inside the MediaBox', async () => {
  expect(await readPages((page) => page.setCropBox(100, 100, 900, 300))).toEqual([
    { width: 500, height: 300 },
  ]);
});

test('opens a PDF that has only an owner password', async () => {
  const encrypt = (_, pdfDocument) => pdfDocument.encrypt({ ownerPassword: 'owner' });
  expect(await readPages(encrypt)).toHaveLength(1);
});

test('says that a PDF needs a password', async () => {
  const encrypt = (_, pdfDocument) => pdfDocument.encrypt({ userPassword: 'user' });
  await expect(readPages(encrypt)).rejects.toMatchObject({ code: 'passwordLocked' });
});

test('refuses a truncated PDF', async () => {
  const bytes = (await createPdfBytes()).slice(0, -20);
  await expect(readPdf({ fileName: 'a.pdf', bytes })).rejects.toMatchObject({ code: 'damaged' });
});

test('refuses a PDF with megabytes of garbage between its objects', async () => {
  const bytes = new Uint8Array(Buffer.from(`%PDF-1.4\n${'garbage '.repeat(200_000)}\n%%EOF`));
  await expect(readPdf({ fileName: 'a.pdf', bytes })).rejects.toThrow('outside any object');
});

test('finds the end of a stream whose length is wrong', async () => {
  const bytes = await createPdfBytes((page) => page.drawText('Avalon'));
  const text = Buffer.from(bytes)
    .toString('latin1')
    .replace(/\/Length \d+/, '/Length 1');
  const draft = await readPdf({
    fileName: 'a.pdf',
    bytes: new Uint8Array(Buffer.from(text, 'latin1')),
  });
  expect(draft.pageCount).toBe(1);
});
