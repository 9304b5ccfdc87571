import { createStore } from './createStore';

const MIN_LOOP_SECONDS = 0.5;

const CLOSED_STATE = {
  loadStatus: 'closed',
  isPlaying: false,
  positionSeconds: 0,
  rate: 1,
  volume: 1,
  loopStartSeconds: null,
  loopEndSeconds: null,
};

/**
 * Plays the backing track of the open song. `store` has the fields of `CLOSED_STATE`, and
 * `loadStatus` is 'closed', 'loading', 'ready' or 'failed'. `isPlaying` is what the player reports,
 * so it stays true to the sound after an interruption.
 */
export function createTrackPlayer({ session, files, onError }) {
  const store = createStore(CLOSED_STATE);
  let openTrack = null;
  let player = null;
  let activeSeek = null;
  let loopTimeoutId;

  function close() {
    clearTimeout(loopTimeoutId);
    player?.release();
    player = null;
    openTrack = null;
    activeSeek = null;
    store.update(CLOSED_STATE);
  }

  function handleFailure() {
    close();
    store.update({ loadStatus: 'failed' });
  }

  async function seekTo(positionSeconds) {
    if (!player) return;
    const seek = { positionSeconds };
    activeSeek = seek;
    clearTimeout(loopTimeoutId);
    store.update({ positionSeconds });
    await player.seekTo(positionSeconds).catch(onError);
    if (seek === activeSeek) activeSeek = null;
  }

  // Statuses are too far apart to end a loop on the beat, so each one sets a timer for the end.
  function scheduleLoop() {
    clearTimeout(loopTimeoutId);
    const { isPlaying, positionSeconds, rate, loopStartSeconds, loopEndSeconds } = store.getState();
    if (!isPlaying || loopEndSeconds === null) return;
    const remainingMs = Math.max(0, (1000 * (loopEndSeconds - positionSeconds)) / rate);
    loopTimeoutId = setTimeout(() => seekTo(loopStartSeconds), remainingMs);
  }

  async function play() {
    try {
      await session.preparePlayback();
      player?.play();
    } catch (error) {
      onError(error);
    }
  }

  function pause() {
    clearTimeout(loopTimeoutId);
    player?.pause();
    store.update({ isPlaying: false });
  }

  async function handleFinish() {
    const { loopStartSeconds, loopEndSeconds } = store.getState();
    const finishedPlayer = player;
    // Android would otherwise play on from the position of the seek.
    pause();
    await seekTo(loopEndSeconds === null ? 0 : loopStartSeconds);
    if (loopEndSeconds !== null && player === finishedPlayer) await play();
  }

  function handleStatus({ isPlaying, positionSeconds, didFinish, errorMessage }) {
    // iOS resumes an interrupted player at the normal rate.
    if (isPlaying && !store.getState().isPlaying) player?.setRate(store.getState().rate);

    if (errorMessage) {
      handleFailure();
    } else if (didFinish) {
      handleFinish();
    } else if (activeSeek) {
      // The position may still be the one before the seek.
      store.update({ isPlaying });
    } else {
      store.update({ isPlaying, positionSeconds });
      scheduleLoop();
    }
  }

  /** Stops the current track and loads another, paused at its start. It never rejects. */
  async function open({ relativePath, volume }) {
    close();
    const track = { relativePath };
    openTrack = track;
    store.update({ loadStatus: 'loading', volume });
    try {
      const loaded = await session.loadPlayer({
        uri: await files.getUri(relativePath),
        onStatus: (status) => track === openTrack && handleStatus(status),
      });
      if (track !== openTrack) {
        loaded.player.release();
        return;
      }
      player = loaded.player;
      player.setVolume(store.getState().volume);
      player.setRate(store.getState().rate);
      store.update({ loadStatus: 'ready' });
    } catch {
      if (track === openTrack) handleFailure();
    }
  }

  function setVolume(volume) {
    player?.setVolume(volume);
    store.update({ volume });
  }

  function setRate(rate) {
    player?.setRate(rate);
    store.update({ rate });
  }

  function clearLoop() {
    clearTimeout(loopTimeoutId);
    store.update({ loopStartSeconds: null, loopEndSeconds: null });
  }

  /** Marks the current position as A, and on the second call as B. They may come in either order. */
  function markLoopPoint() {
    const { positionSeconds, loopStartSeconds } = store.getState();
    if (loopStartSeconds === null) {
      store.update({ loopStartSeconds: positionSeconds });
      return;
    }
    const startSeconds = Math.min(loopStartSeconds, positionSeconds);
    store.update({
      loopStartSeconds: startSeconds,
      loopEndSeconds: Math.max(loopStartSeconds, positionSeconds, startSeconds + MIN_LOOP_SECONDS),
    });
    seekTo(startSeconds);
  }

  return { store, open, close, play, pause, seekTo, setVolume, setRate, markLoopPoint, clearLoop };
}
