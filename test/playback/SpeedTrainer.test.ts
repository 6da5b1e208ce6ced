import { FAKE_PLATFORMS } from '../fakes/FakePlatform';
import { createPracticeFixture } from '../support/createPracticeFixture';
import { buildReferenceChart } from '../support/takeBuilders';

const LOOP = { loopStartS: 2, loopEndS: 4, loopEnabled: true };
const TRAINER = { isEnabled: true, startSpeedPct: 90, targetSpeedPct: 100, passCountPerStep: 1 };
const NOTE_TIMES_MS = [2000, 3000, 3850];
const CHART = buildReferenceChart(NOTE_TIMES_MS);

describe.each(FAKE_PLATFORMS)('on %s', (platform) => {
  async function startTrainer({ video = LOOP, ...options } = {}) {
    const fixture = await createPracticeFixture({ platform, video, ...options });
    fixture.updateVideo({ speedTrainer: TRAINER });
    fixture.controller.play();
    return fixture;
  }

  /** Plays into the pre-roll of the next pass and returns its speed. */
  function finishPass({ controller, playUntil }) {
    playUntil(3990);
    playUntil(1500);
    return controller.store.getState().speedPct;
  }

  function failPass(fixture) {
    fixture.tapAt([NOTE_TIMES_MS[1]]);
    return finishPass(fixture);
  }

  test('starts 1 s before A at the start speed', async () => {
    const { controller, nativePlayer } = await startTrainer();

    expect([controller.getVideoTimeMs(), nativePlayer.playbackRate]).toEqual([1000, 0.9]);
  });

  test('steps to the target by pass count without reference notes', async () => {
    const fixture = await startTrainer();

    expect([finishPass(fixture), finishPass(fixture), finishPass(fixture)]).toEqual([95, 100, 100]);
  });

  test('does not count a partial pass', async () => {
    const fixture = await startTrainer();

    fixture.controller.seek(3000);

    expect(finishPass(fixture)).toBe(90);
  });

  test('speeds up after a full combo without a recording', async () => {
    const fixture = await startTrainer({ chart: CHART });

    fixture.tapAt(NOTE_TIMES_MS);

    expect(finishPass(fixture)).toBe(95);
  });

  test('slows down after three failed passes', async () => {
    const fixture = await startTrainer({ chart: CHART });

    expect([failPass(fixture), failPass(fixture), failPass(fixture)]).toEqual([90, 90, 85]);
  });

  test('reports a result only for a pass that has taps', async () => {
    const fixture = await startTrainer({ chart: CHART });
    const results = [];
    fixture.session.subscribeToTrainerResults((result) => results.push(result));

    finishPass(fixture);
    failPass(fixture);

    expect(results).toMatchObject([{ judgement: { missCount: 2 }, state: { failureCount: 1 } }]);
  });

  test('counts a tap on the last note that arrives after B', async () => {
    const { controller, hostClock, playUntil, tapAt, tapPad } = await startTrainer({
      chart: CHART,
      latencyProfile: { inputLatencyMs: 300, outputLatencyMs: 0 },
    });
    tapAt([2270, 3270]);

    playUntil(3850);
    hostClock.advanceTime(350);
    tapPad();
    playUntil(1500);

    expect(controller.store.getState().speedPct).toBe(95);
  });

  test('records one pass for each speed', async () => {
    const { recording, tapAt, saveTake } = await startTrainer();
    recording.startRecording();

    tapAt([3000, 3000]);

    expect((await saveTake()).passes).toMatchObject([
      { startMs: 1000, endMs: 4000, speedPct: 90 },
      { startMs: 1000, speedPct: 95 },
    ]);
  });

  test('lets a new speed settle when A at 0 s leaves no pre-roll', async () => {
    const { recording, tapAt, saveTake } = await startTrainer({
      video: { ...LOOP, loopStartS: 0 },
    });
    recording.startRecording();

    tapAt([3000, 50]);

    expect((await saveTake()).events[1]).toMatchObject({ passIndex: 1, hasValidTiming: true });
  });

  test('stays paused when the user pauses between two passes', async () => {
    const { controller, hostClock, nativePlayer, playUntil } = await startTrainer();
    playUntil(3990);
    hostClock.advanceTime(100);

    controller.pause();
    hostClock.advanceTime(2000);

    expect(nativePlayer.isPlaying).toBe(false);
  });
});
