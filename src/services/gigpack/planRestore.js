import { hasSameContent, listLookupKeys } from '../../lib/gigpack/compareScores';
import { isPartOfBook } from '../../lib/gigpack/scoreRecord';
import { parseGigset } from '../../lib/setlists/gigset';
import { getScoresById, listScoreIdentities } from '../../storage/scores';
import { withGigpack } from './withGigpack';

/** Returns a function that finds the library's score for each record. No score is found twice. */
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

  function listCandidateIds(record) {
    const similarIds = listLookupKeys(record).flatMap((key) => idsByKey.get(key) ?? []);
    return [
      ...(libraryIds.has(record.id) ? [record.id] : []),
      ...similarIds.filter((id) => !claimedIds.has(id)),
    ];
  }

  function findMatch(record, scoresById) {
    const candidateIds = listCandidateIds(record);
    const sameId = candidateIds.find((id) => hasSameContent(record, scoresById.get(id)));
    if (sameId) {
      claimedIds.add(sameId);
      return { status: 'same', libraryScoreId: sameId };
    }
    return candidateIds.length > 0
      ? { status: 'conflict', libraryScoreId: candidateIds[0] }
      : { status: 'new', libraryScoreId: null };
  }

  return async function findMatches(records) {
    const scoresById = await getScoresById(database, records.flatMap(listCandidateIds));
    return records.map((record) => findMatch(record, scoresById));
  };
}

function addFileDetails(record, filesById) {
  const file = filesById.get(record.fileId);
  return { ...record, contentHash: file?.contentHash, isPartOfBook: isPartOfBook(record, file) };
}

/**
 * Checks a .gigpack and compares it with the library, writing nothing. Resolves to its `manifest`,
 * its `setlistDraft` if it is a shared set, `isLibraryEmpty`, and `scores`, each with the `status`
 * 'new', 'same' or 'conflict' and the `libraryScoreId` that it matches.
 */
export function planRestore({ database, files }, uri, reportProgress) {
  return withGigpack(files, uri, async ({ manifest, filesById, forEachScoreBatch }) => {
    const libraryScores = await listScoreIdentities(database);
    const findMatches = createScoreMatcher(database, libraryScores, manifest.scoreIds);
    const scores = [];

    await forEachScoreBatch(async (records) => {
      const matches = await findMatches(records.map((record) => addFileDetails(record, filesById)));
      records.forEach(({ id, type, title, composer, fileId, backingTrack }, index) => {
        const trackFileId = backingTrack?.fileId;
        scores.push({ id, type, title, composer, fileId, trackFileId, ...matches[index] });
      });
      await reportProgress(scores.length / manifest.scoreIds.length);
    });

    const setlistDraft = manifest.gigset ? parseGigset(manifest.gigset) : null;
    return { manifest, setlistDraft, scores, isLibraryEmpty: libraryScores.length === 0 };
  });
}
