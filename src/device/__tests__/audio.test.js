import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { AppState } from 'react-native';

import { audio } from '../audio';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const METHOD_NAMES = ['pause', 'play', 'release', 'remove', 'replace', 'seekTo', 'setPlaybackRate'];

function createPlayer({ isLooping = false } = {}) {
  const calls = [];
  const nativePlayer = {
    ...Object.fromEntries(METHOD_NAMES.map((name) => [name, jest.fn(() => calls.push(name))])),
    addListener(eventName, listener) {
      calls.push(`addListener ${eventName}`);
      nativePlayer.emitStatus = listener;
      return { remove: () => calls.push('removeListener') };
    },
  };
  createAudioPlayer.mockReturnValue(nativePlayer);
  const onStatus = jest.fn();
  const player = audio.createPlayer({ uri: 'file:///track.mp3', isLooping, onStatus });
  return { player, nativePlayer, onStatus, calls };
}

test('plays in silent mode and mixes with other apps', async () => {
  await audio.configurePlayback();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});

test('keeps the audio session active after a pause', () => {
  createPlayer();

  expect(createAudioPlayer).toHaveBeenLastCalledWith(
    null,
    expect.objectContaining({ keepAudioSessionActive: true }),
  );
});

test('subscribes before it sets the source', () => {
  const { calls, nativePlayer } = createPlayer();

  expect(calls).toEqual(['addListener playbackStatusUpdate', 'replace']);
  expect(nativePlayer.replace).toHaveBeenCalledWith({ uri: 'file:///track.mp3' });
});

test('loops natively', () => {
  expect(createPlayer({ isLooping: true }).nativePlayer.loop).toBe(true);
});

test('translates a status', () => {
  const { nativePlayer, onStatus } = createPlayer();

  nativePlayer.emitStatus({
    isLoaded: true,
    playing: true,
    didJustFinish: false,
    currentTime: 12.5,
    duration: 200,
  });

  expect(onStatus).toHaveBeenCalledWith({
    isLoaded: true,
    isPlaying: true,
    didFinish: false,
    positionSeconds: 12.5,
    durationSeconds: 200,
    errorMessage: null,
  });
});

test('passes on a load error', () => {
  const { nativePlayer, onStatus } = createPlayer();

  nativePlayer.emitStatus({ isLoaded: false, error: 'Source error' });

  expect(onStatus).toHaveBeenCalledWith(expect.objectContaining({ errorMessage: 'Source error' }));
});

test('lets a refusal to play reach the caller', () => {
  const { player, nativePlayer } = createPlayer();
  nativePlayer.play.mockImplementation(() => {
    throw new Error('Session activation failed');
  });

  expect(player.play).toThrow('Session activation failed');
});

test('seeks with no tolerance', () => {
  const { player, nativePlayer } = createPlayer();

  player.seekTo(30);

  expect(nativePlayer.seekTo).toHaveBeenCalledWith(30, 0, 0);
});

test('changes the rate at the same pitch', () => {
  const { player, nativePlayer } = createPlayer();

  player.setRate(0.75);

  expect(nativePlayer.shouldCorrectPitch).toBe(true);
  expect(nativePlayer.setPlaybackRate).toHaveBeenCalledWith(0.75, 'high');
});

test('sets the volume', () => {
  const { player, nativePlayer } = createPlayer();

  player.setVolume(0.4);

  expect(nativePlayer.volume).toBe(0.4);
});

test('pauses before it releases', () => {
  const { player, calls } = createPlayer();

  player.release();

  expect(calls.slice(2)).toEqual(['removeListener', 'pause', 'remove', 'release']);
});

describe('when the system starts a player on a return from the background', () => {
  function leaveForeground({ paused }) {
    const created = createPlayer();
    created.nativePlayer.paused = paused;
    const [, handleAppState] = AppState.addEventListener.mock.lastCall;
    handleAppState('inactive');
    return created;
  }

  test('pauses one that was paused, without a sound', () => {
    const { nativePlayer } = leaveForeground({ paused: true });

    nativePlayer.emitStatus({ playing: true });

    expect(nativePlayer.muted).toBe(true);
    expect(nativePlayer.pause).toHaveBeenCalled();
  });

  test('plays that one aloud when the user starts it', () => {
    const { player, nativePlayer } = leaveForeground({ paused: true });

    player.play();
    nativePlayer.emitStatus({ playing: true });

    expect(nativePlayer.muted).toBe(false);
    expect(nativePlayer.pause).not.toHaveBeenCalled();
  });

  test('lets one that was playing resume', () => {
    const { nativePlayer, onStatus } = leaveForeground({ paused: false });

    nativePlayer.emitStatus({ playing: true });

    expect(onStatus).toHaveBeenCalledWith(expect.objectContaining({ isPlaying: true }));
  });
});
