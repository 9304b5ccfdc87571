import { readMidi } from '../readMidi';
import {
  createMelody,
  createMetaEvent,
  createMidiBytes,
  createNote,
  formatStaff,
  readTracks,
} from './midiFixtures';

const MELODY = createMelody([60, 62, 64, 65]);
const SCALE_OF_C = [60, 62, 64, 65, 67, 69, 71, 72];

function createText(type, text, start) {
  return createMetaEvent(type, { text }, start);
}

function createMeter(numerator, denominator, start) {
  return createMetaEvent('timeSignature', { numerator, denominator }, start);
}

function listPartNames(draft) {
  return draft.notation.parts.map(({ name }) => name);
}

function listLyrics(draft, staffIndex) {
  return draft.notation.measures[0].staves[staffIndex].voices[0]
    .flatMap(({ lyrics = [] }) => lyrics)
    .map(({ text, hasHyphen }) => (hasHyphen ? `${text}-` : text));
}

describe('containers', () => {
  test('a file with no meta events is in 4/4 at 120, named after the file', async () => {
    expect(await readTracks([MELODY])).toMatchObject({
      type: 'midi',
      title: 'Test tune',
      timeSig: '4/4',
      tempoBpm: 120,
      durationSeconds: 2,
    });
  });

  test('each channel of a format 0 file is a part', async () => {
    const flute = { type: 'programChange', start: 0, channel: 1, programNumber: 73 };
    const draft = await readTracks([[flute, ...MELODY, ...createNote(79, 0, 4, 1)]], 0);
    expect(listPartNames(draft)).toEqual(['Piano', 'Flute']);
  });

  test('the tracks of a format 2 file follow one another', async () => {
    expect(formatStaff(await readTracks([MELODY, createNote(72, 0, 4)], 2), 1)).toEqual([
      '',
      'C5/1',
    ]);
  });

  test('progress is reported before each part', async () => {
    const onProgress = jest.fn();
    await readMidi({ fileName: 'a.mid', bytes: createMidiBytes([MELODY, MELODY]) }, { onProgress });
    expect(onProgress.mock.calls.flat()).toEqual([0, 0.5]);
  });

  test('an RMID file is unwrapped', async () => {
    const midiBytes = createMidiBytes([MELODY]);
    const header = Buffer.from('RIFF\0\0\0\0RMIDdata\0\0\0\0', 'latin1');
    header.writeUInt32LE(midiBytes.length, 16);
    const bytes = Uint8Array.from([...header, ...midiBytes]);
    expect(formatStaff(await readMidi({ fileName: 'a.rmi', bytes }))).toEqual([
      'C4/4 D4/4 E4/4 F4/4',
    ]);
  });
});

