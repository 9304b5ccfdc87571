import { createContext, useContext, useEffect } from 'react';

export const FeedbackContext = createContext(null);

/**
 * Returns stable functions that talk to the user:
 * - `showMessage({ text, actionLabel, onAction })` shows a passing message, such as one with Undo.
 *   `isError: true` marks it as a failure.
 * - `requestConfirmation({ title, message, confirmLabel, cancelLabel, isDestructive })` resolves
 *   to the user's answer.
 * - `runAction(task, failureText)` awaits `task()` and resolves to true, or shows the failure and
 *   resolves to false. Without `failureText` it says that the change was not saved.
 */
export function useFeedback() {
  return useContext(FeedbackContext);
}

/**
 * While `isActive`, messages and dialogs suit a performance: they are drawn in `colors`, they leave
 * the focus with the pedal, and a message lies over the header, clear of the music.
 */
export function useStageFeedback(colors, isActive) {
  const { setStageColors } = useFeedback();
  useEffect(() => {
    if (!isActive) return undefined;
    setStageColors(colors);
    return () => setStageColors(null);
  }, [colors, isActive, setStageColors]);
}
