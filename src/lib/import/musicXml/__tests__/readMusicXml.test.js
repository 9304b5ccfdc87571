import { strToU8, zipSync } from 'fflate';

import {
  createAttributesXml,
  createDirectionXml,
  createHarmonyXml,
  createNoteXml,
  createScoreXml,
  createSongXml,
} from '../../../../../testing/musicXmlFixtures';
import { MAX_XML_BYTES, MAX_XML_DEPTH } from '../../../../constants/limits';
import { readMusicXml } from '../readMusicXml';

const SONG_XML = createSongXml(2);

function readBytes(bytes) {
  return readMusicXml({ fileName: 'My_Tune.musicxml', bytes });
}

function readMeasures(measures, attributeOptions, headerXml) {
  const [first, ...rest] = measures;
  return readBytes(
    strToU8(
      createScoreXml(
        [{ measures: [createAttributesXml(attributeOptions) + first, ...rest] }],
        headerXml,
      ),
    ),
  );
}

async function getErrorCode(bytes) {
  try {
    return await readBytes(bytes);
  } catch (error) {
    return `${error.name} ${error.code}`;
  }
}

describe('details', () => {
  it('reads the title, composer, key and meter', async () => {
    expect(await readBytes(strToU8(SONG_XML))).toMatchObject({
      type: 'musicxml',
      title: 'Harbour Light',
      composer: 'Mara Quill',
      key: 'G',
      timeSig: '4/4',
      warnings: [],
    });
  });

  it('takes the largest credit when there is no title', async () => {
    const credits =
      '<credit><credit-words font-size="9">Page 1</credit-words></credit><credit><credit-words font-size="24">Air</credit-words></credit>';
    expect((await readMeasures([createNoteXml('C4')], {}, credits)).title).toBe('Air');
  });

  it('takes the file name in place of a placeholder title', async () => {
    expect(
      (
        await readMeasures(
          [createNoteXml('C4')],
          {},
          '<movement-title>Untitled score</movement-title>',
        )
      ).title,
    ).toBe('My Tune');
  });

  it('gives the sounding key of a transposing instrument', async () => {
    const extraXml = '<transpose><chromatic>-2</chromatic></transpose>';
    expect((await readMeasures([createNoteXml('D4')], { fifths: 2, extraXml })).key).toBe('C');
  });

  it('converts a metronome mark to quarter notes a minute', async () => {
    const mark = createDirectionXml(
      '<metronome><beat-unit>half</beat-unit><per-minute>60</per-minute></metronome>',
    );
    expect((await readMeasures([mark + createNoteXml('C4')])).tempoBpm).toBe(120);
  });

  it('counts the tempo of 6/8 in dotted quarters', async () => {
    const extraXml = '<time><beats>6</beats><beat-type>8</beat-type></time>';
    const draft = await readMeasures([`<sound tempo="189"/>${createNoteXml('C4')}`], { extraXml });
    expect(draft.tempoBpm).toBe(126);
  });

  it('lists what is not drawn once', async () => {
    const note = createNoteXml(
      'C4',
      12,
      '<notations><articulations><falloff/></articulations></notations>',
    );
    expect((await readMeasures([`${note}${note}<figured-bass/>`])).warnings).toEqual([
      'Not shown: falls, figured bass.',
    ]);
  });
});

