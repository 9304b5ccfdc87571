import { ImportError } from '../ImportError';
import { findChild, listChildren } from './elements';
import { extractScoreXml } from './extractScoreXml';
import { MAX_PART_COUNT, MAX_PART_MEASURE_COUNT } from './listParts';
import {
  assertTagLimit,
  assertWellFormed,
  countOccurrences,
  decodeXml,
  parseXml,
} from './parseXml';

const ROOT_END_PATTERN = /<\/score-(?:partwise|timewise)\s*>/;

/**
 * Returns whether every measure and note that `text` closes is in the tree at its proper depth. A
 * lost or surplus tag moves the later ones to another depth, where the reader would not find them.
 */
function hasEveryNote(root, text) {
  const [outerName, innerName] =
    root.name === 'score-partwise' ? ['part', 'measure'] : ['measure', 'part'];
  const bodies = listChildren(root, outerName).flatMap((outer) => listChildren(outer, innerName));
  const noteCount = bodies.reduce((count, body) => count + listChildren(body, 'note').length, 0);
  return (
    bodies.length === countOccurrences(text, `</${innerName}>`) &&
    noteCount === countOccurrences(text, '</note>')
  );
}

/**
 * Returns the root element of a plain or zipped MusicXML file, as `{ name, attributes, children,
 * text }`. Throws an `ImportError`.
 *
 * @example parseMusicXml(bytes).name // 'score-partwise'
 */
export function parseMusicXml(bytes) {
  const isZip = bytes[0] === 0x50 && bytes[1] === 0x4b;
  const text = decodeXml(isZip ? extractScoreXml(bytes) : bytes);
  // Parsing a large file takes many seconds, so these refusals come first.
  if (!ROOT_END_PATTERN.test(text)) {
    throw new ImportError('damaged', 'XML has no end tag of score-partwise or score-timewise');
  }
  assertTagLimit(text, '</score-part>', MAX_PART_COUNT);
  assertTagLimit(text, '</measure>', MAX_PART_MEASURE_COUNT);

  const documentElement = parseXml(text);
  const root =
    findChild(documentElement, 'score-partwise') ?? findChild(documentElement, 'score-timewise');
  if (!root) throw new ImportError('damaged', 'root must be score-partwise or score-timewise');
  // Validating is a second pass over the text, which only a doubtful file needs.
  if (!hasEveryNote(root, text)) assertWellFormed(text);
  return root;
}
