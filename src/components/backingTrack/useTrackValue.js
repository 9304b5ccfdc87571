import { usePlayback, useStoreValue } from '../../contexts/PlaybackContext';

/** Returns one field of the track player's state, such as 'isPlaying' or 'rate'. */
export function useTrackValue(field) {
  return useStoreValue(usePlayback().trackPlayer.store, (state) => state[field]);
}
