import { getLoopRange } from '../practice/loop';
import { getTimeExtent } from '../primitives/timedItems';
import { getEnclosingRange, type TimeRange } from '../primitives/timeRange';
import { coversRange, coversTime, listSourcePassIndexes } from '../reference/chartLookups';
import type { ReferenceChart } from '../reference/referenceChart';
import type { TakeDetail, TakePass, TapEvent } from '../take';
import type { EventOffset } from './eventOffset';
import { judgePass, type PassJudgement } from './judgePass';
import { measureGridOffsets, type GridBasis } from './measureGridOffsets';
import { getOffsetStatistics, type OffsetStatistics } from './offsetStatistics';
import {
  compareReplayOrder,
  correctEvents,
  groupByPassIndex,
  type CorrectedEvent,
} from './passTiming';

interface ReferenceBasis {
  kind: 'reference';
  /** True when the notes describe only part of what was played. */
  isPartial: boolean;
}

/** What the offsets are measured against. */
type OffsetBasis = { kind: 'none' } | GridBasis | ReferenceBasis;

export interface TakeAnalysis {
  basis: OffsetBasis;
  /** The loop, or without one the extent of the passes. */
  range: TimeRange;
  /** Ordered by pass, then time. Pre-roll, extra and invalid events have no offset. */
  offsets: EventOffset[];
  /** Null without offsets. */
  statistics: OffsetStatistics | null;
  /** One for each attempt at the reference notes, except the passes that they were made from. */
  judgements: PassJudgement[];
  /** The fastest full combo, or else the pass closest to one. */
  bestJudgement: PassJudgement | null;
}

/** Measures each event from its reference note, or from the grid where no notes are known. */
export function analyzeTake(
  { take, passes, events }: TakeDetail,
  chart: ReferenceChart,
  hitWindowRealMs: number,
): TakeAnalysis {
  const range = getLoopRange(take) ?? getEnclosingRange(passes);
  const eventsByPassIndex = groupByPassIndex(events);
  const getPassEvents = (pass: TakePass): TapEvent[] => eventsByPassIndex.get(pass.passIndex) ?? [];
  const correctPassEvents = (pass: TakePass): CorrectedEvent[] =>
    correctEvents(take, pass, getPassEvents(pass));

  const passResults = passes.map((pass) =>
    judgePass(take, pass, getPassEvents(pass), chart, hitWindowRealMs),
  );
  const attempts = passResults.flatMap((result) => (result?.isAttempted ? result : []));
  // A pass always hits the notes that were made from it, so it is not judged against them.
  const sourcePassIndexes = listSourcePassIndexes(chart, take.id);
  const judgements = attempts.filter(({ passIndex }) => !sourcePassIndexes.includes(passIndex));

  if (judgements.length === 0) {
    const measurement = measureGridOffsets(take, passes.flatMap(correctPassEvents));
    const basis = measurement?.basis ?? { kind: 'none' };
    return buildAnalysis(basis, range, measurement?.offsets ?? [], []);
  }

  const noteOffsets = attempts
    .flatMap(({ verdicts }) => verdicts.flatMap(({ offset }) => offset ?? []))
    // An unsnapped note is a copy of its source tap, so it cannot measure that tap.
    .filter(
      ({ passIndex, isTargetExact }) => isTargetExact || !sourcePassIndexes.includes(passIndex),
    );
  const uncoveredEvents = passes
    .flatMap((pass, index) => passResults[index]?.unmatchedEvents ?? correctPassEvents(pass))
    .filter(({ videoTimeMs }) => !coversTime(chart, videoTimeMs));
  const gridOffsets = (measureGridOffsets(take, uncoveredEvents)?.offsets ?? []).filter(
    ({ isTargetExact, targetTimeMs }) =>
      isTargetExact && targetTimeMs < range.endMs && !coversTime(chart, targetTimeMs),
  );
  const offsets = noteOffsets.concat(gridOffsets).sort(compareReplayOrder);
  // A take without a loop can include menus, so only the time that was tapped needs notes.
  const playedRange =
    getLoopRange(take) ?? getTimeExtent(events.filter((event) => event.hasValidTiming));
  const isPartial = !coversRange(chart, playedRange);
  return buildAnalysis({ kind: 'reference', isPartial }, range, offsets, judgements);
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
