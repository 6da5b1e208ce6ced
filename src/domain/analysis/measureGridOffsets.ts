import { detectSubdivision, getGridOffsetVideoMs, type Subdivision } from '../beatGrid';
import { getLoopRange } from '../practice/loop';
import { getBeatGrid } from '../practice/tempoSettings';
import type { TakeConditions } from '../take';
import { createEventOffset, type EventOffset } from './eventOffset';
import { getMatchWindowVideoMs, type CorrectedEvent } from './passTiming';

/** Fewer taps than this can fit no subdivision even when the BPM is correct. */
const MIN_MISMATCH_TAP_COUNT = 16;
/** Stored times are whole milliseconds, so a grid line this close to A is at A. */
const LOOP_START_TOLERANCE_MS = 1;

export interface GridBasis {
  kind: 'grid';
  subdivision: Subdivision;
  /** True when many taps fit no subdivision: they do not follow this BPM. */
  isBpmMismatch: boolean;
}

/** Measures events from their nearest grid lines. Returns null when the take has no BPM. */
export function measureGridOffsets(
  conditions: TakeConditions,
  events: readonly CorrectedEvent[],
): { basis: GridBasis; offsets: EventOffset[] } | null {
  const grid = getBeatGrid(conditions);
  if (grid === null) return null;

  const loopStartMs = getLoopRange(conditions)?.startMs ?? -Infinity;
  const candidateEvents = events.filter(
    ({ event, pass, videoTimeMs }) =>
      event.hasValidTiming && videoTimeMs >= loopStartMs - getMatchWindowVideoMs(pass),
  );
  const detectedSubdivision = detectSubdivision(
    grid,
    candidateEvents.map(({ videoTimeMs }) => videoTimeMs),
  );
  const subdivision = conditions.subdivision ?? detectedSubdivision ?? 1;
  const isTargetExact = detectedSubdivision !== null && subdivision % detectedSubdivision === 0;

  const offsets: EventOffset[] = [];
  for (const event of candidateEvents) {
    const { videoTimeMs } = event;
    const lineTimeMs = videoTimeMs - getGridOffsetVideoMs(grid, videoTimeMs, subdivision);
    // A tap before A is scored only as an early tap on a line inside the loop.
    if (videoTimeMs >= loopStartMs || lineTimeMs >= loopStartMs - LOOP_START_TOLERANCE_MS) {
      offsets.push(createEventOffset(event, lineTimeMs, isTargetExact));
    }
  }
  const isBpmMismatch = detectedSubdivision === null && offsets.length >= MIN_MISMATCH_TAP_COUNT;
  return { basis: { kind: 'grid', subdivision, isBpmMismatch }, offsets };
}
