import { cachedPageTable } from './tables';

/** Returns the page that was cached for the score under `cacheKey`, or null. */
export async function getCachedPage(reader, scoreId, cacheKey) {
  const row = await cachedPageTable.selectRow(reader, 'scoreId = ? AND cacheKey = ?', [
    scoreId,
    cacheKey,
  ]);
  return row?.page ?? null;
}
