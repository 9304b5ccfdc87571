import { PDFDocument, PDFHexString, PDFName } from '@cantoo/pdf-lib';

import { createFakeTypesetter } from '../../../../testing/fakeTypesetting';
import { insertAt, PDF_PAGE, PDF_SCORE } from '../../../../testing/markFixtures';
import { readPdfContent } from '../../../../testing/pdfContent';
import { EMPTY_MARKS } from '../../annotations/marks';
import { layoutChart } from '../../charts/layoutChart';
import { loadPdfDocument } from '../../import/readPdf';
import { composePage } from '../../pages/composePage';
import { createPdfWriter } from '../createPdfWriter';

function createWriter(typesetter = createFakeTypesetter()) {
  return createPdfWriter({ title: 'Test', paperSize: 'letter', typesetter });
}

async function writeTexts(...texts) {
  const typesetter = createFakeTypesetter();
  const writer = await createWriter(typesetter);
  const shapes = texts.map((text) => ({ type: 'text', text, x: 0, y: 50, size: 20, font: 'bold' }));
  await writer.addShapePage({ height: 1414, shapes });
  const capturedTexts = typesetter.captureText.mock.calls.map(([{ text }]) => text);
  return { capturedTexts, ...(await readPdfContent(await writer.save())) };
}

/** Resolves to the content of an export of the first page of the PDF that `fillDocument` builds. */
async function exportFirstPage(fillDocument) {
  const sourceDocument = await PDFDocument.create();
  fillDocument(sourceDocument);
  const writer = await createWriter();
  const embedPage = writer.createPageEmbedder(await loadPdfDocument(await sourceDocument.save()));
  const composedPage = await composePage(PDF_PAGE, { score: PDF_SCORE, marks: EMPTY_MARKS });
  await writer.addComposedPage(composedPage, { sourceForm: await embedPage(0) });
  return readPdfContent(await writer.save());
}

function createForm({ context }, content) {
  return context.register(context.stream(content, { Subtype: 'Form', BBox: [0, 0, 10, 10] }));
}

function addStampedPage(sourceDocument, flags) {
  const { context } = sourceDocument;
  const appearances = { N: createForm(sourceDocument, '% stamp') };
  const stamp = { Subtype: 'Stamp', Rect: [100, 200, 120, 220], F: flags, AP: appearances };
  sourceDocument.addPage().node.addAnnot(context.register(context.obj(stamp)));
}

test.each(['Inês', 'Калинка', 'Μισιρλού', 'Play in B♭'])(
  'writes %s without an image',
  async (text) => {
    expect((await writeTexts(text)).capturedTexts).toEqual([]);
  },
);

test.each(['さくら', 'Hava הבה', 'لما بدا', 'ลอยกระทง', 'Encore 🎉', 'q\u0303'])(
  'has the system draw the whole of %s',
  async (text) => {
    expect((await writeTexts(text)).capturedTexts).toEqual([text]);
  },
);

test('captures a repeated line once', async () => {
  expect((await writeTexts('さくら', 'さくら')).capturedTexts).toHaveLength(1);
});

test('keeps the characters of a captured line for search', async () => {
  expect((await writeTexts('さくら')).content).toContain(String(PDFHexString.fromText('さくら')));
});

test('shrinks a page that is taller than the paper, and centres it', async () => {
  const writer = await createWriter();
  await writer.addShapePage({ height: 1584, shapes: [] });
  expect((await readPdfContent(await writer.save())).content).toContain('0.5 0 0 -0.5 56 792 cm');
});

test('turns the paper for a page that is wider than it is tall', async () => {
  const writer = await createWriter();
  const page = { ...layoutChart({ source: '' }).pages[0], height: 700 };
  await writer.addComposedPage(await composePage(page, { marks: EMPTY_MARKS }), {});
  const { pdfDocument } = await readPdfContent(await writer.save());
  expect(pdfDocument.getPage(0).getSize()).toEqual({ width: 792, height: 612 });
});

describe('a page with an insertion', () => {
  const score = { id: 'chart', type: 'chart', title: 'Tune', source: '| C |\n| F |' };
  const [page] = layoutChart(score).pages;

  async function countSheets({ rowIndex, height }) {
    const marks = await insertAt(page.systemGaps[rowIndex], { height, page, score });
    const writer = await createWriter();
    await writer.addComposedPage(await composePage(page, { score, marks }), {});
    return writer.getPageCount();
  }

  test('shrinks to one sheet while the insertion is small', async () => {
    expect(await countSheets({ rowIndex: 0, height: 200 })).toBe(1);
  });

  test('continues on another sheet rather than shrink below 80%', async () => {
    expect(await countSheets({ rowIndex: 0, height: 800 })).toBe(2);
  });

  test('takes no sheet for the blank paper below the music', async () => {
    expect(await countSheets({ rowIndex: 1, height: 800 })).toBe(1);
  });
});

test('exports a blank page', async () => {
  const { pdfDocument } = await exportFirstPage((sourceDocument) => sourceDocument.addPage());
  expect(pdfDocument.getPageCount()).toBe(1);
});

test('leaves out the images of other pages that share its resources', async () => {
  const { content } = await exportFirstPage((book) => {
    const { context } = book;
    const xObjects = { Own: createForm(book, '% own'), Other: createForm(book, '% other') };
    const resources = context.register(context.obj({ XObject: xObjects }));
    for (const name of Object.keys(xObjects)) {
      const { node } = book.addPage();
      node.set(PDFName.of('Resources'), resources);
      node.set(PDFName.of('Contents'), context.register(context.stream(`/${name} Do`)));
    }
  });
  expect(content.match(/% (own|other)/g)).toEqual(['% own']);
});

test('draws an annotation of the source file in its rectangle', async () => {
  const { content } = await exportFirstPage((sourceDocument) => addStampedPage(sourceDocument, 4));
  expect(content).toMatch(/2 0 0 2 100 200 cm\s+\/Annotation\S* Do/);
});

test('leaves out a hidden annotation of the source file', async () => {
  const { content } = await exportFirstPage((sourceDocument) => addStampedPage(sourceDocument, 2));
  expect(content).not.toContain('% stamp');
});

test('reports a page whose content cannot be decoded as damaged', async () => {
  const result = exportFirstPage((sourceDocument) => {
    const { context } = sourceDocument;
    const contents = context.register(context.stream('0 0 m', { Filter: 'Unknown' }));
    sourceDocument.addPage().node.set(PDFName.of('Contents'), contents);
  });
  await expect(result).rejects.toMatchObject({ code: 'damaged' });
});
