import { decodeDeclaredText } from '../decodeDeclaredText';
import { ImportError } from '../ImportError';
import { extractZipEntry, listZipEntryNames } from '../zipEntries';
import { findChild } from './elements';
import { assertXmlLength, parseXml } from './parseXml';

const CONTAINER_PATH = 'META-INF/container.xml';
const SCORE_PATH_PATTERN = /^(?!META-INF|__MACOSX).*\.(?:music)?xml$/i;

function readDeclaredPath(bytes) {
  const containerBytes = extractZipEntry(bytes, CONTAINER_PATH);
  if (!containerBytes) return undefined;
  assertXmlLength(containerBytes.length);
  const container = parseXml(decodeDeclaredText(containerBytes));
  return findChild(findChild(container, 'rootfiles'), 'rootfile')?.attributes['full-path'];
}

/** Returns the bytes of the MusicXML document in an .mxl archive. Throws an `ImportError`. */
export function extractScoreXml(bytes) {
  const names = listZipEntryNames(bytes);
  const declaredPath = readDeclaredPath(bytes);
  // An archive may lack the container, or encode a non-ASCII name differently from it.
  const path = names.includes(declaredPath)
    ? declaredPath
    : names.find((name) => SCORE_PATH_PATTERN.test(name));
  if (!path) throw new ImportError('damaged', 'archive holds no MusicXML document');
  return extractZipEntry(bytes, path);
}
