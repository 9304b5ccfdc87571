import { createTaskQueue } from '../../lib/createTaskQueue';
import { createStore } from './createStore';

const LOAD_TIMEOUT_MS = 10_000;

// A phone call or another app ends the stream of samples without an event.
const SAMPLE_TIMEOUT_MS = 3000;

/**
 * The one owner of the device's audio session, which either plays or records. Changes between the
 * two run in order. `store` holds `microphoneStatus`: 'off', 'starting', 'listening', 'denied' or
 * 'failed'. `onBeforeRecording` must stop every player.
 */
export function createAudioSession({ audio, microphone, onBeforeRecording }) {
  const store = createStore({ microphoneStatus: 'off' });
  const enqueue = createTaskQueue();
  let mode = null;
  let activeRequest = null;
  let sampleTimeoutId;

  async function enterPlaybackMode() {
    if (mode === 'playback') return;
    if (mode === 'recording') {
      // iOS can refuse to deactivate the session, which does not prevent playback.
      await microphone.stop().catch((error) => console.warn(`microphone.stop: ${error.message}`));
    }
    mode = null;
    await audio.configurePlayback();
    mode = 'playback';
  }

  function endRequest(microphoneStatus) {
    activeRequest = null;
    clearTimeout(sampleTimeoutId);
    store.update({ microphoneStatus });
    // After a failure the mode stays unset, so `preparePlayback` tries again and rejects.
    enqueue(enterPlaybackMode).catch((error) =>
      console.warn(`configurePlayback: ${error.message}`),
    );
  }

  function restartSampleTimeout() {
    clearTimeout(sampleTimeoutId);
    sampleTimeoutId = setTimeout(() => endRequest('failed'), SAMPLE_TIMEOUT_MS);
  }

  async function startRecording(request) {
    if (request !== activeRequest) return;
    let permission = await microphone.getPermission();
    if (permission !== 'granted' && request.canPrompt) {
      permission = await microphone.requestPermission();
    }
    if (request !== activeRequest) return;
    if (permission !== 'granted') {
      endRequest(permission === 'denied' ? 'denied' : 'off');
      return;
    }

    onBeforeRecording();
    mode = 'recording';
    await microphone.start((samples, sampleRate) => {
      if (request !== activeRequest) return;
      restartSampleTimeout();
      request.onSamples(samples, sampleRate);
    });
    if (request !== activeRequest) return;
    restartSampleTimeout();
    store.update({ microphoneStatus: 'listening' });
  }

  /** Streams the microphone to `onSamples`. The outcome is in `store`; it never rejects. */
  async function startListening({ canPrompt, onSamples }) {
    if (activeRequest) return;
    const request = { canPrompt, onSamples };
    activeRequest = request;
    store.update({ microphoneStatus: 'starting' });
    try {
      await enqueue(() => startRecording(request));
    } catch (error) {
      console.warn(`microphone.start: ${error.message}`);
      if (request === activeRequest) endRequest('failed');
    }
  }

  function stopListening() {
    if (activeRequest) endRequest('off');
  }

  /** Releases the microphone, and resolves when a player may start. */
  function preparePlayback() {
    stopListening();
    return enqueue(enterPlaybackMode);
  }

  /**
   * Resolves to `{ player, durationSeconds }` once the file has loaded, or rejects. `onStatus`
   * receives the later statuses. The caller releases the player.
   */
  function loadPlayer({ uri, isLooping = false, onStatus }) {
    return new Promise((resolve, reject) => {
      let isLoaded = false;
      const player = audio.createPlayer({ uri, isLooping, onStatus: handleStatus });
      const timeoutId = setTimeout(
        () => rejectLoad(`no duration within ${LOAD_TIMEOUT_MS} ms`),
        LOAD_TIMEOUT_MS,
      );

      function rejectLoad(reason) {
        clearTimeout(timeoutId);
        player.release();
        reject(new Error(`uri ${uri} did not load: ${reason}`));
      }

      function handleStatus(status) {
        if (isLoaded) {
          onStatus?.(status);
        } else if (status.errorMessage) {
          rejectLoad(status.errorMessage);
        } else if (status.isLoaded && status.durationSeconds > 0) {
          isLoaded = true;
          clearTimeout(timeoutId);
          resolve({ player, durationSeconds: status.durationSeconds });
        }
      }
    });
  }

  return { store, startListening, stopListening, preparePlayback, loadPlayer };
}
