import { writeFileSync } from 'node:fs';

import { encodeWav } from '../../../src/domain/audio/encodeWav';
import { SAMPLE_RATE_HZ } from './signal';

export function writeWavFile(path: string, channels: Float32Array[]): void {
  writeFileSync(path, encodeWav({ sampleRateHz: SAMPLE_RATE_HZ, channels }));
}
