import { createTestPlayback } from '../../../../testing/createTestPlayback';
import { encodeWav } from '../../../lib/audio/encodeWav';
import { renderClickTrack } from '../../../lib/audio/renderClickTrack';

async function startMetronome() {
  const playback = createTestPlayback();
  await playback.metronome.start();
  return { ...playback, player: playback.audio.getPlayers()[0] };
}

beforeEach(() => jest.useFakeTimers({ now: 1_000_000 }));

test('loops the click track of its options', async () => {
  const { metronome, audio, cacheFiles } = createTestPlayback();
  const options = { tempoBpm: 90, beatsPerMeasure: 3 };

  await metronome.start(options);

  const bytes = cacheFiles.getBytes(cacheFiles.listPaths()[0]);
  expect(Buffer.compare(bytes, encodeWav(renderClickTrack(options)))).toBe(0);
  expect(audio.getPlayingPlayers()).toMatchObject([{ isLooping: true, volume: 0.8 }]);
});

test('plays nothing when it is stopped while loading', async () => {
  const { metronome, audio } = createTestPlayback();

  const started = metronome.start();
  metronome.stop();
  await started;

  expect(audio.getPlayers()).toEqual([]);
});

test('renders once for a run of tempo changes', async () => {
  const { metronome, cacheFiles } = await startMetronome();
  const openWriter = jest.spyOn(cacheFiles, 'openWriter');

  [121, 122, 123].forEach((tempoBpm) => metronome.configure({ tempoBpm }));
  await jest.advanceTimersByTimeAsync(200);

  expect(openWriter).toHaveBeenCalledTimes(1);
  expect(metronome.store.getState().beatClock.beatMs).toBe(60_000 / 123);
});

test('keeps one player and one file after a restart', async () => {
  const { metronome, audio, cacheFiles } = await startMetronome();

  await metronome.start({ tempoBpm: 60 });

  expect(audio.getPlayers()).toHaveLength(1);
  expect(cacheFiles.listPaths()).toHaveLength(1);
});

test('does not restart after a stop that follows a tempo change', async () => {
  const { metronome, audio } = await startMetronome();

  metronome.configure({ tempoBpm: 80 });
  metronome.stop();
  await jest.advanceTimersByTimeAsync(1000);

  expect(audio.getPlayers()).toEqual([]);
});

test('goes silent without losing the beat', async () => {
  const { metronome, audio, player } = await startMetronome();

  metronome.configure({ isSilent: true });
  await jest.advanceTimersByTimeAsync(1000);

  expect(player.volume).toBe(0);
  expect(audio.getPlayingPlayers()).toEqual([player]);
});

test('shows an interruption as stopped', async () => {
  const { metronome, player } = await startMetronome();

  player.reportStatus({ isPlaying: false });

  expect(metronome.store.getState()).toMatchObject({ isRunning: false, beatClock: null });
});

test('shows the system resuming it as running', async () => {
  const { metronome, player } = await startMetronome();
  player.reportStatus({ isPlaying: false });

  player.reportStatus({ isPlaying: true });

  expect(metronome.store.getState().isRunning).toBe(true);
});

test('keeps its clock when a status arrives late', async () => {
  const { metronome, player } = await startMetronome();

  jest.advanceTimersByTime(900);
  player.reportStatus({ positionSeconds: 0.2 });

  expect(metronome.store.getState().beatClock.startTimeMs).toBe(1_000_000);
});

test('sets its clock again at the loop point', async () => {
  const { metronome, player } = await startMetronome();
  jest.advanceTimersByTime(299_900);
  player.reportStatus({ positionSeconds: 299.9 });

  jest.advanceTimersByTime(230);
  player.reportStatus({ positionSeconds: 0.1 });

  expect(metronome.store.getState().beatClock.startTimeMs).toBe(1_300_030);
});

test('stops and reports a file that cannot be written', async () => {
  const { metronome, cacheFiles, onError } = createTestPlayback();
  const error = new Error('ENOSPC');
  jest.spyOn(cacheFiles, 'openWriter').mockRejectedValue(error);

  await metronome.start();

  expect(onError).toHaveBeenCalledWith(error);
  expect(metronome.store.getState().isRunning).toBe(false);
});
