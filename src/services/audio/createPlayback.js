import { createAudioSession } from './createAudioSession';
import { createMetronome } from './createMetronome';
import { createTrackPlayer } from './createTrackPlayer';
import { createTuner } from './createTuner';

/** Creates the audio services around one session. `onError` receives each failure to play. */
export function createPlayback({ adapters, storage, metronomeOptions, onError }) {
  const { audio, microphone } = adapters;
  const { files, cacheFiles } = storage;

  const session = createAudioSession({ audio, microphone, onBeforeRecording: stopPlayers });
  const metronome = createMetronome({
    session,
    cacheFiles,
    initialOptions: metronomeOptions,
    onError,
  });
  const tuner = createTuner({ session, cacheFiles, onError });
  const trackPlayer = createTrackPlayer({ session, files, onError });

  function stopPlayers() {
    metronome.stop();
    tuner.stopTone();
    trackPlayer.pause();
  }

  function stopAll() {
    stopPlayers();
    session.stopListening();
  }

  return { session, metronome, tuner, trackPlayer, stopAll };
}
