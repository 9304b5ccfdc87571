import { createId } from '../../storage/createId';
import { findChartsByTitle, findEqualSetlistId } from '../../storage/importDuplicates';
import { findScoresByFileHash, insertScores } from '../../storage/scores';
import { insertSetlist } from '../../storage/setlists';
import { commitStagedFile } from '../../storage/storedFiles';
import { withStagedFiles } from '../files/storedFiles';

const SCORES_PER_BATCH = 100;
const PLAYLIST_KINDS = new Set(['ireal', 'songbookPro']);
const EXTENSIONS_BY_KIND = { pdf: 'pdf', midi: 'mid', musicXml: 'musicxml' };

function stageDraftFile(staging, draft, { kind, original }) {
  if (draft.fileBytes) return staging.stageBytes(draft.fileBytes, 'pdf');
  if (!EXTENSIONS_BY_KIND[kind]) return null;
  const isCompressed = kind === 'musicXml' && String.fromCharCode(original.bytes[0]) === 'P';
  const source = { uri: original.uri, byteCount: original.bytes.length };
  return staging.stageCopy(source, isCompressed ? 'mxl' : EXTENSIONS_BY_KIND[kind]);
}

// Two scores are the same when their files are equal or, without a file, their title and source.
function getIdentity({ title, source }, stagedFile) {
  return stagedFile?.contentHash ?? `${title}\n${source}`;
}

async function findExistingScores(database, candidates) {
  const titles = candidates.map(({ draft }) => draft.title);
  const charts = await findChartsByTitle(database, titles);
  const scoresByIdentity = new Map(charts.map((chart) => [getIdentity(chart), chart]));
  for (const { stagedFile } of candidates.filter((candidate) => candidate.stagedFile)) {
    const [score] = await findScoresByFileHash(database, stagedFile.contentHash);
    if (score) scoresByIdentity.set(stagedFile.contentHash, score);
  }
  return scoresByIdentity;
}

// Gives each candidate the `score` that stands for it, and marks those that must be inserted.
function assignScores(candidates, existingScores, copiedIndexes) {
  const newScores = new Map();
  return candidates.map(({ draft, stagedFile }, index) => {
    const identity = getIdentity(draft, stagedFile);
    const existingScore = existingScores.get(identity);
    const isSkipped = copiedIndexes ? !copiedIndexes.includes(index) : Boolean(existingScore);
    if (isSkipped) return { score: existingScore, isDuplicate: !copiedIndexes };
    if (newScores.has(identity)) return { score: newScores.get(identity) };

    // A copy shares the file that the library already has.
    const fileId = existingScore?.fileId ?? stagedFile?.id;
    const score = { ...draft, id: createId(), fileId };
    newScores.set(identity, score);
    return { score, isNew: true, newFile: existingScore ? null : stagedFile };
  });
}

function linkSetlist(setlist, assignments) {
  const items = setlist.items.map(({ scoreIndex, ...item }) =>
    scoreIndex === undefined ? item : { ...item, scoreId: assignments[scoreIndex].score.id },
  );
  return { ...setlist, items };
}

async function insertPlaylist(transaction, setlist) {
  const scoreIds = setlist.items.map(({ scoreId }) => scoreId ?? null);
  const existingId = await findEqualSetlistId(transaction, setlist.name, scoreIds);
  const id = existingId ?? (await insertSetlist(transaction, setlist)).id;
  return { id, name: setlist.name, isNew: existingId === null };
}

async function insertContent(transaction, { newAssignments, playlists, reportProgress }) {
  for (const { newFile, score } of newAssignments) {
    if (newFile) await commitStagedFile(transaction, { ...newFile, pageSizes: score.pageSizes });
  }
  for (let index = 0; index < newAssignments.length; index += SCORES_PER_BATCH) {
    await reportProgress(index / newAssignments.length);
    const batch = newAssignments.slice(index, index + SCORES_PER_BATCH);
    await insertScores(
      transaction,
      batch.map(({ score }) => score),
    );
  }
  const setlists = [];
  for (const playlist of playlists) setlists.push(await insertPlaylist(transaction, playlist));
  return setlists;
}

function summarizeScore({ id, type, title, pageCount }) {
  return { id, type, title, pageCount };
}

/**
 * Stores what `readImportFile` read, in one transaction. A score that the library already has is
 * not added. To add copies of those, call again with their indexes as `copiedIndexes`.
 *
 * Resolves to `{ addedScores, duplicates, setlists, setlistDrafts }`. A duplicate is the library's
 * score plus the draft's `index`. A playlist brings all its songs, so it is stored at once
 * and listed in `setlists`. Any other setlist is in `setlistDrafts`, for Setlist Match.
 */
export function saveImportedContent(storage, content, { original, copiedIndexes, reportProgress }) {
  const { database } = storage;
  return withStagedFiles(storage, async (staging) => {
    const candidates = [];
    for (const draft of content.scores) {
      const stagedFile = await stageDraftFile(staging, draft, { kind: content.kind, original });
      candidates.push({ draft, stagedFile });
      if (stagedFile) await reportProgress(0);
    }
    const existingScores = await findExistingScores(database, candidates);
    const assignments = assignScores(candidates, existingScores, copiedIndexes);
    const newAssignments = assignments.filter(({ isNew }) => isNew);
    const linkedSetlists = copiedIndexes
      ? []
      : content.setlists.map((setlist) => linkSetlist(setlist, assignments));
    const isPlaylist = PLAYLIST_KINDS.has(content.kind);
    const playlists = isPlaylist ? linkedSetlists : [];

    const setlists = await database.runTransaction((transaction) =>
      insertContent(transaction, { newAssignments, playlists, reportProgress }),
    );
    return {
      addedScores: newAssignments.map(({ score }) => summarizeScore(score)),
      duplicates: assignments.flatMap(({ score, isDuplicate }, index) =>
        isDuplicate ? [{ ...summarizeScore(score), index }] : [],
      ),
      setlists,
      setlistDrafts: isPlaylist ? [] : linkedSetlists,
    };
  });
}
