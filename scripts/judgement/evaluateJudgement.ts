// Measures offsets, judgement and findings on real note times with seeded simulated play.
import { analyzeTake } from '../../src/domain/analysis/analyzeTake';
import { detectSubdivision, type BeatGrid, type Subdivision } from '../../src/domain/beatGrid';
import { matchNotes } from '../../src/domain/noteMatching';
import { getMean, getMeanAbsolute } from '../../src/domain/primitives/statistics';
import {
  EMPTY_REFERENCE_CHART,
  type ReferenceChart,
} from '../../src/domain/reference/referenceChart';
import { buildTakeDetail, buildTakePass, buildTapEvents } from '../../test/support/takeBuilders';
import { formatShare } from '../figures';
import { SeededRandom } from '../SeededRandom';
import { listSections, readManifest, type ChartSection } from './chartCorpus';
import {
  isAccuratePlayFullCombo,
  isAllLaneTappingFullCombo,
  isFullComboOnSlowReference,
  isInjectedEarlyRangeFound,
  isRandomTappingFullCombo,
  judgeDroppedNotes,
  listNoisyPlayFindings,
  measureLateStreamMs,
} from './judgementTrials';
import { matchNearestFirst, type NoteMatcher } from './matchingBaselines';
import { buildLaneChart, LANE_XS, sampleLaneX } from './simulatePlay';

const MIN_RUN_COUNT = 1000;
const SPEEDS_PCT = [50, 100, 150];

interface Row {
  figure: string;
  result: string;
  target?: string;
  baseline?: string;
}

const [manifestPath, seed = '1'] = process.argv.slice(2);
if (manifestPath === undefined) {
  console.error('Usage: npm run evaluate-judgement -- MANIFEST [SEED]');
  process.exit(2);
}
const clips = readManifest(manifestPath);
const random = new SeededRandom(Number(seed));

/** Repeats every section equally often, for at least MIN_RUN_COUNT runs. */
function listRepeatedSections(durationS: number): ChartSection[] {
  const sections = listSections(clips, durationS);
  return Array.from({ length: Math.ceil(MIN_RUN_COUNT / sections.length) }, () => sections).flat();
}

function listConstantTempoSections(durationS: number): (ChartSection & { grid: BeatGrid })[] {
  return listRepeatedSections(durationS).flatMap(({ grid, ...section }) =>
    grid === null ? [] : { ...section, grid },
  );
}

function listCharts(durationS: number): ReferenceChart[] {
  return listRepeatedSections(durationS).map(({ noteTimesMs, range }) =>
    buildLaneChart(noteTimesMs, range, random),
  );
}

function formatMean(valuesMs: readonly number[]): string {
  return `${getMean(valuesMs)?.toFixed(1)} ms`;
}

/** Returns the error of the reported mean absolute offset for taps 15 ms early, deviation 12 ms. */
function measureGridErrorMs(
  { grid, range, noteTimesMs }: ChartSection,
  subdivision: Subdivision | null,
): number {
  const trueOffsetsMs = noteTimesMs.map(() => random.sampleNormal(-15, 12));
  const detail = buildTakeDetail({
    take: { ...grid, subdivision },
    passes: [buildTakePass(range)],
    events: buildTapEvents(noteTimesMs.map((timeMs, index) => timeMs + trueOffsetsMs[index])),
  });
  const { statistics } = analyzeTake(detail, EMPTY_REFERENCE_CHART, 60);
  return Math.abs(
    (statistics?.video.meanAbsoluteMs ?? NaN) - (getMeanAbsolute(trueOffsetsMs) ?? NaN),
  );
}

function evaluateSubdivision(): Row[] {
  const sections = listConstantTempoSections(10);
  const errorsMs = sections.map((section) => measureGridErrorMs(section, null));
  const beatErrorsMs = sections.map((section) => measureGridErrorMs(section, 1));
  const rejections = sections.map(({ grid, range, noteTimesMs }) => {
    const timesMs = noteTimesMs.map(() => random.sampleUniform(range.startMs, range.endMs));
    return detectSubdivision(grid, timesMs) === null;
  });
  const formatMismatchShare = (getBpmRatio: () => number, deviationMs: number): string =>
    formatShare(
      sections.map(({ grid, noteTimesMs }) => {
        const timesMs = noteTimesMs.flatMap((timeMs) =>
          Array.from({ length: 6 }, () => random.sampleNormal(timeMs, deviationMs)),
        );
        return detectSubdivision({ ...grid, bpm: grid.bpm * getBpmRatio() }, timesMs) === null;
      }),
    );
  return [
    {
      figure: 'Mean absolute offset within 3 ms, 10 s',
      result: formatShare(errorsMs.map((errorMs) => errorMs <= 3)),
      target: '>= 88%',
      baseline: `nearest beat: ${formatShare(beatErrorsMs.map((errorMs) => errorMs <= 3))}`,
    },
    {
      figure: 'Mean error of that figure',
      result: formatMean(errorsMs),
      baseline: `nearest beat: ${formatMean(beatErrorsMs)}`,
    },
    { figure: 'Random tapping fits no subdivision, 10 s', result: formatShare(rejections) },
    {
      figure: 'BPM 3-30% too high rejected, 6 passes',
      result: formatMismatchShare(() => random.sampleUniform(1.03, 1.3), 12),
    },
    ...[12, 20, 28].map((deviationMs) => ({
      figure: `Correct BPM rejected, 6 passes, ${deviationMs} ms deviation`,
      result: formatMismatchShare(() => 1, deviationMs),
    })),
  ];
}

