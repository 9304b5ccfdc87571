import { isPartOfBook, moveRecordPages } from '../../lib/gigpack/scoreRecord';
import { loadPdfDocument } from '../../lib/import/readPdf';
import { extractPdfPages } from '../../lib/pdf/extractPdfPages';
import { createGigset } from '../../lib/setlists/gigset';
import { createFileName } from '../../lib/text/fileNames';
import { storedFileTable } from '../../storage/tables';
import { prepareExportPath } from '../files/exportFiles';
import { readAllBytes, writeAllBytes } from '../files/fileBytes';
import { scaleProgress } from '../progress';
import { forEachScoreRecord } from './scoreRecords';
import { describeStoredFile, writeGigpack } from './writeGigpack';

const EXTRACTION_PROGRESS_SHARE = 0.3;

/** Writes the pages of one song of a book next to the export, and describes that file. */
async function extractSongFile(cacheFiles, relativePath, { record, book, bookDocument }) {
  const bytes = await extractPdfPages(bookDocument, record);
  await writeAllBytes(cacheFiles, relativePath, bytes);
  const { firstPageIndex, pageCount } = record;
  return {
    id: record.id,
    extension: 'pdf',
    byteCount: bytes.length,
    contentHash: await cacheFiles.getHash(relativePath),
    pageSizes: book.pageSizes.slice(firstPageIndex, firstPageIndex + pageCount),
    isMissing: false,
    openReader: () => cacheFiles.openReader(relativePath),
  };
}

/** Resolves to the files that `recordsById` need, and points each song of a book at its own file. */
async function collectFiles(storage, recordsById, exportPath, reportProgress) {
  const records = [...recordsById.values()];
  const fileIds = new Set(
    records.flatMap((record) => [record.fileId, record.backingTrack?.fileId]),
  );
  const storedFileIds = [...fileIds].filter(Boolean);
  const archiveFiles = [];

  for (const [fileIndex, fileId] of storedFileIds.entries()) {
    const storedFile = await storedFileTable.getRow(storage.database, fileId);
    const file = await describeStoredFile(storage.files, storedFile);
    const users = records.filter((record) => record.fileId === fileId);
    const songs = users.filter((record) => !file.isMissing && isPartOfBook(record, file));
    if (songs.length === 0 || songs.length < users.length) archiveFiles.push(file);
    if (songs.length === 0) continue;

    const bookDocument = await loadPdfDocument(await readAllBytes(await file.openReader()));
    for (const record of songs) {
      const songPath = `${exportPath}.${archiveFiles.length}.pdf`;
      const song = { record, book: file, bookDocument };
      archiveFiles.push(await extractSongFile(storage.cacheFiles, songPath, song));
      recordsById.set(record.id, { ...moveRecordPages(record, 0), fileId: record.id });
      await reportProgress(fileIndex / storedFileIds.length);
    }
  }
  return archiveFiles;
}

/**
 * Writes scores with their marks to a .gigpack for another musician: those of `setlist` with the
 * list itself, or else the one `score`. Categories and history stay private. Resolves to the
 * argument of `sharing.shareFile`.
 */
export async function exportGigpack(storage, { setlist, score, includesAudio }, reportProgress) {
  const itemScoreIds = setlist?.items.map((item) => item.scoreId);
  const scoreIds = setlist ? [...new Set(itemScoreIds)].filter(Boolean) : [score.id];

  const recordsById = new Map();
  await forEachScoreRecord(storage.database, scoreIds, (record) => {
    const backingTrack = includesAudio ? record.backingTrack : null;
    recordsById.set(record.id, { ...record, backingTrack, categoryIds: [], lastOpenedAt: null });
  });

  const fileName = createFileName(setlist?.name ?? score.title, 'gigpack');
  const relativePath = await prepareExportPath(storage.cacheFiles, fileName);
  const reportExtraction = scaleProgress(reportProgress, 0, EXTRACTION_PROGRESS_SHARE);
  const contents = {
    kind: 'share',
    gigset: setlist && createGigset(setlist),
    itemScoreIds,
    scoreIds,
    files: await collectFiles(storage, recordsById, relativePath, reportExtraction),
    async forEachRecord(onRecord) {
      for (const record of recordsById.values()) await onRecord(record);
    },
  };
  const reportWriting = scaleProgress(reportProgress, EXTRACTION_PROGRESS_SHARE, 1);
  await writeGigpack(storage.cacheFiles, relativePath, contents, reportWriting);

  const uri = await storage.cacheFiles.getUri(relativePath);
  return { uri, fileName, mimeType: 'application/octet-stream' };
}
