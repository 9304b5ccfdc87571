import { createTestPlayback } from '../../../../testing/createTestPlayback';

const TRACK = { relativePath: 'files/first.mp3', volume: 0.6 };
const NEXT_TRACK = { relativePath: 'files/second.mp3', volume: 1 };

async function playTrack() {
  const playback = createTestPlayback();
  await playback.trackPlayer.open(TRACK);
  await playback.trackPlayer.play();
  return { ...playback, player: playback.audio.getPlayers()[0] };
}

async function markLoop({ trackPlayer, player }, ...pointsSeconds) {
  for (const positionSeconds of pointsSeconds) {
    player.reportStatus({ positionSeconds });
    trackPlayer.markLoopPoint();
  }
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => jest.useFakeTimers());

test('plays at the saved volume', async () => {
  const { player } = await playTrack();

  expect(player).toMatchObject({ volume: 0.6, status: { isPlaying: true } });
});

test('stops and resets the speed when another track opens', async () => {
  const { trackPlayer, audio } = await playTrack();
  trackPlayer.setRate(0.5);

  await trackPlayer.open(NEXT_TRACK);

  expect(audio.getPlayers()).toMatchObject([{ rate: 1, status: { isPlaying: false } }]);
});

test('keeps only the last of two tracks opened at once', async () => {
  const { trackPlayer, audio } = createTestPlayback();

  await Promise.all([trackPlayer.open(TRACK), trackPlayer.open(NEXT_TRACK)]);

  expect(audio.getPlayers()).toMatchObject([{ uri: expect.stringContaining('second.mp3') }]);
});

test('shows an interruption as paused', async () => {
  const { trackPlayer, player } = await playTrack();

  player.reportStatus({ isPlaying: false });

  expect(trackPlayer.store.getState().isPlaying).toBe(false);
});

test('restores the speed when the system resumes it', async () => {
  const { trackPlayer, player } = await playTrack();
  trackPlayer.setRate(0.75);
  player.reportStatus({ isPlaying: false });
  player.rate = 1;

  player.reportStatus({ isPlaying: true });

  expect(player.rate).toBe(0.75);
});

test('returns to the start, paused, at the end', async () => {
  const { player } = await playTrack();

  player.reportStatus({ positionSeconds: 250, didFinish: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(player.status).toMatchObject({ isPlaying: false, positionSeconds: 0 });
});

test('ignores the old position during a seek', async () => {
  const { trackPlayer, player } = await playTrack();
  player.seekTo = () => new Promise(() => {});

  trackPlayer.seekTo(100);
  player.reportStatus({ positionSeconds: 3 });

  expect(trackPlayer.store.getState().positionSeconds).toBe(100);
});

test('returns to A when it reaches B between two statuses', async () => {
  const playback = await playTrack();
  await markLoop(playback, 10, 20);
  playback.trackPlayer.setRate(0.5);
  playback.player.reportStatus({ positionSeconds: 19.95 });

  await jest.advanceTimersByTimeAsync(90);
  expect(playback.player.status.positionSeconds).toBe(19.95);
  await jest.advanceTimersByTimeAsync(20);

  expect(playback.player.status.positionSeconds).toBe(10);
});

test('orders loop points that are marked backwards', async () => {
  const playback = await playTrack();

  await markLoop(playback, 20, 10);

  expect(playback.trackPlayer.store.getState()).toMatchObject({
    loopStartSeconds: 10,
    loopEndSeconds: 20,
  });
});

test('repeats a loop that ends with the track', async () => {
  const playback = await playTrack();
  await markLoop(playback, 240, 250);

  playback.player.reportStatus({ positionSeconds: 250, didFinish: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(playback.player.status).toMatchObject({ isPlaying: true, positionSeconds: 240 });
});

test('plays past B once the loop is cleared', async () => {
  const playback = await playTrack();
  await markLoop(playback, 10, 20);
  playback.player.reportStatus({ positionSeconds: 19.9 });

  playback.trackPlayer.clearLoop();
  await jest.advanceTimersByTimeAsync(1000);

  expect(playback.player.status.positionSeconds).toBe(19.9);
});

test('fails when the file does not load', async () => {
  const { trackPlayer, audio } = createTestPlayback();
  audio.loadStatus = { errorMessage: 'Source error' };

  await trackPlayer.open(TRACK);

  expect(trackPlayer.store.getState().loadStatus).toBe('failed');
});

test('fails when decoding breaks in the middle', async () => {
  const { trackPlayer, player } = await playTrack();

  player.reportStatus({ errorMessage: 'Decoder error' });

  expect(trackPlayer.store.getState()).toMatchObject({ loadStatus: 'failed', isPlaying: false });
});

test('reports a refusal to play', async () => {
  const { trackPlayer, player, onError } = await playTrack();
  const error = new Error('Session activation failed');
  player.play = () => {
    throw error;
  };

  await trackPlayer.play();

  expect(onError).toHaveBeenCalledWith(error);
});
