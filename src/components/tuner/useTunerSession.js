import { useEffect } from 'react';
import { AppState } from 'react-native';

import { usePlayback } from '../../contexts/PlaybackContext';

/**
 * Listens while `isActive`, and releases the microphone on leaving and in the background.
 * `isRequested` means that the user asked for the tuner itself. Without it, the tuner neither
 * prompts for the permission nor stops a running click.
 */
export function useTunerSession({ isActive, isRequested }) {
  const { session, tuner, metronome } = usePlayback();

  useEffect(() => {
    if (!isActive) return undefined;
    if (isRequested || !metronome.store.getState().isRunning) {
      tuner.startListening({ canPrompt: isRequested });
    }

    let shouldResume = false;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        // This includes 'denied', because the user may be on the way to the system settings.
        shouldResume ||= session.store.getState().microphoneStatus !== 'off';
        tuner.stopListening();
      } else if (appState === 'active' && shouldResume) {
        shouldResume = false;
        // Android's prompt itself sends the app to the background, so prompting here would loop.
        if (!metronome.store.getState().isRunning) tuner.startListening({ canPrompt: false });
      }
    });

    return () => {
      subscription.remove();
      tuner.stopListening();
      tuner.stopTone();
    };
  }, [isActive, isRequested, session, tuner, metronome]);
}
