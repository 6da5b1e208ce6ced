// Decodes the committed videos and prints how far their sounds and frames are from the chart.
import { execFileSync } from 'node:child_process';

import { convertToSampleCount, SAMPLE_RATE_HZ } from './audio/signal';
import { CLICK_TIMES_MS, CLICK_TRACK_PATH } from './clickTrack';
import {
  FRAME_RATE_HZ,
  JUDGEMENT_LINE_Y,
  SAMPLE_SONG_NOTES,
  SAMPLE_SONG_PATH,
} from './sampleSong/chart';
import { WIDTH_PX } from './sampleSong/highway';
import { renderMusic } from './sampleSong/renderMusic';

const CORRELATION_WINDOW_S = 0.05;
/** Exceeds the 21 ms of AAC encoder delay, which a wrong edit list would add. */
const MAX_AUDIO_LAG_S = 0.03;
const CLICK_ONSET_AMPLITUDE = 0.1;
const CANDIDATE_FRAME_LAGS = [-3, -2, -1, 0, 1, 2, 3];

function decodeFile(path: string, outputArguments: string[]): Uint8Array {
  const ffmpegArguments = ['-loglevel', 'error', '-i', path, ...outputArguments, 'pipe:1'];
  return new Uint8Array(execFileSync('ffmpeg', ffmpegArguments, { maxBuffer: Infinity }));
}

function decodeFirstChannel(path: string): Float32Array {
  return new Float32Array(decodeFile(path, ['-af', 'pan=mono|c0=c0', '-f', 'f32le']).buffer);
}

function findMaxIndex(values: number[]): number {
  return values.indexOf(Math.max(...values));
}

/** Cross-correlates the decoded audio with the synthesizer's output at each note. */
function measureMusicErrorsMs(): number[] {
  const decoded = decodeFirstChannel(SAMPLE_SONG_PATH);
  const [expected] = renderMusic();
  const maxLag = convertToSampleCount(MAX_AUDIO_LAG_S);
  return SAMPLE_SONG_NOTES.map(({ videoTimeMs }) => {
    const startIndex = convertToSampleCount(videoTimeMs / 1000);
    const excerpt = expected.subarray(
      startIndex,
      startIndex + convertToSampleCount(CORRELATION_WINDOW_S),
    );
    const correlations = Array.from({ length: 2 * maxLag + 1 }, (_, lagIndex) => {
      const shifted = decoded.subarray(startIndex + lagIndex - maxLag);
      return excerpt.reduce((sum, sample, index) => sum + sample * shifted[index], 0);
    });
    return ((findMaxIndex(correlations) - maxLag) * 1000) / SAMPLE_RATE_HZ;
  });
}

/**
 * Finds the frame in which the judgement line is brightest across the middle of each note's lane.
 */
function measurePictureErrorsMs(): number[] {
  const rowFilter = `format=gray,crop=iw:24:0:ih*${JUDGEMENT_LINE_Y}-12,scale=iw:1:flags=area`;
  const rows = decodeFile(SAMPLE_SONG_PATH, ['-vf', rowFilter, '-f', 'rawvideo']);
  return SAMPLE_SONG_NOTES.map(({ videoTimeMs, x }) => {
    const frameIndex = Math.round((videoTimeMs * FRAME_RATE_HZ) / 1000);
    const brightnesses = CANDIDATE_FRAME_LAGS.map((lag) => {
      const centerIndex = (frameIndex + lag) * WIDTH_PX + Math.round(x * WIDTH_PX);
      return rows.subarray(centerIndex - 50, centerIndex + 50).reduce((sum, luma) => sum + luma, 0);
    });
    return (CANDIDATE_FRAME_LAGS[findMaxIndex(brightnesses)] * 1000) / FRAME_RATE_HZ;
  });
}

function measureClickErrorsMs(): number[] {
  const decoded = decodeFirstChannel(CLICK_TRACK_PATH);
  return CLICK_TIMES_MS.map((clickTimeMs) => {
    const searchStartS = clickTimeMs / 1000 - MAX_AUDIO_LAG_S;
    const onsetIndex = decoded
      .subarray(convertToSampleCount(searchStartS))
      .findIndex((sample) => Math.abs(sample) > CLICK_ONSET_AMPLITUDE);
    return (onsetIndex / SAMPLE_RATE_HZ - MAX_AUDIO_LAG_S) * 1000;
  });
}

function summarizeErrors(errorsMs: number[]): { eventCount: number; maxAbsoluteErrorMs: number } {
  const maxAbsoluteErrorMs = Number(Math.max(...errorsMs.map(Math.abs)).toFixed(2));
  return { eventCount: errorsMs.length, maxAbsoluteErrorMs };
}

console.table({
  'Sample song, audio': summarizeErrors(measureMusicErrorsMs()),
  'Sample song, picture': summarizeErrors(measurePictureErrorsMs()),
  'Calibration clicks': summarizeErrors(measureClickErrorsMs()),
});
