import { encodeWav, quantizeSample } from './encodeWav';

test('describes 16-bit mono PCM and its length in the header', () => {
  const file = Buffer.from(encodeWav(new Int16Array(3), 16_000));

  expect({
    signature: file.toString('ascii', 8, 12),
    channelCount: file.readUInt16LE(22),
    sampleRate: file.readUInt32LE(24),
    bitsPerSample: file.readUInt16LE(34),
    dataByteCount: file.readUInt32LE(40),
  }).toEqual({
    signature: 'WAVE',
    channelCount: 1,
    sampleRate: 16_000,
    bitsPerSample: 16,
    dataByteCount: 6,
  });
});

test('clips samples outside the range from -1 to 1', () => {
  const { buffer } = encodeWav(Int16Array.from([-2, 0.5, 2], quantizeSample), 16_000);

  expect([...new Int16Array(buffer, 44)]).toEqual([-32767, 16384, 32767]);
});
