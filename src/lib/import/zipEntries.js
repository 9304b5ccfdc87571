import { unzipSync } from 'fflate';

import { MAX_ARCHIVE_ENTRY_COUNT, MAX_XML_BYTES } from '../../constants/limits';
import { assertByteLimit, ImportError } from './ImportError';

function unzipEntries(bytes, filter) {
  try {
    return unzipSync(bytes, { filter });
  } catch (cause) {
    if (cause instanceof ImportError) throw cause;
    throw new ImportError('damaged', `archive does not unzip: ${cause.message}`, { cause });
  }
}

/** Returns the names in a ZIP's directory, and inflates nothing. Throws an `ImportError`. */
export function listZipEntryNames(bytes) {
  const names = [];
  unzipEntries(bytes, ({ name }) => {
    if (names.push(name) > MAX_ARCHIVE_ENTRY_COUNT) {
      throw new ImportError('tooLarge', `entryCount must be at most ${MAX_ARCHIVE_ENTRY_COUNT}`);
    }
    return false;
  });
  return names;
}

/** Inflates the first entry named `entryName`, after checking its size. Throws an `ImportError`. */
export function extractZipEntry(bytes, entryName) {
  let isFound = false;
  return unzipEntries(bytes, ({ name, originalSize }) => {
    if (isFound || name !== entryName) return false;
    assertByteLimit(originalSize, MAX_XML_BYTES);
    isFound = true;
    return true;
  })[entryName];
}
