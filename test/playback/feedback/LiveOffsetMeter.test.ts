import { createPracticeFixture } from '../../support/createPracticeFixture';
import { buildReferenceChart } from '../../support/takeBuilders';

/** 16th notes at about 195 BPM. */
const STREAM_TIMES_MS = [1000, 1077, 1154, 1231, 1308];

async function measureTaps(options, videoTimesMs, gesture = {}) {
  const { session, controller, tapAt } = await createPracticeFixture(options);
  const offsetsRealMs = [];
  session.subscribeToLiveOffsets(({ offsetRealMs }) =>
    offsetsRealMs.push(Math.round(offsetRealMs)),
  );
  controller.play();
  tapAt(videoTimesMs, gesture);
  return offsetsRealMs;
}

test('measures from the grid in real time', async () => {
  expect(await measureTaps({ video: { bpm: 120, speedPct: 50 } }, [990, 1520])).toEqual([-20, 40]);
});

test('subtracts the input latency', async () => {
  const latencyProfile = { inputLatencyMs: 100, outputLatencyMs: 0 };

  expect(await measureTaps({ video: { bpm: 120, speedPct: 50 }, latencyProfile }, [1055])).toEqual([
    10,
  ]);
});

test('measures from the subdivision that recent taps fit', async () => {
  const sixteenthTimesMs = Array.from({ length: 24 }, (_, index) => 1010 + index * 125);

  expect((await measureTaps({ video: { bpm: 120 } }, sixteenthTimesMs)).at(-1)).toBe(10);
});

test('omits taps between beats until a subdivision fits', async () => {
  expect(await measureTaps({ video: { bpm: 120 } }, [1010, 1135, 1260, 1385, 1510])).toEqual([
    10, 10,
  ]);
});

test('keeps the subdivision through taps that fit none', async () => {
  const sixteenthTimesMs = Array.from({ length: 24 }, (_, index) => 1000 + index * 125);
  const driftingTimesMs = Array.from({ length: 48 }, (_, index) => 4000 + index * 173);
  const tapTimesMs = [...sixteenthTimesMs, ...driftingTimesMs, 13_135];

  expect((await measureTaps({ video: { bpm: 120 } }, tapTimesMs)).at(-1)).toBe(10);
});

test('measures from a fixed subdivision', async () => {
  expect(await measureTaps({ video: { bpm: 120, subdivision: 2 } }, [1240])).toEqual([-10]);
});

test('reports nothing without a grid or notes', async () => {
  expect(await measureTaps({}, [1000])).toEqual([]);
});

test('reports nothing while paused', async () => {
  const { session, tapPad } = await createPracticeFixture({ video: { bpm: 120 } });
  const listener = jest.fn();
  session.subscribeToLiveOffsets(listener);

  tapPad();

  expect(listener).not.toHaveBeenCalled();
});

test.each([
  ['reads a late stream as late', [1050, 1127, 1204, 1281], [50, 50, 50, 50]],
  ['reads an early stream as early', [950, 1027, 1104, 1181], [-50, -50, -50, -50]],
  ['continues from the correct note after a miss', [995, 1149, 1226], [-5, -5, -5]],
  ['reports nothing for an extra tap', [2000], []],
])('with reference notes, %s', async (_, tapTimesMs, expectedOffsetsMs) => {
  const chart = buildReferenceChart(STREAM_TIMES_MS);

  expect(await measureTaps({ chart, video: { bpm: 120 } }, tapTimesMs)).toEqual(expectedOffsetsMs);
});

test('matches the mirrored lane in mirror mode', async () => {
  const chart = buildReferenceChart([{ videoTimeMs: 1000, x: 0.2 }]);

  expect(await measureTaps({ chart, video: { mirrored: true } }, [1015], { x: 0.8 })).toEqual([15]);
});
