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
  barlinesAndRepeats: [0xe030, 0xe04d],
  clefs: [0xe050, 0xe07f],
  timeSignatures: [0xe080, 0xe095],
  noteheads: [0xe0a0, 0xe0ff],
  slashNoteheads: [0xe100, 0xe10a],
  individualNotes: [0xe1d0, 0xe1e7],
  tremolos: [0xe220, 0xe225],
  flags: [0xe240, 0xe24f],
  accidentals: [0xe260, 0xe285],
  turkishAccidentals: [0xe440, 0xe447],
  persianAccidentals: [0xe460, 0xe461],
  articulationsAndPauses: [0xe4a0, 0xe4d5],
  rests: [0xe4e0, 0xe4f5],
  barRepeats: [0xe500, 0xe504],
  octaves: [0xe510, 0xe51d],
  dynamics: [0xe520, 0xe53f],
  ornaments: [0xe560, 0xe56f],
  tremblement: [0xe5bd, 0xe5bd],
  brassMute: [0xe5e5, 0xe5e5],
  stringTechniques: [0xe610, 0xe614],
  thumbPosition: [0xe624, 0xe624],
  pluckedTechniques: [0xe630, 0xe633],
  pedalDown: [0xe650, 0xe650],
  pedalUp: [0xe655, 0xe655],
  tuplets: [0xe880, 0xe88a],
  wiggles: [0xeaa4, 0xeab2],
  eyeglasses: [0xec62, 0xec62],
  metronomeMarks: [0xeca0, 0xecb7],
  chordAccidentals: [0xed60, 0xed66],
};
const CHORD_RANGES = { ascii: [0x20, 0x7e], slashedO: [0xf8, 0xf8], increment: [0x2206, 0x2206] };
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
