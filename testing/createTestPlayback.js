import { createPlayback } from '../src/services/audio/createPlayback';
import { createMemoryFiles } from './createMemoryFiles';
import { createFakeAudio, createFakeMicrophone } from './fakeAudio';

const METRONOME_OPTIONS = {
  tempoBpm: 120,
  beatsPerMeasure: 4,
  hasAccent: true,
  volume: 0.8,
  isSilent: false,
};

/** Returns the audio services with their fake adapters. The argument is the fake microphone's. */
export function createTestPlayback(microphoneOptions) {
  const adapters = {
    audio: createFakeAudio(),
    microphone: createFakeMicrophone(microphoneOptions),
  };
  const storage = { files: createMemoryFiles(), cacheFiles: createMemoryFiles() };
  const onError = jest.fn();
  const playback = createPlayback({
    adapters,
    storage,
    metronomeOptions: METRONOME_OPTIONS,
    onError,
  });
  return { ...playback, ...adapters, ...storage, onError };
}
