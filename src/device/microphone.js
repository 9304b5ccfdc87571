import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Linking } from 'react-native';
import { AudioManager, AudioRecorder } from 'react-native-audio-api';

const BUFFER_OPTIONS = { sampleRate: 48000, bufferLength: 2048, channelCount: 1 };

// Not the 'measurement' mode: expo-audio does not reset the mode, and playback would stay quiet.
const RECORDING_SESSION = {
  iosCategory: 'playAndRecord',
  iosMode: 'default',
  iosOptions: ['defaultToSpeaker'],
};

// The library applies its last options again after a media-services reset.
const PLAYBACK_SESSION = {
  iosCategory: 'playback',
  iosMode: 'default',
  iosOptions: ['mixWithOthers'],
};

let recorder = null;

function assertSuccess(result) {
  if (result.status === 'error') throw new Error(result.message);
}

export const microphone = {
  /** Both resolve to 'granted', 'denied' or 'undetermined'. */
  getPermission: async () => (await getRecordingPermissionsAsync()).status,
  requestPermission: async () => (await requestRecordingPermissionsAsync()).status,

  openSettings: () => Linking.openSettings(),

  /** Streams `onSamples(samples, sampleRate)`. Call `stop` afterwards, also after a rejection. */
  async start(onSamples) {
    AudioManager.setAudioSessionOptions(RECORDING_SESSION);
    await AudioManager.setAudioSessionActivity(true);

    recorder ??= new AudioRecorder();
    assertSuccess(
      recorder.onAudioReady(BUFFER_OPTIONS, ({ buffer, numFrames }) =>
        onSamples(buffer.getChannelData(0).subarray(0, numFrames), buffer.sampleRate),
      ),
    );
    assertSuccess(await recorder.start());
  },

  async stop() {
    // An error result means only that the recorder was already idle.
    await recorder?.stop();
    recorder?.clearOnAudioReady();

    AudioManager.setAudioSessionOptions(PLAYBACK_SESSION);
    await AudioManager.setAudioSessionActivity(false);
  },
};
