import { readIreal } from '../readIreal';

const LONG_MUSIC = '{*AT44C^7 A-7 |D-7 G7 |E-7 A7 |D-7 G7 }[*BF^7 F-6 |C6   Z';

// The permutation is its own inverse: characters 0-4 and 10-23 swap with their mirror images.
function scrambleMusic(music) {
  const characters = [...music];
  for (let offset = 0; music.length - offset > 51; offset += 50) {
    for (let index = 0; index < 24; index += 1) {
      if (index >= 5 && index < 10) continue;
      characters[offset + index] = music[offset + 49 - index];
      characters[offset + 49 - index] = music[offset + index];
    }
  }
  return `1r34LbKcu7${characters.join('')}`;
}

function createSong({
  title = 'Tune',
  composer = 'Vale Nora',
  key = 'C',
  tempo = 0,
  music = '|C Z',
}) {
  return `${title}=${composer}==Medium Swing=${key}==${scrambleMusic(music)}==${tempo}=0`;
}

function createLink(...parts) {
  return `irealb://${encodeURIComponent(parts.join('==='))}`;
}

const readText = (text) => readIreal({ fileName: 'Export.html', text });
const readSong = async (fields) => (await readText(createLink(createSong(fields)))).scores[0];
const listTitles = ({ scores }) => scores.map(({ title }) => title);

test('unscrambles the music', async () => {
  expect((await readSong({ music: LONG_MUSIC })).source).toBe(
    '|: [A] Cmaj7 Am7 | Dm7 G7 | Em7 A7 | Dm7 G7 :|\n|| [B] Fmaj7 Fm6 | C6 |.',
  );
});

test('expands the abbreviations for empty cells and repeated bars', async () => {
  expect((await readSong({ music: '|CXyQKcl LZGXyQZ' })).source).toBe('| C | % | G |.');
});

test('reads the key, style and tempo', async () => {
  expect(await readSong({ key: 'F#-', tempo: 132 })).toMatchObject({
    key: 'F#m',
    styleLabel: 'Medium Swing',
    tempoBpm: 132,
  });
});

test('leaves a tempo of 0 unset', async () => {
  expect((await readSong({ tempo: 0 })).tempoBpm).toBeNull();
});

test('moves a trailing article to the front', async () => {
  expect((await readSong({ title: 'Last Tram, The' })).title).toBe('The Last Tram');
});

test.each([
  ['Vale Nora', 'Nora Vale'],
  ['Vale, Quill', 'Vale, Quill'],
  ['Nora Vale - Ada Quill', 'Nora Vale - Ada Quill'],
])('shows the composer %s as %s', async (composer, expected) => {
  expect((await readSong({ composer })).composer).toBe(expected);
});

test('creates no setlist for a single song', async () => {
  expect((await readText(createLink(createSong({})))).setlists).toEqual([]);
});

test('creates a setlist that points at the charts of a playlist', async () => {
  const link = createLink(createSong({ title: 'One' }), createSong({ title: 'Two' }), 'Friday');
  expect((await readText(link)).setlists).toMatchObject([
    {
      name: 'Friday',
      items: [
        { title: 'One', scoreIndex: 0 },
        { title: 'Two', scoreIndex: 1 },
      ],
    },
  ]);
});

test('does not split a song at an empty composer', async () => {
  const link = createLink(
    createSong({ title: 'One', composer: '' }),
    createSong({ title: 'Two' }),
    '',
  );
  expect(listTitles(await readText(link))).toEqual(['One', 'Two']);
});

test('reads the other songs and names the damaged one', async () => {
  const link = createLink(
    createSong({ title: 'One' }),
    'Broken=Vale==Waltz',
    createSong({ title: 'Two' }),
    'Set',
  );
  const content = await readText(link);
  expect(listTitles(content)).toEqual(['One', 'Two']);
  expect(content.warnings).toEqual(['Left out 1 song with no readable bars: Broken']);
});

test('reads a song whose title has a malformed escape', async () => {
  const link = createLink(createSong({ title: 'All In' })).replace('All', '100%');
  expect(listTitles(await readText(link))).toEqual(['100% In']);
});

test('finds the link in an HTML export', async () => {
  const html = `<html><h3><a href="${createLink(createSong({ title: 'Água' }))}">x</a></h3></html>`;
  expect(listTitles(await readText(html))).toEqual(['Água']);
});

test('joins a link that a mail program wrapped', async () => {
  const link = createLink(createSong({ music: LONG_MUSIC }));
  const mail = `Here it is:\r\n${link.replace(/.{60}/g, '$&\r\n')}\r\n\r\nSee you Friday`;
  expect(await readText(mail)).toEqual(await readText(link));
});

test('reads an irealbook playlist, which is not scrambled', async () => {
  const content = await readText('irealbook://One=Vale=Waltz=G=n=|G Z=Two=Vale=Waltz=D=n=|D Z=Set');
  expect(content).toMatchObject({
    scores: [{ source: '| G |.' }, { source: '| D |.' }],
    setlists: [{ name: 'Set' }],
  });
});

test('reports progress through a long playlist', async () => {
  const onProgress = jest.fn();
  const text = createLink(...Array.from({ length: 100 }, () => createSong({})), 'Set');
  await readIreal({ fileName: 'a.txt', text, onProgress });
  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('refuses a playlist of more than 10,000 songs', async () => {
  const link = `irealbook://${'Tune=Vale=Waltz=G=n=|G Z='.repeat(10_001)}`;
  await expect(readText(link)).rejects.toMatchObject({ code: 'tooLarge' });
});

test('rejects a link with no song', async () => {
  await expect(readText('irealb://nothing')).rejects.toMatchObject({ name: 'ImportError' });
});

test.each([
  ['only spaces', '  '],
  ['only a time signature', scrambleMusic('|T44 ')],
])('keeps the details of a song whose music is %s', async (_, musicField) => {
  const link = createLink(createSong({}), `Blank=Vale==Funk=Eb==${musicField}==0=0`, 'Set');
  expect((await readText(link)).scores[1]).toMatchObject({
    title: 'Blank',
    key: 'Eb',
    source: '| |',
  });
});

test('reads qualities that are spelled out in a typed link', async () => {
  expect((await readSong({ music: '|Cmaj7 |Amin7 Z' })).source).toBe('| Cmaj7 | Amin7 |.');
});

test('reads two alternate chords in one pair of parentheses', async () => {
  expect((await readSong({ music: '|C(A-7 D7) Z' })).source).toBe('| C (Am7) (D7) |.');
});

test('refuses a link with more fields than any playlist has', async () => {
  await expect(readText(`irealb://${'%='.repeat(200_000)}`)).rejects.toMatchObject({
    code: 'tooLarge',
  });
});
