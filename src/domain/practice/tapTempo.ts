import { getBeatIntervalMs } from '../beatGrid';
import { isValidBpm, MIN_BPM } from '../bpm';
import { MS_PER_MINUTE } from '../primitives/timeUnits';
import { convertToVideoMs } from './speed';

const MIN_TAP_COUNT = 4;
export const MAX_TAP_INTERVAL_MS = getBeatIntervalMs(MIN_BPM);
/** A larger difference from the mean interval is a pause or a new tempo, not timing error. */
const MAX_INTERVAL_CHANGE_RATIO = 0.5;

/** Adds a tap to the sequence, or starts a new sequence when it does not continue the tempo. */
export function appendTempoTap(hostTimesMs: readonly number[], hostTimeMs: number): number[] {
  const tapCount = hostTimesMs.length;
  if (tapCount === 0) return [hostTimeMs];
  const intervalMs = hostTimeMs - hostTimesMs[tapCount - 1];
  const meanIntervalMs = tapCount === 1 ? intervalMs : fitIntervalMs(hostTimesMs);
  const isContinuous =
    intervalMs <= MAX_TAP_INTERVAL_MS &&
    Math.abs(intervalMs / meanIntervalMs - 1) <= MAX_INTERVAL_CHANGE_RATIO;
  return isContinuous ? [...hostTimesMs, hostTimeMs] : [hostTimeMs];
}

/** Returns the least-squares slope of tap time against tap index. */
function fitIntervalMs(hostTimesMs: readonly number[]): number {
  const meanIndex = (hostTimesMs.length - 1) / 2;
  const covariance = hostTimesMs.reduce(
    (sum, timeMs, index) => sum + (index - meanIndex) * timeMs,
    0,
  );
  const variance = hostTimesMs.reduce((sum, _, index) => sum + (index - meanIndex) ** 2, 0);
  return covariance / variance;
}

/** Returns the whole BPM of a song that was tapped at `speedPct`. Null for too few taps. */
export function getTappedBpm(hostTimesMs: readonly number[], speedPct: number): number | null {
  if (hostTimesMs.length < MIN_TAP_COUNT) return null;
  const intervalVideoMs = convertToVideoMs(fitIntervalMs(hostTimesMs), speedPct);
  const bpm = Math.round(MS_PER_MINUTE / intervalVideoMs);
  return isValidBpm(bpm) ? bpm : null;
}
