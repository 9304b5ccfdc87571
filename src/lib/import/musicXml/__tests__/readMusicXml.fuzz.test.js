import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import {
  createAttributesXml,
  createDirectionXml,
  createHarmonyXml,
  createNoteXml,
  createScoreXml,
  createSongXml,
} from '../../../../../testing/musicXmlFixtures';
import { createNotationLayout } from '../../../notation/createNotationLayout';
import { readMusicXml } from '../readMusicXml';

const FUZZ_OPTIONS = { seed: 5, numRuns: 150 };
const SONG_XML = createSongXml(2);

const action = fc.constantFrom('start', 'stop', 'continue');
const noteChildXml = fc.oneof(
  fc.constantFrom(
    '<chord/>',
    '<grace slash="yes"/>',
    '<cue/>',
    '<dot/>',
    '<tie type="start"/>',
    '<stem>none</stem>',
    '<stem>down</stem>',
    '<voice>2</voice>',
    '<staff>2</staff>',
    '<notehead>x</notehead>',
    '<accidental parentheses="yes">sharp</accidental>',
    '<lyric><syllabic>begin</syllabic><text>la</text><extend/></lyric>',
    '<time-modification><actual-notes>3</actual-notes><normal-notes>2</normal-notes></time-modification>',
    '<notations><fermata/><arpeggiate/><articulations><accent/></articulations><ornaments><tremolo>2</tremolo></ornaments></notations>',
  ),
  fc.constantFrom('begin', 'continue', 'end').map((beam) => `<beam>${beam}</beam>`),
  fc
    .tuple(fc.constantFrom('slur', 'tuplet', 'slide', 'wavy-line'), action)
    .map(([name, type]) => `<notations><${name} type="${type}"/></notations>`),
);
const noteXml = fc
  .tuple(
    fc.constantFrom(null, 'C1', 'F#4', 'G4', 'Bb5', 'C8'),
    fc.constantFrom(3, 4, 6, 12, 48),
    fc.array(noteChildXml, { maxLength: 4 }),
  )
  .map(([pitch, duration, children]) => createNoteXml(pitch, duration, children.join('')));
const otherXml = fc.oneof(
  fc.constantFrom(
    '<backup><duration>18</duration></backup>',
    '<forward><duration>7</duration></forward>',
    createHarmonyXml('C', 'minor', '<offset>99</offset>'),
    '<attributes><clef><sign>C</sign></clef><key><fifths>-4</fifths></key></attributes>',
    '<attributes><time><beats>3+2</beats><beat-type>8</beat-type></time><measure-style><multiple-rest>3</multiple-rest></measure-style></attributes>',
    '<barline><ending type="start" number="1"/><repeat direction="backward"/></barline>',
  ),
  fc
    .constantFrom(
      '<wedge type="crescendo"/>',
      '<wedge type="stop"/>',
      '<octave-shift type="down" size="15"/>',
      '<octave-shift type="stop"/>',
      '<dynamics><sfz/></dynamics>',
      '<pedal type="change"/>',
      '<words>Allegro</words>',
      '<coda/>',
    )
    .map(createDirectionXml),
);
const measureXml = fc
  .array(fc.oneof({ arbitrary: noteXml, weight: 3 }, { arbitrary: otherXml, weight: 1 }), {
    maxLength: 14,
    size: 'max',
  })
  .map((elements) => elements.join(''));

/** Returns the draft, or null after an ImportError. Any other error fails the test. */
async function readDraftOrNull(bytes) {
  try {
    return await readMusicXml({ fileName: 'fuzz.xml', bytes });
  } catch (error) {
    if (error.name !== 'ImportError') throw error;
    return null;
  }
}

/** Engraves a draft, checks that every coordinate is a number, and returns the notehead count. */
function engraveDraft(draft) {
  if (!draft?.notation) return 0;
  const layout = createNotationLayout(JSON.parse(JSON.stringify(draft.notation)), {
    displaySemitones: 1,
  });
  let noteheadCount = 0;
  for (let pageIndex = 0; layout.getPage(pageIndex); pageIndex += 1) {
    const page = layout.getPage(pageIndex);
    expect(JSON.stringify(page)).not.toMatch(/null|NaN|Infinity/);
    noteheadCount += page.noteheads.length;
  }
  return noteheadCount;
}

describe('readMusicXml on generated input', () => {
  it('draws every note of any well-formed sequence of elements', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(measureXml, { minLength: 1, maxLength: 4 }),
        async ([first, ...rest]) => {
          const xml = createScoreXml([
            { measures: [createAttributesXml({ staffCount: 2 }) + first, ...rest] },
          ]);
          expect(
            engraveDraft(await readMusicXml({ fileName: 'fuzz.xml', bytes: strToU8(xml) })),
          ).toBe(xml.split('<pitch>').length - 1);
        },
      ),
      FUZZ_OPTIONS,
    );
  });

  it('engraves or refuses a song with wrong values', async () => {
    const value = fc.constantFrom(
      '',
      '0',
      '-1',
      '0.3',
      '99',
      '1e9',
      'ten',
      'constructor',
      '__proto__',
      'long',
    );
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(fc.nat(), value), { minLength: 1, maxLength: 6 }),
        async (edits) => {
          // The odd pieces are the texts of elements and the values of attributes.
          const pieces = SONG_XML.split(/((?<=>)[^<\n]+(?=<)|(?<==")[^"]+)/);
          edits.forEach(
            ([index, text]) => (pieces[1 + 2 * (index % Math.floor(pieces.length / 2))] = text),
          );
          engraveDraft(await readDraftOrNull(strToU8(pieces.join(''))));
        },
      ),
      FUZZ_OPTIONS,
    );
  });

  it.each([
    ['plain', strToU8(SONG_XML)],
    ['zipped', zipSync({ 'song.xml': strToU8(SONG_XML) }, { mtime: '2020-01-01' })],
  ])('engraves or refuses a %s song with corrupted bytes', async (_, bytes) => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)), { minLength: 1, maxLength: 3 }),
        async (edits) => {
          const corruptedBytes = bytes.slice();
          edits.forEach(([index, byte]) => (corruptedBytes[index] = byte));
          engraveDraft(await readDraftOrNull(corruptedBytes));
        },
      ),
      FUZZ_OPTIONS,
    );
  });
});
