import { LANDSCAPE_JPEG_BYTES } from '../../../../testing/sampleImages';
import { readImportFile } from '../readImportFile';

const CHART = 'Title: Água\nKey: F\n\n| F | G7 |\n';

function readText(fileName, text, options) {
  return readImportFile({ fileName, bytes: new TextEncoder().encode(text) }, options);
}

test.each([
  ['a byte order mark', Buffer.from(`\uFEFF${CHART}`)],
  ['UTF-16', Buffer.from(`\uFEFF${CHART}`, 'utf16le')],
  ['CRLF', Buffer.from(CHART.replaceAll('\n', '\r\n'))],
  ['decomposed accents', Buffer.from(CHART.normalize('NFD'))],
])('reads a chart saved with %s like a clean one', async (_, bytes) => {
  expect(await readImportFile({ fileName: 'A.TXT', bytes })).toEqual(await readText('a', CHART));
});

test.each([
  ['Windows-1252', Buffer.from(CHART, 'latin1')],
  ['UTF-16 without a byte order mark', Buffer.from('| F | G7 |', 'utf16le')],
])('names the encoding as the cause for %s', async (_, bytes) => {
  await expect(readImportFile({ fileName: 'a.txt', bytes })).rejects.toMatchObject({
    code: 'textEncoding',
  });
});

test('reads a list of titles as a setlist that can be switched', async () => {
  expect(await readText('Friday.txt', 'Avalon\nIndiana')).toMatchObject({
    kind: 'setlist',
    isSwitchable: true,
    setlists: [{ items: [{ title: 'Avalon' }, { title: 'Indiana' }] }],
  });
});

test('reads lyrics as a chart when textKind says so', async () => {
  const content = await readText('Grace.txt', 'Amazing grace\nhow sweet\nthe sound', {
    textKind: 'chart',
  });
  expect(content.scores[0].source).toBe('Amazing grace\nhow sweet\nthe sound');
});

test('reads lyrics in a .cho file as a chart', async () => {
  expect((await readText('a.CHO', 'Amazing grace\nhow sweet\nthe sound')).kind).toBe('chart');
});

test('recognises a fake-book index', async () => {
  expect((await readText('index', 'Avalon,3\nIndiana,5')).bookIndex.entries).toHaveLength(2);
});

test('reads a photo as an image score', async () => {
  const { scores } = await readImportFile({ fileName: 'Avalon.JPG', bytes: LANDSCAPE_JPEG_BYTES });
  expect(scores).toMatchObject([{ type: 'image', title: 'Avalon', pageCount: 1 }]);
});

test('lists a warning that several songs share once', async () => {
  const song = '{start_of_abc}\n{end_of_abc}\n[G]la\n';
  expect((await readText('a.cho', `${song}{new_song}\n${song}`)).warnings).toHaveLength(1);
});

test('refuses a chart with more lines than any song has', async () => {
  await expect(readText('a.cho', '[G]la\n'.repeat(30_000))).rejects.toMatchObject({
    code: 'tooLarge',
  });
});

test('refuses a truncated ZIP', async () => {
  await expect(readText('a.mxl', 'PK\x03\x04broken')).rejects.toMatchObject({ code: 'damaged' });
});

test('finds an iReal Pro link far down an HTML page', async () => {
  const link = 'irealbook://Tune=Vale=Waltz=G=n=|G Z';
  const html = `<html><style>${' '.repeat(20_000)}</style><a href="${link}">Tune</a></html>`;
  expect((await readText('mail.html', html)).scores).toMatchObject([{ title: 'Tune' }]);
});
