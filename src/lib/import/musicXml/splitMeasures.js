import { sumValues } from '../../numbers';
import { ImportError } from '../ImportError';
import { MAX_PART_MEASURE_COUNT } from './listParts';
import { assertXmlLength } from './parseXml';

export const PLACEHOLDER_NAME = 'measure-placeholder';

const START_TAG_PATTERN = /<measure(?:\s[^<>]*)?(?<!\/)>/;
const END_TAG_PATTERN = /<\/measure\s*>/;
const END_TAG = '</measure>';

function removeComments(text) {
  const [head, ...pieces] = text.split('<!--');
  return head + pieces.map((piece) => piece.slice(piece.indexOf('-->') + '-->'.length)).join('');
}

/**
 * Divides a MusicXML document into texts that are short enough to parse: the `measureTexts`, and an
 * `outline` of the rest with a placeholder element for each of them. Throws an `ImportError`.
 *
 * @example splitMeasures('<part><measure>a</measure></part>')
 * // { outline: '<part><measure-placeholder/></part>', measureTexts: ['<measure>a</measure>'] }
 */
export function splitMeasures(text) {
  const pieces = removeComments(text).split(END_TAG_PATTERN);
  if (pieces.length - 1 > MAX_PART_MEASURE_COUNT) {
    throw new ImportError('tooLarge', `measureCount must be at most ${MAX_PART_MEASURE_COUNT}`);
  }
  pieces.forEach((piece) => assertXmlLength(piece.length));

  const tail = pieces.pop();
  const outlinePieces = [];
  const measureTexts = [];
  for (const piece of pieces) {
    const startOffset = piece.search(START_TAG_PATTERN);
    if (startOffset === -1) throw new ImportError('damaged', `${END_TAG} has no start tag`);
    outlinePieces.push(piece.slice(0, startOffset).trim());
    measureTexts.push(piece.slice(startOffset) + END_TAG);
  }
  outlinePieces.push(tail);
  assertXmlLength(sumValues(outlinePieces, ({ length }) => length));
  return { outline: outlinePieces.join(`<${PLACEHOLDER_NAME}/>`), measureTexts };
}
