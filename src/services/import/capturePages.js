import { MAX_CAPTURE_PAGE_COUNT } from '../../constants/limits';
import { chooseImageFormat } from '../../lib/import/images/imageEdits';
import { ImportError } from '../../lib/import/ImportError';
import { listCapturePages } from '../../storage/capturePages';
import { createId } from '../../storage/createId';
import { insertScores } from '../../storage/scores';
import { commitStagedFile } from '../../storage/storedFiles';
import { capturePageTable } from '../../storage/tables';
import { readAllBytes } from '../files/fileBytes';
import { runReleasingTransaction, withStagedFiles } from '../files/storedFiles';
import { inspectPickedFile } from './importFile';

// A draft keeps detail for a tight crop. A finished page is about 200 dots per inch on A4.
const DRAFT_EDIT = { maxSidePixels: 3200, quality: 0.9 };
const FINAL_EDIT = { maxSidePixels: 2400, quality: 0.8 };

async function withEditedImage({ storage, camera }, { uri, edit }, task) {
  const image = await camera.editImage(uri, edit).catch((cause) => {
    throw new ImportError('damaged', `image failed to decode: ${cause.message}`, { cause });
  });
  try {
    return await task(image);
  } finally {
    await storage.files.deleteUri(image.uri);
  }
}

async function insertPage(transaction, { stagedFile, image, replacedPageId }) {
  const pages = await listCapturePages(transaction);
  const replacedPage = pages.find(({ id }) => id === replacedPageId);
  if (!replacedPage && pages.length >= MAX_CAPTURE_PAGE_COUNT) {
    throw new ImportError('tooManyPages', `pageCount must be at most ${MAX_CAPTURE_PAGE_COUNT}`);
  }
  const page = {
    id: createId(),
    position: replacedPage?.position ?? (pages.at(-1)?.position ?? -1) + 1,
    fileId: stagedFile.id,
    width: image.width,
    height: image.height,
    rotationDegrees: 0,
  };
  await commitStagedFile(transaction, stagedFile);
  await capturePageTable.insertRows(transaction, [page]);
  if (replacedPage) await capturePageTable.deleteRows(transaction, [replacedPage.id]);
  return page.id;
}

/**
 * Stores an upright copy of a photo as the last page of the draft, or in place of
 * `replacedPageId`. Resolves to the new page's id. Rejects with an `ImportError`.
 */
export async function addCapturePage({ storage, camera }, photo, replacedPageId) {
  const { headBytes } = await inspectPickedFile(storage.files, photo);
  const edit = { ...DRAFT_EDIT, format: chooseImageFormat(headBytes) };
  return withEditedImage({ storage, camera }, { uri: photo.uri, edit }, (image) =>
    withStagedFiles(storage, async (staging) => {
      const stagedFile = await staging.stageCopy(image, edit.format);
      return runReleasingTransaction(storage, (transaction) =>
        insertPage(transaction, { stagedFile, image, replacedPageId }),
      );
    }),
  );
}

/** Changes a page's `rotationDegrees` or `cropBox`. */
export function updateCapturePage(database, pageId, changes) {
  return database.runTransaction((transaction) =>
    capturePageTable.updateRow(transaction, pageId, changes),
  );
}

/** Exchanges the positions of two pages. */
export function swapCapturePages(database, firstPage, secondPage) {
  return database.runTransaction(async (transaction) => {
    await capturePageTable.updateRow(transaction, firstPage.id, { position: secondPage.position });
    await capturePageTable.updateRow(transaction, secondPage.id, { position: firstPage.position });
  });
}

/** Deletes pages of the draft with their photos. */
export function deleteCapturePages(storage, pageIds) {
  return runReleasingTransaction(storage, (transaction) =>
    capturePageTable.deleteRows(transaction, pageIds),
  );
}

async function renderPage({ storage, camera }, { relativePath, rotationDegrees, cropBox }) {
  const format = relativePath.endsWith('.png') ? 'png' : 'jpeg';
  const edit = { ...FINAL_EDIT, format, rotationDegrees, cropBox };
  const uri = await storage.files.getUri(relativePath);
  return withEditedImage({ storage, camera }, { uri, edit }, async (image) =>
    readAllBytes(await storage.files.openUri(image.uri)),
  );
}

/**
 * Combines the draft's pages into one `image` score and deletes the draft. Resolves to the score.
 * After a failure or an abort the draft is unchanged.
 */
export async function saveCapturedScore({ storage, camera }, title, reportProgress) {
  const pages = await listCapturePages(storage.database);
  const images = [];
  for (const page of pages) {
    images.push(await renderPage({ storage, camera }, page));
    await reportProgress(images.length / (pages.length + 1));
  }
  const { createImageScore } = await import('../../lib/import/images/createImageScore');
  const { fileBytes, ...draft } = await createImageScore({ title, images });

  return withStagedFiles(storage, async (staging) => {
    const stagedFile = await staging.stageBytes(fileBytes, 'pdf');
    await reportProgress(1);
    return runReleasingTransaction(storage, async (transaction) => {
      await commitStagedFile(transaction, { ...stagedFile, pageSizes: draft.pageSizes });
      const [score] = await insertScores(transaction, [{ ...draft, fileId: stagedFile.id }]);
      await capturePageTable.deleteRows(
        transaction,
        pages.map(({ id }) => id),
      );
      return score;
    });
  });
}
