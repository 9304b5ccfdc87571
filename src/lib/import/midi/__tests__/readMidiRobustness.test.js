import fc from 'fast-check';

import { MAX_MIDI_BYTES } from '../../../../constants/limits';
import { getValueTicks } from '../../../notation/notationModel';
import { getMidiNumber } from '../../../notation/pitches';
import { readMidi } from '../readMidi';
import {
  createMelody,
  createMetaEvent,
  createMidiBytes,
  createNote,
  readTracks,
} from './midiFixtures';

const RUN_OPTIONS = { seed: 8, numRuns: 300 };

const VALID_BYTES = createMidiBytes([
  [
    createMetaEvent('trackName', { text: 'Title' }),
    createMetaEvent('timeSignature', { numerator: 3, denominator: 4 }),
    createMetaEvent('keySignature', { key: 2, scale: 0 }),
    createMetaEvent('setTempo', { microsecondsPerBeat: 600_000 }),
  ],
  [createMetaEvent('lyrics', { text: 'la ' }), ...createMelody([62, 64, 66, 43, 69, 71], 1 / 3)],
  createNote(38, 0, 1, 9),
]);

async function getErrorCode(bytes) {
  try {
    await readMidi({ fileName: 'a.mid', bytes });
    return null;
  } catch (error) {
    if (error.name !== 'ImportError') throw error;
    return error.code;
  }
}

describe('refusals', () => {
  test('every truncation of a file is damaged', async () => {
    const codes = await Promise.all(
      Array.from(VALID_BYTES, (_, end) => getErrorCode(VALID_BYTES.subarray(0, end))),
    );
    expect(new Set(codes)).toEqual(new Set(['damaged']));
  });

  test('a file without notes is damaged', async () => {
    expect(await getErrorCode(createMidiBytes([[]]))).toBe('damaged');
  });

  test('an event length that overflows to a negative number is damaged', async () => {
    const header = createMidiBytes([[]]).subarray(0, 18);
    const textEvent = [0, 0xff, 0x01, 0x8f, 0xff, 0xff, 0xff, 0x78];
    expect(await getErrorCode(Uint8Array.from([...header, 0, 0, 0, 8, ...textEvent]))).toBe(
      'damaged',
    );
  });

  test('a file over the size limit is too large', async () => {
    expect(await getErrorCode(new Uint8Array(MAX_MIDI_BYTES + 1))).toBe('tooLarge');
  });

  test('a small file that lasts 100,000 bars is too large', async () => {
    expect(await getErrorCode(createMidiBytes([createNote(60, 400_000, 1)]))).toBe('tooLarge');
  });

  test('a cluster held for thousands of bars is too large', async () => {
    const notes = Array.from({ length: 100 }, (_, number) => createNote(number, 0, 20_000));
    expect(await getErrorCode(createMidiBytes([notes.flat()]))).toBe('tooLarge');
  });
});

test('corrupted bytes give a score or an ImportError', async () => {
  const corruptions = fc.array(fc.tuple(fc.nat(VALID_BYTES.length - 1), fc.nat(255)), {
    minLength: 1,
    maxLength: 4,
  });
  const property = fc.asyncProperty(corruptions, async (changes) => {
    const bytes = VALID_BYTES.slice();
    for (const [offset, value] of changes) bytes[offset] = value;
    expect([null, 'damaged', 'tooLarge']).toContain(await getErrorCode(bytes));
  });
  await fc.assert(property, { ...RUN_OPTIONS, numRuns: 1500 });
});

test('a long file lets other tasks run while it is read', async () => {
  const notes = Array.from({ length: 20_000 }, (_, index) => createNote(60, index / 4, 0.25));
  const bytes = createMidiBytes([notes.flat()]);
  const onTimeout = jest.fn();
  setTimeout(onTimeout, 0);
  await readMidi({ fileName: 'a.mid', bytes });
  expect(onTimeout).toHaveBeenCalled();
});

describe('any performance', () => {
  const performances = fc.record({
    meter: fc.record({
      numerator: fc.integer({ min: 1, max: 12 }),
      denominator: fc.constantFrom(2, 4, 8, 16),
    }),
    meterStart: fc.nat(40).map((sixteenthCount) => sixteenthCount / 4),
    stepCount: fc.constantFrom(3, 4, 6, 12, 24, 97),
    notes: fc.array(fc.tuple(fc.nat(127), fc.nat(48), fc.nat(24)), { minLength: 1, maxLength: 40 }),
  });

  async function assertVoices(checkVoices) {
    const property = fc.asyncProperty(
      performances,
      async ({ meter, meterStart, stepCount, notes }) => {
        const events = notes.flatMap(([number, start, length]) =>
          createNote(number, start / stepCount, length / stepCount),
        );
        const draft = await readTracks([
          [createMetaEvent('timeSignature', meter, meterStart), ...events],
        ]);
        const voices = draft.notation.measures.flatMap(({ duration, staves }) =>
          staves.flatMap((staff) =>
            staff.voices.map((voice, index) => ({ duration, voice, index })),
          ),
        );
        checkVoices(voices, notes);
      },
    );
    await fc.assert(property, RUN_OPTIONS);
  }

  function sumVoiceTicks(voice) {
    let tupletNoteCount = 0;
    return voice.reduce((sum, { value, dots, tuplets }) => {
      tupletNoteCount = tuplets ? tuplets[0].noteCount : tupletNoteCount - 1;
      return sum + getValueTicks(value, dots) / (tupletNoteCount > 0 ? 1.5 : 1);
    }, 0);
  }

  test('prints exactly the pitches that were played', async () => {
    await assertVoices((voices, notes) => {
      const heads = voices.flatMap(({ voice }) => voice.flatMap((note) => note.heads ?? []));
      expect(new Set(heads.map(({ pitch }) => getMidiNumber(pitch)))).toEqual(
        new Set(notes.map(([noteNumber]) => noteNumber)),
      );
    });
  });

  test('fills each bar exactly with its first voice', async () => {
    await assertVoices((voices) => {
      for (const { duration, voice } of voices.filter(({ index }) => index === 0)) {
        expect(sumVoiceTicks(voice)).toBe(duration);
      }
    });
  });
});
