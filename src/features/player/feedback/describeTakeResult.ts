import {
  getJudgementTitle,
  getTapCountStat,
  listJudgementStats,
  listOffsetStats,
  PARTLY_JUDGED_MESSAGE,
  UNTIMED_TAPS_MESSAGE,
  type TakeStat,
} from '../../../components/results/takeStats';
import { filterAnalysisByPass, type TakeAnalysis } from '../../../domain/analysis/analyzeTake';
import type { PassJudgement } from '../../../domain/analysis/judgePass';
import { MAX_SPEED_PCT, SPEED_STEP_PCT } from '../../../domain/practice/speed';
import type { Formatter } from '../../../ui/formatting/createFormatter';

export interface TakeResultDescription {
  title: string;
  stats: TakeStat[];
  /** Sentences that qualify the figures. */
  captions: string[];
  /** What the figures describe: the best pass of a judged take, or else the whole take. */
  analysis: TakeAnalysis;
  /** The speed to try after a full combo. */
  nextSpeedPct: number | null;
}

interface TakeResult {
  eventCount: number;
  analysis: TakeAnalysis;
  isGridAligned: boolean;
}

export function describeTakeResult(
  { eventCount, analysis, isGridAligned }: TakeResult,
  formatter: Formatter,
): TakeResultDescription {
  const { basis, bestJudgement, judgements } = analysis;
  if (bestJudgement === null) {
    const tapCountStat = getTapCountStat(eventCount, formatter);
    return {
      title: 'Take saved',
      stats: [...listOffsetStats(analysis.statistics, formatter).slice(0, 2), tapCountStat],
      captions: [
        ...listGridCaptions(analysis, isGridAligned),
        ...listRealTimeCaptions(analysis, formatter),
      ],
      analysis,
      nextSpeedPct: null,
    };
  }

  const { passIndex, speedPct, isFullCombo } = bestJudgement;
  const passAnalysis = filterAnalysisByPass(analysis, passIndex);
  return {
    title: getJudgementTitle(bestJudgement, formatter),
    stats: listPassStats(bestJudgement, passAnalysis, formatter),
    captions: [
      ...listPassCaptions(bestJudgement, judgements.length, formatter),
      ...(basis.kind === 'reference' && basis.isPartial ? [PARTLY_JUDGED_MESSAGE] : []),
      ...listRealTimeCaptions(passAnalysis, formatter),
    ],
    analysis: passAnalysis,
    nextSpeedPct: isFullCombo && speedPct < MAX_SPEED_PCT ? speedPct + SPEED_STEP_PCT : null,
  };
}

function listPassStats(
  judgement: PassJudgement,
  { statistics }: TakeAnalysis,
  formatter: Formatter,
): TakeStat[] {
  const offsetStats = listOffsetStats(statistics, formatter);
  const [hitStat, ...comboStats] = listJudgementStats(judgement, formatter);
  return judgement.isFullCombo
    ? [...offsetStats.slice(0, 2), hitStat]
    : [hitStat, ...comboStats, ...offsetStats.slice(0, 1)];
}

function listGridCaptions({ basis, offsets }: TakeAnalysis, isGridAligned: boolean): string[] {
  if (basis.kind !== 'grid') return ['Set the song’s BPM to see how early or late you tap.'];
  if (offsets.length === 0) return [UNTIMED_TAPS_MESSAGE];
  if (basis.isBpmMismatch) {
    return [
      'Your taps don’t follow this BPM closely enough to measure. Check the BPM, or try a slower speed.',
    ];
  }
  if (!isGridAligned) return ['Measured from the metronome, which isn’t lined up with the song.'];
  // A short take falls back to the beat, where accurate taps between beats have large offsets.
  return basis.subdivision === 1 ? ['Measured from the nearest whole beat.'] : [];
}

function listPassCaptions(
  { isComplete }: PassJudgement,
  passCount: number,
  { formatNumber }: Formatter,
): string[] {
  if (!isComplete) return ['Play a whole pass for a full combo to count.'];
  return passCount > 1 ? [`Best of ${formatNumber(passCount)} passes.`] : [];
}

/** The figures are in video time, which differs from real time at any speed but 100%. */
function listRealTimeCaptions({ statistics }: TakeAnalysis, formatter: Formatter): string[] {
  if (statistics === null) return [];
  const realMean = formatter.formatSignedMs(statistics.real.meanMs);
  const isSame = realMean === formatter.formatSignedMs(statistics.video.meanMs);
  return isSame ? [] : [`The mean is ${realMean} in real time.`];
}
