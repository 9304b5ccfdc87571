import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Linking } from 'react-native';
import { AudioManager } from 'react-native-audio-api';

import { microphone } from '../microphone';

const mockRecorder = {
  onAudioReady: jest.fn(),
  clearOnAudioReady: jest.fn(),
  start: jest.fn(),
  stop: jest.fn(),
};

jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
}));
jest.mock('react-native-audio-api', () => ({
  AudioManager: { setAudioSessionOptions: jest.fn(), setAudioSessionActivity: jest.fn() },
  AudioRecorder: jest.fn(() => mockRecorder),
}));

const SUCCESS = { status: 'success' };

function expectCallOrder(...mockFunctions) {
  const callIndexes = mockFunctions.map(({ mock }) => mock.invocationCallOrder.at(-1));
  expect(callIndexes).toEqual([...callIndexes].filter(Boolean).sort((a, b) => a - b));
}

beforeEach(() => {
  jest.clearAllMocks();
  mockRecorder.onAudioReady.mockReturnValue(SUCCESS);
  mockRecorder.start.mockResolvedValue(SUCCESS);
  mockRecorder.stop.mockResolvedValue(SUCCESS);
});

test('reads the permission without a prompt', async () => {
  getRecordingPermissionsAsync.mockResolvedValue({ status: 'undetermined' });

  expect(await microphone.getPermission()).toBe('undetermined');
  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});

test('returns the answer to the prompt', async () => {
  requestRecordingPermissionsAsync.mockResolvedValue({ status: 'denied' });

  expect(await microphone.requestPermission()).toBe('denied');
});

test('opens the system settings', async () => {
  await microphone.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('activates a recording session before the recorder starts', async () => {
  await microphone.start(jest.fn());

  expect(AudioManager.setAudioSessionOptions).toHaveBeenCalledWith({
    iosCategory: 'playAndRecord',
    iosMode: 'default',
    iosOptions: ['defaultToSpeaker'],
  });
  expectCallOrder(
    AudioManager.setAudioSessionOptions,
    AudioManager.setAudioSessionActivity,
    mockRecorder.onAudioReady,
    mockRecorder.start,
  );
});

test("passes on each buffer's frames at its own sample rate", async () => {
  const onSamples = jest.fn();
  await microphone.start(onSamples);
  const [, onAudioReady] = mockRecorder.onAudioReady.mock.lastCall;

  const buffer = { sampleRate: 44100, getChannelData: () => Float32Array.of(0.5, 0.25, 0) };
  onAudioReady({ buffer, numFrames: 2 });

  expect(onSamples).toHaveBeenCalledWith(Float32Array.of(0.5, 0.25), 44100);
});

test('rejects when the session cannot be activated', async () => {
  AudioManager.setAudioSessionActivity.mockRejectedValueOnce(new Error('Insufficient priority'));

  await expect(microphone.start(jest.fn())).rejects.toThrow('Insufficient priority');
});

test('rejects when the callback is refused', async () => {
  mockRecorder.onAudioReady.mockReturnValue({ status: 'error', message: 'Invalid format' });

  await expect(microphone.start(jest.fn())).rejects.toThrow('Invalid format');
});

test('rejects when the recorder reports an error', async () => {
  mockRecorder.start.mockResolvedValue({ status: 'error', message: 'No input' });

  await expect(microphone.start(jest.fn())).rejects.toThrow('No input');
});

test('stops the recorder before it deactivates the session', async () => {
  await microphone.start(jest.fn());

  await microphone.stop();

  expect(AudioManager.setAudioSessionActivity).toHaveBeenLastCalledWith(false);
  expectCallOrder(
    mockRecorder.stop,
    mockRecorder.clearOnAudioReady,
    AudioManager.setAudioSessionOptions,
    AudioManager.setAudioSessionActivity,
  );
});

test('restores the playback options when the recorder was already idle', async () => {
  await microphone.start(jest.fn());
  mockRecorder.stop.mockResolvedValue({ status: 'error', message: 'Not in recording state' });

  await microphone.stop();

  expect(AudioManager.setAudioSessionOptions).toHaveBeenLastCalledWith({
    iosCategory: 'playback',
    iosMode: 'default',
    iosOptions: ['mixWithOthers'],
  });
});
