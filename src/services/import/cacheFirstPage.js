import { createScoreEntry, createSong } from '../../lib/viewer/songs';
import { createCachedPageSource } from '../viewer/cachedPageSource';
import { loadSongData } from '../viewer/songData';

/**
 * Engraves and stores the first page of newly imported notation as the viewer will ask for it, so
 * that its first opening is as quick as the later ones. It never rejects: the score is already
 * stored, and the viewer reports a page that cannot be drawn.
 */
export async function cacheFirstPage(storage, scoreId, settings) {
  try {
    const data = await loadSongData(storage, scoreId);
    const { score, viewOptions } = createSong(createScoreEntry(data.score), { data, settings });
    const source = createCachedPageSource(storage.database, score, viewOptions);
    await source.getPage(0, { isBackground: true });
  } catch (error) {
    console.warn(`first page of scoreId ${scoreId} was not engraved: ${error.message}`);
  }
}
