import { useCallback, useEffect, useMemo, useRef, useState } from 'react';

import { FeedbackContext } from '../../contexts/FeedbackContext';
import { useSettings } from '../../contexts/SettingsContext';
import { describeSaveError } from '../../services/files/storageErrors';
import { ConfirmationDialog } from '../sheets/ConfirmationDialog';
import { PaperThemeProvider } from '../theme/PaperThemeProvider';
import { MessageBar } from './MessageBar';

/** Provides `useFeedback`, and hosts the portal that messages, dialogs and sheets render in. */
export function FeedbackProvider({ children }) {
  const { saveError: settingsSaveError } = useSettings();
  const [message, setMessage] = useState(null);
  const [confirmation, setConfirmation] = useState(null);
  const messageCountRef = useRef(0);

  const feedback = useMemo(() => {
    function showMessage(newMessage) {
      messageCountRef.current += 1;
      setMessage({ id: messageCountRef.current, ...newMessage });
    }

    function requestConfirmation(request) {
      return new Promise((resolve) => {
        function onAnswer(isConfirmed) {
          setConfirmation(null);
          resolve(isConfirmed);
        }
        setConfirmation({ ...request, onAnswer });
      });
    }

    async function runAction(task, failureText) {
      try {
        await task();
        return true;
      } catch (error) {
        showMessage({ text: failureText ?? describeSaveError(error) });
        return false;
      }
    }

    return { showMessage, requestConfirmation, runAction };
  }, []);

  useEffect(() => {
    if (settingsSaveError) feedback.showMessage({ text: describeSaveError(settingsSaveError) });
  }, [settingsSaveError, feedback]);

  const dismissMessage = useCallback(() => setMessage(null), []);

  return (
    <FeedbackContext value={feedback}>
      <PaperThemeProvider>
        {children}
        {message && <MessageBar key={message.id} {...message} onDismiss={dismissMessage} />}
        {confirmation && <ConfirmationDialog {...confirmation} />}
      </PaperThemeProvider>
    </FeedbackContext>
  );
}
