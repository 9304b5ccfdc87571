import { createPitchTracker } from '../../lib/audio/createPitchTracker';
import { A4_NOTE, getNoteFrequency } from '../../lib/audio/notes';
import { renderReferenceTone } from '../../lib/audio/renderReferenceTone';
import { createLoopPlayer } from './createLoopPlayer';
import { createStore } from './createStore';

/**
 * The tuner and its reference tone. `store` holds `frequencyHz`, which is null while no note
 * sounds, `isTonePlaying` and `toneNote`. The session's store has the state of the microphone.
 */
export function createTuner({ session, cacheFiles, onError }) {
  const store = createStore({ frequencyHz: null, isTonePlaying: false, toneNote: A4_NOTE });

  const tonePlayer = createLoopPlayer({
    session,
    cacheFiles,
    directory: 'referenceTone',
    onPlayingChange: (isTonePlaying) => store.update({ isTonePlaying }),
    onError,
  });

  session.store.subscribe(({ microphoneStatus }) => {
    if (microphoneStatus !== 'listening') store.update({ frequencyHz: null });
  });

  /** Without `canPrompt`, it listens only when the permission is already granted. */
  function startListening({ canPrompt }) {
    const trackPitch = createPitchTracker();
    return session.startListening({
      canPrompt,
      onSamples: (samples, sampleRate) =>
        store.update({ frequencyHz: trackPitch(samples, sampleRate) }),
    });
  }

  function playTone({ note, a4Hz }) {
    store.update({ toneNote: note });
    return tonePlayer.play(() => renderReferenceTone(getNoteFrequency(note, a4Hz)));
  }

  return {
    store,
    startListening,
    stopListening: session.stopListening,
    playTone,
    stopTone: tonePlayer.stop,
  };
}
