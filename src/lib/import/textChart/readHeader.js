import { classifyLine } from '../../charts/classifyLine';
import { isFieldName } from './chartFields';
import { convertChordShorthand } from './convertShorthand';
import { hasInlineChords, readSectionLabel } from './textLines';

const MAX_UNTAGGED_LINE_COUNT = 2;
const MAX_HEADER_LINE_COUNT = 200;

const TAG_PATTERN = /^([A-Za-z][A-Za-z /]{0,23}?) ?[:=] *(.*)$/;
const BARE_TAG_PATTERN =
  /^\(?(capo|key|tempo)(?: of| on| at)? ((?:fret )?\d.{0,10}?|[A-G][^ ]{0,3}(?: \w{5})?|[IVX]+)\)?$/i;
// A value that names its own field: "120 BPM", "3/4".
const UNNAMED_TAG_PATTERNS = {
  tempo: /^(?:♩ ?= ?\d{2,3}|\d{2,3} ?bpm)$/i,
  time: /^\d{1,2}\/[248]$/,
};
const TAG_SEPARATOR_PATTERN =
  /(?: {2}|[|,;] ?)(?=(?:key|tempo|bpm|time|capo) ?[:=]|\d{2,3} ?bpm|\d{1,2}\/[248]$)/i;
// Ultimate Guitar's heading: "Shenandoah Chords by Traditional".
const CHORDS_BY_PATTERN = / (?:chords|tab) by /i;
const UNDERLINE_PATTERN = /^\s*(?:-{3,}|={3,}|_{3,}|\*{3,})$/;

/** @example isUnderline('------') // true */
export function isUnderline(line) {
  return UNDERLINE_PATTERN.test(line);
}

function readTag(text) {
  const [, name, value] = TAG_PATTERN.exec(text) ?? BARE_TAG_PATTERN.exec(text) ?? [];
  if (name) return { name: name.trim(), value: value.trim() };
  const field = Object.keys(UNNAMED_TAG_PATTERNS).find((key) =>
    UNNAMED_TAG_PATTERNS[key].test(text),
  );
  return field ? { name: field, value: text } : null;
}

// Text before the tags of a line ("Blues | Key: F") is returned as `leadingText`.
function readTags(line) {
  const parts = line
    .split(TAG_SEPARATOR_PATTERN)
    .map((part) => part.trim())
    .filter(Boolean);
  const [firstTag, ...laterTags] = parts.map(readTag);
  if (!laterTags.every(Boolean)) return { tags: [] };
  if (firstTag) return { tags: [firstTag, ...laterTags] };
  const isHeading = laterTags.length > 0 && classifyLine(parts[0]) === 'lyric';
  return isHeading ? { tags: laterTags, leadingText: parts[0] } : { tags: [] };
}

function isMusic(line) {
  if (readTags(line).tags.some((tag) => isFieldName(tag.name))) return false;
  if (line.trim() === '' || isUnderline(line)) return false;
  return (
    classifyLine(convertChordShorthand(line)) !== 'lyric' ||
    hasInlineChords(line) ||
    readSectionLabel(line) !== null
  );
}

// OnSong's convention, which typed charts follow too: the title, then the artist.
function readUntaggedLines([firstLine, secondLine]) {
  const [title, ...artistParts] = firstLine
    .trim()
    .replace(CHORDS_BY_PATTERN, ' - ')
    .split(/ +[-–—] +/);
  const artist = secondLine?.trim() ?? artistParts.join(' - ');
  return [
    { name: 'title', value: secondLine ? firstLine : title },
    { name: 'artist', value: artist.replace(/^by /i, '') },
  ];
}

/**
 * Separates the header of a plain-text or OnSong chart from its body. Returns `{ tags, bodyLines }`,
 * where a tag is `{ name, value }`.
 *
 * @example readHeader(['Key: G', '| G |']) // { tags: [{ name: 'Key', value: 'G' }], bodyLines: ['| G |'] }
 */
export function readHeader(lines) {
  const musicIndex = lines.slice(0, MAX_HEADER_LINE_COUNT).findIndex(isMusic);
  const headerLength = musicIndex === -1 ? MAX_HEADER_LINE_COUNT : musicIndex;
  const tags = [];
  const firstParagraph = [];
  const laterLines = [];
  let isFirstParagraph = true;
  let hasTagBesideText = false;

  for (const line of lines.slice(0, headerLength)) {
    const { tags: lineTags, leadingText } = readTags(line);
    // An unknown name is a tag only beside known ones. Otherwise it is a lyric with a colon.
    const acceptsAnyName = isFirstParagraph && tags.length > 0;
    if (lineTags.length > 0 && (acceptsAnyName || isFieldName(lineTags[0].name))) {
      const isTitle = firstParagraph.length + tags.length === 0;
      if (leadingText && isTitle) firstParagraph.push(leadingText);
      else if (leadingText) tags.push({ name: 'style', value: leadingText });
      tags.push(...lineTags);
      if (isFirstParagraph) hasTagBesideText ||= firstParagraph.length > 0;
    } else if (line === '' && isFirstParagraph) {
      isFirstParagraph = tags.length + firstParagraph.length === 0;
    } else if (!isUnderline(line)) {
      (isFirstParagraph ? firstParagraph : laterLines).push(line);
    }
  }

  const musicLines = lines.slice(headerLength);
  const runsIntoLyrics = isFirstParagraph && hasInlineChords(musicLines[0] ?? '');
  const isTitleParagraph =
    !tags.some((tag) => /^title$/i.test(tag.name)) &&
    !(runsIntoLyrics && tags.length === 0) &&
    firstParagraph.length > 0 &&
    (firstParagraph.length <= MAX_UNTAGGED_LINE_COUNT || hasTagBesideText);
  if (isTitleParagraph) {
    return {
      tags: [...tags, ...readUntaggedLines(firstParagraph)],
      bodyLines: [...firstParagraph.slice(MAX_UNTAGGED_LINE_COUNT), ...laterLines, ...musicLines],
    };
  }
  const separator = isFirstParagraph ? [] : [''];
  return { tags, bodyLines: [...firstParagraph, ...separator, ...laterLines, ...musicLines] };
}
