import { parseKey } from '../chords/keys';
import { foldText } from '../text/foldText';

// Solfège in Latin and Cyrillic letters, the German and Dutch names, and Cyrillic look-alikes.
const NAMES_BY_NOTE = {
  C: 'do ut до с',
  'C#': 'cis',
  Db: 'des',
  D: 're ре',
  'D#': 'dis',
  Eb: 'es',
  E: 'mi ми е',
  F: 'fa фа',
  'F#': 'fis',
  Gb: 'ges',
  G: 'sol соль',
  'G#': 'gis',
  Ab: 'as',
  A: 'la ля а',
  'A#': 'ais',
  Bb: 'bes',
  B: 'si h си',
};
const NOTE_BY_NAME = new Map(
  Object.entries(NAMES_BY_NOTE).flatMap(([note, names]) =>
    names.split(' ').map((name) => [name, note]),
  ),
);
const NOTE = `${[...NOTE_BY_NAME.keys()].join('|')}|[a-g]`;
const SHARP = '#|diese|diesis|sostenido|sustenido|диез';
const FLAT = 'b|bemol|bemolle|бемоль';
const MINOR = 'm|-|moll|min|minor|minore|mineur|menor|м|минор';
const MAJOR = 'dur|maj|major|majeur|maggiore|mayor|maior|мажор|调|調|키';
// Patterns are tested on folded text, in which a Hangul syllable is decomposed.
const KEY_NAME_PATTERN = new RegExp(
  foldText(`^(${NOTE})(?:[ -]?(?:(${SHARP})|(${FLAT})))?(?:[ -]?(?:(${MINOR})|(${MAJOR})))?$`),
);
const KEY_LABEL_PATTERN =
  /^(?:in the key of |(?:in|en) |em (?=\S{2})|(?:key|tonart|tonalit[éàe]|tono|キー)(?: of |\s*[:：=-]\s*| )|tom: ?)/i;
// Without a label these are more likely a singer or a band.
const PERSON_NAME_PATTERN = /^(?:des|dom|mim|rem|si|sim)$/;
const MAX_KEY_LENGTH = 32;

const FIELD_START = String.raw`(?<=[\t([,;|] ?|[-–:] )`;
const FIELD_END = String.raw`(?= ?(?:$|[\t)\],;|]|[-–] ))`;
const GERMAN_KEY_PATTERN = new RegExp(
  `${FIELD_START}(?:H|[AE]s|[CFG]is|Ges)(?:m|-?[Dd]ur|-?[Mm]oll)?${FIELD_END}`,
);
const BARE_B_PATTERN = new RegExp(`${FIELD_START}B(m?)${FIELD_END}`, 'g');

function parseForeignKey(name) {
  const match = KEY_NAME_PATTERN.exec(name);
  if (!match) return null;
  const [, noteName, sharp, flat, minor, major] = match;
  const isGermanB = noteName === 'b' && !flat && (minor === 'moll' || major === 'dur');
  const note = NOTE_BY_NAME.get(noteName) ?? noteName;
  return parseKey(`${note}${sharp ? '#' : ''}${flat || isGermanB ? 'b' : ''}${minor ? 'm' : ''}`);
}

/**
 * Reads a key in English, German, Dutch or solfège names, with or without a label such as "in" or
 * "Key:". `isLabelled` is for a text whose column says that it is a key. Returns null for no key.
 *
 * @example parseKeyName('en si bémol') // 'Bb'
 */
export function parseKeyName(text, { isLabelled = false } = {}) {
  if (text.length > MAX_KEY_LENGTH) return null;
  const unlabelledText = text.replace(KEY_LABEL_PATTERN, '');
  const keyText = unlabelledText.replace(/[.!?]+$/, '');
  const name = foldText(keyText);
  if (PERSON_NAME_PATTERN.test(name) && !isLabelled && unlabelledText === text) return null;
  return parseKey(keyText) ?? parseForeignKey(name);
}

/**
 * In a list with German key names such as H or Es, a bare B is B flat. Returns the lines with it
 * spelled so.
 *
 * @example respellGermanB(['Avalon (H)', 'Dinah (B)']) // ['Avalon (H)', 'Dinah (Bb)']
 */
export function respellGermanB(lines) {
  const hasGermanKey = lines.some((line) => GERMAN_KEY_PATTERN.test(line));
  // A list that spells a flat in English, such as Eb, means B natural by B.
  if (!hasGermanKey || lines.some((line) => /\b[ABDEG][b♭]m?(?![a-z])/.test(line))) return lines;
  return lines.map((line) => line.replace(BARE_B_PATTERN, 'Bb$1'));
}
