import { Buffer } from 'node:buffer';

import { encodeWav } from '../../../src/domain/audio/encodeWav';

function readSamples(bytes) {
  return [...new Int16Array(bytes.buffer, 44)];
}

test('writes the header of 16-bit stereo PCM', () => {
  const channels = [new Float32Array(3), new Float32Array(3)];

  const file = Buffer.from(encodeWav({ sampleRateHz: 48_000, channels }));

  expect({
    chunkIds: [0, 8, 12, 36].map((byteOffset) =>
      file.toString('ascii', byteOffset, byteOffset + 4),
    ),
    riffSizeBytes: file.readUInt32LE(4),
    channelCount: file.readUInt16LE(22),
    sampleRateHz: file.readUInt32LE(24),
    bytesPerSecond: file.readUInt32LE(28),
    bitsPerSample: file.readUInt16LE(34),
    dataSizeBytes: file.readUInt32LE(40),
  }).toEqual({
    chunkIds: ['RIFF', 'WAVE', 'fmt ', 'data'],
    riffSizeBytes: 48,
    channelCount: 2,
    sampleRateHz: 48_000,
    bytesPerSecond: 192_000,
    bitsPerSample: 16,
    dataSizeBytes: 12,
  });
});

test('interleaves the channels', () => {
  const channels = [Float32Array.of(1, 0.25), Float32Array.of(-1, 0)];

  expect(readSamples(encodeWav({ sampleRateHz: 8000, channels }))).toEqual([
    32_767, -32_767, 8192, 0,
  ]);
});

test('clips samples outside [-1, 1]', () => {
  const channels = [Float32Array.of(1.5, -7)];

  expect(readSamples(encodeWav({ sampleRateHz: 8000, channels }))).toEqual([32_767, -32_767]);
});