describe('rhythm', () => {
  test('notes played near the beat land on it', async () => {
    const draft = await readTracks([[...createNote(60, 0.02, 1.8), ...createNote(62, 1.98, 1.9)]]);
    expect(formatStaff(draft)).toEqual(['C4/2 D4/2']);
  });

  test('three notes in a beat are a triplet', async () => {
    const draft = await readTracks([createMelody([60, 62, 64], 1 / 3)]);
    expect(formatStaff(draft)).toEqual(['(3)C4/8 D4/8 E4/8 r/4 r/2']);
  });

  test('the eighths of 6/8 are not triplets', async () => {
    const draft = await readTracks([[createMeter(6, 8), ...createMelody([60, 62, 64], 0.5)]]);
    expect(formatStaff(draft)).toEqual(['C4/8 D4/8 E4/8 r/4.']);
  });

  test('a note is tied over the barline', async () => {
    expect(formatStaff(await readTracks([createNote(60, 3, 2)]))).toEqual([
      'r/2 r/4 C4/4~',
      'C4/4 r/4 r/2',
    ]);
  });

  test('a strummed chord has one onset', async () => {
    const notes = [60, 64, 67].flatMap((number, index) => createNote(number, index * 0.03, 3.9));
    expect(formatStaff(await readTracks([notes]))).toEqual(['C4+E4+G4/1']);
  });

  test('a note held under a melody is a second voice', async () => {
    const draft = await readTracks([[...createNote(60, 0, 4), ...createMelody([72, 74], 2)]]);
    expect(formatStaff(draft)).toEqual(['C5/2 D5/2 & C4/1']);
  });

  test('a meter change starts at its bar', async () => {
    const draft = await readTracks([[createMeter(3, 4, 4), ...createNote(60, 0, 7)]]);
    expect(draft.notation.measures.map(({ timeSig }) => timeSig)).toEqual(['4/4', '3/4']);
  });

  test.each([
    [6, 8, 80],
    [2, 2, 60],
    [13, 8, 240],
  ])(
    '120 quarter notes a minute in %i/%i are %i beats',
    async (numerator, denominator, expected) => {
      expect((await readTracks([[createMeter(numerator, denominator), ...MELODY]])).tempoBpm).toBe(
        expected,
      );
    },
  );

  test("a pickup's meter is not the score's", async () => {
    const draft = await readTracks([[createMeter(1, 8), createMeter(3, 4, 0.5), ...MELODY]]);
    expect(draft.timeSig).toBe('3/4');
  });

  test('silent bars before the first note are dropped', async () => {
    expect(formatStaff(await readTracks([createNote(60, 8, 4)]))).toEqual(['C4/1']);
  });

  test('free playing is labelled approximate', async () => {
    const notes = [0.12, 0.87, 1.42, 2.18, 2.91, 3.58].flatMap((start) =>
      createNote(60, start, 0.3),
    );
    expect((await readTracks([notes])).styleLabel).toBe('Approximate rhythm');
  });

  test('a track that is steadily late is not approximate', async () => {
    const notes = Array.from({ length: 16 }, (_, index) => createNote(60, index + 0.07, 0.9));
    expect((await readTracks([notes.flat()])).styleLabel).toBe('');
  });
});

describe('pitch', () => {
  test.each([
    [-5, 'Gb4/1'],
    [2, 'F#4/1'],
    [-7, 'Gb4/1'],
  ])('a black key is spelled for a signature of %i', async (key, expected) => {
    const signature = createMetaEvent('keySignature', { key, scale: 0 });
    expect(formatStaff(await readTracks([[signature, ...createNote(66, 0, 4)]]))).toEqual([
      expected,
    ]);
  });

  test.each([
    ['falls', [69, 68, 67, 60], 'A4/4 Ab4/4 G4/4 C4/4'],
    ['repeats and then falls', [68, 68, 67, 60], 'Ab4/4 Ab4/4 G4/4 C4/4'],
    ['rises', [62, 63, 64, 60], 'D4/4 D#4/4 E4/4 C4/4'],
  ])('a chromatic note that %s is spelled in that direction', async (_, noteNumbers, expected) => {
    const draft = await readTracks([createMelody([...SCALE_OF_C, ...noteNumbers])]);
    expect(formatStaff(draft).at(-1)).toBe(expected);
  });

  test.each([
    [[65, 68, 72], 'F4+Ab4+C5/1'],
    [[64, 68, 71], 'E4+G#4+B4/1'],
    [[71, 75, 78], 'B4+D#5+F#5/1'],
  ])('the chord %j is spelled in thirds', async (noteNumbers, expected) => {
    const chord = noteNumbers.flatMap((noteNumber) => createNote(noteNumber, 8, 4));
    const draft = await readTracks([[...createMelody(SCALE_OF_C), ...chord]]);
    expect(formatStaff(draft).at(-1)).toBe(expected);
  });

  test("a minor key's leading note stays sharp when it falls", async () => {
    const signature = createMetaEvent('keySignature', { key: 0, scale: 1 });
    expect(formatStaff(await readTracks([[signature, ...createMelody([68, 67], 2)]]))).toEqual([
      'G#4/2 G4/2',
    ]);
  });

  test('C flat keeps the octave of its letter', async () => {
    const signature = createMetaEvent('keySignature', { key: -6, scale: 0 });
    expect(formatStaff(await readTracks([[signature, ...createNote(71, 0, 4)]]))).toEqual([
      'Cb5/1',
    ]);
  });

  test('a file without a key takes it from its notes', async () => {
    expect((await readTracks([createMelody([62, 64, 66, 67, 69, 71, 73, 74, 69, 62])])).key).toBe(
      'D',
    );
  });

  test('a piano is split between a treble and a bass staff', async () => {
    const draft = await readTracks([[...createNote(43, 0, 4), ...createNote(72, 0, 4)]]);
    expect([formatStaff(draft, 0), formatStaff(draft, 1)]).toEqual([['C5/1'], ['G2/1']]);
  });

  test("a drum's stem points up", async () => {
    const [staff] = (await readTracks([createNote(42, 0, 0.1, 9)])).notation.measures[0].staves;
    expect(staff.voices[0][0].stem).toBe('up');
  });

  test('a left hand high above the bass staff changes to the treble clef', async () => {
    const { measures } = (await readTracks([createNote(84, 0, 8), createMelody([48, 68], 4)]))
      .notation;
    expect(measures.map(({ staves }) => staves[1].clef)).toEqual(['bass', 'treble']);
  });

  test('a hi-hat is a cross on a percussion staff', async () => {
    const [staff] = (await readTracks([createNote(42, 0, 0.1, 9)])).notation.measures[0].staves;
    expect([staff.clef, staff.voices[0][0].heads]).toEqual([
      'percussion',
      [{ pitch: 'G5', shape: 'x' }],
    ]);
  });
});

