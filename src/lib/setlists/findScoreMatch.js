import { foldText } from '../text/foldText';
import { hasSearchesLeft } from './createMatchIndex';
import { listOtherSpellings } from './listOtherSpellings';
import { normalizeTitle } from './normalizeTitle';
import { parseSongDetails } from './songDetails';
import { listTitleCandidates } from './titleCandidates';
import { findExactEntry, findSimilarEntry } from './titleIndex';

// A shorter later field is a name, and "Ines" is one edit from "Lines".
const MIN_SIMILAR_LATER_FIELD_LENGTH = 8;
const MIN_NAME_LENGTH = 3;

function listNames(text) {
  return normalizeTitle(text)
    .split(' ')
    .filter((word) => word.length >= MIN_NAME_LENGTH && word !== 'and');
}

/** "Silver Horace", "Horace Silver" and "Silver" are one composer. "Horace Parlan" is another. */
function isSameComposer(text, composer) {
  const [fewerNames, moreNames] = [listNames(text), listNames(composer ?? '')].sort(
    (first, second) => first.length - second.length,
  );
  return fewerNames.length > 0 && fewerNames.every((name) => moreNames.includes(name));
}

/** Applies each predicate in turn, skipping one that would leave no choice. */
function filterChoices(choices, predicates) {
  return predicates.reduce((remainingChoices, predicate) => {
    const matchingChoices = remainingChoices.filter(predicate);
    return matchingChoices.length > 0 ? matchingChoices : remainingChoices;
  }, choices);
}

/**
 * Normalising drops an "A" beside a title. In "Blue Moon, A" and "A - Blue Moon" it is a key, and in
 * "Foggy Day, A" it is the title's article.
 */
function getDetailText({ title, detailText }, entryScores) {
  const hasArticle = entryScores.some((score) => /^a |, a\b/i.test(score.title));
  const hasKey = /^[([]?A(?:[)\]:]| [-–])/.test(title) || (/, ?A$/.test(title) && !hasArticle);
  return hasKey ? `A|${detailText}` : detailText;
}

function createMatch(candidate, entry, { isExact, hints }) {
  const entryScores = [entry.byTitle, entry.byShortTitle, entry.byTitlePart].find(
    (scores) => scores.length > 0,
  );
  const details = parseSongDetails(getDetailText(candidate, entryScores));
  const names = [hints.composer, details.artist, ...details.remarks].filter(Boolean);
  const key = hints.performanceKey ?? details.performanceKey;
  const scores = filterChoices(entryScores, [
    (score) => names.some((name) => isSameComposer(name, score.composer)),
    (score) => Boolean(key) && score.key === key,
    (score) => foldText(score.title) === foldText(candidate.title),
  ]);
  const [score] = scores;
  const remarks = details.remarks.filter((remark) => !isSameComposer(remark, score.composer));

  // "Suite (Part 1)" and "Suite (Part 2)" share a short title and are different pieces.
  const hasOtherQualifier =
    entryScores === entry.byShortTitle &&
    remarks.some((remark) => candidate.detailText.includes(`(${remark}`));
  const isCertain =
    (candidate.isCertain || remarks.length < details.remarks.length) &&
    entryScores !== entry.byTitlePart &&
    !hasOtherQualifier;
  return {
    score,
    typedTitle: candidate.title,
    confidence: isExact && isCertain && scores.length === 1 ? 'high' : 'medium',
    tiedScores: scores.length > 1 ? scores : [],
    details: { ...details, remarks },
  };
}

/**
 * The first exact reading wins, with two exceptions. A last letter stays apart, so "Angel - A" is
 * not "Angela". A reading that leaves no remark comes first, so "Bud Powell - Celia" is his "Celia".
 */
function findExactMatch(index, candidates, hints) {
  const hits = candidates
    .map((candidate) => ({ candidate, entry: findExactEntry(index, candidate.text) }))
    .filter(({ entry }) => entry);
  const matches = filterChoices(hits, [
    ({ candidate, entry }) => candidate.text === entry.text || !/ \w$/.test(candidate.text),
  ]).map(({ candidate, entry }) => createMatch(candidate, entry, { isExact: true, hints }));
  return matches.find(({ details }) => details.remarks.length === 0) ?? matches[0] ?? null;
}

function findRespelledMatch(index, candidates, hints) {
  if (!hasSearchesLeft(index)) return null;
  const respelledCandidates = candidates.flatMap((candidate) =>
    listOtherSpellings(candidate.text).map((text) => ({ ...candidate, text, isCertain: false })),
  );
  return findExactMatch(index, respelledCandidates, hints);
}

function findSimilarMatch(index, candidates, hints) {
  let best = null;
  // The shorter reading is usually the closer one, and its similarity narrows the later searches.
  const shortestFirst = candidates
    .filter(
      ({ text, isFirstField }) => isFirstField || text.length >= MIN_SIMILAR_LATER_FIELD_LENGTH,
    )
    .sort((first, second) => first.text.length - second.text.length);
  for (const candidate of shortestFirst) {
    if (!hasSearchesLeft(index)) break;
    index.searchCount += 1;
    const result = findSimilarEntry(index, candidate.text, best?.similarity);
    if (result) best = { ...result, candidate };
  }
  return best && createMatch(best.candidate, best.entry, { isExact: false, hints });
}

function isSinger({ text, detailText }, singerNames) {
  return singerNames.has(text) && parseSongDetails(detailText).remarks.length > 0;
}

/**
 * Finds the score that a line names: the first exact reading, else one in another spelling ("Take
 * 5"), else the most similar one, else an uncertain exact one. `hints` (`composer`,
 * `performanceKey`) choose among scores with one title. `index` comes from `createMatchIndex`.
 * Returns `{ score, typedTitle, confidence, tiedScores, details }`, or null.
 *
 * @example findScoreMatch(index, 'Valarie (Eb)').confidence // 'medium'
 */
export function findScoreMatch(index, line, hints = {}) {
  const candidates = listTitleCandidates(line)
    .map((candidate) => ({ ...candidate, text: normalizeTitle(candidate.title) }))
    .filter(({ text }) => text !== '')
    .map((candidate) =>
      isSinger(candidate, index.singerNames) ? { ...candidate, isCertain: false } : candidate,
    );
  const certainCandidates = candidates.filter(({ isCertain }) => isCertain);
  return (
    findExactMatch(index, certainCandidates, hints) ??
    findRespelledMatch(index, certainCandidates, hints) ??
    findSimilarMatch(index, certainCandidates, hints) ??
    findExactMatch(index, candidates, hints)
  );
}
