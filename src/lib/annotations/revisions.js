import { listChartAnchorTexts } from '../charts/listChartAnchorTexts';
import { listManuscriptAnchorTexts } from '../manuscripts/listManuscriptAnchorTexts';
import { mapAnchorIndexes } from './mapAnchorIndexes';

const anchorTextsByScore = new WeakMap();
const diffsByRevision = new WeakMap();

/** Returns one text for each anchor of an editable score, or null when its source never changes. */
function getAnchorTexts(score) {
  if (score.type !== 'chart' && score.type !== 'manuscript') return null;
  if (!anchorTextsByScore.has(score)) {
    anchorTextsByScore.set(
      score,
      score.type === 'chart'
        ? listChartAnchorTexts(score.source)
        : listManuscriptAnchorTexts(score.manuscript),
    );
  }
  return anchorTextsByScore.get(score);
}

/**
 * Returns the revision that new marks on `score` refer to: the stored one for its current source,
 * or else a new one. Returns null for a score whose source cannot be edited.
 *
 * @example getCurrentRevision(chart, [], createId) // { id, scoreId, anchorTexts: ['C', 'Am'] }
 */
export function getCurrentRevision(score, revisions, createId) {
  const anchorTexts = getAnchorTexts(score);
  if (!anchorTexts) return null;
  const storedRevision = revisions.find(
    (revision) =>
      revision.anchorTexts.length === anchorTexts.length &&
      revision.anchorTexts.every((text, index) => text === anchorTexts[index]),
  );
  return storedRevision ?? { id: createId(), scoreId: score.id, anchorTexts };
}

/**
 * Returns the index that a stored anchor has in the current source of `score`.
 *
 * @example resolveAnchorIndex({ index: 0, revisionId }, chartWithNewIntroBar, revisions) // 1
 */
export function resolveAnchorIndex(anchor, score, revisions) {
  const revision = revisions.find(({ id }) => id === anchor.revisionId);
  if (!revision) return anchor.index;
  const anchorTexts = getAnchorTexts(score);
  if (diffsByRevision.get(revision)?.anchorTexts !== anchorTexts) {
    const indexMap = mapAnchorIndexes(revision.anchorTexts, anchorTexts);
    diffsByRevision.set(revision, { anchorTexts, indexMap });
  }
  return diffsByRevision.get(revision).indexMap[anchor.index];
}
