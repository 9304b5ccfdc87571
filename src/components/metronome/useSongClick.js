import { useEffect } from 'react';

import { usePlayback } from '../../contexts/PlaybackContext';
import { getBeatsPerMeasure } from '../../lib/audio/tempo';

/** The metronome options that a song sets. One without a tempo keeps the current tempo. */
export function getSongClickOptions({ tempoBpm, timeSig }) {
  return { beatsPerMeasure: getBeatsPerMeasure(timeSig), ...(tempoBpm ? { tempoBpm } : {}) };
}

/** Gives the metronome the tempo and meter of `score`, which is null while none is shown. */
export function useSongClick(score) {
  const { metronome } = usePlayback();
  const { id: scoreId, tempoBpm, timeSig } = score ?? {};

  useEffect(() => {
    if (scoreId) metronome.configure(getSongClickOptions({ tempoBpm, timeSig }));
  }, [metronome, scoreId, tempoBpm, timeSig]);
}
