import {
  createManifest,
  getFileEntryName,
  getScoreEntryName,
  MANIFEST_ENTRY_NAME,
} from '../../lib/gigpack/gigpackFormat';
import { sumValues } from '../../lib/numbers';
import { assertFreeSpace } from '../files/storedFiles';
import { scaleProgress } from '../progress';
import { createZipWriter } from './zipStreams';

// Scores share entries of about this length, which bounds memory without an entry for each chart.
const BATCH_LENGTH = 500_000;
const SCORE_PROGRESS_SHARE = 0.2;

/**
 * Resolves to the archive's description of a StoredFile row. A missing file is noted, not fatal.
 * The hash is of the bytes on disk, or one damaged file would make the whole archive fail its check.
 */
export async function describeStoredFile(files, storedFile) {
  const { relativePath } = storedFile;
  const byteCount = await files.getSize(relativePath);
  const isMissing = byteCount === null;
  return {
    ...storedFile,
    ...(!isMissing && { byteCount, contentHash: await files.getHash(relativePath) }),
    extension: relativePath.split('.').at(-1),
    isMissing,
    openReader: () => files.openReader(relativePath),
  };
}

function encodeText(text) {
  return new TextEncoder().encode(text);
}

async function addScores(zip, { scoreIds, forEachRecord }, reportProgress) {
  let batch = [];
  let batchLength = 0;
  let batchIndex = 0;
  let recordCount = 0;
  await forEachRecord(async (record) => {
    recordCount += 1;
    batch.push(JSON.stringify(record));
    batchLength += batch.at(-1).length;
    if (batchLength >= BATCH_LENGTH || recordCount === scoreIds.length) {
      await zip.addBytes(getScoreEntryName(batchIndex), encodeText(`[${batch.join(',')}]`));
      batch = [];
      batchLength = 0;
      batchIndex += 1;
    }
    await reportProgress(recordCount / scoreIds.length);
  });
}

async function addFiles(zip, files) {
  for (const [fileIndex, file] of files.entries()) {
    if (file.isMissing) continue;
    const fileReader = await file.openReader();
    try {
      await zip.addFile(getFileEntryName(file, fileIndex), fileReader);
    } finally {
      await fileReader.close();
    }
  }
}

/**
 * Streams a .gigpack to `relativePath` of `cacheFiles`. `contents` has the manifest's fields, with
 * an `openReader` on each file, and `forEachRecord(onRecord)`. A failure leaves no partial file.
 */
export async function writeGigpack(cacheFiles, relativePath, contents, reportProgress) {
  const fileByteCount = sumValues(contents.files, (file) => file.byteCount);
  await assertFreeSpace(cacheFiles, fileByteCount);

  const reportFileProgress = scaleProgress(reportProgress, SCORE_PROGRESS_SHARE, 1);
  let copiedByteCount = null;
  async function countCopiedBytes(byteCount) {
    if (copiedByteCount === null) return;
    copiedByteCount += byteCount;
    await reportFileProgress(copiedByteCount / Math.max(copiedByteCount, fileByteCount));
  }

  const fileWriter = await cacheFiles.openWriter(relativePath);
  try {
    const zip = createZipWriter(fileWriter, countCopiedBytes);
    // The manifest comes first, because importing recognises a .gigpack by its first entry.
    await zip.addBytes(MANIFEST_ENTRY_NAME, encodeText(JSON.stringify(createManifest(contents))));
    await addScores(zip, contents, scaleProgress(reportProgress, 0, SCORE_PROGRESS_SHARE));
    copiedByteCount = 0;
    await addFiles(zip, contents.files);
    await zip.finish();
  } catch (error) {
    await fileWriter.close();
    await cacheFiles.delete(relativePath);
    throw error;
  }
  await fileWriter.close();
}
