import { MAX_PDF_BYTES } from '../../constants/limits';
import { getScore, replaceScoreFile } from '../../storage/scores';
import { commitStagedFile } from '../../storage/storedFiles';
import { readAllBytes } from './fileBytes';
import { runReleasingTransaction, withStagedFiles } from './storedFiles';

/**
 * Replaces the missing PDF of a score, and of every score that shares it. Annotations stay.
 * Resolves to false, changing nothing, when `pickedFile` has fewer pages than the missing file.
 * Rejects with an `ImportError`.
 */
export async function reattachFile(storage, scoreId, pickedFile) {
  const { readPdf } = await import('../../lib/import/readPdf');
  const score = await getScore(storage.database, scoreId);
  const bytes = await readAllBytes(await storage.files.openUri(pickedFile.uri), MAX_PDF_BYTES);
  const { pageSizes } = await readPdf({ fileName: pickedFile.name, bytes });
  if (pageSizes.length < score.pageSizes.length) return false;

  await withStagedFiles(storage, async (staging) => {
    const stagedFile = await staging.stageCopy(pickedFile, 'pdf');
    await runReleasingTransaction(storage, async (transaction) => {
      await commitStagedFile(transaction, { ...stagedFile, pageSizes });
      await replaceScoreFile(transaction, score.fileId, stagedFile.id);
    });
  });
  return true;
}
