import { usePlayback, useStoreValue } from '../../contexts/PlaybackContext';
import { useSettings } from '../../contexts/SettingsContext';
import { classifyIntonation, findNearestNote } from '../../lib/audio/notes';

/** The colour token of each intonation. */
export const INTONATION_COLORS = {
  inTune: 'successColor',
  flat: 'warningColor',
  sharp: 'warningColor',
};

/**
 * Returns `select({ note, cents, frequencyHz })`, or null while no note sounds. The result must be
 * a primitive, so that the caller renders only when its own part of the reading changes.
 */
export function useTunerReading(select) {
  const { a4Hz } = useSettings().settings;
  return useStoreValue(usePlayback().tuner.store, ({ frequencyHz }) =>
    frequencyHz === null ? null : select({ ...findNearestNote(frequencyHz, a4Hz), frequencyHz }),
  );
}

/** Returns 'inTune', 'flat', 'sharp' or null. */
export function useIntonation() {
  return useTunerReading(({ cents }) => classifyIntonation(cents));
}

export function useMicrophoneStatus() {
  return useStoreValue(usePlayback().session.store, (state) => state.microphoneStatus);
}
