import { capturePageTable } from './tables';

/** Returns the pages of the unfinished camera import in order, each with its `relativePath`. */
export async function listCapturePages(reader) {
  const rows = await reader.getAll(
    `SELECT CapturePage.*, relativePath FROM CapturePage
     JOIN StoredFile ON StoredFile.id = fileId ORDER BY position`,
  );
  return rows.map(capturePageTable.parseRow);
}
