import { PDFDocument } from '@cantoo/pdf-lib';

import { createTextFile } from './import';

/** Returns an iReal Pro playlist. A song is `[title, key, music]` in iReal's own notation. */
export function createIrealFile(playlistName, songs) {
  const songTexts = songs.map(
    ([title, key, music]) => `${title}=Vale Nora=Swing=${key}=n=${music}`,
  );
  const link = `irealbook://${encodeURIComponent([...songTexts, playlistName].join('='))}`;
  return createTextFile(`${playlistName}.html`, `<a href="${link}">${playlistName}</a>`);
}

/** Returns a fake-book index with one song on each page, in the order of `titles`. */
export function createIndexFile(titles) {
  const rows = titles.map((title, index) => `${title},${index + 1},${index + 1}`);
  return createTextFile('index.csv', rows.join('\n'));
}

/** Returns a ChordPro song that repeats `line` until it has `lineCount` lines. */
export function createChordProFile({ title, key, line, lineCount }) {
  const lines = [`{title: ${title}}`, `{key: ${key}}`, ...Array(lineCount).fill(line)];
  return createTextFile(`${title}.cho`, lines.join('\n'));
}

/** Returns a JPEG of a page with six staves inside wide margins, as `{ name, buffer }`. */
export async function createPagePhoto(page) {
  const imageUri = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1190, height: 1684 });
    const context = canvas.getContext('2d');
    context.fillStyle = '#f4f1ea';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.fillStyle = '#222';
    for (let lineIndex = 0; lineIndex < 30; lineIndex += 1) {
      context.fillRect(180, 260 + Math.floor(lineIndex / 5) * 220 + (lineIndex % 5) * 16, 830, 3);
    }
    return canvas.toDataURL('image/jpeg');
  });
  return { name: 'photo.jpg', buffer: Buffer.from(imageUri.split(',')[1], 'base64') };
}

/** Returns a PDF like a scanner's: each page is the JPEG of `createPagePhoto`. */
export async function createScannedFile(page, name, pageCount) {
  const { buffer } = await createPagePhoto(page);
  const pdfDocument = await PDFDocument.create();
  const image = await pdfDocument.embedJpg(new Uint8Array(buffer));
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    pdfDocument.addPage([595, 842]).drawImage(image, { width: 595, height: 842 });
  }
  return { name, buffer: Buffer.from(await pdfDocument.save()) };
}
