export const SAMPLE_RATE = 16_000;

// The browser's voice processing would move the noise floor, which a phone's recorder does not.
const CONSTRAINTS = {
  audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
};

// An audio worklet is loaded from a URL and runs outside the bundle.
const WORKLET_SOURCE = `
  registerProcessor('sample-forwarder', class extends AudioWorkletProcessor {
    process([[samples]]) {
      if (samples) this.port.postMessage(samples);
      return true;
    }
  });
`;

/**
 * Captures mono audio at `SAMPLE_RATE`. Rejects if the user refuses access.
 *
 * @param {(samples: Float32Array) => void} onSamples
 * @returns {Promise<{isOpen: () => boolean, close: () => void}>}
 */
export async function openMicrophone(onSamples) {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  let stream;
  try {
    await context.audioWorklet.addModule(
      `data:text/javascript,${encodeURIComponent(WORKLET_SOURCE)}`,
    );
    stream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS);
  } catch (error) {
    context.close();
    throw error;
  }

  const forwarder = new AudioWorkletNode(context, 'sample-forwarder', {
    channelCount: 1,
    channelCountMode: 'explicit',
  });
  forwarder.port.onmessage = ({ data }) => onSamples(data);
  context.createMediaStreamSource(stream).connect(forwarder).connect(context.destination);

  let isClosed = false;
  return {
    isOpen: () => !isClosed && stream.active,
    close() {
      if (isClosed) return;
      isClosed = true;
      forwarder.port.close();
      stream.getTracks().forEach((track) => track.stop());
      // Closing blocks the main thread, so it waits until the upload has started.
      setTimeout(() => context.close(), 0);
    },
  };
}
