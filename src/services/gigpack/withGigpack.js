import { MAX_ARCHIVE_JSON_BYTES, MAX_PDF_BYTES } from '../../constants/limits';
import {
  getFileEntryName,
  getScoreEntryName,
  MANIFEST_ENTRY_NAME,
  parseManifest,
  parseScoreRecord,
} from '../../lib/gigpack/gigpackFormat';
import { assertByteLimit, ImportError } from '../../lib/import/ImportError';
import { decodeText } from '../../lib/text/decodeText';
import { readEntryBytes, readZipEntries } from './zipStreams';

function assertValid(isValid, message) {
  if (!isValid) throw new ImportError('damaged', message);
}

async function wrapReadErrors(read) {
  try {
    return await read();
  } catch (cause) {
    if (cause instanceof ImportError) throw cause;
    throw new ImportError('damaged', `gigpack is unreadable: ${cause.message}`, { cause });
  }
}

function getEntry(entriesByName, entryName, maxBytes) {
  const entry = entriesByName.get(entryName);
  assertValid(entry, `entry ${entryName} is missing`);
  assertByteLimit(entry.uncompressedSize, maxBytes);
  return entry;
}

function readJsonEntry(entriesByName, entryName) {
  const entry = getEntry(entriesByName, entryName, MAX_ARCHIVE_JSON_BYTES);
  return wrapReadErrors(async () => JSON.parse(decodeText(await readEntryBytes(entry))));
}

function assertRecordFiles({ id, fileId, backingTrack, firstPageIndex, pageCount }, filesById) {
  for (const usedFileId of [fileId, backingTrack?.fileId].filter(Boolean)) {
    assertValid(filesById.has(usedFileId), `score ${id} uses the unknown file ${usedFileId}`);
  }
  const filePageCount = filesById.get(fileId)?.pageSizes?.length ?? Infinity;
  assertValid(firstPageIndex + pageCount <= filePageCount, `score ${id} exceeds its file's pages`);
}

async function readArchive(fileReader) {
  const entriesByName = await wrapReadErrors(() => readZipEntries(fileReader));
  const manifest = parseManifest(await readJsonEntry(entriesByName, MANIFEST_ENTRY_NAME));
  const filesById = new Map(
    manifest.files.map((file, fileIndex) => {
      const entryName = getFileEntryName(file, fileIndex);
      const entry = file.isMissing ? null : getEntry(entriesByName, entryName, MAX_PDF_BYTES);
      return [file.id, { ...file, entry }];
    }),
  );

  /** Awaits `onBatch(records)` for each batch, so only one batch is in memory at a time. */
  async function forEachScoreBatch(onBatch) {
    let scoreCount = 0;
    for (let batchIndex = 0; scoreCount < manifest.scoreIds.length; batchIndex += 1) {
      const values = await readJsonEntry(entriesByName, getScoreEntryName(batchIndex));
      assertValid(Array.isArray(values), `score batch ${batchIndex} is not an array`);
      const records = values.map(parseScoreRecord);
      for (const record of records) {
        assertValid(record.id === manifest.scoreIds[scoreCount], `score ${record.id} is unlisted`);
        assertRecordFiles(record, filesById);
        scoreCount += 1;
      }
      await onBatch(records);
    }
  }

  return { manifest, filesById, forEachScoreBatch };
}

/**
 * Opens the .gigpack at `uri` for the duration of `task(archive)`. `archive` has the `manifest`,
 * `filesById` with the ZIP `entry` of each file, and `forEachScoreBatch`. An invalid archive
 * rejects with an `ImportError`.
 */
export async function withGigpack(files, uri, task) {
  const fileReader = await files.openUri(uri);
  try {
    return await task(await readArchive(fileReader));
  } finally {
    await fileReader.close();
  }
}
