import { renderClickTrack } from '../../lib/audio/renderClickTrack';
import { createLoopPlayer } from './createLoopPlayer';
import { createStore } from './createStore';

// A dragged slider or repeated taps render one click track, not one for each value.
const RESTART_DELAY_MS = 200;
const START_ESTIMATE_COUNT = 5;

const CLICK_TRACK_OPTIONS = ['tempoBpm', 'beatsPerMeasure', 'hasAccent'];

/**
 * The app's one metronome. `store` holds `isRunning`, the options (`tempoBpm`, `beatsPerMeasure`,
 * `hasAccent`, `volume`, `isSilent`) and `beatClock`, which is `{ startTimeMs, beatMs, beatCount }`
 * while the click plays and otherwise null.
 */
export function createMetronome({ session, cacheFiles, initialOptions, onError }) {
  const store = createStore({ ...initialOptions, isRunning: false, beatClock: null });
  let playingOptions = null;
  let restartTimeoutId;
  let startEstimatesMs = [];
  let lastPositionSeconds = 0;

  function handlePlayingChange(isRunning) {
    if (!isRunning) resetBeatClock();
    if (isRunning !== store.getState().isRunning) store.update({ isRunning });
  }

  function resetBeatClock() {
    startEstimatesMs = [];
    store.update({ beatClock: null });
  }

  function updateBeatClock(positionSeconds) {
    const hasLooped = positionSeconds < lastPositionSeconds;
    lastPositionSeconds = positionSeconds;
    const estimateMs = Date.now() - 1000 * positionSeconds;
    startEstimatesMs = [...(hasLooped ? [] : startEstimatesMs), estimateMs];
    startEstimatesMs = startEstimatesMs.slice(-START_ESTIMATE_COUNT);
    store.update({
      beatClock: {
        // A busy JavaScript thread delays a status, so the earliest estimate is the most exact.
        startTimeMs: Math.min(...startEstimatesMs),
        beatMs: 60_000 / playingOptions.tempoBpm,
        beatCount: playingOptions.beatsPerMeasure,
      },
    });
  }

  const loopPlayer = createLoopPlayer({
    session,
    cacheFiles,
    directory: 'metronome',
    onPlayingChange: handlePlayingChange,
    onPosition: updateBeatClock,
    onError,
  });

  // The silent mode plays at volume 0, so that the visible beat has the same clock.
  function applyVolume() {
    const { isSilent, volume } = store.getState();
    loopPlayer.setVolume(isSilent ? 0 : volume);
  }

  /** Starts on beat 1, with `changes` applied to the options. */
  function start(changes) {
    clearTimeout(restartTimeoutId);
    store.update(changes);
    resetBeatClock();
    applyVolume();
    playingOptions = store.getState();
    return loopPlayer.play(() => renderClickTrack(playingOptions));
  }

  function stop() {
    clearTimeout(restartTimeoutId);
    loopPlayer.stop();
  }

  /** Changes options. A running click follows once they have settled. */
  function configure(changes) {
    store.update(changes);
    applyVolume();
    clearTimeout(restartTimeoutId);
    const options = store.getState();
    if (
      !playingOptions ||
      CLICK_TRACK_OPTIONS.every((key) => options[key] === playingOptions[key])
    ) {
      return;
    }
    // An interrupted player must not resume later with the old options.
    if (options.isRunning) restartTimeoutId = setTimeout(() => start(), RESTART_DELAY_MS);
    else stop();
  }

  return { store, start, stop, configure };
}
