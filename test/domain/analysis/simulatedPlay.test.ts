import {
  isAccuratePlayFullCombo,
  isAllLaneTappingFullCombo,
  isInjectedEarlyRangeFound,
  isRandomTappingFullCombo,
  judgeDroppedNotes,
  listNoisyPlayFindings,
  measureLateStreamMs,
} from '../../../scripts/judgement/judgementTrials';
import {
  buildStreamChart,
  LANE_XS,
  listStreamTimesMs,
  sampleLaneX,
} from '../../../scripts/judgement/simulatePlay';
import { SeededRandom } from '../../../scripts/SeededRandom';
import { matchNotes } from '../../../src/domain/noteMatching';
import { buildReferenceChart } from '../../support/takeBuilders';

const RUN_COUNT = 50;

/** Builds 6 s of 8th notes with up to four fingers each. */
function buildChordChart(random) {
  const notes = listStreamTimesMs(78)
    .filter((_, index) => index % 2 === 0)
    .flatMap((videoTimeMs) =>
      LANE_XS.filter(() => random.sampleUniform() < 0.6).map((x) => ({ videoTimeMs, x })),
    );
  return buildReferenceChart(notes, { startMs: 1000, endMs: 7000 });
}

describe.each([
  ['a 195 BPM stream', (random) => buildStreamChart(78, random)],
  ['chords', buildChordChart],
])('on %s', (_, buildChart) => {
  /** Returns the share of true outcomes. A trial returns one outcome or a list of them. */
  function measureRate(runTrial) {
    const random = new SeededRandom(1);
    const outcomes = Array.from({ length: RUN_COUNT }, () =>
      runTrial(buildChart(random), random),
    ).flat();
    return outcomes.filter(Boolean).length / outcomes.length;
  }

  test.each([50, 100, 150])('accurate play is a full combo at speedPct %i', (speedPct) => {
    expect(
      measureRate((chart, random) => isAccuratePlayFullCombo(chart, speedPct, random)),
    ).toBeGreaterThanOrEqual(0.98);
  });

  test.each([
    ['random tapping', isRandomTappingFullCombo],
    ['tapping every lane at 8 Hz', isAllLaneTappingFullCombo],
  ])('%s is never a full combo', (_name, runTrial) => {
    expect(measureRate((chart, random) => runTrial(chart, 100, random))).toBe(0);
  });

  test.each([true, false])('notes with isPlayed %p get the correct verdict', (isPlayed) => {
    const rate = measureRate((chart, random) =>
      judgeDroppedNotes(chart, random)
        .filter((verdict) => verdict.isPlayed === isPlayed)
        .map(({ isHit }) => isHit === isPlayed),
    );

    expect(rate).toBeGreaterThanOrEqual(0.99);
  });

  test('an injected early range is found', () => {
    expect(measureRate(isInjectedEarlyRangeFound)).toBeGreaterThanOrEqual(0.95);
  });

  test.each([0, 15])('noise with a %i ms bias rarely gives a finding', (biasMs) => {
    expect(
      measureRate((chart, random) => listNoisyPlayFindings(chart, () => biasMs, random).length > 0),
    ).toBeLessThanOrEqual(0.05);
  });
});

test.each([
  ['one lane', () => LANE_XS[0]],
  ['alternating lanes', (noteIndex) => LANE_XS[noteIndex % 2]],
  ['random lanes', (noteIndex) => sampleLaneX(new SeededRandom(noteIndex))],
])('a stream played 50 ms late on %s reads 50 ms late', (_, getLaneX) => {
  const meanOffsetMs = measureLateStreamMs(matchNotes, getLaneX, new SeededRandom(1));

  expect(Math.abs(meanOffsetMs - 50)).toBeLessThanOrEqual(3);
});
