import { getMissingDetails, KEPT_COPY_SUFFIX } from '../../lib/gigpack/compareScores';
import { moveRecordPages } from '../../lib/gigpack/scoreRecord';
import { createId } from '../../storage/createId';
import { getScoresById, insertScores, updateScoreRow } from '../../storage/scores';
import { backingTrackTable, scoreCategoryTable } from '../../storage/tables';
import { withStagedFiles } from '../files/storedFiles';
import { scaleProgress } from '../progress';
import { stageArchiveFiles } from './restoreFiles';
import { restoreCategories, restoreSetlists } from './restoreLists';
import { restoreMarks } from './restoreMarks';
import { withGigpack } from './withGigpack';

const FILE_PROGRESS_SHARE = 0.8;

/** Decides for each score of the plan: its id in the library, and what is added of it. */
async function decideSteps(database, { scores: plannedScores, manifest }, declinedIds) {
  const tracks = await backingTrackTable.selectRows(database);
  const scoreIdsWithTrack = new Set(tracks.map((track) => track.scoreId));

  return plannedScores.map((planned) => {
    const isDeclined = planned.status === 'conflict' && declinedIds.includes(planned.id);
    const isCopy = planned.status === 'conflict' && !isDeclined;
    const scoreId = isCopy ? createId() : (planned.libraryScoreId ?? planned.id);
    const addsTrack =
      !isDeclined && Boolean(planned.trackFileId) && !scoreIdsWithTrack.has(scoreId);
    const addsScore = isCopy || planned.status === 'new';
    // Under another id the score was imported again, so it never had the backup's details.
    const addsDetails = manifest.kind === 'backup' && scoreId !== planned.id;
    return { ...planned, scoreId, isDeclined, isCopy, addsScore, addsTrack, addsDetails };
  });
}

/** Adds the marks and details of `record` to the library's score with the same content. */
async function mergeRecord(transaction, record, score, { scoreId, addsDetails }) {
  const movedRecord = moveRecordPages(record, score.firstPageIndex);
  await restoreMarks(transaction, scoreId, movedRecord.marks);
  const details = addsDetails ? getMissingDetails(score, movedRecord) : {};
  if (Object.keys(details).length > 0) await updateScoreRow(transaction, scoreId, details);
}

async function restoreBatch(transaction, records, { stepsById, fileIdMap, categoryIdMap }) {
  const accepted = records
    .map((record) => ({ record, step: stepsById.get(record.id) }))
    .filter(({ step }) => !step.isDeclined);

  const drafts = accepted
    .filter(({ step }) => step.addsScore)
    .map(({ record, step }) => ({
      ...record,
      id: step.scoreId,
      title: step.isCopy ? record.title + KEPT_COPY_SUFFIX : record.title,
      fileId: fileIdMap.get(record.fileId),
    }));
  await insertScores(transaction, drafts);

  const links = accepted.flatMap(({ record, step }) =>
    record.categoryIds
      .filter((categoryId) => categoryIdMap.has(categoryId))
      .map((categoryId) => ({ scoreId: step.scoreId, categoryId: categoryIdMap.get(categoryId) })),
  );
  await scoreCategoryTable.insertRows(transaction, links);

  const tracks = accepted
    .filter(({ step }) => step.addsTrack)
    .map(({ record, step }) => ({
      ...record.backingTrack,
      id: createId(),
      scoreId: step.scoreId,
      fileId: fileIdMap.get(step.trackFileId),
    }));
  await backingTrackTable.insertRows(transaction, tracks);

  const mergedIds = accepted.filter(({ step }) => !step.addsScore).map(({ step }) => step.scoreId);
  const scoresById = await getScoresById(transaction, mergedIds);
  for (const { record, step } of accepted) {
    if (step.addsScore) await restoreMarks(transaction, step.scoreId, record.marks);
    else await mergeRecord(transaction, record, scoresById.get(step.scoreId), step);
  }
}

function linkSetlistDraft({ setlistDraft, manifest }, scoreIdMap) {
  const items = setlistDraft.items.map((item, itemIndex) => ({
    ...item,
    scoreId: scoreIdMap.get(manifest.itemScoreIds[itemIndex]),
  }));
  return { ...setlistDraft, items };
}

/**
 * Adds a .gigpack to the library by the result of `planRestore`, in one transaction, overwriting
 * nothing. `declinedIds` are the conflicts for which the user keeps only the library's score.
 * Resolves to `{ addedScoreCount, addedSetlistCount, scoreIds, setlistDraft }`.
 */
export async function restoreGigpack(storage, { uri, plan, declinedIds = [] }, reportProgress) {
  const steps = await decideSteps(storage.database, plan, declinedIds);
  const stepsById = new Map(steps.map((step) => [step.id, step]));
  const scoreIdMap = new Map(steps.map((step) => [step.id, step.scoreId]));
  const neededFileIds = new Set(
    steps.flatMap((step) => [step.addsScore && step.fileId, step.addsTrack && step.trackFileId]),
  );
  const reportFiles = scaleProgress(reportProgress, 0, FILE_PROGRESS_SHARE);
  const reportScores = scaleProgress(reportProgress, FILE_PROGRESS_SHARE, 1);

  async function commitArchive(transaction, { manifest, forEachScoreBatch }, commitFiles) {
    const fileIdMap = await commitFiles(transaction);
    const categoryIdMap = await restoreCategories(transaction, manifest.categories);
    let restoredCount = 0;
    await forEachScoreBatch(async (records) => {
      await restoreBatch(transaction, records, { stepsById, fileIdMap, categoryIdMap });
      restoredCount += records.length;
      await reportScores(restoredCount / steps.length);
    });
    return restoreSetlists(transaction, manifest, scoreIdMap);
  }

  const addedSetlistCount = await withGigpack(storage.files, uri, (archive) =>
    withStagedFiles(storage, async (staging) => {
      const selection = { filesById: archive.filesById, neededFileIds };
      const commitFiles = await stageArchiveFiles(storage, staging, selection, reportFiles);
      return storage.database.runTransaction((transaction) =>
        commitArchive(transaction, archive, commitFiles),
      );
    }),
  );

  return {
    addedScoreCount: steps.filter((step) => step.addsScore).length,
    addedSetlistCount,
    scoreIds: [...scoreIdMap.values()],
    setlistDraft: plan.setlistDraft && linkSetlistDraft(plan, scoreIdMap),
  };
}
