import {
  configure,
  Reader,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js/lib/zip-core-native.js';

import { MAX_ARCHIVE_ENTRY_COUNT } from '../../constants/limits';
import { ImportError } from '../../lib/import/ImportError';
import { CHUNK_BYTES } from '../files/fileBytes';

// Hermes has no workers and no native compression, and PDFs and audio are compressed already.
const ZIP_OPTIONS = { useWebWorkers: false, level: 0 };

configure({ chunkSize: CHUNK_BYTES });

/** Adapts a reader of the file adapter to zip.js. */
class RangeReader extends Reader {
  constructor(fileReader) {
    super();
    this.fileReader = fileReader;
    this.size = fileReader.byteCount;
  }

  async readUint8Array(offset, byteCount) {
    // zip.js finds the end of a file by reading past it.
    if (offset >= this.size) return new Uint8Array();
    return this.fileReader.read(offset, Math.min(byteCount, this.size - offset));
  }
}

function createWritable(fileWriter, onBytesWritten) {
  return new WritableStream({
    async write(chunk) {
      await fileWriter.write(chunk);
      await onBytesWritten(chunk.length);
    },
  });
}

/** Returns a ZIP that streams into `fileWriter`, awaiting `onBytesWritten` after each chunk. */
export function createZipWriter(fileWriter, onBytesWritten) {
  const zipWriter = new ZipWriter(createWritable(fileWriter, onBytesWritten), ZIP_OPTIONS);
  return {
    addBytes: (entryName, bytes) => zipWriter.add(entryName, new Uint8ArrayReader(bytes)),
    addFile: (entryName, fileReader) => zipWriter.add(entryName, new RangeReader(fileReader)),
    finish: () => zipWriter.close(),
  };
}

/** Resolves to the entries of a ZIP by name. Only its directory is read. */
export async function readZipEntries(fileReader) {
  const entriesByName = new Map();
  const zipReader = new ZipReader(new RangeReader(fileReader), ZIP_OPTIONS);
  let entryCount = 0;
  for await (const entry of zipReader.getEntriesGenerator()) {
    entryCount += 1;
    if (entryCount > MAX_ARCHIVE_ENTRY_COUNT) {
      throw new ImportError('tooLarge', `entryCount must be at most ${MAX_ARCHIVE_ENTRY_COUNT}`);
    }
    entriesByName.set(entry.filename, entry);
  }
  return entriesByName;
}

export function readEntryBytes(entry) {
  return entry.getData(new Uint8ArrayWriter(), { checkSignature: true });
}

/** Streams an entry into `fileWriter`. The caller checks the file's MD5, which is native and faster. */
export function copyEntry(entry, fileWriter, onBytesWritten) {
  // Closing a stream that has failed would throw, and hide a full disk.
  return entry.getData(createWritable(fileWriter, onBytesWritten), { preventClose: true });
}
