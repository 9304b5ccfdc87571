import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { ROUTES } from '../../constants/routes';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useStorage } from '../../contexts/StorageContext';
import { describeImportError } from '../../lib/import/ImportError';
import { saveCapturedScore } from '../../services/capturePages';

/** Saves the draft as a score and leaves the screen. `fraction` is null unless it is saving. */
export function useCaptureSave() {
  const { camera } = useAdapters();
  const { showMessage } = useFeedback();
  const navigation = useNavigation();
  const storage = useStorage();
  const [fraction, setFraction] = useState(null);
  const abortControllerRef = useRef(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function saveScore(title) {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setFraction(0);
    try {
      const score = await saveCapturedScore({ storage, camera }, title, {
        signal,
        onProgress: setFraction,
      });
      if (navigation.isFocused()) navigation.goBack();
      showMessage({
        text: `Added “${score.title}” to your library`,
        actionLabel: 'Open',
        onAction: () => navigation.navigate(ROUTES.viewer, { scoreId: score.id }),
      });
    } catch (error) {
      if (!signal.aborted) showMessage({ text: describeImportError(error, 'a page') });
      setFraction(null);
    }
  }

  return { fraction, saveScore, cancel: () => abortControllerRef.current.abort() };
}
