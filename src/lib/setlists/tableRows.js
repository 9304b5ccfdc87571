import { parseKey } from '../chords/keys';
import { foldText } from '../text/foldText';
import { parseCapoFret } from './songDetails';

const COLUMN_PATTERNS = {
  title:
    /^(?:(?:song|tune|track|piece|work)s?(?: ?(?:title|name)s?)?|titles?|titel|titre|titulo|titolo|cancion|chanson|lied|musica|brano|песня|название)$/,
  composer:
    /^(?:(?:original )?artist[ae]?s?(?: names?)?|composers?|band|by|author|interpret|komponist)$/,
  key: /^(?:(?:our |concert |song )?keys?|tonart|tono|tom|tonalite|tonalidad|тональность)$/,
  capo: /^[ck]apo(?: fret)?$/,
  note: /^(?:notes?|comments?|remarks?|singers?|vocals?|vocalist|vox|lead(?: vocals?)?|who|cues?)$/,
  set: /^set(?: no| number)?$/,
  name: /^name$/,
  other: /^(?:no|nr|number|order|pos|position|bpm|tempo|time|length|duration|style|genre|year)$/,
};

const NON_TITLE_CELL_PATTERN = /^(?:\d{1,2}:\d\d(?: ?[ap]m)?|[^\p{L}\p{N}]+|[ox])$/iu;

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

/**
 * Reads a row below a header: `{ text, setName, fields }`. `text` is the title cell, or the only
 * filled cell, since a set heading often sits in the first column.
 *
 * @example readTableRow(['Avalon', 'F'], ['title', 'key']).fields.performanceKey // 'F'
 */
export function readTableRow(cells, columnKinds) {
  const listCells = (kind) => cells.filter((cell, index) => cell && columnKinds[index] === kind);
  const [title] = listCells('title');
  const [keyText = ''] = listCells('key');
  const [capoText = ''] = listCells('capo');
  const [setName = ''] = listCells('set');
  const performanceKey = parseKey(keyText);
  // A key cell such as "G to A" is kept in words.
  const notes = [performanceKey ? '' : keyText, ...listCells('note')];
  return {
    text: title ?? cells.find(Boolean) ?? '',
    hasTitle: Boolean(title),
    setName: /^\d+$/.test(setName) ? `Set ${setName}` : setName,
    fields: {
      composer: listCells('composer')[0] ?? '',
      performanceKey,
      capoFret: parseCapoFret(capoText),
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
