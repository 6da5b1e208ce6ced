import { clamp } from '../../primitives/clamp';
import type { TimeRange } from '../../primitives/timeRange';
import type { Onset } from './detectOnsets';
import { BAND_COUNT, FRAME_INTERVAL_MS } from './SpectrumAnalyzer';

/** What tempo detection reads from a range of audio. Frames are FRAME_INTERVAL_MS apart. */
export interface RhythmFeatures {
  /** Time of the center of frame 0. */
  startMs: number;
  /** BAND_COUNT levels for each frame. */
  bandLevels: Float32Array;
  /** For each frame, the mean relative increase of its band levels. */
  spectralFlux: Float32Array;
  /** Ordered by time. */
  onsets: Onset[];
}

export function getFeatureDurationMs(features: RhythmFeatures): number {
  return features.spectralFlux.length * FRAME_INTERVAL_MS;
}

/** Returns the fractional frame index of `timeMs`. */
export function getFramePosition(features: RhythmFeatures, timeMs: number): number {
  return (timeMs - features.startMs) / FRAME_INTERVAL_MS;
}

/** Returns the features of `range`, rounded to whole frames. */
export function sliceFeatures(features: RhythmFeatures, range: TimeRange): RhythmFeatures {
  const { bandLevels, spectralFlux, onsets } = features;
  const getFrameIndex = (timeMs: number): number =>
    clamp(Math.round(getFramePosition(features, timeMs)), 0, spectralFlux.length);
  const startIndex = getFrameIndex(range.startMs);
  const endIndex = getFrameIndex(range.endMs);
  const startMs = features.startMs + startIndex * FRAME_INTERVAL_MS;
  const endMs = features.startMs + endIndex * FRAME_INTERVAL_MS;
  return {
    startMs,
    bandLevels: bandLevels.subarray(startIndex * BAND_COUNT, endIndex * BAND_COUNT),
    spectralFlux: spectralFlux.subarray(startIndex, endIndex),
    onsets: onsets.filter(({ timeMs }) => timeMs >= startMs && timeMs < endMs),
  };
}
