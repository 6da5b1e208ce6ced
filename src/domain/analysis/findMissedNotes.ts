import { containsTime, type TimeRange } from '../primitives/timeRange';
import type { ReferenceNote } from '../reference/referenceChart';
import type { PassJudgement } from './judgePass';

const MIN_MISS_COUNT = 2;
/** Accepted probability of reporting a note although every note is equally likely to be missed. */
const SIGNIFICANCE_LEVEL = 0.05;
const MAX_FINDING_COUNT = 3;
/** Video time on each side of a missed note that is practiced with it. */
const CONTEXT_MS = 1000;

interface NoteMissCount {
  note: ReferenceNote;
  missCount: number;
  /** Passes in which the note was judged. */
  passCount: number;
}

/** A note that is missed more often than the others. */
export interface MissedNoteFinding extends NoteMissCount {
  kind: 'missedNote';
  range: TimeRange;
  /** Other frequently missed notes in `range`. */
  nearbyNoteCount: number;
}

/** Returns the notes most often missed, worst first. Misses that chance explains give none. */
export function findMissedNotes(judgements: readonly PassJudgement[]): MissedNoteFinding[] {
  // A pass without a hit misses every note equally, so it is excluded.
  const counts = countMisses(judgements.filter((judgement) => judgement.hitCount > 0));
  const totalMissCount = counts.reduce((sum, { missCount }) => sum + missCount, 0);
  const totalVerdictCount = counts.reduce((sum, { passCount }) => sum + passCount, 0);

  const isSignificant = ({ missCount, passCount }: NoteMissCount): boolean => {
    if (missCount < MIN_MISS_COUNT) return false;
    // Half a miss is added so that the rate stays above 0.
    const otherMissRate = (totalMissCount - missCount + 0.5) / (totalVerdictCount - passCount + 1);
    const probability = getBinomialTailBound(missCount, passCount, otherMissRate);
    return probability * counts.length <= SIGNIFICANCE_LEVEL;
  };
  const rankedCounts = counts
    .filter(isSignificant)
    .sort((left, right) => right.missCount - left.missCount);

  const findings: MissedNoteFinding[] = [];
  for (const count of rankedCounts) {
    const { videoTimeMs } = count.note;
    const nearbyFinding = findings.find(({ range }) => containsTime(range, videoTimeMs));
    if (nearbyFinding !== undefined) {
      nearbyFinding.nearbyNoteCount += 1;
    } else if (findings.length < MAX_FINDING_COUNT) {
      const range = { startMs: videoTimeMs - CONTEXT_MS, endMs: videoTimeMs + CONTEXT_MS };
      findings.push({ ...count, kind: 'missedNote', range, nearbyNoteCount: 0 });
    }
  }
  return findings;
}

function countMisses(judgements: readonly PassJudgement[]): NoteMissCount[] {
  const counts = new Map<ReferenceNote, NoteMissCount>();
  for (const { note, isHit } of judgements.flatMap(({ verdicts }) => verdicts)) {
    const count = counts.get(note) ?? { note, missCount: 0, passCount: 0 };
    count.passCount += 1;
    if (!isHit) count.missCount += 1;
    counts.set(note, count);
  }
  return [...counts.values()];
}

/** Returns the Chernoff bound on the probability of at least `count` events in `trialCount`. */
function getBinomialTailBound(count: number, trialCount: number, probability: number): number {
  const rate = count / trialCount;
  if (rate <= probability) return 1;
  if (rate === 1) return probability ** trialCount;
  const divergence =
    rate * Math.log(rate / probability) + (1 - rate) * Math.log((1 - rate) / (1 - probability));
  return Math.exp(-trialCount * divergence);
}
