import { PDFHexString } from '@cantoo/pdf-lib';

import { getGlyph } from '../glyphs/getGlyph';
import { mergeShapes } from '../glyphs/mergeShapes';
import { sumValues } from '../numbers';
import { formatNumbers } from './convertSvgPath';
import { formatColor, PRINT_COLORS } from './createCanvas';
import { loadFontkit } from './loadFontkit';

// About 300 dots an inch on paper.
const PIXELS_PER_UNIT = 2.5;
const ALIGN_FRACTIONS = { left: 0, center: 0.5, right: 1 };
const RENDERING_MODES = { fill: 0, invisible: 3 };

// The screen draws no ligatures, and the layouts measure without kerning.
const FONT_FEATURES = { calt: false, clig: false, kern: false, liga: false };

// The text fonts have no accidentals, so these SMuFL glyphs stand in. Sizes are in em of the text.
const ACCIDENTALS = {
  '♭': { character: '\uE260', rise: 0.2 },
  '♮': { character: '\uE261', rise: 0.38 },
  '♯': { character: '\uE262', rise: 0.38 },
};
const ACCIDENTAL_PATTERN = /([♭♮♯])/;
const ACCIDENTAL_SCALE = 1.3;
const ACCIDENTAL_BEARING = 0.05;

// pdf-lib applies no glyph positioning, which a combining mark needs.
const COMBINING_MARK_PATTERN = /[\u0300-\u036F\u0483-\u0489\u20D0-\u20FF]/;

function memoizeByArguments(compute) {
  const resultsByKey = new Map();
  return (...parameters) => {
    const key = JSON.stringify(parameters);
    if (!resultsByKey.has(key)) resultsByKey.set(key, compute(...parameters));
    return resultsByKey.get(key);
  };
}

function writeText(canvas, { pdfFont, text, size, x, y, renderingMode }) {
  canvas.write(
    `BT ${canvas.addResource('Font', pdfFont.ref)} ${formatNumbers([size])} Tf`,
    `${renderingMode} Tr ${formatNumbers([1, 0, 0, -1, x, y])} Tm`,
    `${pdfFont.encodeText(text)} Tj ET`,
  );
}

/** Makes text that is drawn without a font searchable, through one invisible character. */
function writeActualText(canvas, { pdfFont, text, size, x, y, width }) {
  const stretchPercent = (100 * width) / pdfFont.widthOfTextAtSize('x', size);
  canvas.write(`/Span <</ActualText ${PDFHexString.fromText(text)}>> BDC`);
  canvas.write(`q ${formatNumbers([stretchPercent])} Tz`);
  writeText(canvas, { pdfFont, text: 'x', size, x, y, renderingMode: RENDERING_MODES.invisible });
  canvas.write('Q EMC');
}

function createFontRun(text, { pdfFont, size, color }) {
  return {
    width: pdfFont.widthOfTextAtSize(text, size),
    draw(canvas, x, y) {
      canvas.write(`${formatColor(color)} rg`);
      writeText(canvas, { pdfFont, text, size, x, y, renderingMode: RENDERING_MODES.fill });
    },
  };
}

function createAccidentalRun(text, { pdfFont, size, color }) {
  const { character, rise } = ACCIDENTALS[text];
  const glyph = { type: 'glyph', font: 'music', character, size: size * ACCIDENTAL_SCALE, color };
  const width = getGlyph('music', character).advance * glyph.size + 2 * ACCIDENTAL_BEARING * size;
  return {
    width,
    draw(canvas, x, y) {
      const shape = { ...glyph, x: x + ACCIDENTAL_BEARING * size, y: y - rise * size };
      mergeShapes([shape]).paths.forEach(canvas.drawPath);
      writeActualText(canvas, { pdfFont, text, size, x, y, width });
    },
  };
}

function createImageRun(text, { pdfFont, size }, { image, baselineFraction }) {
  const width = image.width / PIXELS_PER_UNIT;
  const height = image.height / PIXELS_PER_UNIT;
  return {
    width,
    draw(canvas, x, y) {
      canvas.drawXObject(image.ref, [width, 0, 0, -height, x, y + height * (1 - baselineFraction)]);
      writeActualText(canvas, { pdfFont, text, size, x, y, width });
    },
  };
}

/**
 * Resolves to `drawText(canvas, textShape)`, an async function. Text that the bundled fonts cover
 * is written in them. Any other line is drawn by the system, which also shapes and orders it, and
 * is embedded as an image.
 *
 * `readFont(font)` resolves to the font file of a font role. `captureText({ text, font, color,
 * pixelSize })` resolves to `{ pngBase64, baselineFraction }`, with the baseline measured from the top.
 *
 * @example (await createTextPainter(pdfDocument, typesetter))(canvas, mergeShapes(shapes).texts[0])
 */
export async function createTextPainter(pdfDocument, { readFont, captureText }) {
  pdfDocument.registerFontkit(await loadFontkit());

  const loadFont = memoizeByArguments(async (font) => {
    const options = { subset: true, features: { ...FONT_FEATURES } };
    const pdfFont = await pdfDocument.embedFont(await readFont(font), options);
    return { pdfFont, codePoints: new Set(pdfFont.getCharacterSet()) };
  });

  const loadImage = memoizeByArguments(async (request) => {
    const { pngBase64, baselineFraction } = await captureText(request);
    const image = await pdfDocument.embedPng(pngBase64);
    // Embedding at once releases the decoded pixels.
    await image.embed();
    return { image, baselineFraction };
  });

  async function createRuns(text, { font, size, color }) {
    const { pdfFont, codePoints } = await loadFont(font);
    const style = { pdfFont, size, color };
    const isCovered = (character) =>
      character in ACCIDENTALS || codePoints.has(character.codePointAt(0));
    if ([...text].every(isCovered) && !COMBINING_MARK_PATTERN.test(text)) {
      return text
        .split(ACCIDENTAL_PATTERN)
        .filter(Boolean)
        .map((part) =>
          (ACCIDENTAL_PATTERN.test(part) ? createAccidentalRun : createFontRun)(part, style),
        );
    }
    const request = { text, font, color: PRINT_COLORS[color], pixelSize: size * PIXELS_PER_UNIT };
    return [createImageRun(text, style, await loadImage(request))];
  }

  return async function drawText(canvas, shape) {
    const text = shape.text.normalize('NFC').replace(/\s/g, ' ');
    if (!text.trim()) return;
    const runs = await createRuns(text, shape);
    const width = sumValues(runs, (run) => run.width);
    let x = shape.x - width * ALIGN_FRACTIONS[shape.align];
    for (const run of runs) {
      run.draw(canvas, x, shape.y);
      x += run.width;
    }
  };
}
