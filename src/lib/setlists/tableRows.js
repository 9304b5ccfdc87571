import { parseKey } from '../chords/keys';
import { foldText } from '../text/foldText';
import { parseKeyName } from './keyNames';
import { parseHeading } from './parseHeading';
import { parseCapoFret, parseSongDetails } from './songDetails';

const COLUMN_PATTERNS = {
  title:
    /^(?:(?:song|tune|track|piece|work)s?(?: ?(?:title|name)s?)?|titles?|titel|titre|titulo|titolo|cancion|chanson|lied|musica|brano|песня|название)$/,
  composer:
    /^(?:(?:original )?artist[ae]?s?(?: names?)?|composers?|band|by|author|interpret|komponist)$/,
  key: /^(?:(?:our |concert |song |gig |new |live |band |performance )?keys?|tonalita|toonsoort|tonart|tono|tom|tonalite|tonalidad|тональность)$/,
  capo: /^[ck]apo(?: fret)?$/,
  note: /^(?:notes?|comments?|remarks?|singers?|vocals?|vocalist|vox|lead(?: vocals?)?|who|cues?|feel|intro|ending|starts?|solos?|gesang|notiz(?:en)?|bemerkung(?:en)?|voz|voce|chant|cantante|notas?)$/,
  set: /^set(?: no| number)?$/,
  name: /^name$/,
  other: /^(?:no|nr|number|order|pos|position|bpm|tempo|time|length|duration|style|genre|year)$/,
};

const MAX_HEADER_ROW_COUNT = 3;
const MAX_COLUMN_COUNT = 32;

const NON_TITLE_CELL_PATTERN = /^(?:\d{1,2}:\d\d(?: ?[ap]m)?|[^\p{L}\p{N}]+|[ox]|true|false)$/iu;

function getColumnKind(cell) {
  const label = foldText(cell)
    .replace(/\(s\)|[^\p{L}\p{N}]+/gu, ' ')
    .trim();
  return Object.keys(COLUMN_PATTERNS).find((kind) => COLUMN_PATTERNS[kind].test(label));
}

/**
 * Returns the kind of each column when `cells` is a header row with a title column, or null.
 *
 * @example parseHeaderRow(['Band', 'Songs']) // ['composer', 'title']
 */
export function parseHeaderRow(cells) {
  const kinds = cells.map(getColumnKind);
  if (kinds.includes('title')) return kinds;
  const hasNameColumn = kinds.includes('name') && kinds.filter(Boolean).length > 1;
  return hasNameColumn ? kinds.map((kind) => (kind === 'name' ? 'title' : kind)) : null;
}

/** Returns the columns where the blocks of a row begin, when it repeats a title header or a set. */
function listBlockOffsets(cells) {
  const findColumns = (predicate) => cells.flatMap((cell, index) => (predicate(cell) ? index : []));
  const titleCell = cells.find((cell) => getColumnKind(cell) === 'title');
  const columns = findColumns((cell) =>
    titleCell ? cell === titleCell : parseHeading(cell)?.hasSetLabel,
  );
  return columns.map((column) => column - columns[0]);
}

/**
 * Moves sets that stand side by side below each other. Any other table is returned as it is.
 *
 * @example stackColumnBlocks([['Set 1', 'Set 2'], ['Avalon', 'Dinah']])
 * // [['Set 1'], ['Avalon'], ['Set 2'], ['Dinah']]
 */
export function stackColumnBlocks(rows) {
  const offsets = rows
    .slice(0, MAX_HEADER_ROW_COUNT)
    .map((cells) => listBlockOffsets(cells.slice(0, MAX_COLUMN_COUNT)))
    .find(({ length }) => length > 1);
  if (!offsets) return rows;
  return offsets.flatMap((offset, index) =>
    rows.map((cells) => cells.slice(offset, offsets[index + 1])),
  );
}

/**
 * Reads a row below a header: `{ text, setName, fields }`. `text` is the title cell, or the only
 * filled cell, since a set heading often sits in the first column.
 *
 * @example readTableRow(['Avalon', 'F'], ['title', 'key']).fields.performanceKey // 'F'
 */
export function readTableRow(cells, columnKinds) {
  const listCells = (kind) => cells.filter((cell, index) => cell && columnKinds[index] === kind);
  // "Track" beside "Title" holds a number.
  const title = listCells('title').find((cell) => /\D/.test(cell)) ?? listCells('title').at(-1);
  const [keyText = ''] = listCells('key');
  const [capoText = ''] = listCells('capo');
  const [setName = ''] = listCells('set');
  const cellKey = parseKeyName(keyText, { isLabelled: true });
  const keyDetails = parseSongDetails(cellKey ?? keyText);
  const notes = [...keyDetails.remarks, ...listCells('note')];
  return {
    text: title ?? cells.find(Boolean) ?? '',
    hasTitle: Boolean(title),
    setName: /^\d+$/.test(setName) ? `Set ${setName}` : setName,
    fields: {
      composer: listCells('composer')[0] ?? '',
      performanceKey: keyDetails.performanceKey,
      capoFret: parseCapoFret(capoText) ?? keyDetails.capoFret,
      performanceNote: notes.filter((note) => /[\p{L}\p{N}]/u.test(note)).join(', ') || null,
    },
  };
}

/**
 * Joins the cells of a row that has no header, with the likeliest title first. A row number becomes
 * a list number, and a key or a time before the title moves behind it.
 *
 * @example joinCells(['3', 'Eb', 'Avalon']) // '3. Avalon\tEb'
 */
export function joinCells(cells) {
  const filledCells = cells.filter(Boolean);
  if (filledCells.length < 2) return filledCells.join('');
  const rowNumber = /^#?(\d{1,3})[.)]?$/.exec(filledCells[0])?.[1];
  const dataCells = filledCells.slice(rowNumber ? 1 : 0);
  const titleIndex = Math.max(
    0,
    dataCells.findIndex((cell) => !parseKey(cell) && !NON_TITLE_CELL_PATTERN.test(cell)),
  );
  const text = [...dataCells.slice(titleIndex), ...dataCells.slice(0, titleIndex)].join('\t');
  return rowNumber ? `${rowNumber}. ${text}` : text;
}
