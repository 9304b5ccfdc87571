import { useState } from 'react';

import { useFeedback } from '../../contexts/FeedbackContext';
import { useStorage } from '../../contexts/StorageContext';
import { usePhotoCapture } from '../../hooks/usePhotoCapture';
import { rotatePage } from '../../lib/import/images/imageEdits';
import { formatCount } from '../../lib/text/formatValues';
import {
  deleteCapturePages,
  swapCapturePages,
  updateCapturePage,
} from '../../services/import/capturePages';

/** Returns the draft's `pages`, the selected `page`, and the edits. Each edit is stored at once. */
export function useCaptureDraft(storedPages, initialPageId) {
  const { requestConfirmation, runAction } = useFeedback();
  const storage = useStorage();
  const { isAdding, isCameraDenied, pickPhotos, takePhoto } = usePhotoCapture();
  const [selectedPageId, selectPage] = useState(initialPageId);
  // Shown before the database confirms them, so that a crop handle never jumps back.
  const [editsByPageId, setEditsByPageId] = useState({});

  const pages = storedPages.map((storedPage) => ({
    ...storedPage,
    ...editsByPageId[storedPage.id],
  }));
  const pageIndex = Math.max(
    0,
    pages.findIndex(({ id }) => id === selectedPageId),
  );
  const page = pages[pageIndex];

  async function editPage(changes) {
    const setEdits = (edits) => setEditsByPageId((current) => ({ ...current, [page.id]: edits }));
    const edits = { rotationDegrees: page.rotationDegrees, cropBox: page.cropBox, ...changes };
    setEdits(edits);
    if (!(await runAction(() => updateCapturePage(storage.database, page.id, edits)))) setEdits({});
  }

  async function selectAddedPage(pageIdPromise) {
    const pageId = await pageIdPromise;
    if (pageId) selectPage(pageId);
  }

  function movePage(indexOffset) {
    selectPage(page.id);
    runAction(() => swapCapturePages(storage.database, page, pages[pageIndex + indexOffset]));
  }

  async function deletePages(deletedPages, confirmation) {
    const isConfirmed = await requestConfirmation({ ...confirmation, isDestructive: true });
    const pageIds = deletedPages.map(({ id }) => id);
    return isConfirmed && runAction(() => deleteCapturePages(storage, pageIds));
  }

  async function removePage() {
    const neighbor = pages[pageIndex + 1] ?? pages[pageIndex - 1];
    const confirmation = { title: `Remove page ${pageIndex + 1}?`, confirmLabel: 'Remove page' };
    if (await deletePages([page], confirmation)) selectPage(neighbor?.id);
  }

  return {
    pages,
    page,
    pageIndex,
    isAdding,
    isCameraDenied,
    selectPage,
    crop: (cropBox) => editPage({ cropBox }),
    rotate: () => editPage(rotatePage(page)),
    move: movePage,
    remove: removePage,
    retake: () => selectAddedPage(takePhoto(page.id)),
    takePhoto: () => selectAddedPage(takePhoto()),
    pickPhotos: () => selectAddedPage(pickPhotos()),
    discard: () =>
      deletePages(pages, {
        title: `Discard ${formatCount(pages.length, 'page')}?`,
        message: 'Pages taken with the camera here are not kept anywhere else.',
        confirmLabel: 'Discard pages',
      }),
  };
}
