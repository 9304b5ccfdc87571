import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { AppState } from 'react-native';

const STATUS_INTERVAL_MS = 200;

function translateStatus(status) {
  return {
    isLoaded: status.isLoaded,
    isPlaying: status.playing,
    didFinish: status.didJustFinish,
    positionSeconds: status.currentTime,
    durationSeconds: status.duration,
    errorMessage: status.error ?? null,
  };
}

/**
 * Starts to load the file at `uri`. A player has one file for its lifetime, because a status event
 * does not say which file it describes.
 */
function createPlayer({ uri, isLooping, onStatus }) {
  const player = createAudioPlayer(null, {
    updateInterval: STATUS_INTERVAL_MS,
    // Otherwise iOS deactivates the audio session 100 ms after a pause, even under the tuner.
    keepAudioSessionActive: true,
  });

  // Once unplugged headphones have paused a player, iOS starts it on the next return from the
  // background, however much later. So one that leaves the foreground paused is kept paused, and
  // is muted until that start can be undone.
  let mustStayPaused = false;

  function handleAppState(appState) {
    if (appState !== 'inactive' || !player.paused) return;
    mustStayPaused = true;
    player.muted = true;
  }

  function handleStatus(status) {
    if (mustStayPaused && status.playing) player.pause();
    else onStatus(translateStatus(status));
  }

  const subscriptions = [
    AppState.addEventListener('change', handleAppState),
    // A load error is reported once, so the listener precedes the source.
    player.addListener('playbackStatusUpdate', handleStatus),
  ];
  player.shouldCorrectPitch = true;
  player.replace({ uri });
  player.loop = isLooping;

  return {
    play() {
      if (mustStayPaused) player.muted = false;
      mustStayPaused = false;
      player.play();
    },
    pause: () => player.pause(),
    // The iOS tolerances default to infinity.
    seekTo: (seconds) => player.seekTo(seconds, 0, 0),
    setRate: (rate) => player.setPlaybackRate(rate, 'high'),
    setVolume(volume) {
      player.volume = volume;
    },
    release() {
      subscriptions.forEach((subscription) => subscription.remove());
      // remove() only unregisters the player, and release() frees it later on Android.
      player.pause();
      player.remove();
      player.release();
    },
  };
}

export const audio = {
  createPlayer,

  // An omitted field is reset, so both are always passed.
  configurePlayback: () =>
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }),
};
