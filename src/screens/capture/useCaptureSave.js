import { useNavigation } from '@react-navigation/native';

import { ROUTES } from '../../constants/routes';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useStorage } from '../../contexts/StorageContext';
import { useCancellableTask } from '../../hooks/useCancellableTask';
import { describeImportError } from '../../lib/import/ImportError';
import { saveCapturedScore } from '../../services/import/capturePages';

/** Saves the draft as a score and leaves the screen. `fraction` is null unless it is saving. */
export function useCaptureSave() {
  const { camera } = useAdapters();
  const { showMessage } = useFeedback();
  const navigation = useNavigation();
  const storage = useStorage();
  const { fraction, runTask, cancelTask } = useCancellableTask();

  async function saveScore(title) {
    try {
      const score = await runTask((reportProgress) =>
        saveCapturedScore({ storage, camera }, title, reportProgress),
      );
      if (!score) return;
      if (navigation.isFocused()) navigation.goBack();
      showMessage({
        text: `Added “${score.title}” to your library`,
        actionLabel: 'Open',
        onAction: () => navigation.navigate(ROUTES.viewer, { scoreId: score.id }),
      });
    } catch (error) {
      showMessage({ text: describeImportError(error, 'a page'), isError: true });
    }
  }

  return { fraction, saveScore, cancel: cancelTask };
}
