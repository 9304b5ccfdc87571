const BUFFER_LENGTH = 2048;

// Speech processing would suppress a held note.
const CONSTRAINTS = {
  audio: { autoGainControl: false, echoCancellation: false, noiseSuppression: false },
};

const PROCESSOR_SOURCE = `registerProcessor('samples', class extends AudioWorkletProcessor {
  samples = [];
  process([[channel = []]]) {
    this.samples.push(...channel);
    if (this.samples.length >= ${BUFFER_LENGTH}) {
      this.port.postMessage(Float32Array.from(this.samples.splice(0)));
    }
    return true;
  }
});`;
const PROCESSOR_URL = `data:text/javascript,${encodeURIComponent(PROCESSOR_SOURCE)}`;

let stream = null;
let context = null;

function stopTracks(mediaStream) {
  mediaStream?.getTracks().forEach((track) => track.stop());
}

/** The computer's microphone stands in for the phone's. */
export const microphone = {
  async getPermission() {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    return state === 'prompt' ? 'undetermined' : state;
  },

  async requestPermission() {
    try {
      stopTracks(await navigator.mediaDevices.getUserMedia(CONSTRAINTS));
      return 'granted';
    } catch (error) {
      if (error.name === 'NotAllowedError') return 'denied';
      throw error;
    }
  },

  async openSettings() {
    window.alert('On a phone this opens Settings. Here, allow the microphone in the address bar.');
  },

  async start(onSamples) {
    stream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS);
    context = new AudioContext();
    const { sampleRate } = context;
    await context.audioWorklet.addModule(PROCESSOR_URL);
    const processor = new AudioWorkletNode(context, 'samples', { numberOfOutputs: 0 });
    processor.port.onmessage = ({ data }) => onSamples(data, sampleRate);
    context.createMediaStreamSource(stream).connect(processor);
  },

  async stop() {
    stopTracks(stream);
    await context?.close();
    stream = null;
    context = null;
  },
};
