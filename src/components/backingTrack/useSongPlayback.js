import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { usePlayback } from '../../contexts/PlaybackContext';
import { useSongClick } from '../metronome/useSongClick';
import { useBackingTrack } from './useBackingTrack';

/**
 * Ties the audio to the song in the viewer; `score` is null while none is shown. Its track is
 * loaded, and stops when the song changes or the viewer is left. A running click follows its tempo.
 * `songKey` tells apart two songs of a set that have the same score.
 */
export function useSongPlayback(score, songKey) {
  const { trackPlayer } = usePlayback();
  const isFocused = useIsFocused();
  const track = useBackingTrack(score?.id).data;
  const trackId = track?.id;
  useSongClick(score);

  // Saving the volume changes `track`, and must not load it again.
  const openTrack = useEffectEvent(() => trackPlayer.open(track));

  useEffect(() => {
    if (!trackId || !isFocused) return undefined;
    openTrack();
    return trackPlayer.close;
  }, [trackPlayer, trackId, songKey, isFocused]);
}
