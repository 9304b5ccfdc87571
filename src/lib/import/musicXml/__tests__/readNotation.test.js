import { strToU8 } from 'fflate';

import {
  createAttributesXml,
  createDirectionXml,
  createHarmonyXml,
  createNoteXml,
  createScoreXml,
} from '../../../../../testing/musicXmlFixtures';
import { TICKS_PER_QUARTER } from '../../../notation/notationModel';
import { readMusicXml } from '../readMusicXml';

const QUARTER = TICKS_PER_QUARTER;
const TRIPLET_XML =
  '<time-modification><actual-notes>3</actual-notes><normal-notes>2</normal-notes></time-modification>';
const WHOLE_NOTE_XML = createNoteXml('C5', 48);

async function readParts(parts) {
  return (await readMusicXml({ fileName: 'a.xml', bytes: strToU8(createScoreXml(parts)) }))
    .notation;
}

function readMeasures([first, ...rest], attributeOptions) {
  return readParts([{ measures: [createAttributesXml(attributeOptions) + first, ...rest] }]);
}

async function readStaff(xml) {
  return (await readMeasures([xml])).measures[0].staves[0];
}

async function readVoice(xml) {
  return (await readStaff(xml)).voices[0];
}

const createBackupXml = (duration) => `<backup><duration>${duration}</duration></backup>`;
const createSlurXml = (type) => `<notations><slur type="${type}"/></notations>`;

describe('notes', () => {
  it('joins chord notes at one onset', async () => {
    const voice = await readVoice(
      createNoteXml('C4') + createNoteXml('Eb4', 12, '<chord/>') + createNoteXml('G4'),
    );
    expect(voice.map(({ tick, heads }) => [tick, heads.map(({ pitch }) => pitch)])).toEqual([
      [0, ['C4', 'Eb4']],
      [QUARTER, ['G4']],
    ]);
  });

  it('starts a second voice where the file backs up without naming one', async () => {
    expect(
      (await readStaff(WHOLE_NOTE_XML + createBackupXml(48) + createNoteXml('C4', 48))).voices,
    ).toHaveLength(2);
  });

  it('follows a change of divisions', async () => {
    const voice = await readVoice(
      `${createNoteXml('C4')}<attributes><divisions>6</divisions></attributes>${createNoteXml('D4')}${createNoteXml('E4')}`,
    );
    expect(voice[2].tick).toBe(3 * QUARTER);
  });

  it('infers a dotted value from the duration of a note without a type', async () => {
    expect(
      (await readVoice(createNoteXml('C4', 18).replace(/<type>.*<\/type>/, '')))[0],
    ).toMatchObject({
      value: 4,
      dots: 1,
    });
  });

  it('attaches a grace note to the note after it', async () => {
    const [note] = await readVoice(createNoteXml('D5', 6, '<grace slash="yes"/>') + WHOLE_NOTE_XML);
    expect(note).toMatchObject({
      tick: 0,
      graceNotes: [{ hasSlash: true, heads: [{ pitch: 'D5' }] }],
    });
  });

  it('keeps a grace note at the end of a bar', async () => {
    expect(
      (await readVoice(WHOLE_NOTE_XML + createNoteXml('D5', 6, '<grace/>')))[1].graceNotes,
    ).toHaveLength(1);
  });

  it('groups triplets that have no tuplet elements', async () => {
    const counts = (await readVoice(createNoteXml('C4', 4, TRIPLET_XML).repeat(6))).map(
      ({ tuplets }) => tuplets?.[0].noteCount,
    );
    expect(counts).toEqual([3, undefined, undefined, 3, undefined, undefined]);
  });

  it('leaves out a note that is not printed', async () => {
    const hiddenNote = createNoteXml('C4').replace('<note>', '<note print-object="no">');
    expect((await readVoice(hiddenNote + createNoteXml('D4')))[0].heads).toBeUndefined();
  });

  it('keeps a quarter tone', async () => {
    expect((await readVoice(WHOLE_NOTE_XML.replace('<alter>0', '<alter>-1.5')))[0].heads).toEqual([
      { pitch: 'Cb5', quarterTone: -1 },
    ]);
  });

  it('keeps a note that crosses to the other staff in its voice', async () => {
    const notes = [1, 1, 2].map((staff) =>
      createNoteXml('C4', 12, `<voice>1</voice><staff>${staff}</staff>`),
    );
    const [voice] = (await readMeasures([notes.join('')], { staffCount: 2 })).measures[0].staves[0]
      .voices;
    expect(voice.map(({ staffOffset }) => staffOffset)).toEqual([undefined, undefined, 1]);
  });

  it("gives a turn's unplaced sharp to the leading note", async () => {
    const turnXml =
      '<notations><ornaments><turn/><accidental-mark>sharp</accidental-mark></ornaments></notations>';
    expect((await readVoice(createNoteXml('G4', 12, turnXml)))[0].auxiliaries).toEqual([
      { alter: 1, isBelow: true },
    ]);
  });

  it('keeps named verses apart', async () => {
    const lyrics =
      '<lyric number="1"><syllabic>begin</syllabic><text>Glo</text></lyric><lyric number="chorus"><text>Sing</text></lyric>';
    const [first, second] = (await readVoice(createNoteXml('C4', 12, lyrics)))[0].lyrics;
    expect([first, second.verseIndex > 0]).toEqual([
      { verseIndex: 0, text: 'Glo', hasHyphen: true },
      true,
    ]);
  });
});

