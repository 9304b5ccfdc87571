import { PDFDocument, PDFHexString, PDFName } from '@cantoo/pdf-lib';

import { PAGE_WIDTH } from '../../constants/pageColors';
import { mergeShapes } from '../glyphs/mergeShapes';
import { formatNumbers } from './convertSvgPath';
import { createCanvas } from './createCanvas';
import { createPageEmbedder } from './createPageEmbedder';
import { createTextPainter } from './createTextPainter';
import { listSheetParts } from './listSheetParts';
import { getPaperHeight, PAPER_SIZES } from './paperSizes';

// Generated and cropped pages fill their width, and printers cannot reach the edge of the paper.
const PRINT_MARGIN = 36;
const TEXT_DESCENT = 0.3;
const NO_HEADER = { height: 0, shapes: [] };

function isTextOutside({ type, y, size }, box) {
  return type === 'text' && (y + size * TEXT_DESCENT < box.y || y - size > box.y + box.height);
}

// Clipped text would still be found by a search, once for each segment.
function removeTextOutside(shapes, box) {
  return shapes.filter((shape) => !isTextOutside(shape, box));
}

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
 * Every page has `paperSize`, a key of `PAPER_SIZES`, and its content is scaled to fit.
 *
 * @example const writer = await createPdfWriter({ title: 'Avalon', paperSize: 'a4', typesetter });
 * await writer.addShapePage({ height: 1414, shapes });
 * const bytes = await writer.save();
 */
export async function createPdfWriter({ title, paperSize, typesetter }) {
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

  /** Adds a page with content of `width` by `height` page units, centred at its top. */
  async function addPage({ width, height, isLandscape = false }, drawContent) {
    const paper = PAPER_SIZES[paperSize];
    const [paperWidth, paperHeight] = isLandscape
      ? [paper.height, paper.width]
      : [paper.width, paper.height];
    const scale = Math.min(paperWidth / width, paperHeight / height);
    const left = (paperWidth - width * scale) / 2;
    const canvas = createCanvas(pdfDocument.context);
    canvas.write(`${formatNumbers([scale, 0, 0, -scale, left, paperHeight])} cm`);
    await drawContent(canvas);
    canvas.saveToPage(pdfDocument.addPage([paperWidth, paperHeight]));
  }

  async function createShapeForm(page, sourceBox) {
    const canvas = createCanvas(pdfDocument.context);
    await drawShapes(canvas, removeTextOutside(page.shapes, sourceBox));
    return canvas.saveAsForm(page);
  }

  async function drawPart(canvas, { page, segments, shapes }, part, sourceForm) {
    const box = { y: part.top, height: part.bottom - part.top };
    canvas.write(`0 ${formatNumbers([box.y, PAGE_WIDTH, box.height])} re W n`);
    for (const { kind, top, scale, sourceBox } of segments) {
      if (kind !== 'source' || top < part.top || top >= part.bottom) continue;
      const form = sourceForm ?? (await createShapeForm(page, sourceBox));
      const offset = [-sourceBox.x * scale, top - sourceBox.y * scale];
      canvas.drawXObject(form, [scale, 0, 0, scale, ...offset], sourceBox);
    }
    await drawShapes(canvas, removeTextOutside(shapes, box));
  }

  return {
    getPageCount: () => pdfDocument.getPageCount(),
    createPageEmbedder: (sourceDocument) => createPageEmbedder(pdfDocument, sourceDocument),

    addShapePage: ({ height, shapes }) =>
      addPage({ width: PAGE_WIDTH, height }, (canvas) => drawShapes(canvas, shapes)),

    /**
     * Adds a result of `composePage` under `header`, which is `{ height, shapes }`, on as many sheets
     * as its insertions need. A page of a PDF needs the `sourceForm` that its page embedder returned.
     */
    async addComposedPage(composedPage, { sourceForm, header = NO_HEADER }) {
      const { page } = composedPage;
      const margin = page.kind === 'pdf' && !page.cropBox ? 0 : PRINT_MARGIN;
      const width = PAGE_WIDTH + 2 * margin;
      const reservedHeight = header.height + 2 * margin;
      const sheetHeight = (getPaperHeight(paperSize) * width) / PAGE_WIDTH;
      const parts = listSheetParts(composedPage, sheetHeight - reservedHeight);
      const partHeight = Math.max(...parts.map(({ top, bottom }) => bottom - top));
      const isLandscape = header.height + composedPage.height < PAGE_WIDTH;

      for (const part of parts) {
        const sheetHeader = part === parts[0] ? header : NO_HEADER;
        await addPage(
          { width, height: reservedHeight + partHeight, isLandscape },
          async (canvas) => {
            canvas.write(`1 0 0 1 ${formatNumbers([margin, margin])} cm`);
            await drawShapes(canvas, sheetHeader.shapes);
            canvas.write(`1 0 0 1 0 ${formatNumbers([sheetHeader.height - part.top])} cm`);
            await drawPart(canvas, composedPage, part, sourceForm);
          },
        );
      }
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
