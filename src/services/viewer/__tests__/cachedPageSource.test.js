import { createTestStorage } from '../../../../testing/createTestStorage';
import { createMelody } from '../../../../testing/notationFixtures';
import { yieldToEventLoop } from '../../../lib/eventLoop';
import { cachedPageTable, notationTable } from '../../../storage/tables';
import { createScore, deleteScores } from '../../scores';
import { createCachedPageSource } from '../cachedPageSource';

async function waitForWrites(database) {
  await yieldToEventLoop();
  await database.runTransaction(async () => {});
}

async function createOpenedScore() {
  const storage = await createTestStorage();
  const score = await createScore(storage.database, {
    type: 'musicxml',
    title: 'Air',
    notation: createMelody(['1:C5']),
  });
  const page = await createCachedPageSource(storage.database, score).getPage(0);
  await waitForWrites(storage.database);
  return { storage, database: storage.database, score, page };
}

describe('createCachedPageSource', () => {
  it('reopens the first page without reading the notation', async () => {
    const { database, score, page } = await createOpenedScore();
    await database.runTransaction((transaction) =>
      notationTable.deleteRows(transaction, [score.id]),
    );
    expect(await createCachedPageSource(database, score).getPage(0)).toEqual(page);
  });

  it('engraves again in another key', async () => {
    const { database, score, page } = await createOpenedScore();
    const transposedPage = await createCachedPageSource(database, score, {
      transposeSemitones: 2,
    }).getPage(0);
    expect(transposedPage.noteheads[0].y).toBeLessThan(page.noteheads[0].y);
  });

  it('keeps one page for each score', async () => {
    const { database, score } = await createOpenedScore();
    await createCachedPageSource(database, { ...score, title: 'Aria' }).getPage(0);
    await waitForWrites(database);
    expect(
      (await cachedPageTable.selectRows(database)).map(({ page }) => page.shapes[0].text),
    ).toEqual(['Aria']);
  });

  it('deletes the page with its score', async () => {
    const { storage, database, score } = await createOpenedScore();
    await deleteScores(storage, [score.id]);
    expect(await cachedPageTable.selectRows(database)).toEqual([]);
  });

  it('shows the page when it cannot be stored', async () => {
    const { database, score } = await createOpenedScore();
    const warning = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const fullDatabase = {
      ...database,
      runTransaction: () => Promise.reject(new Error('disk is full')),
    };
    const page = await createCachedPageSource(fullDatabase, score, { capoFret: 1 }).getPage(0);
    await waitForWrites(database);
    warning.mockRestore();
    expect(page.noteheads).toHaveLength(1);
  });
});