describe('forms of the file', () => {
  let expected;

  beforeAll(async () => {
    expected = await readBytes(strToU8(SONG_XML));
  });

  it('reads UTF-16', async () => {
    expect(
      await readBytes(Buffer.from(`\uFEFF${SONG_XML.replace('UTF-8', 'UTF-16')}`, 'utf16le')),
    ).toEqual(expected);
  });

  it('reads a declared legacy encoding', async () => {
    const xml = SONG_XML.replace('UTF-8', 'ISO-8859-1').replace('Mara Quill', 'Fauré');
    expect((await readBytes(Buffer.from(xml, 'latin1'))).composer).toBe('Fauré');
  });

  it('reads the document that the container of an .mxl names', async () => {
    const container = '<container><rootfiles><rootfile full-path="b.xml"/></rootfiles></container>';
    const bytes = zipSync({
      'a.xml': strToU8('<other/>'),
      'META-INF/container.xml': strToU8(container),
      'b.xml': strToU8(SONG_XML),
    });
    expect(await readBytes(bytes)).toEqual(expected);
  });

  it('reads a file with a note in a comment', async () => {
    const xml = SONG_XML.replace('</measure>', '<!-- <note></note> --></measure>');
    expect(await readBytes(strToU8(xml))).toEqual(expected);
  });

  it.each([
    ['Faur&#233;', 'Fauré'],
    ['Rodgers &amp; Hart', 'Rodgers & Hart'],
    ['Rodgers & Hart', 'Rodgers & Hart'],
    ['<![CDATA[<Anon>]]>', '<Anon>'],
  ])('reads the text %s', async (xml, composer) => {
    expect(await readBytes(strToU8(SONG_XML.replace('Mara Quill', xml)))).toMatchObject({
      composer,
    });
  });

  it('reads a file that was saved again as UTF-8 but still declares UTF-16', async () => {
    expect(await readBytes(strToU8(SONG_XML.replace('UTF-8', 'UTF-16')))).toEqual(expected);
  });

  it('reads a file with a bar in a comment', async () => {
    const xml = SONG_XML.replace('</part>', '<!-- <measure></measure> --></part>');
    expect(await readBytes(strToU8(xml))).toEqual(expected);
  });

  it('reads a bar whose end tag has white space', async () => {
    const xml = SONG_XML.replace('</measure>', '</measure\n>');
    expect(await readBytes(strToU8(xml))).toEqual(expected);
  });

  it('reads an empty bar that is one tag', async () => {
    const xml = SONG_XML.replaceAll('<measure number="2">', '<measure number="X"/>$&');
    expect((await readBytes(strToU8(xml))).notation.measures).toHaveLength(3);
  });

  it('reads an .mxl without a container', async () => {
    expect(await readBytes(zipSync({ 'song.musicxml': strToU8(SONG_XML) }))).toEqual(expected);
  });

  it('reads a timewise score like a partwise one', async () => {
    const content = createAttributesXml() + createNoteXml('C4', 48);
    const xml = `<score-timewise><part-list><score-part id="A"/></part-list><measure number="1"><part id="A">${content}</part></measure></score-timewise>`;
    expect((await readBytes(strToU8(xml))).notation).toEqual(
      (await readMeasures([createNoteXml('C4', 48)])).notation,
    );
  });
});

describe('progress', () => {
  const file = { fileName: 'song.xml', bytes: strToU8(createSongXml(40)) };

  it('rises in small steps', async () => {
    const fractions = [];
    await readMusicXml(file, { onProgress: (fraction) => fractions.push(fraction) });
    const steps = [...fractions.slice(1), 1].map((next, index) => next - fractions[index]);
    expect(steps.filter((step) => step < 0 || step > 0.1)).toEqual([]);
  });

  it('stops the read when it rejects', async () => {
    const onProgress = jest.fn().mockRejectedValue(new Error('aborted'));
    await expect(readMusicXml(file, { onProgress })).rejects.toThrow('aborted');
  });
});

