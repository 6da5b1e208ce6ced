import { execFileSync } from 'node:child_process';

import { isTooLongToAnalyze } from '../../src/domain/audio/audioAnalysis';
import { MAX_ANALYSIS_DURATION_MS } from '../../src/domain/limits';

interface ProbeResult {
  streams: unknown[];
  format: { duration: string };
}

function runProgram(program: string, filePath: string, options: string): Buffer {
  // The prefix keeps a name with a colon from being read as a protocol.
  const programArguments = ['-v', 'error', '-i', `file:${filePath}`, ...options.split(' ')];
  return execFileSync(program, programArguments, { stdio: 'pipe', maxBuffer: Infinity });
}

/** Decodes the first audio track to mono with ffmpeg. Null when the file has none. */
export function decodeAudio(filePath: string, sampleRateHz: number): Float32Array | null {
  const probeJson = runProgram(
    'ffprobe',
    filePath,
    '-select_streams a -show_streams -show_format -of json',
  );
  const { streams, format }: ProbeResult = JSON.parse(probeJson.toString());
  // Whole seconds, because encoder padding makes a ten-minute file a few milliseconds longer.
  const durationMs = Math.floor(Number(format.duration)) * 1000;
  if (isTooLongToAnalyze(durationMs)) {
    throw new RangeError(
      `durationMs must be at most ${MAX_ANALYSIS_DURATION_MS}, got ${durationMs}`,
    );
  }
  if (streams.length === 0) return null;

  const bytes = runProgram('ffmpeg', filePath, `-map 0:a:0 -ac 1 -ar ${sampleRateHz} -f f32le -`);
  return new Float32Array(
    bytes.buffer,
    bytes.byteOffset,
    bytes.length / Float32Array.BYTES_PER_ELEMENT,
  );
}
