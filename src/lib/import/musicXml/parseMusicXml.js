import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { unzipSync } from 'fflate';

import { MAX_ARCHIVE_ENTRY_COUNT, MAX_XML_BYTES, MAX_XML_DEPTH } from '../../../constants/limits';
import { decodeText } from '../../text/decodeText';
import { assertByteLimit, ImportError } from '../ImportError';
import { findChild } from './elements';

const CONTAINER_PATH = 'META-INF/container.xml';
const DECLARATION_BYTE_COUNT = 200;
const NO_ATTRIBUTES = {};

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  htmlEntities: true,
  ignoreDeclaration: true,
  ignorePiTags: true,
  maxNestedTags: MAX_XML_DEPTH,
  // Without this the parser builds a path string for every element.
  jPath: false,
});

function toElement(name, nodes, attributes = NO_ATTRIBUTES) {
  const element = { name, attributes, children: [], text: '' };
  for (const node of nodes) {
    const childName = Object.keys(node)[0];
    if (childName === '#text') element.text += node[childName];
    else element.children.push(toElement(childName, node[childName], node[':@']));
  }
  return element;
}

// A declaration that reads as ASCII is not in UTF-16, whatever it says.
function getDeclaredEncoding(bytes) {
  const head = String.fromCharCode(...bytes.subarray(0, DECLARATION_BYTE_COUNT));
  return /<\?xml[^>]*encoding\s*=\s*["'](?!utf-?16)([\w-]+)/i.exec(head)?.[1];
}

function parseDocument(bytes) {
  assertByteLimit(bytes.length, MAX_XML_BYTES);
  const text = decodeText(bytes, getDeclaredEncoding(bytes)).trim();
  // The parser accepts a truncated document, so the validator decides.
  const { err: validationError } = XMLValidator.validate(text);
  if (validationError) {
    throw new ImportError('damaged', `line ${validationError.line}: ${validationError.msg}`);
  }
  try {
    return toElement('', parser.parse(text));
  } catch (cause) {
    const code = /nested/i.test(cause.message) ? 'tooLarge' : 'damaged';
    throw new ImportError(code, `XML does not parse: ${cause.message}`, { cause });
  }
}

/** Inflates the first entry whose name passes `isSelected`, after checking its declared size. */
function extractEntry(bytes, isSelected) {
  let entryCount = 0;
  let isFound = false;
  function filter({ name, originalSize }) {
    entryCount += 1;
    if (entryCount > MAX_ARCHIVE_ENTRY_COUNT) {
      throw new ImportError('tooLarge', `archive has over ${MAX_ARCHIVE_ENTRY_COUNT} entries`);
    }
    if (isFound || !isSelected(name)) return false;
    assertByteLimit(originalSize, MAX_XML_BYTES);
    isFound = true;
    return true;
  }
  try {
    return Object.values(unzipSync(bytes, { filter }))[0];
  } catch (cause) {
    if (cause.name === 'ImportError') throw cause;
    throw new ImportError('damaged', `archive does not unzip: ${cause.message}`, { cause });
  }
}

function extractScore(bytes) {
  const containerBytes = extractEntry(bytes, (name) => name === CONTAINER_PATH);
  const container = containerBytes && findChild(parseDocument(containerBytes), 'container');
  const path = findChild(findChild(container, 'rootfiles'), 'rootfile')?.attributes['full-path'];
  // An archive may lack the container, or encode a non-ASCII name differently from it.
  const scoreBytes =
    extractEntry(bytes, (name) => name === path) ??
    extractEntry(bytes, (name) => /^(?!META-INF|__MACOSX).*\.(?:music)?xml$/i.test(name));
  if (!scoreBytes) throw new ImportError('damaged', 'archive holds no MusicXML document');
  return scoreBytes;
}

/**
 * Returns the root element of a plain or zipped MusicXML file, as `{ name, attributes, children,
 * text }`. Throws an `ImportError`.
 *
 * @example parseMusicXml(bytes).name // 'score-partwise'
 */
export function parseMusicXml(bytes) {
  const isZip = bytes[0] === 0x50 && bytes[1] === 0x4b;
  const documentElement = parseDocument(isZip ? extractScore(bytes) : bytes);
  const root =
    findChild(documentElement, 'score-partwise') ?? findChild(documentElement, 'score-timewise');
  if (!root) throw new ImportError('damaged', 'root must be score-partwise or score-timewise');
  return root;
}
