import { Asset } from 'expo-asset';
import { memo, useEffect, useRef } from 'react';

import { convertToGreyImage, isUniformImage } from '../../src/lib/viewer/greyImage';
import { files } from './files';

const MAX_DOCUMENT_COUNT = 8;
const CANVAS_STYLE = { width: '100%', height: '100%', backgroundColor: 'white' };

// The decoders of scanned pages.
const WASM_ASSETS = {
  'jbig2.wasm': require('pdfjs-dist/wasm/jbig2.wasm'),
  'openjpeg.wasm': require('pdfjs-dist/wasm/openjpeg.wasm'),
};

class BundledDataFactory {
  async fetch({ filename }) {
    if (!WASM_ASSETS[filename]) throw new Error(`filename ${filename} is not bundled`);
    const response = await fetch(Asset.fromModule(WASM_ASSETS[filename]).uri);
    return new Uint8Array(await response.arrayBuffer());
  }
}

const documentsByPath = new Map();

async function loadDocument(relativePath) {
  // Importing the worker module makes pdf.js run it on this thread.
  const [{ getDocument, VerbosityLevel }] = await Promise.all([
    import('pdfjs-dist/legacy/build/pdf.mjs'),
    import('pdfjs-dist/legacy/build/pdf.worker.mjs'),
  ]);
  const reader = await files.openReader(relativePath);
  return getDocument({
    data: await reader.read(0, reader.byteCount),
    BinaryDataFactory: BundledDataFactory,
    verbosity: VerbosityLevel.ERRORS,
  }).promise;
}

function getCachedDocument(relativePath) {
  if (!documentsByPath.has(relativePath)) {
    if (documentsByPath.size >= MAX_DOCUMENT_COUNT) documentsByPath.clear();
    documentsByPath.set(relativePath, loadDocument(relativePath));
  }
  return documentsByPath.get(relativePath);
}

async function drawPage(canvas, { relativePath, filePageIndex }) {
  const pixelWidth = canvas.clientWidth * window.devicePixelRatio;
  const pdfPage = await (await getCachedDocument(relativePath)).getPage(filePageIndex + 1);
  const scale = pixelWidth / pdfPage.getViewport({ scale: 1 }).width;
  const viewport = pdfPage.getViewport({ scale });
  canvas.width = Math.max(1, Math.round(viewport.width));
  canvas.height = Math.max(1, Math.round(viewport.height));
  await pdfPage.render({ canvas, viewport }).promise;
}

function CanvasPageView({ page, onLoad, onError }) {
  const canvasRef = useRef(null);

  useEffect(() => {
    drawPage(canvasRef.current, page).then(onLoad, onError);
  }, [page, onLoad, onError]);

  return <canvas ref={canvasRef} data-file-page-index={page.filePageIndex} style={CANVAS_STYLE} />;
}

async function capturePixels(view, { width, height }) {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(view.querySelector('canvas'), 0, 0, width, height);
  const image = convertToGreyImage(context.getImageData(0, 0, width, height).data, width, height);
  return isUniformImage(image) ? null : image;
}

/** pdf.js stands in for the native PDF view. Like that view, it ignores new props. */
export const pdf = {
  PageView: memo(CanvasPageView, () => true),
  capturePixels,
  mustSettleBeforeUnmount: false,
};
