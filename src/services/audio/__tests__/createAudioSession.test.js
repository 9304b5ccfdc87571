import { createTestPlayback } from '../../../../testing/createTestPlayback';

const WITH_PROMPT = { canPrompt: true };

function getMicrophoneStatus(session) {
  return session.store.getState().microphoneStatus;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => jest.restoreAllMocks());

test('listens once the prompt is accepted', async () => {
  const { session, tuner } = createTestPlayback({ permission: 'undetermined' });

  await tuner.startListening(WITH_PROMPT);

  expect(getMicrophoneStatus(session)).toBe('listening');
});

test('stays off when it may not prompt', async () => {
  const { session, tuner, microphone } = createTestPlayback({ permission: 'undetermined' });

  await tuner.startListening({ canPrompt: false });

  expect(microphone.requestPermission).not.toHaveBeenCalled();
  expect(getMicrophoneStatus(session)).toBe('off');
});

test('leaves the click running when the permission is denied', async () => {
  const { session, tuner, metronome, audio } = createTestPlayback({ permission: 'denied' });
  await metronome.start();

  await tuner.startListening(WITH_PROMPT);

  expect(getMicrophoneStatus(session)).toBe('denied');
  expect(audio.getPlayingPlayers()).toHaveLength(1);
});

test('stops every player before it records', async () => {
  const { tuner, metronome, trackPlayer, audio } = createTestPlayback();
  await trackPlayer.open({ relativePath: 'track.mp3', volume: 1 });
  await Promise.all([
    metronome.start(),
    tuner.playTone({ note: 69, a4Hz: 440 }),
    trackPlayer.play(),
  ]);
  expect(audio.getPlayingPlayers()).toHaveLength(3);

  await tuner.startListening(WITH_PROMPT);

  expect(audio.getPlayingPlayers()).toEqual([]);
});

test('releases the microphone and restores playback before a player starts', async () => {
  const { tuner, metronome, audio, microphone } = createTestPlayback();
  await tuner.startListening(WITH_PROMPT);

  await metronome.start();

  expect(microphone.isRecording()).toBe(false);
  expect(audio.configurePlayback.mock.invocationCallOrder[0]).toBeGreaterThan(
    microphone.stop.mock.invocationCallOrder[0],
  );
});

test('does not record when it is stopped during the prompt', async () => {
  const { tuner, microphone } = createTestPlayback({ permission: 'undetermined' });
  microphone.requestPermission.mockImplementation(async () => {
    tuner.stopListening();
    return 'granted';
  });

  await tuner.startListening(WITH_PROMPT);

  expect(microphone.start).not.toHaveBeenCalled();
});

test('listens after a quick stop and start', async () => {
  const { tuner, microphone } = createTestPlayback();
  await tuner.startListening(WITH_PROMPT);

  tuner.stopListening();
  await tuner.startListening(WITH_PROMPT);

  expect(microphone.isRecording()).toBe(true);
});

test('restores playback after the microphone fails to start', async () => {
  const { session, tuner, audio, microphone } = createTestPlayback();
  microphone.start.mockRejectedValue(new Error('No input'));

  await tuner.startListening(WITH_PROMPT);
  await jest.advanceTimersByTimeAsync(0);

  expect(getMicrophoneStatus(session)).toBe('failed');
  expect(audio.configurePlayback).toHaveBeenCalled();
});

test('plays when the session refuses to deactivate', async () => {
  const { tuner, metronome, audio, microphone } = createTestPlayback();
  microphone.stop.mockRejectedValue(new Error('Session is busy'));
  await tuner.startListening(WITH_PROMPT);

  await metronome.start();

  expect(audio.getPlayingPlayers()).toHaveLength(1);
});

test('fails and clears the note when samples stop arriving', async () => {
  const { session, tuner, microphone } = createTestPlayback();
  await tuner.startListening(WITH_PROMPT);
  microphone.sendTone(440);

  await jest.advanceTimersByTimeAsync(3000);

  expect(getMicrophoneStatus(session)).toBe('failed');
  expect(tuner.store.getState().frequencyHz).toBeNull();
});

test('releases a player that never loads', async () => {
  const { session, audio } = createTestPlayback();
  audio.loadStatus = null;

  const outcome = session.loadPlayer({ uri: 'file:///a.mp3' }).catch((error) => error.message);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await outcome).toMatch('did not load');
  expect(audio.getPlayers()).toEqual([]);
});
