import { readFileSync } from 'node:fs';

import UPNG from '@cantoo/pdf-lib/upng';
import { useEffect } from 'react';

const FONT_PATH = require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');

async function readFont() {
  return new Uint8Array(readFileSync(FONT_PATH));
}

function createTextImage() {
  const pixels = new Uint8Array(20 * 10 * 4).fill(128);
  const pngBase64 = Buffer.from(UPNG.encode([pixels.buffer], 20, 10, 0)).toString('base64');
  return { pngBase64, baselineFraction: 0.8 };
}

function TextCapture({ onCapture }) {
  useEffect(() => onCapture(createTextImage()), [onCapture]);
  return null;
}

/** Returns the `typesetting` adapter. Every font is Inter, and every capture a grey rectangle. */
export function createFakeTypesetting() {
  return { readFont, TextCapture };
}

/** Returns the `typesetter` of the PDF services, with the same results as the adapter. */
export function createFakeTypesetter() {
  return { readFont, captureText: jest.fn(async () => createTextImage()) };
}
