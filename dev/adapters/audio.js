const STATUS_EVENTS = ['canplay', 'ended', 'error', 'pause', 'playing', 'seeked', 'timeupdate'];

function createPlayer({ uri, isLooping, onStatus }) {
  const element = new Audio(uri);
  element.loop = isLooping;
  // Attached, so that end-to-end tests can read its state and pause it as a phone call would.
  document.body.append(element);

  const listeners = new AbortController();
  const reportStatus = (event) =>
    onStatus({
      isLoaded: element.readyState >= HTMLMediaElement.HAVE_CURRENT_DATA,
      isPlaying: !element.paused,
      didFinish: event.type === 'ended',
      positionSeconds: element.currentTime,
      durationSeconds: element.duration || 0,
      errorMessage: event.type === 'error' ? `MediaError ${element.error.code}` : null,
    });
  for (const type of STATUS_EVENTS) {
    element.addEventListener(type, reportStatus, { signal: listeners.signal });
  }

  return {
    play() {
      // A pause before playback begins rejects this promise, and the status already shows it.
      element.play().catch((error) => console.info(`Playback did not start: ${error.name}`));
    },
    pause: () => element.pause(),
    seekTo: (seconds) =>
      new Promise((resolve) => {
        element.addEventListener('seeked', resolve, { once: true });
        element.currentTime = seconds;
      }),
    setRate(rate) {
      element.playbackRate = rate;
    },
    setVolume(volume) {
      element.volume = volume;
    },
    release() {
      listeners.abort();
      element.remove();
      element.removeAttribute('src');
      element.load();
    },
  };
}

/** An audio element stands in for the phone's player. A browser has no audio session. */
export const audio = { createPlayer, configurePlayback: async () => {} };
