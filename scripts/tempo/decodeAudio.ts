import { execFileSync } from 'node:child_process';

/** Decodes at most `maxDurationS` of the file to mono with ffmpeg. Null without an audio track. */
export function decodeAudio(
  filePath: string,
  sampleRateHz: number,
  maxDurationS: number,
): Float32Array | null {
  // The prefix keeps a name with a colon from being read as a protocol.
  const inputArguments = ['-v', 'error', '-i', `file:${filePath}`];
  const audioStreams = execFileSync(
    'ffprobe',
    [...inputArguments, '-select_streams', 'a', '-show_streams'],
    { stdio: 'pipe' },
  );
  if (audioStreams.length === 0) return null;

  const outputArguments =
    `-map 0:a:0 -t ${maxDurationS} -ac 1 -ar ${sampleRateHz} -f f32le -`.split(' ');
  const bytes = execFileSync('ffmpeg', [...inputArguments, ...outputArguments], {
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
  return new Float32Array(
    bytes.buffer,
    bytes.byteOffset,
    bytes.length / Float32Array.BYTES_PER_ELEMENT,
  );
}
