import { MAX_XML_BYTES } from '../../../constants/limits';
import { sumValues } from '../../numbers';
import { decodeDeclaredText } from '../decodeDeclaredText';
import { assertByteLimit, assertOccurrenceLimit, ImportError } from '../ImportError';
import { listChildren } from './elements';
import { extractScoreXml } from './extractScoreXml';
import { MAX_PART_COUNT } from './listParts';
import { parseXml } from './parseXml';
import { PLACEHOLDER_NAME, splitMeasures } from './splitMeasures';

// 50 MB from a notation program has about 2.5 million tags.
const MAX_TAG_COUNT = 3_000_000;

/** Returns the placeholders of a partwise or a timewise outline, in document order. */
function listPlaceholders(root) {
  if (root.name === 'score-timewise') return listChildren(root, PLACEHOLDER_NAME);
  if (root.name === 'score-partwise') {
    return listChildren(root, 'part').flatMap((part) => listChildren(part, PLACEHOLDER_NAME));
  }
  throw new ImportError('damaged', 'root must be score-partwise or score-timewise');
}

/** The parser does not compare an end tag with its start tag, so this counts the notes. */
function parseMeasure(text) {
  const measure = parseXml(text);
  const bodies = [measure, ...listChildren(measure, 'part')];
  const noteCount = sumValues(bodies, (body) => listChildren(body, 'note').length);
  if (noteCount < text.split('</note>').length - 1) {
    throw new ImportError('damaged', `measure ${measure.attributes.number} has a malformed note`);
  }
  return measure;
}

/**
 * Resolves to the root element of a plain or zipped MusicXML file, as `{ name, attributes, children,
 * text }`. `onProgress(fraction)` is awaited between measures. Rejects with an `ImportError`.
 *
 * @example (await parseMusicXml(bytes, onProgress)).name // 'score-partwise'
 */
export async function parseMusicXml(bytes, onProgress) {
  assertByteLimit(bytes.length, MAX_XML_BYTES);
  const isZip = bytes[0] === 0x50 && bytes[1] === 0x4b;
  const text = decodeDeclaredText(isZip ? extractScoreXml(bytes) : bytes);
  assertOccurrenceLimit(text, ['<'], MAX_TAG_COUNT);
  assertOccurrenceLimit(text, ['</score-part>'], MAX_PART_COUNT);

  const { outline, measureTexts } = splitMeasures(text);
  const root = parseXml(outline);
  const placeholders = listPlaceholders(root);
  if (placeholders.length !== measureTexts.length) {
    throw new ImportError('damaged', 'a measure is outside the parts of the score');
  }
  for (const [index, placeholder] of placeholders.entries()) {
    await onProgress(index / placeholders.length);
    Object.assign(placeholder, parseMeasure(measureTexts[index]));
  }
  return root;
}
