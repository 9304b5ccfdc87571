// Writes the glyph tables in src/lib/glyphs/ from the bundled fonts: node scripts/extractGlyphs.js
// Pages are laid out from these tables, so a page is the same on every device and in a PDF.
const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const opentype = require('opentype.js');

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const UNITS_PER_EM = 1000;

const FONT_PATHS = {
  music: '@vexflow-fonts/bravura/bravura.otf',
  chord: '@expo-google-fonts/barlow-condensed/600SemiBold/BarlowCondensed_600SemiBold.ttf',
  regular: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  bold: '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
  italic: '@expo-google-fonts/inter/400Regular_Italic/Inter_400Regular_Italic.ttf',
  mono: '@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf',
};

// Inclusive code point ranges, named as in SMuFL.
const MUSIC_RANGES = {
  staffBrackets: [0xe000, 0xe004],
  repeats: [0xe040, 0xe048],
  trebleClefs: [0xe050, 0xe054],
  otherClefs: [0xe05c, 0xe06e],
  clefChanges: [0xe07a, 0xe07e],
  timeSignatures: [0xe080, 0xe08e],
  noteheads: [0xe0a0, 0xe0c7],
  diamondNoteheads: [0xe0d7, 0xe0de],
  noteheadParentheses: [0xe0f5, 0xe0f6],
  slashNoteheads: [0xe100, 0xe104],
  individualNotes: [0xe1d2, 0xe1e7],
  tremolos: [0xe220, 0xe222],
  flags: [0xe240, 0xe24f],
  accidentals: [0xe260, 0xe26d],
  quarterToneAccidentals: [0xe280, 0xe283],
  articulations: [0xe4a0, 0xe4b3],
  holdsAndPauses: [0xe4c0, 0xe4d1],
  rests: [0xe4e0, 0xe4f1],
  barRepeats: [0xe500, 0xe502],
  octaves: [0xe510, 0xe51d],
  dynamics: [0xe520, 0xe53d],
  ornaments: [0xe560, 0xe56f],
  stringTechniques: [0xe610, 0xe614],
  pluckedTechniques: [0xe630, 0xe633],
  pedalDown: [0xe650, 0xe650],
  pedalUp: [0xe655, 0xe655],
  chordSymbols: [0xe870, 0xe87c],
  tuplets: [0xe880, 0xe88a],
  arpeggios: [0xeaa4, 0xeaae],
  metronomeMarks: [0xeca0, 0xecb7],
  chordAccidentals: [0xed60, 0xed64],
};
const CHORD_RANGES = { ascii: [0x20, 0x7e] };
const TEXT_RANGES = {
  latin: [0x20, 0x17f],
  greekAndCyrillic: [0x384, 0x45f],
  punctuation: [0x2010, 0x2026],
};

function loadFont(fontName) {
  const fontPath = path.join(PROJECT_DIRECTORY, 'node_modules', FONT_PATHS[fontName]);
  return opentype.parse(new Uint8Array(readFileSync(fontPath)).buffer);
}

function listCharacters([firstCodePoint, lastCodePoint]) {
  return Array.from({ length: lastCodePoint - firstCodePoint + 1 }, (_, index) =>
    String.fromCodePoint(firstCodePoint + index),
  );
}

function scaleToEm(font, fontUnits) {
  return Math.round((fontUnits * UNITS_PER_EM) / font.unitsPerEm);
}

/** Returns the outline as absolute SVG path data with the y axis pointing down. */
function formatOutline(glyph) {
  return glyph
    .getPath(0, 0, UNITS_PER_EM)
    .commands.map(({ type, x1, y1, x2, y2, x, y }) => {
      const coordinates = [x1, y1, x2, y2, x, y].filter((value) => value !== undefined);
      return type + coordinates.map(Math.round).join(' ');
    })
    .filter((command, index, commands) => !isZeroLengthLine(command, commands[index - 1]))
    .join('');
}

function isZeroLengthLine(command, previousCommand) {
  const getEndPoint = (text) => text.slice(1).split(' ').slice(-2).join(' ');
  return command[0] === 'L' && getEndPoint(command) === getEndPoint(previousCommand);
}

function extractGlyphs(fontName, ranges) {
  const font = loadFont(fontName);
  const characters = Object.values(ranges).flatMap(listCharacters);
  return Object.fromEntries(
    characters
      .filter((character) => font.charToGlyphIndex(character) > 0)
      .map((character) => {
        const glyph = font.charToGlyph(character);
        const { x1, x2, y1, y2 } = glyph.getBoundingBox();
        const metrics = [glyph.advanceWidth, x1, x2, y1, y2].map((value) => scaleToEm(font, value));
        return [character, [...metrics, formatOutline(glyph)]];
      }),
  );
}

function extractAdvances(fontName) {
  const font = loadFont(fontName);
  return Object.values(TEXT_RANGES).map((range) => ({
    firstCodePoint: range[0],
    advances: listCharacters(range).map((character) =>
      scaleToEm(font, font.charToGlyph(character).advanceWidth),
    ),
  }));
}

function writeTable(name, table) {
  const tablePath = path.join(PROJECT_DIRECTORY, 'src', 'lib', 'glyphs', `${name}.generated.json`);
  writeFileSync(tablePath, `${JSON.stringify(table)}\n`);
}

writeTable('glyphs', {
  music: extractGlyphs('music', MUSIC_RANGES),
  chord: extractGlyphs('chord', CHORD_RANGES),
});
writeTable(
  'advances',
  Object.fromEntries(
    ['regular', 'bold', 'italic', 'chord', 'mono'].map((name) => [name, extractAdvances(name)]),
  ),
);
