import { Asset } from 'expo-asset';
import { useEffect } from 'react';

const ASCENT = 1.2;
const LINE_HEIGHT = 1.6;

async function readFont(fontAsset) {
  const response = await fetch(Asset.fromModule(fontAsset).uri);
  return new Uint8Array(await response.arrayBuffer());
}

function TextCapture({ text, fontFamily, color, pixelSize, onCapture }) {
  useEffect(() => {
    const canvas = document.createElement('canvas');
    const context = canvas.getContext('2d');
    const font = `${pixelSize}px ${fontFamily}`;
    context.font = font;
    canvas.width = Math.max(1, Math.ceil(context.measureText(text).width));
    canvas.height = Math.ceil(pixelSize * LINE_HEIGHT);
    // Resizing a canvas resets its state.
    context.font = font;
    context.fillStyle = color;
    context.fillText(text, 0, (canvas.height * ASCENT) / LINE_HEIGHT);
    const [, pngBase64] = canvas.toDataURL('image/png').split(',');
    onCapture({ pngBase64, baselineFraction: ASCENT / LINE_HEIGHT });
  }, [text, fontFamily, color, pixelSize, onCapture]);
  return null;
}

/** Reads fonts from the preview's server, and draws text on a canvas. */
export const typesetting = { readFont, TextCapture };
