import { MAX_SETLIST_NAME_LENGTH, MAX_TEXT_BYTES, MAX_XML_BYTES } from '../../../constants/limits';
import {
  assertItemCountLimit,
  isSongItem,
  parseSetlistText,
} from '../../setlists/parseSetlistText';
import { getTitleFromFileName } from '../../text/fileNames';
import { decodeDeclaredText } from '../decodeDeclaredText';
import { normalizeTitle } from '../draftFields';
import { assertByteLimit, ImportError } from '../ImportError';
import { readHtmlSetlist } from './readHtmlSetlist';
import { readJsonSetlist } from './readJsonSetlist';
import { readXmlSetlists } from './readXmlSetlists';

const HEAD_LENGTH = 4096;
const HTML_PATTERN = /<(?:!doctype html|html|head|meta|body|[ou]l|li|table|div|p|br|h[1-6])[\s/>]/i;
const XML_PATTERN = /^<(?:\?xml|forScore|setlists?)\b/i;
const JSON_PATTERN = /^(?:\{\s*["}]|\[\s*["{[]|\[\s*\]$)|"format": ?"setlist"/;

function isGzip(bytes) {
  return bytes[0] === 0x1f && bytes[1] === 0x8b;
}

async function readContent(bytes) {
  assertByteLimit(bytes.length, MAX_XML_BYTES);
  if (isGzip(bytes)) {
    const { readNativeForScore } = await import('./readNativeForScore');
    return readNativeForScore(bytes);
  }
  const text = decodeDeclaredText(bytes).trimStart();
  const isHtml = text.startsWith('<') && HTML_PATTERN.test(text.slice(0, HEAD_LENGTH));
  if (!isHtml && XML_PATTERN.test(text)) return readXmlSetlists(text);

  assertByteLimit(bytes.length, MAX_TEXT_BYTES);
  if (isHtml) return { scores: [], setlists: [readHtmlSetlist(text)] };
  if (JSON_PATTERN.test(text)) return { scores: [], setlists: [readJsonSetlist(text)] };
  return { scores: [], setlists: [parseSetlistText(text)] };
}

function finishDraft(draft, fileName) {
  assertItemCountLimit(draft.items.length);
  return {
    ...draft,
    name: normalizeTitle(draft.name.trim() || getTitleFromFileName(fileName)).slice(
      0,
      MAX_SETLIST_NAME_LENGTH,
    ),
    items: draft.items
      .map((item) => ({ ...item, title: normalizeTitle(item.title) }))
      .filter(({ title }) => title !== ''),
  };
}

/**
 * Reads a .4ss, .gigset, HTML or text file, recognised by its content. `scores` are the PDFs that a
 * .4ss embeds, each with `fileBytes`. Rejects with an `ImportError`.
 *
 * @example await readSetlistFile({ fileName: 'Friday.txt', bytes })
 * // { scores: [], setlists: [{ name: 'Friday', items: [{ kind: 'song', title: 'Avalon', … }] }] }
 */
export async function readSetlistFile({ fileName, bytes }) {
  const result = await readContent(bytes);
  const setlists = result.setlists
    .map((draft) => finishDraft(draft, fileName))
    .filter(({ items }) => items.some(isSongItem));
  if (setlists.length === 0) throw new ImportError('noSongs', `${fileName} has no song titles`);
  return { ...result, setlists };
}
