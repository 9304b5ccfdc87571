import { findScoreMatch } from './findScoreMatch';
import { normalizeTitle } from './normalizeTitle';
import { parseSetlistLines } from './parseSetlistText';
import { removeListMarker } from './titleCandidates';
import { createTitleIndex, findExactEntry } from './titleIndex';

const SONG_SEPARATOR_PATTERN = /(?:[,;、] *| (?:\/|\+|-?>|→) )(?![^()]*\))/;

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
    isStruckOut: item.line?.isStruckOut ?? false,
    ...overrides,
  };
}

/** The match shows where the title really ends, so its details replace the line's first reading. */
function getLineDetails({ fields }, { performanceKey, capoFret, remarks }) {
  return {
    performanceKey: fields?.performanceKey ?? performanceKey,
    capoFret: fields?.capoFret ?? capoFret,
    performanceNote: fields?.performanceNote ?? (remarks.join(', ') || null),
  };
}

function isLibraryTitle(index, text) {
  return findExactEntry(index, normalizeTitle(text)) !== undefined;
}

/** Splits "Avalon, Whispering, Dinah" or a medley when the library has at least half of its parts. */
function splitSongs(index, text) {
  const parts = removeListMarker(text).split(SONG_SEPARATOR_PATTERN);
  if (parts.length < 2) return null;
  const foundCount = parts.filter((part) => findScoreMatch(index, part)).length;
  if (foundCount < Math.max(2, parts.length / 2)) return null;
  return parseSetlistLines(parts.map((part) => ({ text: part }))).items;
}

function matchSong(index, item) {
  const { line } = item;
  const match = findScoreMatch(index, line?.text ?? item.title, line?.fields ?? item);
  const coversLine =
    match &&
    (match.details.remarks.length === 0 ||
      (match.confidence === 'high' && SONG_SEPARATOR_PATTERN.test(match.score.title)));
  const songs = line && !coversLine && splitSongs(index, line.text);
  if (songs) return songs.flatMap((song) => matchItem(index, song));

  if (line?.requiresMatch && match?.confidence !== 'high' && !match?.tiedScores.length) return [];
  if (!match) return [createResult(item)];
  return [
    createResult(item, {
      title: match.score.title,
      scoreId: match.score.id,
      confidence: match.confidence,
      tiedScoreIds: match.tiedScores.map(({ id }) => id),
      ...(line && getLineDetails(line, match.details)),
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
 * `placeholderTitle`, `isStruckOut`, and `tiedScoreIds` when several scores fit equally.
 *
 * @example matchSetlistItems([{ kind: 'song', title: 'avalon' }], scores)[0].confidence // 'high'
 */
export function matchSetlistItems(items, scores) {
  const index = createTitleIndex(scores);
  const hasScoreIds = items.some(({ scoreId }) => scoreId);
  const scoreById = new Map(hasScoreIds ? scores.map((score) => [score.id, score]) : []);
  return items.flatMap((item) => {
    const score = scoreById.get(item.scoreId);
    if (!score) return matchItem(index, item);
    return createResult(item, { title: score.title, scoreId: score.id, confidence: 'high' });
  });
}
