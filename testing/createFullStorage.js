import { createDemoLibrary } from '../dev/demo/demoLibrary';
import { createMarkChange } from '../src/lib/annotations/marks';
import { readImportFile } from '../src/lib/import/readImportFile';
import { createManuscript } from '../src/lib/manuscripts/manuscriptModel';
import { readAllBytes } from '../src/services/files/fileBytes';
import { withStagedFiles } from '../src/services/files/storedFiles';
import { writeMarkChange } from '../src/storage/marks';
import { insertScores } from '../src/storage/scores';
import { commitStagedFile } from '../src/storage/storedFiles';
import { backingTrackTable } from '../src/storage/tables';
import { createPickedPdf } from './createPickedPdf';
import { createTestStorage } from './createTestStorage';

const MUSIC_XML = `<?xml version="1.0"?>
<score-partwise><part-list><score-part id="P1"><part-name>Flute</part-name></score-part></part-list>
<part id="P1"><measure number="1"><attributes><divisions>1</divisions></attributes>
<note><pitch><step>C</step><octave>5</octave></pitch><duration>4</duration><type>whole</type></note>
</measure></part></score-partwise>`;

// One quarter note, middle C.
const MIDI_HEX = '4d546864000000060000000100604d54726b0000000c00903c4060803c0000ff2f00';

/** Returns a pen stroke. `fields` must give its `id` and `scoreId`. */
export function createStroke(fields) {
  const points = [
    [0.2, 0.3, 0.5],
    [0.4, 0.3, 0.7],
  ];
  return { page: 0, tool: 'pen', color: 'red', width: 3, points, createdAt: 1, ...fields };
}

export function addMarks(database, marks) {
  return database.runTransaction((transaction) =>
    writeMarkChange(transaction, createMarkChange({ after: marks })),
  );
}

async function storeFile(storage, fileName, bytes, scoreFields) {
  const [draft] = (await readImportFile({ fileName, bytes })).scores;
  await withStagedFiles(storage, async (staging) => {
    const file = await staging.stageBytes(bytes, fileName.split('.')[1]);
    await storage.database.runTransaction(async (transaction) => {
      await commitStagedFile(transaction, { ...file, pageSizes: draft.pageSizes });
      const drafts = scoreFields.map((fields) => ({ ...draft, fileId: file.id, ...fields }));
      await insertScores(transaction, drafts);
    });
  });
}

async function storePdf(storage, fileName, pageCount, scoreFields) {
  const { uri } = await createPickedPdf(fileName, pageCount);
  const bytes = await readAllBytes(await storage.files.openUri(uri));
  await storeFile(storage, fileName, bytes, scoreFields);
}

function storeTrack(storage, scoreId) {
  return withStagedFiles(storage, async (staging) => {
    const file = await staging.stageBytes(Uint8Array.of(1, 2, 3), 'mp3');
    await storage.database.runTransaction(async (transaction) => {
      await commitStagedFile(transaction, file);
      const track = { scoreId, fileId: file.id, fileName: 'Band.mp3', durationSeconds: 200 };
      await backingTrackTable.insertRows(transaction, [{ ...track, id: 'track', volume: 0.5 }]);
    });
  });
}

/**
 * Returns test storage with every score type, marks, audio, categories and setlists. The scores
 * have the ids 'chart', 'manuscript', 'book', 'song' (pages 3 and 4 of the book), 'image',
 * 'musicxml' and 'midi'.
 */
export async function createFullStorage() {
  const library = createDemoLibrary();
  const storage = await createTestStorage({
    ...library,
    scores: [
      { ...library.scores[0], id: 'chart' },
      { id: 'manuscript', type: 'manuscript', title: 'Sketch', manuscript: createManuscript() },
    ],
  });

  const cropBoxes = { 3: { left: 0.1, top: 0.1, right: 0.9, bottom: 0.9 } };
  await storePdf(storage, 'Book.pdf', 6, [
    { id: 'book' },
    { id: 'song', title: 'Song', firstPageIndex: 2, pageCount: 2, pageOrder: [0, 1, 0], cropBoxes },
  ]);
  await storePdf(storage, 'Photo.pdf', 1, [{ id: 'image', type: 'image' }]);
  const xmlBytes = new Uint8Array(Buffer.from(MUSIC_XML));
  await storeFile(storage, 'Air.musicxml', xmlBytes, [{ id: 'musicxml' }]);
  await storeFile(storage, 'Take.mid', new Uint8Array(Buffer.from(MIDI_HEX, 'hex')), [
    { id: 'midi' },
  ]);
  await storeTrack(storage, 'chart');

  const box = { x: 70, y: 150, width: 220, height: 90 };
  const anchor = { index: 0, partId: null, revisionId: 'revision', box, pageHeight: 1300 };
  const stave = { kind: 'stave', yOffset: 0.4, height: 150, staveCount: 1, createdAt: 1 };
  await addMarks(storage.database, {
    revisions: [{ id: 'revision', scoreId: 'chart', anchorTexts: ['Cmaj7'] }],
    insertions: [{ ...stave, id: 'stave', scoreId: 'song', page: 3 }],
    annotations: [
      createStroke({ id: 'chartStroke', scoreId: 'chart', anchor }),
      createStroke({ id: 'songStroke', scoreId: 'song', page: 3 }),
      createStroke({ id: 'staveStroke', scoreId: 'song', page: 3, insertionId: 'stave' }),
    ],
  });
  return storage;
}
