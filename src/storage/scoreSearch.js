import { listSearchWords } from '../lib/scores/searchText';
import { createSortKey } from '../lib/scores/sortKeys';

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

// What lists show of a score: `SUMMARY_COLUMNS`, the first character of each sort key, and for a PDF
// the first line of its notes, which names the book of a split song.
const SUMMARY_LIST = `json_group_array(json_object(
  ${SUMMARY_COLUMNS.map((column) => `'${column}', ${column}`)},
  'titleInitial', substr(sortKey, 1, 1),
  'composerInitial', substr(composerSortKey, 1, 1),
  'noteLine',
  CASE WHEN type = 'pdf' THEN substr(notes, 1, instr(notes || char(10), char(10)) - 1) END,
  'hasBackingTrack', id IN (SELECT scoreId FROM BackingTrack),
  'categoryIds',
  json((SELECT json_group_array(categoryId) FROM ScoreCategory WHERE scoreId = Score.id))))`;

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
const TITLE_MATCH_RANKS = [0, 1, 2, 3];

// One JSON value crosses from SQLite to JavaScript much faster than thousands of rows.
async function selectJson(database, valueSql, fromSql, parameters) {
  const sql = `SELECT ${valueSql} AS json FROM ${fromSql}`;
  const [{ json }] = await database.getAllPrepared(sql, parameters);
  return JSON.parse(json);
}

// `instr` has no wildcards, so % and _ are plain characters.
function createMatchClause({ query = '', categoryIds = [], type, sort = 'title' }) {
  const words = listSearchWords(query);
  const types = type ? [type] : [];
  const conditions = [
    'TRUE',
    ...words.map(() => 'instr(searchText, ?)'),
    ...categoryIds.map(() => 'id IN (SELECT scoreId FROM ScoreCategory WHERE categoryId = ?)'),
    ...types.map(() => 'type = ?'),
  ];
  return {
    clause: `WHERE ${conditions.join(' AND ')} ORDER BY ${SORT_ORDERS[sort]}`,
    parameters: [...words, ...categoryIds, ...types],
  };
}

/** Returns the summary of every score, in no particular order. */
export function listScoreSummaries(database) {
  return selectJson(database, SUMMARY_LIST, 'Score', []);
}

/** Returns the summaries of the first `limit` scores that match `filter`, without ranking them. */
export function listFirstScoreSummaries(database, filter, limit) {
  const { clause, parameters } = createMatchClause(filter);
  const fromSql = `(SELECT * FROM Score ${clause} LIMIT ?) AS Score`;
  return selectJson(database, SUMMARY_LIST, fromSql, [...parameters, limit]);
}

/**
 * Returns the ids of the scores that match `filter`, which is `{ query, categoryIds, type, sort }`.
 * A score must contain every word of `query` and be in every category. A title that is the query
 * comes first, then one that starts with it, then one that contains it. `sort` orders each group.
 */
export async function findScoreIds(database, filter) {
  const { clause, parameters } = createMatchClause(filter);
  const phrase = listSearchWords(filter.query ?? '').join(' ');
  if (phrase === '') {
    const fromSql = `(SELECT id FROM Score ${clause})`;
    return selectJson(database, 'json_group_array(id)', fromSql, parameters);
  }

  // One list for each rank keeps the order of the index, which ORDER BY rank would sort again.
  const idLists = TITLE_MATCH_RANKS.map(
    (rank) => `json_group_array(id) FILTER (WHERE rank = ${rank})`,
  );
  const sortKey = createSortKey(filter.query);
  const idsByRank = await selectJson(
    database,
    `json_array(${idLists})`,
    `(SELECT id, ${TITLE_MATCH_RANK} AS rank FROM Score ${clause})`,
    [sortKey, sortKey, phrase, phrase, ...parameters],
  );
  return idsByRank.flat();
}
