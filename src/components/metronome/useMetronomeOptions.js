import { METRONOME_SETTING_KEYS, usePlayback, useStoreValue } from '../../contexts/PlaybackContext';
import { useSettings } from '../../contexts/SettingsContext';

/** Returns one field of the metronome's state, such as 'tempoBpm' or 'isRunning'. */
export function useMetronomeValue(field) {
  return useStoreValue(usePlayback().metronome.store, (state) => state[field]);
}

/**
 * Returns one option of the metronome as `{ value, preview, save }`. `preview(value)` applies a
 * value while a slider moves, and `save(value)` also stores it in the settings.
 */
export function useMetronomeOption(option) {
  const { metronome } = usePlayback();
  const { updateSettings } = useSettings();

  function preview(value) {
    metronome.configure({ [option]: value });
  }

  function save(value) {
    preview(value);
    updateSettings({ [METRONOME_SETTING_KEYS[option]]: value });
  }

  return { value: useMetronomeValue(option), preview, save };
}
