import { hasSameContent, listLookupKeys } from '../../lib/gigpack/compareScores';
import { isPartOfBook } from '../../lib/gigpack/scoreRecord';
import { parseGigset } from '../../lib/setlists/gigset';
import { getScore, listScoreIdentities } from '../../storage/scores';
import { withGigpack } from './withGigpack';

/** Returns a function that finds the library's score for a record. No score is found twice. */
function createScoreMatcher(database, libraryScores, archiveScoreIds) {
  const libraryIds = new Set(libraryScores.map((score) => score.id));
  // A score that the archive has under its own id belongs to that record alone.
  const claimedIds = new Set(archiveScoreIds);
  const idsByKey = new Map();
  for (const score of libraryScores) {
    for (const key of listLookupKeys(score)) {
      idsByKey.set(key, [...(idsByKey.get(key) ?? []), score.id]);
    }
  }

  return async function findMatch(record) {
    const similarIds = listLookupKeys(record).flatMap((key) => idsByKey.get(key) ?? []);
    const candidateIds = [
      ...(libraryIds.has(record.id) ? [record.id] : []),
      ...similarIds.filter((id) => !claimedIds.has(id)),
    ];
    for (const candidateId of candidateIds) {
      if (hasSameContent(record, await getScore(database, candidateId))) {
        claimedIds.add(candidateId);
        return { status: 'same', libraryScoreId: candidateId };
      }
    }
    return candidateIds.length > 0
      ? { status: 'conflict', libraryScoreId: candidateIds[0] }
      : { status: 'new', libraryScoreId: null };
  };
}

/**
 * Checks a .gigpack and compares it with the library, writing nothing. Resolves to its `manifest`,
 * its `setlistDraft` if it is a shared set, `isLibraryEmpty`, and `scores`, each with the `status`
 * 'new', 'same' or 'conflict' and the `libraryScoreId` that it matches.
 */
export function planRestore({ database, files }, uri, reportProgress) {
  return withGigpack(files, uri, async ({ manifest, filesById, forEachScoreBatch }) => {
    const libraryScores = await listScoreIdentities(database);
    const findMatch = createScoreMatcher(database, libraryScores, manifest.scoreIds);
    const scores = [];

    await forEachScoreBatch(async (records) => {
      for (const record of records) {
        const { id, type, title, composer, fileId, backingTrack } = record;
        const file = filesById.get(fileId);
        const match = await findMatch({
          ...record,
          contentHash: file?.contentHash,
          isPartOfBook: isPartOfBook(record, file),
        });
        const trackFileId = backingTrack?.fileId;
        scores.push({ id, type, title, composer, fileId, trackFileId, ...match });
        await reportProgress(scores.length / manifest.scoreIds.length);
      }
    });

    const setlistDraft = manifest.gigset ? parseGigset(manifest.gigset) : null;
    return { manifest, setlistDraft, scores, isLibraryEmpty: libraryScores.length === 0 };
  });
}