function evaluateFullCombo(durationS: number): Row[] {
  const charts = listCharts(durationS);
  const formatFalsePositiveShare = (runTrial: typeof isRandomTappingFullCombo): string =>
    formatShare(
      charts.map((chart) =>
        runTrial(chart, SPEEDS_PCT[random.sampleIndex(SPEEDS_PCT.length)], random),
      ),
    );
  return [
    ...SPEEDS_PCT.map((speedPct) => ({
      figure: `Full combo at ${speedPct}%, ${durationS} s`,
      result: formatShare(charts.map((chart) => isAccuratePlayFullCombo(chart, speedPct, random))),
      target: '>= 98%',
    })),
    {
      figure: `Full combo by random tapping, ${durationS} s`,
      result: formatFalsePositiveShare(isRandomTappingFullCombo),
      target: '0%',
    },
    {
      figure: `Full combo by all lanes at 8 Hz, ${durationS} s`,
      result: formatFalsePositiveShare(isAllLaneTappingFullCombo),
      target: '0%',
    },
  ];
}

function evaluateSlowReference(durationS: number): Row[] {
  return [0, 40, 80].map((biasMs) => ({
    figure: `Full combo on a 50% reference ${biasMs} ms late, ${durationS} s`,
    result: formatShare(
      listConstantTempoSections(durationS).map(({ noteTimesMs, range, grid }) =>
        isFullComboOnSlowReference(
          buildLaneChart(noteTimesMs, range, random),
          grid,
          biasMs,
          random,
        ),
      ),
    ),
  }));
}

function evaluateDroppedNotes(): Row[] {
  const verdicts = listCharts(60).flatMap((chart) => judgeDroppedNotes(chart, random));
  return [false, true].map((isPlayed) => ({
    figure: `Correct verdict for ${isPlayed ? 'played' : 'dropped'} notes`,
    result: formatShare(
      verdicts
        .filter((verdict) => verdict.isPlayed === isPlayed)
        .map(({ isHit }) => isHit === isPlayed),
    ),
    target: '>= 99%',
  }));
}

function evaluateLateStream(): Row[] {
  const lanePatterns: Record<string, (noteIndex: number) => number> = {
    'one lane': () => LANE_XS[1],
    'alternating lanes': (noteIndex) => LANE_XS[1 + (noteIndex % 2)],
    'random lanes': () => sampleLaneX(random),
  };
  return Object.entries(lanePatterns).map(([name, getLaneX]) => {
    const formatMeasuredOffset = (matchEvents: NoteMatcher): string =>
      formatMean(
        Array.from({ length: MIN_RUN_COUNT }, () =>
          measureLateStreamMs(matchEvents, getLaneX, random),
        ),
      );
    return {
      figure: `Stream played 50 ms late, ${name}`,
      result: formatMeasuredOffset(matchNotes),
      target: '47-53 ms',
      baseline: `nearest first: ${formatMeasuredOffset(matchNearestFirst)}`,
    };
  });
}

function evaluateFindings(durationS: number): Row[] {
  const charts = listCharts(durationS);
  return [
    {
      figure: `Injected early range found, ${durationS} s`,
      result: formatShare(
        charts.flatMap((chart) => isInjectedEarlyRangeFound(chart, random) ?? []),
      ),
      target: '>= 95%',
    },
    ...[0, 15].map((biasMs) => ({
      figure: `Any finding in noise, ${biasMs} ms bias, ${durationS} s`,
      result: formatShare(
        charts.map((chart) => listNoisyPlayFindings(chart, () => biasMs, random).length > 0),
      ),
      target: '<= 5%',
    })),
  ];
}

console.table([
  ...evaluateSubdivision(),
  ...[6, 30, 60].flatMap(evaluateFullCombo),
  ...[6, 30].flatMap(evaluateSlowReference),
  ...evaluateDroppedNotes(),
  ...evaluateLateStream(),
  ...[6, 30].flatMap(evaluateFindings),
]);
