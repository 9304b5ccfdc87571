import { unzipSync } from 'fflate';

import { MAX_ARCHIVE_ENTRY_COUNT, MAX_XML_BYTES } from '../../../constants/limits';
import { decodeDeclaredText } from '../decodeDeclaredText';
import { assertByteLimit, ImportError } from '../ImportError';
import { findChild } from './elements';
import { assertXmlLength, parseXml } from './parseXml';

const CONTAINER_PATH = 'META-INF/container.xml';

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

function readScorePath(bytes) {
  const containerBytes = extractEntry(bytes, (name) => name === CONTAINER_PATH);
  if (!containerBytes) return undefined;
  assertXmlLength(containerBytes.length);
  const container = parseXml(decodeDeclaredText(containerBytes));
  return findChild(findChild(container, 'rootfiles'), 'rootfile')?.attributes['full-path'];
}

/** Returns the bytes of the MusicXML document in an .mxl archive. Throws an `ImportError`. */
export function extractScoreXml(bytes) {
  const path = readScorePath(bytes);
  // An archive may lack the container, or encode a non-ASCII name differently from it.
  const scoreBytes =
    extractEntry(bytes, (name) => name === path) ??
    extractEntry(bytes, (name) => /^(?!META-INF|__MACOSX).*\.(?:music)?xml$/i.test(name));
  if (!scoreBytes) throw new ImportError('damaged', 'archive holds no MusicXML document');
  return scoreBytes;
}
