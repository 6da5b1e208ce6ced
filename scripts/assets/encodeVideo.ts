import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { writeWavFile } from './audio/writeWavFile';

interface VideoSource {
  widthPx: number;
  heightPx: number;
  frameRateHz: number;
  durationMs: number;
  audioChannels: Float32Array[];
  /** Returns RGBA pixels. */
  renderFrame(videoTimeMs: number): Uint8Array;
}

function* generateFrames({
  durationMs,
  frameRateHz,
  renderFrame,
}: VideoSource): Generator<Uint8Array> {
  const frameCount = (durationMs * frameRateHz) / 1000;
  for (let index = 0; index < frameCount; index++) yield renderFrame((index * 1000) / frameRateHz);
}

function buildFfmpegArguments(
  { widthPx, heightPx, frameRateHz }: VideoSource,
  audioPath: string,
  outputPath: string,
): string[] {
  return [
    ['-y', '-loglevel', 'error'],
    ['-f', 'rawvideo', '-pixel_format', 'rgba', '-video_size', `${widthPx}x${heightPx}`],
    ['-framerate', `${frameRateHz}`, '-i', 'pipe:0', '-i', audioPath],
    ['-vf', 'scale=out_color_matrix=bt709:flags=accurate_rnd,format=yuv420p'],
    ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
    ['-c:v', 'libx264', '-preset', 'veryslow', '-refs', '4', '-bf', '3', '-crf', '31.5'],
    // aq-mode 3 spends more bits on dark gradients, which otherwise show bands.
    ['-aq-mode', '3'],
    // One keyframe a second keeps seeks to loop points short.
    ['-g', `${frameRateHz}`, '-sc_threshold', '0'],
    // The output of x264 depends on its thread count.
    ['-threads', '2'],
    ['-c:a', 'aac', '-b:a', '80k', '-movflags', '+faststart', '-bitexact', outputPath],
  ].flat();
}

/** Writes an H.264 and AAC file. Needs `ffmpeg` on the PATH. */
export async function encodeVideo(outputPath: string, source: VideoSource): Promise<void> {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'encode-video-'));
  try {
    const audioPath = join(temporaryDirectory, 'audio.wav');
    writeWavFile(audioPath, source.audioChannels);
    const ffmpeg = spawn('ffmpeg', buildFfmpegArguments(source, audioPath, outputPath), {
      stdio: ['pipe', 'inherit', 'inherit'],
    });
    await Promise.all([once(ffmpeg, 'close'), pipeline(generateFrames(source), ffmpeg.stdin)]);
    if (ffmpeg.exitCode !== 0) {
      throw new Error(`ffmpeg exited with code ${ffmpeg.exitCode} for outputPath ${outputPath}`);
    }
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}