describe('refusals', () => {
  it.each([
    ['an empty file', ''],
    ['a truncated file', SONG_XML.slice(0, -200)],
    ['a note without its end tag', SONG_XML.replace('</note>', '')],
    ['a measure without its end tag', SONG_XML.replace('</measure>', '')],
    ['a pitch without its end tag', SONG_XML.replace('</pitch>', '')],
    ['a surplus end tag', SONG_XML.replace('</note>', '</note></note>')],
    ['a misspelled note tag', SONG_XML.replace('<note>', '<nose>')],
    ['another kind of XML', '<html><body/></html>'],
    ['a score without measures', '<score-partwise><part-list/></score-partwise>'],
    ['an impossible pitch', SONG_XML.replace('<step>G', '<step>H')],
    ['zero divisions', SONG_XML.replace('<divisions>12', '<divisions>0')],
    ['an endless note', SONG_XML.replace('<duration>12', '<duration>1e12')],
  ])('refuses %s as damaged', async (_, xml) => {
    expect(await getErrorCode(strToU8(xml))).toBe('ImportError damaged');
  });

  it('refuses a truncated .mxl as damaged', async () => {
    expect(await getErrorCode(zipSync({ 'a.xml': strToU8(SONG_XML) }).slice(0, 300))).toBe(
      'ImportError damaged',
    );
  });

  it('refuses nesting past the limit', async () => {
    const depth = MAX_XML_DEPTH + 5;
    expect(
      await getErrorCode(
        strToU8(`<score-partwise>${'<a>'.repeat(depth)}${'</a>'.repeat(depth)}</score-partwise>`),
      ),
    ).toBe('ImportError tooLarge');
  });

  it.each([
    ['tags', '<a/>'.repeat(3_000_000)],
    ['measures', `<part>${'<measure></measure>'.repeat(200_001)}</part>`],
  ])('refuses too many %s without parsing them', async (_, content) => {
    // The parser would report the missing end tag as damage.
    const xml = `<score-partwise>${content}`;
    expect(await getErrorCode(Buffer.from(xml))).toBe('ImportError tooLarge');
  });

  it.each([
    ['a bar of too many notes', `<part><measure>${createNoteXml('C4').repeat(20_000)}`],
    ['too many empty parts', '<part/>'.repeat(200_000)],
    ['an oversized text', `<movement-title>${'word '.repeat(250_000)}`],
    ['an oversized attribute', `<part id="${'word '.repeat(250_000)}">`],
  ])('refuses %s without parsing it', async (_, content) => {
    // The parser would report the missing end tags as damage.
    const xml = `<score-partwise>${content}</score-partwise>`;
    expect(await getErrorCode(strToU8(xml))).toBe('ImportError tooLarge');
  });

  it('refuses an .mxl whose document is too large once unzipped', async () => {
    const bytes = zipSync({ 'a.xml': new Uint8Array(MAX_XML_BYTES + 1) }, { level: 1 });
    expect(await getErrorCode(bytes)).toBe('ImportError tooLarge');
  });
});

describe('a file with only chord symbols', () => {
  const createChordXml = (step, duration) =>
    createHarmonyXml(step, 'major') + createNoteXml('B4', duration, '<notehead>diamond</notehead>');

  it('becomes chart source', async () => {
    expect(
      await readMeasures([
        createChordXml('C', 48),
        createChordXml('F', 24) + createChordXml('G', 24),
      ]),
    ).toMatchObject({ type: 'chart', source: '| C | F G |' });
  });

  it('keeps an uneven change on its beat', async () => {
    const measure = createChordXml('C', 24) + createNoteXml(null, 12) + createChordXml('G', 12);
    expect((await readMeasures([measure])).source).toBe('| C S S G |');
  });

  it('keeps sections, repeats and endings', async () => {
    const measures = [
      `<barline location="left"><repeat direction="forward"/></barline>${createDirectionXml('<rehearsal>A</rehearsal>')}${createChordXml('C', 48)}`,
      `<barline location="left"><ending number="1" type="start"/></barline>${createChordXml('G', 48)}<barline><ending number="1" type="stop"/><repeat direction="backward"/></barline>`,
    ];
    expect((await readMeasures(measures)).source).toBe('|: [A] C | [1.] G :|');
  });

  it('stays notation when it has lyrics, which a chart of bars would lose', async () => {
    const note = createNoteXml(
      'B4',
      48,
      '<notehead>slash</notehead><lyric><text>Hey</text></lyric>',
    );
    expect((await readMeasures([createHarmonyXml('C', 'major') + note])).type).toBe('musicxml');
  });
});
