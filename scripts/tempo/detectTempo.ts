// Usage: npm run -s detect-tempo -- FILE...
// Prints one JSON line per file. A file that cannot be analyzed also gets a message on stderr.
import { openAsBlob } from 'node:fs';
import { resolve } from 'node:path';

import type { TempoEstimate } from '../../src/domain/audio/audioAnalysis';
import { readAudioStartMs } from '../../src/domain/audio/readAudioStartMs';
import { ANALYSIS_SAMPLE_RATE_HZ } from '../../src/domain/tempo/features/sampleRate';
import { decodeAudio } from './decodeAudio';
import { detectPcmTempo } from './detectPcmTempo';

const NO_ESTIMATE = { bpm: null, firstBeatMs: null, isConfident: false };

async function detectFileTempo(filePath: string): Promise<TempoEstimate | null> {
  const samples = decodeAudio(filePath, ANALYSIS_SAMPLE_RATE_HZ);
  if (samples === null) return null;
  const blob = await openAsBlob(filePath);
  const startMs = await readAudioStartMs(
    async (offsetBytes, lengthBytes) =>
      new Uint8Array(await blob.slice(offsetBytes, offsetBytes + lengthBytes).arrayBuffer()),
  );
  return detectPcmTempo([samples], startMs);
}

async function printEstimates(files: readonly string[]): Promise<void> {
  if (files.length === 0) throw new Error('Usage: npm run -s detect-tempo -- FILE...');
  for (const file of files) {
    // npm runs scripts in the project root, and passes the caller's directory as INIT_CWD.
    const filePath = resolve(process.env.INIT_CWD ?? '', file);
    const estimate = await detectFileTempo(filePath).catch((error: Error) => {
      console.error(`${file}: ${error.message.trim()}`);
      process.exitCode = 1;
      return null;
    });
    console.log(JSON.stringify({ file, ...(estimate ?? NO_ESTIMATE) }));
  }
}

printEstimates(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});
