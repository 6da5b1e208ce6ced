import type { BeatGrid } from '../beatGrid';
import { MAX_ANALYSIS_DURATION_MS } from '../limits';
import type { TimeRange } from '../primitives/timeRange';

export interface TempoEstimate extends BeatGrid {
  /** False when the grid may be off the beat, at a related tempo, or fit only part of the song. */
  isConfident: boolean;
}

/** What is computed from a video's audio once and stored. */
export interface AudioAnalysis {
  /** Null for silence, noise, speech or a video without an audio track. */
  tempo: TempoEstimate | null;
  /** Peak amplitude of each WAVEFORM_PEAK_INTERVAL_MS; the loudest is 255. Empty without audio. */
  waveform: Uint8Array;
}

export const WAVEFORM_PEAK_INTERVAL_MS = 5;
export const MAX_WAVEFORM_PEAK = 255;

export function isTooLongToAnalyze(durationMs: number): boolean {
  return durationMs > MAX_ANALYSIS_DURATION_MS;
}

/**
 * Reduces `range` of `waveform` to `barCount` heights in [0, 1], scaled so that the tallest is 1.
 * A bar is the mean of its peaks, because the maximum over a second of mastered music is constant.
 */
export function getWaveformBars(
  waveform: Uint8Array,
  { startMs, endMs }: TimeRange,
  barCount: number,
): number[] {
  const getPeakIndex = (barIndex: number): number =>
    Math.round((startMs + ((endMs - startMs) * barIndex) / barCount) / WAVEFORM_PEAK_INTERVAL_MS);

  const meanPeaks = Array.from({ length: barCount }, (_, barIndex) => {
    const startIndex = getPeakIndex(barIndex);
    const endIndex = Math.max(getPeakIndex(barIndex + 1), startIndex + 1);
    let peakSum = 0;
    for (let index = startIndex; index < endIndex; index += 1) peakSum += waveform[index] ?? 0;
    return peakSum / (endIndex - startIndex);
  });
  const maxMeanPeak = Math.max(1, ...meanPeaks);
  return meanPeaks.map((meanPeak) => meanPeak / maxMeanPeak);
}
