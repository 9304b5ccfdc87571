import { createMatchIndex, hasSearchesLeft } from './createMatchIndex';
import { findScoreMatch } from './findScoreMatch';
import { findSuggestion } from './findSuggestion';
import { isConversation } from './isConversation';
import { normalizeTitle } from './normalizeTitle';
import { parseSetlistLines } from './parseSetlistText';
import { getItemDetails } from './songDetails';
import { removeListMarker, splitSongLine } from './titleCandidates';
import { findExactEntry } from './titleIndex';

// After a dash, "into", "&" and a tight slash are part of a note.
const SONG_SEPARATOR_PATTERN =
  /(?:[,;、] *| (?:[/+|•→]|-?>+|\d{1,2}[.)]) |(?:\/| & | into )(?<! [-–] .*))(?![^()]*\))/;
const MIN_REPLY_WORD_COUNT = 4;
const MIN_SENTENCE_WORD_COUNT = 8;

function createResult(item, overrides) {
  return {
    kind: item.kind ?? 'song',
    title: item.title,
    scoreId: null,
    confidence: 'none',
    performanceKey: item.performanceKey ?? null,
    capoFret: item.capoFret ?? null,
    performanceNote: item.performanceNote || null,
    sourceText: item.line?.text ?? item.title,
    placeholderTitle: item.title,
    tiedScoreIds: [],
    suggestedScores: [],
    isDropped: item.line?.isStruckOut ?? false,
    ...overrides,
  };
}

function countWords(text) {
  return text.split(' ').length;
}

function isLibraryTitle(index, text) {
  return findExactEntry(index, normalizeTitle(text)) !== undefined;
}

/** Splits "Avalon, Dinah" or a medley when half of its parts match, and one of them exactly. */
function splitSongs(index, text) {
  const parts = removeListMarker(text).split(SONG_SEPARATOR_PATTERN);
  if (parts.length < 2 || !parts.some((part) => isLibraryTitle(index, splitSongLine(part).title)))
    return null;
  const foundCount = parts.filter(
    (part) => !index.singerNames.has(normalizeTitle(part)) && findScoreMatch(index, part),
  ).length;
  if (foundCount < Math.max(2, parts.length / 2)) return null;
  return parseSetlistLines(parts.map((part) => ({ text: part }))).items;
}

/** Splits "~Avalon~ Dinah" into the struck-out song and the library song that replaces it. */
function splitReplacement(index, { text, replacementText }) {
  if (!replacementText || !findScoreMatch(index, replacementText)) return null;
  const struckText = text.slice(0, text.lastIndexOf(replacementText)).replace(/[-=>→ ]+$/, '');
  return [`~${struckText}~`, replacementText].flatMap(
    (part) => parseSetlistLines([{ text: part }]).items,
  );
}

function isConversationItem({ line, performanceKey }) {
  const isListed =
    !line || line.fields || performanceKey || removeListMarker(line.text) !== line.text;
  if (isListed) return false;
  const isLongReply = line.isReply && countWords(line.text) >= MIN_REPLY_WORD_COUNT;
  return isLongReply || isConversation(line.text);
}

function listUnmatchedResults(index, item) {
  const { line } = item;
  if (line?.requiresMatch) return [];
  const suggestion = hasSearchesLeft(index) && findSuggestion(index, line?.text ?? item.title);
  return [
    createResult(item, {
      isDropped: line?.isStruckOut || isConversationItem(item),
      ...(suggestion && { suggestedScores: suggestion.scores }),
      ...(suggestion && line && { linkedDetails: getItemDetails(suggestion.details, line.fields) }),
    }),
  ];
}

/** A text that has used up its searches is mostly prose, and each sentence has many readings. */
function isSkippedSentence(index, { title }) {
  return (
    !hasSearchesLeft(index) &&
    countWords(title) >= MIN_SENTENCE_WORD_COUNT &&
    !isLibraryTitle(index, title)
  );
}

function matchSong(index, item) {
  const { line } = item;
  if (isSkippedSentence(index, item)) return listUnmatchedResults(index, item);
  const match = findScoreMatch(index, line?.text ?? item.title, line?.fields ?? item);
  const coversLine =
    match &&
    (match.details.remarks.length === 0 ||
      (match.confidence === 'high' && SONG_SEPARATOR_PATTERN.test(match.score.title)));
  const songs =
    line && !coversLine && (splitReplacement(index, line) ?? splitSongs(index, line.text));
  if (songs) return songs.flatMap((song) => matchItem(index, song));

  if (!match) return listUnmatchedResults(index, item);
  if (line?.requiresMatch && match.confidence !== 'high' && match.tiedScores.length === 0)
    return [];
  return [
    createResult(item, {
      title: match.score.title,
      scoreId: match.score.id,
      confidence: match.confidence,
      tiedScoreIds: match.tiedScores.map(({ id }) => id),
      // The match shows where the title really ends, so its details replace the first reading.
      ...(line && {
        ...getItemDetails(match.details, line.fields),
        placeholderTitle: match.typedTitle,
      }),
      // "Laura:" is a sender, even in a library with that song.
      ...(line?.text.endsWith(':') && { isDropped: true }),
    }),
  ];
}

function matchHeading(index, item) {
  const { heading } = item;
  if (heading && !heading.isExplicit && isLibraryTitle(index, item.title)) {
    return matchSong(index, { kind: 'song', title: item.title });
  }
  const inlineItems = heading?.inlineText
    ? parseSetlistLines([{ text: heading.inlineText }]).items
    : [];
  const inlineResults = inlineItems.flatMap((inlineItem) => matchItem(index, inlineItem));
  return inlineResults.some(({ confidence }) => confidence === 'high')
    ? [createResult({ kind: 'heading', title: heading.label }), ...inlineResults]
    : [createResult(item)];
}

function matchItem(index, item) {
  return item.kind === 'heading' ? matchHeading(index, item) : matchSong(index, item);
}

/**
 * Matches the items of a setlist draft to `scores` (`{ id, title, composer, key }`). An item whose
 * `scoreId` is in the library keeps that score.
 *
 * A result is `{ kind, title, scoreId, confidence, performanceKey, capoFret, performanceNote }`,
 * with the library's title when matched. For the review it also has `sourceText`,
 * `placeholderTitle`, `tiedScoreIds` when several scores fit equally, and `isDropped` for a line that
 * is struck out or reads as conversation. An unmatched line has the `suggestedScores` whose titles
 * contain it, and the `linkedDetails` (key, capo and note) that apply once it is given a score.
 *
 * @example matchSetlistItems([{ kind: 'song', title: 'avalon' }], scores)[0].confidence // 'high'
 */
export function matchSetlistItems(items, scores) {
  const index = createMatchIndex(scores, items);
  const hasScoreIds = items.some(({ scoreId }) => scoreId);
  const scoreById = new Map(hasScoreIds ? scores.map((score) => [score.id, score]) : []);
  return items.flatMap((item) => {
    const score = scoreById.get(item.scoreId);
    if (!score) return matchItem(index, item);
    return createResult(item, { title: score.title, scoreId: score.id, confidence: 'high' });
  });
}
