import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FeedbackContext } from '../../contexts/FeedbackContext';
import { useSettings } from '../../contexts/SettingsContext';
import { ThemeContext, useColors } from '../../contexts/ThemeContext';
import { describeSaveError } from '../../services/files/storageErrors';
import { ConfirmationDialog } from '../sheets/ConfirmationDialog';
import { PaperThemeProvider, ThemedPortalHost } from '../theme/PaperThemeProvider';
import { MessageBar } from './MessageBar';

/** Lies over every screen and sheet. */
function FeedbackOverlay({ message, confirmation, stageColors, onDismissMessage }) {
  const appColors = useColors();
  const isOnStage = stageColors !== null;
  return (
    <View style={styles.overlay}>
      <ThemeContext value={stageColors ?? appColors}>
        <ThemedPortalHost>
          {message && (
            <MessageBar
              key={message.id}
              {...message}
              isOnStage={isOnStage}
              onDismiss={onDismissMessage}
            />
          )}
          {confirmation && <ConfirmationDialog {...confirmation} isFocusable={!isOnStage} />}
        </ThemedPortalHost>
      </ThemeContext>
    </View>
  );
}

/** Provides `useFeedback`, and shows its messages and dialogs. */
export function FeedbackProvider({ children }) {
  const { saveError: settingsSaveError } = useSettings();
  const [message, setMessage] = useState(null);
  const [confirmation, setConfirmation] = useState(null);
  const [stageColors, setStageColors] = useState(null);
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
        showMessage({ text: failureText ?? describeSaveError(error), isError: true });
        return false;
      }
    }

    return { showMessage, requestConfirmation, runAction, setStageColors };
  }, []);

  useEffect(() => {
    if (!settingsSaveError) return;
    feedback.showMessage({ text: describeSaveError(settingsSaveError), isError: true });
  }, [settingsSaveError, feedback]);

  const dismissMessage = useCallback(() => setMessage(null), []);

  return (
    <FeedbackContext value={feedback}>
      <PaperThemeProvider>{children}</PaperThemeProvider>
      {(message || confirmation) && (
        <FeedbackOverlay
          message={message}
          confirmation={confirmation}
          stageColors={stageColors}
          onDismissMessage={dismissMessage}
        />
      )}
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
