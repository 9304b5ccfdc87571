import { listSearchWords } from '../lib/scores/searchText';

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

const TITLE_ORDER = 'sortKey, composerSortKey, id';
const SORT_ORDERS = {
  title: TITLE_ORDER,
  composer: 'composerSortKey, sortKey, id',
  opened: `lastOpenedAt DESC, ${TITLE_ORDER}`,
  added: `createdAt DESC, ${TITLE_ORDER}`,
};

// One JSON value crosses from SQLite to JavaScript much faster than thousands of rows.
async function selectJsonArray(reader, valueSql, fromSql, parameters) {
  const [{ json }] = await reader.getAll(
    `SELECT json_group_array(${valueSql}) AS json FROM ${fromSql}`,
    parameters,
  );
  return JSON.parse(json);
}

/**
 * Returns what lists show of every score, without its content: `SUMMARY_COLUMNS`, `categoryIds`,
 * `hasBackingTrack`, and the first character of each sort key.
 */
export function listScoreSummaries(reader) {
  return selectJsonArray(
    reader,
    `json_object(
      ${SUMMARY_COLUMNS.map((column) => `'${column}', ${column}`)},
      'titleInitial', substr(sortKey, 1, 1),
      'composerInitial', substr(composerSortKey, 1, 1),
      'hasBackingTrack', id IN (SELECT scoreId FROM BackingTrack),
      'categoryIds',
      json((SELECT json_group_array(categoryId) FROM ScoreCategory WHERE scoreId = Score.id)))`,
    'Score',
  );
}

/**
 * Returns the ids of the scores that contain every word of `query` and are in every one of
 * `categoryIds`, ordered by `sort`. `instr` has no wildcards, so % and _ are plain characters.
 */
export function findScoreIds(reader, { query = '', categoryIds = [], type, sort = 'title' }) {
  const words = listSearchWords(query);
  const types = type ? [type] : [];
  const conditions = [
    'TRUE',
    ...words.map(() => 'instr(searchText, ?)'),
    ...categoryIds.map(() => 'id IN (SELECT scoreId FROM ScoreCategory WHERE categoryId = ?)'),
    ...types.map(() => 'type = ?'),
  ];
  return selectJsonArray(
    reader,
    'id',
    `(SELECT id FROM Score WHERE ${conditions.join(' AND ')} ORDER BY ${SORT_ORDERS[sort]})`,
    [...words, ...categoryIds, ...types],
  );
}
