import { getLoopRange } from '../loop';
import type { ReferenceChart } from '../referenceChart';
import type { TimeRange } from '../timeRange';
import { coversTime } from './chartQueries';
import type { EventOffset } from './eventOffset';
import { judgePass, type PassJudgement } from './judgePass';
import { measureGridOffsets, type GridBasis } from './measureGridOffsets';
import { getOffsetStatistics, type OffsetStatistics } from './offsetStatistics';
import {
  correctEvents,
  groupByPassIndex,
  type CorrectedEvent,
  type RecordedTake,
} from './passTiming';

/** What the offsets are measured against. */
type OffsetBasis = { kind: 'none' } | GridBasis | { kind: 'reference' };

export interface TakeAnalysis {
  basis: OffsetBasis;
  /** The loop, or without one the extent of the passes. */
  range: TimeRange;
  /** Ordered by pass, then time. Pre-roll, extra and invalid events have no offset. */
  offsets: EventOffset[];
  /** Null without offsets. */
  statistics: OffsetStatistics | null;
  /** One for each pass with a judged note. Empty without reference notes. */
  judgements: PassJudgement[];
  /** The fastest full combo, or else the pass closest to one. */
  bestJudgement: PassJudgement | null;
}

/** Measures each event from its reference note, or from the grid where no notes are known. */
export function analyzeTake(
  recordedTake: RecordedTake,
  chart: ReferenceChart,
  hitWindowRealMs: number,
): TakeAnalysis {
  const { take, passes, events } = recordedTake;
  const eventsByPassIndex = groupByPassIndex(events);
  const judgements: PassJudgement[] = [];
  const unmatchedEventLists: CorrectedEvent[][] = [];
  for (const pass of passes) {
    const passEvents = eventsByPassIndex.get(pass.passIndex) ?? [];
    const judgement = judgePass(take, pass, passEvents, chart, hitWindowRealMs);
    if (judgement !== null && judgement.noteCount > 0) judgements.push(judgement);
    unmatchedEventLists.push(judgement?.unmatchedEvents ?? correctEvents(take, pass, passEvents));
  }
  const unmatchedEvents = unmatchedEventLists.flat();
  const range = getTakeRange(recordedTake);

  if (judgements.length === 0) {
    const measurement = measureGridOffsets(take, unmatchedEvents);
    return buildAnalysis(
      measurement?.basis ?? { kind: 'none' },
      range,
      measurement?.offsets ?? [],
      [],
    );
  }

  const uncoveredEvents = unmatchedEvents.filter(
    ({ videoTimeMs }) => !coversTime(chart, videoTimeMs),
  );
  const gridOffsets = (measureGridOffsets(take, uncoveredEvents)?.offsets ?? []).filter(
    ({ isTargetExact, targetTimeMs }) =>
      isTargetExact && targetTimeMs < range.endMs && !coversTime(chart, targetTimeMs),
  );
  const offsets = judgements
    .flatMap(({ verdicts }) => verdicts.flatMap(({ offset }) => offset ?? []))
    .concat(gridOffsets)
    .sort(
      (left, right) => left.passIndex - right.passIndex || left.videoTimeMs - right.videoTimeMs,
    );
  return buildAnalysis({ kind: 'reference' }, range, offsets, judgements);
}

/** Restricts `analysis` to one pass, keeping its basis. A null `passIndex` selects every pass. */
export function filterAnalysisByPass(
  analysis: TakeAnalysis,
  passIndex: number | null,
): TakeAnalysis {
  if (passIndex === null) return analysis;
  return buildAnalysis(
    analysis.basis,
    analysis.range,
    analysis.offsets.filter((offset) => offset.passIndex === passIndex),
    analysis.judgements.filter((judgement) => judgement.passIndex === passIndex),
  );
}

function buildAnalysis(
  basis: OffsetBasis,
  range: TimeRange,
  offsets: EventOffset[],
  judgements: PassJudgement[],
): TakeAnalysis {
  const bestJudgement = [...judgements].sort(compareJudgements)[0] ?? null;
  return {
    basis,
    range,
    offsets,
    statistics: getOffsetStatistics(offsets),
    judgements,
    bestJudgement,
  };
}

/** Orders the better pass first. */
function compareJudgements(left: PassJudgement, right: PassJudgement): number {
  if (left.isFullCombo !== right.isFullCombo) return left.isFullCombo ? -1 : 1;
  if (left.isComplete !== right.isComplete) return left.isComplete ? -1 : 1;
  const noteOrder = left.isComplete
    ? left.missCount - right.missCount
    : right.hitCount - left.hitCount;
  const speedOrder = right.speedPct - left.speedPct;
  return noteOrder || speedOrder || left.extraCount - right.extraCount;
}

function getTakeRange({ take, passes }: RecordedTake): TimeRange {
  const endMs = passes.reduce((max, pass) => Math.max(max, pass.endMs), 0);
  const startMs = passes.reduce((min, pass) => Math.min(min, pass.startMs), endMs);
  return getLoopRange(take) ?? { startMs, endMs };
}
