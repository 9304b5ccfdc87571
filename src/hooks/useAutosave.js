import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useFeedback } from '../contexts/FeedbackContext';
import { createTaskQueue } from '../lib/createTaskQueue';
import { describeSaveError } from '../services/files/storageErrors';

const AUTOSAVE_DELAY_MS = 1000;

function getStatus({ isUnsaved, error, hasSaved }) {
  if (isUnsaved) return error ? 'failed' : 'saving';
  return hasSaved ? 'saved' : 'untouched';
}

/**
 * Calls `await save(value)` one second after `value` last changed identity, and at once when the
 * screen is left or the app goes to the background. The first value counts as saved. Saves never
 * overlap. After a failed save the screen stays open until the user retries or discards.
 *
 * Returns `{ status, error, saveNow }`. `saveNow` resolves to the save's error, or null.
 */
export function useAutosave(value, save) {
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const [result, setResult] = useState({ savedValue: value, error: null, hasSaved: false });
  const latestRef = useRef({ value, save });
  const savedValueRef = useRef(value);
  const [enqueue] = useState(createTaskQueue);

  useLayoutEffect(() => {
    latestRef.current = { value, save };
  });

  const saveNow = useCallback(() => {
    return enqueue(async () => {
      const latest = latestRef.current;
      if (latest.value === savedValueRef.current) return null;
      try {
        await latest.save(latest.value);
        savedValueRef.current = latest.value;
        setResult({ savedValue: latest.value, error: null, hasSaved: true });
        return null;
      } catch (error) {
        setResult((previousResult) => ({ ...previousResult, error }));
        return error;
      }
    });
  }, [enqueue]);

  const isUnsaved = value !== result.savedValue;

  useEffect(() => {
    if (!isUnsaved) return undefined;
    const timeoutId = setTimeout(saveNow, AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [value, isUnsaved, saveNow]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', saveNow);
    return () => {
      subscription.remove();
      saveNow();
    };
  }, [saveNow]);

  usePreventRemove(isUnsaved, async ({ data }) => {
    const error = await saveNow();
    const canLeave =
      !error ||
      (await requestConfirmation({
        title: 'Your changes are not saved',
        message: describeSaveError(error),
        confirmLabel: 'Discard changes',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (!canLeave) return;
    // Unmounting saves an edit that was made during the save, unless the user has discarded it.
    if (error) savedValueRef.current = latestRef.current.value;
    navigation.dispatch(data.action);
  });

  return { status: getStatus({ ...result, isUnsaved }), error: result.error, saveNow };
}
