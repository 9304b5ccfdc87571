import { XMLParser } from 'fast-xml-parser';

import { MAX_XML_DEPTH } from '../../../constants/limits';
import { ImportError } from '../ImportError';

// The parser cannot be interrupted, and takes about a second for this much without a JIT.
const MAX_XML_LENGTH = 1_000_000;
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

/** Throws an `ImportError` when `length` characters are too many to parse at once. */
export function assertXmlLength(length) {
  if (length > MAX_XML_LENGTH) {
    throw new ImportError(
      'tooLarge',
      `length must be at most ${MAX_XML_LENGTH}, received ${length}`,
    );
  }
}

function parseNodes(text) {
  try {
    // The parser would collect indentation character by character, only to trim it.
    return parser.parse(text.replace(/>\s+</g, '><'));
  } catch (cause) {
    const code = /nested/i.test(cause.message) ? 'tooLarge' : 'damaged';
    throw new ImportError(code, `XML does not parse: ${cause.message}`, { cause });
  }
}

/**
 * Returns the root of `text` as `{ name, attributes, children, text }`. Throws an `ImportError`.
 *
 * @example parseXml('<a>b</a>').text // 'b'
 */
export function parseXml(text) {
  // The parser accepts a lost or surplus end tag. The sentinel is then not the root's only sibling.
  const { children } = createElement('', parseNodes(`${text}<sentinel/>`));
  if (children.length !== 2) throw new ImportError('damaged', 'XML tags are not balanced');
  return children[0];
}
