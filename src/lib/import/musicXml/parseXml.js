import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { MAX_XML_BYTES, MAX_XML_DEPTH } from '../../../constants/limits';
import { decodeText } from '../../text/decodeText';
import { assertByteLimit, ImportError } from '../ImportError';

const DECLARATION_BYTE_COUNT = 200;
// 50 MB from a notation program has about 2.5 million tags.
const MAX_TAG_COUNT = 3_000_000;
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

function createElement(name, nodes, attributes = NO_ATTRIBUTES) {
  const element = { name, attributes, children: [], text: '' };
  for (const node of nodes) {
    const childName = Object.keys(node)[0];
    if (childName === '#text') element.text += node[childName];
    else element.children.push(createElement(childName, node[childName], node[':@']));
  }
  return element;
}

// A declaration that reads as ASCII is not in UTF-16, whatever it says.
function getDeclaredEncoding(bytes) {
  const head = String.fromCharCode(...bytes.subarray(0, DECLARATION_BYTE_COUNT));
  return /<\?xml[^>]*encoding\s*=\s*["'](?!utf-?16)([\w-]+)/i.exec(head)?.[1];
}

/**
 * Returns how often `substring` occurs in `text`, counting no further than `maxCount`.
 *
 * @example countOccurrences('<a/><a/>', '<a') // 2
 */
export function countOccurrences(text, substring, maxCount = Infinity) {
  let count = 0;
  let index = text.indexOf(substring);
  while (index >= 0 && count < maxCount) {
    count += 1;
    index = text.indexOf(substring, index + substring.length);
  }
  return count;
}

/** Throws an `ImportError` when `text` has `tagStart` more than `maxCount` times. */
export function assertTagLimit(text, tagStart, maxCount) {
  if (text.length > maxCount && countOccurrences(text, tagStart, maxCount + 1) > maxCount) {
    throw new ImportError('tooLarge', `XML has over ${maxCount} tags that start with ${tagStart}`);
  }
}

/** Returns the text of an XML file. Throws an `ImportError` past the size and tag limits. */
export function decodeXml(bytes) {
  assertByteLimit(bytes.length, MAX_XML_BYTES);
  const text = decodeText(bytes, getDeclaredEncoding(bytes)).trim();
  assertTagLimit(text, '<', MAX_TAG_COUNT);
  return text;
}

/** Throws an `ImportError` unless `text` is well-formed XML. */
export function assertWellFormed(text) {
  const { err: validationError } = XMLValidator.validate(text);
  if (validationError) {
    throw new ImportError('damaged', `line ${validationError.line}: ${validationError.msg}`);
  }
}

/**
 * Returns a document as the element `{ name, attributes, children, text }` that holds its root.
 * The parser accepts unclosed and mismatched tags: `assertWellFormed` refuses them.
 *
 * @example parseXml('<a>b</a>').children[0].text // 'b'
 */
export function parseXml(text) {
  try {
    // The parser would collect indentation character by character, only to trim it.
    return createElement('', parser.parse(text.replace(/>\s+</g, '><')));
  } catch (cause) {
    const code = /nested/i.test(cause.message) ? 'tooLarge' : 'damaged';
    throw new ImportError(code, `XML does not parse: ${cause.message}`, { cause });
  }
}
