const HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = 2;
export const MAX_AMPLITUDE = 0x7fff;

/** Converts a sample from -1 to 1 into 16-bit PCM; other values are clipped. */
export function quantizeSample(sample) {
  return Math.round(Math.max(-1, Math.min(1, sample)) * MAX_AMPLITUDE);
}

/**
 * @param {Int16Array} samples Mono.
 * @param {number} sampleRate
 * @returns {Uint8Array} A 16-bit PCM WAV file.
 */
export function encodeWav(samples, sampleRate) {
  const dataByteCount = samples.length * BYTES_PER_SAMPLE;
  const bytes = new Uint8Array(HEADER_BYTE_COUNT + dataByteCount);
  const view = new DataView(bytes.buffer);
  const writeText = (offset, text) => bytes.set(new TextEncoder().encode(text), offset);

  writeText(0, 'RIFF');
  view.setUint32(4, bytes.length - 8, true);
  writeText(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // format chunk size
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // channel count
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  writeText(36, 'data');
  view.setUint32(40, dataByteCount, true);

  new Int16Array(bytes.buffer, HEADER_BYTE_COUNT).set(samples);
  return bytes;
}
