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

function getErrorCode(bytes) {
  try {
    return readBytes(bytes);
  } catch (error) {
    return `${error.name} ${error.code}`;
  }
}

describe('details', () => {
  it('reads the title, composer, key and meter', () => {
    expect(readBytes(strToU8(SONG_XML))).toMatchObject({
      type: 'musicxml',
      title: 'Harbour Light',
      composer: 'Mara Quill',
      key: 'G',
      timeSig: '4/4',
      warnings: [],
    });
  });

  it('takes the largest credit when there is no title', () => {
    const credits =
      '<credit><credit-words font-size="9">Page 1</credit-words></credit><credit><credit-words font-size="24">Air</credit-words></credit>';
    expect(readMeasures([createNoteXml('C4')], {}, credits).title).toBe('Air');
  });

  it('takes the file name in place of a placeholder title', () => {
    expect(
      readMeasures([createNoteXml('C4')], {}, '<movement-title>Untitled score</movement-title>')
        .title,
    ).toBe('My Tune');
  });

  it('gives the sounding key of a transposing instrument', () => {
    const extraXml = '<transpose><chromatic>-2</chromatic></transpose>';
    expect(readMeasures([createNoteXml('D4')], { fifths: 2, extraXml }).key).toBe('C');
  });

  it('converts a metronome mark to quarter notes a minute', () => {
    const mark = createDirectionXml(
      '<metronome><beat-unit>half</beat-unit><per-minute>60</per-minute></metronome>',
    );
    expect(readMeasures([mark + createNoteXml('C4')]).tempoBpm).toBe(120);
  });

  it('lists what is not drawn once', () => {
    const note = createNoteXml(
      'C4',
      12,
      '<notations><articulations><falloff/></articulations></notations>',
    );
    expect(readMeasures([`${note}${note}<figured-bass/>`]).warnings).toEqual([
      'Not shown: falls, figured bass.',
    ]);
  });
});

describe('forms of the file', () => {
  const expected = readBytes(strToU8(SONG_XML));

  it('reads UTF-16', () => {
    expect(
      readBytes(Buffer.from(`\uFEFF${SONG_XML.replace('UTF-8', 'UTF-16')}`, 'utf16le')),
    ).toEqual(expected);
  });

  it('reads a declared legacy encoding', () => {
    const xml = SONG_XML.replace('UTF-8', 'ISO-8859-1').replace('Mara Quill', 'Fauré');
    expect(readBytes(Buffer.from(xml, 'latin1')).composer).toBe('Fauré');
  });

  it('reads the document that the container of an .mxl names', () => {
    const container = '<container><rootfiles><rootfile full-path="b.xml"/></rootfiles></container>';
    const bytes = zipSync({
      'a.xml': strToU8('<other/>'),
      'META-INF/container.xml': strToU8(container),
      'b.xml': strToU8(SONG_XML),
    });
    expect(readBytes(bytes)).toEqual(expected);
  });

  it('reads a file with a note in a comment', () => {
    const xml = SONG_XML.replace('</measure>', '<!-- <note></note> --></measure>');
    expect(readBytes(strToU8(xml))).toEqual(expected);
  });

  it('reads an .mxl without a container', () => {
    expect(readBytes(zipSync({ 'song.musicxml': strToU8(SONG_XML) }))).toEqual(expected);
  });

  it('reads a timewise score like a partwise one', () => {
    const content = createAttributesXml() + createNoteXml('C4', 48);
    const xml = `<score-timewise><part-list><score-part id="A"/></part-list><measure number="1"><part id="A">${content}</part></measure></score-timewise>`;
    expect(readBytes(strToU8(xml)).notation).toEqual(
      readMeasures([createNoteXml('C4', 48)]).notation,
    );
  });
});

describe('refusals', () => {
  it.each([
    ['an empty file', ''],
    ['a truncated file', SONG_XML.slice(0, -200)],
    ['a note without its end tag', SONG_XML.replace('</note>', '')],
    ['a measure without its end tag', SONG_XML.replace('</measure>', '')],
    ['a surplus end tag', SONG_XML.replace('</note>', '</note></note>')],
    ['a misspelled note tag', SONG_XML.replace('<note>', '<nose>')],
    ['another kind of XML', '<html><body/></html>'],
    ['a score without measures', '<score-partwise><part-list/></score-partwise>'],
    ['an impossible pitch', SONG_XML.replace('<step>G', '<step>H')],
    ['zero divisions', SONG_XML.replace('<divisions>12', '<divisions>0')],
    ['an endless note', SONG_XML.replace('<duration>12', '<duration>1e12')],
  ])('refuses %s as damaged', (_, xml) => {
    expect(getErrorCode(strToU8(xml))).toBe('ImportError damaged');
  });

  it('refuses a truncated .mxl as damaged', () => {
    expect(getErrorCode(zipSync({ 'a.xml': strToU8(SONG_XML) }).slice(0, 300))).toBe(
      'ImportError damaged',
    );
  });

  it('refuses nesting past the limit', () => {
    const depth = MAX_XML_DEPTH + 5;
    expect(
      getErrorCode(
        strToU8(`<score-partwise>${'<a>'.repeat(depth)}${'</a>'.repeat(depth)}</score-partwise>`),
      ),
    ).toBe('ImportError tooLarge');
  });

  it.each([
    ['tags', '<a/>'.repeat(3_000_000)],
    ['measures', `<part>${'<measure></measure>'.repeat(200_001)}</part>`],
  ])('refuses too many %s without parsing them', (_, content) => {
    // The parser would report the unclosed comment as damage.
    const xml = `<score-partwise><!--${content}</score-partwise>`;
    expect(getErrorCode(Buffer.from(xml))).toBe('ImportError tooLarge');
  });

  it('refuses an .mxl whose document is too large once unzipped', () => {
    const bytes = zipSync({ 'a.xml': new Uint8Array(MAX_XML_BYTES + 1) }, { level: 1 });
    expect(getErrorCode(bytes)).toBe('ImportError tooLarge');
  });
});

describe('a file with only chord symbols', () => {
  const createChordXml = (step, duration) =>
    createHarmonyXml(step, 'major') + createNoteXml('B4', duration, '<notehead>diamond</notehead>');

  it('becomes chart source', () => {
    expect(
      readMeasures([createChordXml('C', 48), createChordXml('F', 24) + createChordXml('G', 24)]),
    ).toMatchObject({ type: 'chart', source: '| C | F G |' });
  });

  it('keeps an uneven change on its beat', () => {
    const measure = createChordXml('C', 24) + createNoteXml(null, 12) + createChordXml('G', 12);
    expect(readMeasures([measure]).source).toBe('| C S S G |');
  });

  it('keeps sections, repeats and endings', () => {
    const measures = [
      `<barline location="left"><repeat direction="forward"/></barline>${createDirectionXml('<rehearsal>A</rehearsal>')}${createChordXml('C', 48)}`,
      `<barline location="left"><ending number="1" type="start"/></barline>${createChordXml('G', 48)}<barline><ending number="1" type="stop"/><repeat direction="backward"/></barline>`,
    ];
    expect(readMeasures(measures).source).toBe('|: [A] C | [1.] G :|');
  });

  it('stays notation when it has lyrics, which a chart of bars would lose', () => {
    const note = createNoteXml(
      'B4',
      48,
      '<notehead>slash</notehead><lyric><text>Hey</text></lyric>',
    );
    expect(readMeasures([createHarmonyXml('C', 'major') + note]).type).toBe('musicxml');
  });
});
