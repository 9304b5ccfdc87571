import { useState } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import { useFeedback } from '../contexts/FeedbackContext';
import { useStorage } from '../contexts/StorageContext';
import { describeImportError } from '../lib/import/ImportError';
import { addCapturePage } from '../services/import/capturePages';

/**
 * Adds pages to the camera draft. `takePhoto(replacedPageId?)` and `pickPhotos()` resolve to the id
 * of the first page added, or to null. They show their own failures.
 */
export function usePhotoCapture() {
  const { camera } = useAdapters();
  const { runAction, showMessage } = useFeedback();
  const storage = useStorage();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [isAdding, setIsAdding] = useState(false);

  async function addPage(photo, replacedPageId) {
    try {
      return await addCapturePage({ storage, camera }, photo, replacedPageId);
    } catch (error) {
      showMessage({ text: describeImportError(error, photo.name), isError: true });
      return null;
    } finally {
      await storage.files.deleteUri(photo.uri);
    }
  }

  async function addPages(listPhotos, { replacedPageId, failureText }) {
    const pageIds = [];
    await runAction(async () => {
      const photos = await listPhotos();
      setIsAdding(true);
      for (const photo of photos) pageIds.push(await addPage(photo, replacedPageId));
    }, failureText);
    setIsAdding(false);
    return pageIds.find(Boolean) ?? null;
  }

  async function openCamera() {
    const isGranted = await camera.requestPermission();
    setIsCameraDenied(!isGranted);
    return isGranted ? camera.takePhotos() : [];
  }

  return {
    isCameraDenied,
    dismissCameraNotice: () => setIsCameraDenied(false),
    isAdding,
    takePhoto: (replacedPageId) =>
      addPages(openCamera, { replacedPageId, failureText: 'The camera could not be opened.' }),
    pickPhotos: () =>
      addPages(camera.pickPhotos, { failureText: 'Your photos could not be opened.' }),
  };
}
