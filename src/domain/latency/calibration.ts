import { getBeatIntervalMs, type BeatGrid } from '../beatGrid';

/** The clicks of assets/videos/calibration-clicks.mp4, which begin at beat 1. */
export const CALIBRATION_GRID: BeatGrid = { bpm: 75, firstBeatMs: 0 };
export const CLICK_INTERVAL_MS = getBeatIntervalMs(CALIBRATION_GRID.bpm);
export const CLICK_TRACK_DURATION_MS = 60_000;
export const CALIBRATION_TAP_COUNT = 32;

/** Latencies one click interval apart are indistinguishable, so the range spans exactly one. */
export const MIN_LATENCY_MS = -100;
export const MAX_LATENCY_MS = MIN_LATENCY_MS + CLICK_INTERVAL_MS;

const MIN_ESTIMATE_TAP_COUNT = 4;
/** With 32 taps, this is a standard deviation of about 58 ms. */
const MAX_MARGIN_MS = 20;
/** Rejects taps halfway between clicks, which `marginMs` does not detect. Three of 32 pass. */
const MIN_RESULTANT_LENGTH = 0.77;
const Z_SCORE_95_PCT = 1.96;
const RADIANS_PER_MS = (2 * Math.PI) / CLICK_INTERVAL_MS;

export interface LatencyEstimate {
  latencyMs: number;
  /** Half the width of the 95% confidence interval. */
  marginMs: number;
  isErratic: boolean;
}

/** Shifts `latencyMs` by whole click intervals into [MIN_LATENCY_MS, MAX_LATENCY_MS). */
function wrapLatencyMs(latencyMs: number): number {
  const intervalCount = Math.floor((latencyMs - MIN_LATENCY_MS) / CLICK_INTERVAL_MS);
  return latencyMs - intervalCount * CLICK_INTERVAL_MS;
}

/**
 * Returns the delay of taps after the clicks, or null for too few taps. The mean is circular: with
 * a delay near half the interval, offsets from the nearest click would change sign and cancel.
 */
export function estimateLatency(tapVideoTimesMs: readonly number[]): LatencyEstimate | null {
  if (tapVideoTimesMs.length < MIN_ESTIMATE_TAP_COUNT) return null;
  const angles = tapVideoTimesMs.map((videoTimeMs) => videoTimeMs * RADIANS_PER_MS);
  const sumOverAngles = (getTerm: (angle: number) => number): number =>
    angles.reduce((sum, angle) => sum + getTerm(angle), 0);

  const sineSum = sumOverAngles(Math.sin);
  const cosineSum = sumOverAngles(Math.cos);
  const meanAngle = Math.atan2(sineSum, cosineSum);
  const resultant = Math.hypot(sineSum, cosineSum);
  const squaredDeviationSum = sumOverAngles((angle) => Math.sin(angle - meanAngle) ** 2);
  const standardError = Math.sqrt(squaredDeviationSum) / resultant;
  const marginMs = Math.min(Z_SCORE_95_PCT * standardError, Math.PI) / RADIANS_PER_MS;

  return {
    latencyMs: wrapLatencyMs(meanAngle / RADIANS_PER_MS),
    marginMs,
    isErratic: marginMs > MAX_MARGIN_MS || resultant / angles.length < MIN_RESULTANT_LENGTH,
  };
}

/** Taps on the metronome's clicks are late by both latencies, so this subtracts the input's. */
export function getOutputLatencyMs(inputLatencyMs: number, metronomeTapDelayMs: number): number {
  return wrapLatencyMs(metronomeTapDelayMs - inputLatencyMs);
}
