import { clamp } from '../primitives/clamp';
import type { PcmAudio } from './pcmAudio';

const HEADER_SIZE_BYTES = 44;
const CHUNK_HEADER_SIZE_BYTES = 8;
const FORMAT_CHUNK_SIZE_BYTES = 16;
const INTEGER_PCM_FORMAT_CODE = 1;
const SAMPLE_SIZE_BYTES = 2;
const MAX_SAMPLE_VALUE = 32_767;

function writeAscii(view: DataView, byteOffset: number, text: string): void {
  for (let index = 0; index < text.length; index++) {
    view.setUint8(byteOffset + index, text.charCodeAt(index));
  }
}

/** Encodes `audio` as a 16-bit PCM WAV file. Samples outside [-1, 1] are clipped. */
export function encodeWav({ sampleRateHz, channels }: PcmAudio): Uint8Array {
  const frameCount = channels[0].length;
  const frameSizeBytes = channels.length * SAMPLE_SIZE_BYTES;
  const dataSizeBytes = frameCount * frameSizeBytes;
  const view = new DataView(new ArrayBuffer(HEADER_SIZE_BYTES + dataSizeBytes));

  writeAscii(view, 0, 'RIFF');
  view.setUint32(4, view.byteLength - CHUNK_HEADER_SIZE_BYTES, true);
  writeAscii(view, 8, 'WAVE');
  writeAscii(view, 12, 'fmt ');
  view.setUint32(16, FORMAT_CHUNK_SIZE_BYTES, true);
  view.setUint16(20, INTEGER_PCM_FORMAT_CODE, true);
  view.setUint16(22, channels.length, true);
  view.setUint32(24, sampleRateHz, true);
  view.setUint32(28, sampleRateHz * frameSizeBytes, true);
  view.setUint16(32, frameSizeBytes, true);
  view.setUint16(34, SAMPLE_SIZE_BYTES * 8, true);
  writeAscii(view, 36, 'data');
  view.setUint32(40, dataSizeBytes, true);

  channels.forEach((samples, channelIndex) => {
    const firstByteOffset = HEADER_SIZE_BYTES + channelIndex * SAMPLE_SIZE_BYTES;
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      const value = Math.round(clamp(samples[frameIndex], -1, 1) * MAX_SAMPLE_VALUE);
      view.setInt16(firstByteOffset + frameIndex * frameSizeBytes, value, true);
    }
  });
  return new Uint8Array(view.buffer);
}
