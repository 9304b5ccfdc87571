// Writes assets/fonts/accidentals.generated.otf: node scripts/createAccidentalFont.js
// The text fonts lack ♭ and ♯, and the systems' fallbacks are small and thin. This font maps those
// two code points to Bravura's chord-symbol accidentals. Bravura's licence requires another name.
const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const opentype = require('opentype.js');

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const SOURCE_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/@vexflow-fonts/bravura/bravura.otf');
const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'assets/fonts/accidentals.generated.otf');

// In font units.
const UNITS_PER_EM = 1000;
const GLYPH_SIZE = 1060;
const LEFT_BEARING = 50;
const RIGHT_BEARING = 30;

const ACCIDENTALS = [
  { name: 'flat', character: '♭', sourceCharacter: '\uED60' },
  { name: 'sharp', character: '♯', sourceCharacter: '\uED62' },
];

const sourceFont = opentype.parse(new Uint8Array(readFileSync(SOURCE_PATH)).buffer);

function createGlyph({ name, character, sourceCharacter }) {
  const scale = GLYPH_SIZE / sourceFont.unitsPerEm;
  // A negative `yScale` keeps the y axis pointing up, as a font stores it.
  const outline = sourceFont
    .charToGlyph(sourceCharacter)
    .getPath(LEFT_BEARING, 0, GLYPH_SIZE, { xScale: scale, yScale: -scale });
  return new opentype.Glyph({
    name,
    unicode: character.codePointAt(0),
    advanceWidth: Math.round(outline.getBoundingBox().x2) + RIGHT_BEARING,
    path: outline,
  });
}

const font = new opentype.Font({
  familyName: 'Gigstave Accidentals',
  styleName: 'Regular',
  copyright: sourceFont.getEnglishName('copyright'),
  license: 'SIL Open Font License, Version 1.1',
  unitsPerEm: UNITS_PER_EM,
  // The ratio is Inter's, so an accidental does not move the baseline of its line.
  ascender: 969,
  descender: -241,
  glyphs: [
    new opentype.Glyph({ name: '.notdef', advanceWidth: 0, path: new opentype.Path() }),
    ...ACCIDENTALS.map(createGlyph),
  ],
});

writeFileSync(OUTPUT_PATH, new Uint8Array(font.toArrayBuffer()));
