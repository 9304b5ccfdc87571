import { listSearchWords } from '../lib/scores/searchText';
import { createSortKey } from '../lib/scores/sortKeys';
import { IN_LIST } from './defineTable';

const SUMMARY_COLUMNS = [
  'id',
  'type',
  'title',
  'composer',
  'key',
  'inferredKey',
  'transposeSemitones',
  'accidentalPref',
  'tempoBpm',
  'durationSeconds',
  'pageCount',
];

const NO_LIMIT = -1;
const TITLE_ORDER = 'sortKey, composerSortKey, id';
const SORT_ORDERS = {
  title: TITLE_ORDER,
  composer: 'composerSortKey, sortKey, id',
  opened: `lastOpenedAt DESC, ${TITLE_ORDER}`,
  added: `createdAt DESC, ${TITLE_ORDER}`,
};

// `searchText` starts with the title's line. The parameters are the query's sort key twice, and then
// its words as one phrase twice.
const TITLE_MATCH_RANK = `CASE
  WHEN sortKey = ? THEN 0
  WHEN instr(sortKey, ?) = 1 OR instr(searchText, ?) = 1 THEN 1
  WHEN instr(searchText, ?) BETWEEN 1 AND instr(searchText, char(10)) THEN 2
  ELSE 3 END`;

// One JSON value crosses from SQLite to JavaScript much faster than thousands of rows.
async function selectJsonArray(reader, valueSql, fromSql, parameters) {
  const [{ json }] = await reader.getAll(
    `SELECT json_group_array(${valueSql}) AS json FROM ${fromSql}`,
    parameters,
  );
  return JSON.parse(json);
}

/**
 * Returns what lists show of `scoreIds`, or of every score, without the content: `SUMMARY_COLUMNS`, `categoryIds`,
 * `hasBackingTrack`, the first character of each sort key, and for a PDF the first line of its notes
 * as `noteLine`, which names the book of a split song.
 */
export function listScoreSummaries(reader, scoreIds) {
  return selectJsonArray(
    reader,
    `json_object(
      ${SUMMARY_COLUMNS.map((column) => `'${column}', ${column}`)},
      'titleInitial', substr(sortKey, 1, 1),
      'composerInitial', substr(composerSortKey, 1, 1),
      'noteLine',
      CASE WHEN type = 'pdf' THEN substr(notes, 1, instr(notes || char(10), char(10)) - 1) END,
      'hasBackingTrack', id IN (SELECT scoreId FROM BackingTrack),
      'categoryIds',
      json((SELECT json_group_array(categoryId) FROM ScoreCategory WHERE scoreId = Score.id)))`,
    scoreIds ? `Score WHERE id ${IN_LIST}` : 'Score',
    scoreIds ? [JSON.stringify(scoreIds)] : [],
  );
}

/**
 * Returns the ids of the scores that contain every word of `query` and are in every one of
 * `categoryIds`. A title that is the query comes first, then one that starts with it, then one that
 * contains it, and `sort` orders each group. `instr` has no wildcards, so % and _ are plain characters.
 */
export function findScoreIds(
  reader,
  { query = '', categoryIds = [], type, sort = 'title', limit = NO_LIMIT },
) {
  const words = listSearchWords(query);
  const types = type ? [type] : [];
  const conditions = [
    'TRUE',
    ...words.map(() => 'instr(searchText, ?)'),
    ...categoryIds.map(() => 'id IN (SELECT scoreId FROM ScoreCategory WHERE categoryId = ?)'),
    ...types.map(() => 'type = ?'),
  ];
  const hasWords = words.length > 0;
  const order = hasWords ? `${TITLE_MATCH_RANK}, ${SORT_ORDERS[sort]}` : SORT_ORDERS[sort];
  const [sortKey, phrase] = [createSortKey(query), words.join(' ')];
  const orderParameters = hasWords ? [sortKey, sortKey, phrase, phrase] : [];
  return selectJsonArray(
    reader,
    'id',
    `(SELECT id FROM Score WHERE ${conditions.join(' AND ')} ORDER BY ${order} LIMIT ?)`,
    [...words, ...categoryIds, ...types, ...orderParameters, limit],
  );
}
