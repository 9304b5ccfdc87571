import { detectFileKind, HEAD_BYTE_COUNT } from '../../lib/import/detectFileKind';
import { readImportFile } from '../../lib/import/readImportFile';
import { readAllBytes } from '../files/fileBytes';
import { createProgressReporter, scaleProgress } from '../progress';
import { saveImportedContent } from './importContent';

// These kinds continue in a screen of their own, which reads the file itself.
const UNREAD_KINDS = new Set(['image', 'audio', 'archive']);
const READ_FRACTION = 0.5;

/** Resolves to the kind of a picked file from its first bytes, and to those bytes. */
export async function inspectPickedFile(files, { uri, name }) {
  const reader = await files.openUri(uri);
  try {
    const { byteCount } = reader;
    const headBytes = await reader.read(0, Math.min(HEAD_BYTE_COUNT, byteCount));
    return { kind: detectFileKind({ fileName: name, headBytes, byteCount }), headBytes };
  } finally {
    await reader.close();
  }
}

/**
 * Imports one `pickedFile`: `{ uri, name, byteCount }`, or `{ bytes, name }` for pasted text.
 * Either everything new in the file is stored, or nothing is. Rejects with an `ImportError`, or
 * with an 'AbortError' after `signal` is aborted.
 *
 * Resolves to `{ kind }` for an image, audio or an archive, to `{ kind, bookIndex }` for an index,
 * and otherwise to the result of `saveImportedContent` with `kind`, `warnings` and `isSwitchable`.
 * Plain text that reads as a chart is stored only with `isChartConfirmed`. Without it the
 * result is `{ kind: 'chart', isSwitchable: true, unsavedTitle }`.
 */
export async function importFile(storage, pickedFile, options = {}) {
  const { textKind, isChartConfirmed, copiedIndexes } = options;
  const reportProgress = createProgressReporter(options);
  if (!pickedFile.bytes) {
    const { kind } = await inspectPickedFile(storage.files, pickedFile);
    if (UNREAD_KINDS.has(kind)) return { kind };
  }

  const bytes =
    pickedFile.bytes ?? (await readAllBytes(await storage.files.openUri(pickedFile.uri)));
  await reportProgress(0);
  const content = await readImportFile(
    { fileName: pickedFile.name, bytes },
    { textKind, onProgress: scaleProgress(reportProgress, 0, READ_FRACTION) },
  );
  await reportProgress(READ_FRACTION);

  const { kind, isSwitchable, warnings, bookIndex } = content;
  if (kind === 'archive' || kind === 'bookIndex') return { kind, bookIndex };
  if (kind === 'chart' && isSwitchable && !isChartConfirmed) {
    return { kind, isSwitchable, unsavedTitle: content.scores[0].title };
  }
  const result = await saveImportedContent(storage, content, {
    original: { uri: pickedFile.uri, bytes },
    copiedIndexes,
    reportProgress: scaleProgress(reportProgress, READ_FRACTION, 1),
  });
  return { ...result, kind, warnings, isSwitchable: isSwitchable && kind === 'setlist' };
}
