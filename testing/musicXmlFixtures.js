// Builds MusicXML text for tests and benchmarks. A quarter note has 12 divisions.

const TYPES_BY_DURATION = {
  3: '16th',
  4: 'eighth',
  6: 'eighth',
  12: 'quarter',
  24: 'half',
  48: 'whole',
};

/** Returns a `note`. `pitch` is like 'F#4', or null for a rest; `extraXml` adds further children. */
export function createNoteXml(pitch, duration = 12, extraXml = '') {
  const [, step, sign, octave] = /^([A-G])([#b]?)(\d)$/.exec(pitch) ?? [];
  const alter = { '#': 1, b: -1, '': 0 }[sign];
  const sound = pitch
    ? `<pitch><step>${step}</step><alter>${alter}</alter><octave>${octave}</octave></pitch>`
    : '<rest/>';
  return `<note>${sound}<duration>${duration}</duration><type>${TYPES_BY_DURATION[duration]}</type>${extraXml}</note>`;
}

/** Returns a `harmony` with a natural root. */
export function createHarmonyXml(step, kind, extraXml = '') {
  return `<harmony><root><root-step>${step}</root-step></root><kind>${kind}</kind>${extraXml}</harmony>`;
}

/** Returns a `direction` around one direction type. */
export function createDirectionXml(typeXml) {
  return `<direction><direction-type>${typeXml}</direction-type></direction>`;
}

/** Returns the `attributes` that open a part in 4/4. */
export function createAttributesXml({ fifths = 0, staffCount = 1, extraXml = '' } = {}) {
  const bassClef = staffCount > 1 ? '<clef number="2"><sign>F</sign><line>4</line></clef>' : '';
  return (
    `<attributes><divisions>12</divisions><key><fifths>${fifths}</fifths></key>` +
    `<time><beats>4</beats><beat-type>4</beat-type></time><staves>${staffCount}</staves>` +
    `<clef number="1"><sign>G</sign><line>2</line></clef>${bassClef}${extraXml}</attributes>`
  );
}

/** Returns a partwise score. A part is `{ name, measures }`, and a measure the XML of its content. */
export function createScoreXml(parts, headerXml = '') {
  const partList = parts.map(
    ({ name = '' }, index) =>
      `<score-part id="P${index}"><part-name>${name}</part-name></score-part>`,
  );
  const bodies = parts.map(({ measures }, index) => {
    const measureXmls = measures.map(
      (xml, measureIndex) => `<measure number="${measureIndex + 1}">${xml}</measure>`,
    );
    return `<part id="P${index}">${measureXmls.join('\n')}</part>`;
  });
  return (
    `<?xml version="1.0" encoding="UTF-8"?>\n<score-partwise version="4.0">${headerXml}` +
    `<part-list>${partList.join('')}</part-list>${bodies.join('\n')}</score-partwise>`
  );
}

const SONG_BARS = [
  {
    chord: ['G', 'major'],
    melody: ['G4', 'B4', 'D5', 'B4'],
    words: 'Light up on the',
    bass: ['G2', 'D3', 'B3', 'D3'],
  },
  {
    chord: ['E', 'minor'],
    melody: ['E5', 'D5', 'B4', 'G4'],
    words: 'har bour wall and',
    bass: ['E2', 'B2', 'G3', 'B2'],
  },
  {
    chord: ['A', 'dominant'],
    melody: ['A4', 'C#5', 'E5', 'C#5'],
    words: 'all the boats come',
    bass: ['A2', 'E3', 'G3', 'E3'],
  },
  {
    chord: ['D', 'dominant'],
    melody: ['D5', 'C5', 'A4', 'F#4'],
    words: 'home at last to',
    bass: ['D3', 'A3', 'C4', 'A3'],
  },
];

function createVoiceMeasureXml({ chord, melody, words }) {
  const notes = melody.map((pitch, index) =>
    createNoteXml(pitch, 12, `<lyric number="1"><text>${words.split(' ')[index]}</text></lyric>`),
  );
  return createHarmonyXml(...chord) + notes.join('');
}

function createPianoMeasureXml({ melody, bass }) {
  const upperXml = '<voice>1</voice><staff>1</staff>';
  const chordXml =
    createNoteXml(melody[0], 24, upperXml) + createNoteXml(melody[2], 24, `<chord/>${upperXml}`);
  const bassNotes = bass.map((pitch, index) => {
    const beam = ['begin', 'continue', 'continue', 'end'][index];
    const slur = { begin: '<slur type="start"/>', end: '<slur type="stop"/>' }[beam] ?? '';
    return createNoteXml(
      pitch,
      6,
      `<voice>2</voice><staff>2</staff><beam number="1">${beam}</beam><notations>${slur}</notations>`,
    );
  });
  return `${chordXml.repeat(2)}<backup><duration>48</duration></backup>${bassNotes.join('').repeat(2)}`;
}

/** The number of noteheads in each measure of createSongXml. */
export const SONG_NOTEHEADS_PER_MEASURE = 16;

/** Returns "Harbour Light", a song in G for voice and piano with lyrics and chord symbols. */
export function createSongXml(measureCount) {
  const listMeasures = (createMeasureXml, staffCount) =>
    Array.from({ length: measureCount }, (_, index) => {
      const attributesXml = index === 0 ? createAttributesXml({ fifths: 1, staffCount }) : '';
      return attributesXml + createMeasureXml(SONG_BARS[index % SONG_BARS.length]);
    });
  return createScoreXml(
    [
      { name: 'Voice', measures: listMeasures(createVoiceMeasureXml, 1) },
      { name: 'Piano', measures: listMeasures(createPianoMeasureXml, 2) },
    ],
    '<work><work-title>Harbour Light</work-title></work>' +
      '<identification><creator type="composer">Mara Quill</creator></identification>',
  );
}
