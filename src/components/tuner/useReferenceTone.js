import { usePlayback, useStoreValue } from '../../contexts/PlaybackContext';
import { useSettings } from '../../contexts/SettingsContext';
import { formatNote, getNoteFrequency } from '../../lib/audio/notes';

/** Returns the reference tone's state, and `play({ note, a4Hz })` with the values that change. */
export function useReferenceTone() {
  const { tuner } = usePlayback();
  const { settings } = useSettings();
  const note = useStoreValue(tuner.store, (state) => state.toneNote);

  return {
    note,
    noteName: formatNote(note, settings),
    frequencyText: `${getNoteFrequency(note, settings.a4Hz).toFixed(1)}\u00A0Hz`,
    isPlaying: useStoreValue(tuner.store, (state) => state.isTonePlaying),
    play: (changes) => tuner.playTone({ note, a4Hz: settings.a4Hz, ...changes }),
    stop: tuner.stopTone,
  };
}
