import { readFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';
import { gzipSync } from 'fflate';
import { buildBinary } from 'plist';

import { createBlankPdfBytes } from '../../../../../testing/createPickedPdf';
import { MAX_SETLIST_ITEM_COUNT, MAX_TEXT_BYTES } from '../../../../constants/limits';
import { matchSetlistItems } from '../../../setlists/matchSetlistItems';
import { readSetlistFile } from '../readSetlistFile';

const GIGSET_BYTES = readFileSync(path.join(__dirname, 'fixtures', 'version-1.gigset'));

function readFile(content, fileName = 'Friday.4ss') {
  return readSetlistFile({ fileName, bytes: Uint8Array.from(Buffer.from(content)) });
}

async function readTitles(content, scores = []) {
  const { setlists } = await readFile(content);
  return matchSetlistItems(setlists[0].items, scores).map(({ kind, title }) =>
    kind === 'heading' ? `# ${title}` : title,
  );
}

function createForScoreXml(elements) {
  return `<?xml version="1.0" encoding="UTF-8" ?>
    <forScore kind="setlist" version="1.0" title="Jazz &amp; Blues">${elements}</forScore>`;
}

function createNativeSetlist(entries) {
  const objects = ['$null'];
  const addObject = (object) => ({ CF$UID: objects.push(object) - 1 });
  const references = entries.map((entry) =>
    addObject({
      'NS.keys': Object.keys(entry).map(addObject),
      'NS.objects': Object.values(entry).map(addObject),
    }),
  );
  const top = { setlist: addObject({ 'NS.objects': references }) };
  return gzipSync(buildBinary({ $archiver: 'NSKeyedArchiver', $objects: objects, $top: top }));
}

describe('.gigset', () => {
  test('opens a file of format version 1', async () => {
    expect((await readFile(GIGSET_BYTES)).setlists).toMatchObject([
      {
        name: 'Friday Gig',
        eventDate: '2027-01-15',
        items: [
          { kind: 'heading', title: 'Set 1' },
          { kind: 'song', title: 'Avalon', composer: 'Vincent Rose', performanceKey: 'F' },
          {
            title: 'Careless Love',
            performanceKey: 'Eb',
            capoFret: 3,
            performanceNote: 'Maya sings',
          },
          { title: 'Moonlight Ferry', performanceKey: null },
        ],
      },
    ]);
  });

  test('refuses a newer version as such, whatever its structure', async () => {
    await expect(readFile('{"format":"setlist","version":2,"sets":{}}')).rejects.toMatchObject({
      code: 'newerVersion',
    });
  });
});

describe('.4ss', () => {
  test('reads the three XML elements in document order', async () => {
    const xml = createForScoreXml(`<score title="1919" path="a.pdf" />
      <placeholder title="Short break" /><bookmark title="Ain&#39;t She Sweet" path="Book.pdf" />
      <score path="Odéon.pdf" />`);
    expect(await readTitles(xml)).toEqual(['1919', '# Short break', "Ain't She Sweet", 'Odéon']);
  });

  test('takes the name from the XML root', async () => {
    const { setlists } = await readFile(createForScoreXml('<score path="Avalon.pdf"/>'));
    expect(setlists[0].name).toBe('Jazz & Blues');
  });

  test('imports an embedded PDF once for all its items', async () => {
    const data = Buffer.from(await createBlankPdfBytes(1)).toString('base64');
    const xml = createForScoreXml(`<score path="Avalon.pdf" data="${data}"/>`.repeat(2));
    expect(await readFile(xml)).toMatchObject({
      scores: [{ type: 'pdf', title: 'Avalon', pageCount: 1, fileBytes: expect.any(Uint8Array) }],
      setlists: [{ items: [{ scoreIndex: 0 }, { scoreIndex: 0 }] }],
    });
  });

  test('keeps the song of a damaged PDF, with a warning', async () => {
    expect(
      await readFile(createForScoreXml('<score path="Avalon.pdf" data="AAAA"/>')),
    ).toMatchObject({
      scores: [],
      setlists: [{ items: [{ title: 'Avalon' }] }],
      warnings: [expect.stringContaining('Avalon')],
    });
  });

  test('reads the native form, named after the file', async () => {
    const bytes = createNativeSetlist([
      { FilePath: 'a.pdf', Title: 'Калинка' },
      { Placeholder: 1, Title: 'Speech', FilePath: 'C0FFEE' },
      { Title: 'Dinah', Bookmark: 'YES', FilePath: 'Book.pdf' },
    ]);
    expect((await readFile(bytes)).setlists).toMatchObject([
      { name: 'Friday', items: [{ title: 'Калинка' }, { title: 'Speech' }, { title: 'Dinah' }] },
    ]);
  });

  test('imports PDF data that a native entry holds', async () => {
    const bytes = createNativeSetlist([{ Title: 'Avalon', Data: await createBlankPdfBytes(1) }]);
    expect((await readFile(bytes)).scores).toMatchObject([{ type: 'pdf', title: 'Avalon' }]);
  });

  test.each([
    ['a line list', 'Avalon\r\nDinah\r\n'],
    ['a JSON array', '["Avalon","Dinah"]'],
    [
      'unknown JSON',
      '{"name":"Gig","tags":["x"],"songs":[{"name":"Avalon"},{"song":{"title":"Dinah"}}]}',
    ],
    ['unknown XML', '<?xml version="1.0"?><gig><song title="Avalon"/><song>Dinah</song></gig>'],
  ])('extracts the titles of %s', async (description, content) => {
    expect(await readTitles(content)).toEqual(['Avalon', 'Dinah']);
  });
});

describe('HTML', () => {
  test.each([
    ['a list', '<ol><li>Avalon<li><b>Di</b>nah<br>slow</ol>'],
    ['a list beside navigation', '<nav><ul><li>Gigs</ul></nav><ul><li>Avalon<li>Dinah</ul>'],
    ['a list beside a link menu', '<ul><li><a href="/">Gigs</a></ul><ol><li>Avalon<li>Dinah</ol>'],
    ['a list of links', '<ul><li><a href="a">Avalon</a><li><a href="d">Dinah</a></ul>'],
    [
      'a table with the artist first',
      '<table><tr><td>Band<td>Songs<tr><td>X<td>Avalon<tr><td>Y<td>Dinah',
    ],
    [
      'a table with a spanning cell',
      '<table><tr><th>Band<th>Song<tr><td rowspan=2>X<td>Avalon<tr><td>Dinah',
    ],
    ['a table without a header', '<table><tr><td>1<td>F<td>Avalon<tr><td>2<td>Ab<td>Dinah</table>'],
    [
      'a list inside a layout table',
      '<table><tr><td>Welcome<td><ul><li>Avalon<li>Dinah</ul></table>',
    ],
    ['plain lines', '<body><h1>Gig</h1><p>Avalon<br>Dinah</p></body>'],
    [
      'a Word list',
      ['Avalon', 'Dinah']
        .map(
          (title) => `<p class=MsoListParagraph><![if !supportLists]><span
            style='mso-list:Ignore'>o&nbsp;</span><![endif]>${title}<o:p></o:p></p>`,
        )
        .join(''),
    ],
  ])('reads %s', async (description, html) => {
    expect(await readTitles(html)).toEqual(['Avalon', 'Dinah']);
  });

  test('keeps the set headings between lists', async () => {
    const html = '<h1>Gig</h1><p>Set 1</p><ol><li>Avalon</ol><h2>Encore</h2><ol><li>Dinah</ol>';
    expect(await readTitles(html)).toEqual(['# Set 1', 'Avalon', '# Encore', 'Dinah']);
  });

  test('decodes the encoding that the page declares', async () => {
    const html = '<meta content="text/html; charset=windows-1252"><ol><li>Odéon</ol>';
    expect(await readTitles(Buffer.from(html, 'latin1'))).toEqual(['Odéon']);
  });
});

describe('refusals', () => {
  test.each([
    ['blank lines', 'noSongs', '\n \n'],
    ['a page of prose', 'noSongs', '<html><body><p>Nothing here</p></body></html>'],
    [
      'a page with only a menu',
      'noSongs',
      '<ul><li><a href="/">Home</a><li><a href="g">Gigs</a></ul>',
    ],
    ['JSON without titles', 'noSongs', '{"volume":3}'],
    ['an empty forScore setlist', 'noSongs', createForScoreXml('')],
    ['truncated JSON', 'damaged', GIGSET_BYTES.subarray(0, 90)],
    ['truncated XML', 'damaged', createForScoreXml('<score path="a.pdf"/>').slice(0, -11)],
    ['truncated gzip', 'damaged', createNativeSetlist([{ Title: 'Avalon' }]).subarray(0, 60)],
    ['undeclared Latin-1', 'textEncoding', Buffer.from('Odéon', 'latin1')],
    ['too much text', 'tooLarge', 'a'.repeat(MAX_TEXT_BYTES + 1)],
    ['too many lines', 'tooLarge', 'a\n'.repeat(MAX_SETLIST_ITEM_COUNT + 1)],
    ['too many elements', 'tooLarge', '<br>'.repeat(60_000)],
    ['too many stray end tags', 'tooLarge', `<p>Avalon${'</b>'.repeat(400_000)}`],
    ['deep XML', 'tooLarge', createForScoreXml('<a>'.repeat(100))],
    ['deep HTML', 'tooLarge', '<div>'.repeat(10_000)],
    ['deep JSON', 'tooLarge', '['.repeat(100) + ']'.repeat(100)],
  ])('refuses %s as %s', async (description, code, content) => {
    await expect(readFile(content)).rejects.toMatchObject({ name: 'ImportError', code });
  });

  test('refuses gzip data that expands beyond its declared size', async () => {
    const bytes = gzipSync(new Uint8Array(1_000_000));
    bytes.set([1, 0, 0, 0], bytes.length - 4);
    await expect(readFile(bytes)).rejects.toMatchObject({ code: 'damaged' });
  });
});

test.each([
  ['.gigset', GIGSET_BYTES],
  ['XML .4ss', createForScoreXml('<score title="A" path="a.pdf"/><placeholder title="Break"/>')],
  ['native .4ss', createNativeSetlist([{ Title: 'Avalon' }, { Title: 'Dinah', Placeholder: 1 }])],
  ['HTML', '<h1>Gig</h1><table><tr><th>Song<th>Key<tr><td rowspan=2>A<td>F</table><ol><li>B</ol>'],
  ['text', 'Title;Key\n"Avalon";F\n[21:03, 14/03] Mara: 2. Dinah (Ab, capo 1) - Tom'],
])('a corrupted %s file gives a result or an ImportError', async (description, content) => {
  const original = Buffer.from(content);
  const offset = fc.nat(original.length - 1);
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(offset, offset)), offset, async (copies, cutLength) => {
      const bytes = Buffer.from(original);
      for (const [source, target] of copies) bytes[target] = original[source];
      const endOffset = bytes.length - (cutLength % 3 === 0 ? cutLength : 0);
      const outcome = await readFile(bytes.subarray(0, endOffset)).catch((error) => error);
      expect(outcome.setlists ? 'result' : outcome.name).toMatch(/^(?:result|ImportError)$/);
    }),
    { seed: 8, numRuns: 400 },
  );
});

test('keeps a library song that stands above a numbered list in a text file', async () => {
  const scores = [{ id: '1', title: 'Avalon', composer: '', key: null }];
  const titles = await readTitles('Avalon\n1. Dinah\n2. Margie', scores);
  expect(titles).toEqual(['Avalon', 'Dinah', 'Margie']);
});