describe('measures', () => {
  it('gives a pickup the duration of its notes', async () => {
    expect((await readMeasures([createNoteXml('G4'), WHOLE_NOTE_XML])).measures[0].duration).toBe(
      QUARTER,
    );
  });

  it('carries a clef from the end of one bar to the next', async () => {
    const { measures } = await readMeasures([
      `${WHOLE_NOTE_XML}<attributes><clef><sign>F</sign></clef></attributes>`,
      WHOLE_NOTE_XML,
    ]);
    expect(measures.map(({ staves }) => staves[0].clef)).toEqual(['treble', 'bass']);
  });

  it('marks every bar under an ending', async () => {
    const createEndingXml = (type) => `<barline><ending number="1, 2" type="${type}"/></barline>`;
    const { measures } = await readMeasures([
      createEndingXml('start') + WHOLE_NOTE_XML,
      WHOLE_NOTE_XML + createEndingXml('stop'),
      WHOLE_NOTE_XML,
    ]);
    expect(measures.map(({ ending }) => ending)).toEqual([
      { label: '1. 2.' },
      { isClosed: true },
      undefined,
    ]);
  });

  it('keeps one rehearsal mark when every part has it', async () => {
    const part = {
      measures: [
        createAttributesXml() + createDirectionXml('<rehearsal>A</rehearsal>') + WHOLE_NOTE_XML,
      ],
    };
    expect((await readParts([part, part])).measures[0].marks).toEqual([
      { type: 'rehearsal', tick: 0, text: 'A' },
    ]);
  });

  const METRONOME_XML =
    '<metronome><beat-unit>quarter</beat-unit><per-minute>96</per-minute></metronome>';

  it.each([
    [
      'an offset',
      createDirectionXml('<words>Andante</words>') +
        createDirectionXml(METRONOME_XML).replace('</direction>', '<offset>30</offset>$&'),
    ],
    [
      'words that repeat it',
      createDirectionXml(`<words>Andante \uECA5 = 96</words>${METRONOME_XML}`),
    ],
  ])('makes one tempo mark of a metronome mark with %s', async (_, xml) => {
    expect((await readMeasures([xml + WHOLE_NOTE_XML])).measures[0].marks).toMatchObject([
      { tick: 0, text: 'Andante', bpm: '96' },
    ]);
  });

  it('continues a short part with empty bars', async () => {
    const opening = createAttributesXml() + WHOLE_NOTE_XML;
    expect(
      (await readParts([{ measures: [opening] }, { measures: [opening, WHOLE_NOTE_XML] }]))
        .measures[1].staves[0].voices,
    ).toEqual([]);
  });
});

describe('spans', () => {
  it('pairs a slur whose end comes first in the file', async () => {
    const xml = `<forward><duration>24</duration></forward>${createNoteXml('E5', 24, `<voice>1</voice>${createSlurXml('stop')}`)}${createBackupXml(48)}${createNoteXml('C4', 24, `<voice>2</voice>${createSlurXml('start')}`)}`;
    expect((await readMeasures([xml])).spans).toMatchObject([
      { type: 'slur', start: { tick: 0 }, end: { tick: 2 * QUARTER } },
    ]);
  });

  it('runs a hairpin across a barline', async () => {
    const measures = [
      createDirectionXml('<wedge type="crescendo"/>') + WHOLE_NOTE_XML,
      WHOLE_NOTE_XML + createDirectionXml('<wedge type="stop"/>'),
    ];
    expect((await readMeasures(measures)).spans).toMatchObject([
      { type: 'crescendo', end: { measureIndex: 1, tick: 4 * QUARTER } },
    ]);
  });

  it('writes only the notes under an 8va line an octave lower', async () => {
    const createShiftXml = (type) => createDirectionXml(`<octave-shift type="${type}" size="8"/>`);
    const voice = await readVoice(
      createShiftXml('down') + createNoteXml('C7') + createShiftXml('stop') + createNoteXml('C7'),
    );
    expect(voice.map(({ heads }) => heads[0].pitch)).toEqual(['C6', 'C7']);
  });
});

describe('chord symbols', () => {
  const createDegreeXml = (type, value, alter = 0) =>
    `<degree><degree-value>${value}</degree-value><degree-alter>${alter}</degree-alter><degree-type>${type}</degree-type></degree>`;

  it.each([
    ['Cm7b5', 'half-diminished', ''],
    ['C7b9', 'dominant', createDegreeXml('add', 9, -1)],
    ['C(b5)', 'major', createDegreeXml('alter', 5, -1)],
    ['C7sus4', 'suspended-fourth', createDegreeXml('add', 7)],
    ['C6/9', 'major-sixth', createDegreeXml('add', 9)],
    ['Cm/Eb', 'minor', '<bass><bass-step>E</bass-step><bass-alter>-1</bass-alter></bass>'],
    ['N.C.', 'none', ''],
  ])('reads %s', async (expected, kind, extraXml) => {
    expect(
      (await readStaff(createHarmonyXml('C', kind, extraXml) + WHOLE_NOTE_XML)).marks[0].text,
    ).toBe(expected);
  });

  it('places one by its offset', async () => {
    expect(
      (await readStaff(createHarmonyXml('C', 'major', '<offset>24</offset>') + WHOLE_NOTE_XML))
        .marks[0].tick,
    ).toBe(2 * QUARTER);
  });
});
