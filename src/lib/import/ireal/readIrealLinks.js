import { Parser } from 'htmlparser2';

import { ImportError } from '../ImportError';
import { MUSIC_PREFIX } from './unscrambleMusic';

const LINK_START_PATTERN = /(?=irealb(?:ook)?:\/\/)/i;
const SCHEME_PATTERN = /^(irealb|irealbook):\/\//i;
const FIELD_SEPARATOR_PATTERN = /=|%3D/i;
const WRAPPED_LINE_PATTERN = /^[^\s%=]*[%=]\S*$/;

// Above the fields of the 10,000 songs that `readIreal` accepts, and checked before any is decoded.
const MAX_FIELD_COUNT = 150_000;

// irealb: title=composer==style=key=transpose=music=groove=bpm=repeats, then two empty fields.
const MUSIC_FIELD_INDEX = 6;
const IREALB_FIELD_COUNT = 10;
// irealbook: title=composer=style=key=n=music
const IREALBOOK_FIELD_COUNT = 6;

function listHtmlLinks(html) {
  const links = [];
  const parser = new Parser({
    onattribute(name, value) {
      if (name === 'href' && SCHEME_PATTERN.test(value)) links.push(value);
    },
  });
  parser.end(html);
  return links;
}

// Mail programs wrap a long link. A percent-encoded link has no spaces, which marks its lines.
function unwrapLink(text) {
  const lines = text.split(/\r\n?|\n/).map((line) => line.trim());
  const endIndex = lines.findIndex((line, index) => index > 0 && !WRAPPED_LINE_PATTERN.test(line));
  return (endIndex === -1 ? lines : lines.slice(0, endIndex)).join('');
}

function listLinks(text) {
  const htmlLinks = /href\s*=/i.test(text) ? listHtmlLinks(text) : [];
  if (htmlLinks.length > 0) return htmlLinks;
  return text
    .split(LINK_START_PATTERN)
    .filter((part) => SCHEME_PATTERN.test(part))
    .map(unwrapLink);
}

// Fields are decoded one at a time, so that a malformed escape affects only its own song.
function decodeField(field) {
  try {
    return decodeURIComponent(field);
  } catch {
    return field.replace(/%([0-7][\da-f])/gi, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
  }
}

// Songs are located by their music field, because `===` also appears where a composer is empty.
function readIrealbFields(fields) {
  const songs = [];
  let nextIndex = 0;
  const listUnreadFields = (endIndex) => fields.slice(nextIndex, endIndex).filter(Boolean);

  fields.forEach((field, index) => {
    const titleIndex = index - MUSIC_FIELD_INDEX;
    // A song with no bars has only spaces there.
    const isBlank = /^ +$/.test(field) && titleIndex >= nextIndex && fields[titleIndex] !== '';
    if (!(field.startsWith(MUSIC_PREFIX) || isBlank) || titleIndex < 0) return;
    const [damagedTitle] = listUnreadFields(titleIndex);
    if (damagedTitle) songs.push({ title: damagedTitle, music: '' });

    nextIndex = titleIndex + IREALB_FIELD_COUNT;
    const [title, composer, , style, key, , , , tempo] = fields.slice(titleIndex, nextIndex);
    songs.push({ title, composer, style, key, tempo, music: field });
  });

  const unreadFields = listUnreadFields(fields.length);
  if (unreadFields.length > 1) songs.push({ title: unreadFields[0], music: '' });
  const hasName = fields.length > nextIndex && fields.at(-2) === '' && fields.at(-3) === '';
  return { name: hasName ? fields.at(-1) : '', songs };
}

function readIrealbookFields(fields) {
  const songs = [];
  let index = 0;
  for (; index + IREALBOOK_FIELD_COUNT <= fields.length; index += IREALBOOK_FIELD_COUNT) {
    const [title, composer, style, key, , music] = fields.slice(
      index,
      index + IREALBOOK_FIELD_COUNT,
    );
    songs.push({ title, composer, style, key, music });
  }
  return { name: fields[index] ?? '', songs };
}

function readLink(link) {
  const [prefix, scheme] = SCHEME_PATTERN.exec(link);
  const fields = link.slice(prefix.length).split(FIELD_SEPARATOR_PATTERN).map(decodeField);
  return scheme.toLowerCase() === 'irealb' ? readIrealbFields(fields) : readIrealbookFields(fields);
}

/**
 * Returns one `{ name, songs }` for each iReal Pro link in an HTML page or in plain text. A song
 * holds the link's fields as text, and its `music` is empty when it is damaged.
 *
 * @example readIrealLinks('irealbook://Tune=Vale Nora=Waltz=C=n=|C |G7 Z')[0].songs[0].key // 'C'
 */
export function readIrealLinks(text) {
  if (text.split(FIELD_SEPARATOR_PATTERN, MAX_FIELD_COUNT + 1).length > MAX_FIELD_COUNT) {
    throw new ImportError('tooLarge', `text must have at most ${MAX_FIELD_COUNT} fields`);
  }
  return listLinks(text).map(readLink);
}
