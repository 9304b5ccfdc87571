// The fixtures were written by the release that introduced each format. Never regenerate them.
import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createPickedFile } from '../../../testing/createMemoryFiles';
import { createTestStorage } from '../../../testing/createTestStorage';
import { restoreUri } from '../../../testing/gigpacks';
import { openTestConnection } from '../../../testing/openTestConnection';
import { composePage } from '../../lib/pages/composePage';
import { layoutScore } from '../../lib/pages/layoutScore';
import { getBackingTrack } from '../backingTracks';
import { listCountedCategories } from '../categories';
import { createDatabase } from '../createDatabase';
import { selectMarks } from '../marks';
import { getScore } from '../scores';
import { getSetlist, listSetlists } from '../setlists';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../../testing/fixtures/version1');
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'gigstave-formats-'));

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function openDatabaseFixture() {
  const databasePath = path.join(temporaryDirectory, 'library.db');
  copyFileSync(path.join(FIXTURE_DIRECTORY, 'library.db'), databasePath);
  return createDatabase(openTestConnection(databasePath));
}

async function restoreBackupFixture() {
  const storage = await createTestStorage();
  const bytes = readFileSync(path.join(FIXTURE_DIRECTORY, 'backup.gigpack'));
  await restoreUri(storage, createPickedFile('backup.gigpack', bytes).uri);
  return storage.database;
}

describe.each([
  ['a version 1 database', openDatabaseFixture],
  ['a version 1 .gigpack', restoreBackupFixture],
])('%s', (_, openFixture) => {
  let database;
  beforeAll(async () => {
    database = await openFixture();
  });

  async function composeScorePage(scoreId, pageIndex) {
    const score = await getScore(database, scoreId);
    const marks = await selectMarks(database, scoreId);
    return composePage(layoutScore(score).pages[pageIndex], { score, marks });
  }

  test('has a chart whose bars all parse', async () => {
    const layout = layoutScore(await getScore(database, 'chart'));
    expect(layout).toMatchObject({ measureCount: 30, unknownTokens: [] });
  });

  test.each([
    ['manuscript', 3],
    ['musicxml', 1],
    ['midi', 1],
  ])('has a %s score with %d notes', async (scoreId, noteCount) => {
    expect((await composeScorePage(scoreId, 0)).page.noteheads).toHaveLength(noteCount);
  });

  test('lists the parts of imported notation in its score', async () => {
    const { parts, notation } = await getScore(database, 'musicxml');
    expect(parts).toEqual(notation.parts);
  });

  test('has a song of a book with its page order', async () => {
    const { pages } = layoutScore(await getScore(database, 'song'));
    expect(pages.map((page) => page.filePageIndex)).toEqual([2, 3, 2]);
  });

  test('has a stroke anchored to a chart', async () => {
    expect((await composeScorePage('chart', 0)).placedAnnotations).toHaveLength(1);
  });

  test('has a stave inserted in a PDF', async () => {
    const { segments } = await composeScorePage('song', 1);
    expect(segments.map(({ kind }) => kind)).toEqual(['source', 'insertion', 'source']);
  });

  test('has a backing track', async () => {
    expect(await getBackingTrack(database, 'chart')).toMatchObject({ fileName: 'Band.mp3' });
  });

  test('has categories with their scores', async () => {
    expect(await listCountedCategories(database)).toContainEqual(
      expect.objectContaining({ name: 'Jazz', scoreCount: 1 }),
    );
  });

  test('has a setlist item with its note', async () => {
    const { id } = (await listSetlists(database)).find(({ name }) => name.startsWith('Friday'));
    expect((await getSetlist(database, id)).items[3]).toMatchObject({
      scoreId: 'chart',
      performanceNote: 'Maya sings, 4-bar intro',
    });
  });
});
