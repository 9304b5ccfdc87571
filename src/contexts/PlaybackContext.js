import { createContext, useContext, useEffect, useState, useSyncExternalStore } from 'react';
import { useKeepAwake } from 'expo-keep-awake';

import { createPlayback } from '../services/audio/createPlayback';
import { isStorageFullError } from '../services/files/storageErrors';
import { useAdapters } from './AdaptersContext';
import { useFeedback } from './FeedbackContext';
import { useSettings } from './SettingsContext';
import { useStorage } from './StorageContext';

const PlaybackContext = createContext(null);

/** The setting that stores each option of the metronome. */
export const METRONOME_SETTING_KEYS = {
  tempoBpm: 'metronomeTempoBpm',
  beatsPerMeasure: 'metronomeBeatsPerMeasure',
  hasAccent: 'isMetronomeAccented',
  volume: 'metronomeVolume',
  isSilent: 'isMetronomeSilent',
};

export function getMetronomeOptions(settings) {
  return Object.fromEntries(
    Object.entries(METRONOME_SETTING_KEYS).map(([option, key]) => [option, settings[key]]),
  );
}

function describePlaybackError(error) {
  return isStorageFullError(error)
    ? 'Not enough space to play. Free some space and try again.'
    : 'The sound could not start. A call or another app may be using it.';
}

// A locked screen would pause the click and release the microphone.
function ScreenWakeLock() {
  useKeepAwake('playback', { suppressDeactivateWarnings: true });
  return null;
}

/** Provides the audio services, which outlive every screen. */
export function PlaybackProvider({ children }) {
  const adapters = useAdapters();
  const storage = useStorage();
  const { settings } = useSettings();
  const { showMessage } = useFeedback();

  const [playback] = useState(() =>
    createPlayback({
      adapters,
      storage,
      metronomeOptions: getMetronomeOptions(settings),
      onError: (error) => showMessage({ text: describePlaybackError(error), isError: true }),
    }),
  );
  useEffect(() => playback.stopAll, [playback]);

  const isClickRunning = useStoreValue(playback.metronome.store, (state) => state.isRunning);
  const microphoneStatus = useStoreValue(playback.session.store, (state) => state.microphoneStatus);

  return (
    <PlaybackContext value={playback}>
      {children}
      {(isClickRunning || microphoneStatus === 'listening') && <ScreenWakeLock />}
    </PlaybackContext>
  );
}

/** Returns the stable services `{ session, metronome, tuner, trackPlayer }`. */
export function usePlayback() {
  return useContext(PlaybackContext);
}

/** Returns `select(state)` of a service's store. It must be a primitive, whose change re-renders. */
export function useStoreValue(store, select) {
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}
