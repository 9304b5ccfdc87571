import { version as appVersion } from '../../../package.json';
import { resolveViewOptions } from '../../lib/chords/instruments';
import { yieldToEventLoop } from '../../lib/eventLoop';
import { getCachedPage } from '../../storage/cachedPages';
import { cachedPageTable } from '../../storage/tables';
import { createStoredPageSource } from './storedPageSource';

// Imported notation never changes, so these decide its pages. A release may change the engraver.
function getCacheKey(score, viewOptions) {
  const { title, composer, styleLabel, key } = score;
  const options = resolveViewOptions(score, viewOptions);
  return JSON.stringify([appVersion, title, composer, styleLabel, key, options]);
}

async function storePage(database, row) {
  // The page is shown first.
  await yieldToEventLoop();
  await database.runTransaction((transaction) => cachedPageTable.insertRows(transaction, [row]));
}

/**
 * Returns the score's page source. The first page of imported notation is kept in the database, so
 * that the score reopens without reading its notation or loading the engraver.
 */
export function createCachedPageSource(database, score, viewOptions) {
  const source = createStoredPageSource(database, score, viewOptions);
  if (!score.parts) return source;
  const cacheKey = getCacheKey(score, viewOptions);
  let firstPage = null;

  async function loadFirstPage(options) {
    const cachedPage = await getCachedPage(database, score.id, cacheKey);
    if (cachedPage) return cachedPage;
    const page = await source.getPage(0, options);
    // A full disk or a deleted score must not interrupt a performance: the page is engraved again.
    storePage(database, { scoreId: score.id, cacheKey, page }).catch((error) =>
      console.warn(`first page of scoreId ${score.id} was not cached: ${error.message}`),
    );
    return page;
  }

  return {
    getPageCount: source.getPageCount,
    async getPage(pageIndex, options) {
      if (pageIndex > 0) return source.getPage(pageIndex, options);
      firstPage ??= await loadFirstPage(options);
      return firstPage;
    },
  };
}
