import { fromBase64 } from '@exodus/bytes/base64.js';
import { DomUtils } from 'htmlparser2';

import { MAX_XML_DEPTH } from '../../../constants/limits';
import { ImportError } from '../ImportError';
import { convertForScoreEntries } from './forScoreEntries';
import { parseMarkup } from './parseMarkup';

const FORSCORE_ELEMENT_NAMES = ['score', 'bookmark', 'placeholder'];
const SONG_ELEMENT_PATTERN = /^(?:song|track|tune|piece|item|entry|slide_group)$/i;

function listChildElements(element) {
  return element.children.filter((child) => child.attribs);
}

function decodePdfData(data) {
  try {
    return fromBase64(data.replace(/\s+/g, ''));
  } catch (cause) {
    throw new ImportError('damaged', 'data attribute is not base64', { cause });
  }
}

function readForScoreRoot(root) {
  const entries = listChildElements(root)
    .filter(({ name }) => FORSCORE_ELEMENT_NAMES.includes(name))
    .map(({ name, attribs: { title, path, data } }) => ({
      title,
      path: name === 'bookmark' ? '' : path,
      isPlaceholder: name === 'placeholder',
      pdfBytes: name === 'score' && data ? decodePdfData(data) : undefined,
    }));
  return convertForScoreEntries(root.attribs.title ?? '', entries);
}

/** Reads a field that is either an attribute or a child element. */
function getField(element, pattern) {
  const attributeName = Object.keys(element.attribs).find((name) => pattern.test(name));
  if (attributeName) return element.attribs[attributeName];
  const child = listChildElements(element).find(({ name }) => pattern.test(name));
  return child && DomUtils.textContent(child);
}

/** Takes the titles from another app's XML, such as a MobileSheets .mss with several setlists. */
function extractSetlists(root) {
  const setlistElements = listChildElements(root).filter(({ name }) => /^setlist$/i.test(name));
  return (setlistElements.length > 0 ? setlistElements : [root]).map((element) => ({
    name: getField(element, /^(?:name|title)$/i) ?? '',
    items: DomUtils.findAll(({ name }) => SONG_ELEMENT_PATTERN.test(name), element.children).map(
      (song) => ({
        kind: 'song',
        title:
          getField(song, /^(?:title|name)$/i) ??
          (listChildElements(song).length === 0 ? DomUtils.textContent(song) : ''),
        composer: getField(song, /^(?:composer|artist|author)$/i) ?? '',
      }),
    ),
  }));
}

/** Reads forScore's Open Setlist Format, or the titles of other XML. Rejects with an `ImportError`. */
export async function readXmlSetlists(text) {
  const [root] = listChildElements(parseMarkup(text, { isXml: true, maxDepth: MAX_XML_DEPTH }));
  // The parser closes whatever is still open, so truncation shows only in the text.
  if (!root || (root.children.length > 0 && !text.includes(`</${root.name}`))) {
    throw new ImportError('damaged', 'XML has no complete root element');
  }
  if (root.name === 'forScore') return readForScoreRoot(root);
  return { scores: [], setlists: extractSetlists(root) };
}
