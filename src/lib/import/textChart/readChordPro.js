import { parseKey } from '../../chords/keys';
import { isFieldName } from './chartFields';
import { convertBodyLine, formatLyric, formatSection } from './convertBodyLine';
import { convertGridLine } from './convertGridLine';
import { countChords, listWords, readSectionLabel } from './textLines';

const DIRECTIVE_PATTERN = /^\s*\{ *([A-Za-z][\w+]*)(?:-[\w!]+)?(?:[: ](.*))?\}$/;
const ENVIRONMENT_PATTERN = /^(start|end)_of_(\w+)$/;
const INLINE_COMMENT_PATTERN = /\{(?:c|ci|cb|comment\w*): *([^{}[\]]+)\}/gi;
const MAX_SECTION_LABEL_LENGTH = 24;

const LONG_NAMES = {
  soc: 'start_of_chorus',
  eoc: 'end_of_chorus',
  sov: 'start_of_verse',
  eov: 'end_of_verse',
  sob: 'start_of_bridge',
  eob: 'end_of_bridge',
  sot: 'start_of_tab',
  eot: 'end_of_tab',
  sog: 'start_of_grid',
  eog: 'end_of_grid',
};
const COMMENT_NAMES = new Set([
  'c',
  'ci',
  'cb',
  'comment',
  'comment_italic',
  'comment_box',
  'highlight',
]);
const DEFAULT_LABELS = new Map([
  ['chorus', 'Chorus'],
  ['verse', 'Verse'],
  ['bridge', 'Bridge'],
]);
// These hold another language, which a chart cannot show.
const EMBEDDED_ENVIRONMENTS = new Set(['abc', 'ly', 'svg']);

/** @example readDirective('{t: Avalon}') // { name: 't', value: 'Avalon' } */
export function readDirective(line) {
  const match = DIRECTIVE_PATTERN.exec(line);
  if (!match) return null;
  const name = match[1].toLowerCase();
  return {
    name: Object.hasOwn(LONG_NAMES, name) ? LONG_NAMES[name] : name,
    value: (match[2] ?? '').trim(),
  };
}

function removeMarkup(text) {
  return text.replace(/<\/?(?:span|img|sym|b|i|u|s|tt|big|small|su[bp])\b[^<>]*>/g, '');
}

function getEnvironmentLabel(environment, value) {
  const hasOnlyAttributes = /^\w+=/.test(value) || environment === 'grid';
  const label = /label="([^"]*)"/.exec(value)?.[1] ?? (hasOnlyAttributes ? '' : value);
  return removeMarkup(label).trim() || DEFAULT_LABELS.get(environment);
}

function convertComment(value) {
  const text = removeMarkup(value).replace(/:$/, '');
  if (text === '') return [];
  // A label is never transposed, so it must not hold a progression.
  const isLabel =
    text.length <= MAX_SECTION_LABEL_LENGTH &&
    !/[[|]/.test(text) &&
    countChords(listWords(text)) < 2;
  return isLabel ? [formatSection(text)] : convertBodyLine(text, { usesInlineChords: true });
}

/** Returns the line that shows a change of key or time where it happens, or null for another tag. */
function formatChange(song, { name, value }) {
  const earlierTag = song.tags.findLast((tag) => tag.name === name);
  if (!earlierTag || earlierTag.value === value || !song.lines.some(Boolean)) return null;
  // The key is written as a chord, so that it is transposed with the song.
  if (name === 'key' && parseKey(value)) return `> [*Key change to][${parseKey(value)}]`;
  return name === 'time' && /^\d+\/\d+$/.test(value) ? `> [*Time change to ${value}]` : null;
}

function addTag(song, tag) {
  const changeLine = formatChange(song, tag);
  if (changeLine) song.lines.push(changeLine);
  song.tags.push(tag);
}

function applyDirective(song, { name, value }, line) {
  const [, edge, environment] = ENVIRONMENT_PATTERN.exec(name) ?? [];
  if (edge === 'end') {
    song.environment = null;
  } else if (EMBEDDED_ENVIRONMENTS.has(environment)) {
    song.environment = environment;
    song.warnings.add('Embedded notation was left out.');
  } else if (edge === 'start') {
    song.environment = environment;
    const label = getEnvironmentLabel(environment, value);
    if (label) song.lines.push(formatSection(label));
  } else if (name === 'chorus') {
    song.lines.push(formatSection(getEnvironmentLabel('chorus', value)));
  } else if (COMMENT_NAMES.has(name)) {
    song.lines.push(...convertComment(value));
  } else if (name === 'transpose' && song.lines.some(Boolean)) {
    song.warnings.add('A key change in the middle of the song was left out.');
  } else if (name === 'meta') {
    const [metaName, ...words] = value.split(' ');
    if (isFieldName(metaName)) addTag(song, { name: metaName, value: words.join(' ') });
  } else if (isFieldName(name)) {
    addTag(song, { name, value: removeMarkup(value) });
  } else {
    // Some writers put a label in braces: {Verse 1}.
    const section = readSectionLabel(line.trim().slice(1, -1));
    if (section && !section.rest) song.lines.push(formatSection(section.label));
  }
}

function addLine(song, line) {
  if (EMBEDDED_ENVIRONMENTS.has(song.environment)) return;
  if (song.environment === 'grid') {
    const gridLine = convertGridLine(line);
    if (gridLine === null) song.warnings.add('Strumming patterns were left out.');
    else song.lines.push(gridLine);
  } else if (song.environment === 'textblock') {
    song.lines.push(formatLyric(removeMarkup(line)));
  } else {
    const text = removeMarkup(line).replace(INLINE_COMMENT_PATTERN, '[*$1]');
    song.lines.push(...convertBodyLine(text, { usesInlineChords: true }));
  }
}

/** @example isTitleDirective(readDirective('{t: Avalon}')) // true */
export function isTitleDirective(directive) {
  return directive?.name === 'title' || directive?.name === 't';
}

// A songbook is often its songs' files joined together, with no {new_song} between them.
function startsNextSong(song, directive) {
  if (directive?.name === 'new_song' || directive?.name === 'ns') return true;
  return (
    isTitleDirective(directive) && song.tags.some(isTitleDirective) && song.lines.some(Boolean)
  );
}

function createSong() {
  return { tags: [], lines: [], warnings: new Set(), environment: null };
}

/**
 * Converts the lines of a ChordPro file to one `{ tags, lines, warnings }` for each song in it.
 * `lines` are chart source. Unknown directives are ignored, as the format requires.
 *
 * @example readChordPro(['{soc}', 'Swing [D]low'])[0].lines // ['[Chorus]', 'Swing [D]low']
 */
export function readChordPro(lines) {
  const songs = [createSong()];
  for (const line of lines) {
    const directive = readDirective(line);
    if (startsNextSong(songs.at(-1), directive)) songs.push(createSong());
    if (directive) applyDirective(songs.at(-1), directive, line);
    else if (!line.startsWith('#')) addLine(songs.at(-1), line);
  }
  return songs.map((song) => ({
    tags: song.tags,
    lines: song.lines,
    warnings: [...song.warnings],
  }));
}
