import { MAX_PDF_BYTES, MAX_TEXT_BYTES } from '../../../constants/limits';
import { detectFileKind } from '../detectFileKind';

function detectHead(head, { fileName = 'file', byteCount = 1000 } = {}) {
  return detectFileKind({ fileName, headBytes: Buffer.from(head, 'latin1'), byteCount });
}

const ZIP_HEADER = `PK\x03\x04${'\0'.repeat(26)}`;

test.each([
  ['pdf', '%PDF-1.7'],
  ['pdf', '\r\n\r\n%PDF-1.4'],
  ['image', '\xFF\xD8\xFF\xE0'],
  ['image', '\x89PNG\r\n'],
  ['image', '\0\0\0\x18ftypheic'],
  ['audio', '\0\0\0\x18ftypM4A '],
  ['audio', 'ID3\x03'],
  ['audio', '\xFF\xFB\x90'],
  ['audio', 'RIFF\0\0\0\0WAVE'],
  ['midi', 'MThd\0\0\0\x06'],
  ['midi', 'RIFF\0\0\0\0RMID'],
  ['archive', `${ZIP_HEADER}gigpack.json`],
  ['archive', `${ZIP_HEADER}gigpack.json{}${ZIP_HEADER}a.pdf%PDF-1.7`],
  ['zip', `${ZIP_HEADER}META-INF/container.xml`],
  ['musicXml', '<?xml version="1.0"?><score-partwise>'],
  ['musicXml', `\xFF\xFE${[...'<score-timewise>'].join('\0')}`],
  ['setlist', '\x1F\x8B\x08'],
  ['setlist', '\xEF\xBB\xBF<?xml version="1.0"?><forScore>'],
  ['setlist', '{ "format": "setlist" }'],
  ['setlist', '{ "note": "see irealb://x" }'],
  ['ireal', '<html><a href="irealb://x">'],
  ['html', '<!-- saved page --><!DOCTYPE html>'],
  ['text', '{title: Avalon}'],
  ['text', '[Verse 1]'],
  ['text', '\xFF\xFE\x1A\x04\x03\x04'],
])('recognises %s from %j', (expected, head) => {
  expect(detectHead(head)).toBe(expected);
});

test('ignores a misleading extension', () => {
  expect(detectHead('%PDF-1.7', { fileName: 'Avalon.mp3' })).toBe('pdf');
});

test.each([
  ['an empty file', ''],
  ['a file of zero bytes', '\0\0\0\0'],
  ['an unknown binary format', '\x7FELF\x02\x01'],
  ['rich text', '{\\rtf1\\ansi'],
])('refuses %s', (_, head) => {
  expect(() => detectHead(head)).toThrow(expect.objectContaining({ code: 'damaged' }));
});

test.each([
  ['%PDF-1.7', MAX_PDF_BYTES],
  ['| C | G |', MAX_TEXT_BYTES],
])('refuses %j above its own size limit', (head, maxBytes) => {
  expect(() => detectHead(head, { byteCount: maxBytes + 1 })).toThrow(
    expect.objectContaining({ code: 'tooLarge', maxBytes }),
  );
});
