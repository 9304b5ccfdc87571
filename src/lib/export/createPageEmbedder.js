import {
  concatTransformationMatrix,
  drawObject,
  PDFArray,
  PDFDict,
  PDFName,
  PDFObjectCopier,
  PDFStream,
  popGraphicsState,
  pushGraphicsState,
} from '@cantoo/pdf-lib';

import { PAGE_WIDTH } from '../../constants/pageColors';
import { ImportError } from '../import/ImportError';
import { isolatePage } from '../pdf/extractPdfPages';
import { getVisibleBox } from '../pdf/getVisibleBox';

// The annotation flags Hidden and NoView.
const HIDDEN_FLAGS = 2 | 32;
const IDENTITY_MATRIX = [1, 0, 0, 1, 0, 0];

/** Returns the matrix from unrotated PDF coordinates to page units, with y downwards. */
function getPageMatrix({ left, bottom, width, height, rotationDegrees }) {
  const right = left + width;
  const top = bottom + height;
  const matrices = {
    0: [1, 0, 0, -1, -left, top],
    90: [0, 1, 1, 0, -bottom, -left],
    180: [-1, 0, 0, 1, right, -bottom],
    270: [0, -1, -1, 0, top, right],
  };
  const scale = PAGE_WIDTH / (rotationDegrees % 180 === 0 ? width : height);
  return (matrices[rotationDegrees] ?? matrices[0]).map((value) => value * scale);
}

function readNumbers(dictionary, key) {
  const array = dictionary.lookup(PDFName.of(key));
  if (!(array instanceof PDFArray)) return null;
  return array.asArray().map((_, index) => array.lookup(index).asNumber());
}

function getBounds([left, bottom, right, top], [a, b, c, d, e, f] = IDENTITY_MATRIX) {
  const corners = [left, right].flatMap((x) => [bottom, top].map((y) => ({ x, y })));
  const xs = corners.map(({ x, y }) => a * x + c * y + e);
  const ys = corners.map(({ x, y }) => b * x + d * y + f);
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

function findAppearance(annotation) {
  if (annotation.lookup(PDFName.of('F'))?.asNumber() & HIDDEN_FLAGS) return null;
  const normal = annotation.lookupMaybe(PDFName.of('AP'), PDFDict)?.lookup(PDFName.of('N'));
  const appearance =
    normal instanceof PDFDict ? normal.lookup(annotation.lookup(PDFName.of('AS'))) : normal;
  return appearance instanceof PDFStream ? appearance : null;
}

/** Draws the file's own annotations, such as another app's ink, into the content of `page`. */
function flattenAnnotations(page) {
  const { context } = page.node;
  for (const reference of page.node.Annots().asArray()) {
    const annotation = context.lookup(reference);
    const appearance = findAppearance(annotation);
    const rectangle = readNumbers(annotation, 'Rect');
    const boundingBox = appearance && readNumbers(appearance.dict, 'BBox');
    if (!rectangle || !boundingBox) continue;

    const source = getBounds(boundingBox, readNumbers(appearance.dict, 'Matrix') ?? undefined);
    if (source.width === 0 || source.height === 0) continue;
    const target = getBounds(rectangle);
    const [scaleX, scaleY] = [target.width / source.width, target.height / source.height];
    const offset = [target.x - source.x * scaleX, target.y - source.y * scaleY];
    appearance.dict.set(PDFName.of('Subtype'), PDFName.of('Form'));
    page.pushOperators(
      pushGraphicsState(),
      concatTransformationMatrix(scaleX, 0, 0, scaleY, ...offset),
      drawObject(page.node.newXObject('Annotation', context.register(appearance))),
      popGraphicsState(),
    );
  }
}

/**
 * Returns `embedPage(filePageIndex)`, to be called once for each page. It resolves to the reference
 * of a form XObject in `pdfDocument` that shows the page as a viewer does, in page units. Nothing
 * of the other pages is copied. It modifies `sourceDocument`, and rejects with an
 * `ImportError` when the page cannot be read.
 *
 * @example await createPageEmbedder(pdfDocument, fakeBook)(40)
 */
export function createPageEmbedder(pdfDocument, sourceDocument) {
  // One copier for all the pages copies their shared fonts once.
  const copier = PDFObjectCopier.for(sourceDocument.context, pdfDocument.context);

  async function copyPage(filePageIndex) {
    const page = sourceDocument.getPage(filePageIndex);
    isolatePage(page);
    flattenAnnotations(page);
    // pdf-lib refuses to embed a blank page that has no content stream.
    page.pushOperators();

    const visibleBox = getVisibleBox(page);
    const { left, bottom, width, height } = visibleBox;
    const edges = { left, bottom, right: left + width, top: bottom + height };
    const form = await sourceDocument.embedPage(page, edges, getPageMatrix(visibleBox));
    await form.embed();
    return copier.copy(form.ref);
  }

  return (filePageIndex) =>
    copyPage(filePageIndex).catch((cause) => {
      const message = `filePageIndex ${filePageIndex} failed to embed: ${cause.message}`;
      throw new ImportError('damaged', message, { cause });
    });
}
