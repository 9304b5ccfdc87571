import { useFeedback } from '../contexts/FeedbackContext';
import { usePlayback } from '../contexts/PlaybackContext';
import { useStorage } from '../contexts/StorageContext';
import { describeImportError } from '../lib/import/ImportError';
import { attachBackingTrack } from '../services/backingTracks';
import { getBackingTrack } from '../storage/backingTracks';

/**
 * Returns `attach({ id }, pickedFile, reportProgress?)`, which resolves to whether the file became
 * the score's track. It asks before it replaces a track, and shows a failure. The caller deletes
 * `pickedFile.uri`.
 */
export function useAttachBackingTrack() {
  const storage = useStorage();
  const { session } = usePlayback();
  const { requestConfirmation, showMessage } = useFeedback();

  function confirmReplacement(currentTrack, pickedFile) {
    return requestConfirmation({
      title: 'Replace the backing track?',
      message: `${pickedFile.name} will take the place of ${currentTrack.fileName}.`,
      confirmLabel: 'Replace',
      isDestructive: true,
    });
  }

  return async function attach({ id: scoreId }, pickedFile, reportProgress) {
    try {
      const currentTrack = await getBackingTrack(storage.database, scoreId);
      if (currentTrack && !(await confirmReplacement(currentTrack, pickedFile))) return false;
      await attachBackingTrack(storage, { session, scoreId, pickedFile }, reportProgress);
      return true;
    } catch (error) {
      if (error.name === 'AbortError') return false;
      showMessage({ text: describeImportError(error, pickedFile.name), isError: true });
      return false;
    }
  };
}
