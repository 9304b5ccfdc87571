import { PDFDocument, PDFHexString, PDFName } from '@cantoo/pdf-lib';

import { PAGE_WIDTH } from '../../constants/pageColors';
import { mergeShapes } from '../glyphs/mergeShapes';
import { formatNumbers } from './convertSvgPath';
import { createCanvas } from './createCanvas';
import { createPageEmbedder } from './createPageEmbedder';
import { createTextPainter } from './createTextPainter';

// The sides of A4.
const PORTRAIT_WIDTH_POINTS = 595.28;
const LANDSCAPE_WIDTH_POINTS = 841.89;

// A crop leaves no margin, and printers cannot reach the edge of the paper.
const CROP_MARGIN = 40;
const NO_HEADER = { height: 0, shapes: [] };

function addOutline({ context, catalog }, bookmarks) {
  const outlineReference = context.nextRef();
  const references = bookmarks.map(() => context.nextRef());
  bookmarks.forEach(({ title, pdfPage }, index) => {
    const item = {
      Title: PDFHexString.fromText(title),
      Parent: outlineReference,
      Prev: references[index - 1],
      Next: references[index + 1],
      Dest: [pdfPage.ref, 'Fit'],
    };
    context.assign(references[index], context.obj(item));
  });
  const outline = { First: references[0], Last: references.at(-1), Count: references.length };
  context.assign(outlineReference, context.obj({ Type: 'Outlines', ...outline }));
  catalog.set(PDFName.of('Outlines'), outlineReference);
}

/**
 * Resolves to a writer of one PDF. `typesetter` is the second argument of `createTextPainter`.
 * Every page is as wide as A4, and as tall as its content.
 *
 * @example const writer = await createPdfWriter('Avalon', typesetter);
 * await writer.addShapePage({ height: 1414, shapes });
 * const bytes = await writer.save();
 */
export async function createPdfWriter(title, typesetter) {
  const pdfDocument = await PDFDocument.create();
  pdfDocument.setTitle(title);
  pdfDocument.setCreator('Gigstave');
  const drawText = await createTextPainter(pdfDocument, typesetter);
  const bookmarks = [];

  async function drawShapes(canvas, shapes) {
    const { paths, texts } = mergeShapes(shapes);
    paths.forEach(canvas.drawPath);
    for (const text of texts) await drawText(canvas, text);
  }

  async function addPage({ width, height }, drawContent) {
    const scale = (width > height ? LANDSCAPE_WIDTH_POINTS : PORTRAIT_WIDTH_POINTS) / width;
    const canvas = createCanvas(pdfDocument.context);
    canvas.write(`${formatNumbers([scale, 0, 0, -scale, 0, height * scale])} cm`);
    await drawContent(canvas);
    canvas.saveToPage(pdfDocument.addPage([width * scale, height * scale]));
  }

  async function createShapeForm(page) {
    const canvas = createCanvas(pdfDocument.context);
    await drawShapes(canvas, page.shapes);
    return canvas.saveAsForm(page);
  }

  return {
    getPageCount: () => pdfDocument.getPageCount(),
    createPageEmbedder: (sourceDocument) => createPageEmbedder(pdfDocument, sourceDocument),

    addShapePage: ({ height, shapes }) =>
      addPage({ width: PAGE_WIDTH, height }, (canvas) => drawShapes(canvas, shapes)),

    /**
     * Adds a result of `composePage` under `header`, which is `{ height, shapes }`. A page of a
     * PDF needs the `sourceForm` that its page embedder returned.
     */
    async addComposedPage({ page, height, segments, shapes }, { sourceForm, header = NO_HEADER }) {
      const form = sourceForm ?? (await createShapeForm(page));
      const margin = page.cropBox ? CROP_MARGIN : 0;
      const size = { width: PAGE_WIDTH + 2 * margin, height: header.height + height + 2 * margin };
      await addPage(size, async (canvas) => {
        await drawShapes(canvas, header.shapes);
        canvas.write(`1 0 0 1 ${formatNumbers([margin, margin + header.height])} cm`);
        for (const { kind, top, scale, sourceBox } of segments) {
          if (kind !== 'source') continue;
          const offset = [-sourceBox.x * scale, top - sourceBox.y * scale];
          canvas.drawXObject(form, [scale, 0, 0, scale, ...offset], sourceBox);
        }
        await drawShapes(canvas, shapes);
      });
    },

    addBookmark(bookmarkTitle, pageIndex) {
      bookmarks.push({ title: bookmarkTitle, pdfPage: pdfDocument.getPage(pageIndex) });
    },

    save() {
      if (bookmarks.length > 0) addOutline(pdfDocument, bookmarks);
      return pdfDocument.save();
    },
  };
}
