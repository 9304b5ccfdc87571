import { createTone } from './audioSignals';

const BUFFER_LENGTH = 2048;
const BUFFER_COUNT = 8;
const SAMPLE_RATE = 48000;

/**
 * Returns an `audio` adapter whose players report a status after each call. `loadStatus` is what
 * the next players report on loading; null reports nothing.
 */
export function createFakeAudio() {
  let players = [];

  function createPlayer({ uri, isLooping, onStatus }) {
    const player = {
      uri,
      isLooping,
      volume: 1,
      rate: 1,
      status: { isLoaded: false, isPlaying: false, positionSeconds: 0, durationSeconds: 0 },
      reportStatus({ didFinish = false, errorMessage = null, ...changes }) {
        player.status = { ...player.status, ...changes };
        if (players.includes(player)) onStatus({ ...player.status, didFinish, errorMessage });
      },
      play: () => player.reportStatus({ isPlaying: true }),
      pause: () => player.reportStatus({ isPlaying: false }),
      seekTo: async (positionSeconds) => player.reportStatus({ positionSeconds }),
      setRate: (rate) => (player.rate = rate),
      setVolume: (volume) => (player.volume = volume),
      release: () => (players = players.filter((otherPlayer) => otherPlayer !== player)),
    };
    players.push(player);
    const { loadStatus } = audio;
    if (loadStatus) Promise.resolve(loadStatus).then(player.reportStatus);
    return player;
  }

  const audio = {
    loadStatus: { isLoaded: true, durationSeconds: 250 },
    createPlayer,
    configurePlayback: jest.fn(async () => {}),
    getPlayers: () => players,
    getPlayingPlayers: () => players.filter(({ status }) => status.isPlaying),
  };
  return audio;
}

/** Returns a `microphone` adapter. A prompt changes an undetermined `permission` to `answer`. */
export function createFakeMicrophone({ permission = 'granted', answer = 'granted' } = {}) {
  let onSamples = null;

  const microphone = {
    permission,
    getPermission: async () => microphone.permission,
    requestPermission: jest.fn(async () => {
      if (microphone.permission === 'undetermined') microphone.permission = answer;
      return microphone.permission;
    }),
    openSettings: jest.fn(async () => {}),
    start: jest.fn(async (listener) => (onSamples = listener)),
    stop: jest.fn(async () => (onSamples = null)),
    isRecording: () => onSamples !== null,

    sendTone(frequencyHz) {
      const samples = createTone({ frequencyHz, sampleCount: BUFFER_COUNT * BUFFER_LENGTH });
      for (let offset = 0; offset < samples.length; offset += BUFFER_LENGTH) {
        onSamples(samples.subarray(offset, offset + BUFFER_LENGTH), SAMPLE_RATE);
      }
    },
  };
  return microphone;
}
