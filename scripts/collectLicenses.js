// Writes the licences that Settings shows: the fonts', and those of the app's dependencies.
const { readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { dependencies } = require('../package.json');
const { PROJECT_DIRECTORY } = require('./runExpo');

const FONT_LICENSE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets', 'licenses');
const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'assets', 'licenses.generated.json');

// Licence files are wrapped for a terminal, and a phone wraps them again.
function readUnwrappedText(filePath) {
  const paragraphs = readFileSync(filePath, 'utf8')
    .trim()
    .split(/\r?\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ')).join('\n\n');
}

function readFontLicense(fileName) {
  const text = readUnwrappedText(path.join(FONT_LICENSE_DIRECTORY, fileName));
  return { name: path.basename(fileName, '.txt'), license: 'OFL-1.1', text };
}

function readPackageLicense(name) {
  const directory = path.join(PROJECT_DIRECTORY, 'node_modules', name);
  const { license } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  const fileName = readdirSync(directory).find((entry) => /^licen[cs]e/i.test(entry));
  const text = fileName
    ? readUnwrappedText(path.join(directory, fileName))
    : `Used under the ${license} licence.`;
  return { name, license, text };
}

const licenses = [
  ...readdirSync(FONT_LICENSE_DIRECTORY).map(readFontLicense),
  ...Object.keys(dependencies)
    .filter((name) => !name.startsWith('@expo-google-fonts/'))
    .map(readPackageLicense),
];
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, null, 1)}\n`);
