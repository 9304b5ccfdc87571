import { classifyLine } from '../../charts/classifyLine';
import { isFieldName } from './chartFields';
import { hasInlineChords, readSectionLabel } from './textLines';

const MAX_UNTAGGED_LINE_COUNT = 2;
const MAX_HEADER_LINE_COUNT = 200;

const TAG_PATTERN = /^([A-Za-z][A-Za-z /]{0,23}?) ?[:=] *(.*)$/;
const BARE_TAG_PATTERN =
  /^\(?(capo|key|tempo)(?: of| on| at)? ((?:fret )?\d.{0,10}?|[A-G][^ ]{0,3}(?: \w{5})?|[IVX]+)\)?$/i;
const TAG_SEPARATOR_PATTERN = /(?: {2}|[|,;] ?)(?=(?:key|tempo|bpm|time|capo) ?[:=])/i;
const UNDERLINE_PATTERN = /^\s*(?:-{3,}|={3,}|_{3,}|\*{3,})$/;

/** @example isUnderline('------') // true */
export function isUnderline(line) {
  return UNDERLINE_PATTERN.test(line);
}

function readTags(line) {
  const tags = line
    .trim()
    .split(TAG_SEPARATOR_PATTERN)
    .map((part) => TAG_PATTERN.exec(part.trim()) ?? BARE_TAG_PATTERN.exec(part.trim()));
  if (!tags.every(Boolean)) return [];
  return tags.map(([, name, value]) => ({ name: name.trim(), value: value.trim() }));
}

function isMusic(line) {
  if (readTags(line).some((tag) => isFieldName(tag.name))) return false;
  if (line.trim() === '' || isUnderline(line)) return false;
  return classifyLine(line) !== 'lyric' || hasInlineChords(line) || readSectionLabel(line) !== null;
}

// OnSong's convention, which typed charts follow too: the title, then the artist.
function readUntaggedLines([firstLine, secondLine]) {
  const [title, ...artistParts] = firstLine.trim().split(/ +[-–—] +/);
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

  for (const line of lines.slice(0, headerLength)) {
    const lineTags = readTags(line);
    // An unknown name is a tag only beside known ones. Otherwise it is a lyric with a colon.
    const acceptsAnyName = isFirstParagraph && tags.length > 0;
    if (lineTags.length > 0 && (acceptsAnyName || isFieldName(lineTags[0].name))) {
      tags.push(...lineTags);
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
    firstParagraph.length <= MAX_UNTAGGED_LINE_COUNT;
  if (isTitleParagraph) {
    return {
      tags: [...tags, ...readUntaggedLines(firstParagraph)],
      bodyLines: [...laterLines, ...musicLines],
    };
  }
  const separator = isFirstParagraph ? [] : [''];
  return { tags, bodyLines: [...firstParagraph, ...separator, ...laterLines, ...musicLines] };
}
