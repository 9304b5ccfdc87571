import { useKeyEventListener } from 'expo-key-event';
import { useEffect } from 'react';
import { AppState, Keyboard } from 'react-native';

// The library reports `repeat` only with `captureModifiers`.
const LISTENER_OPTIONS = { captureModifiers: true, preventReload: true };

/**
 * Calls `onKey({ key, isRepeat })` for each key press while it is mounted. Mount one at most: the
 * native listener is shared, and any unmount stops it.
 */
function KeyListener({ onKey }) {
  const { startListening, stopListening } = useKeyEventListener(
    ({ key, repeat }) => onKey({ key, isRepeat: repeat }),
    LISTENER_OPTIONS,
  );

  useEffect(() => {
    // The listener view loses the focus to a text field and in the background. Starting it again
    // without a stop does nothing on iOS and leaks a view on Android.
    const restartListening = () => {
      stopListening();
      startListening();
    };
    const subscriptions = [
      AppState.addEventListener('change', (state) => state === 'active' && restartListening()),
      Keyboard.addListener('keyboardDidHide', restartListening),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [startListening, stopListening]);

  return null;
}

export const keyEvents = { KeyListener };
