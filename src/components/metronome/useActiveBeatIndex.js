import { useEffect } from 'react';
import { useFrameCallback, useSharedValue } from 'react-native-reanimated';

import { usePlayback } from '../../contexts/PlaybackContext';

const NO_BEAT = -1;

function getActiveBeatIndex(beatClock, timeMs) {
  'worklet';
  if (!beatClock) return NO_BEAT;
  const beatPosition = (timeMs - beatClock.startTimeMs) / beatClock.beatMs;
  // A single light must go out between beats to show them.
  if (beatClock.beatCount === 1) return beatPosition % 1 < 0.5 ? 0 : NO_BEAT;
  return Math.floor(beatPosition) % beatClock.beatCount;
}

/**
 * Returns a shared value with the index of the sounding beat, or -1. The UI thread computes it from
 * the player's clock, so the beat needs no render and stays on time during a page turn.
 */
export function useActiveBeatIndex() {
  const { store } = usePlayback().metronome;
  const beatClock = useSharedValue(null);
  const activeBeatIndex = useSharedValue(NO_BEAT);

  const frameCallback = useFrameCallback(() => {
    activeBeatIndex.set(getActiveBeatIndex(beatClock.get(), Date.now()));
  }, false);

  useEffect(() => {
    function followClock(state) {
      const hasClock = state.beatClock !== null;
      beatClock.set(state.beatClock);
      if (frameCallback.isActive !== hasClock) frameCallback.setActive(hasClock);
      if (!hasClock) activeBeatIndex.set(NO_BEAT);
    }
    followClock(store.getState());
    return store.subscribe(followClock);
  }, [store, beatClock, activeBeatIndex, frameCallback]);

  return activeBeatIndex;
}