describe('a keyboard on two tracks', () => {
  const RIGHT_HAND = createNote(72, 0, 4);
  const LEFT_HAND = createNote(48, 0, 4);

  function readNamedTracks(upperName, lowerName) {
    return readTracks([
      [createText('trackName', upperName), ...RIGHT_HAND],
      [createText('trackName', lowerName), ...LEFT_HAND],
    ]);
  }

  test.each([
    ['', ''],
    ['Piano right', 'Piano left'],
    ['Piano (R.H.)', 'Piano (L.H.)'],
    ['Right hand', 'Left hand'],
  ])('is one part with two staves for the names "%s" and "%s"', async (upperName, lowerName) => {
    const draft = await readNamedTracks(upperName, lowerName);
    expect(draft.notation.parts).toEqual([{ id: 'P1', name: 'Piano', staffCount: 2 }]);
  });

  test('has its right hand on the upper staff', async () => {
    expect(formatStaff(await readTracks([LEFT_HAND, RIGHT_HAND]), 0)).toEqual(['C5/1']);
  });

  test('is not assumed of two singers with the default program', async () => {
    expect(listPartNames(await readNamedTracks('Soprano', 'Bass'))).toEqual(['Soprano', 'Bass']);
  });
});

describe('text', () => {
  test('the name of a first track without notes is the title', async () => {
    expect((await readTracks([[createText('trackName', 'Minuet')], MELODY])).title).toBe('Minuet');
  });

  test('parts of one name are numbered', async () => {
    const track = [createText('trackName', 'Violin'), ...MELODY];
    expect(listPartNames(await readTracks([track, track]))).toEqual(['Violin 1', 'Violin 2']);
  });

  test('karaoke headers give the title and the composer', async () => {
    const headers = [createText('text', '@TLullaby'), createText('text', '@TBrahms')];
    expect(await readTracks([headers, MELODY])).toMatchObject({
      title: 'Lullaby',
      composer: 'Brahms',
    });
  });

  test('karaoke words go under the part that has their rhythm', async () => {
    const words = ['\\Twin', 'kle', ' star'].map((text, start) => createText('text', text, start));
    const draft = await readTracks([
      [createText('text', '@K'), ...words],
      createNote(48, 0, 4),
      MELODY,
    ]);
    expect(listLyrics(draft, 1)).toEqual(['Twin-', 'kle', 'star']);
  });

  test('lyrics in UTF-8 are decoded', async () => {
    const byteText = Buffer.from('für').toString('latin1');
    expect(listLyrics(await readTracks([[createText('lyrics', byteText), ...MELODY]]), 0)).toEqual([
      'für',
    ]);
  });

  test('lyrics in another encoding are left out with a warning', async () => {
    expect((await readTracks([[createText('lyrics', 'f\xFCr'), ...MELODY]])).warnings).toEqual([
      'The lyrics could not be read and were left out.',
    ]);
  });
});
